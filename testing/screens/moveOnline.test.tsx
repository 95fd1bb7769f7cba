import { act, screen, waitFor } from '@testing-library/react-native';

import { NetworkError } from '@/api/errors';
import type { ClientOperation } from '@/sync/protocol/types';
import { buildMember, buildRemoteDrawing } from '@/testing/builders';
import { pressButton } from '@/testing/queries';
import { renderApp } from '@/testing/renderApp';
import { commitStroke } from '@/testing/strokes';

const acceptOperations = (operations: ClientOperation[]) =>
    operations.map(({ id }, index) => ({
        id,
        sequenceNumber: index + 1,
        serverTime: new Date().toISOString(),
    }));

const dropOperations = () => Promise.reject(new NetworkError('op was not acknowledged'));

const openMoveSheet = async (handleOperations: (operations: ClientOperation[]) => unknown) => {
    const app = await renderApp('/', { member: buildMember() });
    const { server, realtime, library } = app;
    server.setHandler('POST /drawings', ({ body }) => {
        const drawing = buildRemoteDrawing({ id: String(body.id), title: 'Sketch' });
        server.setHandler(`GET /drawings/${drawing.id}`, () => ({ ...drawing, sequenceNumber: 1 }));
        return drawing;
    });
    realtime.setHandler('op', handleOperations);
    await act(() => realtime.setConnected(true));

    await commitStroke(library, await app.addOfflineDrawing('Sketch'));
    await pressButton('More for Sketch');
    await pressButton('Move online');
    return app;
};

it('leads a guest to sign-in', async () => {
    const app = await renderApp();
    await app.addOfflineDrawing('Sketch');

    await pressButton('More for Sketch');
    await pressButton('Move online');

    await waitFor(() => expect(app.getPathname()).toBe('/account/sign-in'));
});

it('replaces the offline drawing with an online one', async () => {
    const { library } = await openMoveSheet(acceptOperations);

    await pressButton('Move online');

    await screen.findByText('“Sketch” is online now.');
    expect(library.state.getState().drawings).toMatchObject([{ title: 'Sketch', mode: 'online' }]);
});

it('keeps showing progress on Home after the sheet is closed', async () => {
    await openMoveSheet(() => new Promise(() => {}));

    await pressButton('Move online');
    await pressButton('Close');

    expect(await screen.findByText('Moving… 0%')).toBeOnTheScreen();
});

it('says that it needs a connection', async () => {
    const { realtime } = await openMoveSheet(acceptOperations);
    await act(() => realtime.setConnected(false, 1));

    await pressButton('Move online');

    expect(await screen.findByText(/Can’t reach Lineflock/)).toBeOnTheScreen();
});

it('resumes an interrupted move', async () => {
    const { realtime } = await openMoveSheet(dropOperations);
    await pressButton('Move online');
    await screen.findByText(/Nothing is lost/);
    realtime.setHandler('op', acceptOperations);

    await pressButton('Resume');

    expect(await screen.findByLabelText(/^Sketch, Online/)).toBeOnTheScreen();
});

it('keeps the drawing offline when an interrupted move is cancelled', async () => {
    const { library } = await openMoveSheet(dropOperations);
    await pressButton('Move online');

    await pressButton('Cancel move');

    expect(library.state.getState().drawings).toMatchObject([{ mode: 'offline', move: null }]);
});
