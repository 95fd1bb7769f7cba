import { recognizeShape } from '@/engine/geometry/recognition';
import { createRotation, transformPoint } from '@/engine/geometry/transform';
import { toPoints, toPosition, traceEllipse, tracePolygon } from '@/engine/testing/curves';
import type { Position } from '@/engine/testing/paths';

const RECTANGLE = tracePolygon(
    [
        [0, 0],
        [200, 0],
        [200, 120],
        [0, 120],
        [0, 10],
    ],
    20,
);

const addJitter = (positions: Position[]) =>
    positions.flatMap(([x, y], index) => [
        x + 3 * Math.sin(index / 2),
        y + 3 * Math.cos(index / 3),
    ]);

const rotatePositions = (positions: Position[], radians: number) =>
    toPoints(positions).map((point) => toPosition(transformPoint(createRotation(radians), point)));

test.each([
    [
        'line',
        tracePolygon(
            [
                [0, 0],
                [200, 90],
            ],
            30,
        ),
    ],
    ['rectangle', RECTANGLE],
    ['ellipse', traceEllipse([0, 0], [120, 60], 60)],
    ['ellipse', rotatePositions(traceEllipse([0, 0], [150, 40], 60), 0.6)],
])('recognizes a jittery %s', (kind, positions) => {
    expect(recognizeShape(addJitter(positions), 0)?.kind).toBe(kind);
});

test.each([
    [
        'a triangle',
        tracePolygon(
            [
                [0, 0],
                [200, 0],
                [100, 170],
                [0, 0],
            ],
            20,
        ),
    ],
    [
        'a zigzag',
        tracePolygon(
            [
                [0, 0],
                [50, 80],
                [100, 0],
                [150, 80],
            ],
            20,
        ),
    ],
    ['an arc', traceEllipse([0, 0], [100, 100], 60).slice(0, 40)],
    [
        'a line that returns to its start',
        tracePolygon(
            [
                [0, 0],
                [200, 0],
                [0, 0],
            ],
            20,
        ),
    ],
])('does not recognize %s', (_, positions) => {
    expect(recognizeShape(positions.flat(), 0)).toBeNull();
});

test('aligns a slightly tilted rectangle with the screen', () => {
    expect(recognizeShape(rotatePositions(RECTANGLE, 1.08).flat(), 1)?.angle).toBe(1);
});

test('keeps the angle of a clearly tilted rectangle', () => {
    expect(recognizeShape(rotatePositions(RECTANGLE, 0.5).flat(), 0)?.angle).toBeCloseTo(0.5, 1);
});

test('makes a nearly round ellipse a circle', () => {
    const { start, end, angle } = recognizeShape(traceEllipse([0, 0], [100, 94], 60).flat(), 0)!;

    expect([angle, end.x - start.x]).toEqual([0, expect.closeTo(end.y - start.y)]);
});
