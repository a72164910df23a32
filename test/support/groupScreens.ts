import {groupEntryChanged, groupReceived, groupSummaryReceived} from '../../src/store/groups/groupsSlice';
import {accountReceived} from '../../src/store/user/userSlice';
import {buildAccount} from './builders';
import {buildGroup, buildGroupSummary, buildMember, INVITE_CODE} from './groupBuilders';
import {chooseMenuAction, pressBarButton, pressButton, typeText} from './screen';

const DEFAULT_MEMBERS = [buildMember({role: 'owner'}), buildMember({user_id: 'user-2', display_name: 'Jo'})];

/** Returns the actions with which `launchCachedApp` stores Saturday Bakers. `group` and `summary` are overrides. */
export function buildGroupActions({members = DEFAULT_MEMBERS, group, summary} = {}) {
    const last_streak_weeks_by_user_id = Object.fromEntries(
        members.map(({id, last_streak_week}) => [id, last_streak_week]),
    );
    return [
        accountReceived(buildAccount({group_ids: ['group-1']})),
        groupReceived(buildGroup({member_count: members.length, ...group})),
        groupEntryChanged({groupId: 'group-1', invite_code: INVITE_CODE, members}),
        groupSummaryReceived({
            groupId: 'group-1',
            summary: buildGroupSummary({last_streak_weeks_by_user_id, ...summary}),
        }),
    ];
}

export async function openGroup(name = /Saturday Bakers/) {
    await pressBarButton('Groups tab');
    await pressButton(name);
}

export async function chooseGroupAction(label) {
    await pressBarButton('Group options');
    await chooseMenuAction(label);
}

export async function typeGroupName(name) {
    await pressBarButton('Groups tab');
    await pressButton('Create a group');
    await typeText('Group name', name);
}

export async function submitInviteCode(text) {
    await pressBarButton('Groups tab');
    await pressButton('Join with code');
    await typeText('Invite code', text);
    await pressButton('Join group');
}
