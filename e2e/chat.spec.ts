import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { getChatMessages } from '@/api/queries/getChatMessages';
import { createRealtimeConnection } from '@/api/realtime/connection';
import type { Schemas } from '@/api/types';
import { API_URL } from '@/e2e/settings';
import { createAccount, createOnlineDrawing, joinDrawing } from '@/e2e/testing/accounts';
import { closeSheet, expectSynced, openDrawing } from '@/e2e/testing/canvasScreen';
import {
    getMessage,
    getMessageField,
    openChat,
    openSharedDrawing,
    sendMessage,
} from '@/e2e/testing/drawingRooms';
import { expect, test } from '@/e2e/testing/fixtures';
import { getButton, getSheet } from '@/e2e/testing/screens';

/** The server's rate limit. */
const MESSAGES_PER_AUTHOR = 10;

/** Posts "Message 1", "Message 2" and so on from new participants. */
const postMessages = async (drawing: Schemas['Drawing'], messageCount: number) => {
    for (let postedCount = 0; postedCount < messageCount; postedCount += MESSAGES_PER_AUTHOR) {
        const author = await createAccount();
        await joinDrawing(author, drawing);
        const connection = createRealtimeConnection({ url: API_URL, onUnauthorized: () => {} });
        connection.setToken(author.token);
        await expect.poll(() => connection.status.getState().isConnected).toBe(true);
        for (let number = 1; number <= MESSAGES_PER_AUTHOR; number++) {
            const text = `Message ${postedCount + number}`;
            await connection.sendRequest('chat:send', {
                id: randomUUID(),
                drawingId: drawing.id,
                text,
            });
        }
        connection.setToken(null);
    }
};

/** After the next page load, closes the socket in place of the first packet that holds `text`. */
const dropServerPacket = async (page: Page, text: string) => {
    let isDropped = false;
    await page.routeWebSocket(/socket\.io/, (clientSocket) => {
        clientSocket.connectToServer().onMessage((packet) => {
            if (isDropped || !String(packet).includes(text)) return clientSocket.send(packet);
            isDropped = true;
            return clientSocket.close();
        });
    });
};

test('a message sent during a disconnection arrives afterwards', async ({ openPhone }) => {
    const { owner, editor } = await openSharedDrawing(openPhone);
    await editor.page.context().setOffline(true);
    await expect(editor.page.getByText('Synced', { exact: true })).toBeHidden();
    await openChat(owner.page);
    await sendMessage(owner.page, 'Are you there?');

    await editor.page.context().setOffline(false);

    await getButton(editor.page, 'Chat, 1 unread').tap();
    await expect(getMessage(editor.page, 'Are you there?')).toBeVisible();
});

test('a draft written offline can be sent once the connection returns', async ({ openPhone }) => {
    const { owner, editor } = await openSharedDrawing(openPhone);
    await editor.page.context().setOffline(true);
    await openChat(editor.page);
    await getMessageField(editor.page).fill('In a tunnel');
    await expect(getButton(editor.page, 'Send')).toBeDisabled();
    await closeSheet(editor.page);

    await editor.page.context().setOffline(false);
    await openChat(editor.page);
    await getButton(editor.page, 'Send').tap();

    await openChat(owner.page);
    await expect(getMessage(owner.page, 'In a tunnel')).toBeVisible();
});

test('a retry after a lost acknowledgement posts the message once', async ({ member }) => {
    const { page } = member;
    const drawing = await createOnlineDrawing(member);
    await dropServerPacket(page, 'Only once');
    await page.reload();
    await openDrawing(page, drawing.title);
    await expectSynced(page);
    await openChat(page);
    await expect(page.getByText('No messages yet')).toBeVisible();
    // The history would reveal the stored message and make the retry unnecessary.
    await page.route(`${API_URL}/drawings/*/messages`, (route) => route.abort());
    await getMessageField(page).fill('Only once');
    await getButton(page, 'Send').tap();

    await getButton(getSheet(page, 'Chat'), 'Retry').tap();

    await expect(getMessage(page, 'Only once')).toBeVisible();
    expect((await getChatMessages(member.api, drawing.id)).items).toHaveLength(1);
});

test('the server accepts the longest message that the app allows', async ({ openPhone }) => {
    const account = await createAccount();
    const drawing = await createOnlineDrawing(account);
    const page = await openPhone(account);
    await openDrawing(page, drawing.title);
    await openChat(page);
    const text = '🐦'.repeat(1000);

    await sendMessage(page, text);

    expect((await getChatMessages(account.api, drawing.id)).items).toMatchObject([{ text }]);
});

test('a long history opens at its end and scrolls back to its start', async ({ openPhone }) => {
    const account = await createAccount();
    const drawing = await createOnlineDrawing(account);
    await postMessages(drawing, 120);
    const page = await openPhone(account);
    await openDrawing(page, drawing.title);

    await getButton(page, 'Chat, 100 unread').tap();
    await expect(getMessage(page, 'Message 120')).toBeInViewport();

    await getMessage(page, 'Message 120').hover();
    await expect(async () => {
        await page.mouse.wheel(0, -1500);
        await expect(getMessage(page, 'Message 1')).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [100] });
});
