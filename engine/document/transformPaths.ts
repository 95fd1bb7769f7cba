import { CANVAS_BOUNDS } from '@/engine/constants';
import { getCanvasCorrection } from '@/engine/document/canvasLimits';
import { createPathRecord, getAnchorBounds, getPathsBounds } from '@/engine/document/paths';
import type { PathRecord } from '@/engine/document/types';
import {
    containsBounds,
    EMPTY_BOUNDS,
    transformBounds,
    uniteBounds,
    uniteBoundsList,
} from '@/engine/geometry/bounds';
import {
    getDeterminant,
    isIdentityTransform,
    isTranslation,
    multiplyTransforms,
    roundTransform,
    translateTransform,
} from '@/engine/geometry/transform';
import type { Bounds, Transform } from '@/engine/geometry/types';

/** A path is not scaled down further, so that its rounded transform stays invertible. */
const MIN_DETERMINANT = 1e-7;

/** Applies `transform`, which is in canvas coordinates. The stroke width stays. */
export const transformPath = (path: PathRecord, transform: Transform): PathRecord => {
    const keepsIntegerBounds =
        isTranslation(transform) &&
        Number.isInteger(transform[4]) &&
        Number.isInteger(transform[5]);
    return createPathRecord(
        { ...path, transform: roundTransform(multiplyTransforms(transform, path.transform)) },
        keepsIntegerBounds ? transformBounds(transform, path.bounds) : undefined,
    );
};

/**
 * Returns the union of `measurePath` over `paths`, which must lie within the path's bounds under
 * `transform`. It skips, and so never decodes, a path that cannot extend the result.
 */
export const measurePaths = (
    paths: readonly PathRecord[],
    transform: Transform,
    measurePath: (path: PathRecord) => Bounds,
): Bounds => {
    const isUnchanged = isIdentityTransform(transform);
    const estimates = paths.map(({ bounds }) =>
        isUnchanged ? bounds : transformBounds(transform, bounds),
    );
    const outer = uniteBoundsList(estimates);
    const isOutermost = ({ minX, minY, maxX, maxY }: Bounds): boolean =>
        minX === outer.minX || minY === outer.minY || maxX === outer.maxX || maxY === outer.maxY;

    let bounds = EMPTY_BOUNDS;
    estimates.forEach((estimate, index) => {
        if (isOutermost(estimate)) bounds = uniteBounds(bounds, measurePath(paths[index]));
    });
    estimates.forEach((estimate, index) => {
        if (containsBounds(bounds, estimate) || isOutermost(estimate)) return;
        bounds = uniteBounds(bounds, measurePath(paths[index]));
    });
    return bounds;
};

/**
 * Returns a function that adds to a transform the shortest move that keeps all anchors of `paths`
 * inside the canvas. It returns null when the result would be too large or too small to be valid.
 */
export const createTransformClamp = (
    paths: readonly PathRecord[],
): ((transform: Transform) => Transform | null) => {
    const pathsBounds = getPathsBounds(paths);
    const minDeterminant = paths.reduce(
        (determinant, path) => Math.min(determinant, Math.abs(getDeterminant(path.transform))),
        Infinity,
    );
    const measureAnchors = (transform: Transform): Bounds =>
        measurePaths(paths, transform, (path) =>
            getAnchorBounds(path.anchors, multiplyTransforms(transform, path.transform)),
        );

    return (transform) => {
        const determinant = getDeterminant(transform);
        if (determinant < 1 && determinant * minDeterminant < MIN_DETERMINANT) return null;
        if (containsBounds(CANVAS_BOUNDS, transformBounds(transform, pathsBounds)))
            return transform;
        const correction = getCanvasCorrection(measureAnchors(transform));
        return correction && translateTransform(transform, correction);
    };
};
