import {
    parseEmail,
    parseSignInCode,
    parseTitle,
    parseUsername,
    truncateTitle,
} from '@/util/inputRules';

describe('parseEmail', () => {
    it('trims and lowercases', () => {
        expect(parseEmail(' Ada@Example.com\n')).toEqual({
            value: 'ada@example.com',
            errorId: null,
        });
    });

    it.each(['', 'ada', 'ada@example', 'ada lovelace@example.com'])('refuses %p', (text) => {
        expect(parseEmail(text).errorId).toBe('signIn.email.invalid');
    });
});

describe('parseSignInCode', () => {
    it.each([
        '012345',
        ' 012 345 ',
        '012-345',
        '０１２３４５',
        'For 10 minutes, your code is 012345.',
    ])('reads %p', (text) => {
        expect(parseSignInCode(text)).toEqual({ value: '012345', errorId: null });
    });

    it('refuses five digits', () => {
        expect(parseSignInCode('01234').errorId).toBe('signIn.code.incomplete');
    });
});

describe('parseUsername', () => {
    it('drops surrounding spaces and a leading @', () => {
        expect(parseUsername(' @Ada_9 ')).toEqual({ value: 'Ada_9', errorId: null });
    });

    it.each([
        ['ab', 'username.invalidLength'],
        ['a'.repeat(21), 'username.invalidLength'],
        ['ada lovelace', 'username.invalidCharacters'],
        ['zoë', 'username.invalidCharacters'],
    ])('refuses %p with %s', (text, expectedErrorId) => {
        expect(parseUsername(text).errorId).toBe(expectedErrorId);
    });
});

describe('parseTitle', () => {
    it('replaces NUL and lone surrogates, which the server refuses', () => {
        expect(parseTitle('Koi\0pond\uD83D').value).toBe('Koi pond');
    });

    it('joins pasted lines', () => {
        expect(parseTitle(' Koi\n pond ').value).toBe('Koi pond');
    });

    it.each([
        [0, 'drawing.titleRequired'],
        [60, null],
        [61, 'drawing.titleTooLong'],
    ])('gives a title of %i code points the error %p', (length, expectedErrorId) => {
        expect(parseTitle('🐦'.repeat(length)).errorId).toBe(expectedErrorId);
    });
});

describe('truncateTitle', () => {
    it('never splits a surrogate pair', () => {
        expect(truncateTitle(`a${'🐦'.repeat(60)}`)).toBe(`a${'🐦'.repeat(59)}`);
    });
});
