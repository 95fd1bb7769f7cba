import { useLayoutEffect } from 'react';

import type { Editor } from '@/engine/editor/types';
import { useRuntime } from '@/hooks/useRuntime';
import { ignoreError } from '@/sync/scheduling/tasks';
import { isJsonEqual } from '@/sync/values';

/** Starts `editor` with the colours, sizes and modes that were used last, and saves each change. */
export const useSavedToolSettings = (editor: Editor): void => {
    const { preferences } = useRuntime();

    useLayoutEffect(() => {
        const savedSettings = preferences.getState().toolSettings;
        if (savedSettings) {
            const { style, ...toolOptions } = savedSettings;
            editor.setStyle(style);
            editor.setToolOptions(toolOptions);
        }

        return editor.state.subscribe(() => {
            const { style, eraserMode, eraserSize, shapeKind } = editor.state.getState();
            const toolSettings = { style, eraserMode, eraserSize, shapeKind };
            if (isJsonEqual(toolSettings, preferences.getState().toolSettings)) return;
            // The drawing's own write reports a full disk.
            preferences.updatePreferences({ toolSettings }).catch(ignoreError);
        });
    }, [editor, preferences]);
};
