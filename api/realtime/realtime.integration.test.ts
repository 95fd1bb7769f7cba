import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';

import { removeParticipant } from '@/api/actions/removeParticipant';
import { revokeToken } from '@/api/actions/revokeToken';
import { NetworkError } from '@/api/errors';
import { type DevServer, startDevServer } from '@/api/realtime/testing/devServer';
import {
    createMember,
    type NodeClient,
    type NodeSession,
    startNodeClient,
    waitForPathCount,
    waitUntilSynced,
} from '@/api/realtime/testing/nodeClient';
import { createLayers } from '@/engine/document/layers';
import { type PathProperties, updatePathRecord } from '@/engine/document/paths';
import type { Edit } from '@/engine/document/types';
import { createEditor } from '@/engine/editor/editor';
import { createTestImage, createTestPath } from '@/engine/testing/paths';
import { createRandom } from '@/engine/testing/random';
import { waitForState } from '@/sync/scheduling/tasks';
import { ServerError } from '@/sync/serverError';
import { makeRandomEdit } from '@/sync/testing/randomEdits';
import { getContent, getPaths } from '@/sync/testing/testWorld';

jest.setTimeout(120_000);

let server: DevServer;
const clients: NodeClient[] = [];

beforeAll(async () => {
    server = await startDevServer();
});

afterEach(() => Promise.all(clients.splice(0).map(({ library }) => library.setCurrentUser(null))));

afterAll(() => server.stop());

const addClient = async (user?: NodeClient['user']) => {
    const client = await startNodeClient(server.url, user ?? (await createMember(server.url)));
    clients.push(client);
    return client;
};

const startSharedDrawing = async () => {
    const [ada, ben] = await Promise.all([addClient(), addClient()]);
    const { id: drawingId, joinCode } = await ada.createDrawing();
    await ben.joinDrawing(joinCode);
    const adaSession = await ada.openDrawing(drawingId);
    const benSession = await ben.openDrawing(drawingId);
    return { drawingId, ada, ben, adaSession, benSession };
};

const commitEdit = (session: NodeSession, edit: Edit) =>
    session.commitChangeSet({ id: randomUUID(), edits: [edit] });

const addPath = (session: NodeSession, properties: Partial<PathProperties> = {}) => {
    const layerId = session.document.getLayers()[0].id;
    const path = createTestPath({ id: randomUUID(), layerId, ...properties });
    commitEdit(session, { type: 'add', path });
    return path;
};

describe('a server that is killed with SIGKILL', () => {
    test('mid-replay neither loses nor doubles an acknowledged operation', async () => {
        const PATH_COUNT = 4_000;
        const { drawingId, ada, adaSession, benSession } = await startSharedDrawing();
        ada.disconnect();
        const pathIds = Array.from({ length: PATH_COUNT }, () => addPath(adaSession).id);

        const requestSpy = jest.spyOn(ada.realtime, 'sendRequest');

        ada.connect();
        // The delays spread the kills over the moments before, during and after a transaction.
        for (const killDelayMs of [0, 8, 20]) {
            const countAtStart = adaSession.status.getState().pendingCount;
            await waitForState(
                adaSession.status,
                ({ pendingCount }) => pendingCount < countAtStart,
            );
            await setTimeout(killDelayMs);
            await server.killProcess('SIGKILL');
            await server.restartProcess();
            expect(adaSession.status.getState().pendingCount).toBeGreaterThan(0);
            clients.forEach(({ realtime }) => realtime.reconnectSocket());
        }
        await waitUntilSynced(adaSession);
        await waitForPathCount(benSession, PATH_COUNT);

        const log = await ada.fetchLog(drawingId);
        const responses = await Promise.allSettled(
            requestSpy.mock.results.map(({ value }) => value),
        );
        const acknowledgements = responses.flatMap((response) =>
            response.status === 'fulfilled' && Array.isArray(response.value) ? response.value : [],
        );
        expect(acknowledgements.length).toBeGreaterThan(PATH_COUNT / 2);
        expect(acknowledgements.map(({ sequenceNumber }) => log[sequenceNumber - 1])).toMatchObject(
            acknowledgements,
        );
        expect(log.map(({ pathId }) => pathId)).toEqual(pathIds);
        expect(getContent(benSession)).toEqual(getContent(adaSession));
    });

    test('is reported as a repeated failure, and is reconnected to without any call', async () => {
        const { adaSession, benSession } = await startSharedDrawing();

        await server.killProcess('SIGKILL');
        addPath(adaSession);
        await waitForState(adaSession.status, ({ hasRepeatedFailures }) => hasRepeatedFailures);
        await server.restartProcess();

        expect(await waitUntilSynced(adaSession)).toMatchObject({ hasRepeatedFailures: false });
        expect(await waitForPathCount(benSession, 1)).toBe(1);
    });
});

