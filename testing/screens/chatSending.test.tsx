import { act, screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import type { Schemas } from '@/api/types';
import { ServerError } from '@/sync/serverError';
import { buildMessage, HISTORY_ROUTE, openChat, reconnectSocket } from '@/testing/chat';
import { fillField, pressButton } from '@/testing/queries';
import { startApp } from '@/testing/renderApp';
import { ada, buildPage, DRAWING_ID, DRAWING_PATH } from '@/testing/sharedDrawing';
import { advanceTime } from '@/testing/timers';

const buildOwnMessage = ({ id, text }: Schemas['SendMessageRequest']) => ({
    ...buildMessage(100, text, ada),
    id,
});

const sendText = async (text: string) => {
    await fillField('Message', text);
    await pressButton('Send');
};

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

        expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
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
    it('sends the trimmed text', async () => {
        const { realtime } = await openChat();
        const handleSend = jest.fn(buildOwnMessage);
        realtime.setHandler('chat:send', handleSend);

        await sendText('  Hello\n');

        expect(handleSend).toHaveBeenCalledWith({
            id: expect.any(String),
            drawingId: DRAWING_ID,
            text: 'Hello',
        });
    });

    it('clears the field', async () => {
        const { realtime } = await openChat();
        realtime.setHandler('chat:send', buildOwnMessage);

        await sendText('Hello');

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
