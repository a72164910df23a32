import {getCommentAudienceIds, narrowCommentAudience} from '../../../src/entities/comment';

test.each([
    [['family', 'runners'], ['family', 'bakers'], ['family']],
    [['public'], ['family'], ['public']],
    [['runners'], ['family'], []],
])('getCommentAudienceIds narrows %j for a member of %j to %j', (audienceIds, writerGroupIds, expectedIds) => {
    expect(getCommentAudienceIds(audienceIds, writerGroupIds)).toEqual(expectedIds);
});

test.each([
    [['public'], ['family', 'runners'], ['family']],
    [['family', 'bakers'], ['family'], ['family']],
    [['family'], ['family', 'bakers'], ['family']],
    [['family'], ['bakers'], []],
    [['family'], ['public'], []],
])(
    'narrowCommentAudience of %j on a submission that now has %j returns %j',
    (audience_ids, audienceIds, expectedIds) => {
        expect(narrowCommentAudience({audience_ids}, audienceIds, ['family', 'bakers'])).toEqual(expectedIds);
    },
);
