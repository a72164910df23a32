import {isInFeed} from '../../../src/entities/feed';
import {buildSubmission} from '../../support/submissionBuilders';

test.each([
    [{}, {}, true],
    [{visibility: 'private'}, {}, false],
    [{hidden: true}, {challengeId: 'flatbread'}, false],
    [{visibility: 'private'}, {authorId: 'user-1'}, true],
    [{tags: ['bread']}, {tag: 'bread'}, true],
    [{tags: ['soup']}, {tag: 'bread'}, false],
    [{group_ids: ['group-1']}, {groupId: 'group-1'}, true],
    [{visibility: 'public'}, {groupId: 'group-1'}, false],
])('isInFeed of a submission with %j and the filter %j is %s', (overrides, filter, expected) => {
    expect(isInFeed(buildSubmission(overrides), filter)).toBe(expected);
});
