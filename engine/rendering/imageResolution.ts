import type { PathRecord } from '@/engine/document/types';
import { clampNumber } from '@/engine/geometry/numbers';
import type { Size } from '@/engine/viewport/camera';

/** The share of all bitmap memory that decoded images take: 80 MiB at four bytes a pixel. */
export const MAX_IMAGE_PIXEL_COUNT = 20 * 2 ** 20;

/** Longer sides are decoded at powers of two between these, so a small zoom decodes nothing. */
const MIN_DECODED_LENGTH = 64;
const MAX_DECODED_LENGTH = 4096;

export const getImageSize = (image: PathRecord): Size => ({
    width: Math.max(1, image.imageW ?? 1),
    height: Math.max(1, image.imageH ?? 1),
});

const scaleSize = ({ width, height }: Size, scale: number): Size => ({
    width: Math.ceil(width * scale),
    height: Math.ceil(height * scale),
});

const countPixels = ({ width, height }: Size): number => width * height;

const getSharpSize = (image: PathRecord, pixelsPerUnit: number): Size => {
    const size = getImageSize(image);
    const length = Math.max(size.width, size.height);
    const [a, b, c, d] = image.transform;
    const shownLength = length * Math.max(Math.hypot(a, b), Math.hypot(c, d)) * pixelsPerUnit;
    const decodedLength = clampNumber(
        2 ** Math.ceil(Math.log2(shownLength)),
        MIN_DECODED_LENGTH,
        MAX_DECODED_LENGTH,
    );
    return scaleSize(size, Math.min(decodedLength, Math.max(length, MIN_DECODED_LENGTH)) / length);
};

/** Returns the pixel size at which to decode each of `images`, halving the largest to fit. */
export const planDecodedSizes = (images: readonly PathRecord[], pixelsPerUnit: number): Size[] => {
    const sizes = images.map((image) => getSharpSize(image, pixelsPerUnit));
    while (sizes.reduce((sum, size) => sum + countPixels(size), 0) > MAX_IMAGE_PIXEL_COUNT) {
        const pixelCounts = sizes.map(countPixels);
        const largestIndex = pixelCounts.indexOf(Math.max(...pixelCounts));
        sizes[largestIndex] = scaleSize(sizes[largestIndex], 1 / 2);
    }
    return sizes;
};
