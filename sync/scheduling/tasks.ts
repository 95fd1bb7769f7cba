import type { ReadonlyStore } from '@/engine/store';

/** The rejection handler of work whose failure is reported elsewhere or is repaired later. */
export const ignoreError = (): void => {};

export type TaskQueue = <Result>(runTask: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export const createTaskQueue = (): TaskQueue => {
    let lastTask: Promise<unknown> = Promise.resolve();

    return (runTask) => {
        const task = lastTask.then(runTask);
        lastTask = task.catch(ignoreError);
        return task;
    };
};

/**
 * Returns a function that runs `runTask` after any run in progress. Calls that arrive before the
 * next run starts share that run and its result.
 */
export const coalesceTask = (runTask: () => Promise<void>): (() => Promise<void>) => {
    const enqueueRun = createTaskQueue();
    let nextRun: Promise<void> | null = null;

    return () => {
        nextRun ??= enqueueRun(() => {
            nextRun = null;
            return runTask();
        });
        return nextRun;
    };
};

/** Resolves with the store's first state, from now on, that satisfies `isExpected`. */
export const waitForState = <State>(
    store: ReadonlyStore<State>,
    isExpected: (state: State) => boolean,
): Promise<State> =>
    new Promise((resolve) => {
        const checkState = (): void => {
            if (!isExpected(store.getState())) return;
            unsubscribe();
            resolve(store.getState());
        };
        const unsubscribe = store.subscribe(checkState);
        checkState();
    });
