import { isImageTruncated } from '@/util/imageTruncation';

const parseHex = (...parts: string[]) => Buffer.from(parts.join(''), 'hex');

// A signature, an EXIF segment whose thumbnail has an end marker, a scan, and the end marker.
const JPEG = parseHex('ffd8', 'ffe10006ffd8ffd9', 'ffda0002', '12ff0034ffd056', 'ffd9');
// A signature, a data chunk that contains "IEND", and the end chunk.
const PNG = parseHex(
    '89504e470d0a1a0a',
    '000000044944415449454e4400000000',
    '0000000049454e44ae426082',
);

describe.each([
    ['JPEG', JPEG, 2, JPEG.length],
    ['PNG', PNG, 8, PNG.length - 4],
])('a %s file', (_, bytes, signatureLength, requiredLength) => {
    it('is complete with its end marker', () => {
        expect(isImageTruncated(bytes)).toBe(false);
    });

    it('is complete with data after its end marker', () => {
        expect(isImageTruncated(Buffer.concat([bytes, parseHex('ffda00')]))).toBe(false);
    });

    it('is truncated at every length before its end marker', () => {
        for (let length = signatureLength; length < requiredLength; length++) {
            expect(isImageTruncated(bytes.subarray(0, length))).toBe(true);
        }
    });
});

it('leaves another format to the decoder', () => {
    expect(isImageTruncated(Buffer.from('\0\0\0\x18ftypheic'))).toBe(false);
});
