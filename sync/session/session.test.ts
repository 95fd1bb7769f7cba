import { createTestWorld, getDocument, getPaths } from '@/sync/testing/testWorld';

const VIEW = { x: 10, y: 20, zoom: 2, rotationDeg: 45 };

test('sessions of one drawing share its document', async () => {
    const { device, drawingId, session } = await createTestWorld().startOfflineDrawing();

    const secondSession = device.library.openDrawing(drawingId);

    expect(getDocument(secondSession)).toBe(getDocument(session));
});

test('closing one session twice leaves the other one open', async () => {
    const world = createTestWorld();
    const { device, drawingId, session } = await world.startOfflineDrawing();
    const secondSession = device.library.openDrawing(drawingId);

    secondSession.close();
    secondSession.close();
    await world.clock.advanceTime(0);

    expect(session.status.getState().phase).toBe('ready');
});

test('a drawing that is reopened while it closes accepts edits', async () => {
    const world = createTestWorld();
    const { device, drawingId, session } = await world.startOfflineDrawing();
    device.disk.getDelayMs = () => 50;
    world.addPath(session);
    session.close();
    await world.clock.advanceTime(60);

    const nextSession = device.library.openDrawing(drawingId);
    await world.clock.advanceTime(1_000);
    world.addPath(nextSession);

    expect(getPaths(nextSession)).toHaveLength(2);
});

test('an unknown drawing is missing', async () => {
    const device = await createTestWorld().addDevice();

    const session = await device.openDrawing('unknown');

    expect(session.status.getState().phase).toBe('missing');
    await expect(session.waitUntilLoaded()).rejects.toThrow('missing');
});

test('a stroke in an offline drawing does not notify the status subscribers', async () => {
    const world = createTestWorld();
    const { session } = await world.startOfflineDrawing();
    const listener = jest.fn();
    session.status.subscribe(listener);

    world.addPath(session);
    await session.waitUntilPersisted();

    expect(listener).not.toHaveBeenCalled();
});

describe('the saved view', () => {
    test('survives a restart', async () => {
        const { device, drawingId, session } = await createTestWorld().startOfflineDrawing();
        session.saveView(VIEW);
        await session.waitUntilPersisted();

        device.restart();

        expect((await device.openDrawing(drawingId)).getSavedView()).toEqual(VIEW);
    });

    test('belongs to one user', async () => {
        const { device, session } = await createTestWorld().startOfflineDrawing([], 'ada');
        session.saveView(VIEW);

        await device.library.setCurrentUser({ id: 'ben', token: 'ben' });

        expect(session.getSavedView()).toBeNull();
    });

    test('is never sent', async () => {
        const world = createTestWorld();
        const { ada, adaSession } = await world.startSharedDrawing();

        adaSession.saveView(VIEW);
        await world.clock.advanceTime(10_000);

        expect(ada.network.getRequests('op')).toEqual([]);
        expect(ada.network.getRequests('updateDrawing')).toEqual([]);
    });
});
