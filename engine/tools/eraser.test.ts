import * as fc from 'fast-check';

import { MAX_ERASER_SIZE } from '@/engine/constants';
import type { PathRecord } from '@/engine/document/types';
import type { ToolOptions } from '@/engine/editor/types';
import { getPolylineDistance } from '@/engine/geometry/proximity';
import { getDistance } from '@/engine/geometry/vectors';
import { arbitraryPath, arbitraryPosition, PROPERTY_OPTIONS } from '@/engine/testing/arbitraries';
import { getAnchorPositions, measureDistances, samplePath } from '@/engine/testing/curves';
import {
    createTestImage,
    createTestPath,
    createTestSquare,
    type Position,
} from '@/engine/testing/paths';
import { createTestEditor } from '@/engine/testing/testEditor';
import { fitStroke } from '@/engine/tools/pen';

const SWIPE: Position[] = [
    [150, 50],
    [150, 150],
];

const createEraser = (paths: PathRecord[], options: Partial<ToolOptions> = {}, zoom = 1) => {
    const testEditor = createTestEditor({ paths, tool: 'eraser', zoom });
    testEditor.editor.setToolOptions({ eraserMode: 'split', eraserSize: 16, ...options });
    return testEditor;
};

const getAnchorXs = (paths: readonly PathRecord[]) =>
    paths.map((path) => getAnchorPositions(path).map(([x]) => Math.round(x))).sort();

test.each([
    [
        1,
        [
            [100, 140],
            [160, 200],
        ],
    ],
    [
        4,
        [
            [100, 146],
            [154, 200],
        ],
    ],
])(
    'at zoom %i the gap is the screen size of the eraser plus the round caps',
    (zoom, expectedXs) => {
        const { dragPointer, getPaths } = createEraser([createTestPath()], {}, zoom);

        dragPointer(SWIPE);

        expect(getAnchorXs(getPaths())).toEqual(expectedXs);
    },
);

test('fragments keep the style, the layer and the z of their path', () => {
    const properties = {
        strokeColor: '#123456',
        strokeWidth: 9,
        opacity: 0.4,
        layerId: 'layer-4',
        z: 7.5,
    };
    const { dragPointer, getPaths } = createEraser([createTestPath(properties)]);

    dragPointer(SWIPE);

    expect(getPaths()).toMatchObject([properties, properties]);
});

test('a change set adds the fragments before it deletes their path', () => {
    const { dragPointer, changeSets } = createEraser([createTestPath()]);

    dragPointer(SWIPE);

    expect(changeSets[0].edits.map((edit) => edit.type)).toEqual(['add', 'add', 'delete']);
});

test('two samples on opposite sides of ten thin lines cut all ten', () => {
    const lines = Array.from({ length: 10 }, (_, index) =>
        createTestPath({
            id: `line-${index}`,
            strokeWidth: 1,
            transform: [1, 0, 0, 1, 0, index * 30],
        }),
    );
    const { dragBetween, getPaths } = createEraser(lines);

    dragBetween([150, 0], [150, 500]);

    expect(getPaths()).toHaveLength(20);
});

test('one tap with the widest eraser removes every covered part of a tight spiral', () => {
    const spiral = Array.from({ length: 900 }, (_, index) => [
        500 + (index / 10) * Math.cos(index / 5),
        500 + (index / 10) * Math.sin(index / 5),
    ]);
    const path = createTestPath(fitStroke(spiral.flat(), 1)[0]);
    const { tapAt, getPaths } = createEraser([path], { eraserSize: MAX_ERASER_SIZE });

    tapAt(520, 500);

    const distances = getPaths()
        .flatMap((fragment) => samplePath(fragment))
        .map((point) => getDistance(point, { x: 520, y: 500 }));
    expect(Math.min(...distances)).toBeCloseTo(MAX_ERASER_SIZE / 2 + path.strokeWidth / 2, 1);
});

test('one cut opens a closed shape into one fragment', () => {
    const { tapAt, getPaths } = createEraser([createTestSquare()]);

    tapAt(150, 200);

    expect(getAnchorXs(getPaths())).toEqual([[140, 100, 100, 200, 200, 160]]);
});

test('the overlay shows the fragments before the release', () => {
    const { editor, pressPointer } = createEraser([createTestPath()]);

    pressPointer(SWIPE);

    expect(editor.overlay.getState()).toMatchObject({
        hiddenPathIds: new Set(['path']),
        previewPaths: { length: 2 },
        eraser: { center: { x: 150, y: 150 }, radius: 8 },
    });
});

