import { act, screen, waitFor } from '@testing-library/react-native';

import { buildMember } from '@/testing/builders';
import { createErrorHandler, type RouteHandler } from '@/testing/fakeHttpServer';
import { fillField, pressButton } from '@/testing/queries';
import { renderApp, TEST_TOKEN } from '@/testing/renderApp';
import { commitStroke } from '@/testing/strokes';
import { advanceTime } from '@/testing/timers';

const member = buildMember();

const renderAccount = (handlers: Record<string, RouteHandler> = {}) =>
    renderApp('/account', { member, handlers });

const findGuestState = () => screen.findByText('Join the flock');

it('leads a guest to sign-in', async () => {
    const { getPathname } = await renderApp('/account');

    await pressButton('Sign in');

    await waitFor(() => expect(getPathname()).toBe('/account/sign-in'));
});

it('shows the cursor color', async () => {
    await renderAccount();

    expect(screen.getByLabelText(member.cursorColor)).toHaveStyle({
        backgroundColor: member.cursorColor,
    });
});

describe('changing the username', () => {
    const submitUsername = async (username: string) => {
        await pressButton('Change username');
        await fillField('Username', username);
        await pressButton('Save');
    };

    it('shows the new name', async () => {
        await renderAccount({ 'PUT /me/username': ({ body }) => ({ ...member, ...body }) });

        await submitUsername('grace');

        expect(await screen.findByText('grace')).toBeOnTheScreen();
    });

    it('says that a name is taken', async () => {
        await renderAccount({ 'PUT /me/username': createErrorHandler(409, 'username_taken') });

        await submitUsername('grace');

        expect(await screen.findByText(/That username is taken/)).toBeOnTheScreen();
    });
});

describe('signing out', () => {
    const signOut = async () => {
        await pressButton('Sign out');
        await pressButton('Sign out');
        await findGuestState();
    };

    it('removes the token from the keychain', async () => {
        const { services } = await renderAccount();

        await signOut();

        expect(await services.tokenStore.readToken()).toBeNull();
    });

    it('revokes the token once the connection returns', async () => {
        const { server } = await renderAccount({ 'POST /auth/sign-out': () => undefined });
        await act(() => server.setOnline(false));
        await signOut();

        await act(() => server.setOnline(true));
        await advanceTime(5000);

        expect(server.getRequests('POST /auth/sign-out')).toMatchObject([{ token: TEST_TOKEN }]);
    });

    it('saves offline copies of drawings with pending edits', async () => {
        const app = await renderAccount();
        await app.addOnlineDrawing({ title: 'Synced' });
        const { id } = await app.addOnlineDrawing({ title: 'Unsynced' });
        await commitStroke(app.library, id);

        await pressButton('Sign out');
        await pressButton('Save offline copies and sign out');

        await findGuestState();
        expect(app.library.state.getState().drawings).toMatchObject([
            { title: 'Unsynced', mode: 'offline' },
        ]);
    });

    it('skips the copy of a renamed drawing that it cannot download', async () => {
        const app = await renderAccount();
        const { id } = await app.addOnlineDrawing({ sequenceNumber: 1 });
        await act(() => app.library.renameDrawing(id, 'Renamed'));
        await act(() => app.realtime.setConnected(false, 1));

        await pressButton('Sign out');
        await pressButton('Save offline copies and sign out');

        expect(await findGuestState()).toBeOnTheScreen();
    });
});

describe('deleting the account', () => {
    const deleteAccount = async () => {
        await pressButton('Delete account');
        await pressButton('Delete my account');
    };

    it('erases its online drawings from the device', async () => {
        const app = await renderAccount({ 'DELETE /me': () => undefined });
        await app.addOnlineDrawing();

        await deleteAccount();

        await screen.findByText('Your account has been deleted.');
        expect(await app.services.drawingStorage.getAllKeys()).toEqual([]);
    });

    it('does not open sign-in when the socket reports the revoked token first', async () => {
        const { server, auth, getPathname } = await renderAccount();
        server.setHandler('DELETE /me', () => {
            auth.rejectToken(TEST_TOKEN, 'unauthorized');
            return new Promise<void>((resolve) => setTimeout(resolve, 500));
        });

        await deleteAccount();

        await screen.findByText('Your account has been deleted.');
        expect(getPathname()).toBe('/account');
    });

    it('keeps the member signed in when the server is unreachable', async () => {
        const { auth } = await renderAccount();

        await deleteAccount();

        await screen.findByText(/Can’t reach Lineflock/);
        expect(auth.getState().status).toBe('signedIn');
    });
});
