import { MAX_ANCHOR_COUNT } from '@/engine/constants';
import { updatePathRecord } from '@/engine/document/paths';
import { createTestImage, createTestSquare, TEST_LAYERS } from '@/engine/testing/paths';
import { createTestWorld, getContent, getDocument, getPaths } from '@/sync/testing/testWorld';

describe('an offline drawing', () => {
    test('shows a change set before commitChangeSet returns', async () => {
        const world = createTestWorld();
        const { session } = await world.startOfflineDrawing();

        const path = world.addPath(session);

        expect(getDocument(session).getPath(path.id)).toBe(path);
    });

    test.each([
        ['from its log', false],
        ['from its snapshot', true],
    ])('reopens with every kind of edit %s', async (_source, isClosedFirst) => {
        const world = createTestWorld();
        const { device, drawingId, session } = await world.startOfflineDrawing();
        const layerIds = getDocument(session)
            .getLayers()
            .map(({ id }) => id);
        const [updated, deleted] = world.addPaths(session, 2);
        world.commitEdits(session, [
            { type: 'add', path: createTestImage({ layerId: layerIds[1] }) },
            { type: 'add', path: createTestSquare({ layerId: layerIds[4], fillColor: '#1971C2' }) },
            { type: 'update', path: updatePathRecord(updated, { opacity: 0.25, z: -1.5 }) },
            { type: 'delete', pathId: deleted.id },
            {
                type: 'updateLayer',
                layerId: layerIds[2],
                properties: { name: '"影" \\', locked: true },
            },
            { type: 'reorderLayers', layerIds: layerIds.toReversed() },
        ]);
        const expected = getContent(session);
        if (isClosedFirst) session.close();
        await world.clock.advanceTime(0);

        device.restart();

        expect(getContent(await device.openDrawing(drawingId))).toEqual(expected);
    });

    test('refuses a path on an unknown layer', async () => {
        const world = createTestWorld();
        const { session } = await world.startOfflineDrawing();
        const path = world.buildPath({ layerId: 'unknown' });

        expect(() => world.commitEdits(session, [{ type: 'add', path }])).toThrow(
            'unknown layerId',
        );
    });

    test('persists a stroke in one write', async () => {
        const world = createTestWorld();
        const { device, session } = await world.startOfflineDrawing();
        device.disk.onWrite = jest.fn();

        world.addPath(session);
        await session.waitUntilPersisted();

        expect(device.disk.onWrite).toHaveBeenCalledTimes(1);
    });

    test('keeps the order of edits that are made during a slow write', async () => {
        const world = createTestWorld();
        const { device, drawingId, session } = await world.startOfflineDrawing();
        device.disk.getDelayMs = () => world.random() * 100;
        const path = world.addPath(session);
        for (let strokeWidth = 1; strokeWidth <= 20; strokeWidth++) {
            world.commitEdits(session, [
                { type: 'update', path: updatePathRecord(path, { strokeWidth }) },
            ]);
            await world.clock.advanceTime(10);
        }
        await world.clock.advanceTime(1_000);
        device.disk.getDelayMs = () => 0;

        device.restart();

        expect(getPaths(await device.openDrawing(drawingId))).toMatchObject([{ strokeWidth: 20 }]);
    });

    test('stores paths of the maximum length within the row limit', async () => {
        const world = createTestWorld();
        const { device, drawingId, session } = await world.startOfflineDrawing();
        const paths = world.addPaths(session, 30, MAX_ANCHOR_COUNT);
        session.close();
        await world.clock.advanceTime(0);

        expect(device.storage.violations).toEqual([]);
        device.restart();
        expect(getPaths(await device.openDrawing(drawingId))).toEqual(paths);
    });

    test('has all or nothing of a change set that takes several writes, wherever it is killed', async () => {
        const pathCounts = new Set<number>();
        for (let killIndex = 1; killIndex <= 8; killIndex++) {
            const world = createTestWorld();
            const { device, drawingId, session } = await world.startOfflineDrawing();
            device.killAfterWrites(killIndex);
            world.addPaths(session, 600, 400);
            await world.clock.advanceTime(0);

            device.restart();
            pathCounts.add(getPaths(await device.openDrawing(drawingId)).length);
        }

        expect(pathCounts).toEqual(new Set([0, 600]));
    }, 60_000);
});

