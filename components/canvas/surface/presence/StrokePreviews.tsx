import { memo, useEffect, useMemo, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { createPreviewRenderer } from '@/engine/rendering/previewRenderer';
import type { SceneRenderer } from '@/engine/rendering/sceneRenderer';
import type { Camera } from '@/engine/viewport/camera';
import type { Presence } from '@/sync/presence/types';

import { frameScheduler } from '@/hooks/canvas/surface/frameScheduler';
import { useStore } from '@/hooks/useStore';

import SpriteView from '@/components/canvas/surface/SpriteView';

type StrokePreviewsProps = {
    strokes: Presence['strokePreviews'];
    sceneRenderer: SceneRenderer;
    sharedCamera: SharedValue<Camera>;
};

/** The strokes that the other users are drawing. */
const StrokePreviews = ({
    strokes,
    sceneRenderer,
    sharedCamera,
}: StrokePreviewsProps): ReactElement[] => {
    const renderer = useMemo(
        () => createPreviewRenderer({ strokes, sceneRenderer, scheduler: frameScheduler }),
        [strokes, sceneRenderer],
    );
    useEffect(() => renderer.startRendering(), [renderer]);

    return useStore(renderer.previews).map(({ pathId, sprite }) => (
        <SpriteView key={pathId} sprite={sprite} sharedCamera={sharedCamera} />
    ));
};

export default memo(StrokePreviews);
