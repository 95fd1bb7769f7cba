import { act, screen } from '@testing-library/react-native';

import { createErrorHandler } from '@/testing/fakeHttpServer';
import { fillField, pressButton } from '@/testing/queries';
import {
    bo,
    buildParticipant,
    DRAWING_ID,
    DRAWING_PATH,
    renderSharedDrawing,
    type SharedDrawingOptions,
} from '@/testing/sharedDrawing';
import { advanceTime } from '@/testing/timers';

const PARTICIPANT_PATH = `${DRAWING_PATH}/participants/${bo.id}`;

const renderWithPresentUser = async (options?: SharedDrawingOptions) => {
    const app = await renderSharedDrawing(options);
    const identity = { userId: bo.id, username: bo.username, color: bo.cursorColor };
    const cursor = { x: 100, y: 200, lastSeen: new Date().toISOString(), stroke: null };
    await act(() =>
        app.realtime.emitEvent('presence', [{ drawingId: DRAWING_ID, ...identity, ...cursor }]),
    );
    return app;
};

const openActions = async (options?: SharedDrawingOptions) => {
    const app = await renderWithPresentUser(options);
    await pressButton(/^Participants/);
    await pressButton('More for bo');
    return app;
};

describe('participants sheet', () => {
    it('counts the present users on the chip', async () => {
        await renderWithPresentUser();

        expect(screen.getByRole('button', { name: 'Participants, 2 here now' })).toHaveTextContent(
            '2',
        );
    });

    it('lists an absent participant apart, without Follow', async () => {
        await renderSharedDrawing();

        await pressButton(/^Participants/);

        expect(screen.getByText('Also in this drawing')).toBeOnTheScreen();
        expect(screen.queryByText('Follow')).toBeNull();
    });

    it('follows a present participant', async () => {
        await renderWithPresentUser();
        await pressButton(/^Participants/);

        await pressButton('Follow bo');

        expect(await screen.findByText('Following bo')).toBeOnTheScreen();
    });

    it('stops following', async () => {
        await renderWithPresentUser();
        await pressButton(/^Participants/);
        await pressButton('Follow bo');
        await pressButton(/^Participants/);

        await pressButton('Stop following bo');

        expect(screen.queryByText('Following bo')).toBeNull();
    });

    it('says that presence needs a connection', async () => {
        const { realtime } = await renderSharedDrawing();
        await pressButton(/^Participants/);

        await act(() => realtime.setConnected(false));

        expect(screen.getByText('Connect to see who’s here now.')).toBeOnTheScreen();
    });

    it('stops counting a blocked user as present', async () => {
        await openActions();

        await pressButton('Block bo');
        await pressButton('Block');

        expect(
            await screen.findByRole('button', { name: 'Participants, 1 here now' }),
        ).toBeOnTheScreen();
    });
});

describe('owner’s actions', () => {
    const getViewOnlySwitch = () => screen.getByRole('switch', { name: 'View only' });

    it('are hidden from an editor', async () => {
        await openActions({ drawing: { role: 'editor' } });

        expect(screen.getByText('Report person')).toBeOnTheScreen();
        expect(screen.queryByText(/Remove|View only/)).toBeNull();
    });

    it('make a participant a viewer', async () => {
        const { server, user } = await openActions({
            handlers: { [`PATCH ${PARTICIPANT_PATH}`]: ({ body }) => buildParticipant(bo, body) },
        });

        await user.press(getViewOnlySwitch());
        await advanceTime(0);

        expect(server.getRequests(`PATCH ${PARTICIPANT_PATH}`)[0].body).toEqual({ role: 'viewer' });
        expect(getViewOnlySwitch()).toBeChecked();
    });

    it('restore the switch when the role cannot be saved', async () => {
        const { user } = await openActions({
            handlers: {
                [`PATCH ${PARTICIPANT_PATH}`]: createErrorHandler(503, 'service_unavailable'),
            },
        });

        await user.press(getViewOnlySwitch());

        expect(await screen.findByText(/Lineflock is unavailable/)).toBeOnTheScreen();
        expect(getViewOnlySwitch()).not.toBeChecked();
    });

    it('remove a participant after a confirmation', async () => {
        await openActions({ handlers: { [`DELETE ${PARTICIPANT_PATH}`]: () => undefined } });

        await pressButton('Remove');
        await screen.findByText('Remove bo?');
        await pressButton('Remove');

        expect(await screen.findByText('Removed bo.')).toBeOnTheScreen();
    });

    it('remove nobody when the confirmation is cancelled', async () => {
        const { server } = await openActions();

        await pressButton('Remove');
        await pressButton('Cancel');
        await advanceTime(0);

        expect(server.getRequests(`DELETE ${PARTICIPANT_PATH}`)).toEqual([]);
    });

    it.each([
        [{ operationCount: 5, skippedCount: 0 }, /their changes are undone/],
        [{ operationCount: 0, skippedCount: 0 }, /nothing to undo/],
        [{ operationCount: 5, skippedCount: 2 }, /2 erased items didn’t fit/],
    ])('report a revert with the result %j', async (result, expectedMessage) => {
        await openActions({ handlers: { [`POST ${PARTICIPANT_PATH}/revert`]: () => result } });

        await pressButton('Remove and undo their changes');
        await pressButton('Remove and undo');

        expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    });
});

describe('report sheet', () => {
    const openReport = async () => {
        const app = await openActions({ handlers: { 'POST /reports': () => undefined } });
        await pressButton('Report person');
        await pressButton('Wrecking people’s work');
        return app;
    };

    it('sends the subject, the reason and the trimmed details', async () => {
        const { server } = await openReport();

        await fillField('Details (optional)', ' Erased the sky ');
        await pressButton('Send report');

        await screen.findByText(/We’ll review your report/);
        expect(server.getRequests('POST /reports')[0].body).toEqual({
            subjectType: 'user',
            subjectId: bo.id,
            drawingId: DRAWING_ID,
            reason: 'vandalism',
            details: 'Erased the sky',
        });
    });

    it('keeps the details when sending fails', async () => {
        const { server } = await openReport();
        await act(() => server.setOnline(false));

        await fillField('Details (optional)', 'Erased the sky');
        await pressButton('Send report');

        expect(await screen.findByText(/Can’t reach Lineflock/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Erased the sky');
    });

    it('refuses details that are too long', async () => {
        await openReport();

        await fillField('Details (optional)', 'a'.repeat(1001));

        expect(screen.getByText('1 character too long')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
    });

    it('asks before it discards typed details', async () => {
        await openReport();
        await fillField('Details (optional)', 'Erased the sky');

        await pressButton('Close');

        expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    });
});
