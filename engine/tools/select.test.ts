import type { PathRecord } from '@/engine/document/types';
import type { SelectionHandle } from '@/engine/editor/types';
import { getDeterminant } from '@/engine/geometry/transform';
import { getAnchorPositions, toPosition, traceEllipse } from '@/engine/testing/curves';
import { createTestPath, createTestSquare, type Position } from '@/engine/testing/paths';
import { createTestEditor, type TestEditor } from '@/engine/testing/testEditor';

const LASSO = traceEllipse([150, 100], [300, 300], 24);

const createSelection = (paths: PathRecord[], view = {}) => {
    const testEditor = createTestEditor({ paths, tool: 'select', ...view });
    testEditor.dragPointer(LASSO);
    return testEditor;
};

/** Drags handle number `index` of `kind` by `offset`. */
const dragHandle = (
    { editor, dragBetween }: TestEditor,
    kind: SelectionHandle['kind'],
    index: number,
    offset: Position,
) => {
    const { x, y } = editor.overlay
        .getState()
        .selectionBox!.handles.filter((handle) => handle.kind === kind)[index].point;
    dragBetween([x, y], [x + offset[0], y + offset[1]]);
};

test('a tap selects a path', () => {
    const { tapAt, getSelectedIds } = createTestEditor({
        paths: [createTestPath()],
        tool: 'select',
    });

    tapAt(150, 110);

    expect(getSelectedIds()).toEqual(['path']);
});

test('a tap on empty canvas clears the selection', () => {
    const { editor, tapAt } = createSelection([createTestPath()]);

    tapAt(900, 900);

    expect([editor.state.getState().selection, editor.overlay.getState().selectionBox]).toEqual([
        null,
        null,
    ]);
});

test('a lasso selects across layers', () => {
    const paths = [
        createTestPath(),
        createTestSquare({ layerId: 'layer-5' }),
        createTestPath({ id: 'far' }, [[900, 900]]),
    ];

    expect(createSelection(paths).getSelectedIds()).toEqual(['path', 'square']);
});

test.each<[string, Position[]]>([
    ['tap', [[150, 100]]],
    ['lasso', LASSO],
])('a %s on a locked path is refused', (_, gesture) => {
    const { editor, dragPointer, getSelectedIds, refusals } = createTestEditor({
        paths: [createTestPath()],
        tool: 'select',
    });
    editor.setLayerLocked('layer-1', true);

    dragPointer(gesture);

    expect([getSelectedIds(), refusals]).toEqual([[], ['layer_locked']]);
});

test.each([0.5, 1, 32])('a selected dot can be dragged at zoom %d', (zoom) => {
    const { dragBetween, getPaths } = createSelection([createTestPath({}, [[150, 100]])], {
        zoom,
        rotationDeg: 30,
    });

    dragBetween([150, 100], [190, 130]);

    expect(getAnchorPositions(getPaths()[0])).toEqual([[190, 130]]);
});

test('a moved path is found at its new position', () => {
    const { editor, dragBetween, tapAt, getSelectedIds } = createSelection([createTestPath()]);
    dragBetween([150, 100], [650, 600]);
    editor.clearSelection();

    tapAt(650, 600);

    expect(getSelectedIds()).toEqual(['path']);
});

test('a move stops at the edge of the canvas as a whole', () => {
    const { dragBetween, getPaths } = createSelection([
        createTestPath(),
        createTestPath({ id: 'dot', z: 1 }, [[180, 160]]),
    ]);

    dragBetween([150, 130], [-500, 140]);

    expect(getPaths().flatMap(getAnchorPositions)).toEqual([
        [0, 110],
        [100, 110],
        [80, 170],
    ]);
});

test('a drag changes only the overlay until the release', () => {
    const path = createTestPath();
    const { editor, pressPointer, changeSets } = createSelection([path]);

    pressPointer([
        [150, 100],
        [170, 130],
    ]);

    expect([changeSets, editor.overlay.getState().drag]).toEqual([
        [],
        { paths: [path], transform: [1, 0, 0, 1, 20, 30] },
    ]);
});

test('a move keeps a colour that another participant set during the drag', () => {
    const { document, pressPointer, sendEvent, getPaths } = createSelection([createTestPath()]);
    pressPointer([
        [150, 100],
        [170, 130],
    ]);

    document.applyEdits([{ type: 'update', path: createTestPath({ strokeColor: '#00FF00' }) }]);
    sendEvent('up', [170, 130]);

    expect(getPaths()).toMatchObject([{ strokeColor: '#00FF00', transform: [1, 0, 0, 1, 20, 30] }]);
});

test('a corner handle scales about the opposite corner', () => {
    const testEditor = createSelection([createTestSquare()]);

    dragHandle(testEditor, 'scale', 2, [100, 100]);

    expect(testEditor.getPaths()).toMatchObject([
        { transform: [2, 0, 0, 2, 100, 100], strokeWidth: 4 },
    ]);
});

test('an edge handle stretches along one axis', () => {
    const testEditor = createSelection([createTestSquare()]);

    dragHandle(testEditor, 'stretch', 2, [50, 30]);

    expect(testEditor.getPaths()[0].transform).toEqual([1.5, 0, 0, 1, 100, 100]);
});

test('scaling past the opposite corner neither collapses nor mirrors', () => {
    const testEditor = createSelection([createTestSquare()]);

    dragHandle(testEditor, 'stretch', 2, [-150, 0]);

    expect(getDeterminant(testEditor.getPaths()[0].transform)).toBeCloseTo(0.04);
});

test('the rotate handle turns about the centre and snaps to a right angle', () => {
    const testEditor = createSelection([createTestSquare()]);

    dragHandle(testEditor, 'rotate', 0, [100, 102]);

    expect(testEditor.getPaths()[0].transform).toEqual([0, 1, -1, 0, 200, 100]);
});

test('the rotate handle is above the selection on a turned screen', () => {
    const { editor } = createSelection([createTestPath()]);

    editor.setView({ zoom: 2, rotationDeg: 90 });

    const handle = editor.overlay
        .getState()
        .selectionBox!.handles.find(({ kind }) => kind === 'rotate')!;
    expect(toPosition(handle.point)).toEqual([72, 100]);
});

test('a path that another participant deletes leaves the selection', () => {
    const { document, getSelectedIds } = createSelection([createTestPath(), createTestSquare()]);

    document.applyEdits([{ type: 'delete', pathId: 'path' }]);

    expect(getSelectedIds()).toEqual(['square']);
});

test('locking a layer removes its paths from the selection', () => {
    const { editor, getSelectedIds } = createSelection([
        createTestPath(),
        createTestSquare({ layerId: 'layer-2' }),
    ]);

    editor.setLayerLocked('layer-1', true);

    expect(getSelectedIds()).toEqual(['square']);
});
