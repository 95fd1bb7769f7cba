import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import type { ReadonlyStore } from '@/engine/store';

const skipSubscription = (): (() => void) => () => {};

/** Like `useStore`, but a covered screen does not render for changes until it is shown again. */
export const useFocusedStore = <State>(store: ReadonlyStore<State>): State =>
    useSyncExternalStore(useIsFocused() ? store.subscribe : skipSubscription, store.getState);
