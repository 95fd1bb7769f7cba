import { getPathSpline, type PathGeometry } from '@/engine/document/paths';
import { roundNumber } from '@/engine/geometry/numbers';
import { unpackAnchors } from '@/engine/geometry/packing';
import { resamplePolyline } from '@/engine/geometry/polyline';
import { getSplineDistance } from '@/engine/geometry/proximity';
import { flattenSpline } from '@/engine/geometry/spline';
import { transformPoint } from '@/engine/geometry/transform';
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

/** Returns positions `stepCount` to an edge along the straight lines through `corners`. */
export const tracePolygon = (corners: readonly Position[], stepCount: number): Position[] => [
    corners[0],
    ...corners.slice(1).flatMap(([endX, endY], cornerIndex) => {
        const [x, y] = corners[cornerIndex];
        return Array.from({ length: stepCount }, (_, step): Position => {
            const fraction = (step + 1) / stepCount;
            return [x + (endX - x) * fraction, y + (endY - y) * fraction];
        });
    }),
];

export const toPoints = (positions: readonly Position[]): Point[] =>
    positions.map(([x, y]) => ({ x, y }));

/** Returns the anchors of `path` in canvas coordinates, rounded to hundredths. */
export const getAnchorPositions = (path: PathGeometry): Position[] =>
    unpackAnchors(path.anchors).map((anchor) => toPosition(transformPoint(path.transform, anchor)));

export const toPosition = ({ x, y }: Point): Position => [roundNumber(x, 2), roundNumber(y, 2)];
