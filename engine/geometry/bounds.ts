import type { Bounds, Point, Polyline, Transform } from '@/engine/geometry/types';

/** The identity of `uniteBounds`. It intersects nothing. */
export const EMPTY_BOUNDS: Bounds = {
    minX: Infinity,
    minY: Infinity,
    maxX: -Infinity,
    maxY: -Infinity,
};

export const isBoundsEmpty = (bounds: Bounds): boolean => bounds.minX > bounds.maxX;

export const getPolylineBounds = (polyline: Polyline): Bounds => {
    let { minX, minY, maxX, maxY } = EMPTY_BOUNDS;
    for (let index = 0; index < polyline.length; index += 2) {
        const x = polyline[index];
        const y = polyline[index + 1];
        if (x < minX) minX = x;
        if (x > maxX) maxX = x;
        if (y < minY) minY = y;
        if (y > maxY) maxY = y;
    }
    return { minX, minY, maxX, maxY };
};

export const getPointsBounds = (points: readonly Point[]): Bounds =>
    getPolylineBounds(points.flatMap(({ x, y }) => [x, y]));

export const getCircleBounds = ({ x, y }: Point, radius: number): Bounds => ({
    minX: x - radius,
    minY: y - radius,
    maxX: x + radius,
    maxY: y + radius,
});

export const expandBounds = (bounds: Bounds, margin: number): Bounds => ({
    minX: bounds.minX - margin,
    minY: bounds.minY - margin,
    maxX: bounds.maxX + margin,
    maxY: bounds.maxY + margin,
});

export const uniteBounds = (first: Bounds, second: Bounds): Bounds => ({
    minX: Math.min(first.minX, second.minX),
    minY: Math.min(first.minY, second.minY),
    maxX: Math.max(first.maxX, second.maxX),
    maxY: Math.max(first.maxY, second.maxY),
});

/** Equals a reduction with `uniteBounds`, without its object for each item. */
export const uniteBoundsList = (boundsList: readonly Bounds[]): Bounds => {
    let { minX, minY, maxX, maxY } = EMPTY_BOUNDS;
    for (let index = 0; index < boundsList.length; index++) {
        const bounds = boundsList[index];
        if (bounds.minX < minX) minX = bounds.minX;
        if (bounds.minY < minY) minY = bounds.minY;
        if (bounds.maxX > maxX) maxX = bounds.maxX;
        if (bounds.maxY > maxY) maxY = bounds.maxY;
    }
    return { minX, minY, maxX, maxY };
};

export const intersectsBounds = (first: Bounds, second: Bounds): boolean =>
    first.minX <= second.maxX &&
    first.maxX >= second.minX &&
    first.minY <= second.maxY &&
    first.maxY >= second.minY;

export const containsBounds = (outer: Bounds, inner: Bounds): boolean =>
    outer.minX <= inner.minX &&
    outer.maxX >= inner.maxX &&
    outer.minY <= inner.minY &&
    outer.maxY >= inner.maxY;

export const containsPoint = (bounds: Bounds, { x, y }: Point): boolean =>
    x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY;

export const getBoundsCenter = (bounds: Bounds): Point => ({
    x: (bounds.minX + bounds.maxX) / 2,
    y: (bounds.minY + bounds.maxY) / 2,
});

/** Returns the length of the longer side. */
export const getBoundsExtent = (bounds: Bounds): number =>
    Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);

export const getBoundsArea = (bounds: Bounds): number =>
    (bounds.maxX - bounds.minX) * (bounds.maxY - bounds.minY);

/** Returns the corners clockwise from the top left. */
export const getBoundsCorners = ({ minX, minY, maxX, maxY }: Bounds): Point[] => [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
];

/** Returns the axis-aligned bounds of the transformed corners. */
export const transformBounds = (transform: Transform, bounds: Bounds): Bounds => {
    const { 0: a, 1: b, 2: c, 3: d, 4: e, 5: f } = transform;
    const { minX, minY, maxX, maxY } = bounds;
    return {
        minX: a * (a < 0 ? maxX : minX) + c * (c < 0 ? maxY : minY) + e,
        minY: b * (b < 0 ? maxX : minX) + d * (d < 0 ? maxY : minY) + f,
        maxX: a * (a < 0 ? minX : maxX) + c * (c < 0 ? minY : maxY) + e,
        maxY: b * (b < 0 ? minX : maxX) + d * (d < 0 ? minY : maxY) + f,
    };
};
