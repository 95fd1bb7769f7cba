import { randomUUID } from 'node:crypto';

import { removeParticipant } from '@/api/actions/removeParticipant';
import { requestSignInCode } from '@/api/actions/requestSignInCode';
import { revokeToken } from '@/api/actions/revokeToken';
import { waitUntilSynced } from '@/api/realtime/testing/nodeClient';
import { type Cluster, startCluster } from '@/cluster/testing/cluster';
import {
    addPath,
    closeClients,
    openRoom,
    type RoomClient,
    waitForPath,
} from '@/cluster/testing/room';
import { waitUntil } from '@/cluster/testing/waitUntil';
import type { CurrentUser } from '@/sync/library/types';
import type { RealtimeEvents } from '@/sync/protocol/types';
import { getContent } from '@/sync/testing/testWorld';

let cluster: Cluster;

beforeAll(async () => {
    cluster = await startCluster({ serverCount: 2 });
});

beforeEach(() => cluster.startServices());

afterEach(closeClients);

afterAll(() => cluster?.stop());

/** Consecutive `users` connect to different processes. */
const openSplitRoom = (users: CurrentUser[]) =>
    openRoom(
        users,
        cluster.servers.map(({ url }) => url),
    );

const connectTwoUsers = async () => openSplitRoom(await cluster.createMembers(2));

const connectOneUserTwice = async () => {
    const [user] = await cluster.createMembers(1);
    return openSplitRoom([user, user]);
};

const recordEvents = <Name extends keyof RealtimeEvents>({ realtime }: RoomClient, name: Name) => {
    const payloads: RealtimeEvents[Name][] = [];
    realtime.subscribe(name, (payload) => payloads.push(payload));
    return payloads;
};

const waitForEvent = <Name extends keyof RealtimeEvents>(client: RoomClient, name: Name) => {
    const payloads = recordEvents(client, name);
    return waitUntil(`${name} arrives`, () => payloads.at(0));
};

const waitForCursor = ({ session }: RoomClient) =>
    waitUntil('a cursor arrives', () => session.presence.users.getState().at(0));

describe('a client of another process', () => {
    test('receives an operation as a broadcast', async () => {
        const [ada, ben] = await connectTwoUsers();
        const broadcast = waitForEvent(ben, 'op:applied');

        const pathId = addPath(ada);

        expect(await broadcast).toMatchObject([{ pathId, userId: ada.user.id, sequenceNumber: 1 }]);
    });

    test('sees a cursor', async () => {
        const [ada, ben] = await connectTwoUsers();

        ada.session.presence.moveCursor({ x: 120, y: 340 });

        expect(await waitForCursor(ben)).toMatchObject({ userId: ada.user.id, x: 120, y: 340 });
    });

    test('receives a chat message', async () => {
        const [ada, ben] = await connectTwoUsers();
        const broadcast = waitForEvent(ben, 'chat:message');
        const message = { id: randomUUID(), drawingId: ada.session.drawingId, text: 'Hej, 世界' };

        await ada.realtime.sendRequest('chat:send', message);

        expect(await broadcast).toMatchObject(message);
    });

    test('receives no operation after its removal', async () => {
        const [ada, ben, , dana] = await openSplitRoom(await cluster.createMembers(4));
        const kick = waitForEvent(ben, 'kicked');
        const broadcasts = recordEvents(ben, 'op:applied');

        await removeParticipant(ada.api, ada.session.drawingId, ben.user.id);
        await kick;
        await waitForPath(dana, addPath(ada));

        expect(broadcasts).toEqual([]);
    });
});

describe('a rate limit counts the requests to all processes', () => {
    const RATE_LIMITED = { status: 429, code: 'rate_limited' };

    test('for sign-in codes', async () => {
        const [first, second] = await connectOneUserTwice();

        for (let count = 0; count < 5; count++) await requestSignInCode(first.api, 'a@example.com');

        await expect(requestSignInCode(second.api, 'a@example.com')).rejects.toMatchObject(
            RATE_LIMITED,
        );
    });

    test('for wrong join codes', async () => {
        const [first, second] = await connectOneUserTwice();

        await Promise.allSettled(Array.from({ length: 10 }, () => first.joinDrawing('WRONG')));

        await expect(second.joinDrawing('WRONG')).rejects.toMatchObject(RATE_LIMITED);
    });

    test('for chat messages', async () => {
        const [first, second] = await connectOneUserTwice();
        const sendMessage = ({ realtime, session: { drawingId } }: RoomClient) =>
            realtime.sendRequest('chat:send', { id: randomUUID(), drawingId, text: 'Hello' });

        await Promise.all(Array.from({ length: 10 }, () => sendMessage(first)));

        await expect(sendMessage(second)).rejects.toMatchObject(RATE_LIMITED);
    });
});

describe.each([
    { state: 'running', applyRedisState: () => cluster.redis.start() },
    { state: 'down', applyRedisState: () => cluster.redis.kill() },
])('with Redis $state', ({ applyRedisState }) => {
    test('a removal kicks the socket in the other process', async () => {
        const [ada, ben] = await connectTwoUsers();
        const { drawingId } = ada.session;
        const kick = waitForEvent(ben, 'kicked');
        await applyRedisState();

        await removeParticipant(ada.api, drawingId, ben.user.id);

        expect(await kick).toEqual({ drawingId, reason: 'removed' });
    });

    test('a sign-out closes the socket in the other process', async () => {
        const [first, second] = await connectOneUserTwice();
        await applyRedisState();

        await revokeToken(first.api);

        const code = await waitUntil('the handshake is refused', second.unauthorizedCode.getState);
        expect(code).toBe('unauthorized');
    });
});

describe('a Redis outage', () => {
    test('fails the readiness check', async () => {
        await cluster.redis.kill();

        expect(await cluster.servers[0].getReadinessStatus()).toBe(503);
    });

    test('does not stop operations when Redis hangs instead of refusing', async () => {
        const [ada, ben] = await connectTwoUsers();
        cluster.redis.suspend();

        addPath(ada);
        await waitUntilSynced(ada.session);
        await waitForPath(ben, addPath(ada)).finally(cluster.redis.resume);

        expect(getContent(ben.session)).toEqual(getContent(ada.session));
    });

    test('leaves cursors working once it is over', async () => {
        const [ada, ben] = await connectTwoUsers();
        await cluster.redis.kill();
        addPath(ada);
        await waitUntilSynced(ada.session);
        await cluster.redis.start();

        ada.session.presence.moveCursor({ x: 120, y: 340 });

        expect(await waitForCursor(ben)).toMatchObject({ userId: ada.user.id });
    });
});
