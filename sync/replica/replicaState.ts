import type { Edit, PathRecord } from '@/engine/document/types';
import type { LocalOperation, LogEntry } from '@/sync/storage/logCodec';

/** `sent`: acknowledged, but confirmed state has not reached its `sequenceNumber` yet. */
export type SyncState = 'pending' | 'sent' | 'failed';

export type QueuedOperation = LocalOperation & { syncState: SyncState; errorCode: string | null };

/** What an edit changes: a path id, or null for the layers. */
export type EditTarget = string | null;

export const getEditTarget = (edit: Edit): EditTarget => {
    if ('path' in edit) return edit.path.id;
    return edit.type === 'delete' ? edit.pathId : null;
};

/** Returns the record that a path edit leaves behind, which is null for a delete. */
export const getEditRecord = (edit: Edit): PathRecord | null => ('path' in edit ? edit.path : null);

/** The result of a drawing's log. Live changes and a replay after a restart both use `applyEntry`. */
export type ReplicaState = {
    /** The confirmed records that are newer than the snapshot, with null for a deleted path. */
    overlay: Map<string, PathRecord | null>;
    /** By operation id, in the order of sending. */
    queue: ReadonlyMap<string, QueuedOperation>;
    getOperationsOn(target: EditTarget): readonly QueuedOperation[];
    getQueuedTargets(): Iterable<EditTarget>;
    getFailedCount(): number;
    getLastErrorCode(): string | null;
    /** Returns the edit that the entry concerns. */
    applyEntry(entry: LogEntry): Edit;
    /** Returns the number of entries in the log. */
    getEntryCount(): number;
    /** Returns the shortest log that results in this state, and counts entries from there. */
    createCheckpoint(): LogEntry[];
};

const NO_OPERATIONS: readonly QueuedOperation[] = [];

export const createEnqueueEntry = (operation: LocalOperation): LogEntry => ({
    type: 'enqueue',
    id: operation.id,
    changeSetId: operation.changeSetId,
    clientTime: operation.clientTime,
    edit: operation.edit,
});

export const createReplicaState = (): ReplicaState => {
    const overlay = new Map<string, PathRecord | null>();
    const queue = new Map<string, QueuedOperation>();
    const operationsByTarget = new Map<EditTarget, readonly QueuedOperation[]>();
    let failedCount = 0;
    let lastErrorCode: string | null = null;
    let entryCount = 0;

    const getOperationsOn = (target: EditTarget): readonly QueuedOperation[] =>
        operationsByTarget.get(target) ?? NO_OPERATIONS;

    // Confirmed layers are in the head, so a layer edit changes nothing here.
    const applyEdit = (edit: Edit): void => {
        const pathId = getEditTarget(edit);
        if (pathId !== null) overlay.set(pathId, getEditRecord(edit));
    };

    const enqueueOperation = ({ id, changeSetId, clientTime, edit }: LocalOperation): void => {
        const knownOperation = queue.get(id);
        if (knownOperation) {
            Object.assign(knownOperation, { edit });
            return;
        }
        const operation: QueuedOperation = {
            id,
            changeSetId,
            clientTime,
            edit,
            syncState: 'pending',
            errorCode: null,
        };
        const target = getEditTarget(edit);
        queue.set(id, operation);
        operationsByTarget.set(target, getOperationsOn(target).concat(operation));
    };

    const dequeueOperation = (operation: QueuedOperation): void => {
        const target = getEditTarget(operation.edit);
        const remaining = getOperationsOn(target).filter((other) => other !== operation);
        if (remaining.length > 0) operationsByTarget.set(target, remaining);
        else operationsByTarget.delete(target);
        queue.delete(operation.id);
        if (operation.syncState === 'failed') failedCount -= 1;
    };

    const applyEntry = (entry: LogEntry): Edit => {
        entryCount += 1;
        if (entry.type === 'apply') {
            applyEdit(entry.edit);
            return entry.edit;
        }
        if (entry.type === 'enqueue') {
            enqueueOperation(entry);
            return entry.edit;
        }

        const operation = queue.get(entry.id);
        if (!operation) throw new Error(`Operation ${entry.id} is not in the queue`);
        if (entry.type === 'fail') {
            operation.syncState = 'failed';
            operation.errorCode = entry.errorCode;
            lastErrorCode = entry.errorCode;
            failedCount += 1;
        } else {
            dequeueOperation(operation);
            if (entry.type === 'confirm') applyEdit(operation.edit);
        }
        return operation.edit;
    };

    const createCheckpoint = (): LogEntry[] => {
        const entries: LogEntry[] = [];
        overlay.forEach((path, pathId) => {
            const edit: Edit = path ? { type: 'update', path } : { type: 'delete', pathId };
            entries.push({ type: 'apply', edit });
        });
        queue.forEach((operation) => {
            const { id, errorCode } = operation;
            entries.push(createEnqueueEntry(operation));
            if (errorCode !== null) entries.push({ type: 'fail', id, errorCode });
        });
        entryCount = entries.length;
        return entries;
    };

    return {
        overlay,
        queue,
        getOperationsOn,
        getQueuedTargets: () => operationsByTarget.keys(),
        getFailedCount: () => failedCount,
        getLastErrorCode: () => (failedCount > 0 ? lastErrorCode : null),
        applyEntry,
        getEntryCount: () => entryCount,
        createCheckpoint,
    };
};
