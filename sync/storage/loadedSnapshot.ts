import type { PathRecord } from '@/engine/document/types';
import type { TimeSlicer } from '@/sync/scheduling/timeSlicer';
import type { Chunk } from '@/sync/storage/snapshot';

/** The chunks of a snapshot that are in memory. */
export type LoadedSnapshot = {
    getChunks(): readonly Chunk[];
    findChunk(pathId: string): Chunk | undefined;
    findPath(pathId: string): PathRecord | undefined;
    addChunk(chunk: Chunk): void;
    /** Until it resolves, a lookup can return either version of a path that differs. */
    replaceChunks(slicer: TimeSlicer, chunks: readonly Chunk[]): Promise<void>;
};

export const createLoadedSnapshot = (): LoadedSnapshot => {
    const chunksByPathId = new Map<string, Chunk>();
    const chunks = new Set<Chunk>();

    const addChunk = (chunk: Chunk): void => {
        chunks.add(chunk);
        chunk.paths.forEach((path) => chunksByPathId.set(path.id, chunk));
    };

    const removeChunk = (chunk: Chunk): void => {
        chunks.delete(chunk);
        chunk.paths.forEach((path) => {
            if (chunksByPathId.get(path.id) === chunk) chunksByPathId.delete(path.id);
        });
    };

    return {
        getChunks: () => [...chunks],
        findChunk: (pathId) => chunksByPathId.get(pathId),
        findPath: (pathId) => chunksByPathId.get(pathId)?.paths.find((path) => path.id === pathId),
        addChunk,
        replaceChunks: async (slicer, nextChunks) => {
            const obsoleteChunks = new Set(chunks);
            for (const chunk of nextChunks) {
                if (obsoleteChunks.delete(chunk)) continue;
                addChunk(chunk);
                await slicer.yieldIfDue();
            }
            for (const chunk of obsoleteChunks) {
                removeChunk(chunk);
                await slicer.yieldIfDue();
            }
        },
    };
};
