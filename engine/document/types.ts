import type { Bounds, PackedAnchors, Transform } from '@/engine/geometry/types';

export type Layer = Readonly<{
    id: string;
    /** 0 is the bottom layer. */
    index: number;
    name: string;
    visible: boolean;
    locked: boolean;
}>;

export type LayerProperties = Partial<Pick<Layer, 'name' | 'visible' | 'locked'>>;

export type PathKind = 'stroke' | 'shape' | 'image';

export type PathRecord = Readonly<{
    id: string;
    layerId: string;
    kind: PathKind;
    anchors: PackedAnchors;
    closed: boolean;
    strokeColor: string;
    fillColor: string | null;
    /** In canvas units; `transform` does not scale it. */
    strokeWidth: number;
    opacity: number;
    z: number;
    imageUrl: string | null;
    imageW: number | null;
    imageH: number | null;
    /** Maps path coordinates to canvas coordinates. */
    transform: Transform;
    /** The painted area in canvas coordinates, stroke width included. Derived, and never sent. */
    bounds: Bounds;
}>;

export type LayerEdit =
    | Readonly<{ type: 'updateLayer'; layerId: string; properties: LayerProperties }>
    | Readonly<{ type: 'reorderLayers'; layerIds: readonly string[] }>;

/** One change to a document. An online drawing sends each edit as one operation. */
export type Edit =
    | Readonly<{ type: 'add' | 'update'; path: PathRecord }>
    | Readonly<{ type: 'delete'; pathId: string }>
    | LayerEdit;

/** The edits of one gesture: one undo step and one timeline row. Adds precede deletes. */
export type ChangeSet = Readonly<{ id: string; edits: readonly Edit[] }>;

/** `before` is null for an added path, and `after` for a deleted one. */
export type PathChange = Readonly<{ before: PathRecord | null; after: PathRecord | null }>;

/** The invertible result of applying edits. `layers` is null when no layer changed. */
export type DocumentChange = Readonly<{
    paths: readonly PathChange[];
    layers: Readonly<{ before: readonly Layer[]; after: readonly Layer[] }> | null;
}>;

export type ZRange = Readonly<{ min: number; max: number }>;

export type ReadonlyDocument = {
    /** Returns the five layers by ascending index; the same array until a layer changes. */
    getLayers(): readonly Layer[];
    getPath(pathId: string): PathRecord | undefined;
    getPathCount(): number;
    /** Returns every path, in no particular order. */
    getPaths(): Iterable<PathRecord>;
    /** Returns the paths of one layer, with nearby paths close together. */
    getLayerPaths(layerId: string): PathRecord[];
    /** Returns `EMPTY_BOUNDS` for a layer without paths. */
    getLayerBounds(layerId: string): Bounds;
    /** Returns the paths of all layers whose bounds intersect `bounds`, in no particular order. */
    searchPaths(bounds: Bounds): PathRecord[];
    /** Returns whether the bounds of a path on a visible layer intersect `bounds`. */
    hasVisiblePath(bounds: Bounds): boolean;
    /** Sorts `paths` in place into paint order: layer index, `z`, then id. */
    sortPaths(paths: PathRecord[]): PathRecord[];
    /** Returns the bounds of the paths on visible layers, or null when there are none. */
    getContentBounds(): Bounds | null;
    /** Returns a range that holds 0 and every `z` of the layer. A delete does not shrink it. */
    getZRange(layerId: string): ZRange;
    subscribe(listener: (change: DocumentChange) => void): () => void;
};

/** Every method that changes paths or layers notifies the subscribers once. */
export type MutableDocument = ReadonlyDocument & {
    /** An add and an update both store the path. Deleting a missing path changes nothing. */
    applyEdits(edits: readonly Edit[]): DocumentChange;
    /** Stores each record, or deletes the id when it is null, and replaces the layers if given. */
    writeRecords(
        paths: ReadonlyMap<string, PathRecord | null>,
        layers?: readonly Layer[],
    ): DocumentChange;
    /** Stores a chunk of paths, replacing those with the same ids. */
    loadPaths(paths: readonly PathRecord[]): DocumentChange;
    /** Accounts for stored paths that are not loaded yet, so that new paths stack above them. */
    extendZRange(layerId: string, range: ZRange): void;
};
