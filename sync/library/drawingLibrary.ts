import { createStore } from '@/engine/store';
import { createBatchSender } from '@/sync/client/batchSender';
import { createEmitter } from '@/sync/emitter';
import { createImageFiles } from '@/sync/images/imageFiles';
import { createCatalog } from '@/sync/library/catalog';
import type { LibraryContext } from '@/sync/library/context';
import type { LocalDrawing } from '@/sync/library/localDrawing';
import { createMover, FREE_IMAGE_LIMIT } from '@/sync/library/moveOnline';
import { createOfflineCopies } from '@/sync/library/offlineCopies';
import { createOnlineDrawings } from '@/sync/library/onlineDrawings';
import { changeSettings } from '@/sync/library/settings';
import { createSummaries } from '@/sync/library/summaries';
import type { CurrentUser, DrawingLibrary, OfflineCopy } from '@/sync/library/types';
import type { SyncPorts } from '@/sync/ports';
import type { Replica } from '@/sync/replica/replica';
import { ignoreError } from '@/sync/scheduling/tasks';
import { createSessionRegistry } from '@/sync/session/sessionRegistry';
import type { DrawingSettings } from '@/sync/storage/head';
import { serializeWrites } from '@/sync/storage/rows';

export const createDrawingLibrary = (devicePorts: SyncPorts): DrawingLibrary => {
    const ports = { ...devicePorts, storage: serializeWrites(devicePorts.storage) };
    const { realtime } = ports;
    const recoveries = createEmitter<OfflineCopy>();
    const blockedUserIds = createStore<readonly string[]>([]);
    let currentUser: CurrentUser | null = null;

    const context: LibraryContext = {
        ports,
        batchSender: createBatchSender(realtime),
        imageFiles: createImageFiles(ports),
        blockedUserIds,
        getUserId: () => currentUser?.id ?? null,
        events: {
            // `drawing:updated` reaches only the sockets in the room.
            onRoomJoin: (drawingId) => refreshInBackground(drawingId),
            onDrawingResponse: (drawing) => onlineDrawings.recordDrawing(drawing),
            onAccessLoss: (drawingId, loss) => onlineDrawings.recordAccessLoss(drawingId, loss),
            onDivergence: (drawingId) => recoverFromDivergence(drawingId),
        },
    };
    const catalog = createCatalog(context);
    const sessions = createSessionRegistry(context, catalog);
    const offlineCopies = createOfflineCopies(context, catalog);
    const onlineDrawings = createOnlineDrawings(context, catalog);
    const mover = createMover(context, catalog, sessions);
    const summaries = createSummaries(context, catalog, mover.getMoveStatus);

    /** Returns a command that starts once the catalog is loaded, and ends by publishing `state`. */
    const createCommand =
        <Arguments extends unknown[], Result>(run: (...values: Arguments) => Promise<Result>) =>
        async (...values: Arguments): Promise<Result> => {
            try {
                await catalog.loadHeads();
                return await run(...values);
            } finally {
                summaries.publishState();
            }
        };

    const recoverFromDivergence = createCommand((drawingId: string) => {
        const drawing = catalog.getDrawing(drawingId);
        if (drawing.stored.getMetadata().download) return onlineDrawings.resetDrawing(drawing);

        return sessions.runWithSession(drawingId, async (shared) => {
            shared.setSuspended(true);
            try {
                const source = await shared.waitForLoadedDrawing();
                recoveries.emit(await offlineCopies.copyWithQueue(source));
                await onlineDrawings.resetDrawing(drawing);
            } finally {
                shared.setSuspended(false);
            }
        });
    });

    const updateSettings = (
        drawingId: string,
        changes: Partial<DrawingSettings>,
    ): Promise<void> => {
        const { stored } = catalog.getDrawing(drawingId);
        changeSettings(stored, changes);
        return stored.flushWrites();
    };

    const updateQueue = (drawingId: string, update: (replica: Replica) => void): Promise<void> =>
        sessions.runWithSession(drawingId, async (shared) => {
            const { drawing, replica } = await shared.waitForLoadedDrawing();
            update(replica);
            await drawing.stored.flushWrites();
        });

    const hasLostAccess = ({ stored }: LocalDrawing): boolean =>
        stored.getMetadata().accessLoss !== null;

    const refreshInBackground = (drawingId: string): void => {
        onlineDrawings.refreshDrawing(drawingId).catch(ignoreError);
    };

    const resumeOnlineWork = createCommand(() => {
        mover.resumeMoves();
        return onlineDrawings.refreshDrawings();
    });

    realtime.status.subscribe(() => {
        catalog.reconcileDrawings();
        if (realtime.status.getState().isConnected) resumeOnlineWork().catch(ignoreError);
    });
    realtime.subscribe('kicked', ({ drawingId, reason }) =>
        onlineDrawings.recordAccessLoss(drawingId, reason),
    );
    realtime.subscribe('drawing:updated', ({ drawingId }) => refreshInBackground(drawingId));

    return {
        state: summaries.state,
        openDrawing: sessions.openDrawing,
        subscribeToRecoveries: recoveries.subscribe,
        refreshDrawings: resumeOnlineWork,
        setBlockedUserIds: blockedUserIds.setState,
        setCurrentUser: async (user) => {
            // The previous user's socket closes first, so it never carries the next user's queue.
            if (user?.token !== currentUser?.token) realtime.setToken(user?.token ?? null);
            currentUser = user;
            catalog.reconcileDrawings();
            catalog.listChanges.emit();
            summaries.publishState();
            // A failure is reported as the `failed` phase.
            await catalog.loadHeads().catch(ignoreError);
            summaries.publishState();
        },
        createOfflineDrawing: createCommand(
            async (drawing) =>
                (await offlineCopies.createOfflineDrawing(drawing, 'reject')).drawingId,
        ),
        recordOnlineDrawing: createCommand((drawing) =>
            onlineDrawings.recordDrawing(drawing).stored.flushWrites(),
        ),
        renameDrawing: createCommand((drawingId, title) => updateSettings(drawingId, { title })),
        setDefaultPalette: createCommand((drawingId, defaultPalette) =>
            updateSettings(drawingId, { defaultPalette }),
        ),
        duplicateDrawing: createCommand((sourceDrawingId, title, onProgress) =>
            sessions.runWithSession(sourceDrawingId, async ({ session }) => {
                const document = await session.waitUntilLoaded();
                const content = { layers: document.getLayers(), paths: document.getPaths() };
                const drawing = { ...content, title, sourceDrawingId, onProgress };
                return (await offlineCopies.createOfflineDrawing(drawing, 'reject')).drawingId;
            }),
        ),
        removeDrawing: createCommand((drawingId) => {
            const drawing = catalog.getDrawing(drawingId);
            const isOnServer = drawing.stored.location.userId !== null && !hasLostAccess(drawing);
            return isOnServer
                ? onlineDrawings.deleteOrLeaveDrawing(drawing)
                : catalog.removeDrawing(drawing);
        }),
        forgetDrawing: createCommand(async (drawingId) => {
            await catalog.removeDrawing(catalog.getDrawing(drawingId));
            // With no connection, the next refresh lists the drawing again.
            await onlineDrawings.refreshDrawing(drawingId).catch(ignoreError);
        }),
        saveOfflineCopy: createCommand((drawingId) =>
            sessions.runWithSession(drawingId, async (shared) => {
                const source = await shared.waitForLoadedDrawing();
                const { drawing, replica } = source;
                const isAccessLost = hasLostAccess(drawing);
                const copiedFailures = replica.getFailedOperations();
                const copy = await offlineCopies.copyWithQueue(source);
                replica.discardOperations(copiedFailures);
                const canRemove = isAccessLost && replica.state.queue.size === 0;
                await (canRemove ? catalog.removeDrawing(drawing) : drawing.stored.flushWrites());
                return copy;
            }),
        ),
        discardFailedEdits: createCommand((drawingId) => {
            const drawing = catalog.getDrawing(drawingId);
            if (hasLostAccess(drawing)) return catalog.removeDrawing(drawing);
            return updateQueue(drawingId, (replica) =>
                replica.discardOperations(replica.getFailedOperations()),
            );
        }),
        retryFailedEdits: createCommand((drawingId, errorCode) =>
            updateQueue(drawingId, (replica) => replica.requeueFailedOperations(errorCode)),
        ),
        moveOnline: createCommand((drawingId, { isPro }) =>
            mover.moveOnline(drawingId, isPro ? Infinity : FREE_IMAGE_LIMIT),
        ),
        cancelMoveOnline: createCommand(async (drawingId) => {
            const drawing = catalog.getDrawing(drawingId);
            mover.cancelMove(drawing);
            await drawing.stored.flushWrites();
            // A refresh deletes the cancelled target from the server.
            mover.waitUntilStopped(drawingId).then(resumeOnlineWork).catch(ignoreError);
        }),
        removeUserData: createCommand(async (userId) => {
            mover.getOriginalsOf(userId).forEach(mover.cancelMove);
            await Promise.all(catalog.getDrawingsOf(userId).map(catalog.removeDrawing));
        }),
    };
};
