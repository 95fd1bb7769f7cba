import * as fc from 'fast-check';

import { getSplineDistance, isPointInFill } from '@/engine/geometry/proximity';
import type { Spline } from '@/engine/geometry/types';
import { clipFill, clipLine, clipStroke, MAX_OVERHANG } from '@/engine/rendering/clipping';
import { createRandom } from '@/engine/testing/random';

const CLIP_BOUNDS = { minX: 0, minY: 0, maxX: 160, maxY: 160 };
const INNER_POINT = { x: 71.3, y: 88.9 };

/** Four segments that reach far beyond the clip bounds on every side. */
const arbitrarySpline = fc.integer().map((seed) => {
    const random = createRandom(seed);
    return Array.from({ length: 26 }, () => (random() - 0.5) * 6000);
});

const containsInnerPoint = (contour: Spline) => isPointInFill(contour, INNER_POINT, 0.01);

test('a clipped stroke still passes through its points inside the bounds', async () => {
    await fc.assert(
        fc.property(arbitrarySpline, (values) => {
            const spline = values.toSpliced(12, 2, INNER_POINT.x, INNER_POINT.y);
            const probe = { x: INNER_POINT.x + 20, y: INNER_POINT.y + 20 };
            const measureDistance = (curve: Spline) => getSplineDistance(curve, probe, 50, 0.001);

            const distances = clipStroke(spline, CLIP_BOUNDS).map(measureDistance);

            expect(Math.min(...distances)).toBeCloseTo(measureDistance(spline), 1);
        }),
        { seed: 1 },
    );
});

test('a stroke that misses the bounds has no runs', () => {
    expect(clipStroke([200, 0, 300, 50, 300, 100, 200, 160], CLIP_BOUNDS)).toEqual([]);
});

test('a clipped fill covers the same points inside the bounds', async () => {
    await fc.assert(
        fc.property(arbitrarySpline, (values) => {
            const contour = [...values.slice(0, -2), values[0], values[1]];

            expect(containsInnerPoint(clipFill(contour, CLIP_BOUNDS))).toBe(
                containsInnerPoint(contour),
            );
        }),
        { seed: 1 },
    );
});

test('a very long line is cut near the bounds', () => {
    const [start, end] = clipLine({ x: -3e6, y: 50 }, { x: 3e6, y: 50 }, CLIP_BOUNDS)!;

    expect([start.x <= 0, end.x >= 160]).toEqual([true, true]);
    expect(end.x - start.x).toBeLessThanOrEqual(160 + 2 * MAX_OVERHANG);
});
