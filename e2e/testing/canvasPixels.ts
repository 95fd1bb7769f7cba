import { expect, type Page } from '@playwright/test';
import { colord } from 'colord';

import { decodeImage } from '@/e2e/testing/bitmaps';
import type { Position } from '@/e2e/testing/canvasTouches';

/** Ink within this many points of a position counts, which allows for curve fitting. */
const INK_RADIUS = 3;

type Area = { x: number; y: number; width: number; height: number };

type WaitOptions = { timeout?: number };

/** Returns the `#RRGGBB` colour of each pixel of `area` in a screenshot, row by row. */
export const readColors = async (page: Page, area: Area): Promise<string[]> => {
    const screenshot = await page.screenshot({ clip: area, scale: 'css' });
    const { channels } = await decodeImage(page, screenshot, 'image/png');
    return Array.from({ length: channels.length / 4 }, (_, index) => {
        const [r, g, b] = channels.subarray(index * 4, index * 4 + 3);
        return colord({ r, g, b }).toHex().toUpperCase();
    });
};

const readColor = async (page: Page, [x, y]: Position) =>
    (await readColors(page, { x, y, width: 1, height: 1 }))[0];

const hasInk = async (page: Page, [x, y]: Position) => {
    const length = 2 * INK_RADIUS + 1;
    const area = { x: x - INK_RADIUS, y: y - INK_RADIUS, width: length, height: length };
    // Tiles that are still being drawn have a faint tint.
    return (await readColors(page, area)).some((color) => colord(color).brightness() < 0.92);
};

export const expectInk = (page: Page, position: Position, options?: WaitOptions) =>
    expect
        .poll(() => hasInk(page, position), { message: `ink at ${position}`, ...options })
        .toBe(true);

/** Passes at once on a canvas that is still loading, so first expect the ink that remains. */
export const expectNoInk = (page: Page, position: Position, options?: WaitOptions) =>
    expect
        .poll(() => hasInk(page, position), { message: `ink at ${position}`, ...options })
        .toBe(false);

export const expectColor = (page: Page, position: Position, color: string) =>
    expect.poll(() => readColor(page, position), { message: `colour at ${position}` }).toBe(color);