test('fragments take a colour that another participant set during the swipe', () => {
    const { document, pressPointer, sendEvent, getPaths } = createEraser([createTestPath()]);
    pressPointer(SWIPE);

    document.applyEdits([{ type: 'update', path: createTestPath({ strokeColor: '#00FF00' }) }]);
    sendEvent('up', SWIPE[1]);

    expect(getPaths().map((path) => path.strokeColor)).toEqual(['#00FF00', '#00FF00']);
});

test('a path that another participant deleted during the swipe leaves no fragments', () => {
    const { document, pressPointer, sendEvent, getPaths } = createEraser([createTestPath()]);
    pressPointer(SWIPE);

    document.applyEdits([{ type: 'delete', pathId: 'path' }]);
    sendEvent('up', SWIPE[1]);

    expect(getPaths()).toEqual([]);
});

test('split mode refuses a filled shape', () => {
    const { dragPointer, changeSets, refusals } = createEraser([
        createTestSquare({ fillColor: '#FF0000' }),
    ]);

    dragPointer(SWIPE);

    expect([changeSets, refusals]).toEqual([[], ['filled_shape_not_splittable']]);
});

test('whole-path mode removes a filled shape from inside', () => {
    const { tapAt, getPaths } = createEraser([createTestSquare({ fillColor: '#FF0000' })], {
        eraserMode: 'whole',
    });

    tapAt(150, 150);

    expect(getPaths()).toEqual([]);
});

describe.each(['whole', 'split'] as const)('in %s mode', (eraserMode) => {
    test('a dot is removed', () => {
        const { dragPointer, getPaths } = createEraser([createTestPath({}, [[152, 100]])], {
            eraserMode,
        });

        dragPointer(SWIPE);

        expect(getPaths()).toEqual([]);
    });

    test('an image is refused', () => {
        const { dragPointer, changeSets, refusals } = createEraser([createTestImage()], {
            eraserMode,
        });

        dragPointer(SWIPE);

        expect([changeSets, refusals]).toEqual([[], ['image_not_erasable']]);
    });

    test('overlapping paths on a hidden and a locked layer survive', () => {
        const paths = ['layer-1', 'layer-2', 'layer-3', 'layer-4'].map((layerId) =>
            createTestPath({ id: layerId, layerId }),
        );
        const { editor, dragBetween, getPaths } = createEraser(paths, { eraserMode });
        editor.setLayerVisible('layer-2', false);
        editor.setLayerLocked('layer-3', true);

        dragBetween([90, 100], [210, 100]);

        expect(getPaths()).toEqual([paths[1], paths[2]]);
    });

    test('a swipe that touches only a locked path reports layer_locked', () => {
        const { editor, dragPointer, refusals } = createEraser([createTestPath()], { eraserMode });
        editor.setLayerLocked('layer-1', true);

        dragPointer(SWIPE);

        expect(refusals).toEqual(['layer_locked']);
    });
});

describe('for any stroke and sweep in split mode', () => {
    const arbitraryErasure = fc
        .tuple(
            arbitraryPath,
            fc.array(arbitraryPosition, { minLength: 1, maxLength: 4 }),
            fc.integer({ min: 8, max: 96 }),
        )
        .map(([path, trail, eraserSize]) => {
            const { dragPointer, getPaths } = createEraser([path], { eraserSize });
            dragPointer(trail);
            return {
                path,
                trail: trail.flat(),
                cutRadius: (eraserSize + path.strokeWidth) / 2,
                fragments: getPaths(),
            };
        });

    test('nothing remains under the sweep', async () => {
        await fc.assert(
            fc.property(arbitraryErasure, ({ trail, cutRadius, fragments }) => {
                const distances = fragments
                    .flatMap((path) => samplePath(path))
                    .map((point) => getPolylineDistance(trail, point));
                expect(Math.min(...distances)).toBeGreaterThan(0.99 * cutRadius);
            }),
            PROPERTY_OPTIONS,
        );
    });

    test('nothing outside the sweep is lost', async () => {
        await fc.assert(
            fc.property(arbitraryErasure, ({ path, trail, cutRadius, fragments }) => {
                const outsidePoints = samplePath(path, 50).filter(
                    (point) => getPolylineDistance(trail, point) > cutRadius + 0.02,
                );
                expect(Math.max(...measureDistances(outsidePoints, fragments, 5))).toBeLessThan(
                    0.02,
                );
            }),
            PROPERTY_OPTIONS,
        );
    });

    test('every fragment lies on the original curve', async () => {
        await fc.assert(
            fc.property(arbitraryErasure, ({ path, fragments }) => {
                const points = fragments.flatMap((fragment) => samplePath(fragment, 10));
                expect(Math.max(...measureDistances(points, [path], 5))).toBeLessThan(0.02);
            }),
            PROPERTY_OPTIONS,
        );
    });
});
