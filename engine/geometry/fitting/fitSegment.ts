import type { Sample } from '@/engine/geometry/fitting/samples';
import { clampNumber } from '@/engine/geometry/numbers';
import type { Point } from '@/engine/geometry/types';

/** One cubic segment from a sample to a later one. Tangents point along the stroke. */
export type SegmentFit = {
    startIndex: number;
    endIndex: number;
    startTangent: Point;
    endTangent: Point;
    startHandleLength: number;
    endHandleLength: number;
};

/** Between two samples the curve bulges by at most the tolerance plus this fraction of their gap. */
export const MAX_BULGE_RATIO = 0.15;

/** Limits of a handle's length, as fractions of the segment's arc length. */
const MIN_HANDLE_RATIO = 0.02;
const MAX_HANDLE_RATIO = 0.8;

/** Pulls the handles towards a third of the arc length where the samples do not determine them. */
const RIDGE = 0.002;

const MAX_ITERATION_COUNT = 2;
/** Another iteration rarely corrects an error of more than this many tolerances. */
const RECOVERABLE_ERROR_FACTOR = 2;

/** Sets the handle lengths that minimise the squared distances at `parameters`. */
const solveHandleLengths = (samples: Sample[], fit: SegmentFit, parameters: number[]): void => {
    const { startIndex, endIndex } = fit;
    const { x: startX, y: startY, arcLength: startArcLength } = samples[startIndex];
    const end = samples[endIndex];
    const chordX = end.x - startX;
    const chordY = end.y - startY;

    let startSquares = 0;
    let products = 0;
    let endSquares = 0;
    let startResidualX = 0;
    let startResidualY = 0;
    let endResidualX = 0;
    let endResidualY = 0;
    for (let index = startIndex + 1; index < endIndex; index++) {
        const sample = samples[index];
        const t = parameters[index];
        const innerWeight = 3 * t * (1 - t);
        const endWeight = innerWeight * t;
        const startWeight = innerWeight - endWeight;
        const chordWeight = endWeight + t * t * t;
        const residualX = sample.x - startX - chordX * chordWeight;
        const residualY = sample.y - startY - chordY * chordWeight;
        startSquares += startWeight * startWeight;
        products += startWeight * endWeight;
        endSquares += endWeight * endWeight;
        startResidualX += startWeight * residualX;
        startResidualY += startWeight * residualY;
        endResidualX += endWeight * residualX;
        endResidualY += endWeight * residualY;
    }

    const { x: ux, y: uy } = fit.startTangent;
    const { x: vx, y: vy } = fit.endTangent;
    const arcLength = end.arcLength - startArcLength;
    const prior = (RIDGE * arcLength) / 3;
    const a = startSquares + RIDGE;
    const b = products * (ux * vx + uy * vy);
    const d = endSquares + RIDGE;
    const startTerm = prior + startResidualX * ux + startResidualY * uy;
    const endTerm = prior - endResidualX * vx - endResidualY * vy;
    const determinant = a * d - b * b;
    const min = MIN_HANDLE_RATIO * arcLength;
    const max = MAX_HANDLE_RATIO * arcLength;
    fit.startHandleLength = clampNumber((d * startTerm + b * endTerm) / determinant, min, max);
    fit.endHandleLength = clampNumber((a * endTerm + b * startTerm) / determinant, min, max);
};

/**
 * Returns the largest squared distance from a sample to the curve, and moves the `parameters` of
 * distant samples towards their nearest points. Returns Infinity when the fit cannot be recovered.
 */
