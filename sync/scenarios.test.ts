import { REQUEST_TIMEOUT_MS } from '@/sync/testing/fakeNetwork';
import { buildErrorBody } from '@/sync/testing/fakeServer';
import { createTestWorld, getPaths, sortById } from '@/sync/testing/testWorld';

test('every stroke arrives once through a failed write, a lost acknowledgement and a restart', async () => {
    const world = createTestWorld();
    const { server, clock } = world;
    const { drawingId, ada, adaSession, benSession } = await world.startSharedDrawing();

    server.options.getRejection = () => buildErrorBody(503, 'service_unavailable');
    const paths = [world.addPath(adaSession)];
    await clock.advanceTime(100);
    server.options.getRejection = () => null;

    ada.conditions.getDelays = ({ kind }) => (kind === 'request' ? [0] : []);
    paths.push(world.addPath(adaSession));
    await clock.advanceTime(REQUEST_TIMEOUT_MS);
    ada.conditions.getDelays = () => [0];

    server.sockets.forEach((socket) => socket.close());
    paths.push(world.addPath(adaSession));
    await clock.advanceTime(REQUEST_TIMEOUT_MS);

    expect(world.getLog(drawingId).map(({ pathId }) => pathId)).toEqual(paths.map(({ id }) => id));
    expect(getPaths(adaSession)).toEqual(sortById(paths));
    expect(getPaths(benSession)).toEqual(sortById(paths));
});

test('a 10 MB drawing with 5,000 queued edits reopens after a force-quit', async () => {
    const world = createTestWorld();
    const device = await world.addDevice('ada');
    const drawingId = await world.createOnlineDrawing(device);
    const session = await device.openDrawing(drawingId);
    const [template] = world.addPaths(session, 1, 130);
    const addCopy = () =>
        world.commitEdits(session, [
            { type: 'add', path: { ...template, id: world.generateId() } },
        ]);
    for (let index = 0; index < 1_000; index++) addCopy();
    await world.clock.advanceTime(0);
    await device.setOnline(false);
    for (let index = 0; index < 5_000; index++) {
        addCopy();
        await session.waitUntilPersisted();
    }
    const expected = JSON.stringify(getPaths(session));
    expect([...device.storage.rows.values()].join('').length).toBeGreaterThan(10_000_000);

    device.restart();
    const reopenedSession = await device.openDrawing(drawingId);

    expect(JSON.stringify(getPaths(reopenedSession)) === expected).toBe(true);
    expect(reopenedSession.status.getState().pendingCount).toBe(5_000);
}, 120_000);
