import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';

import { type Environment, SERVER_DIRECTORY } from '@/cluster/testing/commands';
import { waitUntil } from '@/cluster/testing/waitUntil';

/** Kills the process group when descriptor 3 closes, which it also does if the test run dies. */
const WATCHDOG_COMMAND = '(read -r _ <&3; kill -KILL 0) &';

type ProcessGroupOptions = {
    command: string;
    environment: Environment;
    logPath: string;
    isReady: (log: string) => boolean | Promise<boolean>;
};

/** A long-running shell command in a process group of its own. It can be started repeatedly. */
export const createProcessGroup = ({
    command,
    environment,
    logPath,
    isReady,
}: ProcessGroupOptions) => {
    let child: ChildProcess | undefined;

    const isRunning = () => child?.exitCode === null && child.signalCode === null;

    /** Returns the output since the latest start. */
    const readLog = () => readFileSync(logPath, 'utf8');

    const spawnProcess = () => {
        const logDescriptor = openSync(logPath, 'w');
        const newChild = spawn('sh', ['-c', `${WATCHDOG_COMMAND} exec ${command} 3<&-`], {
            cwd: SERVER_DIRECTORY,
            env: { ...process.env, ...environment },
            stdio: ['ignore', logDescriptor, logDescriptor, 'pipe'],
            detached: true,
        });
        closeSync(logDescriptor);
        return newChild.on('exit', () => newChild.stdio[3]?.destroy());
    };

    const waitForExit = async () => {
        if (child && isRunning()) await once(child, 'exit');
        return child?.exitCode;
    };

    return {
        readLog,
        /** Starts the command unless it is running, and resolves when it is ready. */
        start: async () => {
            if (!isRunning()) child = spawnProcess();
            await waitUntil(`"${command}" is ready`, () => {
                if (!isRunning()) throw new Error(`"${command}" exited:\n${readLog()}`);
                return isReady(readLog());
            });
        },
        /** Sends SIGTERM to the main process, as a supervisor does. Resolves with the exit code. */
        stop: () => {
            child?.kill('SIGTERM');
            return waitForExit();
        },
        /** Suspends the main process. Its connections stay open and get no response. */
        suspend: () => child?.kill('SIGSTOP'),
        resume: () => child?.kill('SIGCONT'),
        /** Sends SIGKILL to the main process and its children. */
        kill: async () => {
            if (child?.pid && isRunning()) process.kill(-child.pid, 'SIGKILL');
            await waitForExit();
        },
    };
};
