import { TAP_SLOP, TOUCH_RADIUS } from '@/engine/constants';
import { clampPointToCanvas } from '@/engine/document/canvasLimits';
import {
    createOpenGeometries,
    createShapeGeometry,
    getCoordinateDecimals,
} from '@/engine/document/pathGeometry';
import type { PathGeometry } from '@/engine/document/paths';
import type { PathRecord } from '@/engine/document/types';
import { commitNewPaths, createNewPath } from '@/engine/editor/newPath';
import { EMPTY_OVERLAY, getScreenAngle } from '@/engine/editor/state';
import { getBoundsExtent, getPolylineBounds } from '@/engine/geometry/bounds';
import { fitCurve } from '@/engine/geometry/fitting/fitCurve';
import { recognizeShape } from '@/engine/geometry/recognition';
import type { Point, Polyline } from '@/engine/geometry/types';
import { getDistance } from '@/engine/geometry/vectors';
import { createRefusedState } from '@/engine/tools/states';
import type { Tool, ToolState } from '@/engine/tools/types';

/** All three are in screen points. */
const MAX_FIT_ERROR = 1;
const MIN_SNAP_SIZE = TOUCH_RADIUS;
const UNSNAP_DISTANCE = 2 * TAP_SLOP;

/** Fits `points` so that each is within one screen point of the curve, after rounding too. */
export const fitStroke = (points: Polyline, zoom: number): PathGeometry[] => {
    const decimals = getCoordinateDecimals(zoom);
    const roundingError = Math.SQRT1_2 * 10 ** -decimals;
    return createOpenGeometries(fitCurve(points, MAX_FIT_ERROR / zoom - roundingError), decimals);
};

/** Drawing ⇄ snapped: a hold snaps the stroke to a shape, and moving on returns to freehand. */
export const startPen: Tool = (context, origin) => {
    const state = context.state.getState();
    if (state.drawRefusal) return createRefusedState(context, state.drawRefusal);

    const view = context.getView();
    const pathId = context.generateId();
    const style = { ...state.style, fillColor: null };
    const points: number[] = [];

    const addPoint = (point: Point): void => {
        const { x, y } = clampPointToCanvas(point);
        if (x !== points[points.length - 2] || y !== points[points.length - 1]) points.push(x, y);
    };

    const createSnappedPath = (): PathRecord | null => {
        if (getBoundsExtent(getPolylineBounds(points)) * view.zoom < MIN_SNAP_SIZE) return null;
        const shape = recognizeShape(points, getScreenAngle(view));
        const geometry =
            shape &&
            createShapeGeometry(shape, style.strokeWidth, getCoordinateDecimals(view.zoom));
        return (
            geometry && createNewPath(context, { ...geometry, ...style, id: pathId, kind: 'shape' })
        );
    };

    const commitStroke = (): void => {
        const paths = fitStroke(points, view.zoom).map((geometry, index) => {
            const id = index === 0 ? pathId : context.generateId();
            return createNewPath(context, { ...geometry, ...style, id, kind: 'stroke' });
        });
        commitNewPaths(context, paths);
    };

    const enterSnapped = (path: PathRecord, holdPoint: Point): ToolState => {
        context.updateOverlay({
            activeStroke: { pathId, style, points, isSnapped: true },
            previewPaths: [path],
        });
        return {
            handleMove: (point) => {
                addPoint(point);
                if (getDistance(point, holdPoint) * view.zoom > UNSNAP_DISTANCE)
                    return enterDrawing();
            },
            handleUp: () => commitNewPaths(context, [path]),
        };
    };

    const enterDrawing = (): ToolState => {
        context.updateOverlay({
            activeStroke: { pathId, style, points, isSnapped: false },
            previewPaths: EMPTY_OVERLAY.previewPaths,
        });
        return {
            handleMove: addPoint,
            handleHold: (point) => {
                const path = createSnappedPath();
                if (path) return enterSnapped(path, point);
            },
            handleUp: commitStroke,
        };
    };

    addPoint(origin);
    return enterDrawing();
};
