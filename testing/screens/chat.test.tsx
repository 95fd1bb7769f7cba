import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
    buildMessage,
    HISTORY_ROUTE,
    openChat,
    receiveMessage,
    reconnectSocket,
    renderCanvasWithChat,
} from '@/testing/chat';
import { createErrorHandler } from '@/testing/fakeHttpServer';
import { pressButton } from '@/testing/queries';
import {
    ada,
    buildPage,
    createBlockHandlers,
    DRAWING_ID,
    renderSharedDrawing,
} from '@/testing/sharedDrawing';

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

    it('retries a failed load when a live message arrives', async () => {
        const app = await renderSharedDrawing({
            handlers: { [HISTORY_ROUTE]: createErrorHandler(429, 'rate_limited') },
        });
        await pressButton('Chat');
        await screen.findByText('That didn’t work');
        app.server.setHandler(HISTORY_ROUTE, () => buildPage([]));

        await receiveMessage(app, buildMessage(1, 'Live'));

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
        const app = await renderCanvasWithChat([buildMessage(3, 'Stored')]);

        await receiveMessage(app, buildMessage(9, 'Live'));

        expect(screen.getByRole('button', { name: 'Chat, 2 unread' })).toHaveTextContent('2');
    });

    it('starts after the user’s own last message', async () => {
        await renderCanvasWithChat([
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
        const messageList = screen.container
            .queryAll(({ type }) => type === 'RCTScrollView')
            .at(-1)!;
        for (const y of [2500, 2000]) {
            await fireEvent.scroll(messageList, {
                nativeEvent: { ...sizes, contentOffset: { x: 0, y } },
            });
        }

        await receiveMessage(app, buildMessage(2, 'Unread'));

        expect(screen.getByRole('button', { name: '1 new message' })).toBeOnTheScreen();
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

    it('opens the actions on a VoiceOver double tap', async () => {
        await openChat([buildMessage(1, 'Hello')]);

        await fireEvent(screen.getByRole('button', { name: /Hello$/ }), 'accessibilityTap');

        expect(screen.getByText('Copy text')).toBeOnTheScreen();
    });

    it('offers only Copy for the user’s own message', async () => {
        const { user } = await openChat([buildMessage(1, 'Mine', ada)]);

        await user.longPress(screen.getByText('Mine'));

        expect(screen.getByText('Copy text')).toBeOnTheScreen();
        expect(screen.queryByText('Report message')).toBeNull();
    });
});
