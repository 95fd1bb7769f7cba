import { getPointsBounds } from '@/engine/geometry/bounds';
import { clampNumber } from '@/engine/geometry/numbers';
import type { Bounds, Point } from '@/engine/geometry/types';

const BAND_COUNT = 64;

export type Edge = Readonly<{ start: Point; end: Point }>;

/** The last edge closes the polygon. */
export const getPolygonEdges = (vertices: readonly Point[]): Edge[] =>
    vertices.map((start, index) => ({ start, end: vertices[(index + 1) % vertices.length] }));

/** Returns whether the infinite line through `edge` touches `bounds`. */
export const isLineThroughBounds = ({ start, end }: Edge, bounds: Bounds): boolean => {
    const { minX, minY, maxX, maxY } = bounds;
    const normalX = start.y - end.y;
    const normalY = end.x - start.x;
    const offset = normalX * (minX + maxX - 2 * start.x) + normalY * (minY + maxY - 2 * start.y);
    const extent = Math.abs(normalX) * (maxX - minX) + Math.abs(normalY) * (maxY - minY);
    return Math.abs(offset) <= extent;
};

/**
 * Returns a test of whether a point is inside the polygon, by the even-odd rule. The edges are
 * sorted into horizontal bands, so that a test visits only the few at the point's height.
 */
export const createPolygonTest = (vertices: readonly Point[]): ((point: Point) => boolean) => {
    const { minY, maxY } = getPointsBounds(vertices);
    const bandHeight = Math.max((maxY - minY) / BAND_COUNT, Number.MIN_VALUE);
    const getBandIndex = (y: number): number =>
        clampNumber(Math.floor((y - minY) / bandHeight), 0, BAND_COUNT - 1);

    const bands = Array.from({ length: BAND_COUNT }, (): Edge[] => []);
    getPolygonEdges(vertices).forEach((edge) => {
        const bounds = getPointsBounds([edge.start, edge.end]);
        bands
            .slice(getBandIndex(bounds.minY), getBandIndex(bounds.maxY) + 1)
            .forEach((band) => band.push(edge));
    });

    return ({ x, y }) => {
        const edges = bands[getBandIndex(y)];
        let isInside = false;
        for (let index = 0; index < edges.length; index++) {
            const { start, end } = edges[index];
            const isStartBelow = start.y > y;
            const isEndBelow = end.y > y;
            if (isStartBelow === isEndBelow) continue;
            const crossingX = start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
            if (crossingX > x) isInside = !isInside;
        }
        return isInside;
    };
};
