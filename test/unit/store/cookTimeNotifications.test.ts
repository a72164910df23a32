import {Settings} from 'luxon';
import {cookTimeNotificationSource} from '../../../src/store/groups/cookTimeNotifications';
import {groupReceived, groupSummaryReceived} from '../../../src/store/groups/groupsSlice';
import {rootReducer} from '../../../src/store/rootReducer';
import {accountReceived} from '../../../src/store/user/userSlice';
import {buildAccount} from '../../support/builders';
import {buildGroup, buildGroupSummary} from '../../support/groupBuilders';

/** London's clocks went forward 30 minutes earlier. */
const COOK_AT_MS = Date.parse('2027-03-28T01:30Z');

function listReminders(...actions) {
    const state = [
        groupReceived(buildGroup()),
        groupSummaryReceived({groupId: 'group-1', summary: buildGroupSummary({cook_at_ms: COOK_AT_MS})}),
        ...actions,
    ].reduce(rootReducer, undefined);
    return cookTimeNotificationSource.listExpected(cookTimeNotificationSource.selectInput(state), 0, true);
}

afterEach(() => {
    Settings.defaultZone = 'system';
});

test.each([
    ['Europe/London', '02:30'],
    ['Asia/Kolkata', '07:00'],
])('the reminder in %s names %s and fires at the same instant', (zone, expectedTime) => {
    Settings.defaultZone = zone;

    expect(listReminders()).toMatchObject([
        {title: `Saturday Bakers planned to cook at ${expectedTime}`, firesAtMs: Date.parse('2027-03-28T00:30Z')},
    ]);
});

test('a group that the user has left has no reminder', () => {
    expect(listReminders(accountReceived(buildAccount({group_ids: []})))).toEqual([]);
});
