import { updatePathRecord } from '@/engine/document/paths';
import { ImageUnavailableError } from '@/sync/images/imageFiles';
import type { DrawingSession } from '@/sync/session/types';
import type { TestDevice } from '@/sync/testing/testDevice';
import { createTestWorld, getPaths } from '@/sync/testing/testWorld';

const readFirstImage = async (device: TestDevice, session: DrawingSession) =>
    device.files.readText(await session.images.loadImageFile(getPaths(session)[0].imageUrl!));

/** Ben has the path of Ada's image, but not its file. */
const shareImage = async () => {
    const world = createTestWorld();
    const shared = await world.startSharedDrawing();
    await world.addImage(shared.ada, shared.adaSession, 'sunset');
    await world.clock.advanceTime(0);
    return { world, ...shared };
};

test('an image is downloaded once and stays available offline', async () => {
    const { drawingId, ben, benSession } = await shareImage();
    await Promise.all([readFirstImage(ben, benSession), readFirstImage(ben, benSession)]);
    expect(ben.network.getRequests('downloadImage')).toHaveLength(1);

    await ben.setOnline(false);
    ben.restart();

    expect(await readFirstImage(ben, await ben.openDrawing(drawingId))).toBe('sunset');
});

test('the uploader does not download the image', async () => {
    const { ada, adaSession } = await shareImage();
    await ada.setOnline(false);

    expect(await readFirstImage(ada, adaSession)).toBe('sunset');
});

test('a failed download is tried again on the next load', async () => {
    const { ben, benSession } = await shareImage();
    await ben.setOnline(false);
    await expect(readFirstImage(ben, benSession)).rejects.toThrow(ImageUnavailableError);

    await ben.setOnline(true);

    expect(await readFirstImage(ben, benSession)).toBe('sunset');
});

test('a duplicate has its own image file', async () => {
    const { drawingId, ben } = await shareImage();

    const copyId = await ben.library.duplicateDrawing(drawingId, 'Harbor copy');
    await ben.library.removeDrawing(drawingId);

    expect(await readFirstImage(ben, await ben.openDrawing(copyId))).toBe('sunset');
});

test('a duplicate is refused when an image cannot be downloaded', async () => {
    const { drawingId, ben } = await shareImage();
    await ben.setOnline(false);

    await expect(ben.library.duplicateDrawing(drawingId, 'Harbor copy')).rejects.toThrow(
        ImageUnavailableError,
    );
});

test('an offline copy counts the images that can no longer be downloaded', async () => {
    const { world, drawingId, ben, benSession } = await shareImage();
    world.server.setRole(drawingId, 'ben', 'removed');
    world.addPath(benSession);
    await world.clock.advanceTime(0);

    const copy = await ben.library.saveOfflineCopy(drawingId);

    expect(copy.missingImageCount).toBe(1);
    expect(getPaths(await ben.openDrawing(copy.drawingId))).toMatchObject([{ kind: 'stroke' }]);
});

describe('a queued image whose upload the server has removed', () => {
    const queueImage = async () => {
        const world = createTestWorld();
        const shared = await world.startSharedDrawing();
        const image = await world.addImage(shared.ada, shared.adaSession, 'sunset');
        await shared.ada.setOnline(false);
        world.server.getDrawing(shared.drawingId).images.clear();
        return { world, ...shared, image };
    };

    test('is uploaded again', async () => {
        const { ada, ben, adaSession, benSession } = await queueImage();

        await ada.setOnline(true);

        expect(await readFirstImage(ben, benSession)).toBe('sunset');
        expect(getPaths(adaSession)).toEqual(getPaths(benSession));
    });

    test('keeps a later queued update', async () => {
        const { world, ada, adaSession, benSession, image } = await queueImage();
        const path = updatePathRecord(image, { z: 7 });
        world.commitEdits(adaSession, [{ type: 'update', path }]);

        await ada.setOnline(true);

        expect(getPaths(benSession)).toMatchObject([{ z: 7 }]);
    });

    test('stays deleted after a later queued delete', async () => {
        const { world, ada, adaSession, benSession, image } = await queueImage();
        world.commitEdits(adaSession, [{ type: 'delete', pathId: image.id }]);

        await ada.setOnline(true);

        expect(getPaths(benSession)).toEqual([]);
    });
});
