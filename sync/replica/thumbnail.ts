import type { ReadonlyDocument } from '@/engine/document/types';
import { createPreviewSvg } from '@/engine/export/previewSvg';
import { getImagePath } from '@/sync/images/imageFiles';
import type { StoragePorts } from '@/sync/ports';
import { coalesceTask, ignoreError } from '@/sync/scheduling/tasks';
import { createTimer } from '@/sync/scheduling/timer';
import { createTimeSlicer } from '@/sync/scheduling/timeSlicer';
import { getDrawingDirectory } from '@/sync/storage/keys';
import type { StoredDrawing } from '@/sync/storage/storedDrawing';

export const THUMBNAIL_IDLE_DELAY_MS = 3_000;

const THUMBNAIL_OPTIONS = {
    width: 240,
    height: 180,
    padding: 12,
    hasHiddenLayers: false,
    hasBackground: true,
};

export type ThumbnailWriter = {
    /** Call it after each change. The thumbnail is written once the changes pause. */
    scheduleWrite(): void;
    /** Writes the thumbnail now, if it is stale. */
    writeThumbnail(): Promise<void>;
    cancelWrite(): void;
};

export const createThumbnailWriter = (
    { clock, files, generateId }: StoragePorts,
    stored: StoredDrawing,
    document: ReadonlyDocument,
): ThumbnailWriter => {
    const idleTimer = createTimer(clock, () => void writeThumbnail().catch(ignoreError));
    const imagePreviewsByUrl = new Map<string, string>();

    /** Returns null for an image that is not on the device. */
    const loadImageHref = async (imageUrl: string): Promise<string | null> => {
        const preview =
            imagePreviewsByUrl.get(imageUrl) ??
            (await files
                .readImagePreview(getImagePath(stored.location, imageUrl))
                .catch(() => null));
        if (preview) imagePreviewsByUrl.set(imageUrl, preview);
        return preview;
    };

    /** Each version has a new name, because images are cached by their URI. */
    const writeFile = async (): Promise<string | null> => {
        const { yieldIfDue } = createTimeSlicer(clock);
        const svg = await createPreviewSvg(document, {
            ...THUMBNAIL_OPTIONS,
            yieldIfDue,
            loadImageHref,
        });
        if (svg === null || stored.isStopped()) return null;
        const path = `${getDrawingDirectory(stored.location)}/thumbnail-${generateId()}.svg`;
        await files.writeText(path, svg);
        return path;
    };

    const writeThumbnail = coalesceTask(async () => {
        idleTimer.cancelTimeout();
        const { isThumbnailStale, thumbnailPath: previousPath } = stored.getMetadata();
        if (!isThumbnailStale) return;

        const thumbnailPath = await writeFile();
        // The timer runs again when the document has changed during the write.
        stored.updateMetadata({ thumbnailPath, isThumbnailStale: idleTimer.isRunning() });
        await stored.flushWrites();
        if (previousPath) await files.removePath(previousPath);
    });

    return {
        scheduleWrite: () => idleTimer.restartTimeout(THUMBNAIL_IDLE_DELAY_MS),
        writeThumbnail,
        cancelWrite: idleTimer.cancelTimeout,
    };
};
