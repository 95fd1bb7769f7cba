/** An observable value in the shape that `useSyncExternalStore` takes. */
export type ReadonlyStore<State> = {
    getState: () => State;
    subscribe: (listener: () => void) => () => void;
};

export type Store<State> = ReadonlyStore<State> & {
    setState: (state: State) => void;
};

export const createStore = <State>(initialState: State): Store<State> => {
    const listeners = new Set<() => void>();
    let state = initialState;

    return {
        getState: () => state,
        setState: (nextState) => {
            if (Object.is(state, nextState)) return;
            state = nextState;
            listeners.forEach((listener) => listener());
        },
        subscribe: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
};
