import type { Catalog } from '@/sync/library/catalog';
import { type LibraryContext, requireUserId } from '@/sync/library/context';
import type { LocalDrawing } from '@/sync/library/localDrawing';
import { decodeLayers, decodeMetadata } from '@/sync/protocol/drawings';
import { getAccessLoss } from '@/sync/protocol/errors';
import type { DrawingPage, RemoteDrawing } from '@/sync/protocol/types';
import { coalesceTask, ignoreError } from '@/sync/scheduling/tasks';
import type { AccessLoss } from '@/sync/session/types';
import { createHead, INITIAL_DOWNLOAD } from '@/sync/storage/head';
import { isJsonEqual } from '@/sync/values';

/** Keeps the current user's list of online drawings equal to the server's. */
export type OnlineDrawings = {
    recordDrawing(remote: RemoteDrawing): LocalDrawing;
    recordAccessLoss(drawingId: string, accessLoss: AccessLoss): void;
    refreshDrawing(drawingId: string): Promise<void>;
    refreshDrawings(): Promise<void>;
    deleteOrLeaveDrawing(drawing: LocalDrawing): Promise<void>;
    /** Drops the drawing's content and queue, so that it is downloaded again. */
    resetDrawing(drawing: LocalDrawing): Promise<void>;
};

export const createOnlineDrawings = (context: LibraryContext, catalog: Catalog): OnlineDrawings => {
    const { api } = context.ports;
    const lastRevisionsById = new Map<string, number>();
    const removingIds = new Set<string>();
    let revisionCount = 0;

    /** A request takes its revision when it starts, since responses can arrive in any order. */
    const takeRevision = (): number => ++revisionCount;

    /** Returns false when the device already has later information on the drawing. */
    const acceptRevision = (drawingId: string, revision = takeRevision()): boolean => {
        if (revision <= (lastRevisionsById.get(drawingId) ?? 0)) return false;
        lastRevisionsById.set(drawingId, revision);
        return true;
    };

    const storeDrawing = (remote: RemoteDrawing): LocalDrawing => {
        const remoteMetadata = decodeMetadata(remote);
        const drawing = catalog.findDrawing(remote.id);
        if (!drawing) {
            const download = remote.sequenceNumber === 0 ? null : INITIAL_DOWNLOAD;
            const layers = decodeLayers(remote.layers);
            const location = { userId: requireUserId(context), drawingId: remote.id };
            return catalog.insertDrawing(
                location,
                createHead({ ...remoteMetadata, layers, download }),
            );
        }

        const metadata = drawing.stored.getMetadata();
        const updatedAt = Math.max(metadata.updatedAt, remoteMetadata.updatedAt);
        const nextMetadata = { ...metadata, ...remoteMetadata, updatedAt };
        if (!isJsonEqual(metadata, nextMetadata)) drawing.stored.updateMetadata(nextMetadata);
        return drawing;
    };

    const recordDrawing = (remote: RemoteDrawing): LocalDrawing => {
        acceptRevision(remote.id);
        return storeDrawing(remote);
    };

    const hasContentToKeep = (drawing: LocalDrawing): boolean => {
        const { download, position, pendingCount, failedCount } = drawing.stored.getMetadata();
        const operationCount = position.sequenceNumber + pendingCount + failedCount;
        // In an open drawing a first stroke may be in progress.
        return (
            download === null && (operationCount > 0 || drawing.isOpen() || drawing.isUnreadable())
        );
    };

    const recordAccessLoss = (drawingId: string, accessLoss: AccessLoss): void => {
        acceptRevision(drawingId);
        const drawing = catalog.findDrawing(drawingId);
        if (!drawing) return;
        if (hasContentToKeep(drawing) && !removingIds.has(drawingId)) {
            drawing.stored.updateMetadata({ accessLoss });
        } else {
            catalog.removeDrawing(drawing).catch(ignoreError);
        }
    };

    /** Rejects when the user has changed meanwhile, since the response is then someone else's. */
    const awaitForCurrentUser = <Result>(request: Promise<Result>): Promise<Result> => {
        const userId = context.getUserId();
        return request.finally(() => {
            if (context.getUserId() !== userId) throw new Error(`User ${userId} has signed out`);
        });
    };

    const refreshDrawing = async (drawingId: string): Promise<void> => {
        const revision = takeRevision();
        try {
            const remote = await awaitForCurrentUser(api.getDrawing(drawingId));
            if (acceptRevision(drawingId, revision)) storeDrawing(remote);
        } catch (error) {
            const accessLoss = getAccessLoss(error);
            if (!accessLoss) throw error;
            if (acceptRevision(drawingId, revision)) recordAccessLoss(drawingId, accessLoss);
        }
    };

    const storePage = async (
        remotes: readonly RemoteDrawing[],
        revision: number,
    ): Promise<void> => {
        const originals = catalog.getDrawingsOf(null).map(({ stored }) => stored.getMetadata());
        const moveTargetIds = new Set(originals.map(({ move }) => move?.targetDrawingId));
        const cancelledIds = new Set(originals.flatMap((original) => original.cancelledTargetIds));
        await Promise.allSettled(
            remotes.map((remote) => {
                if (cancelledIds.has(remote.id)) return api.deleteDrawing(remote.id);
                if (moveTargetIds.has(remote.id) || !acceptRevision(remote.id, revision))
                    return null;
                return storeDrawing(remote).stored.flushWrites();
            }),
        );
    };

    const refreshDrawings = coalesceTask(async () => {
        await catalog.loadHeads();
        const userId = context.getUserId();
        if (userId === null) return;

        const revision = takeRevision();
        const listedIds = new Set<string>();
        let cursor: string | null = null;
        do {
            const page: DrawingPage = await awaitForCurrentUser(api.getDrawings(cursor));
            page.items.forEach(({ id }) => listedIds.add(id));
            await awaitForCurrentUser(storePage(page.items, revision));
            cursor = page.nextCursor;
        } while (cursor !== null);

        // Only the server's refusal proves a loss of access, and tells which kind it is.
        for (const { stored } of catalog.getDrawingsOf(userId)) {
            const { drawingId } = stored.location;
            if (listedIds.has(drawingId) || stored.getMetadata().accessLoss) continue;
            await refreshDrawing(drawingId);
        }
    });

    return {
        recordDrawing,
        recordAccessLoss,
        refreshDrawing,
        refreshDrawings,
        deleteOrLeaveDrawing: async (drawing) => {
            const { drawingId } = drawing.stored.location;
            // The user's role, and so the right request, is part of the unreadable data.
            if (drawing.isUnreadable()) throw new Error(`Drawing ${drawingId} is unreadable`);
            removingIds.add(drawingId);
            try {
                if (drawing.stored.getMetadata().role === 'owner')
                    await api.deleteDrawing(drawingId);
                else await api.removeParticipant(drawingId, requireUserId(context));
            } catch (error) {
                if (!getAccessLoss(error)) throw error;
            } finally {
                removingIds.delete(drawingId);
            }
            acceptRevision(drawingId);
            await catalog.removeDrawing(drawing);
        },
        resetDrawing: ({ stored }) => {
            const { title, defaultPalette, localPalette, pendingSettings, role, layers, views } =
                stored.getMetadata();
            const head = createHead({
                ...{ title, defaultPalette, localPalette, pendingSettings, role, layers, views },
                updatedAt: context.ports.clock.getTime(),
                download: INITIAL_DOWNLOAD,
            });
            return catalog.insertDrawing(stored.location, head).stored.flushWrites();
        },
    };
};
