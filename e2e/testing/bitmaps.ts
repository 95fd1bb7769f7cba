import type { Page } from '@playwright/test';

/** `channels` holds red, green, blue and alpha for each pixel, row by row. */
export type Bitmap = { width: number; height: number; channels: Buffer };

/** Renderers differ in antialiasing by less than this, out of 255. */
const CHANNEL_TOLERANCE = 48;

export const decodeImage = async (page: Page, file: Buffer, mimeType: string): Promise<Bitmap> => {
    const dataUrl = `data:${mimeType};base64,${file.toString('base64')}`;
    const { base64, ...size } = await page.evaluate(async (source) => {
        const image = Object.assign(new Image(), { src: source });
        await image.decode();
        const { width, height } = image;
        const context = new OffscreenCanvas(width, height).getContext('2d')!;
        context.drawImage(image, 0, 0);
        const { data } = context.getImageData(0, 0, width, height);
        const binaryText = Array.from(data, (byte) => String.fromCharCode(byte)).join('');
        return { width, height, base64: btoa(binaryText) };
    }, dataUrl);
    return { ...size, channels: Buffer.from(base64, 'base64') };
};

/** A pixel outside the bitmap is white. */
const getPixel = ({ width, height, channels }: Bitmap, x: number, y: number) => {
    if (x < 0 || y < 0 || x >= width || y >= height) return [255, 255, 255];
    const offset = (y * width + x) * 4;
    return [channels[offset], channels[offset + 1], channels[offset + 2]];
};

const isColorSimilar = (first: number[], second: number[]) =>
    first.every((channel, index) => Math.abs(channel - second[index]) <= CHANNEL_TOLERANCE);

const listInkPositions = (bitmap: Bitmap) =>
    Array.from({ length: bitmap.width * bitmap.height }, (_, index) => ({
        x: index % bitmap.width,
        y: Math.floor(index / bitmap.width),
    })).filter(({ x, y }) => !isColorSimilar(getPixel(bitmap, x, y), [255, 255, 255]));

const getMean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** Aligns the bitmaps by their ink, and returns the share of ink pixels that the other one lacks. */
export const getMismatchFraction = (first: Bitmap, second: Bitmap) => {
    const [firstInk, secondInk] = [first, second].map(listInkPositions);
    const [offsetX, offsetY] = (['x', 'y'] as const).map((axis) =>
        Math.round(
            getMean(secondInk.map((position) => position[axis])) -
                getMean(firstInk.map((position) => position[axis])),
        ),
    );
    const positions = [
        ...firstInk,
        ...secondInk.map(({ x, y }) => ({ x: x - offsetX, y: y - offsetY })),
    ];
    const mismatches = positions.filter(
        ({ x, y }) =>
            !isColorSimilar(getPixel(first, x, y), getPixel(second, x + offsetX, y + offsetY)),
    );
    return mismatches.length / positions.length;
};
