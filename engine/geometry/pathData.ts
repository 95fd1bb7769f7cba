import { SEGMENT_STRIDE } from '@/engine/geometry/spline';
import type { Polyline, Spline } from '@/engine/geometry/types';

/** Native renderers paint no caps on a subpath of zero length. */
const DOT_COMMAND = 'h.01';

const roundValues = (values: readonly number[], decimals: number): number[] => {
    const scale = 10 ** decimals;
    return values.map((value) => Math.round(value * scale) / scale);
};

const isSinglePoint = (values: readonly number[]): boolean =>
    values.every((value, index) => value === values[index % 2]);

/** Returns SVG path data for the exact curve, with coordinates rounded to `decimals`. */
export const formatSplineData = (spline: Spline, isClosed: boolean, decimals: number): string => {
    const values = roundValues(spline, decimals);
    let data = `M${values[0]} ${values[1]}`;
    if (isSinglePoint(values)) return data + DOT_COMMAND;

    for (let offset = 0; offset + 2 < values.length; offset += SEGMENT_STRIDE) {
        const x1 = values[offset + 2];
        const y1 = values[offset + 3];
        const x2 = values[offset + 4];
        const y2 = values[offset + 5];
        const x3 = values[offset + 6];
        const y3 = values[offset + 7];
        const isStraight =
            x1 === values[offset] && y1 === values[offset + 1] && x2 === x3 && y2 === y3;
        data += isStraight ? `L${x3} ${y3}` : `C${x1} ${y1} ${x2} ${y2} ${x3} ${y3}`;
    }
    return isClosed ? `${data}Z` : data;
};

/** Returns SVG path data for `polyline`, with coordinates rounded to `decimals`. */
export const formatPolylineData = (polyline: Polyline, decimals: number): string => {
    const values = roundValues(polyline, decimals);
    const start = `M${values[0]} ${values[1]}`;
    return isSinglePoint(values) ? start + DOT_COMMAND : `${start}L${values.slice(2).join(' ')}`;
};
