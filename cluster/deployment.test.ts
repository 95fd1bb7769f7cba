import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { requestSignInCode } from '@/api/actions/requestSignInCode';
import { verifySignInCode } from '@/api/actions/verifySignInCode';
import { getDrawing } from '@/api/queries/getDrawing';
import { type NodeSession, waitUntilSynced } from '@/api/realtime/testing/nodeClient';
import { type Cluster, startCluster } from '@/cluster/testing/cluster';
import { readDocumentedCommand } from '@/cluster/testing/commands';
import {
    addPath,
    closeClients,
    openRoom,
    type RoomClient,
    waitForPath,
} from '@/cluster/testing/room';
import { waitUntil } from '@/cluster/testing/waitUntil';
import type { OfflineCopy } from '@/sync/library/types';
import { getContent, getPaths } from '@/sync/testing/testWorld';

let cluster: Cluster;
let ada: RoomClient;
let ben: RoomClient;

beforeAll(async () => {
    cluster = await startCluster({ serverCount: 1 });
    await cluster.scheduler.start();
});

afterAll(() => cluster?.stop());

const connectTwoUsers = async () => {
    await cluster.startServices();
    [ada, ben] = await openRoom(await cluster.createMembers(2), [cluster.servers[0].url]);
};

describe('a new deployment', () => {
    beforeEach(connectTwoUsers);

    afterEach(closeClients);

    const signInWithMailedCode = async (email: string) =>
        verifySignInCode(ada.api, email, await cluster.smtpServer.waitForCode(email));

    test('lets two users sign in by mail and draw together', async () => {
        await Promise.all([waitForPath(ben, addPath(ada)), waitForPath(ada, addPath(ben))]);

        expect(getContent(ada.session)).toEqual(getContent(ben.session));
    });

    test('retries a sign-in mail after an SMTP outage', async () => {
        await cluster.smtpServer.kill();
        await requestSignInCode(ada.api, 'retried@example.com');
        await waitUntil('the task fails', () => cluster.worker.readLog().includes('Retry in'));

        await cluster.smtpServer.start();

        const { user } = await signInWithMailedCode('retried@example.com');
        expect(user.email).toBe('retried@example.com');
    });

    test('sends a sign-in mail that was requested while the worker was stopped', async () => {
        await cluster.worker.stop();
        await requestSignInCode(ada.api, 'queued@example.com');

        await cluster.worker.start();

        const { user } = await signInWithMailedCode('queued@example.com');
        expect(user.email).toBe('queued@example.com');
    });

    test('logs neither a sign-in code nor a token', async () => {
        await requestSignInCode(ada.api, 'logged@example.com');
        const code = await cluster.smtpServer.waitForCode('logged@example.com');
        const { token } = await verifySignInCode(ada.api, 'logged@example.com', code);

        const log = cluster.servers[0].readLog() + cluster.worker.readLog();

        // The lookbehind excludes the fraction of a timestamp.
        expect(log).not.toMatch(new RegExp(`(?<!\\.)\\b${code}\\b`));
        expect(log).not.toContain(token);
    });

    test('renders a thumbnail on schedule', async () => {
        addPath(ada);

        const thumbnailUrl = await waitUntil(
            'the drawing has a thumbnail',
            async () => (await getDrawing(ada.api, ada.session.drawingId)).thumbnailUrl,
        );

        const response = await fetch(cluster.servers[0].url + thumbnailUrl, {
            headers: { Authorization: `Bearer ${ada.user.token}` },
        });
        expect((await response.blob()).type).toBe('image/png');
    });
});

describe('after a restore to an older backup', () => {
    const [BACKED_UP_COLOR, LOST_COLOR, NEW_COLOR] = ['#111111', '#222222', '#333333'];
    let imageUrl: string;
    let newPathId: string;
    let copy: OfflineCopy;

    const getStrokeColors = (session: NodeSession) =>
        getPaths(session)
            .map(({ strokeColor }) => strokeColor)
            .sort();

    const runWithBackupFile = (commandPrefix: string, fileName: string) => {
        const replacements = { [fileName]: `'${join(cluster.directory, fileName)}'` };
        return cluster.runCommand(readDocumentedCommand(commandPrefix, replacements));
    };

    const createBackup = async () => {
        await runWithBackupFile('pg_dump', 'lineflock.dump');
        await runWithBackupFile('tar --create', 'media.tar');
    };

    const restoreBackup = async () => {
        const { servers, worker, scheduler } = cluster;
        await Promise.all([...servers, worker, scheduler].map((service) => service.stop()));
        await cluster.eraseData();
        await runWithBackupFile('pg_restore', 'lineflock.dump');
        await runWithBackupFile('tar --extract', 'media.tar');
        await cluster.migrateDatabase();
        await cluster.startServices();
    };

    // Ben is offline from the backup on. His next operation reuses the sequence number of Ada's
    // lost one before she returns, so only its `serverTime` reveals the divergence.
    beforeAll(async () => {
        await connectTwoUsers();
        await ada.files.writeText('photo.png', await readFile('assets/icons/icon.png', 'latin1'));
        imageUrl = await ada.session.images.addImageFile('photo.png');
        await waitForPath(ben, addPath(ada, { strokeColor: BACKED_UP_COLOR }));
        await createBackup();
        ben.disconnect();
        addPath(ada, { strokeColor: LOST_COLOR });
        await waitUntilSynced(ada.session);
        ada.disconnect();

        await restoreBackup();

        newPathId = addPath(ben, { strokeColor: NEW_COLOR });
        ben.connect();
        await waitUntilSynced(ben.session);
        ada.connect();
        copy = await new Promise(ada.library.subscribeToRecoveries);
    });

    afterAll(closeClients);

    test('a client that was ahead keeps its version as an offline copy', async () => {
        const copySession = await ada.openDrawing(copy.drawingId);

        expect(getStrokeColors(copySession)).toEqual([BACKED_UP_COLOR, LOST_COLOR]);
    });

    test("a client that was ahead reloads the server's version", async () => {
        await waitForPath(ada, newPathId);

        expect(getStrokeColors(ada.session)).toEqual([BACKED_UP_COLOR, NEW_COLOR]);
    });

    test('a client that was not ahead makes no copy', () => {
        expect(ben.library.state.getState().drawings).toMatchObject([{ mode: 'online' }]);
    });

    test('an uploaded image can be downloaded', async () => {
        const filePath = await ben.session.images.loadImageFile(imageUrl);

        expect(await ben.files.hasFile(filePath)).toBe(true);
    });
});
