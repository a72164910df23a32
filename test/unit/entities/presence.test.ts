import fc from 'fast-check';
import {
    formatBusiestStep,
    formatGroupMemberNames,
    getLiveEntries,
    getOverflow,
    mergeEntries,
    NO_OVERFLOW,
    summarizePresence,
} from '../../../src/entities/presence';

function buildEntries(stepIndexes) {
    return stepIndexes.map((step, index) => ({user_id: `user-${index}`, display_name: `Cook${index} Smith`, step}));
}

test("getLiveEntries drops an entry at 60 s, whatever the error of the phone's clock", () => {
    const entries = [
        {user_id: 'live', lastBeat: 40_001},
        {user_id: 'expired', lastBeat: 40_000},
    ];
    fc.assert(
        fc.property(fc.integer({min: -600_000, max: 600_000}), clockErrorMs => {
            const viewer = {userId: 'viewer', serverClockOffsetMs: -clockErrorMs};

            expect(getLiveEntries(entries, viewer, 100_000 + clockErrorMs)).toMatchObject([{user_id: 'live'}]);
        }),
    );
});

test("summarizePresence lists the people on the viewer's step first", () => {
    const {people} = summarizePresence({entries: buildEntries([0, 3, 1, 3]), overflow: NO_OVERFLOW}, 3, []);

    expect(people.map(({step}) => step)).toEqual([3, 3, 0, 1]);
});

test('summarizePresence omits a blocked person', () => {
    const summary = summarizePresence({entries: buildEntries([0, 0]), overflow: NO_OVERFLOW}, 0, ['user-0']);

    expect(summary).toMatchObject({people: [{user_id: 'user-1'}], totalCount: 1});
});

test("summarizePresence adds the overflow of the viewer's step", () => {
    const overflow = {totalCount: 12, countsByStepIndex: [5, 7]};

    expect(summarizePresence({entries: buildEntries([1]), overflow}, 1, [])).toMatchObject({
        totalCount: 13,
        sameStepCount: 8,
    });
});

test.each([
    ['has no entry', {userId: 'viewer', joinedAtMs: null}, {totalCount: 12, countsByStepIndex: [5, 7]}],
    ['is listed', {userId: 'user-0', joinedAtMs: 1000}, {totalCount: 12, countsByStepIndex: [5, 7]}],
    ['is only counted', {userId: 'viewer', joinedAtMs: 1000}, {totalCount: 11, countsByStepIndex: [5, 6]}],
])('getOverflow counts only other people when the viewer %s', (_, viewer, expected) => {
    const page = {entries: [{user_id: 'user-0', joined_at: 2000}], overflow_counts: [5, 7]};

    expect(getOverflow(page, {...viewer, stepIndex: 1})).toEqual(expected);
});

test('getOverflow subtracts the viewer only once a page lists someone who joined after them', () => {
    const viewer = {userId: 'viewer', stepIndex: 0, joinedAtMs: 2000};
    const pages = [1000, 3000].map(joined_at => ({entries: [{user_id: 'user-0', joined_at}], overflow_counts: [12]}));

    expect(pages.map(page => getOverflow(page, viewer).totalCount)).toEqual([12, 11]);
});

test.each([
    [[], null],
    [[4], 'Cook0 is on step 5'],
    [[0, 2, 2], 'Cook1 and Cook2 are on step 3'],
])('formatBusiestStep of the steps %j is %j', (stepIndexes, expected) => {
    expect(formatBusiestStep(buildEntries(stepIndexes))).toBe(expected);
});

test("summarizePresence lists a group member before a stranger on the viewer's step", () => {
    const {people} = summarizePresence({entries: buildEntries([0, 3, 1]), overflow: NO_OVERFLOW}, 3, [], ['user-2']);

    expect(people.map(({user_id}) => user_id)).toEqual(['user-2', 'user-1', 'user-0']);
});

test("mergeEntries replaces a person's older entry", () => {
    const snapshot = {entries: buildEntries([0]), overflow: NO_OVERFLOW};

    expect(mergeEntries(snapshot, buildEntries([1, 1])).entries).toEqual(buildEntries([1, 1]));
});

test.each([
    ['is listed', {user_id: 'user-0', joined_at: 1000}, {totalCount: 12, countsByStepIndex: [5, 7]}],
    ['is newer than the page', {user_id: 'member', joined_at: 3000}, {totalCount: 12, countsByStepIndex: [5, 7]}],
    ['is only counted', {user_id: 'member', joined_at: 1000}, {totalCount: 11, countsByStepIndex: [5, 6]}],
])('mergeEntries counts a member once who %s', (_, member, expected) => {
    const snapshot = {
        entries: [{user_id: 'user-0', joined_at: 2000}],
        overflow: {totalCount: 12, countsByStepIndex: [5, 7]},
    };

    expect(mergeEntries(snapshot, [{...member, step: 1}]).overflow).toEqual(expected);
});

test.each([
    [0, null],
    [1, 'Cook0'],
    [2, 'Cook0 and Cook1'],
    [3, 'Cook0, Cook1 +1'],
])('formatGroupMemberNames of %i members is %j', (groupMemberCount, expected) => {
    expect(formatGroupMemberNames({people: buildEntries([0, 0, 0, 0]), groupMemberCount})).toBe(expected);
});
