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
const SCALE = 10 ** ANCHOR_DECIMALS;

/** Larger magnitudes are clamped, so that a zigzag-encoded delta stays a safe integer. */
const MAX_MAGNITUDE = 1e12;

export const VALUES_PER_ANCHOR = 6;

const quantizeValue = (value: number): number =>
    Math.round(clampNumber(value, -MAX_MAGNITUDE, MAX_MAGNITUDE) * SCALE);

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

/** Returns x, y, inX, inY, outX and outY of every anchor as one flat list. */
export const unpackAnchorValues = (packed: PackedAnchors): number[] => {
    const values: number[] = [];
    const length = packed.length;
    let valueCount = 0;
    let zigzag = 0;
    let x = 0;
    let y = 0;
    for (let index = 0; index < length; index++) {
        const code = packed.charCodeAt(index);
        if (code >= LEADING_DIGIT_CODE) {
            zigzag = (zigzag + code - LEADING_DIGIT_CODE) * RADIX;
            continue;
        }
        zigzag += code - LAST_DIGIT_CODE;
        let integer = code & 1 ? (zigzag + 1) / -2 : zigzag / 2;
        zigzag = 0;
        const field = valueCount % VALUES_PER_ANCHOR;
        if (field === 0) integer = x += integer;
        else if (field === 1) integer = y += integer;
        values[valueCount++] = integer / SCALE;
    }
    return values;
};

export const unpackAnchors = (packed: PackedAnchors): Anchor[] => {
    const values = unpackAnchorValues(packed);
    const anchors: Anchor[] = [];
    for (let index = 0; index < values.length; index += VALUES_PER_ANCHOR) {
        anchors.push({
            x: values[index],
            y: values[index + 1],
            inX: values[index + 2],
            inY: values[index + 3],
            outX: values[index + 4],
            outY: values[index + 5],
        });
    }
    return anchors;
};
