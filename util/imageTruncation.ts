const JPEG_SIGNATURE = [0xff, 0xd8];
const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** "IEND" */
const PNG_END_CHUNK_TYPE = 0x49454e44;
const PNG_CHUNK_HEADER_LENGTH = 8;
const PNG_CHECKSUM_LENGTH = 4;

const hasSignature = (bytes: Uint8Array, signature: number[]): boolean =>
    signature.every((byte, index) => bytes[index] === byte);

/** Skips the segments before the first scan, since an EXIF thumbnail has an end marker too. */
const hasJpegEnd = (bytes: Uint8Array): boolean => {
    let isInScan = false;
    let offset = bytes.indexOf(JPEG_MARKER_PREFIX, JPEG_SIGNATURE.length);
    while (offset !== -1) {
        const marker = bytes[offset + 1];
        if (marker === JPEG_END_OF_IMAGE) return true;
        isInScan ||= marker === JPEG_START_OF_SCAN;

        const hasLength = !isInScan && marker !== JPEG_MARKER_PREFIX;
        if (hasLength && offset + 3 >= bytes.length) return false;
        const skippedLength = hasLength ? 2 + bytes[offset + 2] * 256 + bytes[offset + 3] : 1;
        offset = bytes.indexOf(JPEG_MARKER_PREFIX, offset + skippedLength);
    }
    return false;
};

const hasPngEnd = (bytes: Uint8Array): boolean => {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    let offset = PNG_SIGNATURE.length;
    while (offset + PNG_CHUNK_HEADER_LENGTH <= bytes.length) {
        if (view.getUint32(offset + 4) === PNG_END_CHUNK_TYPE) return true;
        offset += PNG_CHUNK_HEADER_LENGTH + view.getUint32(offset) + PNG_CHECKSUM_LENGTH;
    }
    return false;
};

/**
 * Whether `bytes` are a JPEG or PNG file that stops before its end marker. Platform decoders accept
 * one and leave the missing rows blank. Data after the marker, as in a motion photo, is allowed.
 */
export const isImageTruncated = (bytes: Uint8Array): boolean =>
    (hasSignature(bytes, JPEG_SIGNATURE) && !hasJpegEnd(bytes)) ||
    (hasSignature(bytes, PNG_SIGNATURE) && !hasPngEnd(bytes));
