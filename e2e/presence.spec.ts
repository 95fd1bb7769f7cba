import type { Page } from '@playwright/test';

import { getDrawing } from '@/api/queries/getDrawing';
import type { Account } from '@/e2e/testing/accounts';
import { expectInk, expectNoInk } from '@/e2e/testing/canvasPixels';
import { expectSynced } from '@/e2e/testing/canvasScreen';
import {
    createLine,
    drawLine,
    expectRotation,
    getCompass,
    openTouchscreen,
    panCanvas,
    rotateCanvas,
} from '@/e2e/testing/canvasTouches';
import { openSharedDrawing } from '@/e2e/testing/drawingRooms';
import { expect, test } from '@/e2e/testing/fixtures';
import { getButton } from '@/e2e/testing/screens';

const countOperations = async ({ api }: Account, drawingId: string) =>
    (await getDrawing(api, drawingId)).sequenceNumber;

/** Leaves a finger down at the end of a line from (80, 300) to (300, 300). */
const startStroke = async (page: Page) => {
    const touchscreen = await openTouchscreen(page);
    await touchscreen.pressFingers([80, 300]);
    await touchscreen.moveFingers(createLine([80, 300], [300, 300]));
    return touchscreen;
};

test('the compass resets a three-finger rotation, and no edit is sent', async ({ openPhone }) => {
    const { drawing, owner, editor } = await openSharedDrawing(openPhone);

    await rotateCanvas(owner.page, [195, 422], 60);
    await expectRotation(owner.page, 60);
    await expectRotation(editor.page, 0);
    await getCompass(owner.page).tap();
    await expectRotation(owner.page, 0);

    // Operations are sent in order, so any earlier one would precede this stroke in the log.
    await drawLine(owner.page, [80, 300], [300, 300]);
    await expectSynced(owner.page);
    await expect.poll(() => countOperations(owner, drawing.id)).toBe(1);
});

test('others see a stroke before it is finished or stored', async ({ openPhone }) => {
    const { drawing, owner, editor } = await openSharedDrawing(openPhone);

    await startStroke(owner.page);

    await expectInk(editor.page, [190, 300]);
    expect(await countOperations(owner, drawing.id)).toBe(0);
});

test('the preview of a cancelled stroke disappears', async ({ openPhone }) => {
    const { owner, editor } = await openSharedDrawing(openPhone);
    const touchscreen = await startStroke(owner.page);
    await expectInk(editor.page, [190, 300]);

    await touchscreen.cancelFingers();

    await expectNoInk(editor.page, [190, 300]);
});

test('an edge marker leads to an offscreen participant', async ({ openPhone }) => {
    const { owner, editor } = await openSharedDrawing(openPhone);
    for (const offsetY of [400, 400]) await panCanvas(editor.page, [0, offsetY]);

    await getButton(editor.page, `Jump to ${owner.username}`).tap();

    await expect(editor.page.getByText(owner.username)).toBeInViewport();
});
