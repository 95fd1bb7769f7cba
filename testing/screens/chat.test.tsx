import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';
import { ServerError } from '@/sync/serverError';
import { createErrorHandler } from '@/testing/fakeHttpServer';
import { fillField, pressButton } from '@/testing/queries';
import { startApp } from '@/testing/renderApp';
import {
    ada,
    advanceTime,
    bo,
    buildPage,
    createBlockHandlers,
    DRAWING_ID,
    DRAWING_PATH,
    renderSharedDrawing,
} from '@/testing/sharedDrawing';

const HISTORY_ROUTE = `GET ${DRAWING_PATH}/messages`;

type ChatMessage = Schemas['ChatMessage'];
type App = Awaited<ReturnType<typeof renderSharedDrawing>>;

const buildMessage = (sequenceNumber: number, text: string, author = bo): ChatMessage => ({
    id: randomUUID(),
    drawingId: DRAWING_ID,
    sequenceNumber,
    userId: author.id,
    username: author.username,
    text,
    sentAt: new Date(2026, 2, 4, 15, 30).toISOString(),
});

const buildOwnMessage = ({ id, text }: Schemas['SendMessageRequest']) => ({
    ...buildMessage(100, text, ada),
    id,
});

/** `history` is ordered as the server returns it, newest first. */
const renderCanvas = (history: ChatMessage[] = []) =>
    renderSharedDrawing({ handlers: { [HISTORY_ROUTE]: () => buildPage(history) } });

const openChat = async (history?: ChatMessage[]) => {
    const app = await renderCanvas(history);
    await pressButton(/^Chat/);
    return app;
};

const sendText = async (text: string) => {
    await fillField('Message', text);
    await pressButton('Send');
};

const receiveMessage = async ({ realtime }: App, message: ChatMessage) => {
    realtime.emitEvent('chat:message', message);
    await advanceTime(0);
};

const reconnectSocket = async ({ realtime }: App) => {
    await act(() => realtime.setConnected(false));
    await act(() => realtime.setConnected(true));
};

const getSendButton = () => screen.getByRole('button', { name: 'Send' });

describe('history', () => {
    it('shows the day, username and time of a message', async () => {
        await openChat([buildMessage(1, 'Hello')]);

        expect(screen.getByText('March 4, 2026')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: /^bo, 3:30\sPM: Hello$/ })).toHaveTextContent(
            /bo.*3:30/,
        );
    });

    it('invites a first message when it is empty', async () => {
        await openChat();

        expect(screen.getByText('No messages yet')).toBeOnTheScreen();
    });

    it('loads again after a failure', async () => {
        const { server } = await renderSharedDrawing({
            handlers: { [HISTORY_ROUTE]: createErrorHandler(429, 'rate_limited') },
        });
        await pressButton('Chat');
        await screen.findByText('That didn’t work');
        server.setHandler(HISTORY_ROUTE, () => buildPage([buildMessage(1, 'Hello')]));

        await pressButton('Try again');

        expect(await screen.findByText('Hello')).toBeOnTheScreen();
    });

    it('puts an earlier page above the newest one', async () => {
        const newestPage = buildPage([buildMessage(2, 'Text 2', ada)], 'earlier');
        const earlierPage = buildPage([buildMessage(1, 'Text 1')]);
        await renderSharedDrawing({
            handlers: { [HISTORY_ROUTE]: ({ query }) => (query.cursor ? earlierPage : newestPage) },
        });
        await pressButton('Chat');

        await pressButton('Show earlier messages');

        await screen.findByText('Text 1');
        expect(screen.getAllByText(/^Text/).map(({ children }) => children[0])).toEqual([
            'Text 1',
            'Text 2',
        ]);
    });

    it('orders live messages that arrive out of order', async () => {
        const app = await openChat();

        await receiveMessage(app, buildMessage(7, 'Text 7'));
        await receiveMessage(app, buildMessage(4, 'Text 4'));

        expect(screen.getAllByText(/^Text/).map(({ children }) => children[0])).toEqual([
            'Text 4',
            'Text 7',
        ]);
    });

    it('fetches the messages that were sent during a disconnection', async () => {
        const app = await openChat();
        app.server.setHandler(HISTORY_ROUTE, () => buildPage([buildMessage(1, 'Missed')]));

        await reconnectSocket(app);

        expect(await screen.findByText('Missed')).toBeOnTheScreen();
    });

    it('keeps a live message that a slower history response lacks', async () => {
        const response = Promise.withResolvers();
        const app = await renderSharedDrawing({
            handlers: { [HISTORY_ROUTE]: () => response.promise },
        });
        await pressButton('Chat');

        await receiveMessage(app, buildMessage(2, 'Live'));
        response.resolve(buildPage([buildMessage(1, 'Stored')]));

        await screen.findByText('Stored');
        expect(await screen.findByText('Live')).toBeOnTheScreen();
    });

    it('drops the messages of a deleted account', async () => {
        const { server, realtime } = await openChat([buildMessage(1, 'Hello')]);
        server.setHandler(HISTORY_ROUTE, () => buildPage([]));

        await act(() => realtime.emitEvent('drawing:updated', { drawingId: DRAWING_ID }));

        expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
    });
});

