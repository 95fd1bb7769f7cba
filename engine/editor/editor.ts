import { MAX_ERASER_SIZE, MIN_ERASER_SIZE } from '@/engine/constants';
import { getLayerIds } from '@/engine/document/layers';
import type { DocumentChange } from '@/engine/document/types';
import { createAnchorCommands } from '@/engine/editor/anchorCommands';
import { createEditorContext, type EditorContext } from '@/engine/editor/context';
import { createImagePath } from '@/engine/editor/images';
import { createLayerCommands } from '@/engine/editor/layerCommands';
import { commitNewPaths } from '@/engine/editor/newPath';
import { findRemainingPaths, selectPaths } from '@/engine/editor/selection';
import { createSelectionCommands } from '@/engine/editor/selectionCommands';
import { getDefaultLayerId, mergeStyle } from '@/engine/editor/state';
import { createToolRunner } from '@/engine/editor/toolRunner';
import type { Editor, EditorOptions, ToolName, View } from '@/engine/editor/types';
import { clampNumber } from '@/engine/geometry/numbers';

/** Keeps the active layer and the selection valid, whoever made `change`. */
const handleDocumentChange = (context: EditorContext, change: DocumentChange): void => {
    const { activeLayerId, selection, selectedAnchor } = context.state.getState();
    if (change.layers) {
        const hasActiveLayer = getLayerIds(change.layers.after).includes(activeLayerId);
        context.updateState({
            activeLayerId: hasActiveLayer ? activeLayerId : getDefaultLayerId(context.document),
        });
    }
    if (!selection) return;
    if (
        change.layers ||
        change.paths.some(({ before }) => before && selection.pathIds.has(before.id))
    ) {
        selectPaths(context, findRemainingPaths(context), selectedAnchor?.index);
    }
};

export const createEditor = (options: EditorOptions): Editor => {
    let view: View = { zoom: 1, rotationDeg: 0 };
    const context = createEditorContext(options, () => view);
    const toolRunner = createToolRunner(context);
    const { state } = context;

    const setView = ({ zoom, rotationDeg }: View): void => {
        if (zoom === view.zoom && rotationDeg === view.rotationDeg) return;
        view = { zoom, rotationDeg };
        toolRunner.refreshOverlay();
    };

    /** A single selected path carries over between the select tool and the anchor tool. */
    const setTool = (tool: ToolName): void => {
        const { selection, drawingTool } = state.getState();
        if (tool === state.getState().tool) return;
        const hasAnchors = selection?.pathIds.size === 1 && selection.imageCount === 0;
        toolRunner.handleEvent({ type: 'cancel' });
        context.updateState({
            tool,
            drawingTool: tool === 'pen' || tool === 'shape' ? tool : drawingTool,
            selection: tool === 'select' || (tool === 'anchor' && hasAnchors) ? selection : null,
            selectedAnchor: null,
        });
    };

    return {
        ...createSelectionCommands(context),
        ...createAnchorCommands(context),
        ...createLayerCommands(context),
        state,
        overlay: context.overlay,
        subscribeToRefusals: context.subscribeToRefusals,
        handleToolEvent: (event) => {
            if (event.type === 'down') setView(event);
            toolRunner.handleEvent(event);
        },
        setView,
        setTool,
        setToolOptions: ({ eraserSize = state.getState().eraserSize, ...toolOptions }) =>
            context.updateState({
                ...toolOptions,
                eraserSize: clampNumber(eraserSize, MIN_ERASER_SIZE, MAX_ERASER_SIZE),
            }),
        setStyle: (style) =>
            context.updateState({ style: mergeStyle(state.getState().style, style) }),
        setReadOnly: (isReadOnly) => {
            context.updateState({ isReadOnly });
            if (isReadOnly) selectPaths(context, []);
        },
        addImage: (image) => {
            const { drawRefusal } = state.getState();
            if (drawRefusal) {
                context.reportRefusal(drawRefusal);
                return false;
            }
            const path = createImagePath(context, image);
            if (!commitNewPaths(context, [path])) return false;
            // An upload can finish during a stroke, which a change of tool would cancel.
            if (!toolRunner.isActive()) {
                setTool('select');
                selectPaths(context, [path]);
            }
            return true;
        },
        undoEdit: () => context.revertEntry('undo'),
        redoEdit: () => context.revertEntry('redo'),
        handleRejection: context.handleRejection,
        dispose: options.document.subscribe((change) => handleDocumentChange(context, change)),
    };
};
