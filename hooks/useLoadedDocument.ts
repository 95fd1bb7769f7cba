import { useEffect, useState } from 'react';

import type { ReadonlyDocument } from '@/engine/document/types';
import { useStore } from '@/hooks/useStore';
import { ignoreError } from '@/sync/scheduling/tasks';
import type { DrawingSession } from '@/sync/session/types';

/** Returns the document once it holds every path. Until then, `session.status` holds the cause. */
export const useLoadedDocument = (session: DrawingSession): ReadonlyDocument | null => {
    const document = useStore(session.status, (status) => status.document);
    const [loadedDocument, setLoadedDocument] = useState<ReadonlyDocument | null>(null);

    useEffect(() => {
        if (document) session.waitUntilLoaded().then(setLoadedDocument, ignoreError);
    }, [session, document]);

    return document === loadedDocument ? document : null;
};
