import { HEAD_CHECK_INTERVAL_MS } from '@/sync/client/syncClient';
import type { FakeServer } from '@/sync/testing/fakeServer';
import { createTestWorld, getPaths } from '@/sync/testing/testWorld';

const removeBen = (server: FakeServer, drawingId: string) =>
    server.setRole(drawingId, 'ben', 'removed');
const deleteDrawing = (server: FakeServer, drawingId: string) => server.deleteDrawing(drawingId);
const demoteBen = (server: FakeServer, drawingId: string) =>
    server.setRole(drawingId, 'ben', 'viewer');

/** Ben has Ada's stroke and two pending ones of his own when `changeAccess` happens. */
const replayAfter = async (changeAccess: typeof removeBen) => {
    const world = createTestWorld();
    const shared = await world.startSharedDrawing();
    world.addPath(shared.adaSession);
    await world.clock.advanceTime(0);
    await shared.ben.setOnline(false);
    world.addPaths(shared.benSession, 2);
    changeAccess(world.server, shared.drawingId);
    await shared.ben.setOnline(true);
    await world.clock.advanceTime(1_000);
    return { world, ...shared };
};

describe.each([
    ['removed', removeBen],
    ['deleted', deleteDrawing],
    ['viewer', demoteBen],
])('a replay that is refused as %s', (reason, changeAccess) => {
    test('fails the whole queue and makes the drawing read-only', async () => {
        const { benSession } = await replayAfter(changeAccess);

        expect(benSession.status.getState()).toMatchObject({
            pendingCount: 0,
            failedCount: 2,
            readOnlyReason: reason,
        });
    });

    test('leaves an offer on Home that survives a restart', async () => {
        const { world, drawingId, ben } = await replayAfter(changeAccess);

        ben.restart();
        await world.clock.advanceTime(1_000);

        expect(ben.getSummary(drawingId)?.copyOffer).toBe(reason);
    });

    test('has its pending edits in the offline copy', async () => {
        const { drawingId, ben } = await replayAfter(changeAccess);

        const copy = await ben.library.saveOfflineCopy(drawingId);

        expect(getPaths(await ben.openDrawing(copy.drawingId))).toHaveLength(3);
        expect(ben.getSummaries().filter(({ copyOffer }) => copyOffer)).toEqual([]);
    });
});

describe('a loss of access', () => {
    test('keeps the stroke that was in progress', async () => {
        const world = createTestWorld();
        const { drawingId, benSession } = await world.startSharedDrawing();
        removeBen(world.server, drawingId);
        await world.clock.advanceTime(0);

        const path = world.addPath(benSession);

        expect(getPaths(benSession)).toEqual([path]);
        expect(benSession.status.getState().failedCount).toBe(1);
    });

    test('is noticed when the kicked event is lost', async () => {
        const world = createTestWorld();
        const { drawingId, ben, benSession } = await world.startSharedDrawing();
        ben.conditions.getDelays = ({ kind }) => (kind === 'event' ? [] : [0]);

        removeBen(world.server, drawingId);
        await world.clock.advanceTime(HEAD_CHECK_INTERVAL_MS);

        expect(benSession.status.getState().readOnlyReason).toBe('removed');
    });

    test('leaves nothing on the device once the offer is discarded', async () => {
        const { world, drawingId, ben, benSession } = await replayAfter(removeBen);

        await ben.library.discardFailedEdits(drawingId);
        await world.clock.advanceTime(10_000);

        expect(benSession.status.getState().phase).toBe('missing');
        expect([ben.storage.rows.size, ben.files.contents.size]).toEqual([0, 0]);
    });

    test('keeps the failed edits when the copy cannot be written', async () => {
        const { drawingId, ben } = await replayAfter(removeBen);
        ben.storage.faults.isDiskFull = true;

        await expect(ben.library.saveOfflineCopy(drawingId)).rejects.toThrow('disk is full');

        expect(ben.getSummaries()).toMatchObject([{ copyOffer: 'removed', failedCount: 2 }]);
    });

    test('ends when the user joins again', async () => {
        const { world, drawingId, ben, adaSession, benSession } = await replayAfter(removeBen);
        world.addPath(adaSession);

        await world.joinDrawing(ben, drawingId);
        await world.clock.advanceTime(1_000);

        expect(benSession.status.getState().readOnlyReason).toBeNull();
        expect(getPaths(benSession)).toEqual(getPaths(adaSession));
    });
});

