import { clampNumber } from '@/engine/geometry/numbers';
import type { Anchor, PackedAnchors } from '@/engine/geometry/types';

/*
 * An anchor is six integers in thousandths: x and y as deltas from the previous anchor, then inX,
 * inY, outX and outY. An integer is zigzag-encoded and written in base 32, most significant digit
 * first. Its last digit is in the range '0'..'O', and the others are in '_'..'~'.
 */
const RADIX = 32;
const LAST_DIGIT_CODE = 48;
const LEADING_DIGIT_CODE = 95;

export const ANCHOR_DECIMALS = 3;
export const ANCHOR_SCALE = 10 ** ANCHOR_DECIMALS;

/** Larger magnitudes are clamped, so that a zigzag-encoded delta stays a safe integer. */
const MAX_MAGNITUDE = 1e12;

export const INTEGERS_PER_ANCHOR = 6;

const quantizeValue = (value: number): number =>
    Math.round(clampNumber(value, -MAX_MAGNITUDE, MAX_MAGNITUDE) * ANCHOR_SCALE);

const writeInteger = (codes: number[], integer: number): void => {
    const zigzag = integer < 0 ? -2 * integer - 1 : 2 * integer;
    let weight = 1;
    while (weight * RADIX <= zigzag) weight *= RADIX;
    for (; weight > 1; weight /= RADIX) {
        codes.push(LEADING_DIGIT_CODE + (Math.floor(zigzag / weight) % RADIX));
    }
    codes.push(LAST_DIGIT_CODE + (zigzag % RADIX));
};

export const packAnchors = (anchors: readonly Anchor[]): PackedAnchors => {
    let previousX = 0;
    let previousY = 0;
    const parts = anchors.map((anchor) => {
        const x = quantizeValue(anchor.x);
        const y = quantizeValue(anchor.y);
        const codes: number[] = [];
        writeInteger(codes, x - previousX);
        writeInteger(codes, y - previousY);
        writeInteger(codes, quantizeValue(anchor.inX));
        writeInteger(codes, quantizeValue(anchor.inY));
        writeInteger(codes, quantizeValue(anchor.outX));
        writeInteger(codes, quantizeValue(anchor.outY));
        previousX = x;
        previousY = y;
        return String.fromCharCode(...codes);
    });
    return parts.join('') as PackedAnchors;
};

/** Returns the six integers of every anchor as one flat list. Positions are still deltas. */
export const unpackIntegers = (packed: PackedAnchors): number[] => {
    const integers: number[] = [];
    const length = packed.length;
    let integerCount = 0;
    let zigzag = 0;
    for (let index = 0; index < length; index++) {
        const code = packed.charCodeAt(index);
        if (code >= LEADING_DIGIT_CODE) {
            zigzag = (zigzag + code - LEADING_DIGIT_CODE) * RADIX;
        } else {
            zigzag += code - LAST_DIGIT_CODE;
            integers[integerCount++] = code & 1 ? (zigzag + 1) / -2 : zigzag / 2;
            zigzag = 0;
        }
    }
    return integers;
};

export const unpackAnchors = (packed: PackedAnchors): Anchor[] => {
    const integers = unpackIntegers(packed);
    const anchors: Anchor[] = [];
    let x = 0;
    let y = 0;
    for (let index = 0; index < integers.length; index += INTEGERS_PER_ANCHOR) {
        x += integers[index];
        y += integers[index + 1];
        anchors.push({
            x: x / ANCHOR_SCALE,
            y: y / ANCHOR_SCALE,
            inX: integers[index + 2] / ANCHOR_SCALE,
            inY: integers[index + 3] / ANCHOR_SCALE,
            outX: integers[index + 4] / ANCHOR_SCALE,
            outY: integers[index + 5] / ANCHOR_SCALE,
        });
    }
    return anchors;
};
