import { roundNumbers } from '@/engine/geometry/numbers';
import { isSegmentStraight, SEGMENT_STRIDE } from '@/engine/geometry/spline';
import type { Polyline, Spline } from '@/engine/geometry/types';

/** Native renderers paint no caps on a subpath of zero length. */
const DOT_COMMAND = 'h.01';

const isSinglePoint = (values: readonly number[]): boolean =>
    values.every((value, index) => value === values[index % 2]);

/** Returns SVG path data for the exact curve, with coordinates rounded to `decimals`. */
export const formatSplineData = (spline: Spline, isClosed: boolean, decimals: number): string => {
    const values = roundNumbers(spline, decimals);
    let data = `M${values[0]} ${values[1]}`;
    if (isSinglePoint(values)) return data + DOT_COMMAND;

    for (let offset = 0; offset + 2 < values.length; offset += SEGMENT_STRIDE) {
        data += isSegmentStraight(values, offset)
            ? `L${values[offset + 6]} ${values[offset + 7]}`
            : `C${values.slice(offset + 2, offset + 8).join(' ')}`;
    }
    return isClosed ? `${data}Z` : data;
};

/** Returns SVG path data for `polyline`, with coordinates rounded to `decimals`. */
export const formatPolylineData = (polyline: Polyline, decimals: number): string => {
    const values = roundNumbers(polyline, decimals);
    const start = `M${values[0]} ${values[1]}`;
    return isSinglePoint(values) ? start + DOT_COMMAND : `${start}L${values.slice(2).join(' ')}`;
};
