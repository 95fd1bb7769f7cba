import * as fc from 'fast-check';

import { createDocument } from '@/engine/document/document';
import type { PathProperties } from '@/engine/document/paths';
import type { Edit, LayerProperties, ReadonlyDocument } from '@/engine/document/types';
import { PROPERTY_OPTIONS } from '@/engine/testing/arbitraries';
import {
    createTestImage,
    createTestPath,
    createTestSquare,
    TEST_LAYERS,
} from '@/engine/testing/paths';
import { createTimelinePlayer } from '@/engine/timeline/player';

const addPath = (id: string): Edit => ({ type: 'add', path: createTestPath({ id }) });
const deletePath = (pathId: string): Edit => ({ type: 'delete', pathId });
const updatePath = (properties: Partial<PathProperties>): Edit => ({
    type: 'update',
    path: createTestPath(properties),
});
const updateLayer = (properties: LayerProperties): Edit => ({
    type: 'updateLayer',
    layerId: 'layer-1',
    properties,
});
const REVERSE_LAYERS: Edit = {
    type: 'reorderLayers',
    layerIds: TEST_LAYERS.map(({ id }) => id).reverse(),
};

const createOperation = (edit: Edit, changeSetId: string, username = 'ada') => ({
    edit,
    changeSetId,
    userId: username,
    username,
    serverTime: '2026-01-01T00:00:00Z',
});

const createPlayer = (gestures: Edit[][]) => {
    const player = createTimelinePlayer(TEST_LAYERS);
    gestures.forEach((edits, index) =>
        player.appendOperations(edits.map((edit) => createOperation(edit, `gesture-${index}`))),
    );
    return player;
};

const createLongPlayer = () =>
    createPlayer(Array.from({ length: 1000 }, (_, index) => [addPath(`path-${index}`)]));

const getSnapshot = (document: ReadonlyDocument) => [
    document.getLayers(),
    document.sortPaths([...document.getPaths()]),
];

test('after any seeks the document equals a replay from the start', async () => {
    const pathId = fc.constantFrom('a', 'b', 'c');
    const edit = fc.oneof(
        pathId.map(addPath),
        pathId.map(deletePath),
        fc.record({ id: pathId, z: fc.nat() }).map(updatePath),
        fc.record({ visible: fc.boolean() }).map(updateLayer),
        fc.constant(REVERSE_LAYERS),
    );
    await fc.assert(
        fc.property(
            fc.array(fc.array(edit, { minLength: 1, maxLength: 3 })),
            fc.array(fc.nat(10)),
            (gestures, positions) => {
                const player = createPlayer(gestures);
                positions.forEach((position) => {
                    const expectedDocument = createDocument(TEST_LAYERS);
                    expectedDocument.applyEdits(gestures.slice(0, position).flat());

                    player.seekPosition(position);

                    expect(getSnapshot(player.document)).toEqual(getSnapshot(expectedDocument));
                });
            },
        ),
        PROPERTY_OPTIONS,
    );
});

test('a seek changes only the paths of the rows that it passes', () => {
    const player = createLongPlayer();
    player.seekPosition(900);
    const listener = jest.fn();
    player.document.subscribe(listener);

    player.seekPosition(897);

    expect(listener.mock.calls).toMatchObject([[{ paths: { length: 3 } }]]);
});

test('a limited seek completes after several calls', () => {
    const player = createLongPlayer();

    const steps = [1, 2, 3].map(() => [
        player.seekPosition(1000, 400),
        player.document.getPathCount(),
    ]);

    expect(steps).toEqual([
        [false, 400],
        [false, 800],
        [true, 1000],
    ]);
});

test('a gesture that spans pages and is interleaved with another has one row', () => {
    const player = createTimelinePlayer(TEST_LAYERS);

    player.appendOperations([
        createOperation(addPath('fragment'), 'split'),
        createOperation(addPath('other'), 'stroke', 'bo'),
    ]);
    player.appendOperations([createOperation(deletePath('path'), 'split')]);

    expect(player.getRowCount()).toBe(2);
    expect([0, 1].map(player.getRow)).toMatchObject([
        { username: 'ada', action: 'erased' },
        { username: 'bo', action: 'drew' },
    ]);
});

test('reusing the change set id of another user does not hide an edit in their row', () => {
    const player = createTimelinePlayer(TEST_LAYERS);

    player.appendOperations([
        createOperation(addPath('path'), 'same'),
        createOperation(deletePath('path'), 'same', 'bo'),
    ]);

    expect(player.getRow(1)).toMatchObject({ username: 'bo', action: 'erased' });
});

test('adding a deleted path again is named restored', () => {
    expect(
        createPlayer([[addPath('path')], [deletePath('path')], [addPath('path')]]).getRow(2).action,
    ).toBe('restored');
});

test.each<[string, Edit]>([
    ['drew', addPath('other')],
    ['added_shape', { type: 'add', path: createTestSquare() }],
    ['added_image', { type: 'add', path: createTestImage() }],
    ['erased', deletePath('path')],
    ['moved', updatePath({ transform: [1, 0, 0, 1, 5, 5] })],
    ['resized', updatePath({ transform: [2, 0, 0, 2, 5, 5] })],
    ['rotated', updatePath({ transform: [0, 1, -1, 0, 500, 0] })],
    ['reshaped', updatePath({ anchors: createTestSquare().anchors })],
    ['recolored', updatePath({ strokeColor: '#FF0000' })],
    ['restyled', updatePath({ strokeWidth: 9 })],
    ['restacked', updatePath({ z: 4 })],
    ['moved_to_layer', updatePath({ layerId: 'layer-2', z: 4 })],
    ['edited', updatePath({})],
    ['hid_layer', updateLayer({ visible: false })],
    ['locked_layer', updateLayer({ locked: true })],
    ['renamed_layer', updateLayer({ name: 'Sky' })],
    ['reordered_layers', REVERSE_LAYERS],
])('a gesture is named %s', (action, edit) => {
    expect(createPlayer([[addPath('path')], [edit]]).getRow(1).action).toBe(action);
});
