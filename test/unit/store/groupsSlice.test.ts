import {
    groupEntryChanged,
    groupReceived,
    selectAreGroupsLoaded,
    selectGroupEntry,
    selectGroups,
} from '../../../src/store/groups/groupsSlice';
import {rootReducer} from '../../../src/store/rootReducer';
import {accountReceived} from '../../../src/store/user/userSlice';
import {buildAccount} from '../../support/builders';
import {buildGroup} from '../../support/groupBuilders';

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
