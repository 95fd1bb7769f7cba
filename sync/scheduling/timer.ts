import type { Clock } from '@/sync/ports';

export type Timer = {
    /** Does nothing while the timer is running. */
    start(delayMs: number): void;
    restart(delayMs: number): void;
    cancel(): void;
    isRunning(): boolean;
};

export const createTimer = (clock: Clock, onTimeout: () => void): Timer => {
    let cancelTimer: (() => void) | null = null;

    const start = (delayMs: number): void => {
        cancelTimer ??= clock.startTimer(() => {
            cancelTimer = null;
            onTimeout();
        }, delayMs);
    };

    const cancel = (): void => {
        cancelTimer?.();
        cancelTimer = null;
    };

    return {
        start,
        restart: (delayMs) => {
            cancel();
            start(delayMs);
        },
        cancel,
        isRunning: () => cancelTimer !== null,
    };
};
