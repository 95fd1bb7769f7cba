import { createPageDownloader } from '@/sync/client/download';
import { createLogFollower, type LoggedOperation } from '@/sync/client/logFollower';
import { createQueueSender } from '@/sync/client/queueSender';
import type { ClientScope, SyncContext } from '@/sync/client/types';
import { getAccessLoss, getErrorCode } from '@/sync/protocol/errors';
import type { Replica } from '@/sync/replica/replica';
import { createRetryLoop, type RetryLoop, type StepStarter } from '@/sync/scheduling/retryLoop';
import { ignoreError } from '@/sync/scheduling/tasks';
import { createTimer } from '@/sync/scheduling/timer';
import type { StoredDrawing } from '@/sync/storage/storedDrawing';

export const HEAD_CHECK_INTERVAL_MS = 4_000;
/** A broadcast that another has overtaken usually arrives within this time, and saves a fetch. */
export const GAP_FETCH_DELAY_MS = 100;
/** A shorter catch-up reports no progress. */
const MIN_PROGRESS_OPERATION_COUNT = 200;

/** Keeps one replica equal to the server for the lifetime of one socket connection. */
export type SyncClient = {
    /** Starts whatever work there is. An open drawing is also kept in its room. */
    startSync(isOpen: boolean): void;
    skipBackoff(): void;
    isInRoom(): boolean;
    /** Whether the replica has reached the head that the server reported on joining. */
    hasCaughtUp(): boolean;
    getCatchUpProgress(): number | null;
    getFailureCount(): number;
    stopSync(): void;
};

export const createSyncClient = (
    context: SyncContext,
    stored: StoredDrawing,
    replica: Replica,
    onChange: () => void,
): SyncClient => {
    const { clock, realtime } = context.ports;
    const { drawingId } = stored.location;
    let isOpen = false;
    let hasRequestedRoom = false;
    let isInRoom = false;
    let isStopped = false;
    /** Nothing is sent or confirmed before the server has recognized the stored position. */
    let isPositionVerified = false;
    let catchUpRange: { start: number; end: number } | null = null;

    const awaitWhileActive: ClientScope['awaitWhileActive'] = (promise) =>
        promise.finally(() => {
            if (isStopped) throw new Error(`The sync client of drawing ${drawingId} has stopped`);
        });

    const scope: ClientScope = { ...context, stored, replica, awaitWhileActive };
    const follower = createLogFollower(scope);
    const downloadNextPage = createPageDownloader(scope);
    const headTimer = createTimer(clock, () => receiveLoop.runSteps());
    const gapTimer = createTimer(clock, () => receiveLoop.runSteps());

    const getSequenceNumber = (): number => stored.getMetadata().position.sequenceNumber;

    const receiveOperations = (operations: readonly LoggedOperation[]): void => {
        follower.bufferOperations(operations);
        if (!isPositionVerified) return;
        follower.confirmBuffered().then(() => {
            if (follower.hasGap()) gapTimer.startTimeout(GAP_FETCH_DELAY_MS);
        }, ignoreError);
    };

    const requestHead = async (name: 'drawing:join' | 'drawing:head'): Promise<number> => {
        const { sequenceNumber, serverTime } = stored.getMetadata().position;
        const payload = serverTime ? { drawingId, sequenceNumber, serverTime } : { drawingId };
        const head = await awaitWhileActive(realtime.sendRequest(name, payload));
        isPositionVerified = true;
        headTimer.restartTimeout(HEAD_CHECK_INTERVAL_MS);
        follower.recordHead(head.sequenceNumber);
        await follower.confirmBuffered();
        return head.sequenceNumber;
    };

    const checkHead = async (): Promise<void> => {
        await requestHead('drawing:head');
    };

    const joinRoom = async (): Promise<void> => {
        hasRequestedRoom = true;
        catchUpRange = { start: getSequenceNumber(), end: await requestHead('drawing:join') };
        isInRoom = true;
        context.events.onRoomJoin(drawingId);
    };

    const leaveRoom = (): void => {
        if (!hasRequestedRoom) return;
        hasRequestedRoom = false;
        isInRoom = false;
        catchUpRange = null;
        realtime.sendRequest('drawing:leave', { drawingId }).catch(ignoreError);
    };

    const startReceiveStep: StepStarter = () => {
        if (!isOpen) leaveRoom();
        if (isOpen && !isInRoom) return joinRoom();
        if (!headTimer.isRunning()) return checkHead();
        const { download } = stored.getMetadata();
        if (download) return downloadNextPage(download);
        return follower.hasGap() && !gapTimer.isRunning() ? follower.fetchNextPage() : null;
    };

    /** Rethrows an error that is to be retried. */
    const handleError = async (error: unknown): Promise<void> => {
        const errorCode = getErrorCode(error);
        const accessLoss = getAccessLoss(error);
        if (accessLoss) {
            context.events.onAccessLoss(drawingId, accessLoss);
        } else if (errorCode === 'view_only') {
            stored.updateMetadata({ role: 'viewer' });
            replica.failOperations(({ syncState }) =>
                syncState === 'pending' ? errorCode : undefined,
            );
        } else if (errorCode === 'log_diverged') {
            isPositionVerified = false;
            await context.events.onDivergence(drawingId);
        } else {
            throw error;
        }
    };

    const createLoop = (startStep: StepStarter): RetryLoop =>
        createRetryLoop(clock, () => startStep()?.catch(handleError) ?? null, onChange);

    const sender = createQueueSender(scope, receiveOperations);
    const receiveLoop = createLoop(startReceiveStep);
    const loops = [
        receiveLoop,
        createLoop(() => (isPositionVerified ? sender.sendNextBatch() : null)),
        createLoop(sender.sendPendingSettings),
    ];

    const unsubscribe = realtime.subscribe('op:applied', (operations) => {
        if (operations[0]?.drawingId === drawingId) receiveOperations(operations);
    });

    return {
        startSync: (isDrawingOpen) => {
            isOpen = isDrawingOpen;
            loops.forEach((loop) => loop.runSteps());
        },
        skipBackoff: () => loops.forEach((loop) => loop.skipBackoff()),
        isInRoom: () => isInRoom,
        hasCaughtUp: () => catchUpRange !== null && getSequenceNumber() >= catchUpRange.end,
        getCatchUpProgress: () => {
            if (!catchUpRange || getSequenceNumber() >= catchUpRange.end) return null;
            const operationCount = catchUpRange.end - catchUpRange.start;
            if (operationCount < MIN_PROGRESS_OPERATION_COUNT) return null;
            return (getSequenceNumber() - catchUpRange.start) / operationCount;
        },
        getFailureCount: () => Math.max(...loops.map((loop) => loop.getFailureCount())),
        stopSync: () => {
            isStopped = true;
            loops.forEach((loop) => loop.stopSteps());
            headTimer.cancelTimeout();
            gapTimer.cancelTimeout();
            unsubscribe();
            leaveRoom();
            // The next connection may reach a server restored from a backup without them.
            replica.state.queue.forEach((operation) => {
                if (operation.syncState === 'sent') operation.syncState = 'pending';
            });
        },
    };
};
