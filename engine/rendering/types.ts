import type { PathRecord } from '@/engine/document/types';
import type { Bounds, Transform } from '@/engine/geometry/types';
import type { Size, Viewport } from '@/engine/viewport/camera';

export type Paint = Readonly<{
    /** Equal for paints whose other fields are equal. */
    key: string;
    color: string;
    opacity: number;
    /** In surface points. Null for a fill. */
    strokeWidth: number | null;
}>;

/** One native path. `data` is SVG path data in the coordinates of its surface. */
export type Shape = Readonly<{ paint: Paint; data: string }>;

/** The fill, the stroke or the dot of one path, before merging. */
export type ShapeItem = Shape & Readonly<{ bounds: Bounds }>;

export type ImageItem = Readonly<{ image: PathRecord; bounds: Bounds }>;

/** The area that one surface shows. */
export type Region = Readonly<{
    /** Maps canvas coordinates to points from the surface's top left corner. */
    projection: Transform;
    zoom: number;
    size: Size;
    pixelRatio: number;
}>;

export type Surface = Readonly<{
    /** The image directly beneath this surface, or null for the bottom surface. */
    imageId: string | null;
    shapes: readonly Shape[];
}>;

export type RegionPlan = Readonly<{
    surfaces: readonly Surface[];
    images: readonly PathRecord[];
    nodeCount: number;
    /** The node count without a limit. It exceeds `nodeCount` when detail was reduced. */
    exactNodeCount: number;
}>;

/** The coordinates that a generation of tiles is laid out in: the screen of `viewport`. */
export type Layout = Readonly<{
    generationId: number;
    viewport: Viewport;
    /** Maps canvas coordinates to layout coordinates. */
    projection: Transform;
    /** The tiled area, which is the screen and its margin, in layout coordinates. */
    bounds: Bounds;
    pixelRatio: number;
}>;

/** A computation that can be suspended at every `yield`. */
export type Job<Result> = Generator<void, Result, void>;

/** Both `requestFrame` and `startTimer` return a function that cancels the callback. */
export type FrameScheduler = {
    /** Returns milliseconds on a monotonic clock. */
    getTime(): number;
    requestFrame(callback: () => void): () => void;
    startTimer(callback: () => void, delayMs: number): () => void;
};
