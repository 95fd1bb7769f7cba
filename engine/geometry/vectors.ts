import { clampNumber, roundNumber } from '@/engine/geometry/numbers';
import type { Point } from '@/engine/geometry/types';

export const ZERO_VECTOR: Point = { x: 0, y: 0 };

export const addVectors = (first: Point, second: Point): Point => ({
    x: first.x + second.x,
    y: first.y + second.y,
});

export const subtractVectors = (first: Point, second: Point): Point => ({
    x: first.x - second.x,
    y: first.y - second.y,
});

export const scaleVector = ({ x, y }: Point, factor: number): Point => ({
    x: x * factor,
    y: y * factor,
});

export const getDotProduct = (first: Point, second: Point): number =>
    first.x * second.x + first.y * second.y;

export const roundVector = ({ x, y }: Point, decimals: number): Point => ({
    x: roundNumber(x, decimals),
    y: roundNumber(y, decimals),
});

export const getLength = ({ x, y }: Point): number => Math.sqrt(x * x + y * y);

export const getDistance = (first: Point, second: Point): number => {
    'worklet';
    return Math.hypot(first.x - second.x, first.y - second.y);
};

export const getAngle = ({ x, y }: Point): number => Math.atan2(y, x);

/** Keeps the direction of `vector`. The zero vector stays zero. */
export const resizeVector = (vector: Point, length: number): Point =>
    scaleVector(vector, length / (getLength(vector) || 1));

export const interpolatePoints = (start: Point, end: Point, fraction: number): Point => {
    'worklet';
    return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
};

/** Returns the distance from `point` to the line segment between `start` and `end`. */
export const getSegmentDistance = (point: Point, start: Point, end: Point): number => {
    const chord = subtractVectors(end, start);
    const fraction =
        getDotProduct(subtractVectors(point, start), chord) / getDotProduct(chord, chord);
    return getDistance(point, interpolatePoints(start, end, clampNumber(fraction, 0, 1)));
};
