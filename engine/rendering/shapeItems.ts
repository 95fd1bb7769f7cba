import { IMAGE_PLACEHOLDER_COLOR } from '@/engine/constants';
import { getPathSpline } from '@/engine/document/paths';
import type { PathRecord } from '@/engine/document/types';
import {
    containsBounds,
    expandBounds,
    getBoundsCenter,
    getBoundsExtent,
    getCircleBounds,
    getPolylineBounds,
    uniteBounds,
} from '@/engine/geometry/bounds';
import { formatPolylineData, formatSplineData } from '@/engine/geometry/pathData';
import { simplifyPolyline } from '@/engine/geometry/polyline';
import {
    countFlatteningSteps,
    flattenSpline,
    getSegmentCount,
    SEGMENT_STRIDE,
} from '@/engine/geometry/spline';
import { transformPoint } from '@/engine/geometry/transform';
import type { Bounds, Spline } from '@/engine/geometry/types';
import { clipFill, clipStroke } from '@/engine/rendering/clipping';
import { createDotPaint, createPaint, createStrokePaint } from '@/engine/rendering/paints';
import type { Paint, Region, ShapeItem } from '@/engine/rendering/types';

const COORDINATE_DECIMALS = 1;

/** Flattening and simplification each take half of this error, in pixels. */
const SIMPLIFICATION_TOLERANCE = 0.5;

const POINTS_PER_SEGMENT = 3;

const ANTIALIASING_MARGIN = 1;

const getClipBounds = ({ size }: Region, strokeWidth: number): Bounds =>
    expandBounds(
        { minX: 0, minY: 0, maxX: size.width, maxY: size.height },
        strokeWidth / 2 + ANTIALIASING_MARGIN,
    );

/** Writes a polyline when it takes fewer points than the curve. Round caps close a contour. */
const formatOutline = (spline: Spline, region: Region): string => {
    const tolerance = SIMPLIFICATION_TOLERANCE / 2 / region.pixelRatio;
    let remainingPointCount = POINTS_PER_SEGMENT * getSegmentCount(spline);
    for (let offset = 0; offset + 2 < spline.length; offset += SEGMENT_STRIDE) {
        remainingPointCount -= countFlatteningSteps(spline, offset, tolerance);
        if (remainingPointCount < 0) return formatSplineData(spline, false, COORDINATE_DECIMALS);
    }
    const polyline = simplifyPolyline(flattenSpline(spline, tolerance), tolerance);
    return formatPolylineData(polyline, COORDINATE_DECIMALS);
};

/** `spline` is in surface coordinates. The result is empty when the stroke misses `region`. */
export const createStrokeItems = (spline: Spline, paint: Paint, region: Region): ShapeItem[] => {
    const strokeWidth = paint.strokeWidth ?? 0;
    const clipBounds = getClipBounds(region, strokeWidth);
    const splineBounds = getPolylineBounds(spline);
    const isInside = containsBounds(clipBounds, splineBounds);
    const runs = isInside ? [spline] : clipStroke(spline, clipBounds);
    if (runs.length === 0) return [];

    const bounds = isInside ? splineBounds : runs.map(getPolylineBounds).reduce(uniteBounds);
    const data = runs.map((run) => formatOutline(run, region)).join('');
    return [{ paint, data, bounds: expandBounds(bounds, strokeWidth / 2) }];
};

const createFillItems = (spline: Spline, paint: Paint, region: Region): ShapeItem[] => {
    const start = spline.slice(0, 2);
    const closedSpline = spline.concat(spline.slice(-2), start, start);
    const contour = clipFill(closedSpline, getClipBounds(region, 0));
    const bounds = getPolylineBounds(contour);
    const hasArea = bounds.minX < bounds.maxX && bounds.minY < bounds.maxY;
    return hasArea ? [{ paint, data: formatOutline(contour, region), bounds }] : [];
};

/** Returns the fill and the stroke of `path` in paint order. An image becomes a plain fill. */
export const createOutlineItems = (path: PathRecord, region: Region): ShapeItem[] => {
    const spline = getPathSpline(path, region.projection);
    const isImage = path.kind === 'image';
    const fillColor = isImage ? IMAGE_PLACEHOLDER_COLOR : path.fillColor;
    const strokeItems = isImage
        ? []
        : createStrokeItems(spline, createStrokePaint(path, region), region);
    if (fillColor === null) return strokeItems;

    const fillPaint = createPaint(fillColor, path.opacity, null);
    return createFillItems(spline, fillPaint, region).concat(strokeItems);
};

/** Returns the longer side of the bounds of `path`, in points at `zoom`. */
export const getPathExtent = ({ bounds }: PathRecord, zoom: number): number =>
    getBoundsExtent(bounds) * zoom;

export const createDotItem = (path: PathRecord, spacing: number, region: Region): ShapeItem => {
    const center = transformPoint(region.projection, getBoundsCenter(path.bounds));
    const extent = getPathExtent(path, region.zoom);
    return {
        paint: createDotPaint(path, extent, spacing, region),
        data: formatPolylineData([center.x, center.y], COORDINATE_DECIMALS),
        bounds: getCircleBounds(center, extent / 2),
    };
};
