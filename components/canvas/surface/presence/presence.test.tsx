import { fireEvent, screen } from '@testing-library/react-native';

import { PRESENCE_EXPIRY_MS } from '@/sync/presence/presenceReceiver';
import type { PresenceEntry } from '@/sync/protocol/types';
import { advanceTime } from '@/testing/timers';

import { readAnimatedStyle } from '@/components/canvas/surface/testing/nativeTree';
import {
    readInk,
    renderSurface,
    runAction,
    settleSurface,
} from '@/components/canvas/surface/testing/renderSurface';
import {
    movePointers,
    pressFingers,
    releasePointers,
} from '@/components/canvas/surface/testing/touches';

const ADA = {
    drawingId: 'drawing',
    userId: 'ada-id',
    username: 'ada',
    color: '#E03131',
    lastSeen: '',
};

/** Renders a surface on which ada's cursor is at `x`, level with the centre of the screen. */
const renderRoom = async (initialX: number) => {
    const surface = await renderSurface();
    const moveAda = (x: number, stroke: PresenceEntry['stroke'] = null) =>
        surface.receiver.receiveEntries([{ ...ADA, x, y: 422, stroke }]);
    await runAction(() => moveAda(initialX));
    return { ...surface, moveAda };
};

describe('another user', () => {
    test('has a labelled cursor that glides between updates', async () => {
        const { moveAda } = await renderRoom(195);
        const getOffset = () =>
            (
                readAnimatedStyle(screen.getByText('ada').parent!.parent!).transform as {
                    translateX: number;
                }[]
            )[0].translateX;

        await runAction(() => moveAda(295), 60);
        expect(getOffset()).toBeGreaterThan(0);
        expect(getOffset()).toBeLessThan(100);

        await settleSurface();
        expect(getOffset()).toBe(100);
    });

    test('has a label that stays on the screen near its right side', async () => {
        await renderRoom(370);
        const label = screen.getByText('ada').parent!;

        await fireEvent(label, 'layout', { nativeEvent: { layout: { width: 150 } } });
        await settleSurface();

        expect(readAnimatedStyle(label).transform).toEqual([{ translateX: -130 }]);
    });

    test('disappears after falling silent', async () => {
        await renderRoom(195);

        await advanceTime(PRESENCE_EXPIRY_MS);

        expect(screen.queryByText('ada')).toBeNull();
    });

    test('shows a stroke while drawing it', async () => {
        const { moveAda } = await renderRoom(100);
        const style = { strokeColor: '#000000', strokeWidth: 4, opacity: 1 };

        await runAction(() =>
            moveAda(150, { ...style, pathId: 'path', startIndex: 0, points: [100, 422, 150, 422] }),
        );

        expect(readInk().rendered).toEqual(['M3 3L53 3']);
    });

    test('has an edge marker while offscreen, which jumps to the cursor', async () => {
        const { getView } = await renderRoom(9000);

        await fireEvent.press(screen.getByLabelText('Jump to ada'));
        await settleSurface();

        expect(getView().x).toBe(9000);
        expect(screen.queryByLabelText('Jump to ada')).toBeNull();
    });
});

test('every user of a full room gets a cursor from one update', async () => {
    const { receiver } = await renderSurface();
    const entries = Array.from({ length: 49 }, (_, index) => ({
        ...ADA,
        userId: `user-${index}`,
        x: index * 5,
        y: 300,
        stroke: null,
    }));

    await runAction(() => receiver.receiveEntries(entries));

    expect(screen.getAllByText('ada')).toHaveLength(49);
});

describe('following', () => {
    const followAda = async () => {
        const room = await renderRoom(9000);
        await runAction(() => room.getCamera().followUser(ADA.userId));
        return room;
    };

    test('keeps the cursor on the screen', async () => {
        const { moveAda, getView } = await followAda();

        await runAction(() => moveAda(9500));

        expect(Math.abs(getView().x - 9500)).toBeLessThan(195);
    });

    test('ends when this user touches the canvas', async () => {
        const { moveAda, getView } = await followAda();

        await runAction(() => pressFingers([100, 100]));
        await runAction(() => moveAda(9500));

        expect(getView().x).toBe(9000);
    });

    test('ends when the other user leaves', async () => {
        const { getCamera, receiver } = await followAda();

        await runAction(receiver.clearPresence);

        expect(getCamera().followedUserId.getState()).toBeNull();
    });
});

describe('this user', () => {
    test('sends the centre of the view as the cursor while only watching', async () => {
        const { session } = await renderSurface();

        expect(session.presence.moveCursor).toHaveBeenLastCalledWith({ x: 195, y: 422 });
    });

    test('sends a pen stroke under the id of its committed path', async () => {
        const {
            session: { presence },
            document,
        } = await renderSurface();

        await runAction(() => {
            pressFingers([20, 50]);
            movePointers([60, 50]);
            releasePointers([60, 50]);
        });

        const [{ id: pathId }] = document.getPaths();
        expect(presence.startStroke.mock.calls).toMatchObject([[{ pathId }]]);
        expect(presence.extendStroke.mock.calls.flat()).toEqual([
            { x: 20, y: 50 },
            { x: 60, y: 50 },
        ]);
        expect(presence.endStroke).toHaveBeenCalledTimes(1);
    });

    test('stops sending on leaving the canvas', async () => {
        const { session } = await renderSurface();

        await screen.unmount();

        expect(session.presence.stopSending).toHaveBeenCalled();
    });
});
