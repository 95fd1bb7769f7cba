import type { Page } from '@playwright/test';

import { buyPro, grantPro } from '@/e2e/testing/billing';
import { readColors } from '@/e2e/testing/canvasPixels';
import { chooseMenuItem, dragSlider, expectSynced } from '@/e2e/testing/canvasScreen';
import { drawLine, waitForCanvas } from '@/e2e/testing/canvasTouches';
import { openDrawingForMembers } from '@/e2e/testing/drawingRooms';
import { exportDrawing } from '@/e2e/testing/exportFile';
import { expect, test, type Member } from '@/e2e/testing/fixtures';
import { getButton } from '@/e2e/testing/screens';

/** Each member in turn draws one line in a drawing that the first one owns. */
const drawInTurns = async (members: Member[]) => {
    await openDrawingForMembers(...new Set(members));
    for (const [index, { page }] of members.entries()) {
        await drawLine(page, [80, 300 + 60 * index], [300, 300 + 60 * index]);
        await expect(getButton(page, 'Undo')).toBeEnabled();
        await expectSynced(page);
    }
};

const isPreviewBlank = async (page: Page) => {
    const preview = (await page.getByLabel('The drawing at the selected moment').boundingBox())!;
    const column = {
        x: preview.x + preview.width / 2,
        y: preview.y + 2,
        width: 1,
        height: preview.height - 4,
    };
    return (await readColors(page, column)).every((color) => color === '#FFFFFF');
};

test('the Timeline names both editors and starts with an empty canvas', async ({
    createMember,
}) => {
    const [ada, ben] = [await createMember('ada'), await createMember('ben')];
    await grantPro(ada);
    await drawInTurns([ada, ben]);

    await chooseMenuItem(ada.page, 'Timeline');

    await expect(ada.page.getByRole('button', { name: `${ada.username} drew` })).toBeVisible();
    await expect(ada.page.getByRole('button', { name: `${ben.username} drew` })).toBeVisible();
    await expect.poll(() => isPreviewBlank(ada.page)).toBe(false);

    await dragSlider(ada.page, 'History', 0);

    await expect.poll(() => isPreviewBlank(ada.page)).toBe(true);
});

test('a restored drawing holds the paths of the selected moment', async ({ member }) => {
    await grantPro(member);
    await drawInTurns([member, member, member]);
    await chooseMenuItem(member.page, 'Timeline');
    await getButton(member.page, 'Previous change').tap();

    await getButton(member.page, 'Restore as new drawing').tap();

    await expect(member.page.getByText('On this phone', { exact: true })).toBeVisible();
    await waitForCanvas(member.page);
    expect((await exportDrawing(member.page)).match(/<path /g)).toHaveLength(2);
});

test('buying Pro from the menu’s Timeline row loads the history', async ({ member }) => {
    await drawInTurns([member]);
    await chooseMenuItem(member.page, 'Timeline');

    await buyPro(member.page);

    await expect(member.page.getByText('Change 1 of 1')).toBeVisible();
});