describe('the real server', () => {
    test('accepts whatever the editor produces, and a newcomer downloads the same', async () => {
        const { drawingId, ada, adaSession } = await startSharedDrawing();
        const random = createRandom(1);
        const editor = createEditor({ ...adaSession, generateId: randomUUID, random });

        for (let index = 0; index < 300; index++)
            makeRandomEdit(editor, adaSession.document, random);
        const { failedCount } = await waitUntilSynced(adaSession);

        const newSession = await (await addClient(ada.user)).openDrawing(drawingId);
        expect(failedCount).toBe(0);
        expect(getContent(newSession)).toEqual(getContent(adaSession));
    });

    test('rejects an invalid edit and continues with the next', async () => {
        const { adaSession, benSession } = await startSharedDrawing();
        const path = addPath(adaSession);

        commitEdit(adaSession, { type: 'update', path: updatePathRecord(path, { opacity: 2 }) });
        addPath(adaSession);

        expect(await waitUntilSynced(adaSession)).toMatchObject({
            failureCode: 'validation_failed',
        });
        await waitForPathCount(benSession, 2);
        expect(getPaths(adaSession)).toEqual(getPaths(benSession));
    });

    test("fails a removed participant's queue", async () => {
        const { drawingId, ada, ben, benSession } = await startSharedDrawing();
        ben.disconnect();
        addPath(benSession);

        await removeParticipant(ada.api, drawingId, ben.user.id);
        ben.connect();

        const status = await waitForState(benSession.status, ({ failedCount }) => failedCount > 0);
        expect(status.readOnlyReason).toBe('removed');
    });

    test("fails a viewer's queue", async () => {
        const { drawingId, ada, ben, benSession } = await startSharedDrawing();
        ben.disconnect();
        addPath(benSession);

        await ada.api.PATCH('/drawings/{drawingId}/participants/{userId}', {
            params: { path: { drawingId, userId: ben.user.id } },
            body: { role: 'viewer' },
        });
        ben.connect();

        const status = await waitForState(benSession.status, ({ failedCount }) => failedCount > 0);
        expect(status.readOnlyReason).toBe('viewer');
    });

    test('kicks the participants of a deleted drawing', async () => {
        const { drawingId, ada, benSession } = await startSharedDrawing();

        await ada.library.removeDrawing(drawingId);

        const status = await waitForState(
            benSession.status,
            (state) => state.readOnlyReason !== null,
        );
        expect(status.readOnlyReason).toBe('deleted');
    });

    test('shares a new title and default palette', async () => {
        const { drawingId, ada, ben } = await startSharedDrawing();
        const defaultPalette = { id: randomUUID(), name: 'Sea', swatches: ['#1971C2'] };

        await ada.library.renameDrawing(drawingId, '灯台');
        await ada.library.setDefaultPalette(drawingId, defaultPalette);

        const { drawings } = await waitForState(
            ben.library.state,
            (state) => state.drawings[0].defaultPalette !== null,
        );
        expect(drawings).toMatchObject([{ title: '灯台', defaultPalette }]);
    });

    test('relays a stroke preview', async () => {
        const { adaSession, benSession } = await startSharedDrawing();
        const header = { pathId: randomUUID(), strokeColor: '#1971C2', strokeWidth: 4, opacity: 1 };

        adaSession.presence.startStroke(header);
        adaSession.presence.extendStroke({ x: 10, y: 20 });
        const previews = await waitForState(
            benSession.presence.strokePreviews,
            ({ length }) => length > 0,
        );
        [adaSession, benSession].forEach((session) => session.close());

        expect(previews).toMatchObject([{ ...header, points: [10, 20] }]);
    });

    test('takes a drawing with an image through Move online', async () => {
        const ada = await addClient();
        const layers = createLayers(randomUUID, (layerNumber) => `Layer ${layerNumber}`);
        const offlineId = await ada.library.createOfflineDrawing({ title: 'Sketch', layers });
        const offlineSession = await ada.openDrawing(offlineId);
        await ada.files.writeText('photo.png', await readFile('assets/icons/icon.png', 'latin1'));
        const imageUrl = await offlineSession.images.addImageFile('photo.png');
        const layerId = offlineSession.document.getLayers()[1].id;
        const image = createTestImage({ id: randomUUID(), layerId, imageUrl });
        commitEdit(offlineSession, { type: 'add', path: image });

        const drawingId = await ada.library.moveOnline(offlineId, { isPro: false });

        const secondDevice = await addClient(ada.user);
        const session = await secondDevice.openDrawing(drawingId);
        const imagePath = await session.images.loadImageFile(getPaths(session)[0].imageUrl!);
        expect(secondDevice.files.readText(imagePath)).toMatch(/^\x89PNG/);
        expect(getContent(session)).toEqual(getContent(await ada.openDrawing(drawingId)));
    });
});

describe('a socket request', () => {
    test('for a position that is not in the log rejects with log_diverged', async () => {
        const { drawingId, ada } = await startSharedDrawing();
        const position = { sequenceNumber: 5, serverTime: new Date().toISOString() };

        const request = ada.realtime.sendRequest('drawing:head', { drawingId, ...position });

        await expect(request).rejects.toThrow(ServerError);
        await expect(request).rejects.toMatchObject({ code: 'log_diverged' });
    });

    test('rejects at once when there is no connection', async () => {
        const ada = await addClient();
        ada.disconnect();

        const request = ada.realtime.sendRequest('drawing:head', { drawingId: randomUUID() });

        await expect(request).rejects.toThrow(NetworkError);
    });
});

test('a revoked token is reported as unauthorized', async () => {
    const ada = await addClient();

    await revokeToken(ada.api);

    expect(await waitForState(ada.unauthorizedCode, (code) => code !== null)).toBe('unauthorized');
});
