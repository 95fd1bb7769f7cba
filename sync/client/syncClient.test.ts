import { updatePathRecord } from '@/engine/document/paths';
import { GAP_FETCH_DELAY_MS, HEAD_CHECK_INTERVAL_MS } from '@/sync/client/syncClient';
import { RECONNECT_DELAY_MS } from '@/sync/testing/fakeNetwork';
import { createTestWorld, getContent, getPaths } from '@/sync/testing/testWorld';

describe('following the log', () => {
    test('applies reordered broadcasts in sequence order, without a fetch', async () => {
        const world = createTestWorld();
        const { ben, adaSession, benSession } = await world.startSharedDrawing();
        const delays = [GAP_FETCH_DELAY_MS / 2, 0];
        ben.conditions.getDelays = ({ name }) => (name === 'op:applied' ? [delays.shift()!] : [0]);

        const path = world.addPath(adaSession);
        await world.clock.advanceTime(0);
        world.commitEdits(adaSession, [{ type: 'update', path: updatePathRecord(path, { z: 7 }) }]);
        await world.clock.advanceTime(1_000);

        expect(getPaths(benSession)).toMatchObject([{ z: 7 }]);
        expect(ben.network.getRequests('getOperations')).toEqual([]);
    });

    test('fetches the gap that a lost broadcast leaves', async () => {
        const world = createTestWorld();
        const { ben, adaSession, benSession } = await world.startSharedDrawing();
        ben.conditions.getDelays = () => [];
        world.addPath(adaSession);
        await world.clock.advanceTime(0);

        ben.conditions.getDelays = () => [0];
        world.addPath(adaSession);
        await world.clock.advanceTime(GAP_FETCH_DELAY_MS);

        expect(getPaths(benSession)).toHaveLength(2);
    });

    test('finds a lost last broadcast with the head check', async () => {
        const world = createTestWorld();
        const { ben, adaSession, benSession } = await world.startSharedDrawing();
        ben.conditions.getDelays = ({ kind }) => (kind === 'event' ? [] : [0]);

        const path = world.addPath(adaSession);
        await world.clock.advanceTime(HEAD_CHECK_INTERVAL_MS);

        expect(getPaths(benSession)).toEqual([path]);
    });

    test('shows a pending edit on top of a later confirmed one', async () => {
        const world = createTestWorld();
        const { ben, adaSession, benSession } = await world.startSharedDrawing();
        const path = world.addPath(adaSession);
        await world.clock.advanceTime(0);
        ben.conditions.getDelays = ({ name }) => (name === 'op' ? [] : [0]);

        world.commitEdits(benSession, [{ type: 'update', path: updatePathRecord(path, { z: 7 }) }]);
        world.commitEdits(adaSession, [{ type: 'delete', pathId: path.id }]);
        await world.clock.advanceTime(0);

        expect(getPaths(benSession)).toMatchObject([{ z: 7 }]);
    });

    test('makes no request for a closed drawing with an empty queue', async () => {
        const world = createTestWorld();
        const { drawingId, ben, benSession } = await world.startSharedDrawing();

        benSession.close();
        await world.clock.advanceTime(10 * HEAD_CHECK_INTERVAL_MS);

        expect(ben.network.getRequests('drawing:leave')).toEqual([{ drawingId }]);
        expect(ben.network.getRequests('drawing:head')).toEqual([]);
    });

    test('leaves the room when the drawing closes before the join is acknowledged', async () => {
        const world = createTestWorld();
        const ada = await world.addDevice('ada');
        const drawingId = await world.createOnlineDrawing(ada);
        ada.conditions.getDelays = ({ kind }) => [kind === 'response' ? 100 : 0];

        (await ada.openDrawing(drawingId)).close();
        await world.clock.advanceTime(1_000);

        expect([...world.server.sockets].flatMap(({ rooms }) => [...rooms])).toEqual([]);
    });

    test('fetches only what a long-unseen drawing lacks, with progress', async () => {
        const world = createTestWorld();
        const { drawingId, ben, adaSession, benSession } = await world.startSharedDrawing();
        world.addPaths(adaSession, 50);
        await world.clock.advanceTime(0);
        benSession.close();
        await world.clock.advanceTime(0);
        world.addPaths(adaSession, 400);
        await world.clock.advanceTime(0);

        const { status } = ben.library.openDrawing(drawingId);
        const progressValues = new Set();
        status.subscribe(() => progressValues.add(status.getState().progress));
        await world.clock.advanceTime(0);

        const expectedRequests = [50, 150, 250, 350].map((since) => [drawingId, since]);
        expect(ben.network.getRequests('getOperations')).toEqual(expectedRequests);
        expect([...progressValues]).toEqual(expect.arrayContaining([0.5, 0.75, null]));
    });
});

