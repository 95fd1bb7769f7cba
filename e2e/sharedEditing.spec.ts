import { expectColor, expectInk, expectNoInk } from '@/e2e/testing/canvasPixels';
import {
    chooseMenuItem,
    expectSynced,
    openNewOfflineDrawing,
    selectTool,
} from '@/e2e/testing/canvasScreen';
import { drawLine, getCanvas, tapCanvas } from '@/e2e/testing/canvasTouches';
import { openSharedDrawing } from '@/e2e/testing/drawingRooms';
import { expect, test } from '@/e2e/testing/fixtures';
import { getButton, getSheet } from '@/e2e/testing/screens';

const DELIVERY_TIMEOUT_MS = 2000;

test('a stroke and its author’s cursor label reach the other phone within 2 seconds', async ({
    openPhone,
}) => {
    const { owner, editor } = await openSharedDrawing(openPhone);
    await drawLine(owner.page, [80, 300], [300, 300]);

    await Promise.all([
        expect(getCanvas(editor.page).locator('path[d^="M"]').first()).toBeAttached({
            timeout: DELIVERY_TIMEOUT_MS,
        }),
        expect(editor.page.getByText(owner.username)).toBeVisible({ timeout: DELIVERY_TIMEOUT_MS }),
    ]);
    await expectColor(editor.page, [120, 300], '#000000');
});

test('three strokes drawn offline reach the other phone after reconnecting', async ({
    openPhone,
}) => {
    const { owner, editor } = await openSharedDrawing(openPhone);
    const rows = [250, 320, 500];
    await owner.page.context().setOffline(true);
    for (const y of rows) await drawLine(owner.page, [80, y], [300, y]);
    await expect(owner.page.getByText('Retry · 3 to sync')).toBeVisible();

    await owner.page.context().setOffline(false);

    for (const y of rows) await expectColor(editor.page, [120, y], '#000000');
    await expectSynced(owner.page);
});

test('an anchor drag and its undo both show on the other phone', async ({ openPhone }) => {
    const { owner, editor } = await openSharedDrawing(openPhone);
    await drawLine(owner.page, [80, 300], [300, 300]);
    await expectInk(editor.page, [250, 300]);
    await selectTool(owner.page, 'Edit points');
    await tapCanvas(owner.page, [190, 300]);

    await drawLine(owner.page, [300, 300], [300, 500]);
    // The tap takes the owner's cursor off the end of the line.
    await tapCanvas(owner.page, [60, 600]);
    await expectColor(editor.page, [299, 499], '#000000');
    await expectNoInk(editor.page, [290, 300]);

    await getButton(owner.page, 'Undo').tap();
    for (const { page } of [owner, editor]) {
        await expectColor(page, [290, 300], '#000000');
        await expectNoInk(page, [300, 500]);
    }
});

test('Canvas stays on a drawing that moves online', async ({ member: { page } }) => {
    await openNewOfflineDrawing(page);
    await drawLine(page, [80, 300], [300, 300]);

    await chooseMenuItem(page, 'Move online');
    await getButton(getSheet(page, 'Move online'), 'Move online').tap();

    await expectSynced(page);
    await expectColor(page, [190, 300], '#000000');
    await expectNoInk(page, [190, 350]);
});
