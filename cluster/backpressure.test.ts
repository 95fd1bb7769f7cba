import { randomUUID } from 'node:crypto';

import { io, type Socket } from 'socket.io-client';

import { type Cluster, startCluster } from '@/cluster/testing/cluster';
import { startProxy, type TcpProxy } from '@/cluster/testing/proxy';
import {
    addPath,
    buildPath,
    closeClients,
    openRoom,
    type RoomClient,
    waitForPath,
} from '@/cluster/testing/room';
import { waitUntil } from '@/cluster/testing/waitUntil';
import { encodeOperation } from '@/sync/protocol/operations';
import type { ClientOperation } from '@/sync/protocol/types';
import { getContent } from '@/sync/testing/testWorld';

/** Each test offers this much to one socket. A server that buffered it would exceed the bound. */
const LOAD_BYTES = 48_000_000;
const MAX_MEMORY_GROWTH_BYTES = LOAD_BYTES / 2;
const MAX_EVENTS_PER_SECOND = 500;

let cluster: Cluster;
/** Carries the connections of `reader` and `rawSocket`. */
let proxy: TcpProxy;
let ada: RoomClient;
let ben: RoomClient;
let reader: RoomClient;
/** A socket of Ada's without the sync client, which would never send such traffic. */
let rawSocket: Socket;

beforeAll(async () => {
    cluster = await startCluster({ serverCount: 1 });
});

beforeEach(async () => {
    const { url } = cluster.servers[0];
    proxy = await startProxy([url]);
    [ada, ben, reader] = await openRoom(await cluster.createMembers(3), [url, url, proxy.url]);
    const auth = { token: ada.user.token };
    rawSocket = io(proxy.url, {
        transports: ['websocket'],
        forceNew: true,
        reconnection: false,
        auth,
    });
    await waitUntil('the raw socket connects', () => rawSocket.connected);
});

afterEach(async () => {
    rawSocket?.disconnect();
    await closeClients();
    await proxy.stop();
});

afterAll(() => cluster?.stop());

const readResidentBytes = async () => {
    const { stdout } = await cluster.runCommand(
        `ps -o rss= -p ${cluster.servers[0].getWorkerPid()}`,
    );
    return Number(stdout) * 1024;
};

/** Returns how far the server's resident memory rose above its start while `runLoad` ran. */
const measureMemoryGrowth = async (runLoad: () => Promise<unknown>) => {
    const samples = [await readResidentBytes()];
    let isFinished = false;
    await Promise.all([
        runLoad().finally(() => (isFinished = true)),
        waitUntil('the load ends', async () => {
            samples.push(await readResidentBytes());
            return isFinished;
        }),
    ]);
    return Math.max(...samples) - samples[0];
};

/** Commits updates of one 2,000-anchor path until the room has been sent `LOAD_BYTES`. */
const broadcastLargeOperations = async () => {
    const value = 1_000 / 3;
    const anchor = { x: value, y: value, inX: value, inY: value, outX: value, outY: value };
    const { payload, ...envelope } = encodeOperation(ada.session.drawingId, {
        id: randomUUID(),
        changeSetId: randomUUID(),
        clientTime: Date.now(),
        edit: { type: 'update', path: buildPath(ada) },
    });
    const operation = { ...envelope, payload: { ...payload, anchors: Array(2_000).fill(anchor) } };
    const operationCount = LOAD_BYTES / JSON.stringify(operation).length;
    for (let index = 0; index < operationCount; index++) {
        await ada.realtime.sendRequest('op', [
            { ...operation, id: randomUUID() } as ClientOperation,
        ]);
    }
};

test('a client that stops reading is dropped, and catches up when it reads again', async () => {
    proxy.pauseReading();

    const memoryGrowth = await measureMemoryGrowth(broadcastLargeOperations);
    const pathId = addPath(ada);
    await waitForPath(ben, pathId);
    proxy.resumeReading();
    await waitForPath(reader, pathId);

    expect(cluster.servers[0].readLog()).toMatch(/Dropped a socket because it left .* unread/);
    expect(cluster.servers[0].readLog()).not.toContain('Traceback');
    expect(memoryGrowth).toBeLessThan(MAX_MEMORY_GROWTH_BYTES);
    expect(getContent(reader.session)).toEqual(getContent(ben.session));
});

// Only `drawing:head` waits for the database, which lets the process read while it is handled.
test.each(['presence', 'drawing:head'])(
    'a client that floods %s is slowed while the room carries on',
    async (eventName) => {
        const EVENT_BYTES = 4_000;
        const EVENT_COUNT = LOAD_BYTES / EVENT_BYTES;
        const { drawingId } = ada.session;
        const payload = { drawingId, x: 1, y: 1, padding: 'x'.repeat(EVENT_BYTES) };
        await rawSocket.emitWithAck('drawing:join', { drawingId });
        const startTime = performance.now();
        let handledCount = 0;

        const memoryGrowth = await measureMemoryGrowth(async () => {
            for (let index = 0; index < EVENT_COUNT; index++) {
                rawSocket.emit(eventName, payload, () => handledCount++);
            }
            await waitForPath(ben, addPath(ada));
            await waitUntil(
                'the flood is under way',
                () => handledCount > 3 * MAX_EVENTS_PER_SECOND,
            );
        });

        // One second's events pass as a burst.
        const elapsedSeconds = (performance.now() - startTime) / 1000;
        expect(handledCount).toBeLessThanOrEqual(MAX_EVENTS_PER_SECOND * (elapsedSeconds + 1));
        expect(handledCount).toBeLessThan(EVENT_COUNT);
        expect(memoryGrowth).toBeLessThan(MAX_MEMORY_GROWTH_BYTES);
    },
);

test('a client that sends a huge frame is dropped while the room carries on', async () => {
    const memoryGrowth = await measureMemoryGrowth(() => {
        rawSocket.emit('op', 'x'.repeat(LOAD_BYTES));
        return waitUntil('the raw socket is dropped', () => rawSocket.disconnected);
    });
    await waitForPath(ben, addPath(ada));

    expect(cluster.servers[0].readLog()).toMatch(/Dropped a socket because it sent over/);
    expect(memoryGrowth).toBeLessThan(MAX_MEMORY_GROWTH_BYTES);
});
