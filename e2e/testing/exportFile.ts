import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { chooseMenuItem } from '@/e2e/testing/canvasScreen';
import { getButton } from '@/e2e/testing/screens';

/** Starts on Export, and returns the text of the shared file. */
const shareSvg = async (page: Page) => {
    const download = page.waitForEvent('download');
    await getButton(page, 'Share SVG').tap();
    return readFile(await (await download).path(), 'utf8');
};

/** Starts on Canvas, and exports with the default options. */
export const exportDrawing = async (page: Page) => {
    await chooseMenuItem(page, 'Export');
    return shareSvg(page);
};

/** Opens `svg` as a document in a new tab. */
export const openSvg = async (page: Page, svg: string) => {
    const svgPage = await page.context().newPage();
    await svgPage.goto(`data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`);
    return svgPage;
};
