import { CANVAS_BOUNDS, CANVAS_SIZE } from '@/engine/constants';
import type { PathRecord } from '@/engine/document/types';
import { getHandle } from '@/engine/geometry/anchors';
import { containsBounds, containsPoint, expandBounds } from '@/engine/geometry/bounds';
import { clampNumber } from '@/engine/geometry/numbers';
import { unpackAnchors } from '@/engine/geometry/packing';
import { getDeterminant, transformPoint, transformVector } from '@/engine/geometry/transform';
import type { Anchor, Bounds, Point, Transform } from '@/engine/geometry/types';
import { getLength } from '@/engine/geometry/vectors';

/** These limits are stricter than the server's, so rounding errors never cause a rejection. */
const EDGE_TOLERANCE = 0.25;
const MAX_TRANSFORM_MAGNITUDE = 9e8;
const MAX_HANDLE_LENGTH = 9 * CANVAS_SIZE;

const ALLOWED_BOUNDS = expandBounds(CANVAS_BOUNDS, EDGE_TOLERANCE);

export const clampPointToCanvas = ({ x, y }: Point): Point => ({
    x: clampNumber(x, 0, CANVAS_SIZE),
    y: clampNumber(y, 0, CANVAS_SIZE),
});

/** Returns the shortest move that brings `bounds` into the canvas, or null if it is too large. */
export const getCanvasCorrection = ({ minX, minY, maxX, maxY }: Bounds): Point | null =>
    Math.max(maxX - minX, maxY - minY) <= CANVAS_SIZE
        ? {
              x: clampNumber(0, -minX, CANVAS_SIZE - maxX),
              y: clampNumber(0, -minY, CANVAS_SIZE - maxY),
          }
        : null;

const isAnchorValid = (anchor: Anchor, transform: Transform): boolean =>
    containsPoint(ALLOWED_BOUNDS, transformPoint(transform, anchor)) &&
    getLength(transformVector(transform, getHandle(anchor, 'in'))) <= MAX_HANDLE_LENGTH &&
    getLength(transformVector(transform, getHandle(anchor, 'out'))) <= MAX_HANDLE_LENGTH;

/** Returns whether the server accepts the anchors and the transform of `path`. */
export const isGeometryValid = ({ anchors, transform, bounds }: PathRecord): boolean =>
    getDeterminant(transform) !== 0 &&
    transform.every((value) => Math.abs(value) <= MAX_TRANSFORM_MAGNITUDE) &&
    (containsBounds(ALLOWED_BOUNDS, bounds) ||
        unpackAnchors(anchors).every((anchor) => isAnchorValid(anchor, transform)));
