import { MAX_STROKE_WIDTH, MIN_OPACITY, MIN_STROKE_WIDTH } from '@/engine/constants';
import { isLayerEditable } from '@/engine/document/layers';
import type { Layer, ReadonlyDocument } from '@/engine/document/types';
import type { EditorState, Overlay, PathStyle, RefusalReason, View } from '@/engine/editor/types';
import { toRadians } from '@/engine/geometry/angles';
import { isBoundsEmpty } from '@/engine/geometry/bounds';
import { clampNumber, roundNumber } from '@/engine/geometry/numbers';

export const EMPTY_OVERLAY: Overlay = {
    hiddenPathIds: new Set(),
    previewPaths: [],
    drag: null,
    activeStroke: null,
    lasso: null,
    selectionBox: null,
    anchors: [],
    anchorHandles: [],
    eraser: null,
    colorSample: null,
};

export const DEFAULT_STYLE: PathStyle = {
    strokeColor: '#000000',
    fillColor: null,
    strokeWidth: 4,
    opacity: 1,
};

export const getLayerRefusal = (
    layers: readonly Layer[],
    layerId: string,
): RefusalReason | null => {
    const layer = layers.find(({ id }) => id === layerId);
    if (layer?.locked) return 'layer_locked';
    return layer?.visible ? null : 'layer_hidden';
};

export const getDrawRefusal = (
    layers: readonly Layer[],
    { isReadOnly, activeLayerId }: Pick<EditorState, 'isReadOnly' | 'activeLayerId'>,
): RefusalReason | null => (isReadOnly ? 'read_only' : getLayerRefusal(layers, activeLayerId));

/** Prefers the topmost editable layer in use, so that a first stroke is not covered. */
export const getDefaultLayerId = (document: ReadonlyDocument): string => {
    const layers = document.getLayers();
    const editableLayers = layers.filter(isLayerEditable);
    // The z range also covers paths that are not loaded yet.
    const usedLayers = editableLayers.filter(
        ({ id }) => document.getZRange(id).max > 0 || !isBoundsEmpty(document.getLayerBounds(id)),
    );
    return (usedLayers.pop() ?? editableLayers[0] ?? layers[0]).id;
};

export const createInitialState = (document: ReadonlyDocument): EditorState => ({
    tool: 'pen',
    drawingTool: 'pen',
    style: DEFAULT_STYLE,
    eraserMode: 'split',
    eraserSize: 24,
    shapeKind: 'rectangle',
    activeLayerId: getDefaultLayerId(document),
    selection: null,
    selectedAnchor: null,
    canUndo: false,
    canRedo: false,
    isReadOnly: false,
    drawRefusal: getLayerRefusal(document.getLayers(), getDefaultLayerId(document)),
});

/** Applies `changes` to `base`, in the ranges and the notation that the server accepts. */
export const mergeStyle = (base: PathStyle, changes: Partial<PathStyle>): PathStyle => {
    const {
        strokeColor = base.strokeColor,
        fillColor = base.fillColor,
        strokeWidth = base.strokeWidth,
        opacity = base.opacity,
    } = changes;
    return {
        strokeColor: strokeColor.toUpperCase(),
        fillColor: fillColor && fillColor.toUpperCase(),
        strokeWidth: roundNumber(clampNumber(strokeWidth, MIN_STROKE_WIDTH, MAX_STROKE_WIDTH), 2),
        opacity: roundNumber(clampNumber(opacity, MIN_OPACITY, 1), 2),
    };
};

/** Returns the direction of the screen's x axis on the canvas, in radians. */
export const getScreenAngle = (view: View): number => toRadians(-view.rotationDeg);
