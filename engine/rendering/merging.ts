import { colord, type RgbColor } from 'colord';

import { clampNumber } from '@/engine/geometry/numbers';
import { visitInSteps } from '@/engine/rendering/timeSlicing';
import type { Job, Paint, Shape, ShapeItem } from '@/engine/rendering/types';
import type { Size } from '@/engine/viewport/camera';

/** Overlap is tested on a grid with this many cells on each side. */
const GRID_SIZE = 16;

/** What a doubled stroke width and a full opacity change cost, in units of RGB distance. */
const WIDTH_DISTANCE_WEIGHT = 64;
const OPACITY_DISTANCE_WEIGHT = 192;

type Group = { paint: Paint; parts: string[] };

type PaintGroup = Group & { rgb: RgbColor; firstIndex: number; indexSum: number };

const isStroke = (paint: Paint): boolean => paint.strokeWidth !== null;

const joinGroup = ({ paint, parts }: Group): Shape => ({ paint, data: parts.join('') });

/**
 * Appends each item to the latest group of its paint, unless that moves it beneath an item that
 * it overlaps. Opaque strokes can overlap within a group, and translucent ones until it has
 * `translucentGroupSize` members. Fills never can, because opposite windings would cancel.
 */
function* mergeInOrder(
    items: readonly ShapeItem[],
    size: Size,
    translucentGroupSize: number,
): Job<Shape[]> {
    const groups: Group[] = [];
    const latestIndexes = new Map<string, number>();
    const topIndexes = new Int32Array(GRID_SIZE * GRID_SIZE).fill(-1);
    const canOverlap = ({ paint, parts }: Group): boolean =>
        isStroke(paint) && (paint.opacity === 1 || parts.length < translucentGroupSize);
    const getCell = (coordinate: number, length: number): number =>
        clampNumber((coordinate / length) * GRID_SIZE, 0, GRID_SIZE - 1) | 0;

    yield* visitInSteps(items, ({ paint, data, bounds }) => {
        const startColumn = getCell(bounds.minX, size.width);
        const columnCount = getCell(bounds.maxX, size.width) - startColumn + 1;
        const firstOffset = getCell(bounds.minY, size.height) * GRID_SIZE + startColumn;
        const lastOffset = getCell(bounds.maxY, size.height) * GRID_SIZE + startColumn;

        let topIndex = -1;
        for (let offset = firstOffset; offset <= lastOffset; offset += GRID_SIZE) {
            for (let cell = offset; cell < offset + columnCount; cell++) {
                if (topIndexes[cell] > topIndex) topIndex = topIndexes[cell];
            }
        }

        let index = latestIndexes.get(paint.key);
        if (
            index === undefined ||
            index < topIndex ||
            (index === topIndex && !canOverlap(groups[index]))
        ) {
            index = groups.push({ paint, parts: [] }) - 1;
            latestIndexes.set(paint.key, index);
        }
        groups[index].parts.push(data);
        for (let offset = firstOffset; offset <= lastOffset; offset += GRID_SIZE) {
            topIndexes.fill(index, offset, offset + columnCount);
        }
    });
    return groups.map(joinGroup);
}

/** Merges `items`, which are in paint order, without changing the picture. */
export const mergeExactly = (items: readonly ShapeItem[], size: Size): Job<Shape[]> =>
    mergeInOrder(items, size, 1);

const getPaintDistance = (first: PaintGroup, second: PaintGroup): number => {
    if (isStroke(first.paint) !== isStroke(second.paint)) return Infinity;
    const widthRatio = (first.paint.strokeWidth ?? 1) / (second.paint.strokeWidth ?? 1);
    return Math.hypot(
        first.rgb.r - second.rgb.r,
        first.rgb.g - second.rgb.g,
        first.rgb.b - second.rgb.b,
        Math.log2(widthRatio) * WIDTH_DISTANCE_WEIGHT,
        (first.paint.opacity - second.paint.opacity) * OPACITY_DISTANCE_WEIGHT,
    );
};

function* groupByPaint(items: readonly ShapeItem[]): Job<PaintGroup[]> {
    const groups = new Map<string, PaintGroup>();
    yield* visitInSteps(items, ({ paint, data }, index) => {
        let group = groups.get(paint.key);
        if (!group) {
            const rgb = colord(paint.color).toRgb();
            group = { paint, parts: [], rgb, firstIndex: index, indexSum: 0 };
            groups.set(paint.key, group);
        }
        group.parts.push(data);
        group.indexSum += index;
    });
    return Array.from(groups.values());
}

/**
 * Picks up to `count` representatives, each time the group that the earlier ones represent worst,
 * and returns the nearest representative of each of `groups`.
 */
function* assignRepresentatives(groups: PaintGroup[], count: number): Job<PaintGroup[]> {
    const representatives = groups.slice();
    const distances = groups.map(() => Infinity);
    let next = groups[0];
    for (let round = 0; round < Math.min(count, groups.length); round++) {
        const representative = next;
        let maxError = 0;
        yield* visitInSteps(groups, (group, index) => {
            const distance = getPaintDistance(group, representative);
            if (distance < distances[index]) {
                distances[index] = distance;
                representatives[index] = representative;
            }
            const error = distances[index] * Math.sqrt(group.parts.length);
            if (error > maxError) {
                maxError = error;
                next = group;
            }
        });
    }
    return representatives;
}

/** A merged fill goes where its lowest member was, so that it hides nothing that was above it. */
const getGroupOrder = (group: PaintGroup): number =>
    isStroke(group.paint) ? group.indexSum / group.parts.length : group.firstIndex;

function* mergeByNearestPaint(items: readonly ShapeItem[], maxShapeCount: number): Job<Shape[]> {
    const groups = yield* groupByPaint(items);
    const representatives = yield* assignRepresentatives(groups, maxShapeCount);
    yield* visitInSteps(groups, (group, index) => {
        const target = representatives[index];
        if (target === group) return;
        target.parts.push(...group.parts);
        target.indexSum += group.indexSum;
        target.firstIndex = Math.min(target.firstIndex, group.firstIndex);
    });
    return Array.from(new Set(representatives))
        .sort((first, second) => getGroupOrder(first) - getGroupOrder(second))
        .map(joinGroup);
}

/** One shape for the strokes and one for the fills. */
const MIN_SHAPE_LIMIT = 2;

/**
 * Merges all of `items` into at most `maxShapeCount` shapes. First, runs of translucent strokes
 * stop darkening each other. When that is not enough, paint order and exact paints are given up.
 */
export function* mergeToLimit(
    items: readonly ShapeItem[],
    size: Size,
    maxShapeCount: number,
): Job<Shape[]> {
    const fewestShapes = yield* mergeInOrder(items, size, Infinity);
    if (fewestShapes.length > maxShapeCount) {
        return yield* mergeByNearestPaint(items, Math.max(MIN_SHAPE_LIMIT, maxShapeCount));
    }
    for (let groupSize = 2; groupSize < items.length; groupSize *= 2) {
        const shapes = yield* mergeInOrder(items, size, groupSize);
        if (shapes.length <= maxShapeCount) return shapes;
    }
    return fewestShapes;
}