describe('unread count', () => {
    it('counts stored and live messages', async () => {
        const app = await renderCanvas([buildMessage(3, 'Stored')]);

        await receiveMessage(app, buildMessage(9, 'Live'));

        expect(screen.getByRole('button', { name: 'Chat, 2 unread' })).toHaveTextContent('2');
    });

    it('starts after the user’s own last message', async () => {
        await renderCanvas([
            buildMessage(3, 'After'),
            buildMessage(2, 'Mine', ada),
            buildMessage(1, 'Before'),
        ]);

        expect(screen.getByRole('button', { name: 'Chat, 1 unread' })).toBeOnTheScreen();
    });

    it('includes earlier pages', async () => {
        const newestPage = buildPage([buildMessage(2, 'Second')], 'earlier');
        const earlierPage = buildPage([buildMessage(1, 'First')]);

        await renderSharedDrawing({
            handlers: { [HISTORY_ROUTE]: ({ query }) => (query.cursor ? earlierPage : newestPage) },
        });

        expect(await screen.findByRole('button', { name: 'Chat, 2 unread' })).toBeOnTheScreen();
    });

    it('restarts after the chat has been open', async () => {
        const app = await openChat([buildMessage(1, 'Read')]);
        await pressButton('Close');

        await receiveMessage(app, buildMessage(2, 'Unread'));

        expect(screen.getByRole('button', { name: 'Chat, 1 unread' })).toBeOnTheScreen();
    });

    it('appears in the sheet while the user has scrolled up', async () => {
        const app = await openChat([buildMessage(1, 'Hello')]);
        const sizes = {
            contentSize: { width: 390, height: 3000 },
            layoutMeasurement: { width: 390, height: 500 },
        };
        for (const y of [2500, 2000]) {
            await fireEvent.scroll(screen.getByText('Hello'), {
                nativeEvent: { ...sizes, contentOffset: { x: 0, y } },
            });
        }

        await receiveMessage(app, buildMessage(2, 'Unread'));

        expect(screen.getByRole('button', { name: '1 new message' })).toBeOnTheScreen();
    });
});

describe('composer', () => {
    it.each([
        ['whitespace', ' \n ', false],
        ['1,000 emoji', '🐦'.repeat(1000), true],
        ['1,000 characters between spaces', ` ${'a'.repeat(1000)} `, true],
        ['1,001 characters', 'a'.repeat(1001), false],
    ])('applies the length limits to %s', async (_description, text, canSend) => {
        await openChat();

        await fillField('Message', text);

        expect(screen.getByRole('button', { name: 'Send', disabled: !canSend })).toBeOnTheScreen();
    });

    it('says by how much a message is too long', async () => {
        await openChat();

        await fillField('Message', 'a'.repeat(1003));

        expect(screen.getByText('3 characters too long')).toBeOnTheScreen();
    });

    it('disables Send and keeps the draft while disconnected', async () => {
        const { realtime } = await openChat();
        await fillField('Message', 'Later');

        await act(() => realtime.setConnected(false));

        expect(getSendButton()).toBeDisabled();
        expect(screen.getByLabelText('Message')).toHaveDisplayValue('Later');
    });

    it('restores the draft long after a restart of the app', async () => {
        const { services } = await openChat();
        await fillField('Message', 'Later');
        await advanceTime(2000);
        await screen.unmount();

        const { storage, drawingStorage } = services;
        const restartedApp = await startApp({ member: ada, services: { storage, drawingStorage } });
        await advanceTime(10 * millisecondsInMinute);
        await restartedApp.renderUrl(DRAWING_PATH);
        await pressButton('Chat');

        expect(screen.getByLabelText('Message')).toHaveDisplayValue('Later');
    });
});

