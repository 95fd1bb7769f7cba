import { clampNumber } from '@/engine/geometry/numbers';
import { getDistance } from '@/engine/geometry/vectors';
import type { Point } from '@/engine/geometry/types';
import {
    alignCamera,
    clampZoom,
    getAngleDeg,
    unprojectPoint,
    type Camera,
    type Viewport,
} from '@/engine/viewport/camera';

const ROTATION_POINTER_COUNT = 3;

/** The logarithmic change of the pointer spread that a pan can have without zooming. */
const ZOOM_DEAD_ZONE = 0.06;

const getCentroid = (points: readonly Point[]): Point => {
    'worklet';
    return {
        x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
        y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
    };
};

const getSpread = (points: readonly Point[]): number => {
    'worklet';
    const centroid = getCentroid(points);
    return Math.max(
        1,
        points.reduce((sum, point) => sum + getDistance(point, centroid), 0),
    );
};

/**
 * Returns exactly 1 inside the dead zone, so that a pan reuses its tiles, and then converges on the
 * true spread ratio without a jump.
 */
const getZoomFactor = (startPoints: readonly Point[], points: readonly Point[]): number => {
    'worklet';
    const ratio = getSpread(points) / getSpread(startPoints);
    const weight = clampNumber((Math.abs(Math.log(ratio)) / ZOOM_DEAD_ZONE - 1) / 2, 0, 1);
    return Math.pow(ratio, weight);
};

/** Returns the least-squares rotation about the centroid from `startPoints` to `points`. */
const getRotationDeg = (startPoints: readonly Point[], points: readonly Point[]): number => {
    'worklet';
    if (points.length < ROTATION_POINTER_COUNT) return 0;
    const startCentroid = getCentroid(startPoints);
    const centroid = getCentroid(points);
    let dotSum = 0;
    let crossSum = 0;
    for (let index = 0; index < points.length; index++) {
        const startX = startPoints[index].x - startCentroid.x;
        const startY = startPoints[index].y - startCentroid.y;
        const x = points[index].x - centroid.x;
        const y = points[index].y - centroid.y;
        dotSum += startX * x + startY * y;
        crossSum += startX * y - startY * x;
    }
    return getAngleDeg({ x: dotSum, y: crossSum });
};

/** Returns the camera after the pointers moved from `startPoints` to `points`, index by index. */
export const getGestureCamera = (
    startViewport: Viewport,
    startPoints: readonly Point[],
    points: readonly Point[],
): Camera => {
    'worklet';
    const { camera, size } = startViewport;
    const zoom = clampZoom(camera.zoom * getZoomFactor(startPoints, points), size);
    const rotationDeg = camera.rotationDeg + getRotationDeg(startPoints, points);
    return alignCamera(
        { camera: { ...camera, zoom, rotationDeg }, size },
        unprojectPoint(startViewport, getCentroid(startPoints)),
        getCentroid(points),
    );
};
