import { getPathsBounds } from '@/engine/document/paths';
import type { PathRecord, ZRange } from '@/engine/document/types';
import type { Bounds } from '@/engine/geometry/types';
import type { ProgressListener, StoragePorts } from '@/sync/ports';
import { createTimeSlicer } from '@/sync/scheduling/timeSlicer';
import { getSnapshotKey } from '@/sync/storage/keys';
import type { LoadedSnapshot } from '@/sync/storage/loadedSnapshot';
import { type CellPaths, partitionPaths } from '@/sync/storage/partition';
import { createPathCodec, type StoredPath } from '@/sync/storage/pathCodec';
import { readRows, splitIntoBatches } from '@/sync/storage/rows';
import type { StoredDrawing } from '@/sync/storage/storedDrawing';

const DESCRIPTORS_PER_MANIFEST = 800;

/** The bounds and the z range cover every path of the chunk. */
export type ChunkDescriptor = Bounds &
    Readonly<{ id: string; cell: string; pathCount: number; minZ: number; maxZ: number }>;

export type Chunk = CellPaths & Readonly<{ descriptor: ChunkDescriptor }>;

export type Snapshot = Readonly<{ manifestIds: readonly string[]; chunks: readonly Chunk[] }>;

const createChunk = (id: string, { cell, paths }: CellPaths): Chunk => {
    const zValues = paths.map((path) => path.z);
    const zRange = { minZ: Math.min(...zValues), maxZ: Math.max(...zValues) };
    const descriptor = { id, cell, pathCount: paths.length, ...zRange, ...getPathsBounds(paths) };
    return { cell, paths, descriptor };
};

export const getSnapshotZRange = (descriptors: readonly ChunkDescriptor[]): ZRange => ({
    min: descriptors.reduce((min, { minZ }) => Math.min(min, minZ), 0),
    max: descriptors.reduce((max, { maxZ }) => Math.max(max, maxZ), 0),
});

export const readChunkDescriptors = async (
    { storage }: StoragePorts,
    stored: StoredDrawing,
): Promise<ChunkDescriptor[]> => {
    const keys = stored.getMetadata().manifestIds.map((id) => getSnapshotKey(stored.location, id));
    const manifests = await readRows(storage, keys);
    return manifests.flatMap((manifest) => JSON.parse(manifest) as ChunkDescriptor[]);
};

export const readChunk = async (
    { storage }: StoragePorts,
    stored: StoredDrawing,
    descriptor: ChunkDescriptor,
): Promise<Chunk> => {
    const { id, cell, pathCount } = descriptor;
    const [row] = await readRows(storage, [getSnapshotKey(stored.location, id)]);
    const { decodePath } = createPathCodec(stored.getMetadata().layers);
    const paths = (JSON.parse(row) as StoredPath[]).map(decodePath);
    if (paths.length !== pathCount) {
        throw new Error(`Chunk ${id} holds ${paths.length} paths, expected ${pathCount}`);
    }
    return { cell, paths, descriptor };
};

/**
 * Writes the chunks that `changes` touch and new manifests, all under new keys. The snapshot takes
 * effect when its `manifestIds` are written to the head.
 */
export const writeSnapshot = async (
    { clock, generateId }: StoragePorts,
    stored: StoredDrawing,
    previous: LoadedSnapshot,
    changes: ReadonlyMap<string, PathRecord | null>,
    onProgress?: ProgressListener,
): Promise<Snapshot> => {
    const { encodePath } = createPathCodec(stored.getMetadata().layers);
    const slicer = createTimeSlicer(clock);
    const writer = stored.createRowWriter();

    const addSnapshotRow = async (value: unknown): Promise<string> => {
        const rowId = generateId();
        await writer.addRow(getSnapshotKey(stored.location, rowId), JSON.stringify(value));
        await slicer.yieldIfDue();
        return rowId;
    };

    const { keptChunks: chunks, newChunks } = await partitionPaths(slicer, previous, changes);
    for (const [index, cellPaths] of newChunks.entries()) {
        chunks.push(createChunk(await addSnapshotRow(cellPaths.paths.map(encodePath)), cellPaths));
        onProgress?.((index + 1) / newChunks.length);
    }

    const descriptors = chunks.map((chunk) => chunk.descriptor);
    const manifestIds: string[] = [];
    for (const manifest of splitIntoBatches(descriptors, DESCRIPTORS_PER_MANIFEST)) {
        manifestIds.push(await addSnapshotRow(manifest));
    }
    if (manifestIds.length > 0) await writer.flushWrites();
    return { manifestIds, chunks };
};
