import { memo, useEffect, useMemo, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { ReadonlyDocument } from '@/engine/document/types';
import type { Editor } from '@/engine/editor/types';
import type { SceneRenderer } from '@/engine/rendering/sceneRenderer';
import { createToolRenderer } from '@/engine/rendering/toolRenderer';
import type { Camera } from '@/engine/viewport/camera';

import { frameScheduler } from '@/hooks/canvas/surface/frameScheduler';
import { useStore } from '@/hooks/useStore';

import DraggedSelection from '@/components/canvas/surface/DraggedSelection';
import SpriteView from '@/components/canvas/surface/SpriteView';

type ToolPreviewProps = {
    document: ReadonlyDocument;
    overlay: Editor['overlay'];
    sceneRenderer: SceneRenderer;
    sharedCamera: SharedValue<Camera>;
};

/** The paths that the current gesture would commit. */
const ToolPreview = ({
    document,
    overlay,
    sceneRenderer,
    sharedCamera,
}: ToolPreviewProps): ReactElement => {
    const renderer = useMemo(
        () => createToolRenderer({ document, overlay, sceneRenderer, scheduler: frameScheduler }),
        [document, overlay, sceneRenderer],
    );
    useEffect(() => renderer.startRendering(), [renderer]);
    const newPathSprite = useStore(renderer.newPathSprite);
    const dragSprite = useStore(renderer.dragSprite);

    return (
        <>
            {dragSprite && (
                <DraggedSelection
                    key={dragSprite.id}
                    dragSprite={dragSprite}
                    overlay={overlay}
                    sharedCamera={sharedCamera}
                />
            )}
            {newPathSprite && <SpriteView sprite={newPathSprite} sharedCamera={sharedCamera} />}
        </>
    );
};

export default memo(ToolPreview);
