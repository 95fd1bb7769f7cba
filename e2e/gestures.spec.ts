import type { Page } from '@playwright/test';

import { expectColor, expectInk, expectNoInk } from '@/e2e/testing/canvasPixels';
import { closeSheet, openNewOfflineDrawing, selectTool } from '@/e2e/testing/canvasScreen';
import {
    createArc,
    createLine,
    createRotationTracks,
    dragFingers,
    drawLine,
    expectRotation,
    getCompass,
    openTouchscreen,
    panCanvas,
    pinchCanvas,
    rotateCanvas,
    tapWithTwoFingers,
    type Position,
} from '@/e2e/testing/canvasTouches';
import { test as base, expect } from '@/e2e/testing/fixtures';
import { addImage } from '@/e2e/testing/images';
import { getButton } from '@/e2e/testing/screens';
import { colors } from '@/util/theme';

const test = base.extend<{ canvas: Page }>({
    /** A new offline drawing with one line from (100, 300) to (300, 300). */
    canvas: async ({ guest: page }, provideFixture) => {
        await openNewOfflineDrawing(page);
        await drawLine(page, [100, 300], [300, 300]);
        await expectInk(page, [200, 300]);
        await provideFixture(page);
    },
});

const expectUndoCount = async (page: Page, count: number) => {
    for (let index = 0; index < count; index++) await getButton(page, 'Undo').tap();
    await expect(getButton(page, 'Undo')).toBeDisabled();
};

test.describe('the camera', () => {
    test('pans with two fingers', async ({ canvas }) => {
        await panCanvas(canvas, [-50, 200]);

        await expectInk(canvas, [55, 500]);
        await expectNoInk(canvas, [200, 300]);
    });

    test('zooms about the centre of a pinch', async ({ canvas }) => {
        await pinchCanvas(canvas, [200, 400], 2);

        await expectInk(canvas, [10, 200]);
        await expectNoInk(canvas, [200, 300]);
    });

    test('keeps the edge of a stroke exact at the highest zoom', async ({ canvas }) => {
        for (const factor of [4, 4, 4]) await pinchCanvas(canvas, [200, 300], factor);

        await expectColor(canvas, [200, 362], '#000000');
        await expectColor(canvas, [200, 365], colors.canvas);
    });

    test('shows the edge of the canvas at the lowest zoom', async ({ canvas }) => {
        for (const factor of [0.2, 0.2, 0.2, 0.2]) await pinchCanvas(canvas, [195, 422], factor);

        await expectColor(canvas, [15, 422], colors.divider);
        await expectColor(canvas, [25, 422], colors.canvas);
    });

    test('rotates with a drag around the compass', async ({ canvas }) => {
        const { x, y, width, height } = (await getCompass(canvas).boundingBox())!;

        await dragFingers(canvas, createArc([x + width / 2, y + height / 2], 20, -90, 0));

        await expectRotation(canvas, 90);
        await expectInk(canvas, [317, 500]);
    });

    test('is restored after a restart', async ({ canvas }) => {
        await rotateCanvas(canvas, [200, 300], -90);
        await expectRotation(canvas, 270);
        await expectInk(canvas, [200, 390]);

        await canvas.reload();

        await expectRotation(canvas, 270);
        await expectInk(canvas, [200, 390]);
    });

    test('keeps a rotation that the system cancels, and the next stroke works', async ({
        canvas,
    }) => {
        const touchscreen = await openTouchscreen(canvas);
        const tracks = createRotationTracks([200, 300], 90);
        await touchscreen.pressFingers(...tracks.map((track) => track[0]));
        await touchscreen.moveFingers(...tracks);

        await touchscreen.cancelFingers();
        await drawLine(canvas, [60, 550], [160, 550]);

        await expectRotation(canvas, 90);
        await expectInk(canvas, [110, 550]);
    });
});

for (const tool of ['Pen', 'Eraser'] as const) {
    test(`a second finger cancels what the first began with the ${tool}`, async ({ canvas }) => {
        await selectTool(canvas, tool);
        const touchscreen = await openTouchscreen(canvas);

        await touchscreen.pressFingers([150, 295]);
        await touchscreen.moveFingers([[150, 315]]);
        await touchscreen.pressFingers([150, 315], [250, 315]);
        await touchscreen.moveFingers(...[150, 250].map((x) => createLine([x, 315], [x, 415])));
        await touchscreen.releaseFingers();

        await expectInk(canvas, [150, 400]);
        await expectNoInk(canvas, [150, 410]);
        await expectUndoCount(canvas, 1);
    });
}

test('a two-finger tap undoes the last stroke', async ({ canvas }) => {
    await tapWithTwoFingers(canvas);

    await expectNoInk(canvas, [200, 300]);
    await expectUndoCount(canvas, 0);
});

test('holding at the end of a bent stroke snaps it to a line', async ({ canvas }) => {
    const touchscreen = await openTouchscreen(canvas);
    const bend: Position = [200, 509];

    await touchscreen.pressFingers([50, 500]);
    await touchscreen.moveFingers([
        ...createLine([50, 500], bend),
        ...createLine(bend, [350, 500]),
    ]);
    await expectInk(canvas, [200, 500]);
    await touchscreen.releaseFingers();

    await expectNoInk(canvas, bend);
    await expectInk(canvas, [200, 500]);
});

test('an image follows the finger before it is dropped', async ({ canvas }) => {
    await addImage(canvas);
    const touchscreen = await openTouchscreen(canvas);

    await touchscreen.pressFingers([170, 422]);
    await touchscreen.moveFingers(createLine([170, 422], [170, 600]));

    await expectColor(canvas, [170, 600], '#00AA00');
    await expectNoInk(canvas, [170, 422]);
});

test.describe('a stylus', () => {
    test('draws one path with a still camera while fingers land and move', async ({ canvas }) => {
        const touchscreen = await openTouchscreen(canvas);

        await touchscreen.pressStylus([60, 400]);
        await touchscreen.moveStylus(createLine([60, 400], [160, 400]));
        await dragFingers(canvas, ...[250, 320].map((x) => createLine([x, 500], [x, 600])));
        await touchscreen.moveStylus(createLine([160, 400], [260, 400]));
        await touchscreen.releaseStylus([260, 400]);

        await expectInk(canvas, [250, 400]);
        await expectInk(canvas, [200, 300]);
        await expectUndoCount(canvas, 2);
    });

    test('is the only input that draws in stylus-only mode', async ({ canvas }) => {
        await getButton(canvas, 'Menu').tap();
        await canvas.getByRole('switch', { name: 'Stylus only' }).first().tap();
        await closeSheet(canvas);
        const touchscreen = await openTouchscreen(canvas);

        await drawLine(canvas, [60, 400], [60, 500]);
        await touchscreen.pressStylus([300, 550]);
        await touchscreen.releaseStylus([300, 550]);

        await expectInk(canvas, [300, 550]);
        await expectInk(canvas, [200, 400]);
        await expectUndoCount(canvas, 2);
    });
});
