import { expectColor, expectInk, expectNoInk } from '@/e2e/testing/canvasPixels';
import {
    changeLayers,
    dragSlider,
    getSwatch,
    openDrawing,
    openNewOfflineDrawing,
    selectTool,
} from '@/e2e/testing/canvasScreen';
import { drawLine, panCanvas } from '@/e2e/testing/canvasTouches';
import { expect, test } from '@/e2e/testing/fixtures';
import { getButton } from '@/e2e/testing/screens';

test('a guest’s stroke in airplane mode is there after a restart', async ({ guest: page }) => {
    await page.context().setOffline(true);
    await openNewOfflineDrawing(page);
    await drawLine(page, [80, 300], [300, 300]);
    await expectInk(page, [190, 300]);

    await page.goto('/');
    await openDrawing(page, 'Drawing 1');

    await expectInk(page, [190, 300]);
});

test('the eraser leaves a path on a locked layer', async ({ guest: page }) => {
    await openNewOfflineDrawing(page);
    await drawLine(page, [80, 400], [300, 400]);
    await changeLayers(page, 'Layer 2');
    await drawLine(page, [80, 300], [300, 300]);
    await changeLayers(page, 'Lock Layer 2');

    await selectTool(page, 'Eraser');
    await drawLine(page, [190, 250], [190, 450]);

    await expectNoInk(page, [190, 400]);
    await expectInk(page, [190, 300]);
});

test('a layer that moves up covers the one that it passes', async ({ guest: page }) => {
    await openNewOfflineDrawing(page);
    await drawLine(page, [80, 300], [300, 300]);
    await changeLayers(page, 'Layer 2');
    await getSwatch(page, '#E5383B').tap();
    await drawLine(page, [190, 200], [190, 400]);
    await expectColor(page, [190, 300], '#E5383B');

    await changeLayers(page, 'Layer 1', 'Move up');

    await expectColor(page, [190, 300], '#000000');
});

test('the end of the width slider gives a stroke of 64 points', async ({ guest: page }) => {
    await openNewOfflineDrawing(page);

    await dragSlider(page, 'Width', 1);
    await drawLine(page, [80, 300], [300, 300]);

    await expectColor(page, [190, 331], '#000000');
    await expectColor(page, [190, 333], '#FFFFFF');
});

test('the pen draws in a color mixed with the picker', async ({ guest: page }) => {
    await openNewOfflineDrawing(page);
    await getButton(page, 'Color').tap();
    const hexField = page.getByRole('textbox', { name: 'Hex code' });

    await dragSlider(page, 'Saturation and brightness', 0.9);
    await expect(hexField).not.toHaveValue('#000000');
    const mixedColor = await hexField.inputValue();
    await getButton(page, 'Use this color').tap();
    await drawLine(page, [80, 300], [300, 300]);

    await expectColor(page, [190, 300], mixedColor);
});

test('“Back to content” leaves an empty part of the canvas', async ({ guest: page }) => {
    await openNewOfflineDrawing(page);
    await drawLine(page, [195, 160], [195, 260]);
    await panCanvas(page, [0, -400]);

    await getButton(page, 'Back to content').tap();

    await expectInk(page, [195, 360]);
    await expect(getButton(page, 'Back to content')).toBeHidden();
});
