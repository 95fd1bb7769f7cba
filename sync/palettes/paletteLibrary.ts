import { createStore } from '@/engine/store';
import { createPaletteCollection } from '@/sync/palettes/collection';
import { syncPalettes } from '@/sync/palettes/paletteSync';
import type {
    PaletteApi,
    PaletteLibrary,
    PaletteRecord,
    PaletteState,
} from '@/sync/palettes/types';
import type { Clock, KeyValueStorage } from '@/sync/ports';
import { getBackoffMs } from '@/sync/scheduling/retryLoop';
import { coalesceTask, ignoreError } from '@/sync/scheduling/tasks';
import { createTimer } from '@/sync/scheduling/timer';
import { ServerError } from '@/sync/serverError';

const LOADING_STATE: PaletteState = { phase: 'loading', palettes: [], rejection: null };

/** After these, only a new sign-in helps, and it calls `setCurrentUser`. */
const SESSION_ERROR_STATUSES = [401, 403];

export type PalettePorts = Readonly<{ storage: KeyValueStorage; api: PaletteApi; clock: Clock }>;

export const createPaletteLibrary = ({ storage, api, clock }: PalettePorts): PaletteLibrary => {
    const state = createStore(LOADING_STATE);
    const collection = createPaletteCollection(storage);
    let currentUserId: string | null = null;
    let failureCount = 0;

    const updateState = (changes: Partial<PaletteState>): void =>
        state.setState({ ...state.getState(), ...changes });

    const publishRecords = (): void => {
        const loaded = collection.loaded.getState();
        if (loaded?.userId !== currentUserId) return;
        const palettes = [...loaded.records.values()]
            .filter(({ isDeleted }) => !isDeleted)
            .sort((first, second) => second.updatedAt - first.updatedAt);
        updateState({ phase: 'ready', palettes });
    };
    collection.loaded.subscribe(publishRecords);

    const loadPalettes = (): Promise<void> =>
        collection
            .loadRecords(currentUserId)
            .then(publishRecords, () => updateState({ phase: 'failed' }));

    const runSync = coalesceTask(async () => {
        const userId = currentUserId;
        retryTimer.cancelTimeout();
        if (userId === null) return;

        const isCurrentUser = (): boolean => userId === currentUserId;
        try {
            const rejection = await syncPalettes({ userId, api, collection, isCurrentUser });
            failureCount = 0;
            if (isCurrentUser()) updateState({ rejection });
        } catch (error) {
            failureCount += 1;
            if (!(error instanceof ServerError && SESSION_ERROR_STATUSES.includes(error.status))) {
                retryTimer.startTimeout(getBackoffMs(failureCount));
            }
            throw error;
        }
    });
    const startSync = (): void => void runSync().catch(ignoreError);
    const retryTimer = createTimer(clock, startSync);

    /** An edit is later than the version that it replaces, even when this clock is behind. */
    const getEditTime = (previous: PaletteRecord | undefined): number =>
        Math.max(clock.getTime(), (previous?.updatedAt ?? 0) + 1);

    return {
        state,
        setCurrentUser: (userId) => {
            if (userId !== currentUserId) state.setState(LOADING_STATE);
            currentUserId = userId;
            void loadPalettes().then(startSync);
        },
        refreshPalettes: () => loadPalettes().then(runSync),
        savePalette: async ({ id, name, swatches }) => {
            const isPending = currentUserId !== null;
            await collection.updateRecord(currentUserId, id, (previous) => ({
                id,
                name,
                swatches,
                updatedAt: getEditTime(previous),
                isDeleted: false,
                isPending,
            }));
            startSync();
        },
        deletePalette: async (paletteId) => {
            const isPending = currentUserId !== null;
            await collection.updateRecord(currentUserId, paletteId, (previous) =>
                previous && isPending
                    ? { ...previous, updatedAt: getEditTime(previous), isDeleted: true, isPending }
                    : undefined,
            );
            startSync();
        },
        removeUserData: collection.removeRecords,
    };
};
