import { reduceEdits } from '@/engine/document/document';
import type { Layer, PathRecord } from '@/engine/document/types';
import {
    type EditTarget,
    getEditRecord,
    type QueuedOperation,
    type ReplicaState,
} from '@/sync/replica/replicaState';
import type { DrawingMetadata } from '@/sync/storage/head';
import type { LoadedSnapshot } from '@/sync/storage/loadedSnapshot';
import type { Chunk } from '@/sync/storage/snapshot';

/**
 * A failed edit is hidden, so that everyone sees the same drawing. After a loss of access it is
 * shown, because the drawing is then a preview of the offline copy.
 */
const getVisibleOperations = (
    state: ReplicaState,
    { accessLoss }: DrawingMetadata,
    target: EditTarget,
): QueuedOperation[] =>
    state
        .getOperationsOn(target)
        .filter((operation) => operation.syncState !== 'failed' || accessLoss !== null);

/** Returns the confirmed layers with the queued layer edits on top. */
export const getVisibleLayers = (
    state: ReplicaState,
    metadata: DrawingMetadata,
): readonly Layer[] => {
    const edits = getVisibleOperations(state, metadata, null).map(({ edit }) => edit);
    return reduceEdits(metadata.layers, edits).layers;
};

/** Returns each path's last queued record, or else its confirmed one, or null when it has none. */
export const getVisibleRecords = (
    state: ReplicaState,
    metadata: DrawingMetadata,
    snapshot: LoadedSnapshot,
    targets: Iterable<EditTarget>,
): Map<string, PathRecord | null> => {
    const records = new Map<string, PathRecord | null>();
    for (const pathId of targets) {
        if (pathId === null) continue;
        const operation = getVisibleOperations(state, metadata, pathId).pop();
        const record = operation ? getEditRecord(operation.edit) : state.overlay.get(pathId);
        records.set(pathId, record === undefined ? (snapshot.findPath(pathId) ?? null) : record);
    }
    return records;
};

/** Returns the chunk's paths that no confirmed or queued edit has replaced. */
export const getVisibleChunkPaths = (
    state: ReplicaState,
    metadata: DrawingMetadata,
    { paths }: Chunk,
): readonly PathRecord[] => {
    if (state.overlay.size === 0 && state.queue.size === 0) return paths;
    return paths.filter(
        ({ id }) =>
            !state.overlay.has(id) && getVisibleOperations(state, metadata, id).length === 0,
    );
};
