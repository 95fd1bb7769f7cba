import { getCommunityDrawings } from '@/api/queries/getCommunityDrawings';
import { getPaths } from '@/api/queries/getPaths';
import { createAccount, createOnlineDrawing } from '@/e2e/testing/accounts';
import { expectInk } from '@/e2e/testing/canvasPixels';
import { chooseMenuItem, closeSheet, expectSynced, openDrawing } from '@/e2e/testing/canvasScreen';
import { createLine, drawLine, openTouchscreen, waitForCanvas } from '@/e2e/testing/canvasTouches';
import {
    createCommunityDrawing,
    getMessage,
    openChat,
    openParticipantActions,
    openSharedDrawing,
    searchCommunity,
    sendMessage,
    submitJoinCode,
} from '@/e2e/testing/drawingRooms';
import { expect, test } from '@/e2e/testing/fixtures';
import { getButton, getSheet, openTab, submitEmailAndCode } from '@/e2e/testing/screens';

test('a stranger joins a published drawing, chats, is removed and cannot return', async ({
    openPhone,
    createMember,
}) => {
    test.slow();
    const owner = await createAccount('ada');
    const drawing = await createOnlineDrawing(owner, `Café of ${owner.username}`);
    const ownerPage = await openPhone(owner);
    const { page, username } = await createMember('bo');

    await test.step('the owner publishes the drawing', async () => {
        await openDrawing(ownerPage, drawing.title);
        await chooseMenuItem(ownerPage, 'Settings');
        await ownerPage.getByRole('radio', { name: 'Community' }).tap();
        await getButton(ownerPage, 'Share with Community').tap();
        await expect(ownerPage.getByRole('radio', { name: 'Community' })).toBeChecked();
        await getButton(ownerPage, 'Back').tap();
    });

    await test.step('the stranger finds and joins it', async () => {
        await openTab(page, 'Community');
        await searchCommunity(page, `CAFE ${owner.username}`);
        await getButton(page, `${drawing.title}, 1 person · by ${owner.username}`).tap();
        await expectSynced(page);
    });

    await test.step('the stranger chats', async () => {
        await openChat(page);
        await sendMessage(page, 'Hello!');
        await closeSheet(page);
        await getButton(ownerPage, 'Chat, 1 unread').tap();
        await expect(getMessage(ownerPage, 'Hello!')).toContainText(username);
        await closeSheet(ownerPage);
    });

    await test.step('the owner removes the stranger in the middle of a stroke', async () => {
        await openParticipantActions(ownerPage, username);
        await getButton(ownerPage, 'Remove').tap();
        await waitForCanvas(page);
        const touchscreen = await openTouchscreen(page);
        await touchscreen.pressFingers([195, 250]);
        await touchscreen.moveFingers(createLine([195, 250], [195, 400]));

        await getButton(getSheet(ownerPage, `Remove ${username}?`), 'Remove').tap();
        await expect(page.getByText('You were removed from this drawing.')).toBeVisible();
        await touchscreen.moveFingers(createLine([195, 400], [195, 550]));
        await touchscreen.releaseFingers();
    });

    await test.step('the stroke is in the offline copy only', async () => {
        await getButton(page, 'Save as offline copy').tap();
        await expect(page.getByText('On this phone', { exact: true })).toBeVisible();
        await waitForCanvas(page);
        await expectInk(page, [195, 400]);
        expect((await getPaths(owner.api, drawing.id)).items).toEqual([]);
    });

    await test.step('the same code is refused', async () => {
        await getButton(page, 'Back').tap();
        await submitJoinCode(page, drawing.joinCode);
        await expect(page.getByText('You need a new code to join again.')).toBeVisible();
    });
});

test('deleting an account removes its drawings and messages, but not its strokes', async ({
    openPhone,
}) => {
    const { drawing, owner, editor } = await openSharedDrawing(openPhone);
    const ownedDrawing = await createCommunityDrawing(editor);
    await drawLine(editor.page, [80, 300], [300, 300]);
    await expectInk(owner.page, [190, 300]);
    await openChat(editor.page);
    await sendMessage(editor.page, 'Goodbye');
    await openChat(owner.page);
    await sendMessage(owner.page, 'Take care');
    await expect(getMessage(owner.page, 'Goodbye')).toBeVisible();

    await editor.page.goto('/account');
    await getButton(editor.page, 'Delete account').tap();
    await getButton(editor.page, 'Delete my account').tap();

    await expect(getMessage(owner.page, 'Goodbye')).toBeHidden();
    await expect(getMessage(owner.page, 'Take care')).toBeVisible();
    expect((await getCommunityDrawings(owner.api, ownedDrawing.title)).items).toEqual([]);
    expect((await getPaths(owner.api, drawing.id)).items).toHaveLength(1);
});

test('a typed code joins a private drawing', async ({ member: { page } }) => {
    const { joinCode } = await createOnlineDrawing(await createAccount());
    await openTab(page, 'Community');

    await page
        .getByRole('textbox', { name: 'Join by code' })
        .pressSequentially(`${joinCode.slice(0, 3)} ${joinCode.slice(3)}\n`.toLowerCase());

    await expectSynced(page);
});

test('a shared invitation can be pasted as the code', async ({ openPhone, member }) => {
    const owner = await createAccount();
    const drawing = await createOnlineDrawing(owner);
    const ownerPage = await openPhone(owner);
    await openDrawing(ownerPage, drawing.title);
    await chooseMenuItem(ownerPage, 'Share code');
    await getButton(ownerPage, 'Share invite link').tap();
    const readClipboard = () => ownerPage.evaluate(() => navigator.clipboard.readText());
    await expect.poll(readClipboard).toContain(`lineflock://join/${drawing.joinCode}`);

    await openTab(member.page, 'Community');
    await submitJoinCode(member.page, await readClipboard());

    await expect(getButton(ownerPage, 'Participants, 2 here now')).toBeVisible();
});

test('an invite link leads a guest through sign-in into the drawing', async ({ guest }) => {
    const drawing = await createOnlineDrawing(await createAccount());
    const { email } = await createAccount();

    await guest.goto(`/join/${drawing.joinCode}`);
    await getButton(guest, 'Sign in to join').tap();
    await submitEmailAndCode(guest, email);

    await expectSynced(guest);
    await expect(guest).toHaveURL(`/drawings/${drawing.id}`);
});

test('an invite link stops working when the owner replaces the code', async ({
    openPhone,
    member,
}) => {
    const owner = await createAccount();
    const drawing = await createOnlineDrawing(owner);
    const ownerPage = await openPhone(owner);
    await openDrawing(ownerPage, drawing.title);
    await chooseMenuItem(ownerPage, 'Settings');
    await getButton(ownerPage, 'Get a new code').tap();
    await getButton(ownerPage, 'Replace code').tap();
    await expect(ownerPage.getByText(drawing.joinCode)).toBeHidden();

    await member.page.goto(`/join/${drawing.joinCode}`);

    await expect(member.page.getByText('This invite no longer works.')).toBeVisible();
});

test('deleting a drawing in Settings reaches an open canvas at once', async ({ openPhone }) => {
    const { owner, editor } = await openSharedDrawing(openPhone);

    await chooseMenuItem(owner.page, 'Settings');
    await getButton(owner.page, 'Delete drawing').tap();
    await getButton(owner.page, 'Delete').tap();

    await expect(owner.page.getByText('No drawings yet')).toBeVisible();
    await expect(getSheet(editor.page, 'Keep your work')).toContainText(
        'This drawing was deleted.',
    );
});