const measureError = (
    samples: Sample[],
    fit: SegmentFit,
    parameters: number[],
    tolerance: number,
): number => {
    const { startIndex, endIndex, startTangent, endTangent } = fit;
    const { x: startX, y: startY } = samples[startIndex];
    const chordX = samples[endIndex].x - startX;
    const chordY = samples[endIndex].y - startY;

    // The curve is start + c·t + b·t² + a·t³.
    const startSpeed = 3 * fit.startHandleLength;
    const endSpeed = 3 * fit.endHandleLength;
    const cx = startSpeed * startTangent.x;
    const cy = startSpeed * startTangent.y;
    const ax = cx + endSpeed * endTangent.x - 2 * chordX;
    const ay = cy + endSpeed * endTangent.y - 2 * chordY;
    const bx = chordX - cx - ax;
    const by = chordY - cy - ay;

    const allowedError = tolerance * tolerance;
    const recoverableError = allowedError * RECOVERABLE_ERROR_FACTOR * RECOVERABLE_ERROR_FACTOR;
    let maxError = 0;
    for (let index = startIndex + 1; index < endIndex; index++) {
        const sample = samples[index];
        const offsetX = startX - sample.x;
        const offsetY = startY - sample.y;
        let t = parameters[index];
        let errorX = ((ax * t + bx) * t + cx) * t + offsetX;
        let errorY = ((ay * t + by) * t + cy) * t + offsetY;
        if (errorX * errorX + errorY * errorY <= allowedError) continue;

        const velocityX = (3 * ax * t + 2 * bx) * t + cx;
        const velocityY = (3 * ay * t + 2 * by) * t + cy;
        t -=
            (errorX * velocityX + errorY * velocityY) /
            (velocityX * velocityX + velocityY * velocityY);
        errorX = ((ax * t + bx) * t + cx) * t + offsetX;
        errorY = ((ay * t + by) * t + cy) * t + offsetY;
        const error = errorX * errorX + errorY * errorY;
        if (!(error <= recoverableError && t >= 0 && t <= 1)) return Infinity;
        if (error > maxError) maxError = error;
        parameters[index] = t;
    }
    if (maxError > allowedError) return maxError;

    // Over a parameter step h, a curve leaves its chord by at most h²/8 of its peak acceleration.
    const endX = bx + 3 * ax;
    const endY = by + 3 * ay;
    const bulgeFactor = Math.sqrt(Math.max(bx * bx + by * by, endX * endX + endY * endY)) / 4;
    let previousT = 0;
    for (let index = startIndex + 1; index <= endIndex; index++) {
        const t = index < endIndex ? parameters[index] : 1;
        const step = t - previousT;
        if (step * step * bulgeFactor > tolerance + MAX_BULGE_RATIO * samples[index].gap) {
            return Infinity;
        }
        previousT = t;
    }
    return maxError;
};

/** Returns the handle length of a circular arc, shortened where it would bulge too far. */
const getArcHandleLength = (tangent: Point, start: Sample, end: Sample): number => {
    const { gap } = end;
    const chordX = (end.x - start.x) / gap;
    const chordY = (end.y - start.y) / gap;
    const cosine = tangent.x * chordX + tangent.y * chordY;
    const sine = cosine > 0 ? Math.abs(tangent.x * chordY - tangent.y * chordX) : 1;
    return gap * Math.min(2 / (3 + 3 * Math.abs(cosine)), MAX_BULGE_RATIO / (0.75 * sine));
};

/**
 * Sets the handle lengths of `fit`, and returns whether the segment is within `tolerance` of its
 * samples and does not bulge between them. Neighbouring samples always fit. `parameters` is
 * scratch space with one entry per sample.
 */
export const fitSegment = (
    samples: Sample[],
    fit: SegmentFit,
    parameters: number[],
    tolerance: number,
): boolean => {
    const { startIndex, endIndex } = fit;
    const start = samples[startIndex];
    const end = samples[endIndex];
    if (endIndex === startIndex + 1) {
        fit.startHandleLength = getArcHandleLength(fit.startTangent, start, end);
        fit.endHandleLength = getArcHandleLength(fit.endTangent, start, end);
        return true;
    }

    const startArcLength = start.arcLength;
    const arcLength = end.arcLength - startArcLength;
    for (let index = startIndex + 1; index < endIndex; index++) {
        parameters[index] = (samples[index].arcLength - startArcLength) / arcLength;
    }
    for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
        solveHandleLengths(samples, fit, parameters);
        const error = measureError(samples, fit, parameters, tolerance);
        if (error <= tolerance * tolerance) return true;
        if (error === Infinity) break;
    }
    return false;
};
