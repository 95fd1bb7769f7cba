import { countCodePoints } from '@/engine/text';

test('countCodePoints counts a surrogate pair once', () => {
    expect(countCodePoints('a🐦')).toBe(2);
});
