import { reduceEdits } from '@/engine/document/document';
import type { PathRecord } from '@/engine/document/types';
import { getImageFileName } from '@/sync/images/imageFiles';
import type { Catalog } from '@/sync/library/catalog';
import type { LibraryContext } from '@/sync/library/context';
import { getImageUrls, writeNewDrawing } from '@/sync/library/newDrawing';
import { getSettings } from '@/sync/library/settings';
import type { NewOfflineDrawing, OfflineCopy } from '@/sync/library/types';
import type { LoadedDrawing } from '@/sync/session/sharedSession';
import { createHead } from '@/sync/storage/head';

/** What happens to a copy when one of its images is not on the device and cannot be downloaded. */
type MissingImagePolicy = 'reject' | 'omit';

export type OfflineCopies = {
    createOfflineDrawing(
        drawing: NewOfflineDrawing,
        missingImagePolicy: MissingImagePolicy,
    ): Promise<OfflineCopy>;
    /** Copies the confirmed state with every pending and failed edit on top. */
    copyWithQueue(source: LoadedDrawing): Promise<OfflineCopy>;
};

export const createOfflineCopies = (context: LibraryContext, catalog: Catalog): OfflineCopies => {
    const { clock, generateId } = context.ports;

    /** Returns the file of each available image, by file name. */
    const loadImageSources = async (
        { sourceDrawingId }: NewOfflineDrawing,
        imageUrls: readonly string[],
        missingImagePolicy: MissingImagePolicy,
    ): Promise<Map<string, string>> => {
        const imageSources = new Map<string, string>();
        for (const imageUrl of new Set(imageUrls)) {
            if (!sourceDrawingId) throw new Error(`Image ${imageUrl} needs a sourceDrawingId`);
            const { location } = catalog.getDrawing(sourceDrawingId).stored;
            try {
                const sourcePath = await context.imageFiles.loadImageFile(location, imageUrl);
                imageSources.set(getImageFileName(imageUrl), sourcePath);
            } catch (error) {
                if (missingImagePolicy === 'reject') throw error;
            }
        }
        return imageSources;
    };

    const createOfflineDrawing: OfflineCopies['createOfflineDrawing'] = async (drawing, policy) => {
        const { title, layers, sourceDrawingId, onProgress } = drawing;
        const allPaths = Array.from(drawing.paths ?? []);
        await catalog.loadHeads();
        const source = sourceDrawingId && catalog.getDrawing(sourceDrawingId).stored.getMetadata();
        const imageSources = await loadImageSources(drawing, getImageUrls(allPaths), policy);
        const sourcePaths = allPaths.filter(
            ({ imageUrl }) => imageUrl === null || imageSources.has(getImageFileName(imageUrl)),
        );

        const drawingId = generateId();
        const layerIds = Object.fromEntries(layers.map((layer) => [layer.id, generateId()]));
        await writeNewDrawing(context, catalog, {
            location: { userId: null, drawingId },
            head: createHead({
                title,
                layers: layers.map((layer) => ({ ...layer, id: layerIds[layer.id] })),
                updatedAt: clock.getTime(),
                defaultPalette: source ? getSettings(source).defaultPalette : null,
            }),
            sourcePaths,
            convertPath: (path) => ({
                ...path,
                id: generateId(),
                layerId: layerIds[path.layerId],
                imageUrl: path.imageUrl && getImageFileName(path.imageUrl),
            }),
            imageSources,
            onProgress,
        });
        return { drawingId, title, missingImageCount: allPaths.length - sourcePaths.length };
    };

    return {
        createOfflineDrawing,
        copyWithQueue: ({ drawing: { stored }, replica, content }) => {
            const metadata = stored.getMetadata();
            const edits = Array.from(replica.state.queue.values(), ({ edit }) => edit);
            const queued = reduceEdits(metadata.layers, edits);
            const paths = [...content.document.getPaths()]
                .filter(({ id }) => !queued.paths.has(id))
                .concat([...queued.paths.values()].filter((path): path is PathRecord => !!path));
            const { title } = getSettings(metadata);
            const sourceDrawingId = stored.location.drawingId;
            return createOfflineDrawing(
                { title, layers: queued.layers, paths, sourceDrawingId },
                'omit',
            );
        },
    };
};
