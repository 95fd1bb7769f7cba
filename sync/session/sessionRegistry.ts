import type { Catalog } from '@/sync/library/catalog';
import type { LibraryContext } from '@/sync/library/context';
import { createSharedSession, type SharedSession } from '@/sync/session/sharedSession';
import type { DrawingSession } from '@/sync/session/types';

/** Counts the references to each drawing's shared session. */
export type SessionRegistry = {
    openDrawing(drawingId: string): DrawingSession;
    /** Keeps the drawing open while `runTask` runs. */
    runWithSession<Result>(
        drawingId: string,
        runTask: (shared: SharedSession) => Promise<Result>,
    ): Promise<Result>;
};

type Reference = { shared: SharedSession; release: () => void };

export const createSessionRegistry = (
    context: LibraryContext,
    catalog: Catalog,
): SessionRegistry => {
    const entries = new Map<string, { shared: SharedSession; references: Set<Reference> }>();

    const addReference = (drawingId: string): Reference => {
        const entry = entries.get(drawingId) ?? {
            shared: createSharedSession(context, catalog, drawingId),
            references: new Set(),
        };
        const reference: Reference = {
            shared: entry.shared,
            release: () => {
                if (!entry.references.delete(reference) || entry.references.size > 0) return;
                entries.delete(drawingId);
                entry.shared.dispose();
            },
        };
        entries.set(drawingId, entry);
        entry.references.add(reference);
        return reference;
    };

    return {
        openDrawing: (drawingId) => {
            const { shared, release } = addReference(drawingId);
            return { ...shared.session, close: release };
        },
        runWithSession: async (drawingId, runTask) => {
            const { shared, release } = addReference(drawingId);
            try {
                return await runTask(shared);
            } finally {
                release();
            }
        },
    };
};
