import { CANVAS_BOUNDS, CANVAS_SIZE } from '@/engine/constants';
import { getAnchorBounds } from '@/engine/document/paths';
import type { PathRecord } from '@/engine/document/types';
import { containsBounds, expandBounds } from '@/engine/geometry/bounds';
import { clampNumber } from '@/engine/geometry/numbers';
import { getDeterminant } from '@/engine/geometry/transform';
import type { Bounds, Point } from '@/engine/geometry/types';

/** Both limits are stricter than the server's, so rounding errors never cause a rejection. */
const EDGE_TOLERANCE = 0.005;
export const MIN_DETERMINANT = 1e-9;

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

/** Returns whether the anchors are inside the canvas and the transform is invertible. */
export const isGeometryValid = (path: PathRecord): boolean =>
    Math.abs(getDeterminant(path.transform)) >= MIN_DETERMINANT &&
    (containsBounds(ALLOWED_BOUNDS, path.bounds) ||
        containsBounds(ALLOWED_BOUNDS, getAnchorBounds(path.anchors, path.transform)));
