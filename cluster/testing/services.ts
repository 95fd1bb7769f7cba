import { join } from 'node:path';

import { type Environment, readDocumentedCommand } from '@/cluster/testing/commands';
import { createProcessGroup } from '@/cluster/testing/processGroup';
import { waitUntil } from '@/cluster/testing/waitUntil';

const CELERY_COMMAND = 'poetry run celery --quiet --app wsgi:celery';

type ServiceContext = { directory: string; environment: Environment };

export const createRedis = ({ directory }: ServiceContext, port: number) =>
    createProcessGroup({
        command: `redis-server --bind 127.0.0.1 --port ${port} --save '' --dir '${directory}'`,
        environment: {},
        logPath: join(directory, 'redis.log'),
        isReady: (log) => log.includes('Ready to accept connections'),
    });

/** aiosmtpd prints each message that it receives. */
export const createSmtpServer = ({ directory }: ServiceContext, port: number) => {
    const processGroup = createProcessGroup({
        command: `poetry run python -u -m aiosmtpd --nosetuid --debug --listen 127.0.0.1:${port}`,
        environment: {},
        logPath: join(directory, 'smtp.log'),
        isReady: (log) => log.includes('Server is listening'),
    });

    const findCode = (email: string) =>
        processGroup
            .readLog()
            .split('MESSAGE FOLLOWS')
            .findLast((message) => message.includes(`\nTo: ${email}`))
            ?.match(/sign-in code is (\d{6})/)?.[1];

    return {
        ...processGroup,
        waitForCode: (email: string) => waitUntil(`${email} has a code`, () => findCode(email)),
    };
};

/** gunicorn with a single worker, so that a URL identifies one process. */
export const createApiServer = ({ directory, environment }: ServiceContext, port: number) => {
    const url = `http://127.0.0.1:${port}`;

    const getReadinessStatus = () =>
        fetch(`${url}/ready`, { method: 'HEAD' }).then(
            ({ status }) => status,
            () => null,
        );

    const processGroup = createProcessGroup({
        command: readDocumentedCommand('poetry run gunicorn', {
            '127.0.0.1:8000': `127.0.0.1:${port}`,
            '--workers 2': '--workers 1',
        }),
        environment,
        logPath: join(directory, `gunicorn-${port}.log`),
        isReady: async () => (await getReadinessStatus()) === 204,
    });

    return {
        ...processGroup,
        url,
        getReadinessStatus,
        getWorkerPid: () =>
            Number(/Booting worker with pid: (\d+)/.exec(processGroup.readLog())?.[1]),
    };
};

export const createWorker = ({ directory, environment }: ServiceContext) =>
    createProcessGroup({
        command: readDocumentedCommand(`${CELERY_COMMAND} worker`),
        environment,
        logPath: join(directory, 'worker.log'),
        isReady: (log) => log.includes(' ready.'),
    });

export const createScheduler = ({ directory, environment }: ServiceContext) =>
    createProcessGroup({
        command: readDocumentedCommand(`${CELERY_COMMAND} beat`, {
            '/var/lib/lineflock': `'${directory}'`,
        }),
        environment,
        logPath: join(directory, 'scheduler.log'),
        isReady: (log) => log.includes('beat: Starting'),
    });
