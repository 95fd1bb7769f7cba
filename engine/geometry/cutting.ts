import { expandBounds, getPolylineBounds } from '@/engine/geometry/bounds';
import {
    getSegmentCount,
    isSegmentOutside,
    isSegmentStraight,
    SEGMENT_STRIDE,
} from '@/engine/geometry/spline';
import type { Bounds, Point, Spline } from '@/engine/geometry/types';
import { getLength, resizeVector, subtractVectors } from '@/engine/geometry/vectors';

/** The area that a circle sweeps along a straight line. */
export type Capsule = Readonly<{
    start: Point;
    end: Point;
    /** A unit vector. */
    direction: Point;
    length: number;
    radius: number;
    bounds: Bounds;
}>;

/** The shortest step along a curve, as a fraction of the capsule's radius. */
const MIN_STEP_RATIO = 1 / 16;
/** The smallest parameter step grows by this much per step, which bounds the step count. */
const STEP_GROWTH = 1e-8;
/** The precision of a cut, in canvas units. Fragments below this size are dropped. */
const CUT_PRECISION = 0.005;

export const createCapsule = (start: Point, end: Point, radius: number): Capsule => {
    const chord = subtractVectors(end, start);
    const length = getLength(chord);
    const direction = length > 0 ? resizeVector(chord, 1) : { x: 1, y: 0 };
    const bounds = expandBounds(getPolylineBounds([start.x, start.y, end.x, end.y]), radius);
    return { start, end, direction, length, radius, bounds };
};

/** Returns the four control values of the part of a cubic between parameters `from` and `to`. */
const sliceCubic = (spline: Spline, index: number, from: number, to: number): number[] => {
    const p0 = spline[index];
    const c = 3 * (spline[index + 2] - p0);
    const b = 3 * (spline[index + 4] - p0) - 2 * c;
    const a = spline[index + 6] - p0 - c - b;
    const start = ((a * from + b) * from + c) * from + p0;
    const end = ((a * to + b) * to + c) * to + p0;
    const handleScale = (to - from) / 3;
    return [
        start,
        start + ((3 * a * from + 2 * b) * from + c) * handleScale,
        end - ((3 * a * to + 2 * b) * to + c) * handleScale,
        end,
    ];
};

/** Returns a part of one segment as a spline. A part of a segment without handles has none. */
export const sliceSegment = (spline: Spline, offset: number, from: number, to: number): Spline => {
    const x = sliceCubic(spline, offset, from, to);
    const y = sliceCubic(spline, offset + 1, from, to);
    return isSegmentStraight(spline, offset)
        ? [x[0], y[0], x[0], y[0], x[3], y[3], x[3], y[3]]
        : [x[0], y[0], x[1], y[1], x[2], y[2], x[3], y[3]];
};

/** `from` and `to` are positions: a segment's index plus a parameter within it. */
const sliceSpline = (spline: Spline, from: number, to: number): Spline => {
    const firstIndex = Math.floor(from);
    const lastIndex = Math.ceil(to) - 1;
    const firstOffset = firstIndex * SEGMENT_STRIDE;
    const lastOffset = lastIndex * SEGMENT_STRIDE;
    if (firstIndex === lastIndex) {
        return sliceSegment(spline, firstOffset, from - firstIndex, to - firstIndex);
    }
    return sliceSegment(spline, firstOffset, from - firstIndex, 1).concat(
        spline.slice(firstOffset + SEGMENT_STRIDE + 2, lastOffset + 2),
        sliceSegment(spline, lastOffset, 0, to - lastIndex).slice(2),
    );
};

/**
 * Appends the positions at which the segment at `offset` enters and leaves `capsule`, in pairs.
 * Each step is at most the distance to the capsule's outline, so it cannot skip a crossing.
 */
