import { clampPointToCanvas } from '@/engine/document/canvasLimits';
import { createShapeGeometry, getCoordinateDecimals } from '@/engine/document/pathGeometry';
import type { PathRecord } from '@/engine/document/types';
import type { EditorContext } from '@/engine/editor/context';
import { commitNewPaths, createNewPath } from '@/engine/editor/newPath';
import { getScreenAngle } from '@/engine/editor/state';
import type { Point } from '@/engine/geometry/types';
import { createPressedState, createRefusedState } from '@/engine/tools/states';
import type { Tool, ToolState } from '@/engine/tools/types';

const enterSizing = (context: EditorContext, origin: Point): ToolState => {
    const { shapeKind: kind, style } = context.state.getState();
    const id = context.generateId();
    const start = clampPointToCanvas(origin);
    const angle = getScreenAngle(context.getView());
    const decimals = getCoordinateDecimals(context.getView().zoom);
    let previewPaths: PathRecord[] = [];

    return {
        handleMove: (point) => {
            const shape = { kind, start, end: clampPointToCanvas(point), angle };
            const geometry = createShapeGeometry(shape, style.strokeWidth, decimals);
            if (!geometry) return;
            const fillColor = geometry.closed ? style.fillColor : null;
            previewPaths = [createNewPath(context, { ...geometry, id, kind: 'shape', fillColor })];
            context.updateOverlay({ previewPaths });
        },
        handleUp: () => {
            if (previewPaths.length === 0) context.reportRefusal('outside_canvas');
            else commitNewPaths(context, previewPaths);
        },
    };
};

/** Pressed → sizing. Rectangles and ellipses follow the screen's axes, and a tap adds nothing. */
export const startShape: Tool = (context, origin) => {
    const { drawRefusal } = context.state.getState();
    return drawRefusal
        ? createRefusedState(context, drawRefusal)
        : createPressedState(context, origin, { startDrag: () => enterSizing(context, origin) });
};
