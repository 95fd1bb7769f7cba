import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createMember } from '@/api/realtime/testing/nodeClient';
import { readDocumentedCommand, runCommand } from '@/cluster/testing/commands';
import { createDatabase, readDevDatabaseUrl } from '@/cluster/testing/database';
import { findFreePorts } from '@/cluster/testing/proxy';
import {
    createApiServer,
    createRedis,
    createScheduler,
    createSmtpServer,
    createWorker,
} from '@/cluster/testing/services';

type ClusterOptions = { serverCount: number; databaseServerUrl?: string };

/**
 * Deploys the production entry on loopback, from an empty database, with a Redis and an SMTP server
 * of its own. The scheduler runs only once the caller starts it.
 */
export const startCluster = async ({
    serverCount,
    databaseServerUrl = readDevDatabaseUrl(),
}: ClusterOptions) => {
    let database = await createDatabase(databaseServerUrl);
    const directory = await mkdtemp(join(tmpdir(), 'lineflock-cluster-'));
    const [redisPort, smtpPort, ...serverPorts] = await findFreePorts(2 + serverCount);
    const environment = {
        DATABASE_URL: database.url,
        SECRET_KEY: randomBytes(32).toString('hex'),
        REDIS_URL: `redis://127.0.0.1:${redisPort}/0`,
        SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
        MAIL_SENDER: 'Lineflock <no-reply@example.com>',
        MEDIA_DIRECTORY: join(directory, 'media'),
        TRUSTED_PROXY_COUNT: '0',
        SIGN_IN_CODES_PER_ADDRESS_PER_HOUR: '1000',
        // Node reuses an idle connection for 4 s, and gunicorn would close it after 2 s.
        GUNICORN_CMD_ARGS: '--keep-alive 15',
    };
    const context = { directory, environment };
    const redis = createRedis(context, redisPort);
    const smtpServer = createSmtpServer(context, smtpPort);
    const servers = serverPorts.map((port) => createApiServer(context, port));
    const worker = createWorker(context);
    const scheduler = createScheduler(context);

    /** Starts whatever is not running, except the scheduler, and resolves when all is ready. */
    const startServices = async () => {
        await redis.start();
        await Promise.all([smtpServer, worker, ...servers].map((service) => service.start()));
    };

    const migrateDatabase = () =>
        runCommand(readDocumentedCommand('poetry run flask db upgrade'), environment);

    const stop = async () => {
        const services = [...servers, worker, scheduler, redis, smtpServer];
        await Promise.all(services.map((service) => service.kill()));
        await rm(directory, { recursive: true });
        await database.drop();
    };

    try {
        await mkdir(environment.MEDIA_DIRECTORY);
        await migrateDatabase();
        await startServices();
    } catch (error) {
        await stop();
        throw error;
    }

    return {
        directory,
        redis,
        smtpServer,
        servers,
        worker,
        scheduler,
        startServices,
        migrateDatabase,
        stop,
        runCommand: (command: string) => runCommand(command, environment),
        /** Signs up `count` users with the codes that the worker mails to them. */
        createMembers: (count: number) =>
            Promise.all(
                Array.from({ length: count }, () =>
                    createMember(servers[0].url, (_url, email) => smtpServer.waitForCode(email)),
                ),
            ),
        /** Replaces the database and the media directory with empty ones. */
        eraseData: async () => {
            await database.drop();
            database = await createDatabase(databaseServerUrl);
            environment.DATABASE_URL = database.url;
            await rm(environment.MEDIA_DIRECTORY, { recursive: true });
            await mkdir(environment.MEDIA_DIRECTORY);
        },
    };
};

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
