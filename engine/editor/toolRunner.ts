import { getAnchorMarkers } from '@/engine/editor/anchorMarkers';
import type { EditorContext } from '@/engine/editor/context';
import { getSelectedPaths } from '@/engine/editor/selection';
import { createSelectionFrame, getSelectionBox } from '@/engine/editor/selectionFrame';
import { EMPTY_OVERLAY } from '@/engine/editor/state';
import type { Overlay, ToolEvent, ToolName } from '@/engine/editor/types';
import type { Point } from '@/engine/geometry/types';
import { startAnchorEdit } from '@/engine/tools/anchor';
import { startEraser } from '@/engine/tools/eraser';
import { startEyedropper } from '@/engine/tools/eyedropper';
import { startPen } from '@/engine/tools/pen';
import { startSelect } from '@/engine/tools/select';
import { startShape } from '@/engine/tools/shape';
import { createRefusedState } from '@/engine/tools/states';
import type { Tool, ToolState } from '@/engine/tools/types';

export type ToolRunner = {
    handleEvent(event: ToolEvent): void;
    isActive(): boolean;
    /** Shows the selection, unless a gesture owns the overlay. */
    refreshOverlay(): void;
};

const TOOLS: Record<ToolName, Tool> = {
    pen: startPen,
    eraser: startEraser,
    select: startSelect,
    anchor: startAnchorEdit,
    shape: startShape,
    eyedropper: startEyedropper,
};

const createIdleOverlay = (context: EditorContext): Overlay => {
    const { tool, selectedAnchor } = context.state.getState();
    const view = context.getView();
    const paths = getSelectedPaths(context);
    if (paths.length === 0) return EMPTY_OVERLAY;
    return tool === 'anchor'
        ? { ...EMPTY_OVERLAY, ...getAnchorMarkers(paths[0], selectedAnchor?.index, view.zoom) }
        : { ...EMPTY_OVERLAY, selectionBox: getSelectionBox(createSelectionFrame(paths, view)) };
};

/** Feeds tool events to the state machine of the current tool. */
export const createToolRunner = (context: EditorContext): ToolRunner => {
    let toolState: ToolState | null = null;
    let idleOverlay = EMPTY_OVERLAY;
    let idleOverlayInputs: unknown[] = [];

    const refreshOverlay = (): void => {
        if (toolState) return;
        const { tool, selection } = context.state.getState();
        const inputs = [tool, selection, context.getView()];
        if (inputs.some((input, index) => input !== idleOverlayInputs[index])) {
            idleOverlayInputs = inputs;
            idleOverlay = createIdleOverlay(context);
        }
        context.updateOverlay(idleOverlay);
    };

    const endGesture = (): void => {
        toolState = null;
        refreshOverlay();
    };

    const startGesture = (point: Point): ToolState => {
        const { tool, isReadOnly } = context.state.getState();
        return isReadOnly && tool !== 'eyedropper'
            ? createRefusedState(context, 'read_only')
            : TOOLS[tool](context, point);
    };

    context.state.subscribe(refreshOverlay);

    return {
        handleEvent: (event) => {
            if (event.type === 'cancel' || event.type === 'down') {
                endGesture();
                if (event.type === 'down') toolState = startGesture(event.point);
            } else if (event.type === 'hold') {
                toolState = toolState?.handleHold?.(event.point) ?? toolState;
            } else {
                toolState = toolState?.handleMove?.(event.point) ?? toolState;
                if (event.type === 'move') return;
                toolState?.handleUp?.(event.point);
                endGesture();
            }
        },
        isActive: () => toolState !== null,
        refreshOverlay,
    };
};
