import { MAX_BATCH_LENGTH } from '@/sync/client/batchSender';
import type { LoggedOperation } from '@/sync/client/logFollower';
import type { ClientScope } from '@/sync/client/types';
import { getImagePath } from '@/sync/images/imageFiles';
import { encodeSettings } from '@/sync/protocol/drawings';
import { isFinalError, isFinalRefusal, MISSING_IMAGE_CODE } from '@/sync/protocol/errors';
import { getEditRecord, type QueuedOperation } from '@/sync/replica/replicaState';
import type { StepStarter } from '@/sync/scheduling/retryLoop';
import { ServerError, type ServerErrorBody } from '@/sync/serverError';
import type { DrawingSettings } from '@/sync/storage/head';

export type QueueSender = { sendNextBatch: StepStarter; sendPendingSettings: StepStarter };

type Rejection = { operation: QueuedOperation; error: ServerErrorBody };

export const createQueueSender = (
    { ports, batchSender, events, stored, replica, awaitWhileActive }: ClientScope,
    onAcknowledgement: (operations: readonly LoggedOperation[]) => void,
): QueueSender => {
    const { drawingId } = stored.location;
    const replacementImageUrls = new Set<string>();

    /** A change set with an image ends the batch: it may be resent, and no edit may overtake it. */
    const getNextOperations = (): QueuedOperation[] => {
        const operations: QueuedOperation[] = [];
        if (stored.getMetadata().pendingCount === 0) return operations;
        let lastChangeSetId: string | null = null;
        for (const operation of replica.state.queue.values()) {
            if (operation.syncState !== 'pending') continue;
            if (lastChangeSetId !== null && operation.changeSetId !== lastChangeSetId) break;
            if (getEditRecord(operation.edit)?.imageUrl) lastChangeSetId = operation.changeSetId;
            operations.push(operation);
            if (operations.length === MAX_BATCH_LENGTH) break;
        }
        return operations;
    };

    /**
     * The server removes an upload that no operation names in time, so that one is uploaded again.
     * Returns the code that fails the change set, or undefined when it can be sent again.
     */
    const resolveRejection = async (rejection: Rejection): Promise<string | undefined> => {
        const { operation, error } = rejection;
        if (!isFinalRefusal(error)) throw new ServerError(error);

        const imageUrl = getEditRecord(operation.edit)?.imageUrl;
        if (error.code !== MISSING_IMAGE_CODE || !imageUrl) return error.code;
        const imagePath = getImagePath(stored.location, imageUrl);
        const hasFile = await awaitWhileActive(ports.files.hasFile(imagePath));
        if (!hasFile || replacementImageUrls.has(imageUrl)) return error.code;

        try {
            const newUrl = await ports.imageTransfer.uploadImage(drawingId, imagePath);
            const newPath = getImagePath(stored.location, newUrl);
            await awaitWhileActive(ports.files.copyFile(imagePath, newPath));
            replacementImageUrls.add(newUrl);
            replica.replaceImageUrl(imageUrl, newUrl);
            return undefined;
        } catch (uploadError) {
            if (isFinalError(uploadError)) return uploadError.code;
            throw uploadError;
        }
    };

    const failChangeSets = async (rejections: readonly Rejection[]): Promise<void> => {
        const errorCodes = new Map<string, string | undefined>();
        for (const rejection of rejections) {
            const { changeSetId } = rejection.operation;
            if (errorCodes.has(changeSetId)) continue;
            errorCodes.set(changeSetId, await awaitWhileActive(resolveRejection(rejection)));
        }
        replica.failOperations(({ syncState, changeSetId }) =>
            syncState === 'pending' ? errorCodes.get(changeSetId) : undefined,
        );
    };

    const sendOperations = async (operations: readonly QueuedOperation[]): Promise<void> => {
        await awaitWhileActive(stored.flushWrites());
        const batch = batchSender.encodeBatch(drawingId, operations);
        const results = await awaitWhileActive(batchSender.sendBatch(batch));

        const acknowledged: LoggedOperation[] = [];
        const rejections: Rejection[] = [];
        results.forEach((result, index) => {
            const operation = operations[index];
            if ('error' in result) {
                rejections.push({ operation, error: result.error });
                return;
            }
            if (operation.syncState === 'pending') operation.syncState = 'sent';
            acknowledged.push({ ...batch[index], ...result });
        });
        onAcknowledgement(acknowledged);
        if (rejections.length > 0) await failChangeSets(rejections);
    };

    const sendSettings = async (settings: Partial<DrawingSettings>): Promise<void> => {
        try {
            const request = ports.api.updateDrawing(drawingId, encodeSettings(settings));
            events.onDrawingResponse(await awaitWhileActive(request));
        } catch (error) {
            // After a refusal the server's values are shown again.
            if (!isFinalError(error)) throw error;
        }
        const hasNewerSettings = stored.getMetadata().pendingSettings !== settings;
        if (!hasNewerSettings) stored.updateMetadata({ pendingSettings: null });
    };

    return {
        sendNextBatch: () => {
            const operations = getNextOperations();
            return operations.length > 0 ? sendOperations(operations) : null;
        },
        sendPendingSettings: () => {
            const { pendingSettings } = stored.getMetadata();
            return pendingSettings && sendSettings(pendingSettings);
        },
    };
};
