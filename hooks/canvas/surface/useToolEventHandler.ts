import { useCallback, useEffect } from 'react';

import type { ActiveStroke, Editor, ToolEvent } from '@/engine/editor/types';
import type { Presence } from '@/sync/presence/types';

import type { CanvasCamera } from '@/hooks/canvas/surface/useCanvasCamera';

/**
 * Returns the handler that passes tool events to `editor`, and shows the others this user's cursor
 * and pen stroke. While the camera moves, the cursor is the centre of the view.
 */
export const useToolEventHandler = (
    editor: Editor,
    presence: Presence,
    { viewport }: CanvasCamera,
): ((event: ToolEvent) => void) => {
    useEffect(() => {
        const sendCenter = (): void => {
            const { x, y } = viewport.getState().camera;
            presence.moveCursor({ x, y });
        };
        sendCenter();
        const unsubscribe = viewport.subscribe(sendCenter);
        return () => {
            unsubscribe();
            presence.stopSending();
        };
    }, [presence, viewport]);

    useEffect(() => {
        let sentStroke: ActiveStroke | null = null;
        const unsubscribe = editor.overlay.subscribe(() => {
            const { activeStroke } = editor.overlay.getState();
            if (activeStroke?.pathId === sentStroke?.pathId) return;
            if (sentStroke) presence.endStroke();
            if (activeStroke) {
                const { strokeColor, strokeWidth, opacity } = activeStroke.style;
                const { pathId } = activeStroke;
                presence.startStroke({ pathId, strokeColor, strokeWidth, opacity });
            }
            sentStroke = activeStroke;
        });
        return () => {
            editor.handleToolEvent({ type: 'cancel' });
            unsubscribe();
        };
    }, [editor, presence]);

    return useCallback(
        (event) => {
            editor.handleToolEvent(event);
            if (event.type !== 'down' && event.type !== 'move') return;
            if (editor.overlay.getState().activeStroke) presence.extendStroke(event.point);
            else presence.moveCursor(event.point);
        },
        [editor, presence],
    );
};
