import { TOUCH_RADIUS } from '@/engine/constants';
import { getLayerIds } from '@/engine/document/layers';
import { getPathSpline } from '@/engine/document/paths';
import type { Layer, PathRecord, ReadonlyDocument } from '@/engine/document/types';
import {
    getBoundsCenter,
    getBoundsExtent,
    getCircleBounds,
    getPointsBounds,
    intersectsBounds,
} from '@/engine/geometry/bounds';
import { createPolygonTest, getPolygonEdges, isLineThroughBounds } from '@/engine/geometry/polygon';
import { resamplePolyline } from '@/engine/geometry/polyline';
import { getSplineDistance, isPointInFill } from '@/engine/geometry/proximity';
import { flattenSpline } from '@/engine/geometry/spline';
import type { Bounds, Point } from '@/engine/geometry/types';

export type LayerFilter = (layer: Layer) => boolean;

export type PathHit = Readonly<{ path: PathRecord; part: 'stroke' | 'fill' }>;

/** The flattening tolerance of a tap, in screen points. */
const HIT_TOLERANCE = 0.5;

/** A lasso tests this many evenly spaced points of each path. */
const LASSO_POINT_COUNT = 9;
/** The flattening tolerance of a lasso, as a fraction of a path's size. */
const LASSO_TOLERANCE_RATIO = 0.02;

export const hasInterior = (path: PathRecord): boolean =>
    path.kind === 'image' || path.fillColor !== null;

const searchLayers = (
    document: ReadonlyDocument,
    bounds: Bounds,
    isIncluded: LayerFilter,
): PathRecord[] => {
    const layerIds = getLayerIds(document.getLayers().filter(isIncluded));
    if (layerIds.length === 0) return [];
    return document.searchPaths(bounds).filter((path) => layerIds.includes(path.layerId));
};

/**
 * Returns the topmost stroke under `point`. Otherwise returns the nearest stroke within the touch
 * radius that no fill covers there, or else the topmost fill or image under `point`.
 */
export const findPathAt = (
    document: ReadonlyDocument,
    point: Point,
    zoom: number,
    isIncluded: LayerFilter,
): PathHit | null => {
    const tolerance = HIT_TOLERANCE / zoom;
    let maxDistance = TOUCH_RADIUS / zoom;
    let nearestHit: PathHit | null = null;
    let searchBounds = getCircleBounds(point, maxDistance);
    const candidates = searchLayers(document, searchBounds, isIncluded);
    for (const path of document.sortPaths(candidates).reverse()) {
        if (!intersectsBounds(path.bounds, searchBounds)) continue;
        const spline = getPathSpline(path);
        const halfWidth = path.kind === 'image' ? 0 : path.strokeWidth / 2;
        const distance =
            getSplineDistance(spline, point, maxDistance + halfWidth, tolerance) - halfWidth;
        if (distance <= 0) return { path, part: 'stroke' };
        if (hasInterior(path) && isPointInFill(spline, point, tolerance)) {
            return nearestHit ?? { path, part: 'fill' };
        }
        if (distance < maxDistance) {
            maxDistance = distance;
            searchBounds = getCircleBounds(point, distance);
            nearestHit = { path, part: 'stroke' };
        }
    }
    return nearestHit;
};

/** Returns the paths with more than half of their length inside the polygon `lasso`. */
export const findPathsInLasso = (
    document: ReadonlyDocument,
    lasso: readonly Point[],
    isIncluded: LayerFilter,
): PathRecord[] => {
    const isInside = createPolygonTest(lasso);
    const pathsNearOutline = new Set(
        getPolygonEdges(lasso).flatMap((edge) =>
            document
                .searchPaths(getPointsBounds([edge.start, edge.end]))
                .filter((path) => isLineThroughBounds(edge, path.bounds)),
        ),
    );

    return searchLayers(document, getPointsBounds(lasso), isIncluded).filter((path) => {
        const { bounds } = path;
        if (!pathsNearOutline.has(path)) return isInside(getBoundsCenter(bounds));
        const tolerance = getBoundsExtent(bounds) * LASSO_TOLERANCE_RATIO;
        const polyline = flattenSpline(getPathSpline(path), tolerance);
        const insideCount = resamplePolyline(polyline, LASSO_POINT_COUNT).filter(isInside).length;
        return insideCount > LASSO_POINT_COUNT / 2;
    });
};
