import { act, screen } from '@testing-library/react-native';

import { createErrorHandler } from '@/testing/fakeHttpServer';
import { pressButton } from '@/testing/queries';
import { renderApp } from '@/testing/renderApp';
import { ada, buildPage, createBlockHandlers } from '@/testing/sharedDrawing';

const renderBlockedUsers = (handlers = createBlockHandlers({ isBlocked: true })) =>
    renderApp('/account/blocked', { member: ada, handlers });

describe('Blocked people', () => {
    it('unblocks a user', async () => {
        await renderBlockedUsers();

        await pressButton('Unblock bo');

        expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
    });

    it('keeps the user and says why when unblocking fails', async () => {
        const { server } = await renderBlockedUsers();
        await screen.findByText('bo');
        await act(() => server.setOnline(false));

        await pressButton('Unblock bo');

        expect(await screen.findByText(/Can’t reach Lineflock/)).toBeOnTheScreen();
        expect(screen.getByText('bo')).toBeOnTheScreen();
    });

    it('loads again after a failure', async () => {
        const { server } = await renderBlockedUsers({
            'GET /blocks': createErrorHandler(429, 'rate_limited'),
        });
        await screen.findByText('That didn’t work');
        server.setHandler('GET /blocks', () => buildPage([]));

        await pressButton('Try again');

        expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
    });

    it('redirects a guest to Account', async () => {
        const app = await renderApp('/account/blocked');

        expect(app.getPathname()).toBe('/account');
    });
});
