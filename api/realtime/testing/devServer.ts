import { type ChildProcessByStdio, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';

type PythonProcess = ChildProcessByStdio<Writable, Readable, null>;

/** Keeps a temporary database, which outlives a killed server, until its input is closed. */
const DATABASE_SCRIPT = `
import sys
from dev.databases import create_temporary_database
from dev.environment import DevEnvironment

with create_temporary_database(DevEnvironment().database_url) as url:
    print(url, flush=True)
    sys.stdin.read()
`;

/** The working directory must be the repository root. */
const spawnPython = (pythonArguments: string[], environment: Record<string, string> = {}) =>
    spawn(resolve('server/.venv/bin/python'), pythonArguments, {
        cwd: 'server',
        env: { ...process.env, ...environment },
        stdio: ['pipe', 'pipe', 'inherit'],
    });

/** Resolves with the first match of `pattern` in the output, and keeps draining the output. */
const waitForOutput = (child: PythonProcess, pattern: RegExp) =>
    new Promise<string>((resolveMatch, reject) => {
        createInterface(child.stdout).on('line', (line) => {
            const match = pattern.exec(line);
            if (match) resolveMatch(match[0]);
        });
        child.on('error', reject);
        child.on('exit', (exitCode) => reject(new Error(`Python exited with code ${exitCode}`)));
    });

const waitForExit = async (child: PythonProcess) => {
    if (child.exitCode === null && child.signalCode === null) await once(child, 'exit');
};

/** Starts the development server on a free port, with a database and media directory of its own. */
export const startDevServer = async () => {
    const databaseProcess = spawnPython(['-c', DATABASE_SCRIPT]);
    const environment = {
        DATABASE_URL: await waitForOutput(databaseProcess, /postgres\S+/),
        MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'lineflock-')),
    };
    let serverProcess: PythonProcess;

    const startProcess = (port: string) => {
        serverProcess = spawnPython(['-m', 'dev'], { ...environment, API_PORT: port });
        return waitForOutput(serverProcess, /http:\/\/127\.0\.0\.1:\d+/);
    };

    const killProcess = (signal: NodeJS.Signals) => {
        serverProcess.kill(signal);
        return waitForExit(serverProcess);
    };

    const stop = async () => {
        await killProcess('SIGKILL');
        databaseProcess.stdin.end();
        await waitForExit(databaseProcess);
        await rm(environment.MEDIA_DIRECTORY, { recursive: true });
    };

    const url = await startProcess('0').catch(async (error) => {
        await stop();
        throw error;
    });

    return {
        url,
        databaseUrl: environment.DATABASE_URL,
        killProcess,
        /** Starts a killed server again, on the same port and database. */
        restartProcess: () => startProcess(new URL(url).port),
        stop,
    };
};

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
