import type { PaletteRecord } from '@/sync/palettes/types';
import type { KeyValueStorage } from '@/sync/ports';
import { readOptionalRows, removeRows } from '@/sync/storage/rows';

const FORMAT_VERSION = 1;
const GUEST_SCOPE = 'guest';

const getKeyPrefix = (userId: string | null): string => `palettes/${userId ?? GUEST_SCOPE}/`;

const listKeys = async (storage: KeyValueStorage, userId: string | null): Promise<string[]> =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(userId)));

const decodeRow = (row: string | null): PaletteRecord | null => {
    try {
        const { version, ...record } = JSON.parse(row ?? '') as PaletteRecord & { version: number };
        return version === FORMAT_VERSION ? record : null;
    } catch {
        return null;
    }
};

/** Skips a row that is damaged or has another format version, and leaves it in storage. */
export const readRecords = async (
    storage: KeyValueStorage,
    userId: string | null,
): Promise<Map<string, PaletteRecord>> => {
    const records = new Map<string, PaletteRecord>();
    for (const row of await readOptionalRows(storage, await listKeys(storage, userId))) {
        const record = decodeRow(row);
        if (record) records.set(record.id, record);
    }
    return records;
};

export const writeRecord = (
    storage: KeyValueStorage,
    userId: string | null,
    record: PaletteRecord,
): Promise<void> =>
    storage.setMany({
        [getKeyPrefix(userId) + record.id]: JSON.stringify({ version: FORMAT_VERSION, ...record }),
    });

export const removeRecord = (
    storage: KeyValueStorage,
    userId: string | null,
    paletteId: string,
): Promise<void> => storage.removeMany([getKeyPrefix(userId) + paletteId]);

export const removeAllRecords = async (storage: KeyValueStorage, userId: string): Promise<void> =>
    removeRows(storage, await listKeys(storage, userId));
