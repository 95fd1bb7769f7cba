import type { Clock } from '@/sync/ports';

export type Timer = {
    /** Does nothing while the timer is running. */
    startTimeout(delayMs: number): void;
    restartTimeout(delayMs: number): void;
    cancelTimeout(): void;
    isRunning(): boolean;
};

export const createTimer = (clock: Clock, onTimeout: () => void): Timer => {
    let cancelTimer: (() => void) | null = null;

    const startTimeout = (delayMs: number): void => {
        cancelTimer ??= clock.startTimer(() => {
            cancelTimer = null;
            onTimeout();
        }, delayMs);
    };

    const cancelTimeout = (): void => {
        cancelTimer?.();
        cancelTimer = null;
    };

    return {
        startTimeout,
        restartTimeout: (delayMs) => {
            cancelTimeout();
            startTimeout(delayMs);
        },
        cancelTimeout,
        isRunning: () => cancelTimer !== null,
    };
};
