import { screen, waitFor } from '@testing-library/react-native';

import { buildTimelinePage } from '@/sync/testing/timelinePages';
import { buildMember } from '@/testing/builders';
import { createErrorHandler, type RouteHandler } from '@/testing/fakeHttpServer';
import { dragSlider, pressButton } from '@/testing/queries';
import { startApp } from '@/testing/renderApp';
import { advanceTime } from '@/testing/timers';

const renderTimeline = async (handler: RouteHandler) => {
    const app = await startApp({ member: buildMember({ isPro: true }) });
    const { id } = await app.addOnlineDrawing({ title: 'Harbor' });
    app.server.setHandler(`GET /drawings/${id}/timeline`, handler);
    return { ...app, ...(await app.renderUrl(`/drawings/${id}/timeline`)) };
};

const renderHistory = async (usernames: (string | null)[] = ['ada', 'ben', 'cleo']) => {
    const app = await renderTimeline(({ query }) =>
        buildTimelinePage(usernames, Number(query.since)),
    );
    await screen.findByRole('button', { name: 'Play' });
    return app;
};

it('lists the changes newest first', async () => {
    await renderHistory();

    const rows = screen.getAllByText(/^(ada|ben|cleo)$/);

    expect(rows.map(({ children }) => children[0])).toEqual(['cleo', 'ben', 'ada']);
});

it('shows "Unknown" for a change without a username', async () => {
    await renderHistory([null]);

    expect(screen.getByRole('button', { name: /^Unknown drew/ })).toBeOnTheScreen();
});

it('selects the row at the position of the scrubber', async () => {
    await renderHistory();

    await dragSlider('History', 1, 2);

    expect(screen.getByRole('button', { name: /^ben drew/ })).toBeSelected();
});

it('moves to the change whose row is pressed', async () => {
    await renderHistory();

    await pressButton(/^ada drew/);

    expect(screen.getByText('Change 1 of 3')).toBeOnTheScreen();
});

it('plays from the start when it is at the end', async () => {
    await renderHistory(Array(20).fill('ada'));

    await pressButton('Play');

    expect(await screen.findByText('Change 2 of 20')).toBeOnTheScreen();
});

it('stops playing at the last change', async () => {
    await renderHistory();
    await pressButton('Play');

    await advanceTime(1000);

    expect(screen.getByText('Change 3 of 3')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it('restores the drawing as a new offline drawing', async () => {
    const { library } = await renderHistory();

    await pressButton('Restore as new drawing');

    await waitFor(() =>
        expect(library.state.getState().drawings).toContainEqual(
            expect.objectContaining({ title: 'Harbor (restored)', mode: 'offline' }),
        ),
    );
});

it('says when the drawing has no history', async () => {
    await renderTimeline(() => buildTimelinePage([], 0));

    expect(await screen.findByText('No history yet')).toBeOnTheScreen();
});

it('leads a member without Pro to the Paywall', async () => {
    await renderTimeline(createErrorHandler(402, 'pro_required'));

    await pressButton('Get Pro');

    expect(await screen.findByText('The timeline is part of Pro.')).toBeOnTheScreen();
});
