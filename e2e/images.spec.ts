import type { Page, Route } from '@playwright/test';

import { expectColor, expectInk, readColors } from '@/e2e/testing/canvasPixels';
import {
    chooseMenuItem,
    expectSynced,
    getOption,
    openDrawing,
    openNewOfflineDrawing,
} from '@/e2e/testing/canvasScreen';
import { drawLine, pinchCanvas, rotateCanvas, type Position } from '@/e2e/testing/canvasTouches';
import { openDrawingForMembers } from '@/e2e/testing/drawingRooms';
import { exportDrawing } from '@/e2e/testing/exportFile';
import { expect, test } from '@/e2e/testing/fixtures';
import { addImage, createImageFile, pickImage } from '@/e2e/testing/images';
import { getButton, getDrawingCard, getSheet } from '@/e2e/testing/screens';

const LEFT_HALF: Position = [140, 422];
const LEFT_COLOR = '#00AA00';
const UPLOAD_URL = '**/drawings/*/images';

/** Picks an image, and resolves with the suspended route of its upload. */
const interceptUpload = async (page: Page) => {
    const { promise, resolve } = Promise.withResolvers<Route>();
    await page.route(UPLOAD_URL, resolve);
    await pickImage(page);
    return promise;
};

const getUploadProgress = (page: Page) => page.getByRole('progressbar', { name: 'Adding image' });

test('an image in an offline drawing survives a restart', async ({ guest }) => {
    await guest.context().setOffline(true);
    await openNewOfflineDrawing(guest);
    await addImage(guest);
    await expectColor(guest, LEFT_HALF, LEFT_COLOR);

    await guest.reload();

    await expectColor(guest, LEFT_HALF, LEFT_COLOR);
});

test('a downloaded image stays available offline', async ({ createMember }) => {
    const [ada, ben] = [await createMember(), await createMember()];
    await openDrawingForMembers(ada, ben);
    await addImage(ada.page);
    await expectColor(ben.page, LEFT_HALF, LEFT_COLOR);

    await ben.page.context().setOffline(true);
    await ben.page.reload();

    await expectColor(ben.page, LEFT_HALF, LEFT_COLOR);
});

test('a stroke shows through the transparent part of an image', async ({ guest }) => {
    await openNewOfflineDrawing(guest);
    await drawLine(guest, [100, 422], [290, 422]);

    await addImage(guest, await createImageFile(guest, { rightColor: 'transparent' }));

    await expectColor(guest, LEFT_HALF, LEFT_COLOR);
    await expectInk(guest, [250, 422]);
    await expectColor(guest, [250, 400], '#FFFFFF');
});

test('an image is added upright on a zoomed and rotated canvas', async ({ guest }) => {
    await openNewOfflineDrawing(guest);
    await pinchCanvas(guest, [195, 400], 2);
    await rotateCanvas(guest, [195, 400], 120);

    await addImage(guest);

    await expectColor(guest, LEFT_HALF, LEFT_COLOR);
});

test('a large image is downscaled to a long edge of 4096 px', async ({ guest }) => {
    await openNewOfflineDrawing(guest);

    await addImage(guest, await createImageFile(guest, { width: 8192, height: 512 }));

    expect(await exportDrawing(guest)).toMatch(/<image [^>]*width="4096" height="256"/);
});

test("an image appears in an offline drawing's thumbnail", async ({ guest }) => {
    await openNewOfflineDrawing(guest);
    await addImage(guest);

    await getButton(guest, 'Back').tap();

    const card = getDrawingCard(guest, 'Drawing 1');
    await expect
        .poll(async () => readColors(guest, (await card.boundingBox())!))
        .toContain(LEFT_COLOR);
});

test("an image appears in its layer's thumbnail", async ({ guest }) => {
    await openNewOfflineDrawing(guest);
    await addImage(guest);

    await getButton(guest, 'Layers').tap();

    const row = getOption(guest, 'Layer 1');
    await expect(row).toBeInViewport({ ratio: 1 });
    await expect
        .poll(async () => readColors(guest, (await row.boundingBox())!))
        .toContain(LEFT_COLOR);
});

test('Move online carries an image to another phone', async ({ member, openPhone }) => {
    await openNewOfflineDrawing(member.page);
    await addImage(member.page);
    await chooseMenuItem(member.page, 'Move online');
    await getButton(getSheet(member.page, 'Move online'), 'Move online').tap();
    await expectSynced(member.page);

    const secondPhone = await openPhone(member);
    await openDrawing(secondPhone, 'Drawing 1');

    await expectColor(secondPhone, [140, 365], LEFT_COLOR);
});

test('a text file named .jpg is refused as damaged', async ({ guest }) => {
    await openNewOfflineDrawing(guest);

    await pickImage(guest, {
        name: 'notes.jpg',
        mimeType: 'image/jpeg',
        buffer: Buffer.from('text'),
    });

    await expect(guest.getByText('That image is damaged or incomplete')).toBeVisible();
});

test('a truncated image is refused as incomplete', async ({ guest }) => {
    await openNewOfflineDrawing(guest);
    const file = await createImageFile(guest);

    await pickImage(guest, { ...file, buffer: file.buffer.subarray(0, -100) });

    await expect(guest.getByText('That image is damaged or incomplete')).toBeVisible();
});

test('a failed upload removes its placeholder and shows a toast', async ({ member }) => {
    await openDrawingForMembers(member);
    const upload = await interceptUpload(member.page);
    await expect(getUploadProgress(member.page)).toBeVisible();

    await upload.abort();

    await expect(member.page.getByText('Can’t reach Lineflock')).toBeVisible();
    await expect(getUploadProgress(member.page)).toBeHidden();
});

test('an upload completes after its user has left Canvas', async ({ createMember }) => {
    const [ada, ben] = [await createMember(), await createMember()];
    await openDrawingForMembers(ada, ben);
    const upload = await interceptUpload(ada.page);
    await getButton(ada.page, 'Back').tap();
    await expect(getButton(ada.page, 'Add image')).toBeHidden();

    await upload.continue();

    await expectColor(ben.page, LEFT_HALF, LEFT_COLOR);
});

test('exporting offline without a downloaded image shows a message', async ({ createMember }) => {
    const [ada, ben] = [await createMember(), await createMember()];
    await openDrawingForMembers(ada, ben);
    await ben.page.route(`${UPLOAD_URL}/*`, (route) => route.abort());
    const download = ben.page.waitForRequest(`${UPLOAD_URL}/*`);
    await addImage(ada.page);
    await download;
    await ben.page.context().setOffline(true);

    await chooseMenuItem(ben.page, 'Export');
    await getButton(ben.page, 'Share SVG').tap();

    await expect(ben.page.getByText(/image .*isn’t on your phone/)).toBeVisible();
});
