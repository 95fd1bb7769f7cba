import type { ChangeSet, PathRecord, ReadonlyDocument } from '@/engine/document/types';
import type { HandleSide } from '@/engine/geometry/anchors';
import type { ShapeKind } from '@/engine/geometry/shapes';
import type { Point, Polyline, Transform } from '@/engine/geometry/types';
import type { ReadonlyStore } from '@/engine/store';

export type ToolName = 'pen' | 'eraser' | 'select' | 'anchor' | 'shape' | 'eyedropper';

export type EraserMode = 'whole' | 'split';

export type PathStyle = Pick<PathRecord, 'strokeColor' | 'fillColor' | 'strokeWidth' | 'opacity'>;

export type ToolOptions = Readonly<{
    eraserMode: EraserMode;
    /** The eraser's diameter, in screen points. */
    eraserSize: number;
    shapeKind: ShapeKind;
}>;

export type View = Readonly<{
    /** Screen points per canvas unit. */
    zoom: number;
    /** A positive value turns the canvas clockwise on the screen. */
    rotationDeg: number;
}>;

/** `point` is in canvas coordinates. Only `up` can change the document. */
export type ToolEvent =
    | (View & Readonly<{ type: 'down' | 'move' | 'hold' | 'up'; point: Point }>)
    | Readonly<{ type: 'cancel' }>;

export type RefusalReason =
    | 'read_only'
    | 'layer_locked'
    | 'layer_hidden'
    | 'layer_name_invalid'
    | 'path_limit'
    | 'anchor_limit'
    | 'outside_canvas'
    | 'image_not_erasable'
    | 'image_has_no_anchors'
    | 'filled_shape_not_splittable'
    | 'no_color';

export type Selection = Readonly<{
    /** The current records. A change to one of them, or to a layer, replaces the selection. */
    paths: readonly PathRecord[];
    pathIds: ReadonlySet<string>;
    imageCount: number;
    /** The style of one selected path: a stroke or shape if there is one. */
    style: PathStyle;
    /** Null when the selection spans several layers. */
    layerId: string | null;
}>;

export type EditorState = ToolOptions &
    Readonly<{
        tool: ToolName;
        /** The last used of the tools that draw with `style`. */
        drawingTool: 'pen' | 'shape';
        /** The style of new paths. `fillColor` applies to rectangles and ellipses. */
        style: PathStyle;
        activeLayerId: string;
        /** With the anchor tool, this is the one path whose anchors are shown. */
        selection: Selection | null;
        selectedAnchor: Readonly<{ index: number; isSmooth: boolean }> | null;
        canUndo: boolean;
        canRedo: boolean;
        isReadOnly: boolean;
        /** Why a new stroke, shape or image would be refused now. */
        drawRefusal: RefusalReason | null;
    }>;

export type ActiveStroke = Readonly<{
    /** The id that the committed path will have. */
    pathId: string;
    style: PathStyle;
    /** Grows in place on every move, without a store update. */
    points: Polyline;
    /** While true, `previewPaths` holds the shape that replaces the stroke. */
    isSnapped: boolean;
}>;

export type SelectionHandle = Readonly<{ kind: 'scale' | 'stretch' | 'rotate'; point: Point }>;

export type SelectionBox = Readonly<{
    /** Clockwise from the top left. */
    corners: readonly Point[];
    handles: readonly SelectionHandle[];
}>;

export type AnchorMarker = Readonly<{ point: Point; isSelected: boolean; isSmooth: boolean }>;

export type HandleMarker = Readonly<{ side: HandleSide; anchorPoint: Point; point: Point }>;

/** What the tools show above the document, in canvas coordinates. Unchanged fields keep identity. */
export type Overlay = Readonly<{
    /** Paths that the renderer omits until the gesture ends. */
    hiddenPathIds: ReadonlySet<string>;
    /** Uncommitted paths: eraser fragments, a reshaped path or a new shape. */
    previewPaths: readonly PathRecord[];
    /** `paths` are in paint order and keep their identity for the whole gesture. */
    drag: Readonly<{ paths: readonly PathRecord[]; transform: Transform }> | null;
    activeStroke: ActiveStroke | null;
    lasso: readonly Point[] | null;
    /** During a drag, `drag.transform` is already applied to it. */
    selectionBox: SelectionBox | null;
    anchors: readonly AnchorMarker[];
    anchorHandles: readonly HandleMarker[];
    eraser: Readonly<{ center: Point; radius: number }> | null;
    colorSample: Readonly<{ point: Point; color: string | null }> | null;
}>;

export type ImagePlacement = Readonly<{
    imageUrl: string;
    imageW: number;
    imageH: number;
    /** Maps image pixels to canvas coordinates. */
    transform: Transform;
}>;

export type SelectionCommands = {
    clearSelection(): void;
    deleteSelection(): void;
    /** Adds offset copies above the originals' layers, and selects the copies. */
    copySelection(): void;
    /** Each call is one undo step. Images take only `opacity`. */
    styleSelection(style: Partial<PathStyle>): void;
    moveSelectionToLayer(layerId: string): void;
    bringSelectionToFront(): void;
    sendSelectionToBack(): void;
};

export type AnchorCommands = {
    /** Adds an anchor in the middle of a segment beside the selected anchor. */
    addAnchor(): void;
    /** Deleting the only anchor deletes the path. */
    deleteAnchor(): void;
    setAnchorSmooth(isSmooth: boolean): void;
};

export type LayerCommands = {
    setActiveLayer(layerId: string): void;
    renameLayer(layerId: string, name: string): void;
    setLayerVisible(layerId: string, isVisible: boolean): void;
    setLayerLocked(layerId: string, isLocked: boolean): void;
    moveLayer(layerId: string, targetIndex: number): void;
};

export type Editor = SelectionCommands &
    AnchorCommands &
    LayerCommands & {
        state: ReadonlyStore<EditorState>;
        overlay: ReadonlyStore<Overlay>;
        subscribeToRefusals(listener: (reason: RefusalReason) => void): () => void;
        handleToolEvent(event: ToolEvent): void;
        /** Lays out the selection box and the handles for a camera that has come to rest. */
        setView(view: View): void;
        setTool(tool: ToolName): void;
        setToolOptions(options: Partial<ToolOptions>): void;
        setStyle(style: Partial<PathStyle>): void;
        setReadOnly(isReadOnly: boolean): void;
        /** Adds the image to the active layer and selects it. Returns false when refused. */
        addImage(image: ImagePlacement): boolean;
        undoEdit(): void;
        redoEdit(): void;
        /** Makes an undo or redo that the server rejected available again. */
        handleRejection(changeSetId: string): void;
        dispose(): void;
    };

export type EditorOptions = Readonly<{
    document: ReadonlyDocument;
    /** Must apply the edits to `document` before it returns. */
    commitChangeSet: (changeSet: ChangeSet) => void;
    generateId: () => string;
    /** Returns a number from 0 up to, but not including, 1. */
    random: () => number;
}>;
