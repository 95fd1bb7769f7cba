import type { PathStyle, ToolOptions } from '@/engine/editor/types';
import { createStore, type ReadonlyStore } from '@/engine/store';
import type { KeyValueStorage } from '@/sync/ports';
import { ignoreError } from '@/sync/scheduling/tasks';

const PREFERENCES_KEY = 'preferences';

/** Settings of the device, shared by every account on it. */
export type Preferences = Readonly<{
    isStylusOnly: boolean;
    /** Whether the width and opacity sliders are shown. Null leaves it to the window's height. */
    hasStyleSliders: boolean | null;
    /** As they were last used, in any drawing. */
    toolSettings: (ToolOptions & { style: PathStyle }) | null;
}>;

export type PreferenceStore = ReadonlyStore<Preferences> & {
    /** Applies `changes` at once, and resolves when they are in storage. */
    updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
};

const DEFAULT_PREFERENCES: Preferences = {
    isStylusOnly: false,
    hasStyleSliders: null,
    toolSettings: null,
};

export const createPreferenceStore = (storage: KeyValueStorage): PreferenceStore => {
    const { getState, setState, subscribe } = createStore(DEFAULT_PREFERENCES);

    const restorePreferences = async (): Promise<void> => {
        const { [PREFERENCES_KEY]: json } = await storage.getMany([PREFERENCES_KEY]);
        if (json) setState({ ...getState(), ...(JSON.parse(json) as Partial<Preferences>) });
    };
    // The defaults apply when the row is unreadable.
    restorePreferences().catch(ignoreError);

    return {
        getState,
        subscribe,
        updatePreferences: (changes) => {
            setState({ ...getState(), ...changes });
            return storage.setMany({ [PREFERENCES_KEY]: JSON.stringify(getState()) });
        },
    };
};
