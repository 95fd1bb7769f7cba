import type { Point } from '@/engine/geometry/types';
import { getDistance } from '@/engine/geometry/vectors';
import { getAngleDeg, normalizeRotation, type Camera } from '@/engine/viewport/camera';

/** Within this many points of the dial's centre, a tiny move would be a huge angle. */
const DEAD_RADIUS = 8;

/** Turns `camera` by the angle between two positions of a pointer, as seen from `center`. */
export const turnCamera = (
    camera: Camera,
    center: Point,
    lastPoint: Point,
    point: Point,
): Camera => {
    'worklet';
    if (Math.min(getDistance(center, lastPoint), getDistance(center, point)) < DEAD_RADIUS)
        return camera;
    const turnDeg =
        getAngleDeg({ x: point.x - center.x, y: point.y - center.y }) -
        getAngleDeg({ x: lastPoint.x - center.x, y: lastPoint.y - center.y });
    return { ...camera, rotationDeg: normalizeRotation(camera.rotationDeg + turnDeg) };
};
