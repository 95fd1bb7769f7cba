import type { ShapeKind } from '@/engine/geometry/shapes';
import { getDistance } from '@/engine/geometry/vectors';
import { getAnchorPositions, samplePath, toPoints } from '@/engine/testing/curves';
import type { Position } from '@/engine/testing/paths';
import { createTestEditor } from '@/engine/testing/testEditor';

const drawShape = (shapeKind: ShapeKind, start: Position, end: Position, rotationDeg = 0) => {
    const { editor, dragBetween, getPaths } = createTestEditor({ tool: 'shape', rotationDeg });
    editor.setToolOptions({ shapeKind });
    editor.setStyle({ fillColor: '#FFCC00' });
    dragBetween(start, end);
    return getPaths()[0];
};

test.each([
    ['line', 2, null],
    ['arrow', 5, null],
    ['rectangle', 4, '#FFCC00'],
    ['ellipse', 4, '#FFCC00'],
] as const)('the %s has %i anchors and the fill %s', (kind, anchorCount, fillColor) => {
    const path = drawShape(kind, [300, 200], [100, 100]);

    expect([getAnchorPositions(path).length, path.fillColor]).toEqual([anchorCount, fillColor]);
});

test('the barbs of an arrow point back from its tip', () => {
    const [, tip, left, , right] = getAnchorPositions(drawShape('arrow', [100, 100], [300, 100]));

    expect([tip, left, right]).toEqual([
        [300, 100],
        [282.68, 90],
        [282.68, 110],
    ]);
});

test('an ellipse in a square is a circle', () => {
    const points = samplePath(drawShape('ellipse', [100, 100], [300, 300]));

    const errors = points.map((point) => Math.abs(getDistance(point, { x: 200, y: 200 }) - 100));
    expect(Math.max(...errors)).toBeLessThan(0.05);
});

test('a rectangle follows the axes of a turned screen', () => {
    const path = drawShape('rectangle', [100, 300], [300, 300], 30);

    expect(getAnchorPositions(path)).toEqual(
        [
            [100, 300],
            [250, 213.4],
            [300, 300],
            [150, 386.6],
        ].map(([x, y]) => [expect.closeTo(x, 1), expect.closeTo(y, 1)]),
    );
});

test('a turned rectangle at the edge moves into the canvas without distortion', () => {
    const corners = toPoints(getAnchorPositions(drawShape('rectangle', [100, 0], [300, 0], 45)));

    expect(Math.min(...corners.map(({ y }) => y))).toBe(0);
    expect(getDistance(corners[1], corners[3])).toBeCloseTo(200, 0);
});

test('a tap adds no shape', () => {
    expect(drawShape('rectangle', [100, 100], [102, 101])).toBeUndefined();
});
