import { COMPACTION_ENTRY_COUNT } from '@/sync/replica/compaction';
import { buildErrorBody } from '@/sync/testing/fakeServer';
import type { TestDevice } from '@/sync/testing/testDevice';
import { createTestWorld, getPaths } from '@/sync/testing/testWorld';

const countRows = (device: TestDevice, rowType: string) =>
    [...device.storage.rows.keys()].filter((key) => key.includes(`/${rowType}/`)).length;

test('a long log is compacted while the drawing stays open', async () => {
    const world = createTestWorld();
    const { device, session } = await world.startOfflineDrawing();

    for (let index = 0; index < COMPACTION_ENTRY_COUNT + 10; index++) {
        world.addPath(session);
        await world.clock.advanceTime(0);
    }

    expect(countRows(device, 'log')).toBe(10);
});

test('closing leaves only the current manifest and chunk', async () => {
    const world = createTestWorld();
    const { device, session } = await world.startOfflineDrawing([world.buildPath()]);

    world.addPath(session);
    session.close();
    await world.clock.advanceTime(0);

    expect([countRows(device, 'log'), countRows(device, 'snapshot')]).toEqual([0, 2]);
});

test('edits that are made during a compaction survive it', async () => {
    const world = createTestWorld();
    const { device, drawingId, session } = await world.startOfflineDrawing();
    device.disk.getDelayMs = () => 100;
    const paths = world.addPaths(session, COMPACTION_ENTRY_COUNT);
    for (const { id } of paths.slice(0, 20)) {
        await world.clock.advanceTime(30);
        world.commitEdits(session, [{ type: 'delete', pathId: id }]);
    }
    await world.clock.advanceTime(1_000);
    device.disk.getDelayMs = () => 0;

    device.restart();

    expect(getPaths(await device.openDrawing(drawingId))).toEqual(paths.slice(20));
});

test.each([1, 2, 3, 4])(
    'a kill after write %i of a compaction loses nothing',
    async (killIndex) => {
        const world = createTestWorld();
        const { device, drawingId, session } = await world.startOfflineDrawing([world.buildPath()]);
        world.addPaths(session, 3);
        await session.waitUntilPersisted();
        const expected = getPaths(session);
        device.killAfterWrites(killIndex);
        session.close();
        await world.clock.advanceTime(0);

        device.restart();

        expect(getPaths(await device.openDrawing(drawingId))).toEqual(expected);
    },
);

test('pending and failed operations survive a compaction', async () => {
    const world = createTestWorld();
    const { drawingId, ada, adaSession } = await world.startSharedDrawing();
    world.addPath(adaSession);
    const rejected = world.addPath(adaSession);
    world.server.options.getRejection = ({ pathId }) =>
        pathId === rejected.id ? buildErrorBody(409, 'path_limit_exceeded') : null;
    await world.clock.advanceTime(0);
    await ada.setOnline(false);
    world.addPaths(adaSession, 2);
    adaSession.close();
    await world.clock.advanceTime(0);

    ada.restart();
    const session = await ada.openDrawing(drawingId);

    expect(countRows(ada, 'snapshot')).toBe(2);
    expect(session.status.getState()).toMatchObject({
        pendingCount: 2,
        failedCount: 1,
        failureCode: 'path_limit_exceeded',
    });
});
