import { act, screen, waitFor } from '@testing-library/react-native';

import { buildMember } from '@/testing/builders';
import { fillField, pressButton } from '@/testing/queries';
import { renderApp } from '@/testing/renderApp';
import { commitStroke } from '@/testing/strokes';

const member = buildMember();

const openOfflineActions = async () => {
    const app = await renderApp();
    const drawingId = await app.addOfflineDrawing('Sketch');
    await app.user.longPress(screen.getByText('Sketch'));
    return { ...app, drawingId };
};

const openOnlineActions = async (role: 'owner' | 'editor') => {
    const app = await renderApp('/', { member });
    const { id } = await app.addOnlineDrawing({ title: 'Harbor', role });
    await pressButton('More for Harbor');
    return { ...app, drawingId: id };
};

it('answers a long-press with haptic feedback', async () => {
    const { services } = await openOfflineActions();

    expect(services.haptics.playFeedback).toHaveBeenCalledWith('longPress');
});

describe('rename', () => {
    it('shows the new title in the grid', async () => {
        await openOfflineActions();
        await pressButton('Rename');

        await fillField('Title', '  夕暮れ ');
        await pressButton('Save');

        expect(await screen.findByLabelText('More for 夕暮れ')).toBeOnTheScreen();
    });

    it('refuses an empty title', async () => {
        await openOfflineActions();
        await pressButton('Rename');

        await fillField('Title', ' ');
        await pressButton('Save');

        expect(screen.getByText('Give your drawing a title.')).toBeOnTheScreen();
    });

    it('keeps typed text when the user declines to discard it', async () => {
        await openOfflineActions();
        await pressButton('Rename');
        await fillField('Title', 'Dusk');

        await pressButton('Close');
        await pressButton('Keep editing');

        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dusk');
    });
});

it('duplicates an online drawing as an offline one', async () => {
    await openOnlineActions('editor');

    await pressButton('Duplicate');

    expect(await screen.findByLabelText(/^Copy of Harbor, Offline/)).toBeOnTheScreen();
});

it('opens Export', async () => {
    const { drawingId, getPathname } = await openOfflineActions();

    await pressButton('Export');

    await waitFor(() => expect(getPathname()).toBe(`/drawings/${drawingId}/export`));
});

describe('delete and leave', () => {
    it('deletes after a confirmation', async () => {
        await openOfflineActions();

        await pressButton('Delete');
        await pressButton('Delete');

        expect(await screen.findByText('No drawings yet')).toBeOnTheScreen();
    });

    it('keeps the drawing when the confirmation is cancelled', async () => {
        const { library } = await openOfflineActions();

        await pressButton('Delete');
        await pressButton('Cancel');

        expect(library.state.getState().drawings).toHaveLength(1);
    });

    it('says that deleting an online drawing needs a connection', async () => {
        const { server } = await openOnlineActions('owner');
        await act(() => server.setOnline(false));

        await pressButton('Delete');
        await pressButton('Delete');

        expect(await screen.findByText(/Can’t reach Lineflock/)).toBeOnTheScreen();
    });

    it('offers neither Rename nor Delete for a joined drawing', async () => {
        await openOnlineActions('editor');

        expect(screen.getByRole('button', { name: 'Leave' })).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /^(Rename|Delete)$/ })).toBeNull();
    });

    it('leaves a joined drawing', async () => {
        const { server, drawingId } = await openOnlineActions('editor');
        server.setHandler(
            `DELETE /drawings/${drawingId}/participants/${member.id}`,
            () => undefined,
        );

        await pressButton('Leave');
        await pressButton('Leave');

        expect(await screen.findByText('No drawings yet')).toBeOnTheScreen();
    });
});

describe('offline copy offer', () => {
    const openOffer = async () => {
        const app = await renderApp('/', { member });
        const { id } = await app.addOnlineDrawing({ title: 'Harbor', role: 'editor' });
        await commitStroke(app.library, id);
        await act(() => app.realtime.emitEvent('kicked', { drawingId: id, reason: 'removed' }));
        await pressButton('Keep a copy');
    };

    it('stays on Home when its sheet is closed', async () => {
        await openOffer();

        await pressButton('Close');

        expect(screen.getByText('You were removed from “Harbor”.')).toBeOnTheScreen();
    });

    it('replaces the lost drawing with an offline copy', async () => {
        await openOffer();

        await pressButton('Save as offline copy');

        expect(await screen.findByLabelText(/^Harbor, Offline/)).toBeOnTheScreen();
        expect(screen.queryByText(/You were removed/)).toBeNull();
    });

    it('discards the drawing after a confirmation', async () => {
        await openOffer();

        await pressButton('Discard');
        await pressButton('Discard');

        expect(await screen.findByText('No drawings yet')).toBeOnTheScreen();
    });
});
