import { useEffect } from 'react';

import type { Editor } from '@/engine/editor/types';
import type { DrawingSession } from '@/sync/session/types';

import type { CanvasCamera } from '@/hooks/canvas/surface/useCanvasCamera';

/** Saves each resting camera, and lets the editor lay out its handles for it. */
export const useSavedView = (
    camera: CanvasCamera,
    editor: Editor,
    saveView: DrawingSession['saveView'],
): void => {
    const { restingViewport } = camera;

    useEffect(() => {
        const applyView = (): void => {
            const viewport = restingViewport.getState();
            if (!viewport) return;
            editor.setView(viewport.camera);
            saveView(viewport.camera);
        };
        applyView();
        return restingViewport.subscribe(applyView);
    }, [restingViewport, editor, saveView]);
};
