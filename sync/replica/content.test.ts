import { CANVAS_BOUNDS } from '@/engine/constants';
import { getBoundsCenter } from '@/engine/geometry/bounds';
import { THUMBNAIL_IDLE_DELAY_MS } from '@/sync/replica/thumbnail';
import { parseKey } from '@/sync/storage/keys';
import { createTestWorld, getDocument, getPaths, sortById } from '@/sync/testing/testWorld';

describe('a large drawing with a saved view', () => {
    const PATH_COUNT = 6_000;

    /** Reopens the drawing on a slow disk, and stops at the moment it is ready. */
    const openFirstViewport = async () => {
        const world = createTestWorld();
        const paths = Array.from({ length: PATH_COUNT }, (_, z) => world.buildPath({ z }));
        const { device, drawingId, session: firstSession } = await world.startOfflineDrawing(paths);
        const storedPaths = getPaths(firstSession);
        const viewedPath = storedPaths.find(({ z }) => z === 0)!;
        firstSession.saveView({ ...getBoundsCenter(viewedPath.bounds), zoom: 1, rotationDeg: 0 });
        await firstSession.waitUntilPersisted();

        device.restart();
        device.disk.getDelayMs = () => 5;
        const session = device.library.openDrawing(drawingId);
        while (session.status.getState().phase !== 'ready') await world.clock.advanceTime(5);
        return { world, session, storedPaths, viewedPath };
    };

    test('is ready when the viewed area is loaded, before the rest', async () => {
        const { session, viewedPath } = await openFirstViewport();

        expect(getDocument(session).getPath(viewedPath.id)).toEqual(viewedPath);
        expect(getDocument(session).getPathCount()).toBeLessThan(PATH_COUNT / 3);
        expect(session.status.getState().progress).toBeLessThan(1);
    });

    test('stacks a new stroke above the paths that are not loaded yet', async () => {
        const { session, viewedPath } = await openFirstViewport();

        expect(getDocument(session).getZRange(viewedPath.layerId).max).toBe(PATH_COUNT - 1);
    });

    test('keeps edits to paths whose chunk loads later', async () => {
        const { world, session, storedPaths } = await openFirstViewport();
        const unloaded = storedPaths.find(({ id }) => !getDocument(session).getPath(id))!;

        const added = world.addPath(session);
        world.commitEdits(session, [{ type: 'delete', pathId: unloaded.id }]);
        await world.clock.advanceTime(1_000);

        const expected = sortById([added, ...storedPaths.filter((path) => path !== unloaded)]);
        expect(getPaths(session).map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
    });
});

describe('a change that is too large to index in one task', () => {
    const PATH_COUNT = 1_000;

    const commitLargeChange = async () => {
        const world = createTestWorld();
        const drawing = await world.startOfflineDrawing();
        world.addPaths(drawing.session, PATH_COUNT);
        return { world, ...drawing };
    };

    test('can be searched at once', async () => {
        const { session } = await commitLargeChange();

        expect(getDocument(session).searchPaths(CANVAS_BOUNDS)).toHaveLength(PATH_COUNT);
    });

    test('is compacted without a further edit', async () => {
        const { world, device } = await commitLargeChange();

        await world.clock.advanceTime(1_000);

        const rowTypes = [...device.storage.rows.keys()].map((key) => parseKey(key)?.rowType);
        expect(rowTypes).toContain('snapshot');
        expect(rowTypes).not.toContain('log');
    });
});

describe('the thumbnail', () => {
    test('is an SVG file that is written when the drawing closes', async () => {
        const world = createTestWorld();
        const { device, drawingId, session } = await world.startOfflineDrawing();

        world.addPath(session);
        session.close();
        await world.clock.advanceTime(1_000);

        expect(device.files.readText(device.getSummary(drawingId)!.thumbnailPath!)).toContain(
            '<path',
        );
    });

    test('embeds a preview of each image', async () => {
        const world = createTestWorld();
        const { device, drawingId, session } = await world.startOfflineDrawing();

        await world.addImage(device, session);
        session.close();
        await world.clock.advanceTime(1_000);

        const thumbnail = device.files.readText(device.getSummary(drawingId)!.thumbnailPath!);
        expect(thumbnail).toContain(await device.files.readImagePreview('picked/photo.png'));
    });

    test('replaces the previous file under a new name when the edits pause', async () => {
        const world = createTestWorld();
        const { device, drawingId, session } = await world.startOfflineDrawing([world.buildPath()]);
        await world.clock.advanceTime(2 * THUMBNAIL_IDLE_DELAY_MS);
        const previousPath = device.getSummary(drawingId)!.thumbnailPath;

        world.addPath(session);
        await world.clock.advanceTime(2 * THUMBNAIL_IDLE_DELAY_MS);

        const { thumbnailPath } = device.getSummary(drawingId)!;
        expect(thumbnailPath).not.toBe(previousPath);
        expect([...device.files.contents.keys()]).toEqual([thumbnailPath]);
    });

    test('is removed when the last path is', async () => {
        const world = createTestWorld();
        const { device, drawingId, session } = await world.startOfflineDrawing([world.buildPath()]);
        await world.clock.advanceTime(2 * THUMBNAIL_IDLE_DELAY_MS);

        world.commitEdits(session, [{ type: 'delete', pathId: getPaths(session)[0].id }]);
        await world.clock.advanceTime(2 * THUMBNAIL_IDLE_DELAY_MS);

        expect(device.getSummary(drawingId)?.thumbnailPath).toBeNull();
    });
});
