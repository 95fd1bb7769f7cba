import type { PathRecord } from '@/engine/document/types';
import { MAX_BATCH_LENGTH } from '@/sync/client/batchSender';
import { getImagePath } from '@/sync/images/imageFiles';
import type { Catalog } from '@/sync/library/catalog';
import type { LibraryContext } from '@/sync/library/context';
import type { LocalDrawing } from '@/sync/library/localDrawing';
import { getImageUrls, writeNewDrawing } from '@/sync/library/newDrawing';
import { decodeMetadata } from '@/sync/protocol/drawings';
import { MISSING_IMAGE_CODE } from '@/sync/protocol/errors';
import type { RemoteDrawing } from '@/sync/protocol/types';
import { ServerError } from '@/sync/serverError';
import {
    createHead,
    INITIAL_DOWNLOAD,
    INITIAL_POSITION,
    type MoveState,
} from '@/sync/storage/head';

export class MoveCancelledError extends Error {
    override readonly name = 'MoveCancelledError';
}

/** The steps of Move online. Each can be repeated, and continues from the original's `move`. */
export type MoveTransfer = {
    createTarget(): Promise<void>;
    sendPaths(paths: readonly PathRecord[]): Promise<void>;
    /** Checks that the server has every path, and stores the online drawing on the device. */
    storeTarget(paths: readonly PathRecord[]): Promise<void>;
};

export const createMoveTransfer = (
    context: LibraryContext,
    catalog: Catalog,
    original: LocalDrawing,
    { userId, targetDrawingId }: MoveState,
): MoveTransfer => {
    const { ports, batchSender } = context;
    const { stored } = original;
    const uploadedFileNames = new Set<string>();

    const getMove = (): MoveState => {
        const { move } = stored.getMetadata();
        const isListed = catalog.findDrawing(stored.location.drawingId) === original;
        if (!isListed || move?.targetDrawingId !== targetDrawingId) {
            throw new MoveCancelledError(`The move to drawing ${targetDrawingId} was cancelled`);
        }
        if (context.getUserId() !== userId) throw new Error(`User ${userId} has signed out`);
        return move;
    };

    const updateMove = (changes: Partial<MoveState>): void =>
        stored.updateMetadata({ move: { ...getMove(), ...changes } });

    const convertPath = (path: PathRecord): PathRecord =>
        path.imageUrl === null ? path : { ...path, imageUrl: getMove().imageUrls[path.imageUrl] };

    const uploadImage = async (fileName: string): Promise<void> => {
        const imagePath = getImagePath(stored.location, fileName);
        const imageUrl = await ports.imageTransfer.uploadImage(targetDrawingId, imagePath);
        uploadedFileNames.add(fileName);
        updateMove({ imageUrls: { ...getMove().imageUrls, [fileName]: imageUrl } });
    };

    const sendNextBatch = async (paths: readonly PathRecord[]): Promise<void> => {
        const { committedCount } = getMove();
        const batchPaths = paths.slice(committedCount, committedCount + MAX_BATCH_LENGTH);
        for (const fileName of getImageUrls(batchPaths)) {
            if (!getMove().imageUrls[fileName]) await uploadImage(fileName);
        }
        // A committed path's `imageUrl` never changes, so a restart must find the same URLs.
        await stored.flushWrites();

        // An operation takes its path's id, so sending it again after a restart changes nothing.
        const operations = batchPaths.map((path) => ({
            id: path.id,
            changeSetId: targetDrawingId,
            clientTime: ports.clock.getTime(),
            edit: { type: 'add' as const, path: convertPath(path) },
        }));
        const batch = batchSender.encodeBatch(targetDrawingId, operations);

        let { position } = getMove();
        for (const [index, result] of (await batchSender.sendBatch(batch)).entries()) {
            if ('error' in result) {
                const fileName = batchPaths[index].imageUrl;
                const canUploadAgain = fileName !== null && !uploadedFileNames.has(fileName);
                if (result.error.code === MISSING_IMAGE_CODE && canUploadAgain) {
                    return uploadImage(fileName);
                }
                throw new ServerError(result.error);
            }
            position = { sequenceNumber: result.sequenceNumber, serverTime: result.serverTime };
        }
        updateMove({ committedCount: committedCount + batch.length, position });
    };

    const writeTarget = (target: RemoteDrawing, paths: readonly PathRecord[]): Promise<void> => {
        const { position, imageUrls } = getMove();
        const { title, defaultPalette, layers, views } = stored.getMetadata();
        const hasNewSettings = title !== target.title || defaultPalette !== null;
        // With another device's operations among them, the paths alone are not the server's state.
        const isLogOwn = position.sequenceNumber === paths.length;
        return writeNewDrawing(context, catalog, {
            location: { userId, drawingId: targetDrawingId },
            head: createHead({
                ...decodeMetadata(target),
                ...(isLogOwn ? { position } : { download: INITIAL_DOWNLOAD }),
                layers,
                views,
                pendingSettings: hasNewSettings ? { title, defaultPalette } : null,
            }),
            sourcePaths: isLogOwn ? paths : [],
            convertPath,
            imageSources: new Map(
                Object.entries(imageUrls).map(([fileName, imageUrl]) => [
                    imageUrl,
                    getImagePath(stored.location, fileName),
                ]),
            ),
        });
    };

    return {
        createTarget: async () => {
            const { title, layers } = stored.getMetadata();
            const target = await ports.api.createDrawing({
                id: targetDrawingId,
                title,
                layers: layers.map(({ id, name, visible, locked }) => ({
                    id,
                    name,
                    visible,
                    locked,
                })),
            });
            // The server was restored from a backup that lacks some of the operations.
            if (target.sequenceNumber < getMove().position.sequenceNumber) {
                updateMove({ committedCount: 0, position: INITIAL_POSITION });
            }
        },
        sendPaths: async (paths) => {
            while (getMove().committedCount < paths.length) await sendNextBatch(paths);
        },
        storeTarget: async (paths) => {
            const target = await ports.api.getDrawing(targetDrawingId);
            if (target.sequenceNumber < paths.length) {
                throw new Error(
                    `Drawing ${targetDrawingId} has ${target.sequenceNumber} of ${paths.length} paths`,
                );
            }
            if (!catalog.findDrawing(targetDrawingId)) await writeTarget(target, paths);
            // Throws after a cancellation in the meantime, which must keep the original.
            getMove();
        },
    };
};
