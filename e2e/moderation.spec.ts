import type { Page } from '@playwright/test';

import { blockUser } from '@/api/actions/blockUser';
import { updateDrawing } from '@/api/actions/updateDrawing';
import { getPaths } from '@/api/queries/getPaths';
import { createAccount, createOnlineDrawing } from '@/e2e/testing/accounts';
import { expectInk, expectNoInk } from '@/e2e/testing/canvasPixels';
import { chooseMenuItem, closeSheet, openDrawing, selectTool } from '@/e2e/testing/canvasScreen';
import { drawLine } from '@/e2e/testing/canvasTouches';
import {
    createCommunityDrawing,
    getMessage,
    leaveDrawing,
    openChat,
    openParticipantActions,
    openSharedDrawing,
    searchCommunity,
    sendMessage,
} from '@/e2e/testing/drawingRooms';
import { expect, test } from '@/e2e/testing/fixtures';
import { getButton, getSheet, longPressUntil, openTab } from '@/e2e/testing/screens';

const VIEW_ONLY_BANNER = 'View only. Ask the owner to let you draw.';

/** Starts in a participant's actions sheet. */
const revertParticipant = async (page: Page) => {
    await getButton(page, 'Remove and undo their changes').tap();
    await getButton(page, 'Remove and undo').tap();
    await expect(page.getByText('their changes are undone')).toBeVisible();
};

/** Starts in a sheet that has the row `actionLabel`. Resolves with the response's status. */
const sendReport = async (page: Page, actionLabel: string) => {
    await getButton(page, actionLabel).tap();
    await getButton(page, 'Spam').tap();
    const response = page.waitForResponse('**/reports');
    await getButton(page, 'Send report').tap();
    return (await response).status();
};

test.describe('view only', () => {
    test('a new viewer’s pending edits go to an offline copy', async ({ openPhone }) => {
        const { drawing, owner, editor } = await openSharedDrawing(openPhone);
        await editor.page.context().setOffline(true);
        await drawLine(editor.page, [80, 300], [300, 300]);
        await openParticipantActions(owner.page, editor.username);
        await owner.page.getByRole('switch', { name: 'View only' }).tap();
        await expect(getButton(owner.page, editor.username)).toContainText('Viewer');

        await editor.page.context().setOffline(false);
        await getButton(editor.page, 'Save as offline copy').tap();

        await expect(editor.page.getByText('Saved an offline copy')).toBeVisible();
        await expect(editor.page.getByText(VIEW_ONLY_BANNER)).toBeVisible();
        expect((await getPaths(owner.api, drawing.id)).items).toEqual([]);
    });

    test('a newcomer is a viewer until the owner lets them draw', async ({ openPhone, member }) => {
        const owner = await createAccount();
        const drawing = await createOnlineDrawing(owner);
        const ownerPage = await openPhone(owner);
        await updateDrawing(owner.api, drawing.id, { newcomerRole: 'viewer' });
        await openDrawing(ownerPage, drawing.title);
        await member.page.goto(`/join/${drawing.joinCode}`);
        await expect(member.page.getByText(VIEW_ONLY_BANNER)).toBeVisible();

        await openParticipantActions(ownerPage, member.username);
        await ownerPage.getByRole('switch', { name: 'View only' }).tap();

        await expect(getButton(member.page, 'Pen')).toBeVisible();
    });
});