describe('sending', () => {
    it('sends the trimmed text and clears the field', async () => {
        const { realtime } = await openChat();
        const handleSend = jest.fn(buildOwnMessage);
        realtime.setHandler('chat:send', handleSend);

        await sendText('  Hello\n');

        expect(handleSend).toHaveBeenCalledWith({
            id: expect.any(String),
            drawingId: DRAWING_ID,
            text: 'Hello',
        });
        expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    });

    it('shows a message once when it is both broadcast and acknowledged', async () => {
        const { realtime } = await openChat();
        realtime.setHandler('chat:send', (request) => {
            realtime.emitEvent('chat:message', buildOwnMessage(request));
            return buildOwnMessage(request);
        });

        await sendText('Hello');

        await screen.findByRole('button', { name: /^ada, / });
        expect(screen.getAllByText('Hello')).toHaveLength(1);
    });

    it('marks a message that awaits its acknowledgement', async () => {
        const { realtime } = await openChat();
        realtime.setHandler('chat:send', () => new Promise(() => {}));

        await sendText('Hello');

        expect(await screen.findByText('Sending…')).toBeOnTheScreen();
    });
});

describe('failed message', () => {
    const sendFailingMessage = async (error = new Error('No acknowledgement')) => {
        const app = await openChat();
        const handleSend = jest
            .fn(async (request) => buildOwnMessage(request))
            .mockRejectedValueOnce(error);
        app.realtime.setHandler('chat:send', handleSend);
        await sendText('Hello');
        await screen.findByText(/^Not sent/);
        return { app, handleSend, request: handleSend.mock.calls[0][0] };
    };

    it('is retried under the same id', async () => {
        const { handleSend, request } = await sendFailingMessage();

        await pressButton('Retry');

        await screen.findByRole('button', { name: /^ada, / });
        expect(handleSend.mock.calls).toEqual([[request], [request]]);
    });

    it('turns into a sent one when the history holds it', async () => {
        const { app, request } = await sendFailingMessage();
        app.server.setHandler(HISTORY_ROUTE, () => buildPage([buildOwnMessage(request)]));

        await reconnectSocket(app);

        await screen.findByRole('button', { name: /^ada, / });
        expect(screen.getAllByText('Hello')).toHaveLength(1);
    });

    it('is still there when the chat is opened again', async () => {
        await sendFailingMessage();

        await pressButton('Close');
        await pressButton('Chat');

        expect(screen.getByText('Hello')).toBeOnTheScreen();
    });

    it('can be deleted', async () => {
        await sendFailingMessage();

        await pressButton('Delete');

        expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
    });

    it('asks the user to wait after the rate limit', async () => {
        await sendFailingMessage(
            new ServerError({ status: 429, code: 'rate_limited', message: '' }),
        );

        expect(screen.getByText('Not sent. Wait a few seconds.')).toBeOnTheScreen();
    });
});

describe('moderation', () => {
    it('reports a long-pressed message', async () => {
        const message = buildMessage(1, 'Rude');
        const { server, user } = await openChat([message]);
        server.setHandler('POST /reports', () => undefined);
        await user.longPress(screen.getByText('Rude'));

        await pressButton('Report message');
        await pressButton('Bullying or harassment');
        await pressButton('Send report');

        await screen.findByText(/We’ll review your report/);
        expect(server.getRequests('POST /reports')[0].body).toMatchObject({
            subjectType: 'message',
            subjectId: message.id,
            drawingId: DRAWING_ID,
        });
    });

    it('hides the messages of an author who has just been blocked', async () => {
        const { user } = await openChat([buildMessage(2, 'Rude'), buildMessage(1, 'Mine', ada)]);
        await user.longPress(screen.getByText('Rude'));

        await pressButton('Block bo');
        await pressButton('Block');

        await waitFor(() => expect(screen.queryAllByText('Rude')).toHaveLength(0));
        expect(screen.getByText('Mine')).toBeOnTheScreen();
    });

    it('does not count a blocked user’s live message as unread', async () => {
        const app = await renderSharedDrawing({
            handlers: createBlockHandlers({ isBlocked: true }),
        });

        await receiveMessage(app, buildMessage(1, 'Rude'));

        expect(screen.getByRole('button', { name: 'Chat' })).toBeOnTheScreen();
    });

    it('offers only Copy for the user’s own message', async () => {
        const { user } = await openChat([buildMessage(1, 'Mine', ada)]);

        await user.longPress(screen.getByText('Mine'));

        expect(screen.getByText('Copy text')).toBeOnTheScreen();
        expect(screen.queryByText('Report message')).toBeNull();
    });
});
