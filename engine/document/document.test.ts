import * as fc from 'fast-check';

import { createDocument } from '@/engine/document/document';
import type { Edit, PathRecord } from '@/engine/document/types';
import { intersectsBounds } from '@/engine/geometry/bounds';
import { PROPERTY_OPTIONS } from '@/engine/testing/arbitraries';
import { createTestPath, TEST_LAYERS } from '@/engine/testing/paths';

const createDocumentWith = (...paths: PathRecord[]) => {
    const document = createDocument(TEST_LAYERS);
    document.loadPaths(paths);
    return document;
};

const getIds = (paths: PathRecord[]) => paths.map((path) => path.id);

const hideLayer = (layerId: string): Edit => ({
    type: 'updateLayer',
    layerId,
    properties: { visible: false },
});

test('a change holds the first and the last record of a path that is edited twice', () => {
    const [first, second, third] = [1, 2, 3].map((z) => createTestPath({ z }));

    const change = createDocumentWith(first).applyEdits([
        { type: 'update', path: second },
        { type: 'update', path: third },
    ]);

    expect(change).toEqual({ paths: [{ before: first, after: third }], layers: null });
});

test('an update restores a deleted path', () => {
    const path = createTestPath();
    const document = createDocumentWith(path);
    document.applyEdits([{ type: 'delete', pathId: path.id }]);

    document.applyEdits([{ type: 'update', path }]);

    expect(document.getPath(path.id)).toBe(path);
});

test('subscribers are notified once per list of edits', () => {
    const document = createDocumentWith();
    const listener = jest.fn();
    document.subscribe(listener);

    document.applyEdits([{ type: 'add', path: createTestPath() }, hideLayer('layer-2')]);

    expect(listener).toHaveBeenCalledTimes(1);
});

test('deleting a missing path notifies nobody', () => {
    const document = createDocumentWith();
    const listener = jest.fn();
    document.subscribe(listener);

    document.applyEdits([{ type: 'delete', pathId: 'missing' }]);

    expect(listener).not.toHaveBeenCalled();
});

test('paths sort by layer index, z and id', () => {
    const paths = [
        createTestPath({ id: 'a', layerId: 'layer-2', z: -5 }),
        createTestPath({ id: 'd', z: 1 }),
        createTestPath({ id: 'b', z: 2 }),
        createTestPath({ id: 'c', z: 1 }),
    ];

    expect(getIds(createDocumentWith().sortPaths(paths))).toEqual(['c', 'd', 'b', 'a']);
});

test('content bounds leave out hidden layers', () => {
    const visiblePath = createTestPath();
    const document = createDocumentWith(
        visiblePath,
        createTestPath({ id: 'far', layerId: 'layer-2' }, [[900, 900]]),
    );

    document.applyEdits([hideLayer('layer-2')]);

    expect(document.getContentBounds()).toEqual(visiblePath.bounds);
});

test('content bounds are null after the last path is deleted', () => {
    const document = createDocumentWith(createTestPath());

    document.applyEdits([{ type: 'delete', pathId: 'path' }]);

    expect(document.getContentBounds()).toBeNull();
});

test('a path on a hidden layer is not a visible path', () => {
    const path = createTestPath();
    const document = createDocumentWith(path);
    expect(document.hasVisiblePath(path.bounds)).toBe(true);

    document.applyEdits([hideLayer('layer-1')]);

    expect(document.hasVisiblePath(path.bounds)).toBe(false);
});

test('the z range covers loaded paths and announced ones', () => {
    const document = createDocumentWith(createTestPath({ z: -3 }));

    document.extendZRange('layer-1', { min: 1, max: 9 });

    expect(document.getZRange('layer-1')).toEqual({ min: -3, max: 9 });
});

test('a search equals a scan after any small and large batches of edits', async () => {
    const pathId = fc.nat(150).map(String);
    const edit = fc.oneof(
        { weight: 1, arbitrary: pathId.map((id): Edit => ({ type: 'delete', pathId: id })) },
        {
            weight: 4,
            arbitrary: fc
                .tuple(pathId, fc.constantFrom('layer-1', 'layer-2'), fc.nat(999), fc.nat(999))
                .map(([id, layerId, x, y]): Edit => ({
                    type: 'update',
                    path: createTestPath({ id, layerId }, [[x, y]]),
                })),
        },
    );
    const bounds = { minX: 0, minY: 0, maxX: 600, maxY: 600 };
    await fc.assert(
        fc.property(fc.array(fc.array(edit, { maxLength: 100, size: 'max' })), (batches) => {
            const document = createDocumentWith();
            batches.forEach((edits) => document.applyEdits(edits));

            const expectedPaths = [...document.getPaths()].filter((path) =>
                intersectsBounds(path.bounds, bounds),
            );
            expect(getIds(document.searchPaths(bounds)).sort()).toEqual(
                getIds(expectedPaths).sort(),
            );
        }),
        PROPERTY_OPTIONS,
    );
});
