import { toRadians } from '@/engine/geometry/angles';
import type { Point, Polyline } from '@/engine/geometry/types';

export type Sample = {
    x: number;
    y: number;
    /** The distance from the previous sample. */
    gap: number;
    /** The length of the stroke up to this sample. */
    arcLength: number;
    /** The nearest samples that are far enough away for jitter not to dominate their direction. */
    backwardIndex: number;
    forwardIndex: number;
    /** 1 − cos of the stroke's change of direction, or 0 when a support sample is too near. */
    turn: number;
    /** True for the first and the last sample too. */
    isCorner: boolean;
};

/** Directions are measured over this many tolerances of arc length. */
const SUPPORT_FACTOR = 4;

const getTurn = (degrees: number): number => 1 - Math.cos(toRadians(degrees));

/** A circle of six samples turns by 60° at each. */
const SHARP_TURN = getTurn(70);
/** A smaller turn is a corner only between two much straighter parts. */
const ISOLATED_TURN = getTurn(40);
const ISOLATION_RATIO = 16;

const collectSamples = (points: Polyline): Sample[] => {
    const samples: Sample[] = [];
    let previousX = points[0];
    let previousY = points[1];
    let arcLength = 0;
    for (let index = 0; index < points.length; index += 2) {
        const x = points[index];
        const y = points[index + 1];
        const deltaX = x - previousX;
        const deltaY = y - previousY;
        const gap = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
        if (index > 0 && arcLength + gap === arcLength) continue;
        arcLength += gap;
        previousX = x;
        previousY = y;
        samples.push({
            x,
            y,
            gap,
            arcLength,
            backwardIndex: 0,
            forwardIndex: 0,
            turn: 0,
            isCorner: false,
        });
    }
    return samples;
};

const measureTurns = (samples: Sample[], support: number): void => {
    const lastIndex = samples.length - 1;
    const minSquaredLength = (support * support) / 4;
    let backwardIndex = 0;
    let forwardIndex = 0;
    for (let index = 0; index <= lastIndex; index++) {
        const sample = samples[index];
        const { x, y, arcLength } = sample;
        const backwardLimit = arcLength - support;
        const forwardLimit = arcLength + support;
        while (backwardIndex < index && samples[backwardIndex + 1].arcLength <= backwardLimit) {
            backwardIndex++;
        }
        while (forwardIndex < lastIndex && samples[forwardIndex].arcLength < forwardLimit) {
            forwardIndex++;
        }
        sample.backwardIndex = backwardIndex;
        sample.forwardIndex = forwardIndex;

        const backward = samples[backwardIndex];
        const forward = samples[forwardIndex];
        const inX = x - backward.x;
        const inY = y - backward.y;
        const outX = forward.x - x;
        const outY = forward.y - y;
        const inSquared = inX * inX + inY * inY;
        const outSquared = outX * outX + outY * outY;
        if (inSquared > minSquaredLength && outSquared > minSquaredLength) {
            sample.turn = 1 - (inX * outX + inY * outY) / Math.sqrt(inSquared * outSquared);
        }
    }
};

const isCorner = (samples: Sample[], index: number): boolean => {
    const { turn, backwardIndex, forwardIndex } = samples[index];
    for (let otherIndex = backwardIndex + 1; otherIndex < forwardIndex; otherIndex++) {
        if (samples[otherIndex].turn > turn || samples[otherIndex].isCorner) return false;
    }
    const neighborTurn = Math.max(samples[backwardIndex].turn, samples[forwardIndex].turn);
    return turn > SHARP_TURN || turn > neighborTurn * ISOLATION_RATIO;
};

/** Removes repeated points and marks the corners. `points` holds at least one point. */
export const analyzeSamples = (points: Polyline, tolerance: number): Sample[] => {
    const samples = collectSamples(points);
    const lastIndex = samples.length - 1;
    measureTurns(samples, tolerance * SUPPORT_FACTOR);
    for (let index = 1; index < lastIndex; index++) {
        if (samples[index].turn > ISOLATED_TURN) samples[index].isCorner = isCorner(samples, index);
    }
    samples[0].isCorner = true;
    samples[lastIndex].isCorner = true;
    return samples;
};

const normalizeVector = (x: number, y: number): Point => {
    const length = Math.sqrt(x * x + y * y) || 1;
    return { x: x / length, y: y / length };
};

/** Returns the unit tangent of the circle through the sample and its two support samples. */
export const getSmoothTangent = (samples: Sample[], index: number): Point => {
    const { x, y, turn, backwardIndex, forwardIndex } = samples[index];
    const backward = samples[backwardIndex];
    const forward = samples[forwardIndex];
    if (turn === 0) return normalizeVector(forward.x - backward.x, forward.y - backward.y);

    const inX = x - backward.x;
    const inY = y - backward.y;
    const outX = forward.x - x;
    const outY = forward.y - y;
    const inWeight = outX * outX + outY * outY;
    const outWeight = inX * inX + inY * inY;
    return normalizeVector(inX * inWeight + outX * outWeight, inY * inWeight + outY * outWeight);
};

/**
 * Returns the unit tangent at a corner, in the direction of the stroke, on the side of its support
 * sample at `supportIndex`. It is that of the circular arc which meets the support's own tangent.
 */
export const getCornerTangent = (samples: Sample[], index: number, supportIndex: number): Point => {
    const start = samples[Math.min(index, supportIndex)];
    const end = samples[Math.max(index, supportIndex)];
    const chord = normalizeVector(end.x - start.x, end.y - start.y);
    if (samples[supportIndex].isCorner || Math.abs(index - supportIndex) > 1) return chord;

    const { x, y } = getSmoothTangent(samples, supportIndex);
    const projection = 2 * (x * chord.x + y * chord.y);
    return { x: projection * chord.x - x, y: projection * chord.y - y };
};