describe('a viewer', () => {
    test("keeps receiving the others' strokes", async () => {
        const { world, adaSession, benSession } = await replayAfter(demoteBen);

        world.addPath(adaSession);
        await world.clock.advanceTime(0);

        expect(getPaths(benSession)).toEqual(getPaths(adaSession));
    });

    test('learns of a new role on opening the drawing', async () => {
        const { world, drawingId, ben, benSession } = await replayAfter(demoteBen);
        benSession.close();
        await world.clock.advanceTime(0);

        world.server.setRole(drawingId, 'ben', 'editor');

        expect((await ben.openDrawing(drawingId)).status.getState().readOnlyReason).toBeNull();
    });

    test('can edit as soon as the owner restores the role', async () => {
        const { world, drawingId, benSession } = await replayAfter(demoteBen);

        world.server.setRole(drawingId, 'ben', 'editor');
        await world.clock.advanceTime(0);

        expect(benSession.status.getState().readOnlyReason).toBeNull();
    });
});

describe('the list', () => {
    test("is fetched page by page on a new device, with the server's thumbnails", async () => {
        const world = createTestWorld();
        world.server.options.pageSize = 2;
        const { drawingId, ada, adaSession } = await world.startSharedDrawing();
        for (let index = 0; index < 4; index++) await world.createOnlineDrawing(ada);
        world.addPath(adaSession);
        await world.clock.advanceTime(0);

        const secondDevice = await world.addDevice('ada');

        expect(secondDevice.getSummaries()).toHaveLength(5);
        expect(secondDevice.getSummary(drawingId)?.thumbnailUrl).toContain(drawingId);
    });

    test('comes from the device when there is no connection', async () => {
        const world = createTestWorld();
        const { drawingId, ben } = await world.startSharedDrawing();

        await ben.setOnline(false);
        ben.restart();
        await world.clock.advanceTime(0);

        expect(ben.getSummaries()).toMatchObject([
            { id: drawingId, mode: 'online', role: 'editor' },
        ]);
    });

    test('drops a deleted drawing that the device never downloaded', async () => {
        const world = createTestWorld();
        const { drawingId, adaSession } = await world.startSharedDrawing();
        world.addPath(adaSession);
        await world.clock.advanceTime(0);
        const secondDevice = await world.addDevice('ben');

        world.server.deleteDrawing(drawingId);
        await secondDevice.library.refreshDrawings();

        expect(secondDevice.getSummaries()).toEqual([]);
    });

    test('is not reverted by a response that was sent before a create and a delete', async () => {
        const world = createTestWorld();
        const ada = await world.addDevice('ada');
        const deletedId = await world.createOnlineDrawing(ada);
        ada.conditions.getDelays = ({ kind, name }) => [
            kind === 'response' && name === 'getDrawings' ? 500 : 0,
        ];
        void ada.library.refreshDrawings();
        await world.clock.advanceTime(0);

        await ada.library.removeDrawing(deletedId);
        const createdId = await world.createOnlineDrawing(ada);
        await world.clock.advanceTime(1_000);

        expect(ada.getSummaries()).toMatchObject([{ id: createdId, copyOffer: null }]);
    });
});

describe('removeDrawing', () => {
    test("deletes the owner's drawing on the server, with no offer", async () => {
        const world = createTestWorld();
        const { drawingId, ada } = await world.startSharedDrawing();

        await ada.library.removeDrawing(drawingId);

        expect(world.server.drawings.size).toBe(0);
        expect(ada.getSummaries()).toEqual([]);
    });

    test('leaves a joined drawing', async () => {
        const world = createTestWorld();
        const { drawingId, ben } = await world.startSharedDrawing();

        await ben.library.removeDrawing(drawingId);

        expect(ben.network.getRequests('removeParticipant')).toEqual([[drawingId, 'ben']]);
        expect(ben.getSummaries()).toEqual([]);
    });

    test('keeps an online drawing when there is no connection', async () => {
        const world = createTestWorld();
        const { drawingId, ada } = await world.startSharedDrawing();
        await ada.setOnline(false);

        await expect(ada.library.removeDrawing(drawingId)).rejects.toThrow('needs a network');

        expect(ada.getSummaries()).toHaveLength(1);
    });
});

test('forgetDrawing downloads an unreadable online drawing again', async () => {
    const world = createTestWorld();
    const { drawingId, ada, adaSession } = await world.startSharedDrawing();
    const path = world.addPath(adaSession);
    await world.clock.advanceTime(0);
    ada.storage.rows.set(`drawings/ada/${drawingId}/head`, 'damaged');
    ada.restart();
    await world.clock.advanceTime(0);

    await ada.library.forgetDrawing(drawingId);

    expect(getPaths(await ada.openDrawing(drawingId))).toEqual([path]);
});
