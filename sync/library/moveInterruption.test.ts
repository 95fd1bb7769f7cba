import { MOVE_RESUME_DELAY_MS } from '@/sync/library/moveOnline';
import { MoveCancelledError } from '@/sync/library/moveTransfer';
import { ServerError } from '@/sync/serverError';
import { buildErrorBody } from '@/sync/testing/fakeServer';
import { createOriginal, FREE_PLAN, PATH_COUNT } from '@/sync/testing/moveOriginal';
import { createTestWorld, getContent, getPaths } from '@/sync/testing/testWorld';

/** Starts a move and loses the connection after its first batch. */
const interruptMove = async (pathCount?: number) => {
    const { world, device, drawingId, session } = await createOriginal(pathCount);
    device.conditions.getDelays = ({ name }) => [name === 'op' ? 100 : 0];
    device.library.moveOnline(drawingId, FREE_PLAN).catch(() => {});
    await world.clock.advanceTime(250);
    await device.setOnline(false);
    await world.clock.advanceTime(250);
    device.conditions.getDelays = () => [0];
    const [targetId] = world.server.drawings.keys();
    return { world, device, drawingId, session, targetId };
};

describe('an interrupted move', () => {
    test('shows its progress on the original, and hides the target', async () => {
        const { device, drawingId } = await interruptMove();

        expect(device.getSummaries()).toMatchObject([
            { id: drawingId, move: { progress: 0.4, isRunning: false } },
        ]);
    });

    test('keeps the original read-only', async () => {
        const { world, session } = await interruptMove();

        world.addPath(session);

        expect(session.status.getState().readOnlyReason).toBe('movingOnline');
        expect(getPaths(session)).toHaveLength(PATH_COUNT);
    });

    test('sends only the remaining paths when the connection returns', async () => {
        const { world, device, targetId } = await interruptMove();
        device.restart();

        await device.setOnline(true);

        expect(device.network.getRequests('op').flat()).toHaveLength(300);
        expect(world.getLog(targetId)).toHaveLength(PATH_COUNT);
    });

    test('resumes by itself after a temporary server error', async () => {
        const { world, device, drawingId } = await createOriginal();
        world.server.options.getRejection = () => buildErrorBody(503, 'service_unavailable');
        await expect(device.library.moveOnline(drawingId, FREE_PLAN)).rejects.toThrow(ServerError);

        world.server.options.getRejection = () => null;
        await world.clock.advanceTime(2 * MOVE_RESUME_DELAY_MS);

        expect(device.getSummaries()).toMatchObject([{ mode: 'online' }]);
    });

    test('skips no path when its chunks then load in another order', async () => {
        const { world, device, session, targetId } = await interruptMove(2_000);
        session.saveView({ x: 99_000, y: 99_000, zoom: 1, rotationDeg: 0 });
        await session.waitUntilPersisted();
        device.restart();

        await device.setOnline(true);

        expect(world.getLog(targetId)).toHaveLength(2_000);
    });

    test('starts over when the server has lost its first batch', async () => {
        const { world, device, targetId } = await interruptMove();
        world.server.restoreBackup(targetId, 50);

        await device.setOnline(true);

        expect(world.getServerContent(targetId).paths).toHaveLength(PATH_COUNT);
    });

    test('uploads an image again that the server has removed meanwhile', async () => {
        const world = createTestWorld();
        const { device, drawingId, session } = await world.startOfflineDrawing([], 'ada');
        await world.addImage(device, session, 'sunset');
        device.conditions.getDelays = ({ name }) => (name === 'op' ? [] : [0]);
        void device.library.moveOnline(drawingId, FREE_PLAN);
        await world.clock.advanceTime(0);
        const [target] = world.server.drawings.values();
        target.images.clear();

        device.conditions.getDelays = () => [0];
        device.restart();
        await world.clock.advanceTime(0);

        const [{ imageUrl }] = world.getServerContent(target.id).paths;
        expect(target.images.get(imageUrl!)).toBe('sunset');
    });

    test('keeps the URL of an image after a kill during a slow write', async () => {
        const world = createTestWorld();
        const { device, drawingId, session } = await world.startOfflineDrawing([], 'ada');
        await world.addImage(device, session);
        device.conditions.getDelays = ({ name }) => [name === 'uploadImage' ? 100 : 0];
        void device.library.moveOnline(drawingId, FREE_PLAN);
        await world.clock.advanceTime(0);
        device.disk.getDelayMs = () => 1_000;
        await world.clock.advanceTime(200);

        device.disk.getDelayMs = () => 0;
        device.restart();
        await world.clock.advanceTime(200);

        const [targetId] = world.server.drawings.keys();
        expect(getContent(await device.openDrawing(targetId))).toEqual(
            world.getServerContent(targetId),
        );
    });

    test('is cancelled when its account is deleted', async () => {
        const { device, session } = await interruptMove();
        await device.library.setCurrentUser(null);

        await device.library.removeUserData('ada');

        expect(session.status.getState().readOnlyReason).toBeNull();
    });

    test('ends with each path on the server once, after a kill at any write', async () => {
        for (let killIndex = 1, wasKilled = true; wasKilled; killIndex++) {
            const { world, device, drawingId, session } = await createOriginal();
            await world.addImage(device, session);
            await session.waitUntilPersisted();
            device.killAfterWrites(killIndex);
            void device.library.moveOnline(drawingId, FREE_PLAN);
            await world.clock.advanceTime(0);
            wasKilled = !device.isAlive();

            device.restart();
            await world.clock.advanceTime(1_000);

            const [targetId, ...otherIds] = world.server.drawings.keys();
            expect(otherIds).toEqual([]);
            expect(device.getSummaries()).toMatchObject([{ id: targetId }]);
            expect(world.getLog(targetId)).toHaveLength(PATH_COUNT + 1);
            expect(getContent(await device.openDrawing(targetId))).toEqual(
                world.getServerContent(targetId),
            );
        }
    }, 60_000);
});

describe('a cancelled move', () => {
    test('makes the original editable with no connection', async () => {
        const { device, drawingId, session } = await interruptMove();

        await device.library.cancelMoveOnline(drawingId);

        expect(session.status.getState().readOnlyReason).toBeNull();
    });

    test('has its target deleted when the connection returns', async () => {
        const { world, device, drawingId } = await interruptMove();
        await device.library.cancelMoveOnline(drawingId);

        await device.setOnline(true);

        expect(world.server.drawings.size).toBe(0);
        expect(device.getSummaries()).toMatchObject([{ id: drawingId, move: null }]);
    });

    test('is not started again by a resumption that was still loading the original', async () => {
        const { world, device, drawingId, session } = await interruptMove();
        session.close();
        await world.clock.advanceTime(0);
        device.disk.getDelayMs = () => 100;
        await device.setOnline(true);

        void device.library.cancelMoveOnline(drawingId);
        await world.clock.advanceTime(10_000);

        expect(device.getSummaries()).toMatchObject([{ id: drawingId, mode: 'offline' }]);
        expect(world.server.drawings.size).toBe(0);
    });

    test('rejects the running moveOnline and keeps the original', async () => {
        const { world, device, drawingId, session } = await createOriginal();
        device.conditions.getDelays = () => [100];
        const outcome = device.library.moveOnline(drawingId, FREE_PLAN).catch((error) => error);
        await world.clock.advanceTime(50);

        await device.library.cancelMoveOnline(drawingId);
        await world.clock.advanceTime(2_000);

        expect(await outcome).toBeInstanceOf(MoveCancelledError);
        expect(getPaths(session)).toHaveLength(PATH_COUNT);
        expect(world.server.drawings.size).toBe(0);
    });
});
