import type { Layer, PathRecord } from '@/engine/document/types';
import { getPathExtent } from '@/engine/rendering/shapeItems';
import { visitInSteps } from '@/engine/rendering/timeSlicing';
import type { Job } from '@/engine/rendering/types';

/** A path up to this many points across is always a dot. */
const DOT_EXTENT = 1.5;

/** A path of more than this many points across is never a dot. */
const MAX_DOT_EXTENT = 12;

/** Beyond this count, the smallest outlines of a region become dots. */
const TARGET_OUTLINE_COUNT = 1000;

/** Beyond this count, only the topmost outlines of a region are drawn. */
export const MAX_OUTLINE_COUNT = 2500;

export const MAX_DOT_COUNT = 3000;

/** The side, in points, of the smallest grid cell that holds one dot. */
const MIN_DOT_SPACING = 1;

/** Exceeds the `z` range of a layer, so that paint ranks order layers first. */
const LAYER_RANK_STRIDE = 2 ** 32;

export type DetailSelection = Readonly<{
    outlines: PathRecord[];
    dots: PathRecord[];
    dotSpacing: number;
}>;

type PathMeasure = (path: PathRecord) => number;

/** Returns the smallest value that at most `count` of `paths` exceed. */
function* findCutoff(paths: PathRecord[], measure: PathMeasure, count: number): Job<number> {
    if (paths.length <= count) return -Infinity;
    const values = new Float64Array(paths.length);
    yield* visitInSteps(paths, (path, index) => (values[index] = measure(path)));
    return values.sort()[paths.length - count - 1];
}

/** Keeps the topmost of `dots` in each cell of a canvas grid whose cells are `cellSize` wide. */
function* thinDots(dots: PathRecord[], getRank: PathMeasure, cellSize: number): Job<PathRecord[]> {
    const dotsByCell = new Map<number, PathRecord>();
    yield* visitInSteps(dots, (dot) => {
        const { minX, minY, maxX, maxY } = dot.bounds;
        const column = (minX + maxX) / 2 / cellSize;
        const row = (minY + maxY) / 2 / cellSize;
        // A region spans far fewer than 2^15 cells, so the low bits identify one.
        const cell = ((row & 0x7fff) << 15) | (column & 0x7fff);
        const topDot = dotsByCell.get(cell);
        if (!topDot || getRank(dot) > getRank(topDot)) dotsByCell.set(cell, dot);
    });
    return Array.from(dotsByCell.values());
}

/** Chooses which of `paths` are drawn at `zoom`, and how. The result has a bounded size. */
export function* selectDetail(
    paths: PathRecord[],
    layers: readonly Layer[],
    zoom: number,
): Job<DetailSelection> {
    const layerRanks = new Map(layers.map(({ id, index }) => [id, index * LAYER_RANK_STRIDE]));
    const getRank: PathMeasure = (path) => (layerRanks.get(path.layerId) ?? 0) + path.z;
    const getExtent: PathMeasure = (path) => getPathExtent(path, zoom);

    const dots: PathRecord[] = [];
    function* extractDots(candidates: PathRecord[], maxExtent: number): Job<PathRecord[]> {
        const others: PathRecord[] = [];
        yield* visitInSteps(candidates, (path) =>
            (getPathExtent(path, zoom) > maxExtent ? others : dots).push(path),
        );
        return others;
    }

    const largePaths = yield* extractDots(paths, DOT_EXTENT);
    const extentCutoff = yield* findCutoff(largePaths, getExtent, TARGET_OUTLINE_COUNT);
    const candidates = yield* extractDots(largePaths, Math.min(extentCutoff, MAX_DOT_EXTENT));
    const rankCutoff = yield* findCutoff(candidates, getRank, MAX_OUTLINE_COUNT - 1);
    const outlines: PathRecord[] = [];
    yield* visitInSteps(candidates, (path) => {
        if (outlines.length < MAX_OUTLINE_COUNT && getRank(path) >= rankCutoff) outlines.push(path);
    });

    let dotSpacing = MIN_DOT_SPACING;
    let keptDots = yield* thinDots(dots, getRank, dotSpacing / zoom);
    while (keptDots.length > MAX_DOT_COUNT) {
        dotSpacing *= Math.SQRT2;
        keptDots = yield* thinDots(keptDots, getRank, dotSpacing / zoom);
    }
    return { outlines, dots: keptDots, dotSpacing };
}
