import { createStore } from '@/engine/store';
import { ConnectionRequiredError } from '@/sync/connectionRequiredError';
import { createEmitter } from '@/sync/emitter';
import type { Catalog } from '@/sync/library/catalog';
import { getViewKey, type LibraryContext } from '@/sync/library/context';
import type { LocalDrawing } from '@/sync/library/localDrawing';
import type { LibraryState } from '@/sync/library/types';
import { createPresence } from '@/sync/presence/presence';
import type { DrawingContent } from '@/sync/replica/content';
import type { Replica } from '@/sync/replica/replica';
import { getFailureCount, getSessionStatus, LOADING_STATUS } from '@/sync/session/status';
import type { DrawingSession, SessionPhase, SessionStatus } from '@/sync/session/types';
import { isJsonEqual, reuseIfEqual } from '@/sync/values';

export type LoadedDrawing = { drawing: LocalDrawing; replica: Replica; content: DrawingContent };

/**
 * What all sessions of one drawing id share. It follows the catalog, so it outlives a sign-in and
 * a replacement of the local drawing.
 */
export type SharedSession = {
    session: Omit<DrawingSession, 'close'>;
    waitForLoadedDrawing(): Promise<LoadedDrawing>;
    /** While suspended, the session is in the `loading` phase and accepts no edits. */
    setSuspended(isSuspended: boolean): void;
    setMovedToDrawingId(drawingId: string): void;
    dispose(): void;
};

const PHASE_WITHOUT_DRAWING: Record<LibraryState['phase'], SessionPhase> = {
    loading: 'loading',
    ready: 'missing',
    failed: 'unreadable',
};

export const createSharedSession = (
    context: LibraryContext,
    catalog: Catalog,
    drawingId: string,
): SharedSession => {
    const status = createStore(LOADING_STATUS);
    const updates = createEmitter();
    const rejections = createEmitter<string>();
    let drawing: LocalDrawing | undefined;
    let detachCallbacks: (() => void)[] = [];
    let isSuspended = false;
    let movedToDrawingId: string | null = null;

    const presence = createPresence(context, {
        drawingId,
        status,
        isPathPending: (pathId) => {
            const operations = drawing?.parts.replica?.state.getOperationsOn(pathId) ?? [];
            return operations.some(({ syncState }) => syncState !== 'failed');
        },
    });

    const getStatus = (): SessionStatus => {
        if (isSuspended) return LOADING_STATUS;
        if (drawing) return getSessionStatus(context, drawing);
        const phase = PHASE_WITHOUT_DRAWING[catalog.getPhase()];
        return { ...LOADING_STATUS, phase, movedToDrawingId };
    };

    const publishStatus = (): void => {
        status.setState(reuseIfEqual(status.getState(), getStatus()));
        updates.emit();
    };

    const attachDrawing = (nextDrawing: LocalDrawing | undefined): void => {
        if (nextDrawing !== drawing) {
            detachCallbacks.forEach((detach) => detach());
            drawing = nextDrawing;
            detachCallbacks = drawing
                ? [
                      drawing.changes.subscribe(publishStatus),
                      drawing.rejections.subscribe(rejections.emit),
                      drawing.retainParts(),
                  ]
                : [];
        }
        publishStatus();
    };

    /** Returns null while loading continues, and throws when it cannot finish. */
    const getLoadedDrawing = (): LoadedDrawing | null => {
        const { phase, hasRepeatedFailures } = drawing
            ? getSessionStatus(context, drawing)
            : status.getState();
        if (phase === 'missing' || phase === 'unreadable') {
            throw new Error(`Drawing ${drawingId} is ${phase}`);
        }
        if (!drawing) return null;

        const { replica, content, client } = drawing.parts;
        const hasFailure = getFailureCount(context, drawing) > 0;
        if (phase === 'downloading' && (client ? hasRepeatedFailures : hasFailure)) {
            throw new ConnectionRequiredError(`Drawing ${drawingId} cannot be downloaded`);
        }
        const isCatchingUp = client && !client.hasCaughtUp() && !hasFailure && !isSuspended;
        const isLoaded = replica && content?.getPhase() === 'complete' && !isCatchingUp;
        return isLoaded ? { drawing, replica, content } : null;
    };

    const waitForLoadedDrawing = async (): Promise<LoadedDrawing> => {
        for (;;) {
            const loadedDrawing = getLoadedDrawing();
            if (loadedDrawing) return loadedDrawing;
            await updates.waitForNext();
        }
    };

    const getSavedView: DrawingSession['getSavedView'] = () =>
        drawing?.stored.getMetadata().views[getViewKey(context)] ?? null;

    const getAttachedDrawing = async (): Promise<LocalDrawing> => {
        await catalog.loadHeads();
        return catalog.getDrawing(drawingId);
    };

    const followCatalog = (): void => attachDrawing(catalog.findDrawing(drawingId));
    const unsubscribeFromCatalog = catalog.listChanges.subscribe(followCatalog);
    followCatalog();

    return {
        session: {
            drawingId,
            status,
            presence,
            images: {
                loadImageFile: async (imageUrl) => {
                    const { stored } = await getAttachedDrawing();
                    return context.imageFiles.loadImageFile(stored.location, imageUrl);
                },
                addImageFile: async (sourcePath, onProgress) => {
                    const { stored } = await getAttachedDrawing();
                    return context.imageFiles.addImageFile(stored.location, sourcePath, onProgress);
                },
            },
            commitChangeSet: (changeSet) => {
                // A gesture can end just after its editor's document was withdrawn.
                const { phase, readOnlyReason } = status.getState();
                if (phase !== 'ready' || readOnlyReason === 'movingOnline') return;
                drawing?.parts.replica?.commitChangeSet(changeSet);
            },
            subscribeToRejections: rejections.subscribe,
            waitUntilLoaded: async () => (await waitForLoadedDrawing()).content.document,
            waitUntilPersisted: async () => drawing?.stored.flushWrites(),
            retryFailedWork: () => {
                context.ports.realtime.reconnectSocket();
                drawing?.retryFailedWork();
            },
            getSavedView,
            saveView: ({ x, y, zoom, rotationDeg }) => {
                const view = { x, y, zoom, rotationDeg };
                if (!drawing || isJsonEqual(view, getSavedView())) return;
                const { views } = drawing.stored.getMetadata();
                drawing.stored.updateMetadata({ views: { ...views, [getViewKey(context)]: view } });
            },
        },
        waitForLoadedDrawing,
        setSuspended: (value) => {
            isSuspended = value;
            publishStatus();
        },
        setMovedToDrawingId: (value) => {
            movedToDrawingId = value;
        },
        dispose: () => {
            unsubscribeFromCatalog();
            presence.dispose();
            attachDrawing(undefined);
        },
    };
};
