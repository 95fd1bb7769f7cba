import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildRemoteDrawing } from '@/testing/builders';
import { createErrorHandler, type RouteHandler } from '@/testing/fakeHttpServer';
import { pressButton } from '@/testing/queries';
import { renderApp } from '@/testing/renderApp';
import { ada, renderSharedDrawing } from '@/testing/sharedDrawing';
import { completeSignIn, SIGN_IN_HANDLERS } from '@/testing/signIn';
import { advanceTime } from '@/testing/timers';

const invitedDrawing = buildRemoteDrawing({ title: 'Meadow', role: 'editor' });
const expectedPathname = `/drawings/${invitedDrawing.id}`;

const openLink = (code: string, handleJoin: RouteHandler = () => invitedDrawing) =>
    renderApp(`/join/${code}`, { member: ada, handlers: { 'POST /join': handleJoin } });

const openShareCode = async () => {
    await pressButton('Menu');
    await pressButton('Share code');
};

describe('Share code', () => {
    it('copies the bare code', async () => {
        const { services } = await renderSharedDrawing();
        await openShareCode();

        await pressButton('Copy code');

        expect(services.clipboard.copyText).toHaveBeenCalledWith('K7M2QX');
    });

    it('shares the invite link', async () => {
        const { services } = await renderSharedDrawing();
        await openShareCode();

        await pressButton('Share invite link');

        expect(services.sharing.shareText).toHaveBeenCalledWith(
            expect.stringContaining('lineflock://join/K7M2QX'),
        );
    });

    it('says that it needs a connection', async () => {
        await renderSharedDrawing({ isOnline: false });

        await openShareCode();
        await advanceTime(2000);

        expect(screen.getByText('No connection')).toBeOnTheScreen();
    });
});

describe('invite link', () => {
    it('joins and opens the drawing', async () => {
        const app = await openLink('k7m2qx');

        await waitFor(() => expect(app.getPathname()).toBe(expectedPathname));
        expect(app.server.getRequests('POST /join').map(({ body }) => body)).toEqual([
            { code: 'K7M2QX' },
        ]);
    });

    it('leads a guest through sign-in', async () => {
        const app = await renderApp('/join/K7M2QX', {
            handlers: { ...SIGN_IN_HANDLERS, 'POST /join': () => invitedDrawing },
        });

        await pressButton('Sign in to join');
        await completeSignIn();

        await waitFor(() => expect(app.getPathname()).toBe(expectedPathname));
    });

    it('replaces an open canvas and its sheet, so that Back leads to Home', async () => {
        const app = await renderSharedDrawing({ handlers: { 'POST /join': () => invitedDrawing } });
        await pressButton('Chat');

        await act(() => router.navigate('/join/K7M2QX'));
        await waitFor(() => expect(app.getPathname()).toBe(expectedPathname));
        await pressButton('Back');

        expect(app.getPathname()).toBe('/');
        expect(screen.queryByLabelText('Message')).toBeNull();
    });

    it('refuses an incomplete code without a request', async () => {
        const { server } = await openLink('K7M');

        expect(screen.getByText(/link isn’t complete/)).toBeOnTheScreen();
        expect(server.getRequests('POST /join')).toEqual([]);
    });

    it.each([
        [404, 'invalid_join_code', /This invite no longer works/],
        [403, 'participant_removed', /The owner removed you/],
        [409, 'drawing_full', /This drawing is full/],
    ])('explains %d %s', async (status, code, expectedMessage) => {
        await openLink('K7M2QX', createErrorHandler(status, code));

        expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    });

    it('leads to Community after a refusal', async () => {
        const app = await openLink('K7M2QX', createErrorHandler(404, 'invalid_join_code'));

        await pressButton('Go to Community');

        expect(app.getPathname()).toBe('/community');
    });

    it('joins on a retry after a server failure', async () => {
        const app = await openLink('K7M2QX', createErrorHandler(503, 'service_unavailable'));
        await screen.findByText('That didn’t work');
        app.server.setHandler('POST /join', () => invitedDrawing);

        await pressButton('Try again');

        await waitFor(() => expect(app.getPathname()).toBe(expectedPathname));
    });
});
