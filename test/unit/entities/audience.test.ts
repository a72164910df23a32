import fc from 'fast-check';
import {
    canReadSubmission,
    formatAudience,
    formatCommentAudience,
    getAudienceFields,
    removeGroupFromAudience,
} from '../../../src/entities/audience';

const GROUP_IDS = ['family', 'bakers', 'club'];
const audienceArbitrary = fc.record({
    visibility: fc.constantFrom('public', 'groups', 'private'),
    group_ids: fc.subarray(GROUP_IDS),
    hidden: fc.boolean(),
});

test.each([
    ['public', false, ['public']],
    ['groups', false, ['family']],
    ['private', false, []],
    ['public', true, []],
    ['groups', true, []],
])('getAudienceFields gives visibility %s with hidden = %s the audience %j', (visibility, hidden, expectedIds) => {
    expect(getAudienceFields({visibility, group_ids: ['family'], hidden}).audience_ids).toEqual(expectedIds);
});

test.each([
    [['family', 'bakers'], {visibility: 'groups', group_ids: ['bakers'], audience_ids: ['bakers']}],
    [['family'], {visibility: 'private', group_ids: [], audience_ids: []}],
])('removeGroupFromAudience takes family out of %j', (group_ids, expectedFields) => {
    const audience = {visibility: 'groups', group_ids, hidden: false};

    expect(removeGroupFromAudience(audience, 'family')).toMatchObject(expectedFields);
});

test('removeGroupFromAudience removes that one audience id and adds none', () => {
    fc.assert(
        fc.property(audienceArbitrary, fc.constantFrom(...GROUP_IDS), (audience, groupId) => {
            const expectedIds = getAudienceFields(audience).audience_ids.filter(id => id !== groupId);

            expect(removeGroupFromAudience(audience, groupId).audience_ids).toEqual(expectedIds);
        }),
    );
});

test.each([
    [[], {id: 'author', group_ids: []}, true],
    [[], {id: 'reader', group_ids: ['family']}, false],
    [['public'], {id: 'reader', group_ids: []}, true],
    [['bakers', 'family'], {id: 'reader', group_ids: ['family']}, true],
    [['bakers'], {id: 'reader', group_ids: ['family']}, false],
])('canReadSubmission for the audience %j and the reader %j returns %s', (audience_ids, reader, expected) => {
    expect(canReadSubmission({user_id: 'author', audience_ids}, reader)).toBe(expected);
});

test.each([
    [{visibility: 'public'}, 'Everyone'],
    [{visibility: 'private'}, 'Only you'],
    [{visibility: 'groups', group_ids: ['group-1']}, 'Saturday Bakers'],
    [{visibility: 'groups', group_ids: ['other-group', 'group-1']}, 'Saturday Bakers + 1 more'],
    [{visibility: 'public', hidden: true}, 'Hidden by our team'],
])('formatAudience of %j is "%s"', (audience, expected) => {
    expect(formatAudience(audience, [{id: 'group-1', name: 'Saturday Bakers'}])).toBe(expected);
});

test.each([
    [['public'], 'Everyone can read this'],
    [['bakers'], 'Only bakers can read this'],
    [['family', 'club'], 'Only family and club can read this'],
    [GROUP_IDS, 'Only family and 2 more of your groups can read this'],
])('formatCommentAudience of %j is "%s"', (audienceIds, expectedText) => {
    const groups = GROUP_IDS.map(id => ({id, name: id}));

    expect(formatCommentAudience(audienceIds, groups)).toBe(expectedText);
});
