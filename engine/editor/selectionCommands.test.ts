import type { PathRecord } from '@/engine/document/types';
import { traceEllipse } from '@/engine/testing/curves';
import { createTestImage, createTestPath } from '@/engine/testing/paths';
import { createTestEditor } from '@/engine/testing/testEditor';

const LOWER = createTestPath({ id: 'lower', z: 1, strokeColor: '#111111' });
const UNSELECTED = createTestPath({ id: 'unselected', z: 2 }, [[900, 900]]);
const UPPER = createTestPath({ id: 'upper', z: 3, strokeColor: '#333333' });

const createSelection = (paths: PathRecord[] = [LOWER, UNSELECTED, UPPER]) => {
    const testEditor = createTestEditor({ paths, tool: 'select' });
    testEditor.dragPointer(traceEllipse([150, 150], [140, 140], 12));
    return { ...testEditor, getIds: () => testEditor.getPaths().map((path) => path.id) };
};

test('deleteSelection deletes only the selected paths', () => {
    const { editor, getIds } = createSelection();

    editor.deleteSelection();

    expect(getIds()).toEqual(['unselected']);
});

test('copySelection adds offset copies on top, in their order', () => {
    const { editor, getPaths } = createSelection();
    const transform = [1, 0, 0, 1, 16, 16];

    editor.copySelection();

    expect(getPaths().slice(3)).toMatchObject([
        { strokeColor: '#111111', transform },
        { strokeColor: '#333333', transform },
    ]);
});

test('copySelection selects the copies', () => {
    const { editor, getIds, getSelectedIds } = createSelection();

    editor.copySelection();

    expect(getSelectedIds()).toEqual(getIds().slice(3).sort());
});

test('styleSelection changes only the given property', () => {
    const { editor, getPaths } = createSelection();

    editor.styleSelection({ opacity: 0.5 });

    expect(getPaths()).toEqual([
        { ...LOWER, opacity: 0.5 },
        UNSELECTED,
        { ...UPPER, opacity: 0.5 },
    ]);
});

test('styleSelection commits nothing when no value changes', () => {
    const { editor, changeSets } = createSelection();

    editor.styleSelection({ opacity: 1 });

    expect(changeSets).toEqual([]);
});

test('an image takes only the opacity of a style', () => {
    const { editor, getPaths } = createSelection([createTestImage()]);

    editor.styleSelection({ opacity: 0.5, fillColor: '#FF0000', strokeWidth: 30 });

    expect(getPaths()).toEqual([createTestImage({ opacity: 0.5 })]);
});

test('bringSelectionToFront keeps the order within the selection', () => {
    const { editor, getIds } = createSelection();

    editor.bringSelectionToFront();

    expect(getIds()).toEqual(['unselected', 'lower', 'upper']);
});

test('sendSelectionToBack keeps the order within the selection', () => {
    const { editor, getIds } = createSelection();

    editor.sendSelectionToBack();

    expect(getIds()).toEqual(['lower', 'upper', 'unselected']);
});

test('moveSelectionToLayer puts the paths on top of that layer', () => {
    const { editor, getIds } = createSelection([
        LOWER,
        { ...UNSELECTED, layerId: 'layer-2' },
        UPPER,
    ]);

    editor.moveSelectionToLayer('layer-2');

    expect(getIds()).toEqual(['unselected', 'lower', 'upper']);
});

test('moveSelectionToLayer refuses a locked layer', () => {
    const { editor, getPaths, refusals } = createSelection([LOWER]);
    editor.setLayerLocked('layer-2', true);

    editor.moveSelectionToLayer('layer-2');

    expect([getPaths(), refusals]).toEqual([[LOWER], ['layer_locked']]);
});