describe('the first download', () => {
    /** Cleo has joined a drawing of four pages. Each of her page requests takes 200 ms. */
    const joinLargeDrawing = async () => {
        const world = createTestWorld();
        const shared = await world.startSharedDrawing();
        const paths = world.addPaths(shared.adaSession, 400);
        const cleo = await world.addDevice('cleo');
        await world.joinDrawing(cleo, shared.drawingId);
        cleo.conditions.getDelays = ({ name }) => (name === 'getPaths' ? [100] : [0]);
        return { world, ...shared, cleo, paths };
    };

    test('reports its progress', async () => {
        const { world, drawingId, cleo } = await joinLargeDrawing();

        const session = await cleo.openDrawing(drawingId);
        await world.clock.advanceTime(500);

        expect(session.status.getState()).toMatchObject({ phase: 'downloading', progress: 0.5 });
    });

    test('resumes at the first missing page after a force-quit', async () => {
        const { world, drawingId, cleo, paths } = await joinLargeDrawing();
        await cleo.openDrawing(drawingId);
        await world.clock.advanceTime(500);

        cleo.restart();
        const session = await cleo.openDrawing(drawingId);
        await world.clock.advanceTime(1_000);

        expect(cleo.network.getRequests('getPaths')).toHaveLength(2);
        expect(getPaths(session)).toEqual(paths);
    });

    test('includes edits that are made between its pages', async () => {
        const { world, drawingId, adaSession, cleo, paths } = await joinLargeDrawing();
        const session = await cleo.openDrawing(drawingId);
        await world.clock.advanceTime(500);

        world.addPaths(adaSession, 10);
        world.commitEdits(adaSession, [
            { type: 'delete', pathId: paths[0].id },
            { type: 'update', path: updatePathRecord(paths[399], { z: 7 }) },
            { type: 'updateLayer', layerId: paths[0].layerId, properties: { name: 'Sky' } },
        ]);
        await world.clock.advanceTime(1_000);

        expect(getContent(session)).toEqual(getContent(adaSession));
    });

    test('makes the drawing available with no connection', async () => {
        const { world, drawingId, cleo, paths } = await joinLargeDrawing();
        await cleo.openDrawing(drawingId);
        await world.clock.advanceTime(1_000);

        await cleo.setOnline(false);
        cleo.restart();

        expect(getPaths(await cleo.openDrawing(drawingId))).toEqual(paths);
    });

    test('fails waitUntilLoaded when there is no connection', async () => {
        const { drawingId, cleo } = await joinLargeDrawing();
        await cleo.setOnline(false);

        const session = await cleo.openDrawing(drawingId);

        await expect(session.waitUntilLoaded()).rejects.toThrow('cannot be downloaded');
    });
});

describe('a server that is restored from an older backup', () => {
    /** Ada has five confirmed strokes and a pending one. The backup holds the first two. */
    const restoreBackup = async () => {
        const world = createTestWorld();
        const shared = await world.startSharedDrawing();
        world.addPaths(shared.adaSession, 5);
        await world.clock.advanceTime(0);
        await shared.ada.setOnline(false);
        world.addPath(shared.adaSession);
        world.server.restoreBackup(shared.drawingId, 2);
        await world.clock.advanceTime(RECONNECT_DELAY_MS);
        return { world, ...shared };
    };

    test('makes the client keep its version as an offline copy', async () => {
        const { ada } = await restoreBackup();
        const listener = jest.fn();
        ada.library.subscribeToRecoveries(listener);

        await ada.setOnline(true);

        expect(listener).toHaveBeenCalledTimes(1);
        expect(getPaths(await ada.openDrawing(listener.mock.calls[0][0].drawingId))).toHaveLength(
            6,
        );
    });

    test('makes the open session reload', async () => {
        const { world, drawingId, ada, adaSession } = await restoreBackup();

        await ada.setOnline(true);

        expect(getContent(adaSession)).toEqual(world.getServerContent(drawingId));
        expect(getPaths(adaSession)).toHaveLength(2);
    });

    test("is noticed after its new log has grown past the client's position", async () => {
        const { world, drawingId, ada, adaSession, benSession } = await restoreBackup();
        world.addPaths(benSession, 10);
        await world.clock.advanceTime(0);

        await ada.setOnline(true);

        expect(getContent(adaSession)).toEqual(world.getServerContent(drawingId));
    });

    test('makes a partial download start again, without a copy', async () => {
        const world = createTestWorld();
        const { drawingId, adaSession } = await world.startSharedDrawing();
        world.addPaths(adaSession, 300);
        const cleo = await world.addDevice('cleo');
        await world.joinDrawing(cleo, drawingId);
        cleo.conditions.getDelays = ({ name }) => (name === 'getPaths' ? [100] : [0]);
        const session = await cleo.openDrawing(drawingId);
        await world.clock.advanceTime(250);

        world.server.restoreBackup(drawingId, 2);
        await world.clock.advanceTime(2 * RECONNECT_DELAY_MS);

        expect(getPaths(session)).toHaveLength(2);
        expect(cleo.getSummaries()).toHaveLength(1);
    });

    test('gets an operation again that it had acknowledged before the restore', async () => {
        const world = createTestWorld();
        const { drawingId, ada, adaSession, benSession } = await world.startSharedDrawing();
        ada.conditions.getDelays = ({ name }) => (name === 'op' ? [0] : []);
        world.addPath(benSession);
        await world.clock.advanceTime(0);
        const path = world.addPath(adaSession);
        await world.clock.advanceTime(0);

        world.server.restoreBackup(drawingId, 0);
        ada.conditions.getDelays = () => [0];
        await world.clock.advanceTime(RECONNECT_DELAY_MS);

        expect(world.getServerContent(drawingId).paths).toEqual([path]);
    });
});
