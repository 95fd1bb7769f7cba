import { MAX_ANCHOR_COUNT } from '@/engine/constants';
import { unpackAnchors } from '@/engine/geometry/packing';
import {
    getAnchorPositions,
    measureFitError,
    toPoints,
    traceEllipse,
} from '@/engine/testing/curves';
import { createTestPath, type Position } from '@/engine/testing/paths';
import { createTestEditor } from '@/engine/testing/testEditor';

const JITTERY_LINE: Position[] = [
    [100, 100],
    [150, 104],
    [200, 97],
    [300, 100],
];

const traceScribble = (zoom: number) =>
    Array.from({ length: 200 }, (_, index): Position => [
        50_000 + (index + 30 * Math.sin(index / 3)) / zoom,
        50_000 + (80 * Math.cos(index / 7)) / zoom,
    ]);

test('a stroke goes to the active layer in the current style, without a fill', () => {
    const { editor, dragPointer, getPaths } = createTestEditor();
    const style = { strokeColor: '#1A2B3C', strokeWidth: 12, opacity: 0.5 };
    editor.setActiveLayer('layer-3');
    editor.setStyle({ ...style, fillColor: '#FF0000' });

    dragPointer(JITTERY_LINE);

    expect(getPaths()).toMatchObject([
        { ...style, kind: 'stroke', layerId: 'layer-3', fillColor: null },
    ]);
});

test.each([0.005, 0.14, 1, 1.4, 32])(
    'every sample is within one screen point at zoom %d',
    (zoom) => {
        const { dragPointer, getPaths } = createTestEditor({ zoom });

        dragPointer(traceScribble(zoom));

        expect(
            measureFitError(toPoints(traceScribble(zoom)), getPaths(), zoom),
        ).toBeLessThanOrEqual(1);
    },
);

test('anchors drawn at zoom 1 have one decimal', () => {
    const { dragPointer, getPaths } = createTestEditor();

    dragPointer(traceScribble(1));

    expect(JSON.stringify(unpackAnchors(getPaths()[0].anchors))).not.toMatch(/\.\d\d/);
});

test('a tap makes a dot', () => {
    const { tapAt, getPaths } = createTestEditor();

    tapAt(120.5, 80);

    expect(getPaths().map(getAnchorPositions)).toEqual([[[120.5, 80]]]);
});

test('samples beyond the edge are clamped to the canvas', () => {
    const { dragBetween, getPaths } = createTestEditor();

    dragBetween([-50, 100], [100, 100_400]);

    expect(getAnchorPositions(getPaths()[0])).toEqual([
        [0, 100],
        [100, 100_000],
    ]);
});

test('a stroke continues in a new path at the anchor limit', () => {
    const { dragPointer, changeSets } = createTestEditor();

    dragPointer(Array.from({ length: 2_100 }, (_, index) => [index * 5, 100 + (index % 2) * 50]));

    const [first, second] = changeSets[0].edits.map((edit) =>
        'path' in edit ? getAnchorPositions(edit.path) : [],
    );
    expect([first.length, second.length]).toEqual([MAX_ANCHOR_COUNT, 101]);
    expect(second[0]).toEqual(first.at(-1));
});

test.each([7, 1e300])('a new stroke is above a path with z = %d', (z) => {
    const { tapAt, getPaths } = createTestEditor({ paths: [createTestPath({ z })] });

    tapAt(0, 0);

    expect(getPaths()[1].z).toBeGreaterThan(z);
});

test('the active stroke has the samples so far and the id of the path to come', () => {
    const { editor, pressPointer, sendEvent, getPaths } = createTestEditor();
    pressPointer(JITTERY_LINE);
    const { activeStroke } = editor.overlay.getState();

    sendEvent('up', [300, 100]);

    expect(activeStroke).toMatchObject({ pathId: getPaths()[0].id, points: JITTERY_LINE.flat() });
});

test('a stroke is kept when its layer is locked while it is drawn', () => {
    const { editor, pressPointer, sendEvent, getPaths } = createTestEditor();
    pressPointer(JITTERY_LINE);

    editor.setLayerLocked('layer-1', true);
    sendEvent('up', [300, 100]);

    expect(getPaths()).toHaveLength(1);
});

describe('holding at the end of a stroke', () => {
    const holdPointerAfter = (positions: Position[]) => {
        const testEditor = createTestEditor();
        testEditor.pressPointer(positions);
        testEditor.sendEvent('hold', positions[positions.length - 1]);
        return testEditor;
    };

    test('snaps it to a line', () => {
        const { sendEvent, getPaths } = holdPointerAfter(JITTERY_LINE);

        sendEvent('up', [302, 101]);

        expect(getAnchorPositions(getPaths()[0])).toEqual([
            [100, 100],
            [300, 100],
        ]);
    });

    test('previews the shape in place of the stroke', () => {
        const { editor } = holdPointerAfter(traceEllipse([300, 300], [100, 50], 40));

        expect(editor.overlay.getState()).toMatchObject({
            activeStroke: { isSnapped: true },
            previewPaths: [{ kind: 'shape', closed: true }],
        });
    });

    test('keeps the freehand stroke when the pointer moves on', () => {
        const { sendEvent, getPaths } = holdPointerAfter(JITTERY_LINE);

        sendEvent('up', [300, 200]);

        expect(
            measureFitError(toPoints([...JITTERY_LINE, [300, 200]]), getPaths()),
        ).toBeLessThanOrEqual(1);
    });

    test('leaves a dot a dot', () => {
        const { sendEvent, getPaths } = holdPointerAfter([[5, 5]]);

        sendEvent('up', [5, 5]);

        expect(getPaths()).toMatchObject([{ kind: 'stroke' }]);
    });
});
