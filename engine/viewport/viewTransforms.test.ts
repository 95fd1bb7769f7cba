import * as fc from 'fast-check';

import { transformPoint } from '@/engine/geometry/transform';
import { getDistance } from '@/engine/geometry/vectors';
import { getScreenOffset } from '@/engine/viewport/camera';
import { getViewMatrix } from '@/engine/viewport/testing/viewMatrix';
import { CORNER_CAMERA } from '@/engine/viewport/testing/viewports';
import {
    decomposeTransform,
    getEdgeTransform,
    getLayerTransform,
} from '@/engine/viewport/viewTransforms';

test('a layer shows a point where the current camera sees it', () => {
    const camera = { x: 300, y: 250, zoom: 1.7, rotationDeg: 200 };
    const point = { x: 120, y: 640 };

    const matrix = getViewMatrix(getLayerTransform(CORNER_CAMERA, camera, 3));

    const shownPoint = transformPoint(matrix, getScreenOffset(CORNER_CAMERA, point));
    expect(getDistance(shownPoint, getScreenOffset(camera, point))).toBeLessThan(1 / 3);
});

test('a panned layer moves by whole pixels', () => {
    const [operation] = getLayerTransform(CORNER_CAMERA, { ...CORNER_CAMERA, x: 184.6 }, 2);

    expect(operation).toEqual({ translateX: 10.5 });
});

test('the cover of a side begins at the edge of the canvas', () => {
    const matrix = getViewMatrix(getEdgeTransform(CORNER_CAMERA, 'left', 1000));

    expect(transformPoint(matrix, { x: -500, y: 0 }).x).toBeCloseTo(-195);
});

test('the cover of a distant side keeps a small offset', () => {
    const [, operation] = getEdgeTransform({ ...CORNER_CAMERA, zoom: 32 }, 'right', 1000);

    expect(operation).toEqual({ translateX: 1500 });
});

test('two nested views reproduce any transform, skewed and mirrored ones included', async () => {
    const value = fc.integer({ min: -50, max: 50 });
    await fc.assert(
        fc.property(fc.tuple(value, value, value, value, value, value), (transform) => {
            const { outer, inner } = decomposeTransform(transform);
            expect(getViewMatrix([...outer, ...inner])).toEqual(
                transform.map((entry) => expect.closeTo(entry, 3)),
            );
        }),
        { seed: 1 },
    );
});
