import { getDrawing } from '@/api/queries/getDrawing';
import { createOnlineDrawing } from '@/e2e/testing/accounts';
import { buyPro, getPaywall } from '@/e2e/testing/billing';
import {
    chooseMenuItem,
    expectSynced,
    openDrawing,
    openNewOfflineDrawing,
} from '@/e2e/testing/canvasScreen';
import { expect, test, type Member } from '@/e2e/testing/fixtures';
import { addImage, pickImage } from '@/e2e/testing/images';
import { getButton, getSheet } from '@/e2e/testing/screens';

const countDrawings = async ({ api }: Member) => (await api.GET('/drawings')).data?.items.length;

const createThreeDrawings = async (member: Member) => {
    for (const title of ['One', 'Two', 'Three']) await createOnlineDrawing(member, title);
};

/** Returns a function that reads the drawing's `imageCount` from the server. */
const openDrawingWithThreeImages = async (member: Member) => {
    const { id, title } = await createOnlineDrawing(member);
    const countImages = async () => (await getDrawing(member.api, id)).imageCount;
    await member.page.reload();
    await openDrawing(member.page, title);
    await expectSynced(member.page);
    for (let index = 0; index < 3; index++) await addImage(member.page);
    await expect.poll(countImages).toBe(3);
    return countImages;
};

test('a fourth online drawing opens the Paywall and is not created', async ({ member }) => {
    await createThreeDrawings(member);

    await getButton(member.page, 'New online drawing').tap();

    await expect(getPaywall(member.page)).toBeVisible();
    expect(await countDrawings(member)).toBe(3);
});

test('buying Pro creates the drawing that the limit refused', async ({ member }) => {
    await createThreeDrawings(member);
    await getButton(member.page, 'New online drawing').tap();

    await buyPro(member.page);

    await expectSynced(member.page);
    expect(await countDrawings(member)).toBe(4);
});

test('buying Pro completes a Move online that the limit refused', async ({ member }) => {
    await createThreeDrawings(member);
    await openNewOfflineDrawing(member.page);
    await chooseMenuItem(member.page, 'Move online');
    await getButton(getSheet(member.page, 'Move online'), 'Move online').tap();

    await buyPro(member.page);

    await expectSynced(member.page);
    expect(await countDrawings(member)).toBe(4);
});

test('a fourth image opens the Paywall and is not added', async ({ member }) => {
    const countImages = await openDrawingWithThreeImages(member);

    await pickImage(member.page);

    await expect(getPaywall(member.page)).toBeVisible();
    expect(await countImages()).toBe(3);
});

test('buying Pro adds the image that the limit refused', async ({ member }) => {
    const countImages = await openDrawingWithThreeImages(member);
    await pickImage(member.page);

    await buyPro(member.page);

    await expect.poll(countImages).toBe(4);
});

test('buying Pro completes a copy of an image that the limit refused', async ({ member }) => {
    const countImages = await openDrawingWithThreeImages(member);
    await getButton(member.page, 'Copy').tap();

    await buyPro(member.page);

    await expect.poll(countImages).toBe(4);
});
