import { createAccount, createOnlineDrawing, joinDrawing } from '@/e2e/testing/accounts';
import { expectColor, expectInk, expectNoInk } from '@/e2e/testing/canvasPixels';
import {
    chooseMenuItem,
    expectSynced,
    openDrawing,
    openNewOfflineDrawing,
    selectTool,
} from '@/e2e/testing/canvasScreen';
import { drawLine, getCanvas, tapCanvas } from '@/e2e/testing/canvasTouches';
import { test as base, expect, type Member } from '@/e2e/testing/fixtures';
import { getButton, getSheet } from '@/e2e/testing/screens';

const DELIVERY_TIMEOUT_MS = 2000;

const test = base.extend<{ participants: Member[] }>({
    /** Two members who have the same empty drawing open. */
    participants: async ({ openPhone }, provideFixture) => {
        const accounts = [await createAccount('ada'), await createAccount('ben')];
        const drawing = await createOnlineDrawing(accounts[0]);
        await joinDrawing(accounts[1], drawing);

        const members = [];
        for (const account of accounts) {
            const page = await openPhone(account);
            await openDrawing(page, drawing.title);
            await expectSynced(page);
            members.push({ ...account, page });
        }
        await provideFixture(members);
    },
});

test('a stroke and its author’s cursor label reach the other phone within 2 seconds', async ({
    participants: [ada, ben],
}) => {
    await drawLine(ada.page, [80, 300], [300, 300]);

    await Promise.all([
        expect(getCanvas(ben.page).locator('path').first()).toBeAttached({
            timeout: DELIVERY_TIMEOUT_MS,
        }),
        expect(ben.page.getByText(ada.username)).toBeVisible({ timeout: DELIVERY_TIMEOUT_MS }),
    ]);
    await expectColor(ben.page, [120, 300], '#000000');
});

test('three strokes drawn offline reach the other phone after reconnecting', async ({
    participants: [ada, ben],
}) => {
    const rows = [250, 320, 500];
    await ada.page.context().setOffline(true);
    for (const y of rows) await drawLine(ada.page, [80, y], [300, y]);
    await expect(ada.page.getByText('3 · Retry')).toBeVisible();

    await ada.page.context().setOffline(false);

    for (const y of rows) await expectColor(ben.page, [120, y], '#000000');
    await expectSynced(ada.page);
});

test('an anchor drag and its undo both show on the other phone', async ({
    participants: [ada, ben],
}) => {
    await drawLine(ada.page, [80, 300], [300, 300]);
    await expectInk(ben.page, [250, 300]);
    await selectTool(ada.page, 'Edit points');
    await tapCanvas(ada.page, [190, 300]);

    await drawLine(ada.page, [300, 300], [300, 500]);
    // The tap takes Ada's cursor off the end of the line.
    await tapCanvas(ada.page, [60, 600]);
    await expectColor(ben.page, [299, 499], '#000000');
    await expectNoInk(ben.page, [290, 300]);

    await getButton(ada.page, 'Undo').tap();
    for (const { page } of [ada, ben]) {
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
