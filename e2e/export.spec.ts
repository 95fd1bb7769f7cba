import { execFileSync, spawnSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { decodeImage, getMismatchFraction } from '@/e2e/testing/bitmaps';
import { expectInk } from '@/e2e/testing/canvasPixels';
import {
    changeLayers,
    dragSlider,
    getOption,
    getSwatch,
    openNewOfflineDrawing,
    selectTool,
    setFillColor,
} from '@/e2e/testing/canvasScreen';
import { createArc, drawLine, drawStroke, tapCanvas } from '@/e2e/testing/canvasTouches';
import { exportDrawing, openSvg } from '@/e2e/testing/exportFile';
import { expect, test } from '@/e2e/testing/fixtures';
import { addImage, createImageFile } from '@/e2e/testing/images';
import { getButton } from '@/e2e/testing/screens';

/** The part of the canvas that no bar or compass covers. */
const DRAWING_AREA = { x: 0, y: 140, width: 390, height: 480 };
const MAX_MISMATCH_FRACTION = 0.005;

const drawWithEveryTool = async (page: Page) => {
    await selectTool(page, 'Shape');
    await setFillColor(page, '#FFD23F');
    await drawLine(page, [40, 170], [160, 270]);
    await getOption(page, 'Ellipse').tap();
    await getSwatch(page, '#2FA866').tap();
    await drawLine(page, [120, 220], [300, 320]);
    await getOption(page, 'Arrow').tap();
    await drawLine(page, [220, 580], [340, 520]);
    await getOption(page, 'Line').tap();
    await drawLine(page, [40, 580], [180, 580]);

    await selectTool(page, 'Edit points');
    await tapCanvas(page, [110, 580]);
    await drawLine(page, [40, 580], [40, 520]);

    await selectTool(page, 'Select');
    await tapCanvas(page, [70, 200]);
    await getButton(page, 'Copy').tap();
    await drawLine(page, [110, 230], [110, 400]);

    // These proportions put the edges on whole pixels, where the renderers antialias alike.
    await addImage(page, await createImageFile(page, { width: 390, height: 130 }));
    await drawLine(page, [195, 400], [225, 410]);

    await changeLayers(page, 'Layer 2');
    await selectTool(page, 'Pen');
    await getSwatch(page, '#E5383B').tap();
    await dragSlider(page, 'Width', 0.4);
    await dragSlider(page, 'Opacity', 0.6);
    await drawStroke(page, createArc([200, 350], 110, 0, 300));
    await tapCanvas(page, [340, 180]);

    await selectTool(page, 'Eraser');
    await drawLine(page, [220, 420], [220, 500]);
    await expectInk(page, [340, 180]);
};

const expectCanvasToMatch = async (page: Page, file: Buffer, mimeType: string) => {
    const expectedBitmap = await decodeImage(page, file, mimeType);
    await getButton(page, 'Back').tap();

    await expect
        .poll(async () => {
            const screenshot = await page.screenshot({ clip: DRAWING_AREA, scale: 'css' });
            return getMismatchFraction(
                await decodeImage(page, screenshot, 'image/png'),
                expectedBitmap,
            );
        })
        .toBeLessThan(MAX_MISMATCH_FRACTION);
};

test.beforeEach(({ guest }) => openNewOfflineDrawing(guest));

test('two visible layers and a hidden one export as two groups that a browser opens', async ({
    guest: page,
}) => {
    await drawLine(page, [80, 250], [300, 250]);
    await changeLayers(page, 'Layer 2');
    await drawLine(page, [80, 350], [300, 350]);
    await changeLayers(page, 'Layer 3');
    await drawLine(page, [80, 450], [300, 450]);
    await changeLayers(page, 'Hide Layer 2');

    const svgPage = await openSvg(page, await exportDrawing(page));

    await expect(svgPage.locator('g')).toHaveCount(2);
    await expect(svgPage.locator('g > path')).toHaveCount(2);
    await expect(svgPage.locator('parsererror')).toHaveCount(0);
});

test('Chromium renders an export that uses every tool like the canvas', async ({ guest: page }) => {
    await drawWithEveryTool(page);

    const svg = await exportDrawing(page);

    await expectCanvasToMatch(page, Buffer.from(svg), 'image/svg+xml');
});

test('rsvg-convert renders an export that uses every tool like the canvas', async ({
    guest: page,
}) => {
    test.skip(spawnSync('rsvg-convert', ['--version']).status !== 0, 'rsvg-convert is not on PATH');
    await drawWithEveryTool(page);

    const png = execFileSync('rsvg-convert', { input: await exportDrawing(page), stdio: 'pipe' });

    await expectCanvasToMatch(page, png, 'image/png');
});
