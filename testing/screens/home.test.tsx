import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getHeadKey } from '@/sync/storage/keys';
import { createFakeStorage } from '@/sync/testing/fakeStorage';
import { buildMember, buildRemoteDrawing } from '@/testing/builders';
import type { RouteHandler } from '@/testing/fakeHttpServer';
import { pressButton } from '@/testing/queries';
import { renderApp, startApp } from '@/testing/renderApp';
import { completeSignIn, SIGN_IN_HANDLERS } from '@/testing/signIn';
import { commitStroke } from '@/testing/strokes';

const member = buildMember();
const handleCreateDrawing: RouteHandler = ({ body }) =>
    buildRemoteDrawing({ id: String(body.id), title: String(body.title) });

describe('grid', () => {
    it('offers both create buttons when there are no drawings', async () => {
        await renderApp();

        expect(screen.getByText('No drawings yet')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'New offline drawing' })).toBeEnabled();
        expect(screen.getByRole('button', { name: 'New online drawing' })).toBeEnabled();
    });

    it('shows each title with its badge and last-edited time', async () => {
        const app = await renderApp('/', { member });
        const updatedAt = new Date(Date.now() - 5.5 * 60_000).toISOString();

        await app.addOfflineDrawing('Sketch');
        await app.addOnlineDrawing({ title: 'Harbor', updatedAt });

        expect(screen.getByLabelText('Sketch, Offline, Just now')).toBeOnTheScreen();
        expect(screen.getByLabelText('Harbor, Online, 5 min. ago')).toBeOnTheScreen();
    });

    it('mounts only the first cards of 500 drawings', async () => {
        const app = await startApp();
        for (let index = 0; index < 500; index++) await app.addOfflineDrawing(`Sketch ${index}`);

        await app.renderUrl('/');

        expect(screen.getAllByText(/^Sketch/).length).toBeLessThan(30);
    });

    it('counts the edits that wait to sync', async () => {
        const app = await renderApp('/', { member });
        const { id } = await app.addOnlineDrawing();

        await commitStroke(app.library, id);

        expect(await screen.findByText('1 change to sync')).toBeOnTheScreen();
    });

    it('tells a member with online drawings that the phone is offline', async () => {
        const app = await renderApp('/', { member });
        await app.addOnlineDrawing();

        await act(() => app.server.setOnline(false));

        expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    });

    it('warns while an edit cannot be written', async () => {
        const app = await renderApp();
        const drawingId = await app.addOfflineDrawing();
        jest.spyOn(app.services.drawingStorage, 'setMany').mockRejectedValue(new Error('ENOSPC'));

        await commitStroke(app.library, drawingId);

        expect(await screen.findByText(/Free up space/)).toBeOnTheScreen();
    });

    it('retries when the drawings cannot be listed', async () => {
        const drawingStorage = createFakeStorage();
        jest.spyOn(drawingStorage, 'getAllKeys').mockRejectedValueOnce(new Error('EIO'));
        await renderApp('/', { services: { drawingStorage } });

        await pressButton('Try again');

        expect(await screen.findByText('No drawings yet')).toBeOnTheScreen();
    });
});

describe('creating', () => {
    it('opens a new offline drawing', async () => {
        const { library, getPathname } = await renderApp();

        await pressButton('New offline drawing');

        const [drawing] = library.state.getState().drawings;
        await waitFor(() => expect(getPathname()).toBe(`/drawings/${drawing.id}`));
    });

    it('gives a drawing from the create sheet an unused title', async () => {
        const app = await renderApp();
        await app.addOfflineDrawing('Drawing 1');

        await pressButton('Create');
        await pressButton('New offline drawing');

        const titles = app.library.state.getState().drawings.map(({ title }) => title);
        expect(titles).toEqual(['Drawing 2', 'Drawing 1']);
    });

    it('leads a guest through sign-in and then opens the new online drawing', async () => {
        const { server, getPathname } = await renderApp('/', {
            handlers: { ...SIGN_IN_HANDLERS, 'POST /drawings': handleCreateDrawing },
        });

        await pressButton('New online drawing');
        await completeSignIn();

        await waitFor(() => expect(getPathname()).toMatch(/^\/drawings\//));
        expect(server.getRequests('POST /drawings')).toMatchObject([{ token: 'new-token' }]);
    });

    it('creates one online drawing for a double tap before sign-in', async () => {
        const { server, getPathname } = await renderApp('/', {
            handlers: { ...SIGN_IN_HANDLERS, 'POST /drawings': handleCreateDrawing },
        });
        const button = screen.getByRole('button', { name: 'New online drawing' });

        await userEvent.press(button);
        await userEvent.press(button);
        await completeSignIn();

        await waitFor(() => expect(getPathname()).toMatch(/^\/drawings\//));
        expect(server.getRequests('POST /drawings')).toHaveLength(1);
    });

    it('creates nothing when the guest leaves sign-in', async () => {
        const { server } = await renderApp();

        await pressButton('New online drawing');
        await pressButton('Back');

        expect(await screen.findByText('No drawings yet')).toBeOnTheScreen();
        expect(server.getRequests('POST /drawings')).toEqual([]);
    });

    it.each([
        ['guest', undefined],
        ['member', member],
    ])('offers an offline drawing to a %s without a connection', async (_, user) => {
        const { server, library } = await renderApp('/', { member: user });
        await act(() => server.setOnline(false));

        await pressButton('New online drawing');
        await pressButton('Draw offline instead');

        expect(library.state.getState().drawings).toMatchObject([{ mode: 'offline' }]);
    });
});

describe('unreadable drawing', () => {
    const renderUnreadableDrawing = async (userId: string | null) => {
        const headKey = getHeadKey({ userId, drawingId: 'damaged' });
        const drawingStorage = createFakeStorage({ rows: new Map([[headKey, '{"trunc']]) });
        await renderApp('/', { member, services: { drawingStorage } });
        await pressButton(/^Untitled drawing, Can’t open/);
        return drawingStorage.rows;
    };

    it('is explained and left untouched', async () => {
        const rows = await renderUnreadableDrawing(null);

        expect(screen.getByText(/This drawing can’t be read/)).toBeOnTheScreen();
        expect([...rows.values()]).toEqual(['{"trunc']);
    });

    it.each([
        ['Delete', null],
        ['Download again', member.id],
    ])('loses its stored rows after a confirmed %s', async (actionLabel, userId) => {
        const rows = await renderUnreadableDrawing(userId);

        await pressButton(actionLabel);
        await pressButton(actionLabel);

        await waitFor(() => expect(rows.size).toBe(0));
    });
});
