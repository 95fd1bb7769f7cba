import { fitSegment, type SegmentFit } from '@/engine/geometry/fitting/fitSegment';
import {
    analyzeSamples,
    getCornerTangent,
    getSmoothTangent,
} from '@/engine/geometry/fitting/samples';
import type { Point, Polyline, Spline } from '@/engine/geometry/types';

/** The number of sample gaps that the first attempt at a segment covers. */
const INITIAL_SPAN = 6;

/** The search for the longest segment stops when it can gain no more than this fraction. */
const SEARCH_PRECISION = 0.4;

/**
 * Fits cubic segments to `points`, each as long as `tolerance` allows. Every point is within
 * `tolerance` of the curve, every anchor is one of the points, and the curve is smooth except at
 * the corners of the stroke.
 */
export const fitCurve = (points: Polyline, tolerance: number): Spline => {
    const samples = analyzeSamples(points, tolerance);
    const parameters = new Array<number>(samples.length).fill(0);
    const spline = [samples[0].x, samples[0].y];

    /** Doubles the segment until it fails to fit, then bisects. */
    const fitLongestSegment = (
        startIndex: number,
        startTangent: Point,
        cornerIndex: number,
    ): SegmentFit => {
        const maxSpan = cornerIndex - startIndex;
        let bestFit: SegmentFit | null = null;
        let bestSpan = 0;
        let failedSpan = Infinity;
        let span = maxSpan < 1.5 * INITIAL_SPAN ? maxSpan : INITIAL_SPAN;
        for (;;) {
            const endIndex = startIndex + span;
            const endTangent =
                span === maxSpan
                    ? getCornerTangent(samples, endIndex, samples[endIndex].backwardIndex)
                    : getSmoothTangent(samples, endIndex);
            const fit = {
                startIndex,
                endIndex,
                startTangent,
                endTangent,
                startHandleLength: 0,
                endHandleLength: 0,
            };
            if (fitSegment(samples, fit, parameters, tolerance)) {
                if (span === maxSpan) return fit;
                bestFit = fit;
                bestSpan = span;
            } else {
                failedSpan = span;
            }
            if (bestFit && failedSpan - 1 - bestSpan <= bestSpan * SEARCH_PRECISION) return bestFit;
            span =
                failedSpan === Infinity
                    ? Math.min(2 * span, maxSpan)
                    : (bestSpan + failedSpan) >> 1;
        }
    };

    /** Appends the smooth run between two consecutive corners. */
    const appendRun = (firstIndex: number, cornerIndex: number): void => {
        let tangent = getCornerTangent(samples, firstIndex, samples[firstIndex].forwardIndex);
        for (let index = firstIndex; index < cornerIndex;) {
            const fit = fitLongestSegment(index, tangent, cornerIndex);
            const start = samples[index];
            const end = samples[fit.endIndex];
            spline.push(
                start.x + tangent.x * fit.startHandleLength,
                start.y + tangent.y * fit.startHandleLength,
                end.x - fit.endTangent.x * fit.endHandleLength,
                end.y - fit.endTangent.y * fit.endHandleLength,
                end.x,
                end.y,
            );
            index = fit.endIndex;
            tangent = fit.endTangent;
        }
    };

    let previousCornerIndex = 0;
    for (let index = 1; index < samples.length; index++) {
        if (!samples[index].isCorner) continue;
        appendRun(previousCornerIndex, index);
        previousCornerIndex = index;
    }
    return spline;
};
