import {HOUR_MS} from '../../../src/entities/time';
import {migrateGroups} from '../../../src/migrations/version2/caches';
import {selectCookTogetherMemberIds, selectGroupsByActivity} from '../../../src/store/groups/groupSelectors';
import {
    groupEntryChanged,
    groupReceived,
    groupSummaryReceived,
    membersReceived,
    selectAreGroupsLoaded,
    selectGroupEntry,
    selectGroups,
} from '../../../src/store/groups/groupsSlice';
import {rootReducer} from '../../../src/store/rootReducer';
import {accountReceived, profileReceived} from '../../../src/store/user/userSlice';
import {buildAccount, buildProfile} from '../../support/builders';
import {buildGroup, buildGroupSummary, buildIds, buildMember} from '../../support/groupBuilders';

function buildState(...actions) {
    return [
        accountReceived(buildAccount({group_ids: ['group-1', 'group-2']})),
        groupReceived(buildGroup()),
        groupEntryChanged({groupId: 'group-1', invite_code: 'K7QM4XWD'}),
        ...actions,
    ].reduce(rootReducer, undefined);
}

test('selectGroups sorts the groups by name', () => {
    const state = buildState(groupReceived(buildGroup({id: 'group-2', name: 'flat 4'})));

    expect(selectGroups(state).map(group => group.name)).toEqual(['flat 4', 'Saturday Bakers']);
});

test('selectAreGroupsLoaded is false while a listed group has not arrived', () => {
    expect(selectAreGroupsLoaded(buildState())).toBe(false);
});

test('accountReceived deletes the cache of a group that the account no longer lists', () => {
    expect(buildState(accountReceived(buildAccount())).groups.entries_by_id).toEqual({});
});

test.each([
    [{name: 'Sunday Bakers'}, 'K7QM4XWD'],
    [{owner_id: 'user-2'}, null],
])('groupReceived with %j leaves the cached invite_code as %s', (changes, expectedCode) => {
    const state = buildState(groupReceived(buildGroup(changes)));

    expect(selectGroupEntry(state, 'group-1').invite_code).toBe(expectedCode);
});

test('selectGroupsByActivity lists a group with a submission before one with none', () => {
    const state = buildState(
        groupReceived(buildGroup({id: 'group-2', name: 'Flat 4'})),
        groupSummaryReceived({groupId: 'group-1', summary: buildGroupSummary({latest_submissions: [{created_at: 1}]})}),
    );

    expect(selectGroupsByActivity(state).map(group => group.name)).toEqual(['Saturday Bakers', 'Flat 4']);
});

test('membersReceived drops a requested member whom the server did not return, and keeps the others', () => {
    const members = buildIds('user', 3).map(user_id => buildMember({user_id}));
    const state = buildState(
        groupEntryChanged({groupId: 'group-1', members}),
        membersReceived({groupId: 'group-1', userIds: ['user-1', 'user-2'], members: [members[0]]}),
    );

    expect(selectGroupEntry(state, 'group-1').members.map(({id}) => id)).toEqual(['user-1', 'user-3']);
});

describe('a version 1 group with 3 stored members', () => {
    const STORING_ACTIONS = [
        groupReceived(buildGroup({member_count: 3})),
        groupEntryChanged({groupId: 'group-1', members: buildIds('user', 3).map(user_id => buildMember({user_id}))}),
    ];

    test('keeps them when its summary lists only one', () => {
        const state = buildState(
            ...STORING_ACTIONS,
            groupSummaryReceived({groupId: 'group-1', summary: buildGroupSummary()}),
        );

        expect(selectGroupEntry(state, 'group-1').members).toHaveLength(3);
    });

    test('drops them when its member_count becomes 2', () => {
        const state = buildState(...STORING_ACTIONS, groupReceived(buildGroup({member_count: 2})));

        expect(selectGroupEntry(state, 'group-1').members).toEqual([]);
    });
});

test.each([
    [2, 1, 1],
    [100, 1, 30],
    [100, 2, 0],
])(
    'selectCookTogetherMemberIds of %i members, %i h before the cook time, has %i ids',
    (memberCount, hourCount, expected) => {
        const summary = buildGroupSummary({
            last_streak_weeks_by_user_id: Object.fromEntries(buildIds('user', memberCount).map(id => [id, null])),
            cook_at_ms: hourCount * HOUR_MS,
        });
        const state = buildState(profileReceived(buildProfile()), groupSummaryReceived({groupId: 'group-1', summary}));

        expect(selectCookTogetherMemberIds(state, 0)).toHaveLength(expected);
    },
);

test('migrateGroups drops two stored members of a group that has one', () => {
    const entry = {group: buildGroup({member_count: 1}), members: [buildMember(), buildMember({user_id: 'user-2'})]};

    expect(migrateGroups({entries_by_id: {'group-1': entry}}).entries_by_id['group-1'].members).toEqual([]);
});
