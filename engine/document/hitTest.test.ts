import { findPathAt, findPathsInLasso } from '@/engine/document/hitTest';
import { isLayerEditable } from '@/engine/document/layers';
import type { PathRecord } from '@/engine/document/types';
import { toPoints } from '@/engine/testing/curves';
import {
    createTestImage,
    createTestPath,
    createTestSquare,
    type Position,
} from '@/engine/testing/paths';
import { createTestEditor } from '@/engine/testing/testEditor';

const findIdAt = (paths: PathRecord[], [x, y]: Position, zoom = 1) =>
    findPathAt(createTestEditor({ paths }).document, { x, y }, zoom, isLayerEditable)?.path.id;

const findIdsInLasso = (paths: PathRecord[], lasso: Position[]) =>
    findPathsInLasso(createTestEditor({ paths }).document, toPoints(lasso), isLayerEditable).map(
        (path) => path.id,
    );

const createLine = (id: string, y: number, z: number) =>
    createTestPath({ id, z }, [
        [120, y],
        [180, y],
    ]);

test.each([0.1, 1, 32])('a stroke is a 44-point target at zoom %d', (zoom) => {
    const paths = [createTestPath()];

    expect(findIdAt(paths, [150, 102 + 21 / zoom], zoom)).toBe('path');
    expect(findIdAt(paths, [150, 102 + 23 / zoom], zoom)).toBeUndefined();
});

test('the topmost stroke under the point wins', () => {
    expect(findIdAt([createLine('top', 151, 2), createLine('bottom', 150, 1)], [150, 150])).toBe(
        'top',
    );
});

test('the nearest stroke wins when none is under the point', () => {
    expect(findIdAt([createLine('far', 165, 2), createLine('near', 140, 1)], [150, 150])).toBe(
        'near',
    );
});

test('a nearby stroke above an image wins over the image', () => {
    expect(findIdAt([createTestImage(), createLine('stroke', 160, 1)], [150, 150])).toBe('stroke');
});

test('a fill hides the strokes below it', () => {
    const paths = [createTestSquare({ fillColor: '#FF0000' }), createLine('stroke', 150, -1)];

    expect(findIdAt(paths, [150, 150])).toBe('square');
});

test('the inside of an unfilled shape is empty', () => {
    expect(findIdAt([createTestSquare()], [150, 150])).toBeUndefined();
});

test.each([
    [170, ['path']],
    [130, []],
])('a lasso that ends at x = %i takes a path only when it holds most of it', (x, expectedIds) => {
    expect(
        findIdsInLasso(
            [createTestPath()],
            [
                [0, 0],
                [x, 0],
                [x, 200],
                [0, 200],
            ],
        ),
    ).toEqual(expectedIds);
});

test('a concave lasso leaves out what lies in its notch', () => {
    const paths = [
        createTestPath({ id: 'notch' }, [[150, 50]]),
        createTestPath({ id: 'arm' }, [[50, 50]]),
    ];
    const lasso: Position[] = [
        [0, 0],
        [100, 0],
        [100, 100],
        [200, 100],
        [200, 0],
        [300, 0],
        [300, 200],
        [0, 200],
    ];

    expect(findIdsInLasso(paths, lasso)).toEqual(['arm']);
});
