import type { Page } from '@playwright/test';

import { expectColor, expectInk, expectNoInk } from '@/e2e/testing/canvasPixels';
import {
    getOption,
    getSwatch,
    openNewOfflineDrawing,
    selectTool,
    setFillColor,
} from '@/e2e/testing/canvasScreen';
import {
    createArc,
    drawLine,
    drawStroke,
    expectRotation,
    pinchCanvas,
    rotateCanvas,
    tapCanvas,
} from '@/e2e/testing/canvasTouches';
import { test } from '@/e2e/testing/fixtures';
import { getButton } from '@/e2e/testing/screens';

/** Draws a filled rectangle from (140, 340) to (260, 380), and selects it. */
const selectNewRectangle = async (page: Page) => {
    await selectTool(page, 'Shape');
    await setFillColor(page, '#FFD23F');
    await drawLine(page, [140, 340], [260, 380]);
    await selectTool(page, 'Select');
    await tapCanvas(page, [200, 360]);
};

test.describe('with a finger on a zoomed and rotated canvas', () => {
    test.beforeEach(async ({ guest: page }) => {
        await openNewOfflineDrawing(page);
        await pinchCanvas(page, [195, 400], 2);
        await rotateCanvas(page, [195, 400], 36);
        await expectRotation(page, 36);
    });

    test('the pen draws under the finger in the chosen color', async ({ guest: page }) => {
        await getSwatch(page, '#E5383B').tap();

        await drawStroke(page, createArc([200, 350], 100, 0, 270));

        await expectColor(page, [200, 450], '#E5383B');
        await expectColor(page, [100, 350], '#E5383B');
    });

    test('the split eraser cuts a gap into a line', async ({ guest: page }) => {
        await drawLine(page, [80, 300], [300, 300]);
        await selectTool(page, 'Eraser');

        await drawLine(page, [190, 250], [190, 350]);

        await expectInk(page, [120, 300]);
        await expectInk(page, [260, 300]);
        await expectNoInk(page, [190, 300]);
    });

    test('the whole-path eraser removes only the touched line', async ({ guest: page }) => {
        await drawLine(page, [80, 300], [300, 300]);
        await drawLine(page, [80, 450], [300, 450]);
        await selectTool(page, 'Eraser');
        await getOption(page, 'Whole path').tap();

        await drawLine(page, [190, 250], [190, 350]);

        await expectInk(page, [100, 450]);
        await expectNoInk(page, [100, 300]);
    });

    test('a lasso selects lines, and a drag moves them', async ({ guest: page }) => {
        await drawLine(page, [150, 270], [250, 270]);
        await drawLine(page, [150, 330], [250, 330]);
        await selectTool(page, 'Select');
        await drawStroke(page, createArc([200, 300], 110));

        await drawLine(page, [200, 300], [200, 500]);

        await expectColor(page, [175, 470], '#000000');
        await expectColor(page, [175, 530], '#000000');
        await expectNoInk(page, [175, 270]);
    });

    test('a corner handle scales the selection', async ({ guest: page }) => {
        await selectNewRectangle(page);

        await drawLine(page, [272, 392], [352, 432]);

        await expectColor(page, [310, 390], '#FFD23F');
    });

    test('the rotation handle turns the selection', async ({ guest: page }) => {
        await selectNewRectangle(page);

        await drawStroke(page, createArc([200, 360], 76, -90, 0));

        await expectColor(page, [200, 405], '#FFD23F');
        await expectNoInk(page, [145, 345]);
    });

    test('a dragged anchor reshapes its line', async ({ guest: page }) => {
        await drawLine(page, [80, 300], [300, 300]);
        await selectTool(page, 'Edit points');
        await tapCanvas(page, [190, 300]);

        await drawLine(page, [300, 300], [300, 500]);
        await selectTool(page, 'Pen');

        await expectColor(page, [300, 500], '#000000');
        await expectNoInk(page, [300, 300]);
    });

    test('an ellipse is upright on the screen and has the chosen fill', async ({ guest: page }) => {
        await selectTool(page, 'Shape');
        await getOption(page, 'Ellipse').tap();
        await setFillColor(page, '#2FA866');

        await drawLine(page, [60, 300], [340, 400]);

        await expectColor(page, [200, 350], '#2FA866');
        await expectColor(page, [60, 350], '#000000');
        await expectNoInk(page, [65, 305]);
    });

    test('the eyedropper gives the pen the color under the finger', async ({ guest: page }) => {
        await getSwatch(page, '#E5383B').tap();
        await drawLine(page, [80, 300], [300, 300]);
        await getSwatch(page, '#000000').tap();
        await getButton(page, 'Color').tap();
        await getButton(page, 'Eyedropper').tap();

        await tapCanvas(page, [190, 300]);
        await drawLine(page, [80, 450], [300, 450]);

        await expectColor(page, [190, 450], '#E5383B');
    });
});