test.describe('revert', () => {
    test('restores erased strokes, deletes added ones and keeps later work', async ({
        openPhone,
    }) => {
        const { owner, editor } = await openSharedDrawing(openPhone);
        await drawLine(owner.page, [80, 220], [300, 220]);
        await expectInk(editor.page, [150, 220]);
        await drawLine(editor.page, [80, 340], [300, 340]);
        await selectTool(editor.page, 'Eraser');
        await drawLine(editor.page, [150, 170], [150, 270]);
        await expectInk(owner.page, [150, 340]);
        await expectNoInk(owner.page, [150, 220]);
        await drawLine(owner.page, [80, 520], [300, 520]);

        await openParticipantActions(owner.page, editor.username);
        await revertParticipant(owner.page);
        await expect(getSheet(owner.page, editor.username)).toBeHidden();
        await closeSheet(owner.page);

        await expectNoInk(owner.page, [150, 340]);
        await expectInk(owner.page, [150, 220]);
        await expectInk(owner.page, [150, 520]);
    });

    test('works on a participant who has left', async ({ openPhone }) => {
        const { drawing, owner, editor } = await openSharedDrawing(openPhone);
        const getPathCount = async () => (await getPaths(owner.api, drawing.id)).pathCount;
        await drawLine(editor.page, [80, 300], [300, 300]);
        await expect.poll(getPathCount).toBe(1);
        await leaveDrawing(editor.page);

        await chooseMenuItem(owner.page, 'Settings');
        await getButton(owner.page, editor.username).filter({ hasText: 'Left' }).tap();
        await revertParticipant(owner.page);

        expect(await getPathCount()).toBe(0);
    });
});

test.describe('report', () => {
    test('a long-pressed community drawing', async ({ member: { page } }) => {
        const { title } = await createCommunityDrawing(await createAccount());
        await openTab(page, 'Community');
        await searchCommunity(page, title);
        await expect(getButton(page, /^More for/)).toHaveCount(1);

        await longPressUntil(page.getByText(title), getButton(page, 'Report drawing'));

        expect(await sendReport(page, 'Report drawing')).toBe(204);
    });

    test('a long-pressed message', async ({ openPhone }) => {
        const { owner, editor } = await openSharedDrawing(openPhone);
        await openChat(editor.page);
        await sendMessage(editor.page, 'Buy now');
        await openChat(owner.page);

        await longPressUntil(
            getMessage(owner.page, 'Buy now'),
            getButton(owner.page, 'Report message'),
        );

        expect(await sendReport(owner.page, 'Report message')).toBe(204);
    });

    test('a participant', async ({ openPhone }) => {
        const { owner, editor } = await openSharedDrawing(openPhone);

        await openParticipantActions(editor.page, owner.username);

        expect(await sendReport(editor.page, 'Report person')).toBe(204);
    });
});

test.describe('block', () => {
    test('hides the user’s messages and cursor', async ({ openPhone }) => {
        const { owner, editor } = await openSharedDrawing(openPhone);
        await expect(owner.page.getByText(editor.username, { exact: true })).toBeVisible();
        await openChat(editor.page);
        await sendMessage(editor.page, 'Buy now');
        await openChat(owner.page);
        const blockButton = getButton(owner.page, `Block ${editor.username}`);

        await longPressUntil(getMessage(owner.page, 'Buy now'), blockButton);
        await blockButton.tap();
        await getButton(owner.page, 'Block').tap();

        await expect(owner.page.getByText('No messages yet')).toBeVisible();
        await expect(owner.page.getByText(editor.username, { exact: true })).toHaveCount(0);
    });

    test('hides the user’s listings until Unblock in Account', async ({ openPhone }) => {
        const [account, blockedAccount] = await Promise.all([createAccount(), createAccount()]);
        const { title } = await createCommunityDrawing(blockedAccount);
        await blockUser(account.api, blockedAccount.user.id);
        const page = await openPhone(account);
        await openTab(page, 'Community');
        await searchCommunity(page, title);
        await expect(page.getByText('No drawings found')).toBeVisible();

        await openTab(page, 'Account');
        await getButton(page, 'Blocked people').tap();
        await getButton(page, `Unblock ${blockedAccount.username}`).tap();
        await expect(page.getByText('Nobody is blocked')).toBeVisible();
        await getButton(page, 'Back').tap();
        await openTab(page, 'Community');

        await expect(page.getByText(title, { exact: true })).toBeVisible();
    });

    test('keeps the user out of the blocker’s drawings', async ({ member }) => {
        const owner = await createAccount();
        const drawing = await createOnlineDrawing(owner);
        await blockUser(owner.api, member.user.id);

        await member.page.goto(`/join/${drawing.joinCode}`);

        await expect(member.page.getByText('You can’t join this drawing.')).toBeVisible();
    });
});
