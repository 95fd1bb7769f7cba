export type Point = Readonly<{ x: number; y: number }>;

export type Bounds = Readonly<{ minX: number; minY: number; maxX: number; maxY: number }>;

/** An affine matrix in SVG order: x' = a·x + c·y + e, y' = b·x + d·y + f. */
export type Transform = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

/** A Bézier anchor in path coordinates. The handles are offsets from (`x`, `y`). */
export type Anchor = Readonly<{
    x: number;
    y: number;
    inX: number;
    inY: number;
    outX: number;
    outY: number;
}>;

/**
 * Anchors at a precision of 0.001, encoded as ASCII that JSON does not escape. Memory and storage
 * hold the same string, so opening a drawing decodes no anchors and `===` compares geometry.
 */
export type PackedAnchors = string & { readonly brand: 'PackedAnchors' };

/**
 * The absolute control points of consecutive cubic segments as a flat x, y list: the start point,
 * then two control points and an end point per segment. A dot is a start point alone.
 */
export type Spline = readonly number[];

/** Vertices as a flat x, y list. */
export type Polyline = readonly number[];
