import { reduceEdits } from '@/engine/document/document';
import { updatePathRecord } from '@/engine/document/paths';
import type { ChangeSet, Edit, PathRecord } from '@/engine/document/types';
import type { StoragePorts } from '@/sync/ports';
import {
    createEnqueueEntry,
    createReplicaState,
    type EditTarget,
    getEditTarget,
    type QueuedOperation,
    type ReplicaState,
} from '@/sync/replica/replicaState';
import type { DrawingMetadata, LogPosition } from '@/sync/storage/head';
import type { LogEntry } from '@/sync/storage/logCodec';
import type { StoredDrawing } from '@/sync/storage/storedDrawing';

/**
 * The device's version of a drawing, without its snapshot. Each method changes the state and
 * appends that change to the log in one write.
 */
export type Replica = {
    state: ReplicaState;
    /** Queues the edits of an online drawing, and confirms those of an offline one. */
    commitChangeSet(changeSet: ChangeSet): void;
    /** `operations` continue the server's log from the stored position up to `position`. */
    confirmOperations(
        operations: readonly { id: string; edit: Edit }[],
        position: LogPosition,
    ): void;
    storeDownloadedPaths(paths: readonly PathRecord[], changes: Partial<DrawingMetadata>): void;
    /** Fails each operation for which `getErrorCode` returns a code. */
    failOperations(getErrorCode: (operation: QueuedOperation) => string | undefined): void;
    getFailedOperations(): QueuedOperation[];
    discardOperations(operations: readonly QueuedOperation[]): void;
    requeueFailedOperations(errorCode: string): void;
    replaceImageUrl(oldUrl: string, newUrl: string): void;
};

export type ReplicaListeners = {
    onTargetsChange(targets: ReadonlySet<EditTarget>): void;
    onRejection(changeSetId: string): void;
};

/** A path on an unknown layer would make the stored drawing unreadable. */
const checkLayerIds = (edits: readonly Edit[], { layers }: DrawingMetadata): void => {
    const layerIds = layers.map((layer) => layer.id);
    edits.forEach((edit) => {
        if ('path' in edit && !layerIds.includes(edit.path.layerId)) {
            throw new Error(`Path ${edit.path.id} has unknown layerId ${edit.path.layerId}`);
        }
    });
};

/** Replays the log. Rejects when it is unreadable. */
export const loadReplica = async (
    { clock, generateId }: StoragePorts,
    stored: StoredDrawing,
    { onTargetsChange, onRejection }: ReplicaListeners,
): Promise<Replica> => {
    const state = createReplicaState();
    await stored.readLog(state.applyEntry);

    const recordEntries = (entries: LogEntry[], changes?: Partial<DrawingMetadata>): void => {
        if (entries.length === 0 && !changes) return;
        const targets = new Set(entries.map((entry) => getEditTarget(state.applyEntry(entry))));
        const failedCount = state.getFailedCount();
        const pendingCount = state.queue.size - failedCount;
        stored.appendLog(entries, {
            ...changes,
            pendingCount,
            failedCount,
            isThumbnailStale: true,
        });
        onTargetsChange(targets);
    };

    const getLayersAfter = (edits: readonly Edit[]): DrawingMetadata['layers'] =>
        reduceEdits(stored.getMetadata().layers, edits).layers;

    const getFailedOperations = (): QueuedOperation[] =>
        [...state.queue.values()].filter((operation) => operation.syncState === 'failed');

    return {
        state,
        commitChangeSet: ({ id: changeSetId, edits }) => {
            checkLayerIds(edits, stored.getMetadata());
            const clientTime = clock.getTime();
            if (stored.location.userId === null) {
                recordEntries(
                    edits.map((edit) => ({ type: 'apply', edit })),
                    { updatedAt: clientTime, layers: getLayersAfter(edits) },
                );
                return;
            }
            recordEntries(
                edits.map((edit) =>
                    createEnqueueEntry({ id: generateId(), changeSetId, clientTime, edit }),
                ),
                { updatedAt: clientTime },
            );
        },
        confirmOperations: (operations, position) => {
            const layers = getLayersAfter(operations.map(({ edit }) => edit));
            const serverTime = position.serverTime === null ? 0 : Date.parse(position.serverTime);
            const updatedAt = Math.max(stored.getMetadata().updatedAt, serverTime);
            recordEntries(
                operations.map(({ id, edit }) =>
                    state.queue.has(id) ? { type: 'confirm', id } : { type: 'apply', edit },
                ),
                { position, layers, updatedAt },
            );
        },
        storeDownloadedPaths: (paths, changes) =>
            recordEntries(
                paths.map((path) => ({ type: 'apply', edit: { type: 'add', path } })),
                changes,
            ),
        failOperations: (getErrorCode) => {
            const entries: LogEntry[] = [];
            const changeSetIds = new Set<string>();
            state.queue.forEach((operation) => {
                const errorCode = getErrorCode(operation);
                if (errorCode === undefined || operation.syncState === 'failed') return;
                entries.push({ type: 'fail', id: operation.id, errorCode });
                changeSetIds.add(operation.changeSetId);
            });
            recordEntries(entries);
            changeSetIds.forEach((changeSetId) => onRejection(changeSetId));
        },
        getFailedOperations,
        discardOperations: (operations) =>
            recordEntries(
                operations
                    .filter(({ id }) => state.queue.has(id))
                    .map(({ id }) => ({ type: 'discard', id })),
            ),
        requeueFailedOperations: (errorCode) =>
            recordEntries(
                getFailedOperations()
                    .filter((operation) => operation.errorCode === errorCode)
                    .flatMap((operation) => [
                        { type: 'discard', id: operation.id },
                        createEnqueueEntry({ ...operation, id: generateId() }),
                    ]),
            ),
        replaceImageUrl: (oldUrl, newUrl) =>
            recordEntries(
                [...state.queue.values()].flatMap(({ edit, ...operation }) => {
                    if (!('path' in edit) || edit.path.imageUrl !== oldUrl) return [];
                    const path = updatePathRecord(edit.path, { imageUrl: newUrl });
                    return createEnqueueEntry({ ...operation, edit: { type: edit.type, path } });
                }),
            ),
    };
};
