import { setImmediate } from 'node:timers/promises';

import type { Clock } from '@/sync/ports';

export type FakeClock = Clock & {
    /** Runs the timers of the next `durationMs`, and all promise callbacks after each. */
    advanceTime(durationMs: number): Promise<void>;
};

type FakeTimer = { time: number; callback: () => void };

export const createFakeClock = (): FakeClock => {
    const timers: FakeTimer[] = [];
    let time = Date.parse('2030-01-01T00:00:00Z');

    return {
        getTime: () => time,
        startTimer: (callback, delayMs) => {
            const timer = { time: time + delayMs, callback };
            timers.splice(timers.findLastIndex((other) => other.time <= timer.time) + 1, 0, timer);
            return () => {
                if (timers.includes(timer)) timers.splice(timers.indexOf(timer), 1);
            };
        },
        advanceTime: async (durationMs) => {
            const endTime = time + durationMs;
            await setImmediate();
            while (timers.length > 0 && timers[0].time <= endTime) {
                const [timer] = timers.splice(0, 1);
                time = timer.time;
                timer.callback();
                await setImmediate();
            }
            time = endTime;
        },
    };
};

/** Resolves without a timer when `delayMs` is 0, so that most tests need not advance the clock. */
export const waitForDelay = async (clock: Clock, delayMs: number): Promise<void> => {
    if (delayMs > 0) await new Promise<void>((resolve) => clock.startTimer(resolve, delayMs));
};
