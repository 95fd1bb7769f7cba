import type { ProgressListener, SyncPorts } from '@/sync/ports';
import { type DrawingLocation, getDrawingDirectory } from '@/sync/storage/keys';

/** An image's file name is also its `imageUrl` in an offline drawing. */
export const getImageFileName = (imageUrl: string): string =>
    imageUrl.slice(imageUrl.lastIndexOf('/') + 1);

export const getImagePath = (location: DrawingLocation, imageUrl: string): string =>
    `${getDrawingDirectory(location)}/images/${getImageFileName(imageUrl)}`;

/** An image is not on the device and cannot be downloaded. */
export class ImageUnavailableError extends Error {
    override readonly name = 'ImageUnavailableError';
}

export type ImageFiles = {
    /** Rejects with `ImageUnavailableError`. */
    loadImageFile(location: DrawingLocation, imageUrl: string): Promise<string>;
    addImageFile(
        location: DrawingLocation,
        sourcePath: string,
        onProgress?: ProgressListener,
    ): Promise<string>;
};

export const createImageFiles = ({ files, imageTransfer, generateId }: SyncPorts): ImageFiles => {
    const loadsByPath = new Map<string, Promise<string>>();

    const downloadIfMissing = async (
        location: DrawingLocation,
        imageUrl: string,
    ): Promise<string> => {
        const path = getImagePath(location, imageUrl);
        try {
            if (await files.hasFile(path)) return path;
            if (location.userId === null) throw new Error(`File ${path} is missing`);
            await imageTransfer.downloadImage(imageUrl, path);
            return path;
        } catch (cause) {
            throw new ImageUnavailableError(`Image ${imageUrl} is not available`, { cause });
        } finally {
            loadsByPath.delete(path);
        }
    };

    return {
        loadImageFile: (location, imageUrl) => {
            const path = getImagePath(location, imageUrl);
            const load = loadsByPath.get(path) ?? downloadIfMissing(location, imageUrl);
            loadsByPath.set(path, load);
            return load;
        },
        addImageFile: async (location, sourcePath, onProgress) => {
            const imageUrl =
                location.userId === null
                    ? `${generateId()}${sourcePath.endsWith('.png') ? '.png' : '.jpg'}`
                    : await imageTransfer.uploadImage(location.drawingId, sourcePath, onProgress);
            await files.copyFile(sourcePath, getImagePath(location, imageUrl));
            return imageUrl;
        },
    };
};
