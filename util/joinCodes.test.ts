import appConfig from '@/app.json';
import { buildInviteLink, parseJoinCode } from '@/util/joinCodes';

describe('parseJoinCode', () => {
    it.each([
        ['a clean code', 'K7M2QX'],
        ['lower case', 'k7m2qx'],
        ['spaces', ' k7m 2qx\n'],
        ['hyphens', 'K7-M2-QX'],
        ['a spelled code', 'K 7 M 2 Q X'],
        ['a dash and quotation marks', '“K7M–2QX”.'],
        ['invisible characters', '\u200eK7M\u00a02QX\u200b'],
        ['full-width characters', 'Ｋ７Ｍ２ＱＸ'],
        ['an invite link', 'lineflock://join/K7M2QX'],
        ['a link with a suffix', '<LINEFLOCK://JOIN/k7m2qx/?from=mail>'],
        ['a sentence', 'Come draw with me: K7M2QX!'],
        ['a sentence with a lower-case code', 'hey the code is k7m 2qx see you'],
        [
            'an invitation whose title resembles a code',
            'Join “SUMMER” on Lineflock: lineflock://join/K7M2QX\nOr enter the code K7M2QX.',
        ],
    ])('accepts %s', (_description, text) => {
        expect(parseJoinCode(text)).toEqual({ value: 'K7M2QX', errorId: null });
    });

    it.each(['', 'K7M2Q', 'K7M2QXA', 'lineflock://join/K7M', 'come and draw with me'])(
        'reports the length of %j',
        (text) => {
            expect(parseJoinCode(text).errorId).toBe('join.invalidLength');
        },
    );

    it.each(['K7M2Q0', 'K7M2QI', 'К7М2QХ'])('reports the characters of %j', (text) => {
        expect(parseJoinCode(text).errorId).toBe('join.invalidCharacters');
    });
});

describe('buildInviteLink', () => {
    it('uses the scheme that the app registers', () => {
        expect(buildInviteLink('K7M2QX')).toBe(`${appConfig.expo.scheme}://join/K7M2QX`);
    });
});
