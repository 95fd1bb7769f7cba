import * as fc from 'fast-check';

import { getPathData, getPathSpline, updatePathRecord } from '@/engine/document/paths';
import { containsBounds, expandBounds, getPolylineBounds } from '@/engine/geometry/bounds';
import { packAnchors } from '@/engine/geometry/packing';
import { flattenSpline } from '@/engine/geometry/spline';
import { IDENTITY_TRANSFORM } from '@/engine/geometry/transform';
import { arbitraryPath, PROPERTY_OPTIONS } from '@/engine/testing/arbitraries';
import { createTestImage, createTestPath, createTestSquare } from '@/engine/testing/paths';

test('bounds enclose the painted area to within one unit', async () => {
    await fc.assert(
        fc.property(arbitraryPath, (path) => {
            const curveBounds = getPolylineBounds(flattenSpline(getPathSpline(path), 0.001));
            const paintedBounds = expandBounds(curveBounds, path.strokeWidth / 2);
            expect(containsBounds(expandBounds(path.bounds, 1e-6), paintedBounds)).toBe(true);
            expect(containsBounds(expandBounds(paintedBounds, 1.01), path.bounds)).toBe(true);
        }),
        PROPERTY_OPTIONS,
    );
});

test('the bounds of an image have no stroke margin', () => {
    expect(createTestImage().bounds).toEqual({ minX: 100, minY: 100, maxX: 200, maxY: 200 });
});

test('a new stroke width gives new bounds', () => {
    const { bounds } = updatePathRecord(createTestPath(), { strokeWidth: 20 });

    expect(bounds).toEqual({ minX: 90, minY: 90, maxX: 210, maxY: 110 });
});

test('path data applies the canvas transform after the transform of the path', () => {
    expect(getPathData(createTestSquare(), [0.5, 0, 0, 0.5, -50, -50])).toBe(
        'M0 0L50 0L50 50L0 50L0 0Z',
    );
});

test('the path data of a dot has a length', () => {
    expect(getPathData(createTestPath({}, [[5, 7]]), IDENTITY_TRANSFORM)).toBe('M5 7h.01');
});

test('path data stays finite when a handle and a transform overflow together', () => {
    const anchor = { x: 0, y: 0, inX: 1e300, inY: 1e300, outX: 1e300, outY: -1e300 };
    const path = createTestPath({
        anchors: packAnchors([anchor, anchor]),
        transform: [1e308, 0, 1e308, 1, 5, 5],
    });

    expect(getPathData(path, IDENTITY_TRANSFORM)).toMatch(/^M[\d .C-]+$/);
});
