import { getLayerIds } from '@/engine/document/layers';
import type { ToolName } from '@/engine/editor/types';
import { createTestPath } from '@/engine/testing/paths';
import { createTestEditor } from '@/engine/testing/testEditor';

const PATH = createTestPath();

/** Returns the editors of two participants who have both selected `PATH`. */
const createParticipants = (firstTool: ToolName = 'select') => {
    const first = createTestEditor({ paths: [PATH], tool: firstTool });
    const second = createTestEditor({ document: first.document, seed: 2, tool: 'select' });
    [first, second].forEach(({ tapAt }) => tapAt(150, 100));
    return [first, second];
};

test('30 undos after 20 interleaved strokes each leave the strokes of the other participant', () => {
    const first = createTestEditor();
    const second = createTestEditor({ document: first.document, seed: 2 });
    second.editor.setStyle({ strokeColor: '#0000FF' });
    for (let index = 0; index < 20; index++) {
        [first, second].forEach(({ dragBetween }) => dragBetween([index, 0], [index, 90]));
    }

    for (let index = 0; index < 30; index++) first.editor.undoEdit();

    expect(first.getPaths().map((path) => path.strokeColor)).toEqual(Array(20).fill('#0000FF'));
});

test('one undo makes five split paths whole and leaves no fragment', () => {
    const paths = [0, 1, 2, 3, 4].map((z) =>
        createTestPath({ id: `path-${z}`, z, transform: [1, 0, 0, 1, 0, z * 20] }),
    );
    const { editor, dragBetween, getPaths } = createTestEditor({ paths, tool: 'eraser' });
    dragBetween([150, 0], [150, 300]);
    expect(getPaths()).toHaveLength(10);

    editor.undoEdit();

    expect(getPaths()).toEqual(paths);
});

test('undoing a move keeps the colour that another participant set', () => {
    const [first, second] = createParticipants();
    first.dragBetween([150, 100], [300, 300]);
    second.editor.styleSelection({ strokeColor: '#0000FF' });

    first.editor.undoEdit();

    expect(first.getPaths()).toEqual([{ ...PATH, strokeColor: '#0000FF' }]);
});

test('undo skips a property that another participant has changed since', () => {
    const [first, second] = createParticipants();
    first.editor.styleSelection({ strokeColor: '#FF0000', opacity: 0.5 });
    second.editor.styleSelection({ strokeColor: '#0000FF' });

    first.editor.undoEdit();

    expect(first.getPaths()).toMatchObject([{ strokeColor: '#0000FF', opacity: 1 }]);
});

test('undoing a move does not restore a path that another participant deleted', () => {
    const [first, second] = createParticipants();
    first.dragBetween([150, 100], [300, 300]);
    second.editor.deleteSelection();

    first.editor.undoEdit();

    expect(first.getPaths()).toEqual([]);
});

test('undo skips old anchors that the move of another participant would put outside the canvas', () => {
    const [first, second] = createParticipants('anchor');
    first.dragBetween([100, 100], [400, 100]);
    second.dragBetween([300, 100], [0, 100]);

    first.editor.undoEdit();

    expect([first.changeSets.length, first.refusals]).toEqual([1, []]);
});

test('undo works on the equal record that comes back from the server', () => {
    const [{ editor, document, dragBetween, getPaths }] = createParticipants();
    dragBetween([150, 100], [300, 300]);
    document.loadPaths(JSON.parse(JSON.stringify(getPaths())));

    editor.undoEdit();

    expect(getPaths()).toEqual([PATH]);
});

test('undoing a layer lock keeps the name that another participant set', () => {
    const [first, second] = createParticipants();
    first.editor.setLayerLocked('layer-1', true);
    second.editor.renameLayer('layer-1', 'Sky');

    first.editor.undoEdit();

    expect(first.document.getLayers()[0]).toMatchObject({ name: 'Sky', locked: false });
});

test('undo keeps a layer order that another participant has changed since', () => {
    const [first, second] = createParticipants();
    first.editor.moveLayer('layer-1', 1);
    second.editor.moveLayer('layer-5', 0);
    const expectedIds = getLayerIds(first.document.getLayers());

    first.editor.undoEdit();

    expect(getLayerIds(first.document.getLayers())).toEqual(expectedIds);
});

test('a new edit clears the redo steps', () => {
    const { editor, tapAt } = createTestEditor();
    tapAt(10, 10);
    editor.undoEdit();
    expect(editor.state.getState()).toMatchObject({ canUndo: false, canRedo: true });

    tapAt(20, 20);

    expect(editor.state.getState()).toMatchObject({ canUndo: true, canRedo: false });
});

test('undo passes over an edit that the server rejected', () => {
    const { editor, document, tapAt, changeSets, getPaths } = createTestEditor();
    tapAt(10, 10);
    tapAt(20, 20);
    document.applyEdits([{ type: 'delete', pathId: getPaths()[1].id }]);
    editor.handleRejection(changeSets[1].id);

    editor.undoEdit();

    expect(getPaths()).toEqual([]);
});

test('an undo that the server rejected can be repeated', () => {
    const [{ editor, document, changeSets, getPaths }] = createParticipants();
    editor.deleteSelection();
    editor.undoEdit();
    document.applyEdits([{ type: 'delete', pathId: PATH.id }]);
    editor.handleRejection(changeSets[1].id);

    editor.undoEdit();

    expect(getPaths()).toEqual([PATH]);
});
