import simplify from 'simplify-js';

import { TOUCH_RADIUS } from '@/engine/constants';
import { findPathsInLasso } from '@/engine/document/hitTest';
import { isLayerEditable, isLayerVisibleAndLocked } from '@/engine/document/layers';
import { createTransformClamp, transformPath } from '@/engine/document/transformPaths';
import type { EditorContext } from '@/engine/editor/context';
import {
    getSelectedPaths,
    pickPath,
    selectPaths,
    updateSelectedPaths,
} from '@/engine/editor/selection';
import {
    createSelectionFrame,
    getSelectionBox,
    type SelectionFrame,
} from '@/engine/editor/selectionFrame';
import { containsPoint } from '@/engine/geometry/bounds';
import { findNearestIndex } from '@/engine/geometry/proximity';
import {
    IDENTITY_TRANSFORM,
    multiplyTransforms,
    transformPoint,
} from '@/engine/geometry/transform';
import type { Point } from '@/engine/geometry/types';
import { createHandleDrag, createMoveDrag, type SelectionDrag } from '@/engine/tools/selectionDrag';
import { createPressedState } from '@/engine/tools/states';
import type { Tool, ToolState } from '@/engine/tools/types';

/** In screen points. */
const LASSO_TOLERANCE = 2;

const enterLasso = (context: EditorContext, origin: Point): ToolState => {
    let lasso = [origin];
    return {
        handleMove: (point) => {
            lasso = [...lasso, point];
            context.updateOverlay({ lasso, selectionBox: null });
        },
        handleUp: () => {
            const { document } = context;
            const polygon = simplify(lasso, LASSO_TOLERANCE / context.getView().zoom);
            const paths = findPathsInLasso(document, polygon, isLayerEditable);
            selectPaths(context, paths);
            if (
                paths.length === 0 &&
                findPathsInLasso(document, polygon, isLayerVisibleAndLocked).length > 0
            ) {
                context.reportRefusal('layer_locked');
            }
        },
    };
};

const enterTransforming = (
    context: EditorContext,
    frame: SelectionFrame,
    getTransform: SelectionDrag,
): ToolState => {
    const paths = context.document.sortPaths(getSelectedPaths(context));
    const hiddenPathIds = new Set(paths.map((path) => path.id));
    const clampTransform = createTransformClamp(paths);
    let transform = IDENTITY_TRANSFORM;
    return {
        handleMove: (point) => {
            transform = clampTransform(getTransform(point)) ?? transform;
            context.updateOverlay({
                hiddenPathIds,
                drag: { paths, transform },
                selectionBox: getSelectionBox(frame, multiplyTransforms(transform, frame.toCanvas)),
            });
        },
        // Reads the records again, which keeps what others changed during the drag.
        handleUp: () => updateSelectedPaths(context, (path) => transformPath(path, transform)),
    };
};

const startDrag = (context: EditorContext, origin: Point): ToolState => {
    const paths = getSelectedPaths(context);
    if (paths.length === 0) return enterLasso(context, origin);

    const view = context.getView();
    const frame = createSelectionFrame(paths, view);
    const framePoint = transformPoint(frame.fromCanvas, origin);
    const handle =
        frame.handles[findNearestIndex(frame.handles, framePoint, TOUCH_RADIUS / view.zoom)];
    if (handle)
        return enterTransforming(context, frame, createHandleDrag(frame, handle, origin, view));
    return containsPoint(frame.boxBounds, framePoint)
        ? enterTransforming(context, frame, createMoveDrag(origin, view))
        : enterLasso(context, origin);
};

/** Pressed → transforming on the selection box, or → lasso elsewhere. A tap selects one path. */
export const startSelect: Tool = (context, origin) =>
    createPressedState(context, origin, {
        onTap: () => {
            const path = pickPath(context, origin);
            selectPaths(context, path ? [path] : []);
        },
        startDrag: () => startDrag(context, origin),
    });
