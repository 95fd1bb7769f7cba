import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeStorage } from '@/sync/testing/fakeStorage';
import { buildMember } from '@/testing/builders';
import { pressButton } from '@/testing/queries';
import { renderApp, startApp } from '@/testing/renderApp';
import {
    renderCanvas,
    renderOfflineCanvas,
    renderOnlineCanvas,
    startWithOfflineDrawing,
} from '@/testing/renderCanvas';

describe('sync state', () => {
    it('says that a connected drawing without pending edits is synced', async () => {
        const canvas = await renderOnlineCanvas();

        await act(() => canvas.realtime.setConnected(true));

        expect(await screen.findByText('Synced')).toBeOnTheScreen();
    });

    it('counts the pending edits', async () => {
        const canvas = await renderOnlineCanvas();

        await canvas.drawLine();
        await canvas.drawLine();

        expect(await screen.findByText('2 to sync')).toBeOnTheScreen();
    });

    it('offers Retry after repeated failures, which reconnects at once', async () => {
        const { realtime } = await renderOnlineCanvas();
        await act(() => realtime.setConnected(false, 3));
        jest.mocked(realtime.reconnectSocket).mockClear();

        await pressButton('Retry');

        expect(realtime.reconnectSocket).toHaveBeenCalled();
    });

    it('shows a failed local write until Retry succeeds', async () => {
        const canvas = await renderOfflineCanvas();
        const { faults } = canvas.services.drawingStorage as FakeStorage;
        faults.isDiskFull = true;
        await canvas.drawLine();
        await screen.findByText(/Your latest changes aren’t saved/);

        faults.isDiskFull = false;
        await pressButton('Retry');

        expect(await screen.findByText('On this phone')).toBeOnTheScreen();
    });
});

describe('read-only drawings', () => {
    it('gives a viewer a notice in place of the tools', async () => {
        await renderOnlineCanvas({ role: 'viewer' });

        expect(screen.getByText(/^View only/)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Pen' })).toBeNull();
    });

    it('returns the tools when a paused move online is cancelled', async () => {
        const app = await startApp({ member: buildMember() });
        const { drawingId } = await renderCanvas(app, await app.addOfflineDrawing());
        await act(() => app.realtime.setConnected(true));
        // The fake server leaves the first request unanswered, which pauses the move.
        await act(() => void app.library.moveOnline(drawingId, { isPro: false }).catch(() => {}));
        await screen.findByText('Move paused');

        await pressButton('Details');
        await pressButton('Cancel move');

        expect(await screen.findByRole('button', { name: 'Pen' })).toBeOnTheScreen();
    });
});

describe('lost access', () => {
    const renderKickedCanvas = async (reason: 'removed' | 'deleted') => {
        const canvas = await renderOnlineCanvas({ role: 'editor' });
        await canvas.drawLine();
        await act(() =>
            canvas.realtime.emitEvent('kicked', { drawingId: canvas.drawingId, reason }),
        );
        await screen.findByText('Keep your work');
        return canvas;
    };

    it.each(['removed', 'deleted'] as const)(
        'continues in the offline copy when %s',
        async (reason) => {
            await renderKickedCanvas(reason);

            await pressButton('Save as offline copy');

            expect(await screen.findByText('On this phone')).toBeOnTheScreen();
        },
    );

    it('keeps the offer on Canvas after its sheet is closed', async () => {
        await renderKickedCanvas('removed');
        await pressButton('Close');

        await pressButton('Keep a copy');

        expect(await screen.findByText('Keep your work')).toBeOnTheScreen();
    });

    it('returns to Home after the copy is discarded', async () => {
        const canvas = await renderKickedCanvas('deleted');

        await pressButton('Discard');
        await pressButton('Discard');

        await waitFor(() => expect(canvas.getPathname()).toBe('/'));
    });
});

describe('drawings that cannot be shown', () => {
    const startWithRemotePaths = async () => {
        const app = await startApp({ member: buildMember() });
        const { id } = await app.addOnlineDrawing({ sequenceNumber: 5, pathCount: 5 });
        return { app, url: `/drawings/${id}` };
    };

    it('shows the progress of a download', async () => {
        const { app, url } = await startWithRemotePaths();

        await app.renderUrl(url);

        expect(
            await screen.findByRole('progressbar', { name: 'Downloading drawing' }),
        ).toBeOnTheScreen();
    });

    it('asks for a connection when the drawing is not on the phone', async () => {
        const { app, url } = await startWithRemotePaths();
        app.server.setOnline(false);

        await app.renderUrl(url);

        expect(await screen.findByText('Connect to download')).toBeOnTheScreen();
    });

    it('reports an unreadable drawing', async () => {
        const { app, drawingId } = await startWithOfflineDrawing();
        await app.services.drawingStorage.setMany({ [`drawings/offline/${drawingId}/head`]: '{' });

        await renderApp(`/drawings/${drawingId}`, { services: app.services });

        expect(await screen.findByText('Can’t open this drawing')).toBeOnTheScreen();
    });

    it('reports an unknown drawing', async () => {
        await renderApp('/drawings/unknown');

        expect(await screen.findByText('Drawing not found')).toBeOnTheScreen();
    });
});
