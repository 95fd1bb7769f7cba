import type { StoragePorts } from '@/sync/ports';
import { getBackoffMs } from '@/sync/scheduling/retryLoop';
import { coalesceTask, ignoreError } from '@/sync/scheduling/tasks';
import { createTimer } from '@/sync/scheduling/timer';
import { createTimeSlicer } from '@/sync/scheduling/timeSlicer';
import { type DrawingHead, type DrawingMetadata, encodeHead } from '@/sync/storage/head';
import {
    type DrawingLocation,
    getDrawingDirectory,
    getHeadKey,
    getLogKey,
    parseKey,
} from '@/sync/storage/keys';
import { decodeLogRow, encodeLogEntry, encodeLogRow, type LogEntry } from '@/sync/storage/logCodec';
import { createPathCodec } from '@/sync/storage/pathCodec';
import {
    createRowWriter,
    readRows,
    removeRows,
    type RowWriter,
    splitIntoBatches,
    TARGET_ROW_LENGTH,
} from '@/sync/storage/rows';

const LOG_ROWS_PER_READ = 100;

/**
 * The head and the log of one drawing. A change takes effect in memory at once and is written
 * without delay. Changes made in one task are written atomically, and a failed write is retried.
 */
export type StoredDrawing = {
    location: DrawingLocation;
    getMetadata(): DrawingMetadata;
    updateMetadata(changes: Partial<DrawingMetadata>): void;
    appendLog(entries: readonly LogEntry[], changes: Partial<DrawingMetadata>): void;
    replaceLog(entries: readonly LogEntry[], changes: Partial<DrawingMetadata>): void;
    /** Visits the entries that are in storage. Rejects when one is missing or damaged. */
    readLog(visitEntry: (entry: LogEntry) => void): Promise<void>;
    /** Resolves when every earlier change is in storage, and rejects when the write fails. */
    flushWrites(): Promise<void>;
    hasUnwrittenChanges(): boolean;
    hasWriteError(): boolean;
    createRowWriter(): RowWriter;
    /** Removes the rows of replaced logs, and every snapshot row that is not in `snapshotRowIds`. */
    removeStaleRows(snapshotRowIds: ReadonlySet<string>): Promise<void>;
    /** Makes every later write fail, so that a removed drawing cannot reappear. */
    stopWriting(): void;
    isStopped(): boolean;
};

export type StoredDrawingOptions = {
    location: DrawingLocation;
    head: DrawingHead;
    /** The removal of an earlier drawing at `location`, which every write waits for. */
    previousRemoval?: Promise<void>;
    /** Called after a change in memory, and after each write attempt. */
    onChange(): void;
};

type LogBuffer = { entries: readonly LogEntry[]; isReplacement: boolean };

const EMPTY_BUFFER: LogBuffer = { entries: [], isReplacement: false };

const mergeBuffers = (earlier: LogBuffer, later: LogBuffer): LogBuffer =>
    later.isReplacement ? later : { ...earlier, entries: earlier.entries.concat(later.entries) };

