import { clampNumber } from '@/engine/geometry/numbers';
import { ANCHOR_SCALE, INTEGERS_PER_ANCHOR, unpackIntegers } from '@/engine/geometry/packing';
import type { Bounds, PackedAnchors, Point, Spline, Transform } from '@/engine/geometry/types';

/** The number of values that each cubic segment adds to a `Spline`. */
export const SEGMENT_STRIDE = 6;

/** Handles and transforms from other clients are unbounded, and their product can overflow. */
const MAX_COORDINATE = 1e9;

const MAX_STEPS_PER_SEGMENT = 1024;

export const getSegmentCount = (spline: Spline): number => (spline.length - 2) / SEGMENT_STRIDE;

/** Returns whether the segment at `offset` has no handles. */
export const isSegmentStraight = (spline: Spline, offset: number): boolean =>
    spline[offset] === spline[offset + 2] &&
    spline[offset + 1] === spline[offset + 3] &&
    spline[offset + 4] === spline[offset + 6] &&
    spline[offset + 5] === spline[offset + 7];

const isOutsideRange = (spline: Spline, index: number, min: number, max: number): boolean =>
    spline[index] < min
        ? spline[index + 6] < min && spline[index + 2] < min && spline[index + 4] < min
        : spline[index] > max &&
          spline[index + 6] > max &&
          spline[index + 2] > max &&
          spline[index + 4] > max;

/** Returns whether all control points of the segment at `offset` are on one side of `bounds`. */
export const isSegmentOutside = (spline: Spline, offset: number, bounds: Bounds): boolean =>
    isOutsideRange(spline, offset, bounds.minX, bounds.maxX) ||
    isOutsideRange(spline, offset + 1, bounds.minY, bounds.maxY);

/** Returns finite control points. A closed spline ends with the segment back to its start. */
export const decodeSpline = (
    packed: PackedAnchors,
    isClosed: boolean,
    transform: Transform,
): Spline => {
    const integers = unpackIntegers(packed);
    const integerCount = integers.length;
    let anchorX = integers[0];
    let anchorY = integers[1];
    const spline = [anchorX, anchorY];
    const end = isClosed && integerCount > INTEGERS_PER_ANCHOR ? integerCount + 1 : integerCount;
    for (let index = INTEGERS_PER_ANCHOR; index < end; index += INTEGERS_PER_ANCHOR) {
        const outX = anchorX + integers[index - 2];
        const outY = anchorY + integers[index - 1];
        const next = index % integerCount;
        anchorX = next === 0 ? integers[0] : anchorX + integers[next];
        anchorY = next === 0 ? integers[1] : anchorY + integers[next + 1];
        const inX = anchorX + integers[next + 2];
        const inY = anchorY + integers[next + 3];
        spline.push(outX, outY, inX, inY, anchorX, anchorY);
    }

    const { 0: a, 1: b, 2: c, 3: d, 4: e, 5: f } = transform;
    const max = MAX_COORDINATE;
    const min = -max;
    let isInRange = true;
    for (let index = 0; index < spline.length; index += 2) {
        const pathX = spline[index];
        const pathY = spline[index + 1];
        const x = (spline[index] = (a * pathX + c * pathY) / ANCHOR_SCALE + e);
        const y = (spline[index + 1] = (b * pathX + d * pathY) / ANCHOR_SCALE + f);
        isInRange &&= x > min && x < max && y > min && y < max;
    }
    return isInRange ? spline : spline.map((value) => clampNumber(value, min, max));
};

const evaluateCubic = (p0: number, p1: number, p2: number, p3: number, t: number): number => {
    const s = 1 - t;
    return s * s * (s * p0 + 3 * t * p1) + t * t * (3 * s * p2 + t * p3);
};

export const getSegmentPoint = (spline: Spline, offset: number, t: number): Point => ({
    x: evaluateCubic(spline[offset], spline[offset + 2], spline[offset + 4], spline[offset + 6], t),
    y: evaluateCubic(
        spline[offset + 1],
        spline[offset + 3],
        spline[offset + 5],
        spline[offset + 7],
        t,
    ),
});

