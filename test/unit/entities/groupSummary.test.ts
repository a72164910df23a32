import {
    formatCookedCount,
    listCookedMemberIds,
    listFeaturedMemberIds,
    listMemberIds,
} from '../../../src/entities/groupSummary';
import {buildGroupSummary} from '../../support/groupBuilders';

const summary = buildGroupSummary({
    last_streak_weeks_by_user_id: {sam: null, maya: '2026-12-26', jo: '2027-01-02', kenji: '2027-01-09'},
});

test.each([
    ['2027-01-02', ['jo', 'kenji']],
    ['2027-01-09', ['kenji']],
    ['2027-01-16', []],
])('listCookedMemberIds returns, for a reader in the week of %s, %j', (weekDate, expectedIds) => {
    expect(listCookedMemberIds(summary, weekDate)).toEqual(expectedIds);
});

test('listMemberIds lists the members who cooked most recently first', () => {
    expect(listMemberIds(summary)).toEqual(['kenji', 'jo', 'maya', 'sam']);
});

test.each([
    [[], ['jo', 'sam', 'maya']],
    [['kenji'], ['kenji', 'jo', 'maya']],
    [
        ['maya', 'kenji'],
        ['kenji', 'maya', 'jo'],
    ],
    [
        ['jo', 'sam', 'kenji'],
        ['jo', 'sam', 'maya'],
    ],
])('listFeaturedMemberIds for maya, when %j have cooked, is %j', (cookedIds, expectedIds) => {
    expect(listFeaturedMemberIds(['maya', 'jo', 'sam', 'kenji'], cookedIds, 'maya', 3)).toEqual(expectedIds);
});

test.each([
    [0, 6, 'Be the first to cook this week'],
    [1, 4, '1 of 4 has cooked this week'],
    [4, 6, '4 of 6 have cooked this week'],
    [6, 6, 'Everyone has cooked this week'],
    [1, 1, "You've cooked this week"],
])('formatCookedCount of %i in %i is "%s"', (cookedCount, memberCount, expectedText) => {
    expect(formatCookedCount(cookedCount, memberCount)).toBe(expectedText);
});
