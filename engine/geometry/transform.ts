import { inverse, rotate, scale, type Matrix } from 'transformation-matrix';

import { roundNumber } from '@/engine/geometry/numbers';
import type { Point, Transform } from '@/engine/geometry/types';

export const IDENTITY_TRANSFORM: Transform = [1, 0, 0, 1, 0, 0];

const toMatrix = (transform: Transform): Matrix => ({
    a: transform[0],
    b: transform[1],
    c: transform[2],
    d: transform[3],
    e: transform[4],
    f: transform[5],
});

const fromMatrix = ({ a, b, c, d, e, f }: Matrix): Transform => [a, b, c, d, e, f];

/** Returns the transform that applies `inner` first and `outer` second. */
export const multiplyTransforms = (outer: Transform, inner: Transform): Transform => [
    outer[0] * inner[0] + outer[2] * inner[1],
    outer[1] * inner[0] + outer[3] * inner[1],
    outer[0] * inner[2] + outer[2] * inner[3],
    outer[1] * inner[2] + outer[3] * inner[3],
    outer[0] * inner[4] + outer[2] * inner[5] + outer[4],
    outer[1] * inner[4] + outer[3] * inner[5] + outer[5],
];

export const invertTransform = (transform: Transform): Transform =>
    fromMatrix(inverse(toMatrix(transform)));

export const createTranslation = (x: number, y: number): Transform => [1, 0, 0, 1, x, y];

/** A positive `radians` turns clockwise, because the y axis points down. */
export const createRotation = (radians: number, center?: Point): Transform =>
    fromMatrix(rotate(radians, center?.x, center?.y));

export const createScaling = (scaleX: number, scaleY: number, center?: Point): Transform =>
    fromMatrix(scale(scaleX, scaleY, center?.x, center?.y));

export const isTranslation = (transform: Transform): boolean =>
    transform[0] === 1 && transform[1] === 0 && transform[2] === 0 && transform[3] === 1;

export const isIdentityTransform = (transform: Transform): boolean =>
    isTranslation(transform) && transform[4] === 0 && transform[5] === 0;

export const getDeterminant = (transform: Transform): number =>
    transform[0] * transform[3] - transform[1] * transform[2];

export const transformPoint = (transform: Transform, { x, y }: Point): Point => {
    'worklet';
    return {
        x: transform[0] * x + transform[2] * y + transform[4],
        y: transform[1] * x + transform[3] * y + transform[5],
    };
};

/** Applies `transform` without its translation. */
export const transformVector = (transform: Transform, { x, y }: Point): Point => {
    'worklet';
    return { x: transform[0] * x + transform[2] * y, y: transform[1] * x + transform[3] * y };
};

/** Returns the transform that applies `transform` and then moves by `offset`. */
export const translateTransform = (transform: Transform, offset: Point): Transform => [
    transform[0],
    transform[1],
    transform[2],
    transform[3],
    transform[4] + offset.x,
    transform[5] + offset.y,
];

/** Shortens the JSON of `transform`. A point of the canvas moves by less than 0.001. */
export const roundTransform = (transform: Transform): Transform => [
    roundNumber(transform[0], 9),
    roundNumber(transform[1], 9),
    roundNumber(transform[2], 9),
    roundNumber(transform[3], 9),
    roundNumber(transform[4], 3),
    roundNumber(transform[5], 3),
];
