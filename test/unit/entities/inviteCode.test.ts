import fc from 'fast-check';
import {
    buildJoinLink,
    formatInvitation,
    formatInviteCode,
    INVITE_CODE_ALPHABET,
    parseInviteCode,
    parseJoinLink,
} from '../../../src/entities/inviteCode';

const codeArbitrary = fc.string({unit: fc.constantFrom(...INVITE_CODE_ALPHABET), minLength: 8, maxLength: 8});

function buildInvitation(groupName, inviteCode = 'K7QM4XWD') {
    return formatInvitation({groupName, inviteCode, downloadUrl: 'https://example.com/get'});
}

test.each([
    'K7QM4XWD',
    ' k7qm-4xwd\n',
    'K7QM 4XWD',
    'K7QM\u00A04XWD',
    'K7QM – 4XWD',
    'K7QM\r\n4XWD',
    'k 7 q m 4 x w d',
    '“K7QM 4XWD”.',
    '*K7QM4XWD*',
    '\u200EK7QM\u200B4XWD\u202C',
    'Ｋ７ＱＭー４ＸＷＤ',
    'sauteday://join/K7QM4XWD',
    '<Sauteday://join/k7qm4xwd/>',
    'code k7qm 4xwd',
    'The code is "K7QM 4XWD", see you Saturday',
    'On Saturday use K7QM 4XWD to get in',
    '[09/01/2027, 10:15] Maya: k7qm4xwd',
])('parseInviteCode returns K7QM4XWD for %j', text => {
    expect(parseInviteCode(text)).toBe('K7QM4XWD');
});

test.each([
    '',
    'K7QM4XW',
    'K7QM4XWDA',
    'K7QM4XW0',
    'K7QM4XWI',
    'K7QM寿4XWDÉ',
    'sauteday://join/',
    'sauteday://join/K7QM4XW',
    'sauteday://join/K7QM4XWDA',
    'Join Saturday Bakers',
    'K7QM4XWD or H2NP5RST',
])('parseInviteCode returns null for %j', text => {
    expect(parseInviteCode(text)).toBeNull();
});

test.each(['Saturday Bakers', 'Team 2345', 'code: AAAA2222', 'sauteday://join/AAAA2222'])(
    'parseInviteCode returns the linked code of an invitation to %j',
    groupName => {
        expect(parseInviteCode(buildInvitation(groupName))).toBe('K7QM4XWD');
    },
);

test('parseInviteCode returns the code of an invitation that was copied without its link', () => {
    const [textBeforeLink] = buildInvitation('Team 2345', 'ABCDEFGH').split('Already');

    expect(parseInviteCode(textBeforeLink)).toBe('ABCDEFGH');
});

test('parseInviteCode inverts formatInviteCode', () => {
    fc.assert(
        fc.property(codeArbitrary, code => {
            expect(parseInviteCode(formatInviteCode(code))).toBe(code);
        }),
    );
});

test('parseInviteCode returns the code of any invitation', () => {
    fc.assert(
        fc.property(fc.string({unit: 'grapheme'}), codeArbitrary, (groupName, code) => {
            expect(parseInviteCode(buildInvitation(groupName, code))).toBe(code);
        }),
    );
});

test('parseJoinLink inverts buildJoinLink', () => {
    fc.assert(
        fc.property(codeArbitrary, code => {
            expect(parseJoinLink(buildJoinLink(code))).toBe(code);
        }),
    );
});

test.each(['K7QM4XWD', 'app.sauteday:/oauth2redirect?code=K7QM4XWD'])('parseJoinLink returns null for %j', text => {
    expect(parseJoinLink(text)).toBeNull();
});

test.each(['“Saturday Bakers”', 'https://example.com/get', 'K7QM 4XWD', 'sauteday://join/K7QM4XWD'])(
    'formatInvitation includes %s',
    expectedText => {
        expect(buildInvitation('Saturday Bakers')).toContain(expectedText);
    },
);
