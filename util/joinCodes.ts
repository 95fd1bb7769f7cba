import type { ParsedInput } from '@/util/inputRules';

const JOIN_CODE_LENGTH = 6;
/** The server's alphabet omits the look-alike characters 0, O, 1, I and L. */
const ALPHABET_PATTERN = /^[2-9A-HJKMNP-Z]+$/;
const SEPARATOR_PATTERN = /[^\p{L}\p{N}]/gu;

/** Each captures a code inside a longer text. The most specific pattern comes first. */
const EMBEDDED_CODE_PATTERNS = [
    // An invite link.
    /\/join\/([\w-]+)/i,
    // A code in any letter case that follows the word "code".
    /\bcode(?:\s+is)?\W+(\w{3}[\s-]?\w{3})\b/i,
    // An upper-case code anywhere in a sentence.
    /\b([A-Z\d]{3}[\s-]?[A-Z\d]{3})\b/,
];

const findCodeText = (text: string): string => {
    for (const pattern of EMBEDDED_CODE_PATTERNS) {
        const match = pattern.exec(text);
        if (match) return match[1];
    }
    return text;
};

/** Accepts a code with any letter case and separators, an invite link, or a message with either. */
export const parseJoinCode = (text: string): ParsedInput => {
    const value = findCodeText(text.normalize('NFKC')).replace(SEPARATOR_PATTERN, '').toUpperCase();
    if (value.length !== JOIN_CODE_LENGTH) return { value, errorId: 'join.invalidLength' };

    return { value, errorId: ALPHABET_PATTERN.test(value) ? null : 'join.invalidCharacters' };
};

/** Returns the link that opens `app/join/[code].tsx`. Its scheme is declared in app.json. */
export const buildInviteLink = (joinCode: string): string => `lineflock://join/${joinCode}`;
