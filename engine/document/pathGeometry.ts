import { CANVAS_SIZE, MAX_ANCHOR_COUNT } from '@/engine/constants';
import { getCanvasCorrection } from '@/engine/document/canvasLimits';
import { getAnchorBounds, type PathGeometry } from '@/engine/document/paths';
import { clampNumber, roundNumber, roundNumbers } from '@/engine/geometry/numbers';
import { ANCHOR_DECIMALS, packAnchors } from '@/engine/geometry/packing';
import { createShapeAnchors, isShapeClosed, type Shape } from '@/engine/geometry/shapes';
import { SEGMENT_STRIDE } from '@/engine/geometry/spline';
import {
    createRotation,
    createTranslation,
    roundTransform,
    transformVector,
    translateTransform,
} from '@/engine/geometry/transform';
import type { Anchor, Spline } from '@/engine/geometry/types';
import { roundVector, subtractVectors } from '@/engine/geometry/vectors';

/** Rounding both coordinates to this step moves a point by at most 0.1 screen points. */
const MAX_SCREEN_STEP = 0.14;

/** Returns the fewest decimals with which rounding is invisible at `zoom`. */
export const getCoordinateDecimals = (zoom: number): number =>
    clampNumber(Math.ceil(Math.log10(zoom / MAX_SCREEN_STEP)), 0, ANCHOR_DECIMALS);

/** Anchors are relative to an integer origin, which makes their JSON shorter. */
const createOpenGeometry = (spline: Spline, decimals: number): PathGeometry => {
    const originX = roundNumber(clampNumber(spline[0], 0, CANVAS_SIZE), 0);
    const originY = roundNumber(clampNumber(spline[1], 0, CANVAS_SIZE), 0);
    const values = roundNumbers(spline, decimals);
    const anchors: Anchor[] = [];
    for (let offset = 0; offset < values.length; offset += SEGMENT_STRIDE) {
        const x = clampNumber(values[offset], 0, CANVAS_SIZE);
        const y = clampNumber(values[offset + 1], 0, CANVAS_SIZE);
        const isFirst = offset === 0;
        const isLast = offset + 2 === values.length;
        anchors.push({
            x: x - originX,
            y: y - originY,
            inX: isFirst ? 0 : values[offset - 2] - x,
            inY: isFirst ? 0 : values[offset - 1] - y,
            outX: isLast ? 0 : values[offset + 2] - x,
            outY: isLast ? 0 : values[offset + 3] - y,
        });
    }
    return {
        anchors: packAnchors(anchors),
        closed: false,
        transform: createTranslation(originX, originY),
    };
};

/** Converts an open curve in canvas coordinates, continuing in a new path at the anchor limit. */
export const createOpenGeometries = (spline: Spline, decimals: number): PathGeometry[] => {
    const stride = (MAX_ANCHOR_COUNT - 1) * SEGMENT_STRIDE;
    const geometries: PathGeometry[] = [];
    for (let offset = 0; offset === 0 || offset + 2 < spline.length; offset += stride) {
        geometries.push(createOpenGeometry(spline.slice(offset, offset + stride + 2), decimals));
    }
    return geometries;
};

/** Moves the shape as a whole into the canvas. Returns null when it is too large for that. */
export const createShapeGeometry = (
    { kind, start, end, angle }: Shape,
    strokeWidth: number,
    decimals: number,
): PathGeometry | null => {
    const origin = roundVector(start, decimals);
    const size = transformVector(createRotation(-angle), subtractVectors(end, origin));
    const anchors = packAnchors(createShapeAnchors(kind, roundVector(size, decimals), strokeWidth));
    const transform = translateTransform(createRotation(angle), origin);
    const correction = getCanvasCorrection(getAnchorBounds(anchors, transform));
    if (!correction) return null;
    return {
        anchors,
        closed: isShapeClosed(kind),
        transform: roundTransform(translateTransform(transform, correction)),
    };
};
