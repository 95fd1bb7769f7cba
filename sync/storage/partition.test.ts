import type { PathRecord } from '@/engine/document/types';
import { createTestPath } from '@/engine/testing/paths';
import { createTimeSlicer } from '@/sync/scheduling/timeSlicer';
import { type CellPaths, partitionPaths } from '@/sync/storage/partition';
import { estimateStoredLength } from '@/sync/storage/pathCodec';
import { TARGET_ROW_LENGTH } from '@/sync/storage/rows';
import { createTestWorld } from '@/sync/testing/testWorld';

const world = createTestWorld();
const slicer = createTimeSlicer(world.clock);
const scatteredPaths = Array.from({ length: 6_000 }, () => world.buildPath());
const stackedPaths = Array.from({ length: 3_000 }, () =>
    createTestPath({ id: world.generateId() }),
);

const buildSnapshot = (chunks: CellPaths[]) => ({
    getChunks: () => chunks,
    findChunk: (pathId: string) =>
        chunks.find(({ paths }) => paths.some(({ id }) => id === pathId)),
});

const createChunks = async (paths: PathRecord[]) =>
    (await partitionPaths(slicer, buildSnapshot([]), new Map(paths.map((path) => [path.id, path]))))
        .newChunks;

const getPathIds = (chunks: CellPaths[]) =>
    chunks.flatMap(({ paths }) => paths.map(({ id }) => id)).sort();

describe.each([
    ['scattered paths', scatteredPaths],
    ['paths at one point', stackedPaths],
])('partitioning %s', (_name, paths) => {
    test('puts each path in exactly one chunk', async () => {
        expect(getPathIds(await createChunks(paths))).toEqual(paths.map(({ id }) => id).sort());
    });

    test('fits each chunk in a row', async () => {
        const rowLengths = (await createChunks(paths)).map((chunk) =>
            chunk.paths.reduce((sum, path) => sum + estimateStoredLength(path), 0),
        );

        expect(Math.max(...rowLengths)).toBeLessThanOrEqual(TARGET_ROW_LENGTH);
    });
});

test('moving a path replaces only the chunks that it leaves and enters', async () => {
    const chunks = await createChunks(scatteredPaths);
    const { id } = chunks[chunks.length - 1].paths[0];

    const result = await partitionPaths(
        slicer,
        buildSnapshot(chunks),
        new Map([[id, createTestPath({ id })]]),
    );

    expect(result.newChunks).toHaveLength(2);
    expect(getPathIds([...result.keptChunks, ...result.newChunks])).toEqual(getPathIds(chunks));
});

test('deleting all paths of a chunk drops the chunk', async () => {
    const [firstChunk, ...otherChunks] = await createChunks(scatteredPaths);
    const changes = new Map(firstChunk.paths.map(({ id }) => [id, null]));

    const result = await partitionPaths(
        slicer,
        buildSnapshot([firstChunk, ...otherChunks]),
        changes,
    );

    expect(result.newChunks).toEqual([]);
    expect(result.keptChunks).toHaveLength(otherChunks.length);
});
