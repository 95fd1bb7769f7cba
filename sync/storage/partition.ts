import { CANVAS_SIZE } from '@/engine/constants';
import type { PathRecord } from '@/engine/document/types';
import type { TimeSlicer } from '@/sync/scheduling/timeSlicer';
import { estimateStoredLength } from '@/sync/storage/pathCodec';
import { TARGET_ROW_LENGTH } from '@/sync/storage/rows';

/** A cell at this depth is about 6 canvas units wide. It gets several chunks instead of a split. */
const MAX_CELL_DEPTH = 14;

/**
 * The paths whose centres lie in one quadtree cell. `cell` has one digit per level: 0 is the top
 * left quadrant, 1 the top right, 2 the bottom left and 3 the bottom right.
 */
export type CellPaths = Readonly<{ cell: string; paths: readonly PathRecord[] }>;

type Square = Readonly<{ cell: string; x: number; y: number; size: number }>;

const ROOT_SQUARE: Square = { cell: '', x: 0, y: 0, size: CANVAS_SIZE };

const getQuadrant = ({ cell, x, y, size }: Square, index: number): Square => ({
    cell: `${cell}${index}`,
    x: index % 2 === 0 ? x : x + size / 2,
    y: index < 2 ? y : y + size / 2,
    size: size / 2,
});

const getQuadrantIndex = ({ x, y, size }: Square, { bounds }: PathRecord): number =>
    (bounds.minX + bounds.maxX < 2 * x + size ? 0 : 1) +
    (bounds.minY + bounds.maxY < 2 * y + size ? 0 : 2);

/** Returns how many of the paths from `startIndex` fit in one row; at least one. */
const countFittingPaths = (paths: readonly PathRecord[], startIndex: number): number => {
    let rowLength = 0;
    for (let index = startIndex; index < paths.length; index++) {
        rowLength += estimateStoredLength(paths[index]);
        if (rowLength > TARGET_ROW_LENGTH) return Math.max(1, index - startIndex);
    }
    return paths.length - startIndex;
};

/**
 * Applies `changes` to `snapshot`. A chunk that they do not touch is in `keptChunks`, and all other
 * paths are in `newChunks`, each of which fits in one row.
 */
export const partitionPaths = async <Chunk extends CellPaths>(
    slicer: TimeSlicer,
    snapshot: { getChunks(): readonly Chunk[]; findChunk(pathId: string): Chunk | undefined },
    changes: ReadonlyMap<string, PathRecord | null>,
): Promise<{ keptChunks: Chunk[]; newChunks: CellPaths[] }> => {
    const keptChunks: Chunk[] = [];
    const newChunks: CellPaths[] = [];
    const changedChunks = new Set<Chunk | undefined>();

    const visitQuadrants = async (
        square: Square,
        squareChunks: readonly Chunk[],
        paths: readonly PathRecord[],
    ): Promise<void> => {
        const pathGroups: PathRecord[][] = [[], [], [], []];
        await slicer.visitItems(paths, (path) => {
            pathGroups[getQuadrantIndex(square, path)].push(path);
        });
        for (const [index, quadrantPaths] of pathGroups.entries()) {
            const quadrant = getQuadrant(square, index);
            const quadrantChunks = squareChunks.filter(({ cell }) =>
                cell.startsWith(quadrant.cell),
            );
            await visitSquare(quadrant, quadrantChunks, quadrantPaths);
        }
    };

    const visitSquare = async (
        square: Square,
        squareChunks: readonly Chunk[],
        addedPaths: readonly PathRecord[],
    ): Promise<void> => {
        if (addedPaths.length === 0 && !squareChunks.some((chunk) => changedChunks.has(chunk))) {
            keptChunks.push(...squareChunks);
            return;
        }
        const isSplit = squareChunks.some(({ cell }) => cell !== square.cell);
        if (isSplit) return visitQuadrants(square, squareChunks, addedPaths);

        await slicer.yieldIfDue();
        const paths = squareChunks
            .flatMap((chunk) => chunk.paths.filter((path) => !changes.has(path.id)))
            .concat(addedPaths);
        if (countFittingPaths(paths, 0) < paths.length && square.cell.length < MAX_CELL_DEPTH) {
            return visitQuadrants(square, [], paths);
        }
        for (let startIndex = 0; startIndex < paths.length;) {
            const endIndex = startIndex + countFittingPaths(paths, startIndex);
            newChunks.push({ cell: square.cell, paths: paths.slice(startIndex, endIndex) });
            startIndex = endIndex;
        }
    };

    const addedPaths: PathRecord[] = [];
    await slicer.visitItems(changes, ([pathId, path]) => {
        changedChunks.add(snapshot.findChunk(pathId));
        if (path) addedPaths.push(path);
    });
    await visitSquare(ROOT_SQUARE, snapshot.getChunks(), addedPaths);
    return { keptChunks, newChunks };
};
