import type { PathRecord } from '@/engine/document/types';
import { TEST_LAYERS } from '@/engine/testing/paths';
import { createTestWorld, getContent, getPaths } from '@/sync/testing/testWorld';

describe('Home', () => {
    test('is ready and empty after a fresh install', async () => {
        const device = await createTestWorld().addDevice();

        expect(device.library.state.getState()).toEqual({
            phase: 'ready',
            drawings: [],
            pendingCount: 0,
        });
    });

    test('moves an edited drawing to the front and keeps the other summaries', async () => {
        const world = createTestWorld();
        const { device, drawingId, session } = await world.startOfflineDrawing();
        await world.clock.advanceTime(1_000);
        await device.library.createOfflineDrawing({ title: 'Newer', layers: TEST_LAYERS });
        await world.clock.advanceTime(1_000);
        const [newerSummary] = device.getSummaries();

        world.addPath(session);
        await world.clock.advanceTime(1_000);

        expect(device.getSummaries()[0].id).toBe(drawingId);
        expect(device.getSummaries()[1]).toBe(newerSummary);
    });

    test('lists more drawings than one storage call can read', async () => {
        const world = createTestWorld();
        const device = await world.addDevice();
        for (let index = 0; index < 520; index++) {
            await device.library.createOfflineDrawing({ title: `${index}`, layers: TEST_LAYERS });
        }

        device.restart();
        await world.clock.advanceTime(0);

        expect(device.getSummaries()).toHaveLength(520);
    }, 60_000);

    test('reports unreadable storage instead of an empty list, until a refresh succeeds', async () => {
        const world = createTestWorld();
        const { device } = await world.startOfflineDrawing();
        device.restart();
        device.storage.faults.isReadFailing = true;
        await world.clock.advanceTime(0);
        expect(device.library.state.getState().phase).toBe('failed');

        device.storage.faults.isReadFailing = false;
        await device.library.refreshDrawings();

        expect(device.getSummaries()).toHaveLength(1);
    });

    test('keeps a new title and default palette after a restart', async () => {
        const world = createTestWorld();
        const { device, drawingId } = await world.startOfflineDrawing();
        const defaultPalette = { id: 'sea', name: 'Sea', swatches: ['#1971C2'] };
        await device.library.renameDrawing(drawingId, 'Lighthouse');
        await device.library.setDefaultPalette(drawingId, defaultPalette);

        device.restart();
        await world.clock.advanceTime(0);

        expect(device.getSummary(drawingId)).toMatchObject({ title: 'Lighthouse', defaultPalette });
    });
});

describe('deleting', () => {
    test('removes the rows and files, also with a write in flight', async () => {
        const world = createTestWorld();
        const { device, drawingId, session } = await world.startOfflineDrawing([world.buildPath()]);
        device.disk.getDelayMs = () => 20;
        await world.addImage(device, session);

        void device.library.removeDrawing(drawingId);
        await world.clock.advanceTime(60_000);

        expect(device.storage.rows.size).toBe(0);
        expect([...device.files.contents.keys()]).toEqual(['picked/photo.png']);
    });

    test('is completed at the next start after a force-quit', async () => {
        const world = createTestWorld();
        const { device, drawingId } = await world.startOfflineDrawing([world.buildPath()]);
        device.killAfterWrites(1);
        void device.library.removeDrawing(drawingId);
        await world.clock.advanceTime(0);
        expect(device.storage.rows.size).toBeGreaterThan(0);

        device.restart();
        await world.clock.advanceTime(0);

        expect(device.storage.rows.size).toBe(0);
    });
});

describe('a duplicate', () => {
    const getAppearance = ({ id: _id, layerId: _layerId, ...appearance }: PathRecord) => appearance;

    test('has the same content under new ids', async () => {
        const world = createTestWorld();
        const { device, drawingId, session } = await world.startOfflineDrawing([
            world.buildPath({ layerId: 'layer-3' }),
        ]);

        const copyId = await device.library.duplicateDrawing(drawingId, 'Sketch copy');

        const {
            paths: [copiedPath],
            layers,
        } = getContent(await device.openDrawing(copyId));
        const [path] = getPaths(session);
        expect(getAppearance(copiedPath)).toEqual(getAppearance(path));
        expect(copiedPath.id).not.toBe(path.id);
        expect(copiedPath.layerId).not.toBe(path.layerId);
        expect(copiedPath.layerId).toBe(layers[2].id);
    });

    test('gets a thumbnail without being opened', async () => {
        const world = createTestWorld();
        const { device, drawingId } = await world.startOfflineDrawing([world.buildPath()]);

        const copyId = await device.library.duplicateDrawing(drawingId, 'Sketch copy');
        await world.clock.advanceTime(1_000);

        expect(device.getSummary(copyId)?.thumbnailPath).toContain(copyId);
    });

    test('of a closed online drawing has the strokes that the device had not seen', async () => {
        const world = createTestWorld();
        const { drawingId, ben, adaSession, benSession } = await world.startSharedDrawing();
        benSession.close();
        await world.clock.advanceTime(0);
        world.addPaths(adaSession, 3);
        await world.clock.advanceTime(0);
        ben.conditions.getDelays = () => [50];

        const duplication = ben.library.duplicateDrawing(drawingId, 'Harbor copy');
        await world.clock.advanceTime(1_000);

        expect(getPaths(await ben.openDrawing(await duplication))).toHaveLength(3);
    });
});
