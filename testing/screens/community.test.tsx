import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';
import { buildRemoteDrawing } from '@/testing/builders';
import { createErrorHandler, type RouteHandler } from '@/testing/fakeHttpServer';
import { fillField, pressButton } from '@/testing/queries';
import { renderApp, startApp } from '@/testing/renderApp';
import {
    ada,
    bo,
    buildPage,
    createBlockHandlers,
    DRAWING_ID,
    DRAWING_PATH,
} from '@/testing/sharedDrawing';
import { completeSignIn, SIGN_IN_HANDLERS } from '@/testing/signIn';
import { advanceTime } from '@/testing/timers';

const OFFLINE_BANNER = 'Connect to browse community drawings';

const buildListing = (
    overrides: Partial<Schemas['CommunityDrawing']>,
): Schemas['CommunityDrawing'] => ({
    id: randomUUID(),
    title: 'Harbor',
    ownerId: randomUUID(),
    ownerUsername: 'cy',
    participantCount: 3,
    thumbnailUrl: null,
    updatedAt: new Date().toISOString(),
    ...overrides,
});

const harbor = buildListing({ id: DRAWING_ID, ownerId: bo.id, ownerUsername: bo.username });
const meadow = buildListing({ title: 'Meadow' });

const createHandlers = (): Record<string, RouteHandler> => ({
    'GET /community': () => buildPage([harbor, meadow]),
    'POST /join': () => buildRemoteDrawing({ id: DRAWING_ID, role: 'editor' }),
    ...SIGN_IN_HANDLERS,
    'POST /reports': () => undefined,
    ...createBlockHandlers(),
});

const renderCommunity = (handlers: Record<string, RouteHandler> = {}) =>
    renderApp('/community', { member: ada, handlers: { ...createHandlers(), ...handlers } });

const submitCode = async (text: string) => {
    await fillField('Join by code', text);
    await pressButton('Join');
};

const pullToRefresh = () => {
    const [list] = screen.container.queryAll(({ props }) => props.refreshControl !== undefined);
    return act(() => list.props.refreshControl.props.onRefresh());
};

describe('list', () => {
    it('shows the title, participant count and owner of a drawing', async () => {
        await renderCommunity();

        expect(
            await screen.findByRole('button', { name: 'Harbor, 3 people · by bo' }),
        ).toBeOnTheScreen();
    });

    it('shows a spinner while it loads', async () => {
        await renderCommunity({ 'GET /community': () => new Promise(() => {}) });

        expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    });

    it('says how to publish a drawing when it is empty', async () => {
        await renderCommunity({ 'GET /community': () => buildPage([]) });

        expect(await screen.findByText('Nothing shared yet')).toBeOnTheScreen();
    });

    it('loads again after a failure', async () => {
        const { server } = await renderCommunity({
            'GET /community': createErrorHandler(429, 'rate_limited'),
        });
        await screen.findByText('That didn’t work');
        server.setHandler('GET /community', () => buildPage([harbor]));

        await pressButton('Try again');

        expect(await screen.findByText('Harbor')).toBeOnTheScreen();
    });

    it('appends the next page', async () => {
        await renderCommunity({
            'GET /community': ({ query }) =>
                query.cursor === 'second' ? buildPage([meadow]) : buildPage([harbor], 'second'),
        });

        await pressButton('Show more');

        expect(await screen.findByText('Meadow')).toBeOnTheScreen();
        expect(screen.getByText('Harbor')).toBeOnTheScreen();
    });

    it('offers a retry when the next page fails', async () => {
        const { server } = await renderCommunity({
            'GET /community': () => buildPage([harbor], 'second'),
        });
        await screen.findByText('Harbor');
        server.setHandler('GET /community', createErrorHandler(429, 'rate_limited'));

        await pressButton('Show more');

        expect(await screen.findByText('Couldn’t load more. Try again')).toBeOnTheScreen();
    });

    it('shows new drawings after a pull to refresh', async () => {
        const { server } = await renderCommunity({ 'GET /community': () => buildPage([harbor]) });
        await screen.findByText('Harbor');
        server.setHandler('GET /community', () => buildPage([meadow, harbor]));

        await pullToRefresh();

        expect(await screen.findByText('Meadow')).toBeOnTheScreen();
    });

    it('keeps its rows and says so when a refresh fails', async () => {
        const { server } = await renderCommunity();
        await screen.findByText('Harbor');
        server.setHandler('GET /community', createErrorHandler(429, 'rate_limited'));

        await pullToRefresh();

        expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
        expect(screen.getByText('Harbor')).toBeOnTheScreen();
    });
});

