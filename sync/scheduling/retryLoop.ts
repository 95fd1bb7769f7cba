import type { Clock } from '@/sync/ports';
import { createTimer } from '@/sync/scheduling/timer';

const FIRST_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 30_000;

export const getBackoffMs = (failureCount: number): number =>
    Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);

/** Starts the next step of the work, or returns null when there is none. */
export type StepStarter = () => Promise<void> | null;

export type RetryLoop = {
    /** Runs steps until there is none. Does nothing during a step or a backoff. */
    runSteps(): void;
    skipBackoff(): void;
    /** Returns the number of failed steps since the last successful one. */
    getFailureCount(): number;
    stopSteps(): void;
};

export const createRetryLoop = (
    clock: Clock,
    startStep: StepStarter,
    onStepEnd: () => void,
): RetryLoop => {
    const backoffTimer = createTimer(clock, () => void runSteps());
    let failureCount = 0;
    let isRunning = false;
    let isStopped = false;

    const runSteps = async (): Promise<void> => {
        if (isRunning || backoffTimer.isRunning()) return;
        isRunning = true;
        while (!isStopped && !backoffTimer.isRunning()) {
            const step = startStep();
            if (!step && failureCount === 0) break;
            try {
                await step;
                failureCount = 0;
            } catch {
                failureCount += 1;
                if (!isStopped) backoffTimer.startTimeout(getBackoffMs(failureCount));
            }
            onStepEnd();
        }
        isRunning = false;
    };

    return {
        runSteps: () => void runSteps(),
        skipBackoff: () => {
            backoffTimer.cancelTimeout();
            void runSteps();
        },
        getFailureCount: () => failureCount,
        stopSteps: () => {
            isStopped = true;
            backoffTimer.cancelTimeout();
        },
    };
};
