import fc from 'fast-check';
import {
    formatInvitation,
    formatInviteCode,
    INVITE_CODE_ALPHABET,
    parseInviteCode,
    parseJoinLink,
} from '../../../src/entities/inviteCode';

const codeArbitrary = fc.string({unit: fc.constantFrom(...INVITE_CODE_ALPHABET), minLength: 8, maxLength: 8});

const VERSION_1_INVITATION = `Come and cook with me in “Team 2345” on Sautéday. There's a new recipe to try together every Saturday.

1. Get the app: https://example.com/get
2. Sign in, open Groups and tap “Join with code”
3. Enter this code: ABCD EFGH

Already have the app? Open sauteday://join/ABCDEFGH`;

function buildInvitation(groupName, inviteCode = 'K7QM4XWD') {
    return formatInvitation({groupName, inviteCode, invitationUrl: 'https://example.com/showInvitation'});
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
    'https://example.com/showInvitation#K7QM4XWD',
    '(https://abcd2345.example.com/showInvitation/?from=chat#k7qm4xwd).',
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
    'https://example.com/showInvitation#K7QM4XW',
    'Join Saturday Bakers',
    'K7QM4XWD or H2NP5RST',
])('parseInviteCode returns null for %j', text => {
    expect(parseInviteCode(text)).toBeNull();
});

test.each(['Saturday Bakers', 'Team 2345', 'code: AAAA2222', 'sauteday://join/AAAA2222', 'https://a.example#AAAA2222'])(
    'parseInviteCode returns the linked code of an invitation to %j',
    groupName => {
        expect(parseInviteCode(buildInvitation(groupName))).toBe('K7QM4XWD');
    },
);

test.each([
    ['with', VERSION_1_INVITATION],
    ['without', VERSION_1_INVITATION.split('Already')[0]],
])('parseInviteCode returns the code of a version 1 invitation %s its link', (_, text) => {
    expect(parseInviteCode(text)).toBe('ABCDEFGH');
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

test('parseJoinLink returns the code of any join link', () => {
    fc.assert(
        fc.property(codeArbitrary, code => {
            expect(parseJoinLink(`sauteday://join/${code}`)).toBe(code);
        }),
    );
});

test.each(['K7QM4XWD', 'app.sauteday:/oauth2redirect?code=K7QM4XWD'])('parseJoinLink returns null for %j', text => {
    expect(parseJoinLink(text)).toBeNull();
});

test('formatInvitation names the group', () => {
    expect(buildInvitation('Saturday Bakers')).toContain('“Saturday Bakers”');
});

test('formatInvitation has one link, whose fragment is the code', () => {
    expect(buildInvitation('Saturday Bakers').match(/\S+:\/\/\S+/g)).toEqual([
        'https://example.com/showInvitation#K7QM4XWD',
    ]);
});
