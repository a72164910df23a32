import fc from 'fast-check';
import {
    appendPage,
    buildPage,
    createFeed,
    formatWeeklyAuthorCount,
    mergePendingPage,
    receiveFirstPage,
} from '../../../src/entities/feed';

const PAGE_SIZE = 3;

function buildEntries(times) {
    return times.map(created_at => ({id: `post-${created_at}`, created_at}));
}

function fetchPage(times, cursor = {created_at: Infinity}) {
    return buildPage([buildEntries(times.filter(time => time < cursor.created_at))], PAGE_SIZE);
}

function loadAllPages(feed, times) {
    const cursor = feed.entries.at(-1);
    return feed.hasMore ? loadAllPages(appendPage(feed, cursor, fetchPage(times, cursor)), times) : feed;
}

function listTimes({entries}) {
    return entries.map(entry => entry.created_at);
}

test('buildPage merges the results of several queries without a repeat', () => {
    expect(listTimes(buildPage([buildEntries([5, 3, 1]), buildEntries([5, 4])], PAGE_SIZE))).toEqual([5, 4, 3]);
});

test('receiveFirstPage removes a deleted post at once, and withholds a new one', () => {
    const feed = receiveFirstPage(createFeed(fetchPage([3, 2, 1])), fetchPage([4, 3, 1]));

    expect(listTimes(feed)).toEqual([3, 1]);
});

test('appendPage ignores a page for a cursor at which the feed no longer ends', () => {
    const feed = createFeed(fetchPage([9, 8, 7]));

    expect(appendPage(feed, {id: 'post-3', created_at: 3}, fetchPage([2, 1]))).toBe(feed);
});

test('a feed lists every post once, in order, however many arrive between two snapshots', () => {
    fc.assert(
        fc.property(fc.nat(10), fc.nat(10), (initialCount, addedCount) => {
            const times = Array.from(
                {length: initialCount + addedCount},
                (_, index) => initialCount + addedCount - index,
            );
            const initialTimes = times.slice(addedCount);
            const initialFeed = loadAllPages(createFeed(fetchPage(initialTimes)), initialTimes);

            const feed = mergePendingPage(receiveFirstPage(initialFeed, fetchPage(times)));

            expect(listTimes(loadAllPages(feed, times))).toEqual(times);
        }),
    );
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
