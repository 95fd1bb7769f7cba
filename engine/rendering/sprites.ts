import { getPathsBounds } from '@/engine/document/paths';
import type { PathRecord, ReadonlyDocument } from '@/engine/document/types';
import { expandBounds, getPolylineBounds, transformBounds } from '@/engine/geometry/bounds';
import { invertTransform, multiplyTransforms, transformPoint } from '@/engine/geometry/transform';
import type { Bounds, Point, Polyline, Spline, Transform } from '@/engine/geometry/types';
import { createStrokePaint, type StrokeStyle } from '@/engine/rendering/paints';
import { planRegion } from '@/engine/rendering/regionPlanner';
import { createOutlineItems, createStrokeItems } from '@/engine/rendering/shapeItems';
import type { Job, Layout, Region, Shape } from '@/engine/rendering/types';
import type { Size } from '@/engine/viewport/camera';

/** The size of a sprite that can be redrawn in every frame. */
export const MAX_PIXELS_PER_FRAME = 1_000_000;

const MAX_SELECTION_NODE_COUNT = 120;

/** A free-standing surface. Content too large for its pixel limit has a lower resolution. */
export type Sprite = Readonly<{
    layout: Layout;
    /** In layout coordinates. */
    center: Point;
    size: Size;
    /** Layout points per surface point. */
    magnification: number;
    shapes: readonly Shape[];
}>;

type SpriteFrame = Omit<Sprite, 'shapes'>;

/** Returns null when `canvasBounds` miss `layout.bounds`. */
const createFrame = (
    canvasBounds: Bounds,
    layout: Layout,
    maxPixelCount: number,
): SpriteFrame | null => {
    const bounds = expandBounds(transformBounds(layout.projection, canvasBounds), 1);
    const x = Math.floor(Math.max(bounds.minX, layout.bounds.minX));
    const y = Math.floor(Math.max(bounds.minY, layout.bounds.minY));
    const width = Math.ceil(Math.min(bounds.maxX, layout.bounds.maxX)) - x;
    const height = Math.ceil(Math.min(bounds.maxY, layout.bounds.maxY)) - y;
    if (!(width > 0 && height > 0)) return null;

    const pixelCount = width * height * layout.pixelRatio ** 2;
    const reduction = Math.max(1, Math.sqrt(pixelCount / maxPixelCount));
    const size = { width: Math.floor(width / reduction), height: Math.floor(height / reduction) };
    const magnification = Math.max(width / size.width, height / size.height);
    return { layout, center: { x: x + width / 2, y: y + height / 2 }, size, magnification };
};

const getFrameRegion = ({ layout, center, size, magnification }: SpriteFrame): Region => {
    const scale = 1 / magnification;
    const offsetX = size.width / 2 - center.x * scale;
    const offsetY = size.height / 2 - center.y * scale;
    return {
        projection: multiplyTransforms([scale, 0, 0, scale, offsetX, offsetY], layout.projection),
        zoom: layout.viewport.camera.zoom * scale,
        size,
        pixelRatio: layout.pixelRatio,
    };
};

/** Returns the transform from offsets from the sprite's centre to the canvas after a drag. */
export const getSpritePlacement = (sprite: Sprite, dragTransform: Transform): Transform => {
    const { layout, center, magnification } = sprite;
    return multiplyTransforms(
        multiplyTransforms(dragTransform, invertTransform(layout.projection)),
        [magnification, 0, 0, magnification, center.x, center.y],
    );
};

/** `paths` are in paint order, and are few enough to plan within one frame. */
export const createPathSprite = (paths: readonly PathRecord[], layout: Layout): Sprite | null => {
    const frame = createFrame(getPathsBounds(paths), layout, MAX_PIXELS_PER_FRAME);
    if (!frame) return null;
    const region = getFrameRegion(frame);
    return { ...frame, shapes: paths.flatMap((path) => createOutlineItems(path, region)) };
};

const projectPolyline = (polyline: Polyline, projection: Transform): Spline => {
    const spline: number[] = [];
    for (let index = 0; index < polyline.length; index += 2) {
        const { x, y } = transformPoint(projection, { x: polyline[index], y: polyline[index + 1] });
        spline.push(x, y, x, y, x, y);
    }
    return spline.slice(2, -2);
};

/** `polyline` is in canvas coordinates. */
export const createPolylineSprite = (
    polyline: Polyline,
    style: StrokeStyle,
    layout: Layout,
    maxPixelCount: number,
): Sprite | null => {
    const canvasBounds = expandBounds(getPolylineBounds(polyline), style.strokeWidth / 2);
    const frame = createFrame(canvasBounds, layout, maxPixelCount);
    if (!frame) return null;
    const region = getFrameRegion(frame);
    const spline = projectPolyline(polyline, region.projection);
    if (!spline.every(Number.isFinite)) return null;
    const shapes = createStrokeItems(spline, createStrokePaint(style, region), region);
    return shapes.length > 0 ? { ...frame, shapes } : null;
};

/**
 * Plans the strokes and shapes of a selection on at most one screen of pixels. It covers half a
 * screen more than the tiles on each side, since a drag brings that area into view.
 */
export function* planSelectionSprite(
    document: ReadonlyDocument,
    paths: PathRecord[],
    layout: Layout,
): Job<Sprite | null> {
    const { width, height } = layout.viewport.size;
    const bounds = expandBounds(layout.bounds, Math.max(width, height) / 2);
    const screenPixelCount = width * height * layout.pixelRatio ** 2;
    const frame = createFrame(getPathsBounds(paths), { ...layout, bounds }, screenPixelCount);
    if (!frame) return null;

    const { surfaces } = yield* planRegion({
        document,
        paths,
        region: getFrameRegion(frame),
        maxNodeCount: MAX_SELECTION_NODE_COUNT,
        cache: new WeakMap(),
    });
    return { ...frame, shapes: surfaces.flatMap((surface) => surface.shapes) };
}
