import { expect, type FileChooser, type Page } from '@playwright/test';

import { getButton } from '@/e2e/testing/screens';

type PickedFile = Parameters<FileChooser['setFiles']>[0];

/** Creates a PNG whose left half is `leftColor` and whose right half is `rightColor`. */
export const createImageFile = async (
    page: Page,
    { leftColor = '#00AA00', rightColor = '#AA00AA', width = 400, height = 200 } = {},
) => {
    const bytes = await page.evaluate(
        async (image) => {
            const canvas = new OffscreenCanvas(image.width, image.height);
            const context = canvas.getContext('2d')!;
            [image.leftColor, image.rightColor].forEach((color, index) => {
                context.fillStyle = color;
                context.fillRect((index * image.width) / 2, 0, image.width / 2, image.height);
            });
            return Array.from(await (await canvas.convertToBlob()).bytes());
        },
        { leftColor, rightColor, width, height },
    );
    return { name: 'photo.png', mimeType: 'image/png', buffer: Buffer.from(bytes) };
};

export const pickImage = async (page: Page, file?: PickedFile) => {
    const chooser = page.waitForEvent('filechooser');
    await getButton(page, 'Add image').tap();
    await (await chooser).setFiles(file ?? (await createImageFile(page)));
};

/** Adds an image to the middle of the screen, and waits until it is selected. */
export const addImage = async (page: Page, file?: PickedFile) => {
    await getButton(page.getByRole('toolbar'), 'Eraser').tap();
    await pickImage(page, file);
    await expect(getButton(page, 'Bring to front')).toBeVisible();
};
