import { createStore, type ReadonlyStore } from '@/engine/store';
import {
    readRecords,
    removeAllRecords,
    removeRecord,
    writeRecord,
} from '@/sync/palettes/paletteStorage';
import type { PaletteRecord } from '@/sync/palettes/types';
import type { KeyValueStorage } from '@/sync/ports';
import { createTaskQueue } from '@/sync/scheduling/tasks';

export type LoadedRecords = Readonly<{
    userId: string | null;
    records: ReadonlyMap<string, PaletteRecord>;
}>;

/** Returns the record to store, `current` to change nothing, or undefined to remove it. */
export type RecordUpdate = (current: PaletteRecord | undefined) => PaletteRecord | undefined;

/** The device's palettes. Calls run one at a time, in order. */
export type PaletteCollection = {
    /** The records of the user that the latest call named. */
    loaded: ReadonlyStore<LoadedRecords | null>;
    loadRecords(userId: string | null): Promise<PaletteRecord[]>;
    updateRecord(userId: string | null, paletteId: string, update: RecordUpdate): Promise<void>;
    removeRecords(userId: string): Promise<void>;
};

/** Each record is written before it is removed, so an interruption loses none. */
const adoptGuestRecords = async (
    storage: KeyValueStorage,
    userId: string,
    records: Map<string, PaletteRecord>,
): Promise<void> => {
    for (const [id, guestRecord] of await readRecords(storage, null)) {
        if (guestRecord.updatedAt > (records.get(id)?.updatedAt ?? -Infinity)) {
            const record = { ...guestRecord, isPending: true };
            await writeRecord(storage, userId, record);
            records.set(id, record);
        }
        await removeRecord(storage, null, id);
    }
};

export const createPaletteCollection = (storage: KeyValueStorage): PaletteCollection => {
    const loaded = createStore<LoadedRecords | null>(null);
    const enqueueTask = createTaskQueue();

    const getRecords = async (userId: string | null): Promise<LoadedRecords['records']> => {
        const cached = loaded.getState();
        if (cached?.userId === userId) return cached.records;

        const records = await readRecords(storage, userId);
        if (userId !== null) await adoptGuestRecords(storage, userId, records);
        loaded.setState({ userId, records });
        return records;
    };

    return {
        loaded,
        loadRecords: (userId) => enqueueTask(async () => [...(await getRecords(userId)).values()]),
        updateRecord: (userId, paletteId, update) =>
            enqueueTask(async () => {
                const previousRecords = await getRecords(userId);
                const record = update(previousRecords.get(paletteId));
                if (record === previousRecords.get(paletteId)) return;

                const records = new Map(previousRecords);
                if (record) {
                    await writeRecord(storage, userId, record);
                    records.set(paletteId, record);
                } else {
                    await removeRecord(storage, userId, paletteId);
                    records.delete(paletteId);
                }
                loaded.setState({ userId, records });
            }),
        removeRecords: (userId) =>
            enqueueTask(async () => {
                await removeAllRecords(storage, userId);
                if (loaded.getState()?.userId === userId) loaded.setState(null);
            }),
    };
};
