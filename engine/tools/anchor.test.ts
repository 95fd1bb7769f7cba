import { MAX_ANCHOR_COUNT } from '@/engine/constants';
import type { PathRecord } from '@/engine/document/types';
import { packAnchors, unpackAnchors } from '@/engine/geometry/packing';
import { getAnchorPositions, toPosition } from '@/engine/testing/curves';
import {
    createTestImage,
    createTestPath,
    createTestSquare,
    type Position,
} from '@/engine/testing/paths';
import { createTestEditor } from '@/engine/testing/testEditor';

/** Its middle anchor, at (300, 100), is smooth, with a short in handle and a long out handle. */
const ARCH = createTestPath({
    anchors: packAnchors([
        { x: 100, y: 300, inX: 0, inY: 0, outX: 0, outY: 0 },
        { x: 300, y: 100, inX: -10, inY: 0, outX: 80, outY: 0 },
        { x: 500, y: 300, inX: 0, inY: 0, outX: 0, outY: 0 },
    ]),
});

/** Opens `path` for editing, and selects the anchor at `anchorIndex`. */
const editPath = (path: PathRecord, anchorIndex = 0, zoom = 1) => {
    const testEditor = createTestEditor({ paths: [path], tool: 'anchor', zoom });
    testEditor.tapAt(...getAnchorPositions(path)[anchorIndex]);
    testEditor.tapAt(...getAnchorPositions(path)[anchorIndex]);
    return {
        ...testEditor,
        getAnchors: () => unpackAnchors(testEditor.getPaths()[0].anchors),
        getPositions: () => getAnchorPositions(testEditor.getPaths()[0]),
    };
};

test('the overlay shows the anchors of a tapped path', () => {
    const { editor } = editPath(ARCH, 1);

    expect(editor.overlay.getState().anchors).toEqual([
        { point: { x: 100, y: 300 }, isSelected: false, isSmooth: false },
        { point: { x: 300, y: 100 }, isSelected: true, isSmooth: true },
        { point: { x: 500, y: 300 }, isSelected: false, isSmooth: false },
    ]);
});

test.each([0.5, 1, 25])(
    'at zoom %d an anchor follows a drag that starts 20 points beside it',
    (zoom) => {
        const { dragBetween, getPositions } = editPath(createTestPath(), 0, zoom);

        dragBetween([200, 100 + 20 / zoom], [260, 150 + 20 / zoom]);

        expect(getPositions()[1]).toEqual([260, 150]);
    },
);

test('an anchor of a turned and scaled path follows the pointer', () => {
    const { dragBetween, getPositions } = editPath(
        createTestSquare({ transform: [0, 2, -2, 0, 400, 100] }),
    );

    dragBetween([400, 300], [450, 330]);

    expect(getPositions()[1]).toEqual([450, 330]);
});

test('an anchor stops at the edge of the canvas', () => {
    const { dragBetween, getPositions } = editPath(createTestPath());

    dragBetween([100, 100], [-70, 40]);

    expect(getPositions()[0]).toEqual([0, 40]);
});

test('the opposite handle of a smooth anchor turns with the dragged one', () => {
    const { dragBetween, getAnchors } = editPath(ARCH, 1);

    dragBetween([380, 100], [300, 220]);

    expect(getAnchors()[1]).toEqual({ x: 300, y: 100, inX: 0, inY: -10, outX: 0, outY: 120 });
});

test('a short handle is shown 44 points from its anchor', () => {
    const { editor } = editPath(ARCH, 1);

    expect(toPosition(editor.overlay.getState().anchorHandles[0].point)).toEqual([256, 100]);
});

test('a short handle grows by the distance that its marker is dragged', () => {
    const { dragBetween, getAnchors } = editPath(ARCH, 1);

    dragBetween([256, 100], [226, 100]);

    expect(getAnchors()[1].inX).toBe(-40);
});

test('a tap on the edited curve adds an anchor there', () => {
    const { tapAt, getPositions } = editPath(createTestSquare());

    tapAt(95, 140);

    expect(getPositions()[4]).toEqual([100, 140]);
});

test('addAnchor halves the segment beside the selected anchor', () => {
    const { editor, getPositions } = editPath(createTestPath(), 1);

    editor.addAnchor();

    expect(getPositions().map(([x]) => x)).toEqual([100, 150, 200]);
});

test('a path at the anchor limit takes no more anchors', () => {
    const positions = Array.from({ length: MAX_ANCHOR_COUNT }, (_, index): Position => [
        index * 40,
        100,
    ]);
    const { editor, changeSets, refusals } = editPath(createTestPath({}, positions));

    editor.addAnchor();

    expect([changeSets, refusals]).toEqual([[], ['anchor_limit']]);
});

test('deleteAnchor joins the neighbours', () => {
    const { editor, getPositions } = editPath(ARCH, 1);

    editor.deleteAnchor();

    expect(getPositions().map(([x]) => x)).toEqual([100, 500]);
});

test('deleting the only anchor deletes the path', () => {
    const { editor, getPaths } = editPath(createTestPath({}, [[50, 50]]));

    editor.deleteAnchor();

    expect(getPaths()).toEqual([]);
});

test('a corner becomes smooth', () => {
    const { editor } = editPath(createTestSquare());

    editor.setAnchorSmooth(true);

    expect(editor.state.getState().selectedAnchor).toEqual({ index: 0, isSmooth: true });
});

test('a smooth anchor becomes a corner without handles', () => {
    const { editor, getAnchors } = editPath(ARCH, 1);

    editor.setAnchorSmooth(false);

    expect(getAnchors()[1]).toEqual({ x: 300, y: 100, inX: 0, inY: 0, outX: 0, outY: 0 });
});

test('an anchor that another participant removes is no longer selected', () => {
    const { editor, document } = editPath(ARCH, 2);

    document.applyEdits([{ type: 'update', path: createTestPath() }]);

    expect(editor.state.getState().selectedAnchor).toBeNull();
});

test('an image is refused', () => {
    const { tapAt, getSelectedIds, refusals } = createTestEditor({
        paths: [createTestImage()],
        tool: 'anchor',
    });

    tapAt(150, 150);

    expect([getSelectedIds(), refusals]).toEqual([[], ['image_has_no_anchors']]);
});
