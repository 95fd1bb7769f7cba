import { getPathSpline, type PathGeometry } from '@/engine/document/paths';
import { resamplePolyline } from '@/engine/geometry/polyline';
import { getSplineDistance } from '@/engine/geometry/proximity';
import { flattenSpline } from '@/engine/geometry/spline';
import type { Point } from '@/engine/geometry/types';
import type { Position } from '@/engine/testing/paths';

/** Returns the distance from each of `points` to `paths`, or Infinity for one beyond `maxDistance`. */
export const measureDistances = (
    points: readonly Point[],
    paths: readonly PathGeometry[],
    maxDistance: number,
): number[] => {
    const splines = paths.map((path) => getPathSpline(path));
    return points.map((point) =>
        Math.min(
            ...splines.map((spline) =>
                getSplineDistance(spline, point, maxDistance, maxDistance / 1000),
            ),
        ),
    );
};

/** Returns the largest distance from one of `points` to `paths`, in screen points at `zoom`. */
export const measureFitError = (
    points: readonly Point[],
    paths: readonly PathGeometry[],
    zoom = 1,
): number => Math.max(...measureDistances(points, paths, 2 / zoom)) * zoom;

export const samplePath = (path: PathGeometry, pointCount = 100): Point[] =>
    resamplePolyline(flattenSpline(getPathSpline(path), 0.001), pointCount);

/** Returns `sampleCount` steps around an ellipse, with the first position repeated at the end. */
export const traceEllipse = (center: Position, radii: Position, sampleCount: number): Position[] =>
    Array.from({ length: sampleCount + 1 }, (_, index) => {
        const angle = (2 * Math.PI * index) / sampleCount;
        return [center[0] + radii[0] * Math.cos(angle), center[1] + radii[1] * Math.sin(angle)];
    });
