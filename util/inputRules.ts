import { countCodePoints, normalizeText, truncateText } from '@/engine/text';
import type { MessageId } from '@/util/messages';

const SIGN_IN_CODE_LENGTH = 6;
/** In code points, which is how the server counts. */
const MAX_TITLE_LENGTH = 60;
const MIN_USERNAME_LENGTH = 3;
const MAX_USERNAME_LENGTH = 20;

/** The cleaned text of a field, and the reason why it cannot be submitted, if there is one. */
export type ParsedInput = { value: string; errorId: MessageId | null };

export const parseEmail = (text: string): ParsedInput => {
    const value = text.trim().toLowerCase();
    const isValid = /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(value);
    return { value, errorId: isValid ? null : 'signIn.email.invalid' };
};

/** Also finds the code in a pasted sentence that holds other numbers. */
export const parseSignInCode = (text: string): ParsedInput => {
    const normalizedText = text.normalize('NFKC');
    const codeText = /\b\d{3}[\s-]?\d{3}\b/.exec(normalizedText)?.[0] ?? normalizedText;
    const value = codeText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    return { value, errorId: value.length < SIGN_IN_CODE_LENGTH ? 'signIn.code.incomplete' : null };
};

export const parseUsername = (text: string): ParsedInput => {
    const value = text.trim().replace(/^@/, '');
    if (/\W/.test(value)) return { value, errorId: 'username.invalidCharacters' };

    const isLengthValid =
        value.length >= MIN_USERNAME_LENGTH && value.length <= MAX_USERNAME_LENGTH;
    return { value, errorId: isLengthValid ? null : 'username.invalidLength' };
};

export const parseTitle = (text: string): ParsedInput => {
    const value = normalizeText(text);
    if (value === '') return { value, errorId: 'drawing.titleRequired' };

    const isTooLong = countCodePoints(value) > MAX_TITLE_LENGTH;
    return { value, errorId: isTooLong ? 'drawing.titleTooLong' : null };
};

/** Shortens a generated title to the limit. */
export const truncateTitle = (title: string): string =>
    truncateText(title, MAX_TITLE_LENGTH).trim();
