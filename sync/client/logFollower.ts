import type { ClientScope } from '@/sync/client/types';
import { decodeEdit } from '@/sync/protocol/operations';
import type { ClientOperation } from '@/sync/protocol/types';
import { coalesceTask } from '@/sync/scheduling/tasks';
import { createTimeSlicer } from '@/sync/scheduling/timeSlicer';

const OPERATIONS_PER_STEP = 100;
/** An operation further ahead of the confirmed state is dropped, and fetched in its turn. */
const MAX_BUFFER_DISTANCE = 10_000;

export type LoggedOperation = ClientOperation & { sequenceNumber: number; serverTime: string };

/** Advances the confirmed state in sequence order, from operations that arrive in any order. */
export type LogFollower = {
    bufferOperations(operations: readonly LoggedOperation[]): void;
    /** Confirms the buffered operations up to the first gap. */
    confirmBuffered(): Promise<void>;
    recordHead(sequenceNumber: number): void;
    /** Whether the next operation exists and is not in the buffer. */
    hasGap(): boolean;
    fetchNextPage(): Promise<void>;
};

export const createLogFollower = (scope: ClientScope): LogFollower => {
    const { ports, stored, replica, awaitWhileActive } = scope;
    const buffer = new Map<number, LoggedOperation>();
    let headSequenceNumber = 0;

    const getSequenceNumber = (): number => stored.getMetadata().position.sequenceNumber;

    const recordHead = (sequenceNumber: number): void => {
        headSequenceNumber = Math.max(headSequenceNumber, sequenceNumber);
    };

    const bufferOperations = (operations: readonly LoggedOperation[]): void =>
        operations.forEach((operation) => {
            recordHead(operation.sequenceNumber);
            const distance = operation.sequenceNumber - getSequenceNumber();
            const isNeeded = distance > 0 && !stored.getMetadata().download;
            if (isNeeded && distance <= MAX_BUFFER_DISTANCE) {
                buffer.set(operation.sequenceNumber, operation);
            }
        });

    const takeNextOperations = (): LoggedOperation[] => {
        const operations: LoggedOperation[] = [];
        while (operations.length < OPERATIONS_PER_STEP) {
            const operation = buffer.get(getSequenceNumber() + operations.length + 1);
            if (!operation) break;
            buffer.delete(operation.sequenceNumber);
            operations.push(operation);
        }
        return operations;
    };

    const confirmBuffered = coalesceTask(async () => {
        const slicer = createTimeSlicer(ports.clock);
        while (buffer.has(getSequenceNumber() + 1)) {
            await awaitWhileActive(slicer.yieldIfDue());
            const operations = takeNextOperations();
            const { sequenceNumber, serverTime } = operations[operations.length - 1];
            const edits = operations.map((operation) => ({
                id: operation.id,
                edit: replica.state.queue.get(operation.id)?.edit ?? decodeEdit(operation),
            }));
            replica.confirmOperations(edits, { sequenceNumber, serverTime });
        }
    });

    return {
        bufferOperations,
        confirmBuffered,
        recordHead,
        hasGap: () =>
            headSequenceNumber > getSequenceNumber() && !buffer.has(getSequenceNumber() + 1),
        fetchNextPage: async () => {
            const since = getSequenceNumber();
            const request = ports.api.getOperations(stored.location.drawingId, since);
            const { items } = await awaitWhileActive(request);
            if (items.length === 0) throw new Error(`The log has no operation after ${since}`);
            bufferOperations(items);
            await confirmBuffered();
        },
    };
};
