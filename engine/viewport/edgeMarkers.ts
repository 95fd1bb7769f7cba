import { TOUCH_RADIUS } from '@/engine/constants';
import { containsPoint, expandBounds } from '@/engine/geometry/bounds';
import { getDistance } from '@/engine/geometry/vectors';
import type { Bounds, Point } from '@/engine/geometry/types';
import { getAngleDeg, projectPoint, type Viewport } from '@/engine/viewport/camera';
import { getScreenBounds, NO_INSETS } from '@/engine/viewport/framing';

/** `x` and `y` are the marker's centre on the screen, and `angleDeg` points at its target. */
export type MarkerPlacement = Point & Readonly<{ angleDeg: number }>;

/** Each marker takes touches away from the canvas, so only the nearest targets get one. */
export const MAX_MARKER_COUNT = 6;

/** The width of a long label, in screen points. */
const CURSOR_MARGIN = 200;

/** In screen coordinates. Markers follow the sides of `bounds` and stay clear of `obstacle`. */
export type MarkerArea = Readonly<{ bounds: Bounds; obstacle: Bounds }>;

/** Moves a marker out of the top right corner, along the side that it is on. */
const avoidObstacle = (center: Point, area: MarkerArea): Point => {
    'worklet';
    const maxX = area.obstacle.minX - TOUCH_RADIUS;
    const minY = area.obstacle.maxY + TOUCH_RADIUS;
    if (center.x <= maxX || center.y >= minY) return center;
    const isOnTopSide = center.y - area.bounds.minY < area.bounds.maxX - center.x;
    return isOnTopSide ? { x: maxX, y: center.y } : { x: center.x, y: minY };
};

/** Puts a marker where the ray from the centre to `canvasPoint` leaves `area`. */
export const placeEdgeMarker = (
    viewport: Viewport,
    area: MarkerArea,
    canvasPoint: Point,
): MarkerPlacement => {
    'worklet';
    const { minX, minY, maxX, maxY } = area.bounds;
    const halfWidth = (maxX - minX) / 2;
    const halfHeight = (maxY - minY) / 2;
    const target = projectPoint(viewport, canvasPoint);
    const ray = { x: target.x - minX - halfWidth, y: target.y - minY - halfHeight };
    const overshoot = Math.max(
        1,
        Math.abs(ray.x) / Math.max(1, halfWidth - TOUCH_RADIUS),
        Math.abs(ray.y) / Math.max(1, halfHeight - TOUCH_RADIUS),
    );
    const x = minX + halfWidth + ray.x / overshoot;
    const y = minY + halfHeight + ray.y / overshoot;
    return { ...avoidObstacle({ x, y }, area), angleDeg: getAngleDeg(ray) };
};

/** Returns the `targets` whose cursor or label can be on the screen. */
export const selectNearTargets = <Target extends Point>(
    viewport: Viewport,
    targets: readonly Target[],
): Target[] => {
    const nearBounds = expandBounds(getScreenBounds(viewport.size, NO_INSETS), CURSOR_MARGIN);
    return targets.filter((target) => containsPoint(nearBounds, projectPoint(viewport, target)));
};

/** Returns the nearest offscreen `targets` whose markers do not overlap, in their given order. */
export const selectMarkerTargets = <Target extends Point>(
    viewport: Viewport,
    area: MarkerArea,
    targets: readonly Target[],
): Target[] => {
    const { camera, size } = viewport;
    const screenBounds = getScreenBounds(size, NO_INSETS);
    const offscreenTargets = targets
        .filter((target) => !containsPoint(screenBounds, projectPoint(viewport, target)))
        .sort((first, second) => getDistance(first, camera) - getDistance(second, camera));

    const placements = new Map<Target, Point>();
    for (const target of offscreenTargets) {
        const placement = placeEdgeMarker(viewport, area, target);
        const hasOverlap = [...placements.values()].some(
            (other) => getDistance(other, placement) < 2 * TOUCH_RADIUS,
        );
        if (!hasOverlap) placements.set(target, placement);
        if (placements.size === MAX_MARKER_COUNT) break;
    }
    return targets.filter((target) => placements.has(target));
};
