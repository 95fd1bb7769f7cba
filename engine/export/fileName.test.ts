import { getExportFileName } from '@/engine/export/fileName';

test.each([
    ['Harbour at dusk', 'Harbour at dusk.svg'],
    ['港の夕暮れ 🌊', '港の夕暮れ 🌊.svg'],
    ['../../plans/2', 'plans 2.svg'],
    ['50% off: "why?" #1', '50 off why 1.svg'],
    ['logo.SVG', 'logo.svg'],
    ['a\u0000b\u202Ec', 'a b c.svg'],
    [' ... ', 'Lineflock.svg'],
])('the title %j gives %j', (title, expectedName) => {
    expect(getExportFileName(title)).toBe(expectedName);
});

test('a file name fits in 255 bytes', () => {
    expect(Buffer.byteLength(getExportFileName('🌊'.repeat(200)))).toBeLessThanOrEqual(255);
});
