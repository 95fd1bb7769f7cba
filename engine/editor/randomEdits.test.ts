import * as fc from 'fast-check';

import { CANVAS_BOUNDS } from '@/engine/constants';
import { transformPath } from '@/engine/document/transformPaths';
import { placeImage } from '@/engine/editor/images';
import { containsPoint, expandBounds } from '@/engine/geometry/bounds';
import { createTranslation } from '@/engine/geometry/transform';
import type { Point } from '@/engine/geometry/types';
import { arbitraryPath, PROPERTY_OPTIONS } from '@/engine/testing/arbitraries';
import { getAnchorPositions, toPoints, toPosition, traceEllipse } from '@/engine/testing/curves';
import { TEST_LAYERS, type Position } from '@/engine/testing/paths';
import { createTestEditor, type TestEditor } from '@/engine/testing/testEditor';

/** `pickItem` makes every choice of an action from one random number. */
type ActionInput = TestEditor & {
    trail: Position[];
    pickItem: <Item>(items: readonly Item[]) => Item;
};

const selectAll = ({ editor, dragPointer }: ActionInput) => {
    editor.setTool('select');
    editor.clearSelection();
    dragPointer(traceEllipse([0, 0], [200_000, 200_000], 8));
};

const selectAnchor = ({ editor, getPaths, tapAt, pickItem }: ActionInput) => {
    editor.setTool('anchor');
    editor.clearSelection();
    tapAt(...(pickItem(getPaths().flatMap(getAnchorPositions)) ?? [0, 0]));
    const marker = pickItem(editor.overlay.getState().anchors);
    if (marker) tapAt(...toPosition(marker.point));
};

const dragMarker = (
    { dragPointer, pickItem, trail }: ActionInput,
    markers: readonly { point: Point }[] = [],
) => {
    if (markers.length > 0) dragPointer([toPosition(pickItem(markers).point), ...trail]);
};

/** Each action commits at most one change set. */
const ACTIONS: Record<string, (input: ActionInput) => void> = {
    dragTool: ({ editor, dragPointer, trail, pickItem }) => {
        editor.setTool(pickItem(['pen', 'shape', 'eraser', 'eraser', 'select'] as const));
        editor.setToolOptions({
            shapeKind: pickItem(['line', 'arrow', 'rectangle', 'ellipse'] as const),
            eraserMode: pickItem(['split', 'split', 'whole'] as const),
        });
        dragPointer(trail);
    },
    transformSelection: (input) => {
        selectAll(input);
        dragMarker(input, input.editor.overlay.getState().selectionBox?.handles);
    },
    runSelectionCommand: (input) => {
        const { editor, pickItem } = input;
        selectAll(input);
        pickItem([
            editor.copySelection,
            editor.deleteSelection,
            editor.bringSelectionToFront,
            editor.sendSelectionToBack,
            () => input.dragPointer([[300, 300], ...input.trail]),
            () => editor.moveSelectionToLayer(pickItem(TEST_LAYERS).id),
            () =>
                editor.styleSelection(
                    pickItem([{ strokeWidth: 40 }, { opacity: 0.5 }, { fillColor: '#FF0000' }]),
                ),
        ])();
    },
    dragAnchor: (input) => {
        selectAnchor(input);
        const { anchors, anchorHandles } = input.editor.overlay.getState();
        dragMarker(input, [...anchors, ...anchorHandles]);
    },
    runAnchorCommand: (input) => {
        const { editor, pickItem } = input;
        selectAnchor(input);
        pickItem([
            editor.addAnchor,
            editor.deleteAnchor,
            () => editor.setAnchorSmooth(pickItem([true, false])),
        ])();
    },
    runLayerCommand: ({ editor, document, pickItem }) => {
        const { id, visible, locked } = pickItem(document.getLayers());
        pickItem([
            () => editor.setLayerVisible(id, !visible),
            () => editor.setLayerLocked(id, !locked),
            () => editor.renameLayer(id, 'Renamed'),
            () => editor.moveLayer(id, pickItem([0, 2, 4])),
        ])();
    },
    addImage: ({ editor, trail }) => {
        const size = { imageW: 300, imageH: 200 };
        const viewport = {
            center: toPoints(trail)[0],
            zoom: 1,
            rotationDeg: 20,
            width: 390,
            height: 844,
        };
        editor.addImage({ ...size, imageUrl: 'photo.png', transform: placeImage(size, viewport) });
    },
};

/** The drawing is near a corner, and gestures reach beyond the edges of the canvas. */
const coordinate = fc.integer({ min: -200, max: 600 });

const arbitrarySession = fc.record({
    paths: fc.array(
        arbitraryPath.map((path) => transformPath(path, createTranslation(-700, -700))),
        { minLength: 1, maxLength: 4 },
    ),
    zoom: fc.constantFrom(0.1, 1, 8),
    rotationDeg: fc.constantFrom(0, 37, 270),
    steps: fc.array(
        fc.record({
            action: fc.constantFrom(...Object.keys(ACTIONS)),
            choice: fc.noBias(fc.nat()),
            trail: fc.array(fc.tuple(coordinate, coordinate), { minLength: 1, maxLength: 5 }),
        }),
        { minLength: 5, maxLength: 15 },
    ),
});

const getSnapshot = ({ document, getPaths }: TestEditor) => ({
    layers: document.getLayers(),
    paths: getPaths(),
});

/** `snapshots` holds the document at the start and after each change set. */
const assertForRandomEdits = (check: (testEditor: TestEditor, snapshots: unknown[]) => void) =>
    fc.assert(
        fc.property(arbitrarySession, ({ steps, ...options }) => {
            const testEditor = createTestEditor(options);
            const snapshots = [getSnapshot(testEditor)];
            steps.forEach(({ action, choice, trail }) => {
                ACTIONS[action]({
                    ...testEditor,
                    trail,
                    pickItem: (items) => items[choice % items.length],
                });
                snapshots[testEditor.changeSets.length] = getSnapshot(testEditor);
            });
            check(testEditor, snapshots);
        }),
        PROPERTY_OPTIONS,
    );

test('each undo restores the document as it was before an edit', async () => {
    await assertForRandomEdits((testEditor, snapshots) =>
        snapshots.reverse().forEach((snapshot) => {
            expect(getSnapshot(testEditor)).toEqual(snapshot);
            testEditor.editor.undoEdit();
        }),
    );
});

test('each redo restores the document as it was after an edit', async () => {
    await assertForRandomEdits((testEditor, snapshots) => {
        snapshots.forEach(() => testEditor.editor.undoEdit());
        snapshots.forEach((snapshot) => {
            expect(getSnapshot(testEditor)).toEqual(snapshot);
            testEditor.editor.redoEdit();
        });
    });
});

test('every committed anchor is inside the canvas', async () => {
    await assertForRandomEdits(({ changeSets }) => {
        const positions = changeSets.flatMap(({ edits }) =>
            edits.flatMap((edit) => ('path' in edit ? getAnchorPositions(edit.path) : [])),
        );
        expect(
            toPoints(positions).filter(
                (point) => !containsPoint(expandBounds(CANVAS_BOUNDS, 0.25), point),
            ),
        ).toEqual([]);
    });
});

test('adds precede deletes in every change set, those of undo included', async () => {
    await assertForRandomEdits(({ editor, changeSets }, snapshots) => {
        snapshots.forEach(() => editor.undoEdit());
        changeSets.forEach(({ edits }) =>
            expect(edits.map((edit) => edit.type).join()).not.toMatch(/delete.*add/),
        );
    });
});
