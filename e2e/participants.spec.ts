import { expectInk, expectNoInk } from '@/e2e/testing/canvasPixels';
import { chooseMenuItem } from '@/e2e/testing/canvasScreen';
import { drawLine, panCanvas } from '@/e2e/testing/canvasTouches';
import { leaveDrawing, openParticipants, openSharedDrawing } from '@/e2e/testing/drawingRooms';
import { expect, test, type Member } from '@/e2e/testing/fixtures';
import { getButton, getSheet } from '@/e2e/testing/screens';

/** A point of the line of `drawDistantLine` on a screen that is centred on its end. */
const ABOVE_CENTER = [195, 330] as const;

/** Pans by more than a screen, and draws a vertical line downwards. The cursor stays at its end. */
const drawDistantLine = async ({ page }: Member) => {
    for (let count = 0; count < 3; count++) await panCanvas(page, [0, -400]);
    await drawLine(page, [195, 150], [195, 600]);
};

test('tapping a participant jumps to their cursor', async ({ openPhone }) => {
    const { owner, editor } = await openSharedDrawing(openPhone);
    await drawDistantLine(editor);
    await expect(getButton(owner.page, 'Back to content')).toBeVisible();
    await expectNoInk(owner.page, ABOVE_CENTER);

    await openParticipants(owner.page);
    await getButton(getSheet(owner.page, 'Participants'), editor.username).tap();

    await expect(getSheet(owner.page, 'Participants')).toBeHidden();
    await expectInk(owner.page, ABOVE_CENTER);
});

test('following a participant moves the view with their cursor', async ({ openPhone }) => {
    const { owner, editor } = await openSharedDrawing(openPhone);
    await openParticipants(owner.page);
    await getButton(owner.page, `Follow ${editor.username}`).tap();
    await expectNoInk(owner.page, ABOVE_CENTER);

    await drawDistantLine(editor);

    await expectInk(owner.page, ABOVE_CENTER);
    await expect(owner.page.getByText(`Following ${editor.username}`)).toBeVisible();
});

test('a participant who leaves is listed in Settings as having left', async ({ openPhone }) => {
    const { owner, editor } = await openSharedDrawing(openPhone);
    await chooseMenuItem(owner.page, 'Settings');

    await leaveDrawing(editor.page);

    await expect(editor.page.getByText('No drawings yet')).toBeVisible();
    await expect(getButton(owner.page, editor.username)).toContainText('Left');
});
