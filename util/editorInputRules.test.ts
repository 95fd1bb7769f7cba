import { parseHexColor, parseLayerName, parsePaletteName } from '@/util/editorInputRules';

describe('parseHexColor', () => {
    it.each([
        ['#1a2B3c', '#1A2B3C'],
        ['1A2B3C', '#1A2B3C'],
        ['#abc', '#AABBCC'],
        ['  # 1a 2b 3c\n', '#1A2B3C'],
        ['##1A2B3C', '#1A2B3C'],
        ['＃１Ａ２Ｂ３Ｃ', '#1A2B3C'],
    ])('reads %j as %s', (text, expected) => {
        expect(parseHexColor(text)).toEqual({ value: expected, errorId: null });
    });

    it.each(['', '#12', '#1234', '#12345G', '#11223344', 'red'])('refuses %j', (text) => {
        expect(parseHexColor(text).errorId).toBe('color.hexInvalid');
    });
});

describe('parseLayerName', () => {
    it('counts an emoji as one character', () => {
        expect(parseLayerName('🐟'.repeat(30)).errorId).toBeNull();
    });

    it.each(['  ', 'a'.repeat(31)])('refuses %j', (text) => {
        expect(parseLayerName(text).errorId).toBe('refusal.layer_name_invalid');
    });
});

describe('parsePaletteName', () => {
    it('turns pasted line breaks and control characters into spaces', () => {
        expect(parsePaletteName(' Deep\n\0sea ')).toEqual({ value: 'Deep sea', errorId: null });
    });

    it('refuses more than 60 characters', () => {
        expect(parsePaletteName('a'.repeat(61)).errorId).toBe('drawing.titleTooLong');
    });
});
