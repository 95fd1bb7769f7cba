import {
    containsBounds,
    expandBounds,
    getPolylineBounds,
    intersectsBounds,
} from '@/engine/geometry/bounds';
import { sliceSegment } from '@/engine/geometry/cutting';
import { clampNumber } from '@/engine/geometry/numbers';
import { SEGMENT_STRIDE } from '@/engine/geometry/spline';
import type { Bounds, Point, Spline } from '@/engine/geometry/types';

/** A visible segment is subdivided until it stays within this many points of the clip bounds. */
export const MAX_OVERHANG = 512;

/** Visits, in order, segments that are either near `clipBounds` or wholly on one side of them. */
const visitSegments = (
    spline: Spline,
    clipBounds: Bounds,
    visit: (segment: Spline, isVisible: boolean) => void,
): void => {
    const overhangBounds = expandBounds(clipBounds, MAX_OVERHANG);
    const visitSegment = (segment: Spline): void => {
        const bounds = getPolylineBounds(segment);
        if (!intersectsBounds(clipBounds, bounds)) visit(segment, false);
        else if (containsBounds(overhangBounds, bounds)) visit(segment, true);
        else
            [0, 0.5].forEach((start) => visitSegment(sliceSegment(segment, 0, start, start + 0.5)));
    };
    for (let offset = 0; offset + 2 < spline.length; offset += SEGMENT_STRIDE) {
        visitSegment(spline.slice(offset, offset + SEGMENT_STRIDE + 2));
    }
};

/** Returns the runs of `spline` that can touch `clipBounds`. */
export const clipStroke = (spline: Spline, clipBounds: Bounds): Spline[] => {
    const runs: number[][] = [];
    let isRunOpen = false;
    visitSegments(spline, clipBounds, (segment, isVisible) => {
        if (isVisible && isRunOpen) runs[runs.length - 1].push(...segment.slice(2));
        else if (isVisible) runs.push(segment.slice());
        isRunOpen = isVisible;
    });
    return runs;
};

/**
 * Returns a contour near `clipBounds` with the same winding numbers inside them as the closed
 * `spline`. Each hidden segment becomes a line along the side of `clipBounds` that it lies beyond.
 */
export const clipFill = (spline: Spline, clipBounds: Bounds): Spline => {
    const contour: number[] = [];
    const addLine = (x: number, y: number): void => {
        const [lastX, lastY] = contour.slice(-2);
        if (contour.length === 0) contour.push(x, y);
        else if (x !== lastX || y !== lastY) contour.push(lastX, lastY, x, y, x, y);
    };
    const addClampedLine = (x: number, y: number): void =>
        addLine(
            clampNumber(x, clipBounds.minX, clipBounds.maxX),
            clampNumber(y, clipBounds.minY, clipBounds.maxY),
        );
    visitSegments(spline, clipBounds, (segment, isVisible) => {
        if (isVisible) {
            addLine(segment[0], segment[1]);
            contour.push(...segment.slice(2));
        } else {
            addClampedLine(segment[0], segment[1]);
            addClampedLine(segment[6], segment[7]);
        }
    });
    return contour;
};

/** Returns the part of a line that is near `clipBounds`, or null when there is none. */
export const clipLine = (start: Point, end: Point, clipBounds: Bounds): [Point, Point] | null => {
    const line = [start, start, end, end].flatMap(({ x, y }) => [x, y]);
    const values = clipStroke(line, clipBounds).flat();
    if (values.length === 0) return null;
    const [endX, endY] = values.slice(-2);
    return [
        { x: values[0], y: values[1] },
        { x: endX, y: endY },
    ];
};
