import type { Bounds, Point } from '@/engine/geometry/types';
import { interpolatePoints } from '@/engine/geometry/vectors';
import type { Size } from '@/engine/viewport/camera';

/** Five cells are under one megapixel at a pixel ratio of 3. In points. */
const MAX_CELL_WIDTH = 130;
const MAX_CELL_HEIGHT = 170;

/** One pen stroke as SVG path data for each cell of a grid over the screen. */
export type LiveStroke = Readonly<{
    /** Increases with each stroke. */
    id: number;
    /** In screen points. */
    width: number;
    opacity: number;
    /** Indexed like the cells. Empty for a cell that the stroke has not touched. */
    cellData: readonly string[];
    lastSample: Point;
    /** Where the drawn curve ends: halfway between the last two samples. */
    curveEnd: Point;
}>;

/** Divides a screen of `size` into cells with whole-point sides, row by row. */
export const createCells = (size: Size): Bounds[] => {
    const width = Math.ceil(size.width / Math.ceil(size.width / MAX_CELL_WIDTH));
    const height = Math.ceil(size.height / Math.ceil(size.height / MAX_CELL_HEIGHT));
    const cells: Bounds[] = [];
    for (let y = 0; y < size.height; y += height) {
        for (let x = 0; x < size.width; x += width) {
            cells.push({ minX: x, minY: y, maxX: x + width, maxY: y + height });
        }
    }
    return cells;
};

const formatPoint = (point: Point, cell: Bounds): string => {
    'worklet';
    return `${(point.x - cell.minX).toFixed(1)} ${(point.y - cell.minY).toFixed(1)}`;
};

/** Appends the quadratic curve through `points` to each cell that its bounds touch. */
const appendCurve = (
    stroke: LiveStroke,
    cells: readonly Bounds[],
    points: readonly [start: Point, control: Point, end: Point],
): string[] => {
    'worklet';
    const margin = stroke.width / 2 + 1;
    return cells.map((cell, index) => {
        const previousData = stroke.cellData[index] ?? '';
        const isOutside =
            points.every((point) => point.x < cell.minX - margin) ||
            points.every((point) => point.x > cell.maxX + margin) ||
            points.every((point) => point.y < cell.minY - margin) ||
            points.every((point) => point.y > cell.maxY + margin);
        if (isOutside) return previousData;

        const [start, control, end] = points.map((point) => formatPoint(point, cell));
        if (start === control && control === end) return previousData || `M${end}h.01`;
        const move = previousData.endsWith(` ${start}`) ? '' : `M${start}`;
        return `${previousData}${move}Q${control} ${end}`;
    });
};

/** `sample` is in screen coordinates. The stroke starts as a dot. */
export const startLiveStroke = (
    header: Pick<LiveStroke, 'id' | 'width' | 'opacity'>,
    cells: readonly Bounds[],
    sample: Point,
): LiveStroke => {
    'worklet';
    const stroke = { ...header, cellData: [], lastSample: sample, curveEnd: sample };
    return { ...stroke, cellData: appendCurve(stroke, cells, [sample, sample, sample]) };
};

/** Uses each sample as a control point, which keeps a fast stroke smooth. */
export const extendLiveStroke = (
    stroke: LiveStroke,
    cells: readonly Bounds[],
    sample: Point,
): LiveStroke => {
    'worklet';
    const { lastSample } = stroke;
    const curveEnd = interpolatePoints(lastSample, sample, 1 / 2);
    const cellData = appendCurve(stroke, cells, [stroke.curveEnd, lastSample, curveEnd]);
    return { ...stroke, cellData, lastSample: sample, curveEnd };
};
