import { ConnectionRequiredError } from '@/sync/connectionRequiredError';
import type { Catalog } from '@/sync/library/catalog';
import { type LibraryContext, requireUserId } from '@/sync/library/context';
import type { LocalDrawing } from '@/sync/library/localDrawing';
import { createMoveTransfer, MoveCancelledError } from '@/sync/library/moveTransfer';
import { getImageUrls } from '@/sync/library/newDrawing';
import type { MoveStatus } from '@/sync/library/types';
import { isFinalError } from '@/sync/protocol/errors';
import { ignoreError, waitForState } from '@/sync/scheduling/tasks';
import { createTimer } from '@/sync/scheduling/timer';
import { ServerError } from '@/sync/serverError';
import type { SessionRegistry } from '@/sync/session/sessionRegistry';
import type { LoadedDrawing, SharedSession } from '@/sync/session/sharedSession';
import { INITIAL_POSITION, type MoveState } from '@/sync/storage/head';

export const FREE_IMAGE_LIMIT = 3;
export const MOVE_RESUME_DELAY_MS = 15_000;

export type Mover = {
    /** `imageLimit` is checked before anything is sent. The server enforces it in any case. */
    moveOnline(drawingId: string, imageLimit: number): Promise<string>;
    /** Resumes the current user's interrupted moves, except those that the server has refused. */
    resumeMoves(): void;
    /** Returns the offline drawings whose move `userId` has started. */
    getOriginalsOf(userId: string | null): LocalDrawing[];
    cancelMove(drawing: LocalDrawing): void;
    /** Resolves when no request of the drawing's move is in flight. */
    waitUntilStopped(drawingId: string): Promise<void>;
    getMoveStatus(drawing: LocalDrawing): MoveStatus | null;
};

const checkImageLimit = ({ content }: LoadedDrawing, imageLimit: number): void => {
    const imageCount = getImageUrls([...content.document.getPaths()]).length;
    if (imageCount <= imageLimit) return;
    const message = `The drawing has ${imageCount} images, and the limit is ${imageLimit}`;
    throw new ServerError({ status: 402, code: 'image_limit_exceeded', message });
};

export const createMover = (
    context: LibraryContext,
    catalog: Catalog,
    sessions: SessionRegistry,
): Mover => {
    const { clock, realtime, generateId } = context.ports;
    const resumeTimer = createTimer(clock, () => resumeMoves());
    const runsByDrawingId = new Map<string, Promise<string>>();
    const errorCodesByDrawingId = new Map<string, string>();
    /** The drawings whose move was cancelled since their latest run started. */
    const cancelledDrawingIds = new Set<string>();

    const getOriginalsOf: Mover['getOriginalsOf'] = (userId) =>
        catalog
            .getDrawingsOf(null)
            .filter(({ stored }) => stored.getMetadata().move?.userId === userId);

    const cancelMove = ({ stored }: LocalDrawing): void => {
        cancelledDrawingIds.add(stored.location.drawingId);
        const { move, cancelledTargetIds } = stored.getMetadata();
        if (!move) return;
        // A target that is already on Home is complete, and the user may have edited it.
        const targetIds = catalog.findDrawing(move.targetDrawingId) ? [] : [move.targetDrawingId];
        stored.updateMetadata({
            move: null,
            cancelledTargetIds: [...cancelledTargetIds, ...targetIds],
        });
    };

    const beginMove = ({ drawing, content }: LoadedDrawing): MoveState => {
        const userId = requireUserId(context);
        const previousMove = drawing.stored.getMetadata().move;
        if (previousMove?.userId === userId) return previousMove;

        cancelMove(drawing);
        const move: MoveState = {
            userId,
            targetDrawingId: generateId(),
            imageUrls: {},
            pathCount: content.document.getPathCount(),
            committedCount: 0,
            position: INITIAL_POSITION,
        };
        drawing.stored.updateMetadata({ move });
        return move;
    };

    /** Right after a sign-in, the first connection attempt is still running. */
    const waitForConnection = async (): Promise<void> => {
        const status = await waitForState(
            realtime.status,
            ({ isConnected, failureCount }) => isConnected || failureCount > 0,
        );
        if (!status.isConnected)
            throw new ConnectionRequiredError('Move online needs a connection');
    };

    const runMove = async (shared: SharedSession, imageLimit: number): Promise<string> => {
        requireUserId(context);
        const original = await shared.waitForLoadedDrawing();
        checkImageLimit(original, imageLimit);
        await waitForConnection();
        const { drawingId } = shared.session;
        if (cancelledDrawingIds.has(drawingId)) {
            throw new MoveCancelledError(`The move of drawing ${drawingId} was cancelled`);
        }

        const move = beginMove(original);
        const transfer = createMoveTransfer(context, catalog, original.drawing, move);
        await original.drawing.stored.flushWrites();
        try {
            await transfer.createTarget();
        } catch (error) {
            if (isFinalError(error)) cancelMove(original.drawing);
            throw error;
        }

        const paths = await original.content.listConfirmedPaths();
        await transfer.sendPaths(paths);
        await transfer.storeTarget(paths);
        shared.setMovedToDrawingId(move.targetDrawingId);
        await catalog.removeDrawing(original.drawing);
        return move.targetDrawingId;
    };

    const reportStatusChange = (drawingId: string): void => {
        const drawing = catalog.findDrawing(drawingId);
        if (drawing) catalog.drawingChanges.emit(drawing);
    };

    const moveOnline: Mover['moveOnline'] = async (drawingId, imageLimit) => {
        const currentRun = runsByDrawingId.get(drawingId);
        if (currentRun) return currentRun;

        const run = sessions.runWithSession(drawingId, (shared) => runMove(shared, imageLimit));
        runsByDrawingId.set(drawingId, run);
        cancelledDrawingIds.delete(drawingId);
        errorCodesByDrawingId.delete(drawingId);
        reportStatusChange(drawingId);
        try {
            return await run;
        } catch (error) {
            if (isFinalError(error)) errorCodesByDrawingId.set(drawingId, error.code);
            else resumeTimer.startTimeout(MOVE_RESUME_DELAY_MS);
            throw error;
        } finally {
            runsByDrawingId.delete(drawingId);
            reportStatusChange(drawingId);
        }
    };

    const resumeMoves = (): void => {
        if (!realtime.status.getState().isConnected) return;
        getOriginalsOf(context.getUserId()).forEach(({ stored }) => {
            const { drawingId } = stored.location;
            if (!errorCodesByDrawingId.has(drawingId)) {
                moveOnline(drawingId, Infinity).catch(ignoreError);
            }
        });
    };

    return {
        moveOnline,
        resumeMoves,
        getOriginalsOf,
        cancelMove,
        waitUntilStopped: async (drawingId) => {
            await runsByDrawingId.get(drawingId)?.catch(ignoreError);
        },
        getMoveStatus: ({ stored }) => {
            const { drawingId } = stored.location;
            const { move } = stored.getMetadata();
            if (!move) return null;
            return {
                progress: move.committedCount / Math.max(move.pathCount, 1),
                isRunning: runsByDrawingId.has(drawingId),
                errorCode: errorCodesByDrawingId.get(drawingId) ?? null,
            };
        },
    };
};
