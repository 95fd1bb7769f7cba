import type { ChangeSet, ReadonlyDocument } from '@/engine/document/types';
import { createEditor } from '@/engine/editor/editor';
import type { Editor } from '@/engine/editor/types';
import type { DrawingSession } from '@/sync/session/types';
import { REQUEST_TIMEOUT_MS } from '@/sync/testing/fakeNetwork';
import { buildErrorBody } from '@/sync/testing/fakeServer';
import { makeRandomEdit, pickItem, pickWeighted } from '@/sync/testing/randomEdits';
import type { TestDevice } from '@/sync/testing/testDevice';
import { createTestWorld, type TestWorld } from '@/sync/testing/testWorld';

const USER_IDS = ['ada', 'ben', 'cleo'];
const STEP_COUNT = 120;
/** Longer than a request timeout, the longest backoff and a head check together. */
const RECOVERY_DURATION_MS = 60_000;

/** A user who draws, and whose phone, network and disk fail at random. */
const createSimulatedUser = (world: TestWorld, device: TestDevice, drawingId: string) => {
    const { random, generateId } = world;
    const editorsByDocument = new WeakMap<ReadonlyDocument, Editor>();
    const unwrittenChangeSets = new Set<ChangeSet>();
    const persistedChangeSets: ChangeSet[] = [];
    const violations: string[] = [];
    let session: DrawingSession | null = null;

    device.disk.onWrite = () => {
        unwrittenChangeSets.forEach((changeSet) => {
            if (![...device.storage.rows.values()].some((row) => row.includes(changeSet.id)))
                return;
            unwrittenChangeSets.delete(changeSet);
            persistedChangeSets.push(changeSet);
        });
    };

    const restartApp = () => {
        violations.push(...device.storage.violations);
        unwrittenChangeSets.clear();
        session = null;
        device.restart();
    };

    const startEditor = (openSession: DrawingSession, document: ReadonlyDocument) => {
        const commitChangeSet = (changeSet: ChangeSet) => {
            unwrittenChangeSets.add(changeSet);
            openSession.commitChangeSet(changeSet);
        };
        const editor = createEditor({ document, commitChangeSet, generateId, random });
        openSession.subscribeToRejections(editor.handleRejection);
        editorsByDocument.set(document, editor);
        return editor;
    };

    const editDrawing = () => {
        session ??= device.library.openDrawing(drawingId);
        const { document } = session.status.getState();
        if (!document) return;
        const editor = editorsByDocument.get(document) ?? startEditor(session, document);
        makeRandomEdit(editor, document, random);
    };

    const closeDrawing = () => {
        // With a view far from the content, the next session can edit before its chunk has loaded.
        session?.saveView({ x: pickItem(random, [0, 50_000]), y: 50_000, zoom: 1, rotationDeg: 0 });
        session?.close();
        session = null;
    };

    const getMessageDelays = () =>
        pickWeighted(random, [
            [30, () => [random() * 200]],
            [2, () => []],
            [3, () => [random() * 200, random() * 3_000]],
            [1, () => [REQUEST_TIMEOUT_MS + random() * 3_000]],
        ])();

    return {
        device,
        persistedChangeSets,
        violations,
        restartApp,
        startFaults: () => {
            device.conditions.getDelays = getMessageDelays;
            device.disk.getDelayMs = () => random() * pickItem(random, [0, 10, 300]);
        },
        stopFaults: () => {
            device.conditions.getDelays = () => [0];
            device.disk.getDelayMs = () => 0;
            device.storage.faults.isDiskFull = false;
            device.killAfterWrites(Infinity);
            if (!device.isAlive()) restartApp();
            device.network.setOnline(true);
        },
        takeStep: () => {
            if (!device.isAlive()) return restartApp();
            pickWeighted<() => unknown>(random, [
                [30, editDrawing],
                [3, closeDrawing],
                [4, () => device.network.setOnline(random() < 0.7)],
                [2, () => (device.storage.faults.isDiskFull = random() < 0.25)],
                [2, () => device.killAfterWrites(1 + Math.floor(random() * 5))],
                [1, restartApp],
            ])();
        },
    };
};

/** Runs one seed, then ends all faults and gives the clients time to recover. */
export const runSimulation = async (seed: number) => {
    const world = createTestWorld(seed);
    const { clock, server, random } = world;
    // The largest size takes several chunks, and is compacted right after its download.
    const initialPathCount = pickWeighted(random, [
        [10, 0],
        [10, 12],
        [1, 1_200],
    ]);
    server.options.pageSize = 5 + initialPathCount / 4;

    const devices = await Promise.all(USER_IDS.map(world.addDevice));
    const drawingId = await world.createOnlineDrawing(devices[0]);
    const session = await devices[0].openDrawing(drawingId);
    world.addPaths(session, initialPathCount);
    session.close();
    await clock.advanceTime(0);
    for (const device of devices.slice(1)) await world.joinDrawing(device, drawingId);

    const hasRejections = seed % 3 === 0;
    if (hasRejections) {
        server.options.getRejection = ({ id }) =>
            id.startsWith('0') ? buildErrorBody(422, 'validation_failed') : null;
    }

    const users = devices.map((device) => createSimulatedUser(world, device, drawingId));
    users.forEach((user) => user.startFaults());
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
        pickItem(random, users).takeStep();
        if (random() < 0.01) server.sockets.forEach((socket) => socket.close());
        await clock.advanceTime(random() * pickItem(random, [0, 50, 500, 2_000]));
    }
    users.forEach((user) => user.stopFaults());
    await clock.advanceTime(RECOVERY_DURATION_MS);

    const log = world.getLog(drawingId).slice(initialPathCount);
    return { world, drawingId, users, log, hasRejections };
};
