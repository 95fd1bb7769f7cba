import type { ReadonlyStore } from '@/engine/store';

/** The rejection handler of work whose failure is reported elsewhere or is repaired later. */
export const ignoreError = (): void => {};

/**
 * Returns a function that runs `runTask` after any run in progress. Calls that arrive before the
 * next run starts share that run and its result.
 */
export const coalesceTask = (runTask: () => Promise<void>): (() => Promise<void>) => {
    let lastRun: Promise<void> = Promise.resolve();
    let nextRun: Promise<void> | null = null;

    return () => {
        if (nextRun) return nextRun;
        nextRun = lastRun.then(() => {
            nextRun = null;
            return runTask();
        });
        lastRun = nextRun.catch(ignoreError);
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
