import { FREE_IMAGE_LIMIT } from '@/sync/library/moveOnline';
import { ServerError } from '@/sync/serverError';
import { buildErrorBody } from '@/sync/testing/fakeServer';
import { createOriginal, FREE_PLAN } from '@/sync/testing/moveOriginal';
import { createTestWorld, getContent, getDocument, getPaths } from '@/sync/testing/testWorld';

describe('a completed move', () => {
    test('gives the server the same paths and layers', async () => {
        const { world, device, drawingId, session } = await createOriginal();
        const layerIds = getDocument(session)
            .getLayers()
            .map(({ id }) => id);
        world.commitEdits(session, [
            {
                type: 'updateLayer',
                layerId: layerIds[0],
                properties: { name: 'Sky', locked: true },
            },
            { type: 'reorderLayers', layerIds: layerIds.toReversed() },
        ]);
        const expected = getContent(session);

        const targetId = await device.library.moveOnline(drawingId, FREE_PLAN);

        expect(world.getServerContent(targetId)).toEqual(expected);
    });

    test('replaces the original with an online drawing that needs no download', async () => {
        const { device, drawingId, session } = await createOriginal();
        const expected = getContent(session);

        const targetId = await device.library.moveOnline(drawingId, FREE_PLAN);
        await device.setOnline(false);

        expect(device.getSummaries()).toMatchObject([
            { id: targetId, mode: 'online', title: 'Sketch' },
        ]);
        expect(getContent(await device.openDrawing(targetId))).toEqual(expected);
    });

    test("tells the original's session where the drawing went", async () => {
        const { device, drawingId, session } = await createOriginal();

        const targetId = await device.library.moveOnline(drawingId, FREE_PLAN);

        expect(session.status.getState()).toMatchObject({
            phase: 'missing',
            movedToDrawingId: targetId,
        });
    });

    test('carries the images and the default palette', async () => {
        const { world, device, drawingId, session } = await createOriginal();
        const image = await world.addImage(device, session, 'sunset');
        await device.library.setDefaultPalette(drawingId, { id: 'sea', name: 'Sea', swatches: [] });

        const targetId = await device.library.moveOnline(drawingId, FREE_PLAN);
        await world.clock.advanceTime(0);

        const otherDevice = await world.addDevice('ada');
        const otherSession = await otherDevice.openDrawing(targetId);
        const imagePath = await otherSession.images.loadImageFile(
            getDocument(otherSession).getPath(image.id)!.imageUrl!,
        );
        expect(otherDevice.files.readText(imagePath)).toBe('sunset');
        expect(otherDevice.getSummary(targetId)?.defaultPalette?.name).toBe('Sea');
    });

    test('works for an empty drawing', async () => {
        const { device, drawingId } = await createTestWorld().startOfflineDrawing([], 'ada');

        const targetId = await device.library.moveOnline(drawingId, FREE_PLAN);

        expect(getPaths(await device.openDrawing(targetId))).toEqual([]);
    });
});

describe('a refused move', () => {
    test('over the free image limit creates no drawing', async () => {
        const { world, device, drawingId, session } = await createOriginal();
        for (let index = 0; index <= FREE_IMAGE_LIMIT; index++)
            await world.addImage(device, session);

        const move = device.library.moveOnline(drawingId, FREE_PLAN);

        await expect(move).rejects.toMatchObject({ status: 402, code: 'image_limit_exceeded' });
        expect(world.server.drawings.size).toBe(0);
    });

    test('over the free drawing limit leaves the original editable', async () => {
        const { device, drawingId, session } = await createOriginal();
        const error = new ServerError(buildErrorBody(402, 'drawing_limit_exceeded'));
        jest.spyOn(device.network.ports.api, 'createDrawing').mockRejectedValue(error);

        await expect(device.library.moveOnline(drawingId, FREE_PLAN)).rejects.toBe(error);

        expect(session.status.getState().readOnlyReason).toBeNull();
    });

    test('with no connection leaves the original editable', async () => {
        const { device, drawingId, session } = await createOriginal();
        await device.setOnline(false);

        await expect(device.library.moveOnline(drawingId, FREE_PLAN)).rejects.toThrow(
            'needs a connection',
        );

        expect(session.status.getState().readOnlyReason).toBeNull();
    });

    test('with a rejected path keeps the original and reports the code', async () => {
        const { world, device, drawingId } = await createOriginal();
        world.server.options.getRejection = () => buildErrorBody(409, 'path_limit_exceeded');

        await expect(device.library.moveOnline(drawingId, FREE_PLAN)).rejects.toThrow(ServerError);

        expect(device.getSummaries()).toMatchObject([
            { id: drawingId, move: { errorCode: 'path_limit_exceeded' } },
        ]);
    });
});
