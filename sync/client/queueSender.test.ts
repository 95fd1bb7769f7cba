import { MAX_ANCHOR_COUNT } from '@/engine/constants';
import { updatePathRecord } from '@/engine/document/paths';
import { MAX_BATCH_BYTES } from '@/sync/client/batchSender';
import type { ClientOperation } from '@/sync/protocol/types';
import { ServerError } from '@/sync/serverError';
import { REQUEST_TIMEOUT_MS } from '@/sync/testing/fakeNetwork';
import { buildErrorBody } from '@/sync/testing/fakeServer';
import type { TestDevice } from '@/sync/testing/testDevice';
import { createTestWorld, getPaths } from '@/sync/testing/testWorld';

const getBatchLengths = (device: TestDevice) =>
    device.network.getRequests<ClientOperation[]>('op').map((batch) => batch.length);

describe('the queue', () => {
    test('delivers a stroke to the other participant', async () => {
        const world = createTestWorld();
        const { adaSession, benSession } = await world.startSharedDrawing();

        const path = world.addPath(adaSession);
        await world.clock.advanceTime(0);

        expect(getPaths(benSession)).toEqual([path]);
    });

    test('counts offline strokes as pending, and replays them in order', async () => {
        const world = createTestWorld();
        const { drawingId, ada, adaSession } = await world.startSharedDrawing();
        await ada.setOnline(false);
        const pathIds = [1, 2, 3].map(() => world.addPath(adaSession).id);
        expect(adaSession.status.getState().pendingCount).toBe(3);

        await ada.setOnline(true);

        expect(world.getLog(drawingId).map(({ pathId }) => pathId)).toEqual(pathIds);
        expect(adaSession.status.getState().pendingCount).toBe(0);
    });

    test('drains after a restart without the drawing being opened', async () => {
        const world = createTestWorld();
        const { ada, adaSession, benSession } = await world.startSharedDrawing();
        await ada.setOnline(false);
        const path = world.addPath(adaSession);
        await adaSession.waitUntilPersisted();
        ada.restart();

        await ada.setOnline(true);
        await world.clock.advanceTime(1_000);

        expect(getPaths(benSession)).toEqual([path]);
        expect(ada.library.state.getState().pendingCount).toBe(0);
    });

    test('sends nothing that is not persisted', async () => {
        const world = createTestWorld();
        const { ada, adaSession } = await world.startSharedDrawing();
        ada.storage.faults.isDiskFull = true;

        world.addPath(adaSession);
        await world.clock.advanceTime(10_000);

        expect(getBatchLengths(ada)).toEqual([]);
    });

    test('commits a stroke once when its acknowledgement and broadcast are lost', async () => {
        const world = createTestWorld();
        const { drawingId, ada, adaSession } = await world.startSharedDrawing();
        ada.conditions.getDelays = ({ kind }) => (kind === 'request' ? [0] : []);
        world.addPath(adaSession);
        await world.clock.advanceTime(2 * REQUEST_TIMEOUT_MS);

        ada.conditions.getDelays = () => [0];
        await world.clock.advanceTime(2 * REQUEST_TIMEOUT_MS);

        expect(getBatchLengths(ada).length).toBeGreaterThan(1);
        expect(world.getLog(drawingId)).toHaveLength(1);
        expect(adaSession.status.getState().pendingCount).toBe(0);
    });

    test('keeps an acknowledged operation until the confirmed state reaches it', async () => {
        const world = createTestWorld();
        const { drawingId, ada, adaSession, benSession } = await world.startSharedDrawing();
        ada.conditions.getDelays = ({ name }) => (name === 'op' ? [0] : []);
        world.addPath(benSession);
        await world.clock.advanceTime(0);

        world.addPath(adaSession);
        await world.clock.advanceTime(1_000);

        expect(world.getLog(drawingId)).toHaveLength(2);
        expect(adaSession.status.getState().pendingCount).toBe(1);
    });

    test('keeps one batch in flight and halves it after each timeout', async () => {
        const world = createTestWorld();
        const { ada, adaSession } = await world.startSharedDrawing();
        ada.conditions.getDelays = ({ name }) => (name === 'op' ? [] : [0]);

        world.addPaths(adaSession, 450);
        await world.clock.advanceTime(2.5 * REQUEST_TIMEOUT_MS);

        expect(getBatchLengths(ada)).toEqual([200, 100, 50]);
    });

    test('keeps a batch of long paths within the byte limit', async () => {
        const world = createTestWorld();
        const { drawingId, ada, adaSession } = await world.startSharedDrawing();

        world.addPaths(adaSession, 8, MAX_ANCHOR_COUNT);
        await world.clock.advanceTime(0);

        const sizes = ada.network.getRequests('op').map((batch) => JSON.stringify(batch).length);
        expect(Math.max(...sizes)).toBeLessThan(MAX_BATCH_BYTES);
        expect(world.getLog(drawingId)).toHaveLength(8);
    });

    test.each([
        ["a captive portal's response", new Error('HTTP 403 without an API error body')],
        ['an expired token', new ServerError(buildErrorBody(401, 'unauthorized'))],
        ['a suspension', new ServerError(buildErrorBody(403, 'account_suspended'))],
        ['a failed database write', new ServerError(buildErrorBody(503, 'service_unavailable'))],
    ])('is retried after %s', async (_name, error) => {
        const world = createTestWorld();
        const { adaSession, benSession } = await world.startSharedDrawing();
        world.server.options.getRejection = () => {
            throw error;
        };
        const path = world.addPath(adaSession);
        await world.clock.advanceTime(1_000);

        world.server.options.getRejection = () => null;
        await world.clock.advanceTime(1_000);

        expect(getPaths(benSession)).toEqual([path]);
    });

    test('reports repeated failures until retry succeeds', async () => {
        const world = createTestWorld();
        const { adaSession } = await world.startSharedDrawing();
        world.server.options.getRejection = () => buildErrorBody(503, 'service_unavailable');
        world.addPath(adaSession);
        await world.clock.advanceTime(0);
        expect(adaSession.status.getState().hasRepeatedFailures).toBe(false);
        await world.clock.advanceTime(10_000);
        expect(adaSession.status.getState().hasRepeatedFailures).toBe(true);

        world.server.options.getRejection = () => null;
        adaSession.retryFailedWork();
        await world.clock.advanceTime(0);

        expect(adaSession.status.getState()).toMatchObject({
            hasRepeatedFailures: false,
            pendingCount: 0,
        });
    });
});

