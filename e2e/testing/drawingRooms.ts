import { expect, type Page } from '@playwright/test';

import { updateDrawing } from '@/api/actions/updateDrawing';
import {
    createAccount,
    createOnlineDrawing,
    joinDrawing,
    type Account,
} from '@/e2e/testing/accounts';
import { chooseMenuItem, expectSynced, openDrawing } from '@/e2e/testing/canvasScreen';
import type { Member } from '@/e2e/testing/fixtures';
import { getButton, getSheet } from '@/e2e/testing/screens';

/** The title is unique, because all tests share one Community list. */
export const createCommunityDrawing = async (owner: Account) => {
    const { id } = await createOnlineDrawing(owner, `Café of ${owner.username}`);
    return updateDrawing(owner.api, id, { visibility: 'community' });
};

/** Opens one empty drawing on the phones of its owner and of an editor. */
export const openSharedDrawing = async (openPhone: (account: Account) => Promise<Page>) => {
    const accounts = await Promise.all([createAccount('ada'), createAccount('bo')]);
    const drawing = await createOnlineDrawing(accounts[0]);
    await joinDrawing(accounts[1], drawing);

    const [owner, editor] = await Promise.all(
        accounts.map(async (account) => {
            const page = await openPhone(account);
            await openDrawing(page, drawing.title);
            await expectSynced(page);
            return { ...account, page };
        }),
    );
    return { drawing, owner, editor };
};

/** Creates a drawing that the first of `members` owns, and opens it on the phone of each. */
export const openDrawingForMembers = async (...members: Member[]) => {
    const drawing = await createOnlineDrawing(members[0]);
    for (const member of members) {
        await joinDrawing(member, drawing);
        await member.page.reload();
        await openDrawing(member.page, drawing.title);
        await expectSynced(member.page);
    }
};

export const openChat = (page: Page) => getButton(page, /^Chat/).tap();

export const getMessageField = (page: Page) => page.getByRole('textbox', { name: 'Message' });

/** Locates a message that the server has stored. */
export const getMessage = (page: Page, text: string) =>
    getSheet(page, 'Chat')
        .getByRole('button')
        .filter({ has: page.getByText(text, { exact: true }) });

/** Starts in the Chat sheet. */
export const sendMessage = async (page: Page, text: string) => {
    await getMessageField(page).fill(text);
    await getButton(page, 'Send').tap();
    await expect(getMessage(page, text)).toBeVisible();
};

export const openParticipants = (page: Page) => getButton(page, /^Participants/).tap();

/** Starts on Canvas. */
export const openParticipantActions = async (page: Page, username: string) => {
    await openParticipants(page);
    await getButton(page, `More for ${username}`).tap();
};

export const searchCommunity = (page: Page, text: string) =>
    page.getByRole('textbox', { name: 'Search by title' }).fill(text);

/** Starts on Community. */
export const submitJoinCode = async (page: Page, text: string) => {
    await page.getByRole('textbox', { name: 'Join by code' }).fill(text);
    await getButton(page, 'Join').tap();
};

/** Starts on Canvas. */
export const leaveDrawing = async (page: Page) => {
    await chooseMenuItem(page, 'Leave');
    await getButton(getSheet(page, 'Leave drawing?'), 'Leave').tap();
};
