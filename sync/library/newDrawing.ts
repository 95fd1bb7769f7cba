import type { PathRecord } from '@/engine/document/types';
import { getImagePath } from '@/sync/images/imageFiles';
import type { Catalog } from '@/sync/library/catalog';
import type { LibraryContext } from '@/sync/library/context';
import type { LocalDrawing } from '@/sync/library/localDrawing';
import type { ProgressListener } from '@/sync/ports';
import { createTimeSlicer } from '@/sync/scheduling/timeSlicer';
import type { DrawingHead } from '@/sync/storage/head';
import type { DrawingLocation } from '@/sync/storage/keys';
import { createLoadedSnapshot } from '@/sync/storage/loadedSnapshot';
import { writeSnapshot } from '@/sync/storage/snapshot';

export type NewDrawing = {
    location: DrawingLocation;
    head: DrawingHead;
    sourcePaths: readonly PathRecord[];
    /** Returns the path as the new drawing stores it. */
    convertPath(path: PathRecord): PathRecord;
    /** The file to copy for each `imageUrl` of the new drawing. */
    imageSources: ReadonlyMap<string, string>;
    onProgress?: ProgressListener;
};

export const getImageUrls = (paths: readonly PathRecord[]): string[] => {
    const imageUrls: string[] = [];
    paths.forEach(({ imageUrl }) => {
        if (imageUrl !== null) imageUrls.push(imageUrl);
    });
    return imageUrls;
};

/** A drawing's content writes the thumbnail when it closes. */
const writeFirstThumbnail = async (drawing: LocalDrawing): Promise<void> => {
    if (!drawing.stored.getMetadata().isThumbnailStale) return;
    const closeDrawing = drawing.retainParts();
    while (!drawing.parts.content && !drawing.isUnreadable()) await drawing.changes.waitForNext();
    closeDrawing();
};

/** Writes the image files, then the snapshot, then the head that names it. */
export const writeNewDrawing = async (
    { ports }: LibraryContext,
    catalog: Catalog,
    { location, head, sourcePaths, convertPath, imageSources, onProgress }: NewDrawing,
): Promise<void> => {
    const paths = new Map<string, PathRecord>();
    await createTimeSlicer(ports.clock).visitItems(sourcePaths, (sourcePath) => {
        const path = convertPath(sourcePath);
        paths.set(path.id, path);
    });

    const drawing = await catalog.createDrawing(location, head, async (stored) => {
        for (const [imageUrl, sourcePath] of imageSources) {
            await ports.files.copyFile(sourcePath, getImagePath(location, imageUrl));
        }
        const { manifestIds } = await writeSnapshot(
            ports,
            stored,
            createLoadedSnapshot(),
            paths,
            onProgress,
        );
        return { manifestIds, isThumbnailStale: paths.size > 0 };
    });

    void writeFirstThumbnail(drawing);
};
