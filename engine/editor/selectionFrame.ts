import { TOUCH_RADIUS } from '@/engine/constants';
import { getPathSpline } from '@/engine/document/paths';
import { measurePaths } from '@/engine/document/transformPaths';
import type { PathRecord } from '@/engine/document/types';
import { getScreenAngle } from '@/engine/editor/state';
import type { SelectionBox, SelectionHandle, View } from '@/engine/editor/types';
import { QUARTER_TURN } from '@/engine/geometry/angles';
import {
    expandBounds,
    getBoundsCenter,
    getBoundsCorners,
    getCircleBounds,
    uniteBounds,
} from '@/engine/geometry/bounds';
import { getSplineBounds } from '@/engine/geometry/spline';
import { createRotation, transformPoint } from '@/engine/geometry/transform';
import type { Bounds, Point, Transform } from '@/engine/geometry/types';

/** `direction` has components of -1, 0 or 1, and points from the box's centre to the handle. */
export type FrameHandle = SelectionHandle & Readonly<{ direction: Point }>;

/** The geometry of a selection, in coordinates that are turned to make its box axis-aligned. */
export type SelectionFrame = Readonly<{
    angle: number;
    toCanvas: Transform;
    fromCanvas: Transform;
    /** The bounds of the curves, without their stroke widths. */
    contentBounds: Bounds;
    boxBounds: Bounds;
    handles: readonly FrameHandle[];
}>;

/** All four are in screen points. The handles of the smallest box leave its middle free. */
const BOX_PADDING = 8;
const MIN_BOX_SIZE = 3 * TOUCH_RADIUS;
const MIN_STRETCH_EDGE_LENGTH = 4 * TOUCH_RADIUS;
const ROTATE_HANDLE_OFFSET = 2 * TOUCH_RADIUS;

const CORNER_DIRECTIONS = getBoundsCorners({ minX: -1, minY: -1, maxX: 1, maxY: 1 });

/** The box of one shape or image follows its own axes; any other follows the screen's. */
const getFrameAngle = (paths: readonly PathRecord[], view: View): number => {
    const screenAngle = getScreenAngle(view);
    if (paths.length > 1 || paths[0].kind === 'stroke') return screenAngle;
    const pathAngle = Math.atan2(paths[0].transform[1], paths[0].transform[0]);
    return pathAngle + Math.round((screenAngle - pathAngle) / QUARTER_TURN) * QUARTER_TURN;
};

/** Returns the corner or edge midpoint of `bounds` that lies in `direction` from its centre. */
export const getBoundsPoint = (bounds: Bounds, direction: Point): Point => {
    const { x, y } = getBoundsCenter(bounds);
    return { x: x + direction.x * (bounds.maxX - x), y: y + direction.y * (bounds.maxY - y) };
};

export const createSelectionFrame = (paths: readonly PathRecord[], view: View): SelectionFrame => {
    const { zoom } = view;
    const angle = getFrameAngle(paths, view);
    const fromCanvas = createRotation(-angle);
    const contentBounds = measurePaths(paths, fromCanvas, (path) =>
        getSplineBounds(getPathSpline(path, fromCanvas)),
    );
    const maxWidth = paths.reduce(
        (width, path) => (path.kind === 'image' ? width : Math.max(width, path.strokeWidth)),
        0,
    );
    const boxBounds = uniteBounds(
        expandBounds(contentBounds, maxWidth / 2 + BOX_PADDING / zoom),
        getCircleBounds(getBoundsCenter(contentBounds), MIN_BOX_SIZE / 2 / zoom),
    );

    const createHandle = (kind: FrameHandle['kind'], x: number, y: number): FrameHandle => {
        const bounds = expandBounds(boxBounds, kind === 'rotate' ? ROTATE_HANDLE_OFFSET / zoom : 0);
        return { kind, direction: { x, y }, point: getBoundsPoint(bounds, { x, y }) };
    };
    const handles = CORNER_DIRECTIONS.map(({ x, y }) => createHandle('scale', x, y));
    const { minX, minY, maxX, maxY } = contentBounds;
    if (Math.min(maxX - minX, maxY - minY) * zoom >= MIN_STRETCH_EDGE_LENGTH) {
        [-1, 1].forEach((sign) =>
            handles.push(createHandle('stretch', sign, 0), createHandle('stretch', 0, sign)),
        );
    }
    handles.push(createHandle('rotate', 0, -1));

    return {
        angle,
        toCanvas: createRotation(angle),
        fromCanvas,
        contentBounds,
        boxBounds,
        handles,
    };
};

/** `toCanvas` maps the frame's coordinates to the canvas. */
export const getSelectionBox = (
    frame: SelectionFrame,
    toCanvas = frame.toCanvas,
): SelectionBox => ({
    corners: getBoundsCorners(frame.boxBounds).map((corner) => transformPoint(toCanvas, corner)),
    handles: frame.handles.map(({ kind, point }) => ({
        kind,
        point: transformPoint(toCanvas, point),
    })),
});
