import * as fc from 'fast-check';

import { CANVAS_SIZE } from '@/engine/constants';
import { getDistance } from '@/engine/geometry/vectors';
import {
    clampCamera,
    DEFAULT_CAMERA,
    interpolateCamera,
    normalizeRotation,
    projectPoint,
    unprojectPoint,
} from '@/engine/viewport/camera';
import { arbitraryCamera, createViewport, PHONE_SIZE } from '@/engine/viewport/testing/viewports';

test.each([
    [0, 0],
    [360, 0],
    [-360, 0],
    [-90, 270],
    [725, 5],
    [-1e-20, 0],
    [NaN, 0],
])('normalizes a rotation of %d to %d', (rotationDeg, expected) => {
    expect(normalizeRotation(rotationDeg)).toBe(expected);
});

test('a positive rotation turns the canvas clockwise', () => {
    const viewport = createViewport({ x: 0, y: 0, zoom: 2, rotationDeg: 90 });

    expect(projectPoint(viewport, { x: 10, y: 0 })).toEqual({ x: 195, y: 442 });
});

test('unprojecting inverts projecting', async () => {
    const point = { x: 12, y: 800 };
    await fc.assert(
        fc.property(arbitraryCamera, (camera) => {
            const viewport = createViewport(camera);
            const result = projectPoint(viewport, unprojectPoint(viewport, point));
            expect(getDistance(result, point)).toBeLessThan(1e-6);
        }),
        { seed: 1 },
    );
});

test('the zoom ends at 32', () => {
    expect(clampCamera({ ...DEFAULT_CAMERA, zoom: 100 }, PHONE_SIZE).zoom).toBe(32);
});

test('the smallest zoom just shows the whole canvas', () => {
    const { zoom } = clampCamera({ ...DEFAULT_CAMERA, zoom: 0 }, PHONE_SIZE);

    expect(CANVAS_SIZE * zoom).toBeCloseTo(0.9 * PHONE_SIZE.width);
});

test('the centre stays on the canvas', () => {
    const camera = clampCamera({ ...DEFAULT_CAMERA, x: -5, y: 2e5 }, PHONE_SIZE);

    expect(camera).toMatchObject({ x: 0, y: CANVAS_SIZE });
});

test('a corrupt camera becomes finite', () => {
    const camera = clampCamera(
        { x: NaN, y: Infinity, zoom: NaN, rotationDeg: Infinity },
        PHONE_SIZE,
    );

    expect(Object.values(camera).every(Number.isFinite)).toBe(true);
});

test('a rotation is interpolated along the shorter arc', () => {
    const start = { ...DEFAULT_CAMERA, rotationDeg: 340 };

    expect(interpolateCamera(start, DEFAULT_CAMERA, 0.5).rotationDeg).toBe(350);
});

test('an interpolated pan keeps the exact zoom, so that tiles are reused', () => {
    const start = { ...DEFAULT_CAMERA, zoom: 0.37 };

    expect(interpolateCamera(start, { ...start, x: 0 }, 0.3).zoom).toBe(0.37);
});
