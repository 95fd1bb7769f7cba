import { getCircleBounds } from '@/engine/geometry/bounds';
import { clampNumber } from '@/engine/geometry/numbers';
import {
    flattenSegment,
    flattenSpline,
    getSegmentPoint,
    isSegmentOutside,
    SEGMENT_STRIDE,
} from '@/engine/geometry/spline';
import type { Point, Polyline, Spline } from '@/engine/geometry/types';
import { getDistance } from '@/engine/geometry/vectors';

export type CurveLocation = Readonly<{ segmentIndex: number; t: number; distance: number }>;

const COARSE_STEP_COUNT = 64;
const REFINEMENT_COUNT = 24;

export const getPolylineDistance = (polyline: Polyline, { x, y }: Point): number => {
    let startX = polyline[0] - x;
    let startY = polyline[1] - y;
    let minSquared = startX * startX + startY * startY;
    for (let index = 2; index < polyline.length; index += 2) {
        const endX = polyline[index] - x;
        const endY = polyline[index + 1] - y;
        const chordX = endX - startX;
        const chordY = endY - startY;
        let squared = endX * endX + endY * endY;
        if (startX * chordX + startY * chordY < 0 && endX * chordX + endY * chordY > 0) {
            const area = startX * chordY - startY * chordX;
            squared = (area * area) / (chordX * chordX + chordY * chordY);
        }
        if (squared < minSquared) minSquared = squared;
        startX = endX;
        startY = endY;
    }
    return Math.sqrt(minSquared);
};

/** Returns the distance to within `tolerance`. Beyond `maxDistance` it can return Infinity. */
export const getSplineDistance = (
    spline: Spline,
    point: Point,
    maxDistance: number,
    tolerance: number,
): number => {
    if (spline.length === 2) return getPolylineDistance(spline, point);
    const bounds = getCircleBounds(point, maxDistance);
    let distance = Infinity;
    for (let offset = 0; offset + 2 < spline.length; offset += SEGMENT_STRIDE) {
        if (isSegmentOutside(spline, offset, bounds)) continue;
        const polyline = [spline[offset], spline[offset + 1]];
        flattenSegment(spline, offset, tolerance, polyline);
        distance = Math.min(distance, getPolylineDistance(polyline, point));
    }
    return distance;
};

/** Applies SVG's nonzero fill rule, which closes an open curve with a straight line. */
export const isPointInFill = (spline: Spline, { x, y }: Point, tolerance: number): boolean => {
    const polyline = flattenSpline(spline, tolerance);
    let startX = polyline[polyline.length - 2];
    let startY = polyline[polyline.length - 1];
    let winding = 0;
    for (let index = 0; index < polyline.length; index += 2) {
        const endX = polyline[index];
        const endY = polyline[index + 1];
        if (startY <= y !== endY <= y) {
            const crossingX = startX + ((y - startY) * (endX - startX)) / (endY - startY);
            if (crossingX > x) winding += endY > startY ? 1 : -1;
        }
        startX = endX;
        startY = endY;
    }
    return winding !== 0;
};

/** Returns the location on the curve nearest to `point`, or null beyond `maxDistance`. */
export const findNearestLocation = (
    spline: Spline,
    point: Point,
    maxDistance: number,
): CurveLocation | null => {
    const bounds = getCircleBounds(point, maxDistance);
    let nearest: CurveLocation | null = null;
    for (let offset = 0; offset + 2 < spline.length; offset += SEGMENT_STRIDE) {
        if (isSegmentOutside(spline, offset, bounds)) continue;

        const best = { segmentIndex: offset / SEGMENT_STRIDE, t: 0, distance: Infinity };
        const tryParameter = (t: number): void => {
            const distance = getDistance(getSegmentPoint(spline, offset, t), point);
            if (distance < best.distance) Object.assign(best, { t, distance });
        };
        for (let step = 0; step <= COARSE_STEP_COUNT; step++)
            tryParameter(step / COARSE_STEP_COUNT);
        for (let refinement = 1; refinement <= REFINEMENT_COUNT; refinement++) {
            const { t } = best;
            const step = 2 ** -refinement / COARSE_STEP_COUNT;
            tryParameter(clampNumber(t - step, 0, 1));
            tryParameter(clampNumber(t + step, 0, 1));
        }
        if (best.distance <= (nearest?.distance ?? maxDistance)) nearest = best;
    }
    return nearest;
};

/** Returns the index of the item nearest to `point`, or -1 when none is within `maxDistance`. */
export const findNearestIndex = (
    items: readonly Readonly<{ point: Point }>[],
    point: Point,
    maxDistance: number,
): number => {
    let nearestIndex = -1;
    let nearestDistance = maxDistance;
    items.forEach((item, index) => {
        const distance = getDistance(item.point, point);
        if (distance > nearestDistance) return;
        nearestIndex = index;
        nearestDistance = distance;
    });
    return nearestIndex;
};
