import type { KeyValueStorage } from '@/sync/ports';
import { createTaskQueue } from '@/sync/scheduling/tasks';

/**
 * Android cannot read a row of about 2 MB, so a value stays under 256 KB. Rows are filled to this
 * length, which leaves room for estimation errors and multi-byte characters.
 */
export const TARGET_ROW_LENGTH = 192_000;

const MAX_KEYS_PER_CALL = 400;
/** Copying the values of one call to or from native code blocks the JavaScript thread. */
const MAX_LENGTH_PER_CALL = 1_000_000;

/** Concurrent calls to async-storage have no order. The returned storage runs writes in call order. */
export const serializeWrites = (storage: KeyValueStorage): KeyValueStorage => {
    const enqueueWrite = createTaskQueue();

    return {
        getMany: (keys) => storage.getMany(keys),
        getAllKeys: () => storage.getAllKeys(),
        setMany: (entries) => enqueueWrite(() => storage.setMany(entries)),
        removeMany: (keys) => enqueueWrite(() => storage.removeMany(keys)),
    };
};

export const splitIntoBatches = <Item>(items: readonly Item[], batchSize: number): Item[][] =>
    Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
        items.slice(index * batchSize, (index + 1) * batchSize),
    );

/** Returns the values in the order of `keys`, with null for a missing row. */
export const readOptionalRows = async (
    storage: KeyValueStorage,
    keys: readonly string[],
): Promise<(string | null)[]> => {
    const values: (string | null)[] = [];
    for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
        const rows = await storage.getMany(batch);
        batch.forEach((key) => values.push(rows[key] ?? null));
    }
    return values;
};

/** Returns the values in the order of `keys`, and rejects when a row is missing. */
export const readRows = async (
    storage: KeyValueStorage,
    keys: readonly string[],
): Promise<string[]> =>
    (await readOptionalRows(storage, keys)).map((value, index) => {
        if (value === null) throw new Error(`Storage row ${keys[index]} is missing`);
        return value;
    });

export const removeRows = async (
    storage: KeyValueStorage,
    keys: readonly string[],
): Promise<void> => {
    for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) await storage.removeMany(batch);
};

/** Groups rows into as few `setMany` calls as the limits allow. */
export type RowWriter = {
    addRow(key: string, value: string): Promise<void>;
    /** Writes the remaining rows, which always include the last one added. */
    flushWrites(): Promise<void>;
};

export const createRowWriter = (setMany: KeyValueStorage['setMany']): RowWriter => {
    let rows: [key: string, value: string][] = [];
    let totalLength = 0;

    const flushWrites = (): Promise<void> => {
        const entries = Object.fromEntries(rows);
        rows = [];
        totalLength = 0;
        return setMany(entries);
    };

    return {
        addRow: async (key, value) => {
            if (rows.length >= MAX_KEYS_PER_CALL || totalLength >= MAX_LENGTH_PER_CALL) {
                await flushWrites();
            }
            rows.push([key, value]);
            totalLength += value.length;
        },
        flushWrites,
    };
};
