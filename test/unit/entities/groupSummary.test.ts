import {listCookedMemberIds, listMemberIds} from '../../../src/entities/groupSummary';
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
