import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/testing/queries';
import { startApp } from '@/testing/renderApp';
import { renderCanvas, renderOfflineCanvas, renderOnlineCanvas } from '@/testing/renderCanvas';

const DRAWING_ROWS = [
    'Share code',
    'Export',
    'Timeline',
    'Settings',
    'Rename',
    'Move online',
    'Report drawing',
    'Leave',
];

it.each([
    ['an offline drawing', () => renderOfflineCanvas(), ['Export', 'Rename', 'Move online']],
    [
        'an own online drawing',
        () => renderOnlineCanvas(),
        ['Share code', 'Export', 'Timeline', 'Settings'],
    ],
    [
        'a joined drawing',
        () => renderOnlineCanvas({ role: 'editor' }),
        ['Share code', 'Export', 'Timeline', 'Report drawing', 'Leave'],
    ],
])('lists the actions of %s', async (_, renderScreen, expectedRows) => {
    await renderScreen();

    await pressButton('Menu');

    expect(DRAWING_ROWS.filter((name) => screen.queryByRole('button', { name }))).toEqual(
        expectedRows,
    );
});

it('opens Export', async () => {
    const canvas = await renderOfflineCanvas();

    await pressButton('Menu');
    await pressButton('Export');

    await waitFor(() => expect(canvas.getPathname()).toBe(`/drawings/${canvas.drawingId}/export`));
});

it('opens the Paywall when a free member chooses Timeline', async () => {
    await renderOnlineCanvas();

    await pressButton('Menu');
    await pressButton('Timeline');

    expect(await screen.findByText('The timeline is part of Pro.')).toBeOnTheScreen();
});

it('returns to Home after leaving a joined drawing', async () => {
    const { server, auth, drawingId, getPathname } = await renderOnlineCanvas({ role: 'editor' });
    server.setHandler(
        `DELETE /drawings/${drawingId}/participants/${auth.getState().user?.id}`,
        () => {},
    );

    await pressButton('Menu');
    await pressButton('Leave');
    await pressButton('Leave');

    await waitFor(() => expect(getPathname()).toBe('/'));
});

it('keeps “Stylus only” after a restart', async () => {
    const { services, user, drawingId } = await renderOfflineCanvas();
    await pressButton('Menu');
    await user.press(screen.getByRole('switch', { name: 'Stylus only' }));
    await screen.unmount();

    await renderCanvas(await startApp({ services }), drawingId);
    await pressButton('Menu');

    expect(screen.getByRole('switch', { name: 'Stylus only' })).toBeChecked();
});

it('explains the gestures', async () => {
    await renderOfflineCanvas();

    await pressButton('Menu');
    await pressButton('Gestures');

    expect(await screen.findByText('Tap with two fingers.')).toBeOnTheScreen();
});
