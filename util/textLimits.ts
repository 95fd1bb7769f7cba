/* The server's limits, in code points after trimming. */
export const MAX_CHAT_MESSAGE_LENGTH = 1000;
export const MAX_REPORT_DETAILS_LENGTH = 1000;
export const MAX_SEARCH_LENGTH = 100;

/** Trims like the server, for which U+0085 is whitespace too, and drops NUL, which it refuses. */
export const cleanText = (text: string): string =>
    text.replaceAll('\0', '').replaceAll('\u0085', '\n').trim();
