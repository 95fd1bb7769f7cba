import * as fc from 'fast-check';

import { createDocument } from '@/engine/document/document';
import { containsBounds, getCircleBounds, transformBounds } from '@/engine/geometry/bounds';
import { createTestPath, TEST_LAYERS } from '@/engine/testing/paths';
import {
    fitCamera,
    getFollowingCamera,
    getProjection,
    getScreenBounds,
    isContentOffscreen,
    NO_INSETS,
} from '@/engine/viewport/framing';
import { arbitraryCamera, createViewport, PHONE_SIZE } from '@/engine/viewport/testing/viewports';

describe('fitCamera', () => {
    test('shows all content between the bars at every rotation', async () => {
        const insets = { top: 100, right: 0, bottom: 200, left: 0 };
        const bounds = { minX: 40_000, minY: 50_000, maxX: 43_000, maxY: 58_000 };
        await fc.assert(
            fc.property(arbitraryCamera, (camera) => {
                const viewport = createViewport(fitCamera(createViewport(camera), bounds, insets));
                const content = transformBounds(getProjection(viewport), bounds);
                expect(containsBounds(getScreenBounds(PHONE_SIZE, insets), content)).toBe(true);
            }),
            { seed: 1 },
        );
    });

    test('does not fill the screen with a dot', () => {
        const bounds = getCircleBounds({ x: 500, y: 500 }, 1);

        expect(fitCamera(createViewport(), bounds, NO_INSETS).zoom).toBe(2);
    });
});

describe('getFollowingCamera', () => {
    test('stays still while the point is near the centre', () => {
        const viewport = createViewport();

        expect(getFollowingCamera(viewport, { x: 250, y: 450 })).toBe(viewport.camera);
    });

    test('pans just enough for a distant point', () => {
        expect(getFollowingCamera(createViewport(), { x: 1000, y: 422 }).x).toBeCloseTo(883);
    });
});

describe('isContentOffscreen', () => {
    const document = createDocument(TEST_LAYERS);
    document.loadPaths([createTestPath()]);

    test('is false for an empty document', () => {
        expect(isContentOffscreen(createDocument(TEST_LAYERS), createViewport())).toBe(false);
    });

    test('is false while a path is on the screen', () => {
        expect(isContentOffscreen(document, createViewport())).toBe(false);
    });

    test('is true after panning away', () => {
        expect(isContentOffscreen(document, createViewport({ x: 2000 }))).toBe(true);
    });

    test('is true for a path beside a rotated screen but within its canvas bounds', () => {
        const viewport = createViewport({ x: 560, y: 460, rotationDeg: 45 });

        expect(isContentOffscreen(document, viewport)).toBe(true);
    });
});
