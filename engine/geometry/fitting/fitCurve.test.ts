import * as fc from 'fast-check';

import { toRadians } from '@/engine/geometry/angles';
import { fitCurve } from '@/engine/geometry/fitting/fitCurve';
import { MAX_BULGE_RATIO } from '@/engine/geometry/fitting/fitSegment';
import { getPolylinePoints } from '@/engine/geometry/polyline';
import { getPolylineDistance } from '@/engine/geometry/proximity';
import { flattenSpline, getSegmentCount } from '@/engine/geometry/spline';
import { getDistance, getLength, getSegmentDistance } from '@/engine/geometry/vectors';
import { PROPERTY_OPTIONS } from '@/engine/testing/arbitraries';
import { toPoints, traceEllipse, tracePolygon } from '@/engine/testing/curves';
import type { Position } from '@/engine/testing/paths';

const fitPolyline = (positions: Position[]) => flattenSpline(fitCurve(positions.flat(), 1), 0.005);

/** A walk that mixes gentle bends with reversals, and pauses with jumps. */
const arbitraryStroke = fc
    .array(
        fc.tuple(
            fc.oneof(fc.integer({ min: -20, max: 20 }), fc.integer({ min: -180, max: 180 })),
            fc.constantFrom(0, 0.3, 1, 3, 3, 8, 8, 30, 200),
        ),
        { minLength: 1, maxLength: 60, size: 'max' },
    )
    .map((steps) => {
        const positions: Position[] = [[0, 0]];
        let heading = 0;
        steps.forEach(([turnDeg, distance], index) => {
            heading += toRadians(turnDeg);
            const [x, y] = positions[index];
            positions.push([x + distance * Math.cos(heading), y + distance * Math.sin(heading)]);
        });
        return positions;
    });

test('every sample is within the tolerance of the curve', async () => {
    await fc.assert(
        fc.property(arbitraryStroke, (positions) => {
            const curve = fitPolyline(positions);
            const errors = toPoints(positions).map((point) => getPolylineDistance(curve, point));
            expect(Math.max(...errors)).toBeLessThanOrEqual(1.005);
        }),
        PROPERTY_OPTIONS,
    );
});

test('the curve has no spike between samples', async () => {
    await fc.assert(
        fc.property(arbitraryStroke, (positions) => {
            const samples = toPoints(positions);
            const excesses = getPolylinePoints(fitPolyline(positions)).map((point) =>
                Math.min(
                    ...samples
                        .slice(1)
                        .map(
                            (end, index) =>
                                getSegmentDistance(point, samples[index], end) -
                                MAX_BULGE_RATIO * getDistance(samples[index], end),
                        ),
                ),
            );
            expect(Math.max(...excesses)).toBeLessThanOrEqual(2);
        }),
        { ...PROPERTY_OPTIONS, numRuns: 30 },
    );
});

test.each([6, 8, 12, 100])('a circle of %i samples is round', (sampleCount) => {
    const curve = fitPolyline(traceEllipse([0, 0], [100, 100], sampleCount));

    const errors = getPolylinePoints(curve).map((point) => Math.abs(getLength(point) - 100));
    expect(Math.max(...errors)).toBeLessThan(1.5);
});

test('a slowly drawn circle takes few segments', () => {
    const spline = fitCurve(traceEllipse([0, 0], [100, 100], 300).flat(), 1);

    expect(getSegmentCount(spline)).toBeLessThanOrEqual(5);
});

test.each<[string, Position]>([
    ['an obtuse', [200, 100]],
    ['a right', [100, 100]],
    ['an acute', [0, 20]],
])('%s corner stays sharp', (_, end) => {
    const corners: Position[] = [[0, 0], [100, 0], end];

    const curve = fitPolyline(tracePolygon(corners, 40));

    const errors = getPolylinePoints(curve).map((point) =>
        getPolylineDistance(corners.flat(), point),
    );
    expect(Math.max(...errors)).toBeCloseTo(0);
});

test('a straight stroke is one segment', () => {
    const spline = fitCurve(
        tracePolygon(
            [
                [0, 0],
                [900, 300],
            ],
            500,
        ).flat(),
        1,
    );

    expect(getSegmentCount(spline)).toBe(1);
});

test('repeated samples at one position give a dot', () => {
    expect(fitCurve([5, 7, 5, 7, 5, 7], 1)).toEqual([5, 7]);
});
