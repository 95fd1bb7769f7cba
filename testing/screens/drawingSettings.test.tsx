import { act, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { buildMember } from '@/testing/builders';
import { fillField, pressButton } from '@/testing/queries';
import { startApp } from '@/testing/renderApp';
import {
    bo,
    buildPage,
    buildParticipant,
    DRAWING_ID,
    DRAWING_PATH,
    renderSharedDrawing,
    type SharedDrawingOptions,
} from '@/testing/sharedDrawing';
import { advanceTime } from '@/testing/timers';

const UPDATE_ROUTE = `PATCH ${DRAWING_PATH}`;
const PARTICIPANTS_ROUTE = `GET ${DRAWING_PATH}/participants`;

const renderSettings = async (options?: SharedDrawingOptions) => {
    const app = await renderSharedDrawing({ url: `${DRAWING_PATH}/settings`, ...options });
    app.server.setHandler(UPDATE_ROUTE, ({ body }) => ({ ...app.drawing, ...body }));
    return app;
};

const renderFormerParticipants = (participants: Schemas['Participant'][]) =>
    renderSettings({
        handlers: {
            [PARTICIPANTS_ROUTE]: ({ query }) =>
                buildPage(query.includeFormer === 'true' ? participants : []),
        },
    });

const findOption = (name: string) => screen.findByRole('radio', { name });

describe('drawing', () => {
    it('is renamed even offline', async () => {
        await renderSettings({ isOnline: false });

        await pressButton('Harbor');
        await fillField('Title', 'Pier');
        await pressButton('Save');

        expect(await screen.findByRole('button', { name: 'Pier' })).toBeOnTheScreen();
    });

    it('is deleted after a confirmation, which leads to Home', async () => {
        const app = await renderSettings({
            handlers: { [`DELETE ${DRAWING_PATH}`]: () => undefined },
        });

        await pressButton('Delete drawing');
        await pressButton('Delete');

        expect(await screen.findByText('No drawings yet')).toBeOnTheScreen();
        expect(app.server.getRequests(`DELETE ${DRAWING_PATH}`)).toHaveLength(1);
    });

    it('has no settings for an editor', async () => {
        await renderSettings({ drawing: { role: 'editor' } });

        expect(screen.getByText(/Only the owner/)).toBeOnTheScreen();
        expect(screen.queryByText('Delete drawing')).toBeNull();
    });

    it('has no sharing settings when it is an offline drawing', async () => {
        const app = await startApp();

        await app.renderUrl(`/drawings/${await app.addOfflineDrawing()}/settings`);

        expect(await screen.findByText(/only on your phone/)).toBeOnTheScreen();
        expect(screen.queryByText('Visibility')).toBeNull();
    });

    it('says that the sharing settings need a connection', async () => {
        await renderSettings({ isOnline: false });

        await advanceTime(2000);

        expect(screen.getByText('No connection')).toBeOnTheScreen();
    });
});

describe('visibility', () => {
    it('warns about chat and history before it publishes', async () => {
        const { server, user } = await renderSettings();

        await user.press(await findOption('Community'));

        expect(screen.getByText(/can see its chat and history/)).toBeOnTheScreen();
        expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
    });

    it('publishes after the confirmation', async () => {
        const { user } = await renderSettings();

        await user.press(await findOption('Community'));
        await pressButton('Share with Community');

        expect(
            await screen.findByRole('radio', { name: 'Community', checked: true }),
        ).toBeOnTheScreen();
    });

    it('shows the new code after going private', async () => {
        const { server, user, drawing } = await renderSettings({
            drawing: { visibility: 'community' },
        });
        server.setHandler(UPDATE_ROUTE, ({ body }) => ({
            ...drawing,
            ...body,
            joinCode: 'NEW234',
        }));

        await user.press(await findOption('Private'));
        await pressButton('Make private');

        expect(await screen.findByText('NEW234')).toBeOnTheScreen();
    });

    it('stays unchanged and says why when saving fails', async () => {
        const { server, user } = await renderSettings();
        await user.press(await findOption('Community'));
        await act(() => server.setOnline(false));

        await pressButton('Share with Community');

        expect(await screen.findByText(/Can’t reach Lineflock/)).toBeOnTheScreen();
        expect(await findOption('Private')).toBeChecked();
    });
});

describe('joining', () => {
    it('replaces the code after a confirmation', async () => {
        const { server, drawing } = await renderSettings();
        server.setHandler(`POST ${DRAWING_PATH}/join-code`, () => ({
            ...drawing,
            joinCode: 'NEW234',
        }));

        await pressButton('Get a new code');
        await pressButton('Replace code');

        expect(await screen.findByText('NEW234')).toBeOnTheScreen();
    });

    it('lets newcomers start as viewers', async () => {
        const { server, user } = await renderSettings();

        await user.press(await screen.findByRole('switch', { name: 'Newcomers start as viewers' }));

        await waitFor(() =>
            expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({ newcomerRole: 'viewer' }),
        );
    });
});

describe('participants', () => {
    it('include someone who joins while the screen is open', async () => {
        const { server, realtime } = await renderSettings();
        const newcomer = buildParticipant(buildMember({ username: 'cy' }));
        server.setHandler(PARTICIPANTS_ROUTE, () => buildPage([newcomer]));

        await act(() => realtime.emitEvent('drawing:updated', { drawingId: DRAWING_ID }));

        expect(await screen.findByText('cy')).toBeOnTheScreen();
    });

    it('offer the revert for someone who left', async () => {
        await renderFormerParticipants([buildParticipant(bo, { status: 'left' })]);

        await pressButton('bo');

        expect(screen.getByText('Remove and undo their changes')).toBeOnTheScreen();
    });

    it('offer no second removal for someone who was removed', async () => {
        await renderFormerParticipants([buildParticipant(bo, { status: 'removed' })]);

        await pressButton('bo');

        expect(screen.getByText('Undo their changes')).toBeOnTheScreen();
        expect(screen.queryByText('Remove')).toBeNull();
    });

    it('offer only the revert for a deleted account', async () => {
        const overrides = { username: 'Deleted user', isAccountDeleted: true };
        await renderFormerParticipants([buildParticipant(bo, { status: 'left', ...overrides })]);

        await pressButton('Deleted user');

        expect(screen.getByText('Undo their changes')).toBeOnTheScreen();
        expect(screen.queryByText(/^(Block|Report)/)).toBeNull();
    });

    it('reveal a long list of former participants in pages', async () => {
        await renderFormerParticipants(
            Array.from({ length: 25 }, () => buildParticipant(buildMember(), { status: 'left' })),
        );
        expect(await screen.findAllByText('Left')).toHaveLength(20);

        await pressButton('Show more');

        expect(screen.getAllByText('Left')).toHaveLength(25);
    });
});