/** Returns the exact range of the x (`axis` 0) or y (`axis` 1) coordinate. */
const getAxisRange = (spline: Spline, axis: 0 | 1): { min: number; max: number } => {
    let min = spline[axis];
    let max = min;
    for (let index = axis + SEGMENT_STRIDE; index < spline.length; index += SEGMENT_STRIDE) {
        const value = spline[index];
        if (value < min) min = value;
        else if (value > max) max = value;
    }
    for (let index: number = axis; index + 2 < spline.length; index += SEGMENT_STRIDE) {
        const p1 = spline[index + 2];
        const p2 = spline[index + 4];
        if (p1 >= min && p1 <= max && p2 >= min && p2 <= max) continue;

        // Solves a·t² + 2·b·t + c = 0, the derivative, in the form that is stable when a is 0.
        const p0 = spline[index];
        const p3 = spline[index + 6];
        const a = p3 - p0 + 3 * (p1 - p2);
        const b = p0 - 2 * p1 + p2;
        const c = p1 - p0;
        const root = Math.sqrt(b * b - a * c);
        const q = b < 0 ? root - b : -root - b;
        const first = evaluateCubic(p0, p1, p2, p3, clampNumber(q / a, 0, 1));
        const second = evaluateCubic(p0, p1, p2, p3, clampNumber(c / q, 0, 1));
        min = Math.min(min, first, second);
        max = Math.max(max, first, second);
    }
    return { min, max };
};

/** Returns the tight bounds of the curve, which can be smaller than those of its control points. */
export const getSplineBounds = (spline: Spline): Bounds => {
    const x = getAxisRange(spline, 0);
    const y = getAxisRange(spline, 1);
    return { minX: x.min, minY: y.min, maxX: x.max, maxY: y.max };
};

/**
 * Returns how many equal parameter steps keep the chords of the segment at `offset` within
 * `tolerance` of the curve, by Wang's formula.
 */
export const countFlatteningSteps = (spline: Spline, offset: number, tolerance: number): number => {
    const x1 = spline[offset + 2];
    const y1 = spline[offset + 3];
    const x2 = spline[offset + 4];
    const y2 = spline[offset + 5];
    const startX = spline[offset] - 2 * x1 + x2;
    const startY = spline[offset + 1] - 2 * y1 + y2;
    const endX = x1 - 2 * x2 + spline[offset + 6];
    const endY = y1 - 2 * y2 + spline[offset + 7];
    const secondDifference = Math.sqrt(
        Math.max(startX * startX + startY * startY, endX * endX + endY * endY),
    );
    const stepCount = Math.ceil(Math.sqrt((0.75 * secondDifference) / tolerance));
    return clampNumber(stepCount, 1, MAX_STEPS_PER_SEGMENT);
};

/** Appends the vertices after the start point of the segment at `offset` to `polyline`. */
export const flattenSegment = (
    spline: Spline,
    offset: number,
    tolerance: number,
    polyline: number[],
): void => {
    const x3 = spline[offset + 6];
    const y3 = spline[offset + 7];
    const stepCount = isSegmentStraight(spline, offset)
        ? 1
        : countFlatteningSteps(spline, offset, tolerance);
    if (stepCount > 1) {
        const x0 = spline[offset];
        const y0 = spline[offset + 1];
        const cx = 3 * (spline[offset + 2] - x0);
        const cy = 3 * (spline[offset + 3] - y0);
        const bx = 3 * (spline[offset + 4] - x0) - 2 * cx;
        const by = 3 * (spline[offset + 5] - y0) - 2 * cy;
        const ax = x3 - x0 - cx - bx;
        const ay = y3 - y0 - cy - by;
        for (let step = 1; step < stepCount; step++) {
            const t = step / stepCount;
            polyline.push(((ax * t + bx) * t + cx) * t + x0, ((ay * t + by) * t + cy) * t + y0);
        }
    }
    polyline.push(x3, y3);
};

/** Returns a polyline that stays within `tolerance` of the curve. */
export const flattenSpline = (spline: Spline, tolerance: number): number[] => {
    const polyline = [spline[0], spline[1]];
    for (let offset = 0; offset + 2 < spline.length; offset += SEGMENT_STRIDE) {
        flattenSegment(spline, offset, tolerance, polyline);
    }
    return polyline;
};
