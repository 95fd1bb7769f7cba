import { CANVAS_BOUNDS } from '@/engine/constants';
import type { ReadonlyDocument } from '@/engine/document/types';
import { getBoundsCenter, transformBounds } from '@/engine/geometry/bounds';
import { invertTransform } from '@/engine/geometry/transform';
import type { Bounds, Point, Transform } from '@/engine/geometry/types';
import { getDistance, interpolatePoints } from '@/engine/geometry/vectors';
import {
    alignCamera,
    clampZoom,
    projectPoint,
    rotateVector,
    type Camera,
    type Size,
    type Viewport,
} from '@/engine/viewport/camera';

/** How far bars reach into the surface from each side, in screen points. */
export type Insets = Readonly<{ top: number; right: number; bottom: number; left: number }>;

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

/** The fraction of the uncovered screen that fitted content takes. */
const FIT_FRACTION = 0.88;

/** Keeps a single dot from filling the screen. */
const MAX_FIT_ZOOM = 2;

const FOLLOW_RADIUS_FRACTION = 0.3;

const SEARCH_GRID_SIZE = 4;

export const getScreenBounds = (size: Size, insets: Insets): Bounds => {
    'worklet';
    return {
        minX: insets.left,
        minY: insets.top,
        maxX: Math.max(insets.left + 1, size.width - insets.right),
        maxY: Math.max(insets.top + 1, size.height - insets.bottom),
    };
};

/** Returns the transform from canvas coordinates to the screen coordinates of `viewport`. */
export const getProjection = (viewport: Viewport): Transform => {
    const axis = rotateVector({ x: viewport.camera.zoom, y: 0 }, viewport.camera.rotationDeg);
    const origin = projectPoint(viewport, { x: 0, y: 0 });
    return [axis.x, axis.y, -axis.y, axis.x, origin.x, origin.y];
};

/** Returns a camera with the rotation of `viewport` that shows all of `canvasBounds`. */
export const fitCamera = (viewport: Viewport, canvasBounds: Bounds, insets: Insets): Camera => {
    const { camera, size } = viewport;
    const area = getScreenBounds(size, insets);
    const content = transformBounds(getProjection(viewport), canvasBounds);
    const scale = Math.min(
        (area.maxX - area.minX) / (content.maxX - content.minX),
        (area.maxY - area.minY) / (content.maxY - content.minY),
    );
    const zoom = clampZoom(Math.min(camera.zoom * scale * FIT_FRACTION, MAX_FIT_ZOOM), size);
    return alignCamera(
        { camera: { ...camera, zoom }, size },
        getBoundsCenter(canvasBounds),
        getBoundsCenter(area),
    );
};

/** Pans by the least amount that keeps `canvasPoint` near the centre, so writing stays legible. */
export const getFollowingCamera = ({ camera, size }: Viewport, canvasPoint: Point): Camera => {
    const radius = (Math.min(size.width, size.height) * FOLLOW_RADIUS_FRACTION) / camera.zoom;
    const distance = getDistance(camera, canvasPoint);
    if (distance <= radius) return camera;
    return { ...camera, ...interpolatePoints(canvasPoint, camera, radius / distance) };
};

/** Returns true when an animation from `viewport` to `target` would pass nothing but blur. */
export const isCameraDistant = ({ camera, size }: Viewport, target: Camera): boolean =>
    getDistance(camera, target) * Math.min(camera.zoom, target.zoom) >
    2 * Math.max(size.width, size.height);

/** Returns true when `document` has visible paths and the bounds of none reach the screen. */
export const isContentOffscreen = (document: ReadonlyDocument, viewport: Viewport): boolean => {
    const screenToCanvas = invertTransform(getProjection(viewport));
    const { width, height } = viewport.size;
    // The canvas bounds of a rotated screen are much larger than those of its cells.
    for (let row = 0; row < SEARCH_GRID_SIZE; row++) {
        for (let column = 0; column < SEARCH_GRID_SIZE; column++) {
            const cell = {
                minX: (width * column) / SEARCH_GRID_SIZE,
                minY: (height * row) / SEARCH_GRID_SIZE,
                maxX: (width * (column + 1)) / SEARCH_GRID_SIZE,
                maxY: (height * (row + 1)) / SEARCH_GRID_SIZE,
            };
            if (document.hasVisiblePath(transformBounds(screenToCanvas, cell))) return false;
        }
    }
    return document.hasVisiblePath(CANVAS_BOUNDS);
};
