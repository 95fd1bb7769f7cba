import type { FrameScheduler, Job } from '@/engine/rendering/types';

/** Leaves the rest of a frame for React and the tools. */
export const SLICE_DURATION_MS = 10;

const ITEMS_PER_STEP = 256;

/** Calls `visit` for each of `items`, and yields after every `ITEMS_PER_STEP` calls. */
export function* visitInSteps<Item>(
    items: readonly Item[],
    visit: (item: Item, index: number) => void,
): Job<void> {
    for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
        const end = Math.min(items.length, start + ITEMS_PER_STEP);
        for (let index = start; index < end; index++) visit(items[index], index);
        yield;
    }
}

export type FrameTask = {
    /** Runs the callback in the next frame, once however often it is requested. */
    requestRun(): void;
    cancelRun(): void;
};

export const createFrameTask = (scheduler: FrameScheduler, callback: () => void): FrameTask => {
    let cancelFrame: (() => void) | null = null;
    return {
        requestRun: () => {
            cancelFrame ??= scheduler.requestFrame(() => {
                cancelFrame = null;
                callback();
            });
        },
        cancelRun: () => {
            cancelFrame?.();
            cancelFrame = null;
        },
    };
};

/** Runs at least one step of `job`, and then further steps until it ends or `deadlineMs` passes. */
export const advanceJob = <Result>(
    job: Job<Result>,
    scheduler: FrameScheduler,
    deadlineMs: number,
): IteratorResult<void, Result> => {
    let step = job.next();
    while (!step.done && scheduler.getTime() < deadlineMs) step = job.next();
    return step;
};

/** Runs one slice of `job` in each frame. Returns a function that cancels it. */
export const runJob = <Result>(
    job: Job<Result>,
    scheduler: FrameScheduler,
    onResult: (result: Result) => void,
): (() => void) => {
    const task = createFrameTask(scheduler, () => {
        const step = advanceJob(job, scheduler, scheduler.getTime() + SLICE_DURATION_MS);
        if (step.done) onResult(step.value);
        else task.requestRun();
    });
    task.requestRun();
    return task.cancelRun;
};
