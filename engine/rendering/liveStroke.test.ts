import { createCells, extendLiveStroke, startLiveStroke } from '@/engine/rendering/liveStroke';
import type { Position } from '@/engine/testing/paths';
import { PHONE_SIZE } from '@/engine/viewport/testing/viewports';

const CELLS = createCells(PHONE_SIZE);

const drawSamples = (...positions: Position[]) => {
    const [first, ...others] = positions.map(([x, y]) => ({ x, y }));
    return others.reduce(
        (stroke, sample) => extendLiveStroke(stroke, CELLS, sample),
        startLiveStroke({ id: 1, width: 4, opacity: 1 }, CELLS, first),
    ).cellData;
};

test('fifteen cells cover a phone', () => {
    expect(CELLS).toHaveLength(15);
    expect(CELLS.at(-1)).toMatchObject({ maxX: 390, maxY: 845 });
});

test('a stroke starts as a dot in the coordinates of its cell', () => {
    expect(drawSamples([150, 20]).filter(Boolean)).toEqual(['M20.0 20.0h.01']);
});

test('a stroke whose width crosses a border is drawn in both cells', () => {
    expect(drawSamples([129, 20]).filter(Boolean)).toHaveLength(2);
});

test('consecutive samples continue one subpath', () => {
    const [data] = drawSamples([10, 10], [30, 10], [30, 50]);

    expect(data).toContain('M10.0 10.0Q10.0 10.0 20.0 10.0Q30.0 10.0 30.0 30.0');
});

test('a sample leaves the cells behind the pen unchanged', () => {
    const positions: Position[] = [
        [20, 20],
        [200, 20],
        [220, 20],
    ];

    expect(drawSamples(...positions, [240, 20])[0]).toBe(drawSamples(...positions)[0]);
});

test('a resting pen adds no data', () => {
    expect(drawSamples([10, 10], [10, 10], [10, 10])).toEqual(drawSamples([10, 10]));
});
