import { getBoundsCenter, getBoundsCorners, getPointsBounds } from '@/engine/geometry/bounds';
import { clampNumber } from '@/engine/geometry/numbers';
import { createRotation, transformVector } from '@/engine/geometry/transform';
import type { Anchor, Bounds, Point } from '@/engine/geometry/types';
import { addVectors, getLength, resizeVector, ZERO_VECTOR } from '@/engine/geometry/vectors';

export type ShapeKind = 'line' | 'arrow' | 'rectangle' | 'ellipse';

/** `start` and `end` are the ends of a line, or opposite corners of a box turned by `angle`. */
export type Shape = Readonly<{ kind: ShapeKind; start: Point; end: Point; angle: number }>;

/** The handle length, per unit of radius, with which a cubic approximates a quarter circle. */
const KAPPA = (4 / 3) * (Math.SQRT2 - 1);

const ARROW_BARB_ANGLE = Math.PI / 6;
const ARROW_BARB_BASE_LENGTH = 8;
const ARROW_BARB_LENGTH_PER_WIDTH = 3;

export const isShapeClosed = (kind: ShapeKind): boolean =>
    kind === 'rectangle' || kind === 'ellipse';

export const createCornerAnchor = ({ x, y }: Point): Anchor => ({
    x,
    y,
    inX: 0,
    inY: 0,
    outX: 0,
    outY: 0,
});

export const createRectangleAnchors = (bounds: Bounds): Anchor[] =>
    getBoundsCorners(bounds).map(createCornerAnchor);

const createEllipseAnchors = (bounds: Bounds): Anchor[] => {
    const { x, y } = getBoundsCenter(bounds);
    const handleX = (bounds.maxX - x) * KAPPA;
    const handleY = (bounds.maxY - y) * KAPPA;
    return [
        { x, y: bounds.minY, inX: -handleX, inY: 0, outX: handleX, outY: 0 },
        { x: bounds.maxX, y, inX: 0, inY: -handleY, outX: 0, outY: handleY },
        { x, y: bounds.maxY, inX: handleX, inY: 0, outX: -handleX, outY: 0 },
        { x: bounds.minX, y, inX: 0, inY: handleY, outX: 0, outY: -handleY },
    ];
};

const createArrowAnchors = (tip: Point, strokeWidth: number): Anchor[] => {
    const length = getLength(tip);
    const preferredLength = ARROW_BARB_BASE_LENGTH + ARROW_BARB_LENGTH_PER_WIDTH * strokeWidth;
    const barb = resizeVector(tip, -clampNumber(preferredLength, length / 12, length / 2));
    const [left, right] = [ARROW_BARB_ANGLE, -ARROW_BARB_ANGLE].map((angle) =>
        addVectors(tip, transformVector(createRotation(angle), barb)),
    );
    return [ZERO_VECTOR, tip, left, tip, right].map(createCornerAnchor);
};

/** Returns the anchors of an axis-aligned shape that spans from the origin to `end`. */
export const createShapeAnchors = (kind: ShapeKind, end: Point, strokeWidth: number): Anchor[] => {
    switch (kind) {
        case 'line':
            return [ZERO_VECTOR, end].map(createCornerAnchor);
        case 'arrow':
            return createArrowAnchors(end, strokeWidth);
        case 'rectangle':
            return createRectangleAnchors(getPointsBounds([ZERO_VECTOR, end]));
        case 'ellipse':
            return createEllipseAnchors(getPointsBounds([ZERO_VECTOR, end]));
    }
};
