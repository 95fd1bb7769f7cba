import { CANVAS_SIZE } from '@/engine/constants';
import type { PathRecord } from '@/engine/document/types';
import { getPolylineBounds, uniteBoundsList } from '@/engine/geometry/bounds';
import { clampNumber } from '@/engine/geometry/numbers';
import { formatSplineData } from '@/engine/geometry/pathData';
import { decodeSpline, getSplineBounds, SEGMENT_STRIDE } from '@/engine/geometry/spline';
import { multiplyTransforms } from '@/engine/geometry/transform';
import type { Bounds, PackedAnchors, Spline, Transform } from '@/engine/geometry/types';

export type PathProperties = Omit<PathRecord, 'bounds'>;

export type PathGeometry = Pick<PathRecord, 'anchors' | 'closed' | 'transform'>;

/** Returns the curve in canvas coordinates, or in those that `canvasTransform` maps them to. */
export const getPathSpline = (path: PathGeometry, canvasTransform?: Transform): Spline =>
    decodeSpline(
        path.anchors,
        path.closed,
        canvasTransform ? multiplyTransforms(canvasTransform, path.transform) : path.transform,
    );

/** Returns SVG path data that starts with `M`, holds only finite numbers and has a length. */
export const getPathData = (path: PathGeometry, canvasTransform: Transform, decimals = 2): string =>
    formatSplineData(getPathSpline(path, canvasTransform), path.closed, decimals);

/** Returns the bounds of the transformed anchors, without their handles. */
export const getAnchorBounds = (anchors: PackedAnchors, transform: Transform): Bounds =>
    getPolylineBounds(
        decodeSpline(anchors, false, transform).filter((_, index) => index % SEGMENT_STRIDE < 2),
    );

/** Handles can carry a curve arbitrarily far outside the canvas, where nothing is shown. */
const clampExtent = (value: number): number => clampNumber(value, -CANVAS_SIZE, 2 * CANVAS_SIZE);

/** Bounds are rounded outwards to integers, which are smaller in memory and in storage. */
const computePathBounds = (path: PathProperties): Bounds => {
    const { minX, minY, maxX, maxY } = getSplineBounds(getPathSpline(path));
    const margin = path.kind === 'image' ? 0 : path.strokeWidth / 2;
    return {
        minX: Math.floor(clampExtent(minX - margin)) | 0,
        minY: Math.floor(clampExtent(minY - margin)) | 0,
        maxX: Math.ceil(clampExtent(maxX + margin)) | 0,
        maxY: Math.ceil(clampExtent(maxY + margin)) | 0,
    };
};

/** Pass `bounds` when they are already known, so that no anchor is decoded. */
export const createPathRecord = (
    path: PathProperties,
    bounds: Bounds = computePathBounds(path),
): PathRecord => ({
    id: path.id,
    layerId: path.layerId,
    kind: path.kind,
    anchors: path.anchors,
    closed: path.closed,
    strokeColor: path.strokeColor,
    fillColor: path.fillColor,
    strokeWidth: path.strokeWidth,
    opacity: path.opacity,
    z: path.z,
    imageUrl: path.imageUrl,
    imageW: path.imageW,
    imageH: path.imageH,
    transform: path.transform,
    bounds,
});

export const updatePathRecord = (
    path: PathRecord,
    changes: Partial<PathProperties>,
): PathRecord => {
    const hasNewBounds =
        'anchors' in changes ||
        'closed' in changes ||
        'transform' in changes ||
        'strokeWidth' in changes;
    return createPathRecord({ ...path, ...changes }, hasNewBounds ? undefined : path.bounds);
};

export const getPathsBounds = (paths: readonly PathRecord[]): Bounds =>
    uniteBoundsList(paths.map((path) => path.bounds));