export const createStoredDrawing = (
    { storage, clock }: StoragePorts,
    { location, head, previousRemoval, onChange }: StoredDrawingOptions,
): StoredDrawing => {
    const retryTimer = createTimer(clock, () => void flushWrites().catch(ignoreError));
    let writtenHead = head;
    let metadata = head.metadata;
    let buffer = EMPTY_BUFFER;
    let failureCount = 0;
    let isStopped = false;

    const setMany = async (rows: Record<string, string>): Promise<void> => {
        await previousRemoval;
        if (isStopped) throw new Error(`Drawing ${location.drawingId} was removed`);
        await storage.setMany(rows);
    };

    /** Returns the index after the last row. Rows past the head's range are invisible. */
    const addLogRows = async (writer: RowWriter, entries: readonly LogEntry[]): Promise<number> => {
        const codec = createPathCodec(metadata.layers);
        const slicer = createTimeSlicer(clock);
        let rowIndex = writtenHead.log.end;
        let rowEntries: string[] = [];
        let rowLength = 0;

        const addRow = async (): Promise<void> => {
            await writer.addRow(getLogKey(location, rowIndex), encodeLogRow(rowEntries));
            rowIndex += 1;
            rowEntries = [];
            rowLength = 0;
        };

        for (const entry of entries) {
            const encodedEntry = encodeLogEntry(codec, entry);
            if (rowLength + encodedEntry.length > TARGET_ROW_LENGTH) {
                await addRow();
                await slicer.yieldIfDue();
            }
            rowEntries.push(encodedEntry);
            rowLength += encodedEntry.length + 1;
        }
        if (rowEntries.length > 0) await addRow();
        return rowIndex;
    };

    const writeChanges = async (log: LogBuffer, nextMetadata: DrawingMetadata): Promise<void> => {
        const writer = createRowWriter(setMany);
        const start = log.isReplacement ? writtenHead.log.end : writtenHead.log.start;
        const end = await addLogRows(writer, log.entries);
        const nextHead = { log: { start, end }, metadata: nextMetadata };
        await writer.addRow(getHeadKey(location), encodeHead(nextHead));
        await writer.flushWrites();
        writtenHead = nextHead;
    };

    // Every change replaces `metadata`, so its identity also tells whether the log has changed.
    const hasUnwrittenChanges = (): boolean => metadata !== writtenHead.metadata;

    const flushWrites = coalesceTask(async () => {
        if (!hasUnwrittenChanges()) return;
        const log = buffer;
        buffer = EMPTY_BUFFER;
        try {
            await writeChanges(log, metadata);
            failureCount = 0;
        } catch (error) {
            buffer = mergeBuffers(log, buffer);
            failureCount += 1;
            if (!isStopped) retryTimer.startTimeout(getBackoffMs(failureCount));
            throw error;
        } finally {
            if (!isStopped) onChange();
        }
    });

    const applyChanges = (log: LogBuffer, changes: Partial<DrawingMetadata>): void => {
        if (isStopped) return;
        buffer = mergeBuffers(buffer, log);
        metadata = { ...metadata, ...changes };
        flushWrites().catch(ignoreError);
        onChange();
    };

    return {
        location,
        getMetadata: () => metadata,
        updateMetadata: (changes) => applyChanges(EMPTY_BUFFER, changes),
        appendLog: (entries, changes) => applyChanges({ entries, isReplacement: false }, changes),
        replaceLog: (entries, changes) => applyChanges({ entries, isReplacement: true }, changes),
        readLog: async (visitEntry) => {
            const codec = createPathCodec(metadata.layers);
            const slicer = createTimeSlicer(clock);
            const { start, end } = writtenHead.log;
            const keys = Array.from({ length: end - start }, (_, offset) =>
                getLogKey(location, start + offset),
            );
            for (const batch of splitIntoBatches(keys, LOG_ROWS_PER_READ)) {
                for (const row of await readRows(storage, batch)) {
                    decodeLogRow(codec, row).forEach(visitEntry);
                    await slicer.yieldIfDue();
                }
            }
        },
        flushWrites,
        hasUnwrittenChanges,
        hasWriteError: () => failureCount > 0,
        createRowWriter: () => createRowWriter(setMany),
        removeStaleRows: async (snapshotRowIds) => {
            await flushWrites();
            const prefix = `${getDrawingDirectory(location)}/`;
            const staleKeys = (await storage.getAllKeys()).filter((key) => {
                const row = key.startsWith(prefix) ? parseKey(key) : null;
                if (row?.rowType === 'log') return Number(row.rowId) < writtenHead.log.start;
                return row?.rowType === 'snapshot' && !snapshotRowIds.has(row.rowId);
            });
            if (!isStopped) await removeRows(storage, staleKeys);
        },
        stopWriting: () => {
            isStopped = true;
            retryTimer.cancelTimeout();
        },
        isStopped: () => isStopped,
    };
};
