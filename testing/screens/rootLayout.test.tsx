import { screen, waitFor } from '@testing-library/react-native';

import { buildMember } from '@/testing/builders';
import { createErrorHandler } from '@/testing/fakeHttpServer';
import { pressButton } from '@/testing/queries';
import { renderApp } from '@/testing/renderApp';
import { advanceTime } from '@/testing/timers';

const member = buildMember();

it.each([
    ['Community', '/community'],
    ['Palettes', '/palettes'],
    ['Account', '/account'],
])('opens the %s tab', async (name, expectedPathname) => {
    const { user, getPathname } = await renderApp();

    await user.press(screen.getByRole('tab', { name }));

    await waitFor(() => expect(getPathname()).toBe(expectedPathname));
});

it('leads from an unknown link to Home', async () => {
    await renderApp('/no/such/screen');

    await pressButton('Go to Home');

    expect(await screen.findByText('No drawings yet')).toBeOnTheScreen();
});

it('leads from a screen that keeps failing back to Home and its drawings', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await renderApp();
    await app.addOfflineDrawing('Sketch');
    jest.spyOn(app.library, 'openDrawing').mockImplementation(() => {
        throw new Error('Canvas failed');
    });

    await pressButton(/^Sketch/);
    await pressButton('Back to Lineflock');

    expect(await screen.findByLabelText('More for Sketch')).toBeOnTheScreen();
    consoleError.mockRestore();
});

describe('expired token', () => {
    const handlers = { 'GET /me': createErrorHandler(401, 'unauthorized') };

    it('opens sign-in with the address filled in', async () => {
        await renderApp('/', { member, handlers });

        expect(await screen.findByLabelText('Email')).toHaveDisplayValue(member.email);
    });

    it('keeps the online drawings on Home when sign-in is postponed', async () => {
        const app = await renderApp('/', { member, handlers });
        await app.addOnlineDrawing({ title: 'Harbor' });

        await pressButton('Back');

        expect(await screen.findByText(/Sign in to sync your changes/)).toBeOnTheScreen();
        expect(screen.getByText('Harbor')).toBeOnTheScreen();
    });
});

describe('suspended account', () => {
    it('is explained once on Home', async () => {
        await renderApp('/', {
            member,
            handlers: { 'GET /me': () => ({ ...member, isSuspended: true }) },
        });

        expect(await screen.findAllByText(/This account is suspended/)).toHaveLength(1);
    });

    it('works again when the suspension has been lifted', async () => {
        const { auth } = await renderApp('/', {
            member: { ...member, isSuspended: true },
            handlers: { 'GET /me': () => member },
        });

        await advanceTime(0);

        expect(auth.getState().status).toBe('signedIn');
    });
});
