import {getCommentAudienceIds} from '../../../src/entities/comment';

test.each([
    [['family', 'runners'], ['family', 'bakers'], ['family']],
    [['public'], ['family'], ['public']],
    [['runners'], ['family'], []],
])('getCommentAudienceIds narrows %j for a member of %j to %j', (audienceIds, writerGroupIds, expectedIds) => {
    expect(getCommentAudienceIds(audienceIds, writerGroupIds)).toEqual(expectedIds);
});
