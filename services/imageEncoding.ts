import {
    ImageManipulator,
    SaveFormat,
    type ImageResult,
    type SaveOptions,
} from 'expo-image-manipulator';

const JPEG_QUALITY = 0.9;
const PREVIEW_EDGE_LENGTH = 320;

/**
 * Writes an upright copy without metadata to the cache directory. The source is downsampled while
 * it is decoded, so a large photo is never in memory at its full size.
 */
export const encodeImage = async (
    uri: string,
    maxEdgeLength: number,
    options: SaveOptions,
): Promise<ImageResult> => {
    const context = ImageManipulator.manipulate(uri, {
        maxWidth: maxEdgeLength,
        maxHeight: maxEdgeLength,
    });
    const image = await context.renderAsync().finally(() => context.release());
    return image.saveAsync({ compress: JPEG_QUALITY, ...options }).finally(() => image.release());
};

/** Returns a `data:` URI of a small copy of the image at `uri`, in the format of `fileName`. */
export const encodeImagePreview = async (uri: string, fileName: string): Promise<string> => {
    const format = fileName.endsWith('.png') ? SaveFormat.PNG : SaveFormat.JPEG;
    const { base64 } = await encodeImage(uri, PREVIEW_EDGE_LENGTH, { format, base64: true });
    return `data:image/${format};base64,${base64}`;
};
