import { ENDED_PREVIEW_EXPIRY_MS, PRESENCE_EXPIRY_MS } from '@/sync/presence/presenceReceiver';
import { PRESENCE_THROTTLE_MS } from '@/sync/presence/presenceSender';
import type { PresenceUpdate } from '@/sync/protocol/types';
import { createTestWorld, getDocument } from '@/sync/testing/testWorld';

const startRoom = async () => {
    const world = createTestWorld();
    const shared = await world.startSharedDrawing();
    return {
        world,
        ...shared,
        sender: shared.adaSession.presence,
        getUsers: shared.benSession.presence.users.getState,
        getPreviews: shared.benSession.presence.strokePreviews.getState,
        getUpdates: () => shared.ada.network.getRequests<PresenceUpdate>('presence'),
    };
};

describe('a cursor', () => {
    test('is shown to the others with its name and colour, and not to its owner', async () => {
        const { world, sender, getUsers } = await startRoom();

        sender.moveCursor({ x: 10, y: 20 });
        await world.clock.advanceTime(0);

        expect(getUsers()).toEqual([
            { userId: 'ada', username: 'ada', color: '#D6336C', x: 10, y: 20 },
        ]);
        expect(sender.users.getState()).toEqual([]);
    });

    test('is sent ten times a second, ending with its last position', async () => {
        const { world, sender, getUpdates } = await startRoom();

        for (let x = 1; x <= 99; x++) {
            sender.moveCursor({ x, y: 0 });
            await world.clock.advanceTime(10);
        }
        expect(getUpdates()).toHaveLength(10);

        await world.clock.advanceTime(PRESENCE_THROTTLE_MS);
        expect(getUpdates().at(-1)?.x).toBe(99);
    });

    test('stays listed, as the same object, while its user only watches', async () => {
        const { world, sender, getUsers } = await startRoom();
        sender.moveCursor({ x: 10, y: 20 });
        await world.clock.advanceTime(0);
        const users = getUsers();

        await world.clock.advanceTime(4 * PRESENCE_EXPIRY_MS);

        expect(getUsers()).toBe(users);
    });

    test('disappears after 15 seconds of silence', async () => {
        const { world, sender, getUsers } = await startRoom();
        sender.moveCursor({ x: 10, y: 20 });
        sender.stopSending();

        await world.clock.advanceTime(PRESENCE_EXPIRY_MS - 1);
        expect(getUsers()).toHaveLength(1);
        await world.clock.advanceTime(1);
        expect(getUsers()).toEqual([]);
    });

    test('is not queued while offline', async () => {
        const { world, ada, sender, getUpdates } = await startRoom();
        await ada.setOnline(false);
        sender.moveCursor({ x: 1, y: 1 });
        await world.clock.advanceTime(20_000);
        sender.moveCursor({ x: 2, y: 2 });

        await ada.setOnline(true);

        expect(getUpdates()).toMatchObject([{ x: 2, y: 2 }]);
    });
});

describe('a stroke preview', () => {
    const startStroke = async (pointCount = 3) => {
        const room = await startRoom();
        const path = room.world.buildPath({
            layerId: getDocument(room.adaSession).getLayers()[0].id,
        });
        room.sender.startStroke({ ...path, pathId: path.id });
        for (let index = 0; index < pointCount; index++)
            room.sender.extendStroke({ x: index, y: 9 });
        await room.world.clock.advanceTime(5 * PRESENCE_THROTTLE_MS);
        return { ...room, path };
    };

    test('holds every point so far', async () => {
        const { path, getPreviews } = await startStroke();

        expect(getPreviews()).toMatchObject([
            { userId: 'ada', pathId: path.id, points: [0, 9, 1, 9, 2, 9] },
        ]);
    });

    test('travels in updates of at most 128 new points', async () => {
        const { getUpdates } = await startStroke(300);

        const ranges = getUpdates().map(({ stroke }) => [
            stroke!.startIndex,
            stroke!.points.length / 2,
        ]);

        expect(ranges).toEqual([
            [0, 1],
            [1, 128],
            [129, 128],
            [257, 43],
        ]);
    });

    test('lasts exactly until the committed path arrives, however slow that is', async () => {
        const { world, ada, adaSession, benSession, sender, path, getPreviews } =
            await startStroke();
        ada.conditions.getDelays = ({ name }) => [name === 'op' ? 6_000 : 0];

        sender.endStroke();
        world.commitEdits(adaSession, [{ type: 'add', path }]);
        while (!getDocument(benSession).getPath(path.id)) {
            expect(getPreviews()).toHaveLength(1);
            await world.clock.advanceTime(50);
        }

        expect(getPreviews()).toEqual([]);
    });

    test('disappears when the stroke is cancelled', async () => {
        const { world, sender, getPreviews } = await startStroke();

        sender.endStroke();
        await world.clock.advanceTime(ENDED_PREVIEW_EXPIRY_MS);

        expect(getPreviews()).toEqual([]);
    });

    test('disappears when its author has gone', async () => {
        const { world, ada, getPreviews } = await startStroke();

        ada.kill();
        await world.clock.advanceTime(PRESENCE_EXPIRY_MS);

        expect(getPreviews()).toEqual([]);
    });

    test('vanishes with the cursor when its author is blocked', async () => {
        const { world, ben, sender, getUsers, getPreviews } = await startStroke();

        ben.library.setBlockedUserIds(['ada']);
        sender.extendStroke({ x: 5, y: 5 });
        await world.clock.advanceTime(PRESENCE_THROTTLE_MS);

        expect([getUsers(), getPreviews()]).toEqual([[], []]);
    });
});
