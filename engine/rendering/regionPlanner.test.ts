import * as fc from 'fast-check';

import { createDocument } from '@/engine/document/document';
import type { PathRecord } from '@/engine/document/types';
import { packAnchors } from '@/engine/geometry/packing';
import { MAX_DOT_COUNT, MAX_OUTLINE_COUNT } from '@/engine/rendering/levelOfDetail';
import { MAX_DATA_LENGTH, planRegion } from '@/engine/rendering/regionPlanner';
import { MAX_SURFACES_PER_REGION } from '@/engine/rendering/stacking';
import { createStrokeGrid } from '@/engine/rendering/testing/testRenderer';
import {
    createTestImage,
    createTestPath,
    createTestSquare,
    TEST_LAYERS,
} from '@/engine/testing/paths';

const RED = '#FF0000';
const BLUE = '#0000FF';

/** Plans a region of 320 points whose top left corner is the canvas point (`origin`, `origin`). */
const planPaths = (paths: PathRecord[], { zoom = 1, origin = 0, maxNodeCount = 200 } = {}) => {
    const projection = [zoom, 0, 0, zoom, -origin * zoom, -origin * zoom] as const;
    const region = { projection, zoom, size: { width: 320, height: 320 }, pixelRatio: 3 };
    const document = createDocument(TEST_LAYERS);
    const job = planRegion({ document, paths, region, maxNodeCount, cache: new WeakMap() });
    let step = job.next();
    while (!step.done) step = job.next();

    const shapes = step.value.surfaces.flatMap((surface) => surface.shapes);
    return {
        ...step.value,
        shapes,
        colors: shapes.map((shape) => shape.paint.color),
        subpathCount: shapes.flatMap((shape) => shape.data.match(/M/g)).length,
    };
};

/** Returns a horizontal stroke from x = 100 to x = 200. */
const createLine = (z: number, y: number, properties: Partial<PathRecord> = {}) =>
    createTestPath({ id: `line-${z}`, z, strokeColor: RED, ...properties }, [
        [100, y],
        [200, y],
    ]);

describe('merging', () => {
    test('joins opaque strokes of one style into one shape', () => {
        const { shapes } = planPaths([createLine(1, 100), createLine(2, 101)]);

        expect(shapes).toMatchObject([{ data: 'M100 100L200 100M100 101L200 101' }]);
    });

    test('reaches past a path that the stroke does not overlap', () => {
        const paths = [
            createLine(1, 100),
            createLine(2, 200, { strokeColor: BLUE }),
            createLine(3, 100),
        ];

        expect(planPaths(paths).colors).toEqual([RED, BLUE]);
    });

    test('never moves a stroke beneath a path that it overlaps', () => {
        const paths = [
            createLine(1, 100),
            createLine(2, 100, { strokeColor: BLUE }),
            createLine(3, 100),
        ];

        expect(planPaths(paths).colors).toEqual([RED, BLUE, RED]);
    });

    test('keeps overlapping translucent strokes apart', () => {
        const paths = [1, 2].map((z) => createLine(z, 100, { opacity: 0.5 }));

        expect(planPaths(paths).shapes).toHaveLength(2);
    });

    test('orders by layer before z', () => {
        const paths = [
            createLine(1, 100, { layerId: 'layer-2', strokeColor: BLUE }),
            createLine(9, 100),
        ];

        expect(planPaths(paths).colors).toEqual([RED, BLUE]);
    });

    test('paints the fill of a shape beneath its stroke', () => {
        const { shapes } = planPaths([createTestSquare({ fillColor: BLUE, strokeColor: RED })]);

        expect(shapes.map((shape) => shape.paint)).toMatchObject([
            { color: BLUE, strokeWidth: null },
            { color: RED, strokeWidth: 4 },
        ]);
    });

    test('keeps every path within the node limit', () => {
        const paths = createStrokeGrid(15, 4, (index) => ({ strokeWidth: 1 + index / 4 }));

        const { nodeCount, subpathCount } = planPaths(paths, { maxNodeCount: 20 });

        expect({ nodeCount, subpathCount }).toEqual({ nodeCount: 20, subpathCount: paths.length });
    });

    test('keeps as much build-up of translucent strokes as the node limit allows', () => {
        const paths = Array.from({ length: 40 }, (_, z) => createLine(z, 100, { opacity: 0.1 }));

        expect(planPaths(paths, { maxNodeCount: 30 }).shapes).toHaveLength(20);
    });

    test('keeps a rare but distinct colour within the node limit', () => {
        const reds = createStrokeGrid(9, 4, (index) => ({ strokeColor: `#FF00${10 + index}` }));

        const { colors } = planPaths([...reds, createLine(40.5, 40, { strokeColor: BLUE })], {
            maxNodeCount: 6,
        });

        expect(colors).toContain(BLUE);
    });
});

