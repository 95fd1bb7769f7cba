import { act, screen, waitFor } from '@testing-library/react-native';

import { buildMember } from '@/testing/builders';
import { createErrorHandler, type RouteHandler } from '@/testing/fakeHttpServer';
import { fillField, pressButton } from '@/testing/queries';
import { renderApp } from '@/testing/renderApp';
import { advanceTime } from '@/testing/timers';

const member = buildMember();

const openSignIn = async (handlers: Record<string, RouteHandler> = {}) => {
    const app = await renderApp('/', {
        handlers: {
            'POST /auth/request-code': () => undefined,
            'POST /auth/verify': () => ({ token: 'new-token', user: member }),
            'PUT /me/username': ({ body }) => ({ ...member, ...body }),
            ...handlers,
        },
    });
    await pressButton('Sign in to Lineflock');
    return app;
};

const submitEmail = async (email = member.email) => {
    await fillField('Email', email);
    await pressButton('Send code');
};

const openUsernameStep = async (handlers: Record<string, RouteHandler> = {}) => {
    const app = await openSignIn({
        'POST /auth/verify': () => ({ token: 'new-token', user: { ...member, username: null } }),
        ...handlers,
    });
    await submitEmail();
    await fillField('6-digit code', '123456');
    await screen.findByText('Pick a username');
    return app;
};

describe('email step', () => {
    it('requests the code for the trimmed, lowercase address', async () => {
        const { server } = await openSignIn();

        await submitEmail(' Ada@Example.com ');

        await screen.findByText('Check your email');
        expect(server.getRequests('POST /auth/request-code')[0].body).toEqual({
            email: 'ada@example.com',
        });
    });

    it('refuses an incomplete address without a request', async () => {
        const { server } = await openSignIn();

        await submitEmail('ada@example');

        expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
        expect(server.getRequests('POST /auth/request-code')).toEqual([]);
    });

    it('keeps the address when the server is unreachable', async () => {
        const { server } = await openSignIn();
        await act(() => server.setOnline(false));

        await submitEmail();

        expect(await screen.findByText(/Can’t reach Lineflock/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Email')).toHaveDisplayValue(member.email);
    });

    it('says how long to wait after too many requests', async () => {
        await openSignIn({ 'POST /auth/request-code': createErrorHandler(429, 'rate_limited') });

        await submitEmail();

        expect(await screen.findByText(/Try again in an hour/)).toBeOnTheScreen();
    });
});

describe('code step', () => {
    it('signs a returning member in as soon as the code is pasted', async () => {
        const { services, getPathname } = await openSignIn();
        await submitEmail();

        await fillField('6-digit code', '123 456');

        await waitFor(() => expect(getPathname()).toBe('/'));
        expect(await services.tokenStore.readToken()).toBe('new-token');
    });

    it('explains a wrong code', async () => {
        await openSignIn({ 'POST /auth/verify': createErrorHandler(400, 'invalid_code') });
        await submitEmail();

        await fillField('6-digit code', '000000');

        expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
    });

    it('spends no attempt on a seventh digit', async () => {
        const { server } = await openSignIn({
            'POST /auth/verify': createErrorHandler(400, 'invalid_code'),
        });
        await submitEmail();
        await fillField('6-digit code', '000000');
        await screen.findByText(/That code isn’t right/);

        await fillField('6-digit code', '0000001');

        expect(server.getRequests('POST /auth/verify')).toHaveLength(1);
    });

    it('counts down before it offers a new code', async () => {
        await openSignIn();

        await submitEmail();

        expect(await screen.findByText(/new code in 30 s/)).toBeOnTheScreen();
    });

    it('sends a new code after the delay', async () => {
        const { server } = await openSignIn();
        await submitEmail();
        await screen.findByText('Check your email');
        await advanceTime(31_000);

        await pressButton('Send a new code');

        await screen.findByText('We sent you a new code.');
        expect(server.getRequests('POST /auth/request-code')).toHaveLength(2);
    });

    it('goes back to the typed address', async () => {
        await openSignIn();
        await submitEmail();
        await screen.findByText('Check your email');

        await pressButton('Back');

        expect(screen.getByLabelText('Email')).toHaveDisplayValue(member.email);
    });
});

describe('username step', () => {
    it('shows the community rules', async () => {
        await openUsernameStep();

        expect(screen.getByRole('heading', { name: 'Community rules' })).toBeOnTheScreen();
    });

    it('signs the new member in', async () => {
        await openUsernameStep();

        await fillField('Username', '@grace ');
        await pressButton('Agree and continue');

        expect(await screen.findByLabelText('Signed in as grace')).toBeOnTheScreen();
    });

    it('says that a name is taken', async () => {
        await openUsernameStep({ 'PUT /me/username': createErrorHandler(409, 'username_taken') });

        await fillField('Username', 'grace');
        await pressButton('Agree and continue');

        expect(await screen.findByText('That username is taken. Try another.')).toBeOnTheScreen();
    });

    it('leaves the user a guest when they go back', async () => {
        const { auth } = await openUsernameStep();

        await pressButton('Back');

        expect(auth.getState().status).toBe('guest');
    });
});
