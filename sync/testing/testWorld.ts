import type { PathProperties } from '@/engine/document/paths';
import type { Edit, PathRecord } from '@/engine/document/types';
import { createTestImage, createTestPath, TEST_LAYERS } from '@/engine/testing/paths';
import { createIdGenerator, createRandom } from '@/engine/testing/random';
import { decodePath } from '@/sync/protocol/operations';
import type { DrawingSession } from '@/sync/session/types';
import { createFakeClock } from '@/sync/testing/fakeClock';
import { createFakeServer } from '@/sync/testing/fakeServer';
import { replayLog } from '@/sync/testing/serverDrawing';
import { createTestDevice, type TestDevice } from '@/sync/testing/testDevice';

export const getDocument = (session: DrawingSession) => {
    const { phase, document } = session.status.getState();
    if (!document) throw new Error(`The session is in phase ${phase}, expected ready`);
    return document;
};

export const sortById = (paths: Iterable<PathRecord>) =>
    [...paths].sort((first, second) => (first.id < second.id ? -1 : 1));

export const getPaths = (session: DrawingSession) => sortById(getDocument(session).getPaths());

export const getContent = (session: DrawingSession) => ({
    paths: getPaths(session),
    layers: getDocument(session).getLayers(),
});

/** A fake server, a fake clock and any number of devices that run the real library. */
export const createTestWorld = (seed = 1) => {
    const clock = createFakeClock();
    const generateId = createIdGenerator(seed);
    const random = createRandom(~seed);
    const server = createFakeServer(clock, generateId);

    const addDevice = async (userId: string | null = null) => {
        const device = createTestDevice({ clock, server, generateId }, userId);
        await clock.advanceTime(0);
        return device;
    };

    /** Returns a stroke of `anchorCount` anchors at a random point of the canvas. */
    const buildPath = (properties: Partial<PathProperties> = {}, anchorCount = 2) => {
        const [x, y] = [random() * 99_000, random() * 99_000];
        return createTestPath(
            { id: generateId(), ...properties },
            Array.from({ length: anchorCount }, () => [x + random() * 99, y + random() * 99]),
        );
    };

    const commitEdits = (session: DrawingSession, edits: Edit[]) => {
        const id = generateId();
        session.commitChangeSet({ id, edits });
        return id;
    };

    const getBottomLayerId = (session: DrawingSession) => getDocument(session).getLayers()[0].id;

    /** Adds `pathCount` strokes in one change set, and returns them ordered by id. */
    const addPaths = (session: DrawingSession, pathCount: number, anchorCount?: number) => {
        const layerId = getBottomLayerId(session);
        const paths = sortById(
            Array.from({ length: pathCount }, () => buildPath({ layerId }, anchorCount)),
        );
        commitEdits(
            session,
            paths.map((path) => ({ type: 'add', path })),
        );
        return paths;
    };

    const createOnlineDrawing = async (owner: TestDevice) => {
        const request = { id: generateId(), title: 'Harbor' };
        await owner.library.recordOnlineDrawing(
            await owner.network.ports.api.createDrawing(request),
        );
        return request.id;
    };

    const joinDrawing = async (device: TestDevice, drawingId: string) => {
        server.setRole(drawingId, device.userId!, 'editor');
        await device.library.recordOnlineDrawing(
            await device.network.ports.api.getDrawing(drawingId),
        );
    };

    return {
        clock,
        server,
        generateId,
        random,
        addDevice,
        buildPath,
        commitEdits,
        addPaths,
        createOnlineDrawing,
        joinDrawing,
        addPath: (session: DrawingSession) => addPaths(session, 1)[0],
        addImage: async (device: TestDevice, session: DrawingSession, content = 'pixels') => {
            await device.files.writeText('picked/photo.png', content);
            const imageUrl = await session.images.addImageFile('picked/photo.png');
            const layerId = getBottomLayerId(session);
            const path = createTestImage({ id: generateId(), layerId, imageUrl });
            commitEdits(session, [{ type: 'add', path }]);
            return { ...path, imageUrl };
        },
        getLog: (drawingId: string) => server.getDrawing(drawingId).log,
        getServerContent: (drawingId: string) => {
            const { paths, layers } = replayLog(server.getDrawing(drawingId));
            return {
                paths: sortById([...paths].map(([id, path]) => decodePath(id, path))),
                layers,
            };
        },
        /** Opens a new offline drawing on a new device. */
        startOfflineDrawing: async (paths: PathRecord[] = [], userId: string | null = null) => {
            const device = await addDevice(userId);
            const drawing = { title: 'Sketch', layers: TEST_LAYERS, paths };
            const drawingId = await device.library.createOfflineDrawing(drawing);
            return { device, drawingId, session: await device.openDrawing(drawingId) };
        },
        /** Opens a new online drawing for its owner Ada and its editor Ben. */
        startSharedDrawing: async () => {
            const ada = await addDevice('ada');
            const ben = await addDevice('ben');
            const drawingId = await createOnlineDrawing(ada);
            await joinDrawing(ben, drawingId);
            const adaSession = await ada.openDrawing(drawingId);
            const benSession = await ben.openDrawing(drawingId);
            return { drawingId, ada, ben, adaSession, benSession };
        },
    };
};

export type TestWorld = ReturnType<typeof createTestWorld>;
