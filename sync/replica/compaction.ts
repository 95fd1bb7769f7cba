import type { PathRecord } from '@/engine/document/types';
import type { StoragePorts } from '@/sync/ports';
import type { ReplicaState } from '@/sync/replica/replicaState';
import { coalesceTask, ignoreError } from '@/sync/scheduling/tasks';
import { createTimeSlicer } from '@/sync/scheduling/timeSlicer';
import type { LoadedSnapshot } from '@/sync/storage/loadedSnapshot';
import { writeSnapshot } from '@/sync/storage/snapshot';
import type { StoredDrawing } from '@/sync/storage/storedDrawing';

export const COMPACTION_ENTRY_COUNT = 500;

export type Compactor = {
    /** Moves the overlay into the snapshot and leaves only the queue in the log. */
    compactLog(): Promise<void>;
    /** Never rejects: after a failure the log stays valid, and grows until the next attempt. */
    compactIfDue(): Promise<void>;
};

/** `snapshot` must hold every chunk of the drawing. Each compaction updates it. */
export const createCompactor = (
    ports: StoragePorts,
    stored: StoredDrawing,
    state: ReplicaState,
    snapshot: LoadedSnapshot,
): Compactor => {
    let entryCountAtLastAttempt = 0;

    const switchSnapshot = async (): Promise<void> => {
        // Edits continue while the chunks are written, and stay in the overlay.
        const slicer = createTimeSlicer(ports.clock);
        const changes = new Map<string, PathRecord | null>();
        await slicer.visitItems(state.overlay, ([pathId, record]) => changes.set(pathId, record));
        const { chunks, manifestIds } = await writeSnapshot(ports, stored, snapshot, changes);
        await snapshot.replaceChunks(slicer, chunks);
        await slicer.visitItems(changes, ([pathId, record]) => {
            if (state.overlay.get(pathId) === record) state.overlay.delete(pathId);
        });
        stored.replaceLog(state.createCheckpoint(), { manifestIds });
        entryCountAtLastAttempt = 0;
    };

    const getReclaimableCount = (): number =>
        state.getEntryCount() - state.queue.size - state.getFailedCount();

    const compactLog = coalesceTask(async () => {
        if (getReclaimableCount() === 0) return;
        try {
            await switchSnapshot();
        } finally {
            const chunkIds = snapshot.getChunks().map((chunk) => chunk.descriptor.id);
            await stored.removeStaleRows(
                new Set(chunkIds.concat(stored.getMetadata().manifestIds)),
            );
        }
    });

    return {
        compactLog,
        compactIfDue: async () => {
            // A compaction writes the queue again, so a long queue postpones it.
            const isDue =
                getReclaimableCount() >= Math.max(COMPACTION_ENTRY_COUNT, state.queue.size) &&
                state.getEntryCount() >= entryCountAtLastAttempt + COMPACTION_ENTRY_COUNT;
            if (!isDue) return;
            entryCountAtLastAttempt = state.getEntryCount();
            await compactLog().catch(ignoreError);
        },
    };
};
