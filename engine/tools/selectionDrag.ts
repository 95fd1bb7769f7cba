import { getCoordinateDecimals } from '@/engine/document/pathGeometry';
import {
    getBoundsPoint,
    type FrameHandle,
    type SelectionFrame,
} from '@/engine/editor/selectionFrame';
import { getScreenAngle } from '@/engine/editor/state';
import type { View } from '@/engine/editor/types';
import { toRadians } from '@/engine/geometry/angles';
import { getBoundsCenter } from '@/engine/geometry/bounds';
import {
    createRotation,
    createScaling,
    IDENTITY_TRANSFORM,
    multiplyTransforms,
    transformPoint,
    transformVector,
    translateTransform,
} from '@/engine/geometry/transform';
import type { Point, Transform } from '@/engine/geometry/types';
import {
    getAngle,
    getDotProduct,
    getLength,
    roundVector,
    scaleVector,
    subtractVectors,
} from '@/engine/geometry/vectors';

/** Returns the selection's transform, in canvas coordinates, for a pointer position. */
export type SelectionDrag = (point: Point) => Transform;

/** Scaling stops at this many screen points, so a selection never collapses or mirrors. */
const MIN_SCALED_SIZE = 4;

/** Rotation snaps to a multiple of `SNAP_ANGLE` on the screen within `SNAP_TOLERANCE`. */
const SNAP_ANGLE = toRadians(45);
const SNAP_TOLERANCE = toRadians(2);

export const createMoveDrag = (origin: Point, { zoom }: View): SelectionDrag => {
    // A move by whole units shifts the stored bounds instead of decoding every path.
    const decimals = zoom <= 1 ? 0 : getCoordinateDecimals(zoom);
    return (point) =>
        translateTransform(
            IDENTITY_TRANSFORM,
            roundVector(subtractVectors(point, origin), decimals),
        );
};

const createRotateDrag = (frame: SelectionFrame, origin: Point, view: View): SelectionDrag => {
    const center = transformPoint(frame.toCanvas, getBoundsCenter(frame.contentBounds));
    const originAngle = getAngle(subtractVectors(origin, center));
    return (point) => {
        const angle = getAngle(subtractVectors(point, center)) - originAngle;
        const boxAngle = frame.angle + angle - getScreenAngle(view);
        const snapOffset = Math.round(boxAngle / SNAP_ANGLE) * SNAP_ANGLE - boxAngle;
        return createRotation(
            Math.abs(snapOffset) < SNAP_TOLERANCE ? angle + snapOffset : angle,
            center,
        );
    };
};

/** Scales along the axes of `direction`, about the opposite corner or edge. */
const createScaleDrag = (
    frame: SelectionFrame,
    direction: Point,
    origin: Point,
    { zoom }: View,
): SelectionDrag => {
    const pivot = getBoundsPoint(frame.contentBounds, scaleVector(direction, -1));
    const extent = subtractVectors(getBoundsPoint(frame.contentBounds, direction), pivot);
    const size = getLength(extent);
    if (size === 0) return () => IDENTITY_TRANSFORM;

    const minFactor = Math.min(1, MIN_SCALED_SIZE / (size * zoom));
    return (point) => {
        const offset = transformVector(frame.fromCanvas, subtractVectors(point, origin));
        const factor = Math.max(minFactor, 1 + getDotProduct(offset, extent) / (size * size));
        const scaling = createScaling(direction.x ? factor : 1, direction.y ? factor : 1, pivot);
        return multiplyTransforms(frame.toCanvas, multiplyTransforms(scaling, frame.fromCanvas));
    };
};

export const createHandleDrag = (
    frame: SelectionFrame,
    handle: FrameHandle,
    origin: Point,
    view: View,
): SelectionDrag =>
    handle.kind === 'rotate'
        ? createRotateDrag(frame, origin, view)
        : createScaleDrag(frame, handle.direction, origin, view);
