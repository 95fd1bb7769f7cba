import { MAX_PATH_COUNT } from '@/engine/constants';
import { createDocument } from '@/engine/document/document';
import { EMPTY_OVERLAY } from '@/engine/editor/state';
import type { ToolName } from '@/engine/editor/types';
import { createTestPath, TEST_LAYERS, type Position } from '@/engine/testing/paths';
import { createTestEditor } from '@/engine/testing/testEditor';

const GESTURE: Position[] = [
    [150, 50],
    [150, 100],
    [170, 150],
];
const EDITING_TOOLS: ToolName[] = ['pen', 'eraser', 'select', 'anchor', 'shape'];

test.each<ToolName>([...EDITING_TOOLS, 'eyedropper'])(
    'a cancelled %s gesture changes no state',
    (tool) => {
        const { editor, pressPointer, sendEvent, changeSets } = createTestEditor({
            paths: [createTestPath()],
            tool,
        });
        const initialState = editor.state.getState();
        pressPointer(GESTURE);

        editor.handleToolEvent({ type: 'cancel' });
        sendEvent('up', [150, 100]);

        expect([changeSets, editor.state.getState(), editor.overlay.getState()]).toEqual([
            [],
            initialState,
            EMPTY_OVERLAY,
        ]);
    },
);

test('a change of tool cancels the gesture', () => {
    const { editor, pressPointer, sendEvent, changeSets } = createTestEditor();
    pressPointer(GESTURE);

    editor.setTool('eraser');
    sendEvent('up', [150, 100]);

    expect(changeSets).toEqual([]);
});

describe.each(['pen', 'shape'] as const)('the %s tool', (tool) => {
    test('is refused on a locked layer', () => {
        const { editor, dragPointer, getPaths, refusals } = createTestEditor({ tool });
        editor.setLayerLocked('layer-1', true);

        dragPointer(GESTURE);

        expect([getPaths(), refusals]).toEqual([[], ['layer_locked']]);
    });

    test('is refused on a hidden layer', () => {
        const { editor, dragPointer, getPaths, refusals } = createTestEditor({ tool });
        editor.setLayerVisible('layer-1', false);

        dragPointer(GESTURE);

        expect([getPaths(), refusals]).toEqual([[], ['layer_hidden']]);
    });
});

test('a refused touch that becomes a pinch reports nothing', () => {
    const { editor, pressPointer, refusals } = createTestEditor();
    editor.setLayerLocked('layer-1', true);

    pressPointer(GESTURE);
    editor.handleToolEvent({ type: 'cancel' });

    expect(refusals).toEqual([]);
});

describe('a read-only editor', () => {
    test.each(EDITING_TOOLS)('refuses the %s tool', (tool) => {
        const { editor, dragPointer, changeSets, refusals } = createTestEditor({
            paths: [createTestPath()],
            tool,
        });
        editor.setReadOnly(true);

        dragPointer(GESTURE);

        expect([changeSets, refusals]).toEqual([[], ['read_only']]);
    });

    test('refuses undo and keeps the step', () => {
        const { editor, dragPointer, getPaths } = createTestEditor();
        dragPointer(GESTURE);
        editor.setReadOnly(true);

        editor.undoEdit();

        expect([getPaths().length, editor.state.getState().canUndo]).toEqual([1, true]);
    });

    test('still commits the stroke that was under way, for the offline copy', () => {
        const { editor, pressPointer, sendEvent, changeSets } = createTestEditor();
        pressPointer(GESTURE);

        editor.setReadOnly(true);
        sendEvent('up', [170, 150]);

        expect(changeSets).toHaveLength(1);
    });
});

describe('at the path limit', () => {
    const createFullEditor = (tool: ToolName) =>
        createTestEditor({
            document: { ...createDocument(TEST_LAYERS), getPathCount: () => MAX_PATH_COUNT },
            paths: [createTestPath()],
            tool,
        });

    test.each(['pen', 'shape', 'eraser'] as const)(
        'a new path from the %s tool is refused',
        (tool) => {
            const { dragPointer, changeSets, refusals } = createFullEditor(tool);

            dragPointer(GESTURE);

            expect([changeSets, refusals]).toEqual([[], ['path_limit']]);
        },
    );

    test('whole paths can be erased', () => {
        const { editor, dragPointer, getPaths } = createFullEditor('eraser');
        editor.setToolOptions({ eraserMode: 'whole' });

        dragPointer(GESTURE);

        expect(getPaths()).toEqual([]);
    });
});

test('setStyle brings values into the ranges and the notation of the server', () => {
    const { editor } = createTestEditor();

    editor.setStyle({
        strokeColor: '#1a2b3c',
        fillColor: '#abcdef',
        strokeWidth: 900,
        opacity: 0.30000001,
    });

    expect(editor.state.getState().style).toEqual({
        strokeColor: '#1A2B3C',
        fillColor: '#ABCDEF',
        strokeWidth: 64,
        opacity: 0.3,
    });
});

test('a drawing with content opens on its topmost layer in use', () => {
    const paths = [createTestPath(), createTestPath({ id: 'top', layerId: 'layer-3' })];

    expect(createTestEditor({ paths }).editor.state.getState().activeLayerId).toBe('layer-3');
});

test('an empty drawing opens on its lowest editable layer', () => {
    const document = createDocument(
        TEST_LAYERS.map((layer) => ({ ...layer, locked: layer.index < 2 })),
    );

    expect(createTestEditor({ document }).editor.state.getState().activeLayerId).toBe('layer-3');
});

test('one selected path carries over to the anchor tool', () => {
    const { editor, tapAt } = createTestEditor({ paths: [createTestPath()], tool: 'select' });
    tapAt(150, 100);

    editor.setTool('anchor');

    expect(editor.overlay.getState()).toMatchObject({ anchors: { length: 2 }, selectionBox: null });
});

test('a remote edit outside the selection notifies no subscriber', () => {
    const { editor, document, tapAt } = createTestEditor({
        paths: [createTestPath()],
        tool: 'select',
    });
    tapAt(150, 100);
    const listener = jest.fn();
    editor.state.subscribe(listener);
    editor.overlay.subscribe(listener);

    document.applyEdits([{ type: 'add', path: createTestPath({ id: 'remote' }) }]);

    expect(listener).not.toHaveBeenCalled();
});
