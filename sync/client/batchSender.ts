import { encodeOperation } from '@/sync/protocol/operations';
import type { ClientOperation, OperationResult, RealtimeConnection } from '@/sync/protocol/types';
import type { LocalOperation } from '@/sync/storage/logCodec';

export const MAX_BATCH_LENGTH = 200;
export const MAX_BATCH_BYTES = 512_000;

/** Upper bounds of the JSON of one anchor, and of the rest of an operation. */
const MAX_ANCHOR_BYTES = 135;
const MAX_ENVELOPE_BYTES = 900;

/** Sends `op` calls of a length that suits the connection. All drawings share one. */
export type BatchSender = {
    /** Encodes as many of the first `operations` as fit in the next call. */
    encodeBatch(drawingId: string, operations: readonly LocalOperation[]): ClientOperation[];
    /** Resolves with one result for each operation. A failed call halves the next batch. */
    sendBatch(batch: ClientOperation[]): Promise<OperationResult[]>;
};

const estimateBytes = ({ payload }: ClientOperation): number =>
    MAX_ENVELOPE_BYTES +
    (payload && 'anchors' in payload ? payload.anchors.length * MAX_ANCHOR_BYTES : 0);

export const createBatchSender = (realtime: RealtimeConnection): BatchSender => {
    let maxLength = MAX_BATCH_LENGTH;

    return {
        encodeBatch: (drawingId, operations) => {
            const batch: ClientOperation[] = [];
            let byteCount = 0;
            for (const operation of operations.slice(0, maxLength)) {
                const encodedOperation = encodeOperation(drawingId, operation);
                byteCount += estimateBytes(encodedOperation);
                if (byteCount > MAX_BATCH_BYTES && batch.length > 0) break;
                batch.push(encodedOperation);
            }
            return batch;
        },
        sendBatch: async (batch) => {
            try {
                const results = await realtime.sendRequest('op', batch);
                maxLength = Math.min(maxLength * 2, MAX_BATCH_LENGTH);
                return results;
            } catch (error) {
                maxLength = Math.ceil(batch.length / 2);
                throw error;
            }
        },
    };
};
