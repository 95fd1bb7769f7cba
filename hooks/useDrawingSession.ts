import { useEffect, useState } from 'react';

import { createStore } from '@/engine/store';
import { useRuntime } from '@/hooks/useRuntime';
import { useStore } from '@/hooks/useStore';
import type { DrawingSession } from '@/sync/session/types';

/** Keeps a drawing open while the component is mounted. Returns null on the first render. */
export const useDrawingSession = (drawingId: string): DrawingSession | null => {
    const { library } = useRuntime();
    const [sessionStore] = useState(() => createStore<DrawingSession | null>(null));

    useEffect(() => {
        const session = library.openDrawing(drawingId);
        sessionStore.setState(session);
        return () => session.close();
    }, [library, drawingId, sessionStore]);

    return useStore(sessionStore, (session) => (session?.drawingId === drawingId ? session : null));
};
