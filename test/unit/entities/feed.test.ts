import {formatWeeklyAuthorCount, isInFeed} from '../../../src/entities/feed';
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

test.each([
    [{jo: [12, 11], tom: [10], sam: [9]}, true, '2 posted this week'],
    [{jo: [12], tom: [10]}, true, '2+ posted this week'],
    [{jo: [12]}, false, '1 posted this week'],
    [{sam: [9]}, false, null],
])('formatWeeklyAuthorCount of %j with hasMore %s, from time 10, is %j', (timesByUserId, hasMore, expected) => {
    const entries = Object.entries(timesByUserId).flatMap(([user_id, times]) =>
        times.map(created_at => ({user_id, created_at})),
    );

    expect(formatWeeklyAuthorCount({entries, hasMore}, 10)).toBe(expected);
});