describe('level of detail', () => {
    test('draws a stroke thinner than a pixel as a hairline', () => {
        const { shapes } = planPaths([createLine(1, 100)], { zoom: 0.05 });

        expect(shapes[0].paint.strokeWidth).toBe(0.33);
    });

    test('simplifies details below half a pixel', () => {
        const zigzag = Array.from({ length: 101 }, (_, index) => [index * 10, index % 2] as const);

        expect(planPaths([createTestPath({}, zigzag)], { zoom: 0.05 }).shapes[0].data).toBe(
            'M0 0L50 0',
        );
    });

    test('gives a tapped dot a length', () => {
        expect(planPaths([createTestPath({}, [[50, 60]])]).shapes[0].data).toBe('M50 60h.01');
    });

    test('draws tiny paths in one place as the dot of the topmost', () => {
        const paths = [createLine(2, 100, { strokeColor: BLUE }), createLine(1, 100)];

        const { shapes } = planPaths(paths, { zoom: 0.01 });

        expect(shapes).toMatchObject([{ data: 'M1.5 1h.01', paint: { color: '#00F' } }]);
    });

    test('thins a crowd of dots', () => {
        const { subpathCount } = planPaths(createStrokeGrid(80, 100), { zoom: 0.02 });

        expect(subpathCount).toBeLessThanOrEqual(MAX_DOT_COUNT);
        expect(subpathCount).toBeGreaterThan(MAX_DOT_COUNT / 3);
    });

    test('limits the path data of very long paths', () => {
        const zigzag = Array.from(
            { length: 2000 },
            (_, index) => [index / 7, (index % 2) * 300] as const,
        );
        const path = createTestPath({}, zigzag);

        const { shapes } = planPaths(Array.from({ length: 100 }, (_, z) => ({ ...path, z })));

        expect(shapes[0].data.length).toBeLessThan(1.1 * MAX_DATA_LENGTH);
    });

    test('keeps the topmost of too many large paths', () => {
        const topmost = createLine(1e6, 100, { strokeColor: BLUE });

        const { colors, subpathCount } = planPaths([...createStrokeGrid(60, 3), topmost]);

        expect(subpathCount).toBe(MAX_OUTLINE_COUNT);
        expect(colors.at(-1)).toBe(BLUE);
    });
});

describe('images', () => {
    const getImageIds = (paths: PathRecord[]) =>
        planPaths(paths).surfaces.map((surface) => surface.imageId);

    test('split a region between the strokes beneath and above them', () => {
        const paths = [createLine(1, 150), createTestImage({ z: 2 }), createLine(3, 150)];

        expect(getImageIds(paths)).toEqual([null, 'image']);
    });

    test('go beneath the only surface when they overlap no earlier stroke', () => {
        const paths = [createLine(1, 20), createTestImage({ z: 2 }), createLine(3, 150)];

        expect(getImageIds(paths)).toEqual(['image']);
    });

    test('stay above the only surface when no later stroke overlaps them', () => {
        const paths = [createLine(1, 150), createTestImage({ z: 2 }), createLine(3, 20)];

        expect(getImageIds(paths)).toEqual([null]);
    });

    test('split a region into a limited number of surfaces', () => {
        const paths = Array.from({ length: 20 }, (_, z) =>
            z % 2 ? createLine(z, 150) : createTestImage({ id: `image-${z}`, z }),
        );

        expect(getImageIds(paths)).toHaveLength(MAX_SURFACES_PER_REGION);
    });

    test('become plain fills when they are a few points across', () => {
        const { images, shapes } = planPaths([createTestImage()], { zoom: 0.05 });

        expect({ images, shapes }).toMatchObject({
            images: [],
            shapes: [{ paint: { strokeWidth: null } }],
        });
    });
});

test('path data is well formed and small for any curve at the highest zoom', async () => {
    const coordinate = fc.oneof(fc.integer({ min: 0, max: 100_000 }), fc.constant(50_001));
    const offset = fc.oneof(fc.integer({ min: -1e5, max: 1e5 }), fc.double());
    const anchor = fc.record({
        x: coordinate,
        y: coordinate,
        inX: offset,
        inY: offset,
        outX: offset,
        outY: offset,
    });
    const anchors = fc.array(anchor, { minLength: 1, maxLength: 5 }).map(packAnchors);

    await fc.assert(
        fc.property(fc.record({ anchors, closed: fc.boolean() }), (geometry) => {
            const path = createTestPath({ ...geometry, fillColor: BLUE });
            planPaths([path], { zoom: 32, origin: 50_000 }).shapes.forEach(({ data }) => {
                expect(data).toMatch(/^M[-\d. MLCh]+$/);
                expect(Math.max(...data.match(/[\d.]+/g)!.map(Number))).toBeLessThan(1000);
            });
        }),
        { seed: 1, numRuns: 300 },
    );
});
