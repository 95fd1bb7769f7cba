import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { runCommand } from '@/cluster/testing/commands';

/** Returns the development `DATABASE_URL`. Temporary databases are created on its server. */
export const readDevDatabaseUrl = (): string => {
    const fileValues = ['.env.example', '.env']
        .filter((path) => existsSync(path))
        .map((path) => parseEnv(readFileSync(path, 'utf8')));
    return Object.assign({}, ...fileValues, process.env).DATABASE_URL;
};

/** Creates an empty database on the PostgreSQL server of `serverUrl`. */
export const createDatabase = async (serverUrl: string) => {
    const name = `lineflock_cluster_${randomBytes(8).toString('hex')}`;
    const getUrl = (pathname: string) => Object.assign(new URL(serverUrl), { pathname }).href;
    const environment = { MAINTENANCE_URL: getUrl('postgres') };
    const commandArguments = `--maintenance-db "$MAINTENANCE_URL" ${name}`;

    await runCommand(`createdb ${commandArguments}`, environment);
    return {
        url: getUrl(name),
        drop: () => runCommand(`dropdb --force ${commandArguments}`, environment),
    };
};
