import type { KeyValueStorage } from '@/sync/ports';

const MAX_VALUE_BYTES = 256 * 1024;
const MAX_KEYS_PER_CALL = 500;

export type FakeStorage = KeyValueStorage & {
    rows: Map<string, string>;
    /** Every broken limit. The call also rejects, but the code under test may retry that. */
    violations: string[];
    faults: { isDiskFull: boolean; isReadFailing: boolean };
};

export type FakeStorageOptions = {
    rows?: Map<string, string>;
    /** Runs before each call takes effect. */
    waitForDisk?: () => Promise<void>;
    /** Runs after each write has taken effect, and before its promise resolves. */
    onWrite?: () => Promise<void> | void;
};

/** An in-memory async-storage that enforces the limits of the real one on a phone. */
export const createFakeStorage = ({
    rows = new Map(),
    waitForDisk,
    onWrite,
}: FakeStorageOptions = {}): FakeStorage => {
    const violations: string[] = [];
    const faults = { isDiskFull: false, isReadFailing: false };
    let isWriting = false;

    const checkLimit = (isRespected: boolean, message: string) => {
        if (isRespected) return;
        violations.push(message);
        throw new Error(message);
    };

    const checkKeyCount = (keys: string[]) =>
        checkLimit(keys.length < MAX_KEYS_PER_CALL, `A call has ${keys.length} keys`);

    const runRead = async <Result>(read: () => Result) => {
        await waitForDisk?.();
        if (faults.isReadFailing) throw new Error('disk I/O error');
        return read();
    };

    const runWrite = async (keys: string[], write: () => void) => {
        checkKeyCount(keys);
        checkLimit(!isWriting, 'Concurrent writes have no order');
        isWriting = true;
        try {
            await waitForDisk?.();
            write();
            await onWrite?.();
        } finally {
            isWriting = false;
        }
    };

    return {
        rows,
        violations,
        faults,
        getAllKeys: () => runRead(() => [...rows.keys()]),
        getMany: (keys) =>
            runRead(() => {
                checkKeyCount(keys);
                return Object.fromEntries(keys.map((key) => [key, rows.get(key) ?? null]));
            }),
        setMany: (entries) =>
            runWrite(Object.keys(entries), () => {
                if (faults.isDiskFull) throw new Error('database or disk is full');
                Object.entries(entries).forEach(([key, value]) => {
                    const byteCount = Buffer.byteLength(value);
                    checkLimit(byteCount < MAX_VALUE_BYTES, `Row ${key} has ${byteCount} bytes`);
                });
                Object.entries(entries).forEach(([key, value]) => rows.set(key, value));
            }),
        removeMany: (keys) => runWrite(keys, () => keys.forEach((key) => rows.delete(key))),
    };
};
