import type { Page } from '@playwright/test';

import { revokeToken } from '@/api/actions/revokeToken';
import { getCurrentUser } from '@/api/queries/getCurrentUser';
import { getDrawing } from '@/api/queries/getDrawing';
import { getOperations } from '@/api/queries/getOperations';
import {
    createAccount,
    createOnlineDrawing,
    generateIdentity,
    joinDrawing,
    type Account,
} from '@/e2e/testing/accounts';
import { expectSynced, openDrawing } from '@/e2e/testing/canvasScreen';
import { drawLine } from '@/e2e/testing/canvasTouches';
import { expect, test } from '@/e2e/testing/fixtures';
import {
    getButton,
    getDrawingCard,
    getSheet,
    openTab,
    submitEmailAndCode,
} from '@/e2e/testing/screens';

const submitUsername = async (page: Page, username: string) => {
    await page.getByRole('textbox', { name: 'Username' }).fill(username);
    await getButton(page, 'Agree and continue').tap();
};

/** Starts on Account. */
const signIn = async (page: Page, { email, username }: Account) => {
    await getButton(page, 'Sign in').tap();
    await submitEmailAndCode(page, email);
    await expect(getButton(page, `Signed in as ${username}`)).toBeVisible();
};

const signOut = async (page: Page, confirmLabel = 'Sign out') => {
    await openTab(page, 'Account');
    await getButton(page, 'Sign out').tap();
    await getButton(getSheet(page, 'Sign out?'), confirmLabel).tap();
    await expect(page.getByText('Join the flock')).toBeVisible();
};

/** Leaves an editor offline on Home, with one queued stroke in another member's drawing. */
const queueStroke = async (openPhone: (account: Account) => Promise<Page>) => {
    const [owner, editor] = await Promise.all([createAccount(), createAccount()]);
    const drawing = await createOnlineDrawing(owner, 'Harbor');
    await joinDrawing(editor, drawing);

    const page = await openPhone(editor);
    await openDrawing(page, 'Harbor');
    await expectSynced(page);
    await page.context().setOffline(true);
    await drawLine(page, [100, 400], [300, 400]);
    await getButton(page, 'Back').tap();
    await expect(page.getByText('1 change to sync')).toBeVisible();

    const countServerPaths = async () => (await getDrawing(owner.api, drawing.id)).pathCount;
    return { page, owner, editor, drawing, countServerPaths };
};

test('a new user signs up on the way to their first online drawing', async ({ guest }) => {
    const { email, username } = generateIdentity();

    await getButton(guest, 'New online drawing').tap();
    await submitEmailAndCode(guest, email);
    await submitUsername(guest, username);

    await expectSynced(guest);
    await getButton(guest, 'Back').tap();
    await expect(getDrawingCard(guest, 'Drawing 1')).toContainText('Online');
});

test('a username that differs from a taken one only in case is refused', async ({ guest }) => {
    const { username } = await createAccount();

    await getButton(guest, 'Sign in to Lineflock').tap();
    await submitEmailAndCode(guest, generateIdentity().email);
    await submitUsername(guest, username.toUpperCase());

    await expect(guest.getByText('That username is taken. Try another.')).toBeVisible();
});

test('a member stays signed in after an offline restart', async ({ guest }) => {
    const account = await createAccount();
    await openTab(guest, 'Account');
    await signIn(guest, account);

    await guest.context().setOffline(true);
    await guest.reload();

    await expect(getButton(guest, `Signed in as ${account.username}`)).toBeVisible();
});

test('an expired token leads to sign-in, and the queue resumes afterwards', async ({
    openPhone,
}) => {
    const { page, editor, countServerPaths } = await queueStroke(openPhone);
    await revokeToken(editor.api);

    await page.context().setOffline(false);
    await submitEmailAndCode(page, editor.email);

    await expect.poll(countServerPaths).toBe(1);
    await expect(getDrawingCard(page, 'Harbor')).not.toContainText('to sync');
});

test('a queue waits for its own account while a second one uses the phone', async ({
    openPhone,
}) => {
    const { page, editor, drawing, countServerPaths } = await queueStroke(openPhone);
    const secondAccount = await createAccount();
    await joinDrawing(secondAccount, drawing);
    await signOut(page, 'Sign out without copies');
    await page.context().setOffline(false);

    await signIn(page, secondAccount);
    await openTab(page, 'Home');
    await openDrawing(page, 'Harbor');
    await expectSynced(page);
    expect(await countServerPaths()).toBe(0);

    await getButton(page, 'Back').tap();
    await signOut(page);
    await signIn(page, editor);
    await expect.poll(countServerPaths).toBe(1);
});

test('signing out with a queue saves an offline copy', async ({ openPhone }) => {
    const { page } = await queueStroke(openPhone);

    await signOut(page, 'Save offline copies and sign out');
    await openTab(page, 'Home');

    await expect(getDrawingCard(page, 'Harbor')).toContainText('Offline');
});

test('a deleted account is signed out and its edits remain as "Deleted user"', async ({
    openPhone,
}) => {
    const { page, owner, editor, drawing, countServerPaths } = await queueStroke(openPhone);
    await page.context().setOffline(false);
    await expect.poll(countServerPaths).toBe(1);

    await openTab(page, 'Account');
    await getButton(page, 'Delete account').tap();
    await getButton(page, 'Delete my account').tap();

    await expect(page.getByText('Join the flock')).toBeVisible();
    await expect(getCurrentUser(editor.api)).rejects.toMatchObject({ status: 401 });
    const { items } = await getOperations(owner.api, drawing.id, 0);
    expect(items).toMatchObject([{ type: 'add', username: 'Deleted user' }]);
});