describe('a full disk', () => {
    test('is reported while the stroke stays on the canvas', async () => {
        const world = createTestWorld();
        const { device, session } = await world.startOfflineDrawing();
        device.storage.faults.isDiskFull = true;

        const path = world.addPath(session);
        await world.clock.advanceTime(0);

        expect(session.status.getState().hasWriteError).toBe(true);
        expect(getPaths(session)).toEqual([path]);
    });

    test('is retried until the write succeeds, also after the drawing has closed', async () => {
        const world = createTestWorld();
        const { device, drawingId, session } = await world.startOfflineDrawing();
        device.storage.faults.isDiskFull = true;
        const path = world.addPath(session);
        session.close();
        await world.clock.advanceTime(10_000);

        device.storage.faults.isDiskFull = false;
        await world.clock.advanceTime(30_000);
        device.restart();

        expect(getPaths(await device.openDrawing(drawingId))).toEqual([path]);
    });

    test('does not hide the unwritten strokes when the drawing is reopened', async () => {
        const world = createTestWorld();
        const { device, drawingId, session } = await world.startOfflineDrawing();
        device.storage.faults.isDiskFull = true;
        const path = world.addPath(session);
        session.close();
        await world.clock.advanceTime(0);

        expect(getPaths(await device.openDrawing(drawingId))).toEqual([path]);
    });

    test('is retried at once by retry', async () => {
        const world = createTestWorld();
        const { device, session } = await world.startOfflineDrawing();
        device.storage.faults.isDiskFull = true;
        world.addPath(session);
        await world.clock.advanceTime(0);

        device.storage.faults.isDiskFull = false;
        session.retryFailedWork();
        await world.clock.advanceTime(0);

        expect(session.status.getState().hasWriteError).toBe(false);
    });

    test('refuses a new drawing and leaves nothing of it', async () => {
        const world = createTestWorld();
        const device = await world.addDevice();
        device.storage.faults.isDiskFull = true;

        const creation = device.library.createOfflineDrawing({ title: 'A', layers: TEST_LAYERS });

        await expect(creation).rejects.toThrow('disk is full');
        device.storage.faults.isDiskFull = false;
        await world.clock.advanceTime(60_000);
        expect(device.storage.rows.size).toBe(0);
    });
});

describe('an unreadable drawing', () => {
    const createStoredDrawing = async () => {
        const world = createTestWorld();
        const { device, drawingId, session } = await world.startOfflineDrawing([world.buildPath()]);
        world.addPath(session);
        await session.waitUntilPersisted();
        return { world, device, drawingId };
    };

    const findKey = (rows: Map<string, string>, pattern: RegExp) =>
        [...rows].find(([key, value]) => pattern.test(`${key} ${value}`))![0];

    const truncateRow = (value: string) => value.slice(0, -10);
    const removeRow = () => null;

    test.each([
        ['a truncated head', /\/head /, truncateRow],
        ['a newer format version', /\/head /, (value: string) => value.replace(':1,', ':2,')],
        ['a truncated log row', /\/log\//, truncateRow],
        ['a missing log row', /\/log\//, removeRow],
        ['a missing manifest', /\/snapshot\/\S+ \[\{/, removeRow],
        ['a missing chunk', /\/snapshot\/\S+ \[\[/, removeRow],
        ['an emptied chunk', /\/snapshot\/\S+ \[\[/, () => '[]'],
    ])('with %s is reported and never overwritten', async (_name, pattern, damageRow) => {
        const { world, device, drawingId } = await createStoredDrawing();
        const { rows } = device.storage;
        const key = findKey(rows, pattern);
        const damagedValue = damageRow(rows.get(key)!);
        if (damagedValue === null) rows.delete(key);
        else rows.set(key, damagedValue);
        const expectedRows = new Map(rows);

        device.restart();
        const session = await device.openDrawing(drawingId);
        const { phase } = session.status.getState();
        world.commitEdits(session, [{ type: 'add', path: world.buildPath() }]);
        session.close();
        await world.clock.advanceTime(60_000);

        expect(phase).toBe('unreadable');
        expect(device.getSummary(drawingId)?.isUnreadable).toBe(true);
        expect(rows).toEqual(expectedRows);
    });

    test('opens on retry when the read failure has passed', async () => {
        const { world, device, drawingId } = await createStoredDrawing();
        device.restart();
        await world.clock.advanceTime(0);
        device.storage.faults.isReadFailing = true;
        const session = await device.openDrawing(drawingId);
        expect(session.status.getState().phase).toBe('unreadable');

        device.storage.faults.isReadFailing = false;
        session.retryFailedWork();

        expect((await session.waitUntilLoaded()).getPathCount()).toBe(2);
    });
});