const findCrossings = (
    spline: Spline,
    offset: number,
    capsule: Capsule,
    crossings: number[],
): void => {
    const { length, radius } = capsule;
    const { x: directionX, y: directionY } = capsule.direction;
    const x0 = spline[offset] - capsule.start.x;
    const y0 = spline[offset + 1] - capsule.start.y;
    const cx = 3 * (spline[offset + 2] - spline[offset]);
    const cy = 3 * (spline[offset + 3] - spline[offset + 1]);
    const middleX = 3 * (spline[offset + 4] - spline[offset + 2]);
    const middleY = 3 * (spline[offset + 5] - spline[offset + 3]);
    const endX = 3 * (spline[offset + 6] - spline[offset + 4]);
    const endY = 3 * (spline[offset + 7] - spline[offset + 5]);
    const bx = middleX - cx;
    const by = middleY - cy;
    const ax = (endX - middleX - bx) / 3;
    const ay = (endY - middleY - by) / 3;
    const maxSpeed = Math.sqrt(
        Math.max(
            cx * cx + cy * cy,
            middleX * middleX + middleY * middleY,
            endX * endX + endY * endY,
        ),
    );

    const getSignedDistance = (t: number): number => {
        const x = ((ax * t + bx) * t + cx) * t + x0;
        const y = ((ay * t + by) * t + cy) * t + y0;
        const axialOffset = x * directionX + y * directionY;
        const normalOffset = y * directionX - x * directionY;
        const overshoot =
            axialOffset < 0 ? axialOffset : axialOffset > length ? axialOffset - length : 0;
        return Math.sqrt(overshoot * overshoot + normalOffset * normalOffset) - radius;
    };

    const findOutlineParameter = (outsideT: number, insideT: number): number => {
        while (Math.abs(outsideT - insideT) * maxSpeed > CUT_PRECISION) {
            const t = (outsideT + insideT) / 2;
            if (getSignedDistance(t) < 0) insideT = t;
            else outsideT = t;
        }
        return outsideT;
    };

    const segmentIndex = offset / SEGMENT_STRIDE;
    const minStep = radius * MIN_STEP_RATIO;
    let t = 0;
    let distance = getSignedDistance(0);
    if (distance < 0) crossings.push(segmentIndex);
    for (let stepCount = 0; t < 1; stepCount++) {
        const step = Math.max(Math.abs(distance), minStep) / maxSpeed;
        const nextT = Math.min(1, t + Math.max(step, stepCount * STEP_GROWTH));
        const nextDistance = getSignedDistance(nextT);
        if (nextDistance < 0 && distance >= 0) {
            crossings.push(segmentIndex + findOutlineParameter(t, nextT));
        } else if (nextDistance >= 0 && distance < 0) {
            crossings.push(segmentIndex + findOutlineParameter(nextT, t));
        }
        t = nextT;
        distance = nextDistance;
    }
    if (distance < 0) crossings.push(segmentIndex + 1);
};

const hasExtent = (fragment: Spline): boolean => {
    if (getSegmentCount(fragment) > 2) return true;
    const { minX, minY, maxX, maxY } = getPolylineBounds(fragment);
    return maxX - minX + (maxY - minY) > CUT_PRECISION;
};

/** Returns the open fragments of `spline` outside `capsule`, or null when they do not meet. */
export const cutSpline = (spline: Spline, isClosed: boolean, capsule: Capsule): Spline[] | null => {
    const curve = spline.length === 2 ? [...spline, ...spline, ...spline, ...spline] : spline;
    const segmentCount = getSegmentCount(curve);
    const positions = [0];
    for (let offset = 0; offset + 2 < curve.length; offset += SEGMENT_STRIDE) {
        if (!isSegmentOutside(curve, offset, capsule.bounds)) {
            findCrossings(curve, offset, capsule, positions);
        }
    }
    if (positions.length === 1) return null;
    positions.push(segmentCount);

    const fragments: Spline[] = [];
    for (let index = 0; index < positions.length; index += 2) {
        if (positions[index] < positions[index + 1]) {
            fragments.push(sliceSpline(curve, positions[index], positions[index + 1]));
        }
    }
    const isSeamKept = positions[1] > 0 && positions[positions.length - 2] < segmentCount;
    if (isClosed && isSeamKept) {
        const [lastFragment] = fragments.splice(-1);
        fragments[0] = lastFragment.concat(fragments[0].slice(2));
    }
    return fragments.filter(hasExtent);
};
