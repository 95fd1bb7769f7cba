import { useSyncExternalStore } from 'react';

import type { ReadonlyStore } from '@/engine/store';

/**
 * Returns the state of `store` and renders again when it changes. `selectValue` narrows that to
 * one value; it must return a primitive or an existing object, never a new one.
 */
export function useStore<State>(store: ReadonlyStore<State>): State;
export function useStore<State, Value>(
    store: ReadonlyStore<State>,
    selectValue: (state: State) => Value,
): Value;
export function useStore<State>(
    store: ReadonlyStore<State>,
    selectValue = (state: State): unknown => state,
): unknown {
    return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}
