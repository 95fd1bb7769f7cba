import { createDrawingLibrary } from '@/sync/library/drawingLibrary';
import type { Clock } from '@/sync/ports';
import { type FakeClock, waitForDelay } from '@/sync/testing/fakeClock';
import { createFakeFiles } from '@/sync/testing/fakeFiles';
import { createFakeNetwork, type NetworkConditions } from '@/sync/testing/fakeNetwork';
import type { FakeServer } from '@/sync/testing/fakeServer';
import { createFakeStorage } from '@/sync/testing/fakeStorage';

export type DeviceEnvironment = { clock: FakeClock; server: FakeServer; generateId: () => string };

const waitForever = () => new Promise<void>(() => {});

/** A phone: its storage and files outlive the app process, which can be killed at any moment. */
export const createTestDevice = (environment: DeviceEnvironment, userId: string | null) => {
    const { server, generateId } = environment;
    const rows = new Map<string, string>();
    const files = createFakeFiles();
    const conditions: NetworkConditions = { isOnline: true, getDelays: () => [0] };
    const disk = { getDelayMs: () => 0, onWrite: () => {} };

    const startProcess = () => {
        let isAlive = true;
        let writesUntilKill = Infinity;
        const clock: Clock = {
            getTime: environment.clock.getTime,
            startTimer: (callback, delayMs) =>
                environment.clock.startTimer(() => isAlive && callback(), delayMs),
        };
        const storage = createFakeStorage({
            rows,
            waitForDisk: async () => {
                await waitForDelay(clock, disk.getDelayMs());
                if (!isAlive) await waitForever();
            },
            onWrite: async () => {
                disk.onWrite();
                writesUntilKill -= 1;
                if (writesUntilKill === 0) kill();
                if (!isAlive) await waitForever();
            },
        });
        const network = createFakeNetwork(server, clock, files, conditions);
        const library = createDrawingLibrary({
            storage,
            files,
            clock,
            generateId,
            ...network.ports,
        });
        void library.setCurrentUser(userId === null ? null : { id: userId, token: userId });

        const kill = () => {
            isAlive = false;
            network.kill();
        };
        const killAfterWrites = (writeCount: number) => {
            writesUntilKill = writeCount;
        };
        return { storage, network, library, kill, killAfterWrites, isAlive: () => isAlive };
    };

    const device = {
        ...startProcess(),
        userId,
        files,
        conditions,
        disk,
        /** Kills the app and starts it again. */
        restart: () => {
            device.kill();
            Object.assign(device, startProcess());
        },
        setOnline: async (isOnline: boolean) => {
            device.network.setOnline(isOnline);
            await environment.clock.advanceTime(0);
        },
        openDrawing: async (drawingId: string) => {
            const session = device.library.openDrawing(drawingId);
            await environment.clock.advanceTime(0);
            return session;
        },
        getSummaries: () => device.library.state.getState().drawings,
        getSummary: (drawingId: string) => device.getSummaries().find(({ id }) => id === drawingId),
    };
    return device;
};

export type TestDevice = ReturnType<typeof createTestDevice>;
