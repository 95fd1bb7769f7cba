import { systemClock } from '@/api/realtime/systemClock';
import { createTimeSlicer } from '@/sync/scheduling/timeSlicer';

/** Returns a `yieldIfDue` for the engine's long tasks, which rejects once `signal` is aborted. */
export const createCancellableYield = (signal: AbortSignal): (() => Promise<void>) => {
    const { yieldIfDue } = createTimeSlicer(systemClock);

    return async () => {
        await yieldIfDue();
        if (signal.aborted) throw new Error('The task was cancelled through its AbortSignal');
    };
};