describe('search', () => {
    it('sends one request with the trimmed text once typing pauses', async () => {
        const { server, user } = await renderCommunity();

        await user.type(screen.getByLabelText('Search by title'), ' 50% ');
        await advanceTime(1000);

        expect(server.getRequests('GET /community').map(({ query }) => query.q)).toEqual([
            '',
            '50%',
        ]);
    });

    it('names the text that matches nothing', async () => {
        await renderCommunity({
            'GET /community': ({ query }) => buildPage(query.q ? [] : [harbor]),
        });

        await fillField('Search by title', 'moon');

        expect(await screen.findByText(/No title matches “moon”/)).toBeOnTheScreen();
    });
});

describe('offline', () => {
    const renderOffline = async () => {
        const app = await startApp({ member: ada, handlers: createHandlers() });
        app.server.setOnline(false);
        await app.renderUrl('/community');
        await advanceTime(2000);
        return app;
    };

    it('shows the banner and no spinner', async () => {
        await renderOffline();

        expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
        expect(screen.queryByLabelText('Loading')).toBeNull();
    });

    it('loads when the connection returns', async () => {
        const { server } = await renderOffline();

        await act(() => server.setOnline(true));

        expect(await screen.findByText('Harbor')).toBeOnTheScreen();
        expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
    });
});

describe('joining', () => {
    it('joins the pressed drawing and opens it', async () => {
        const app = await renderCommunity();

        await pressButton(/^Harbor/);

        await waitFor(() => expect(app.getPathname()).toBe(DRAWING_PATH));
        expect(app.server.getRequests('POST /join')[0].body).toEqual({ drawingId: DRAWING_ID });
    });

    it('opens a drawing that is already joined without a request', async () => {
        const app = await renderCommunity();
        await app.addOnlineDrawing({ id: DRAWING_ID, role: 'editor' });

        await pressButton(/^Harbor/);

        expect(app.getPathname()).toBe(DRAWING_PATH);
        expect(app.server.getRequests('POST /join')).toEqual([]);
    });

    it('says why the pressed drawing cannot be joined', async () => {
        await renderCommunity({ 'POST /join': createErrorHandler(409, 'drawing_full') });

        await pressButton(/^Harbor/);

        expect(await screen.findByText(/This drawing is full/)).toBeOnTheScreen();
    });

    it.each(['k7m-2qx ', 'lineflock://join/K7M2QX'])('joins by the code in %j', async (text) => {
        const app = await renderCommunity();

        await submitCode(text);

        await waitFor(() => expect(app.getPathname()).toBe(DRAWING_PATH));
        expect(app.server.getRequests('POST /join')[0].body).toEqual({ code: 'K7M2QX' });
    });

    it('refuses an incomplete code without a request', async () => {
        const { server } = await renderCommunity();

        await submitCode('K7M');

        expect(screen.getByText(/Enter the 6-character code/)).toBeOnTheScreen();
        expect(server.getRequests('POST /join')).toEqual([]);
    });

    it.each([
        [404, 'invalid_join_code', /No drawing has that code/],
        [409, 'drawing_full', /This drawing is full/],
        [403, 'participant_removed', /The owner removed you/],
        [403, 'blocked_by_owner', /You can’t join this drawing/],
        [429, 'rate_limited', /Too many tries/],
    ])('explains %d %s and keeps the code', async (status, code, expectedMessage) => {
        await renderCommunity({ 'POST /join': createErrorHandler(status, code) });

        await submitCode('K7M2QX');

        expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
        expect(screen.getByLabelText('Join by code')).toHaveDisplayValue('K7M2QX');
    });
});

describe('guest', () => {
    it('returns to the list after sign-in', async () => {
        await renderApp('/community', { handlers: createHandlers() });

        await pressButton('Sign in');
        await completeSignIn();

        expect(await screen.findByText('Harbor')).toBeOnTheScreen();
    });

    it('joins with the entered code after sign-in', async () => {
        const app = await renderApp('/community', { handlers: createHandlers() });

        await submitCode('K7M2QX');
        await completeSignIn();

        await waitFor(() => expect(app.getPathname()).toBe(DRAWING_PATH));
    });
});

describe('long-press', () => {
    it('reports the drawing', async () => {
        const { server, user } = await renderCommunity();
        await user.longPress(await screen.findByText('Harbor'));

        await pressButton('Report drawing');
        await pressButton('Spam');
        await pressButton('Send report');

        await screen.findByText(/We’ll review your report/);
        expect(server.getRequests('POST /reports')[0].body).toMatchObject({
            subjectType: 'drawing',
            subjectId: DRAWING_ID,
        });
    });

    it('blocks the owner, whose listings vanish', async () => {
        const { user } = await renderCommunity();
        await user.longPress(await screen.findByText('Harbor'));

        await pressButton('Block bo');
        await pressButton('Block');

        await waitFor(() => expect(screen.queryAllByText('Harbor')).toHaveLength(0));
        expect(screen.getByText('Meadow')).toBeOnTheScreen();
    });
});