describe('a rejected operation', () => {
    /** The server rejects every red path. */
    const startRejectingServer = async () => {
        const world = createTestWorld();
        const shared = await world.startSharedDrawing();
        const original = world.addPath(shared.adaSession);
        await world.clock.advanceTime(0);
        world.server.options.getRejection = ({ payload }) =>
            JSON.stringify(payload).includes('#FF0000')
                ? buildErrorBody(409, 'path_limit_exceeded')
                : null;
        const redPath = updatePathRecord(original, { strokeColor: '#FF0000' });
        return { world, ...shared, original, redPath };
    };

    test('fails the rest of its change set, which is not sent', async () => {
        const { world, ada, adaSession, original, redPath } = await startRejectingServer();
        const fragments = Array.from({ length: 250 }, () => ({
            ...redPath,
            id: world.generateId(),
        }));

        world.commitEdits(adaSession, [
            ...fragments.map((path) => ({ type: 'add' as const, path })),
            { type: 'delete', pathId: original.id },
        ]);
        await world.clock.advanceTime(0);

        expect(getBatchLengths(ada)).toEqual([1, 200]);
        expect(getPaths(adaSession)).toEqual([original]);
        expect(adaSession.status.getState()).toMatchObject({
            failedCount: 251,
            failureCode: 'path_limit_exceeded',
        });
    });

    test('does not stop later change sets', async () => {
        const { world, adaSession, benSession, redPath } = await startRejectingServer();

        world.commitEdits(adaSession, [{ type: 'update', path: redPath }]);
        const laterPath = world.addPath(adaSession);
        await world.clock.advanceTime(0);

        expect(getPaths(benSession)).toContainEqual(laterPath);
    });

    test('brings back the version of its path that is in the snapshot', async () => {
        const { world, drawingId, ada, adaSession, original, redPath } =
            await startRejectingServer();
        adaSession.close();
        await world.clock.advanceTime(0);
        const session = await ada.openDrawing(drawingId);

        world.commitEdits(session, [{ type: 'update', path: redPath }]);
        await world.clock.advanceTime(0);

        expect(getPaths(session)).toEqual([original]);
    });

    test('is reported with its change set id', async () => {
        const { world, adaSession, redPath } = await startRejectingServer();
        const listener = jest.fn();
        adaSession.subscribeToRejections(listener);

        const changeSetId = world.commitEdits(adaSession, [{ type: 'update', path: redPath }]);
        await world.clock.advanceTime(0);

        expect(listener.mock.calls).toEqual([[changeSetId]]);
    });

    test('moves into the offline copy', async () => {
        const { world, drawingId, ada, adaSession, redPath } = await startRejectingServer();
        world.commitEdits(adaSession, [{ type: 'update', path: redPath }]);
        await world.clock.advanceTime(1_000);
        expect(ada.getSummary(drawingId)?.copyOffer).toBe('rejected');

        const copy = await ada.library.saveOfflineCopy(drawingId);

        expect(getPaths(await ada.openDrawing(copy.drawingId))).toMatchObject([
            { strokeColor: '#FF0000' },
        ]);
        expect(ada.getSummary(drawingId)).toMatchObject({ copyOffer: null, failedCount: 0 });
    });

    test('can be discarded', async () => {
        const { world, drawingId, ada, adaSession, redPath } = await startRejectingServer();
        world.commitEdits(adaSession, [{ type: 'update', path: redPath }]);
        await world.clock.advanceTime(0);

        await ada.library.discardFailedEdits(drawingId);

        expect(ada.getSummaries()).toMatchObject([{ id: drawingId, copyOffer: null }]);
    });

    test('can be sent again once the server accepts it', async () => {
        const { world, drawingId, ada, adaSession, benSession, redPath } =
            await startRejectingServer();
        world.commitEdits(adaSession, [{ type: 'update', path: redPath }]);
        await world.clock.advanceTime(0);
        world.server.options.getRejection = () => null;

        await ada.library.retryFailedEdits(drawingId, 'path_limit_exceeded');
        await world.clock.advanceTime(0);

        expect(getPaths(benSession)).toEqual([redPath]);
    });

    test('is not sent again by the retry of another error code', async () => {
        const { world, drawingId, ada, adaSession, benSession, original, redPath } =
            await startRejectingServer();
        world.commitEdits(adaSession, [{ type: 'update', path: redPath }]);
        await world.clock.advanceTime(0);
        world.server.options.getRejection = () => null;

        await ada.library.retryFailedEdits(drawingId, 'image_limit_exceeded');
        await world.clock.advanceTime(0);

        expect(getPaths(benSession)).toEqual([original]);
    });
});
