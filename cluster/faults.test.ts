import { type Cluster, startCluster } from '@/cluster/testing/cluster';
import { readDevDatabaseUrl } from '@/cluster/testing/database';
import { startProxy, type TcpProxy } from '@/cluster/testing/proxy';
import {
    closeClients,
    fetchServerContent,
    openRoom,
    type RoomClient,
} from '@/cluster/testing/room';
import { waitUntil } from '@/cluster/testing/waitUntil';
import { startWorkload, type Workload } from '@/cluster/testing/workload';
import type { CurrentUser } from '@/sync/library/types';
import { getContent } from '@/sync/testing/testWorld';

const CLIENT_COUNT = 50;

let databaseProxy: TcpProxy;
let cluster: Cluster;
/** Each prefers one of the two servers, and fails over to the other. */
let loadBalancers: TcpProxy[] = [];
let editors: CurrentUser[];
let clients: RoomClient[];
let workload: Workload;

beforeAll(async () => {
    databaseProxy = await startProxy([readDevDatabaseUrl()]);
    cluster = await startCluster({ serverCount: 2, databaseServerUrl: databaseProxy.url });
    const urls = cluster.servers.map(({ url }) => url);
    loadBalancers = await Promise.all([startProxy(urls), startProxy(urls.toReversed())]);
    editors = await cluster.createMembers(CLIENT_COUNT - 1);
});

beforeEach(async () => {
    await cluster.startServices();
    const [owner] = await cluster.createMembers(1);
    clients = await openRoom(
        [owner, ...editors],
        loadBalancers.map(({ url }) => url),
    );
    workload = startWorkload(clients);
    await workload.waitForProgress();
});

afterEach(async () => {
    databaseProxy.acceptConnections();
    workload?.stop();
    await closeClients();
});

afterAll(async () => {
    await cluster?.stop();
    await Promise.all([databaseProxy, ...loadBalancers].map((proxy) => proxy.stop()));
});

/** Every edit is in the log once, as it was acknowledged, and every client equals the server. */
const expectConvergence = async () => {
    await workload.drainQueues();
    const log = await clients[0].fetchLog(clients[0].session.drawingId);
    const loggedResults = new Map(
        log.map(({ id, sequenceNumber, serverTime }) => [id, { id, sequenceNumber, serverTime }]),
    );
    const acknowledgements = workload.getAcknowledgements();
    const serverContent = await fetchServerContent(clients[0]);

    expect(acknowledgements.map(({ id }) => loggedResults.get(id))).toEqual(acknowledgements);
    expect(log).toHaveLength(workload.getEditCount());
    clients.forEach(({ session }) => expect(getContent(session)).toEqual(serverContent));
};

describe(`${CLIENT_COUNT} clients that draw across two processes lose no operation`, () => {
    test('when one process is killed', async () => {
        await cluster.servers[0].kill();
        await workload.waitForProgress();

        await expectConvergence();
    });

    test('when one process shuts down gracefully', async () => {
        const exitCode = await cluster.servers[1].stop();
        await workload.waitForProgress();

        expect(exitCode).toBe(0);
        await expectConvergence();
    });

    test('while Redis is down', async () => {
        await cluster.redis.kill();
        await workload.waitForProgress();

        await expectConvergence();
    });

    test('when PostgreSQL is unreachable for a time', async () => {
        databaseProxy.cutConnections();
        await waitUntil('every client has a queued edit', () =>
            clients.every(({ session }) => session.status.getState().pendingCount > 0),
        );
        databaseProxy.acceptConnections();
        await workload.waitForProgress();

        await expectConvergence();
    });

    test('while the Celery worker is stopped', async () => {
        await cluster.worker.stop();
        await workload.waitForProgress();

        await expectConvergence();
    });
});
