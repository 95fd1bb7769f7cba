import type { Page } from '@playwright/test';

import { getData } from '@/api/client';
import {
    createAccount,
    createOnlineDrawing,
    joinDrawing,
    type Account,
} from '@/e2e/testing/accounts';
import { expectInk } from '@/e2e/testing/canvasPixels';
import { openDrawing, openNewOfflineDrawing } from '@/e2e/testing/canvasScreen';
import { drawLine, waitForCanvas } from '@/e2e/testing/canvasTouches';
import { expect, test } from '@/e2e/testing/fixtures';
import { getButton, getDrawingCard, getSheet, longPressUntil } from '@/e2e/testing/screens';

/** Leaves "Drawing 1" on Home, with one stroke through the centre of the screen. */
const createOfflineSketch = async (page: Page) => {
    await openNewOfflineDrawing(page);
    await drawLine(page, [195, 300], [195, 540]);
    await getButton(page, 'Back').tap();
};

const chooseAction = async (page: Page, title: string, actionLabel: string) => {
    await longPressUntil(getDrawingCard(page, title), getSheet(page, title));
    await getButton(getSheet(page, title), actionLabel).tap();
};

const renameDrawing = async (page: Page, title: string, newTitle: string) => {
    await chooseAction(page, title, 'Rename');
    await page.getByRole('textbox', { name: 'Title' }).fill(newTitle);
    await getButton(page, 'Save').tap();
    await expect(page.getByRole('dialog')).toBeHidden();
};

const listDrawings = async ({ api }: Account) => (await getData(api.GET('/drawings'))).items;

test('a fresh install shows the empty state and both create buttons', async ({ guest }) => {
    await expect(guest.getByText('No drawings yet')).toBeVisible();
    await expect(getButton(guest, 'New offline drawing')).toBeVisible();
    await expect(getButton(guest, 'New online drawing')).toBeVisible();
});

test('a thumbnail survives an offline restart', async ({ guest }) => {
    const thumbnail = getDrawingCard(guest, 'Drawing 1').locator('img');
    await createOfflineSketch(guest);
    await expect(thumbnail).toBeVisible();

    await guest.context().setOffline(true);
    await guest.reload();

    await expect(thumbnail).not.toHaveJSProperty('naturalWidth', 0);
});

test('a new title survives a restart', async ({ guest }) => {
    await createOfflineSketch(guest);

    await renameDrawing(guest, 'Drawing 1', '東京の夕暮れ');
    await guest.reload();

    await expect(getDrawingCard(guest, '東京の夕暮れ')).toBeVisible();
});

test('an offline rename of an online drawing reaches the server later', async ({ openPhone }) => {
    const account = await createAccount();
    await createOnlineDrawing(account, 'Harbor');
    const page = await openPhone(account);
    await expect(getDrawingCard(page, 'Harbor')).toBeVisible();

    await page.context().setOffline(true);
    await renameDrawing(page, 'Harbor', 'Lighthouse');
    await page.context().setOffline(false);

    await expect.poll(() => listDrawings(account)).toMatchObject([{ title: 'Lighthouse' }]);
});

test('a duplicate keeps its stroke after the original is deleted', async ({ guest }) => {
    await createOfflineSketch(guest);

    await chooseAction(guest, 'Drawing 1', 'Duplicate');
    await expect(guest.getByRole('dialog')).toBeHidden();
    await chooseAction(guest, 'Drawing 1', 'Delete');
    await getButton(getSheet(guest, 'Delete drawing?'), 'Delete').tap();

    await expect(getDrawingCard(guest, 'Drawing 1')).toBeHidden();
    await openDrawing(guest, 'Copy of Drawing 1');
    await expectInk(guest, [195, 422]);
});

test('leaving a joined drawing frees its participant slot', async ({ openPhone }) => {
    const [owner, editor] = await Promise.all([createAccount(), createAccount()]);
    await joinDrawing(editor, await createOnlineDrawing(owner, 'Harbor'));
    const page = await openPhone(editor);

    await chooseAction(page, 'Harbor', 'Leave');
    await getButton(getSheet(page, 'Leave drawing?'), 'Leave').tap();

    await expect(page.getByText('No drawings yet')).toBeVisible();
    expect(await listDrawings(owner)).toMatchObject([{ participantCount: 1 }]);
});

test('creating an online drawing without a connection offers an offline one', async ({
    member: { page },
}) => {
    await page.context().setOffline(true);

    await getButton(page, 'Create').tap();
    await getButton(getSheet(page, 'Create'), 'New online drawing').tap();
    await getButton(page, 'Draw offline instead').tap();
    await waitForCanvas(page);
    await getButton(page, 'Back').tap();

    await expect(getDrawingCard(page, 'Drawing 1')).toContainText('Offline');
});

test('Move online puts the strokes on the server', async ({ member }) => {
    const { page } = member;
    await createOfflineSketch(page);

    await chooseAction(page, 'Drawing 1', 'Move online');
    await getButton(getSheet(page, 'Move online'), 'Move online').tap();

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getDrawingCard(page, 'Drawing 1')).toContainText('Online');
    expect(await listDrawings(member)).toMatchObject([{ title: 'Drawing 1', pathCount: 1 }]);
});

test('an interrupted Move online finishes after a restart', async ({ member }) => {
    const { page } = member;
    await createOfflineSketch(page);
    await page.route('**/drawings', (route) => route.abort());
    await chooseAction(page, 'Drawing 1', 'Move online');
    await getButton(getSheet(page, 'Move online'), 'Move online').tap();
    await expect(getButton(page, 'Resume')).toBeVisible();

    await page.unrouteAll();
    await page.reload();

    await expect.poll(() => listDrawings(member)).toMatchObject([{ pathCount: 1 }]);
    await expect(getDrawingCard(page, 'Drawing 1')).toHaveText([/Online/]);
});
