import simplify from 'simplify-js';

import type { Point, Polyline } from '@/engine/geometry/types';

const getArcLengths = (polyline: Polyline): number[] => {
    const arcLengths = [0];
    let arcLength = 0;
    for (let index = 2; index < polyline.length; index += 2) {
        const deltaX = polyline[index] - polyline[index - 2];
        const deltaY = polyline[index + 1] - polyline[index - 1];
        arcLength += Math.sqrt(deltaX * deltaX + deltaY * deltaY);
        arcLengths.push(arcLength);
    }
    return arcLengths;
};

/** Returns `pointCount` points, at least two, at equal distances from the start to the end. */
export const resamplePolyline = (polyline: Polyline, pointCount: number): Point[] => {
    const arcLengths = getArcLengths(polyline);
    const lastIndex = arcLengths.length - 1;
    const points: Point[] = [];
    let endIndex = 0;
    for (let pointIndex = 0; pointIndex < pointCount; pointIndex++) {
        const arcLength = (arcLengths[lastIndex] * pointIndex) / (pointCount - 1);
        while (endIndex < lastIndex && arcLengths[endIndex] < arcLength) endIndex++;
        const startIndex = Math.max(0, endIndex - 1);
        const chordLength = arcLengths[endIndex] - arcLengths[startIndex];
        const fraction = chordLength > 0 ? (arcLength - arcLengths[startIndex]) / chordLength : 0;
        const x = polyline[2 * startIndex];
        const y = polyline[2 * startIndex + 1];
        points.push({
            x: x + (polyline[2 * endIndex] - x) * fraction,
            y: y + (polyline[2 * endIndex + 1] - y) * fraction,
        });
    }
    return points;
};

export const getPolylinePoints = (polyline: Polyline): Point[] => {
    const points: Point[] = [];
    for (let index = 0; index < polyline.length; index += 2) {
        points.push({ x: polyline[index], y: polyline[index + 1] });
    }
    return points;
};

export const simplifyPolyline = (polyline: Polyline, tolerance: number): Polyline => {
    const result: number[] = [];
    simplify(getPolylinePoints(polyline), tolerance, true).forEach(({ x, y }) => result.push(x, y));
    return result;
};
