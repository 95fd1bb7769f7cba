import { useEffect, useMemo } from 'react';
import { PixelRatio } from 'react-native';

import type { ReadonlyDocument } from '@/engine/document/types';
import { createSceneRenderer, type SceneRenderer } from '@/engine/rendering/sceneRenderer';

import { frameScheduler } from '@/hooks/canvas/surface/frameScheduler';
import type { CanvasCamera } from '@/hooks/canvas/surface/useCanvasCamera';

export const useSceneRenderer = (
    document: ReadonlyDocument,
    { viewport }: CanvasCamera,
): SceneRenderer => {
    const pixelRatio = PixelRatio.get();
    const renderer = useMemo(
        () => createSceneRenderer({ document, viewport, pixelRatio, scheduler: frameScheduler }),
        [document, viewport, pixelRatio],
    );
    useEffect(() => renderer.startRendering(), [renderer]);
    return renderer;
};
