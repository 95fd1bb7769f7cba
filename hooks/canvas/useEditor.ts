import { useLayoutEffect, useState } from 'react';

import type { ReadonlyDocument } from '@/engine/document/types';
import { createEditor } from '@/engine/editor/editor';
import type { Editor } from '@/engine/editor/types';
import { createStore } from '@/engine/store';
import { useServices } from '@/hooks/useServices';
import { useStore } from '@/hooks/useStore';
import type { DrawingSession } from '@/sync/session/types';

type DocumentEditor = { document: ReadonlyDocument; editor: Editor };

/** Connects an editor to `session`. Returns null on the first render with each `document`. */
export const useEditor = (session: DrawingSession, document: ReadonlyDocument): Editor | null => {
    const { generateId } = useServices();
    const [editorStore] = useState(() => createStore<DocumentEditor | null>(null));

    useLayoutEffect(() => {
        const { commitChangeSet, status } = session;
        const editor = createEditor({ document, commitChangeSet, generateId, random: Math.random });
        const updateReadOnly = (): void => {
            const isReadOnly = status.getState().readOnlyReason !== null;
            if (isReadOnly !== editor.state.getState().isReadOnly) editor.setReadOnly(isReadOnly);
        };
        updateReadOnly();
        const unsubscribeFromStatus = status.subscribe(updateReadOnly);
        const unsubscribeFromRejections = session.subscribeToRejections(editor.handleRejection);
        editorStore.setState({ document, editor });

        return () => {
            unsubscribeFromStatus();
            unsubscribeFromRejections();
            editor.dispose();
        };
    }, [session, document, generateId, editorStore]);

    return useStore(editorStore, (state) => (state?.document === document ? state.editor : null));
};
