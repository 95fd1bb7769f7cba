import type { Page } from '@playwright/test';

import { getPalettes } from '@/api/queries/getPalettes';
import {
    createAccount,
    createOnlineDrawing,
    joinDrawing,
    type Account,
} from '@/e2e/testing/accounts';
import { openDrawing, openNewOfflineDrawing } from '@/e2e/testing/canvasScreen';
import { expect, test } from '@/e2e/testing/fixtures';
import { getButton, getSheet, openTab, submitEmailAndCode } from '@/e2e/testing/screens';

const SEA_SWATCHES = ['#003049', '#0077B6', '#90E0EF'];

/** Starts on the Palettes tab or sheet, and ends in the editor. */
const enterSeaPalette = async (page: Page) => {
    await getButton(page, 'New palette').tap();
    await page.getByRole('textbox', { name: 'Name' }).fill('Sea');
    for (const color of SEA_SWATCHES) {
        await page.getByRole('textbox', { name: 'Hex code' }).fill(color);
        await getButton(page, 'Add color').tap();
    }
};

const saveSeaPalette = async (page: Page) => {
    await openTab(page, 'Palettes');
    await enterSeaPalette(page);
    await getButton(page, 'Save').tap();
    await expect(getButton(page, 'Sea')).toBeVisible();
};

const setSeaAsDefault = async (page: Page) => {
    await getButton(page, 'Palettes').tap();
    await enterSeaPalette(page);
    await getButton(page, 'Set as default for this drawing').tap();
    await expect(page.getByRole('toolbar')).toBeVisible();
};

const readStripColors = (page: Page) =>
    page
        .getByRole('radio')
        .evaluateAll((swatches) => swatches.map(({ ariaLabel }) => ariaLabel?.slice(-7)));

const expectServerPalettes = ({ api }: Account, expected: object[]) =>
    expect.poll(async () => (await getPalettes(api)).items).toMatchObject(expected);

test('the strip shows the default palette when its drawing is reopened', async ({
    guest: page,
}) => {
    await openNewOfflineDrawing(page);
    await setSeaAsDefault(page);

    await page.goto('/');
    await openDrawing(page, 'Drawing 1');

    await expect.poll(() => readStripColors(page)).toEqual(SEA_SWATCHES);
});

test('a participant’s strip follows the owner’s default palette', async ({ openPhone }) => {
    const [owner, participant] = [await createAccount(), await createAccount()];
    const drawing = await createOnlineDrawing(owner);
    await joinDrawing(participant, drawing);
    const [ownerPage, participantPage] = [await openPhone(owner), await openPhone(participant)];
    await openDrawing(ownerPage, drawing.title);
    await openDrawing(participantPage, drawing.title);

    await setSeaAsDefault(ownerPage);

    await expect.poll(() => readStripColors(participantPage)).toEqual(SEA_SWATCHES);
});

test('a palette made offline survives a restart and reaches a second phone', async ({
    member,
    openPhone,
}) => {
    await member.page.context().setOffline(true);
    await saveSeaPalette(member.page);
    await member.page.reload();
    await expect(getButton(member.page, 'Sea')).toBeVisible();

    await member.page.context().setOffline(false);
    await expectServerPalettes(member, [{ name: 'Sea', swatches: SEA_SWATCHES }]);

    const secondPhone = await openPhone(member);
    await openTab(secondPhone, 'Palettes');
    await expect(getButton(secondPhone, 'Sea')).toBeVisible();
});

test('a palette deleted on one phone leaves the other', async ({ member, openPhone }) => {
    await saveSeaPalette(member.page);
    await expectServerPalettes(member, [{ name: 'Sea' }]);
    await openTab(member.page, 'Home');
    const secondPhone = await openPhone(member);
    await openTab(secondPhone, 'Palettes');

    await getButton(secondPhone, 'Sea').tap();
    await getButton(secondPhone, 'Delete palette').tap();
    await getButton(getSheet(secondPhone, 'Delete palette?'), 'Delete').tap();
    await expectServerPalettes(member, [{ isDeleted: true }]);

    await openTab(member.page, 'Palettes');
    await expect(member.page.getByText('No palettes of your own yet')).toBeVisible();
});

test('a guest’s palette joins the account at sign-in', async ({ guest: page }) => {
    const account = await createAccount();
    await saveSeaPalette(page);

    await openTab(page, 'Account');
    await getButton(page, 'Sign in').tap();
    await submitEmailAndCode(page, account.email);

    await expectServerPalettes(account, [{ name: 'Sea', swatches: SEA_SWATCHES }]);
});
