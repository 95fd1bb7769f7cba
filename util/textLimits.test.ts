import { cleanText } from '@/util/textLimits';

describe('cleanText', () => {
    it('trims every character that the server trims', () => {
        expect(cleanText('\u0085\u00a0\u3000 hello\n\u0085')).toBe('hello');
    });

    it('keeps inner line breaks', () => {
        expect(cleanText('one\n\ntwo')).toBe('one\n\ntwo');
    });

    it('drops NUL characters', () => {
        expect(cleanText('a\0b')).toBe('ab');
    });
});
