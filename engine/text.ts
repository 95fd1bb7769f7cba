/** White space, control characters, lone surrogates, and the two non-characters that XML forbids. */
const SEPARATOR_PATTERN = /[\s\0-\x1F\x7F-\x9F\uD800-\uDFFF\uFFFE\uFFFF]+/gu;

/** Returns `text` as one trimmed line of characters that XML, JSON and PostgreSQL all accept. */
export const normalizeText = (text: string): string => text.replace(SEPARATOR_PATTERN, ' ').trim();

export const countCodePoints = (text: string): number => Array.from(text).length;

/** Keeps the first `maxLength` code points, so that no surrogate pair is split. */
export const truncateText = (text: string, maxLength: number): string =>
    Array.from(text).slice(0, maxLength).join('');
