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

/** One change to a document. An online drawing sends each edit as one operation. */
export type Edit =
    | Readonly<{ type: 'add' | 'update'; path: PathRecord }>
    | Readonly<{ type: 'delete'; pathId: string }>
    | Readonly<{ type: 'updateLayer'; layerId: string; properties: LayerProperties }>
    | Readonly<{ type: 'reorderLayers'; layerIds: readonly string[] }>;

/** The edits of one gesture: one undo step and one timeline row. Adds precede deletes. */
export type ChangeSet = Readonly<{ id: string; edits: readonly Edit[] }>;

/** `before` is null for an added path, and `after` for a deleted one. */
export type PathChange = Readonly<{ before: PathRecord | null; after: PathRecord | null }>;

/** The invertible result of applying edits. `layers` is null when no layer changed. */
export type DocumentChange = Readonly<{
    paths: readonly PathChange[];
    layers: Readonly<{ before: readonly Layer[]; after: readonly Layer[] }> | null;
}>;

export type ReadonlyDocument = {
    /** Returns the five layers by ascending index; the same array until a layer changes. */
    getLayers(): readonly Layer[];
    getPath(pathId: string): PathRecord | undefined;
    getPathCount(): number;
    /** Returns every path, in no particular order. */
    getPaths(): Iterable<PathRecord>;
    /** Returns the paths of all layers whose bounds intersect `bounds`, in no particular order. */
    searchPaths(bounds: Bounds): PathRecord[];
    /** Sorts `paths` in place into paint order: layer index, `z`, then id. */
    sortPaths(paths: PathRecord[]): PathRecord[];
    /** Returns the bounds of the paths on visible layers, or null when there are none. */
    getContentBounds(): Bounds | null;
    subscribe(listener: (change: DocumentChange) => void): () => void;
};
