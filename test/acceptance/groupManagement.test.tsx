import {act, fireEvent, waitFor} from '@testing-library/react-native';
import {formatInviteCode} from '../../src/entities/inviteCode';
import {callFunction} from '../../src/services/callable';
import {launchApp} from '../support/app';
import {assertDocument} from '../support/assertions';
import {createUser, readDocument} from '../support/backend';
import {registerCleanup} from '../support/cleanup';
import {createGroup} from '../support/groups';
import {chooseGroupAction, openGroup, submitInviteCode, typeGroupName} from '../support/groupScreens';
import {
    chooseMenuAction,
    findText,
    getScreen,
    pressBarButton,
    pressButton,
    typeText,
    waitForTextRemoval,
} from '../support/screen';

const CODE_PATTERN = /^[A-Z2-9]{4} [A-Z2-9]{4}$/;
const EMPTY_LIST_TITLE = 'Cook with your people';

/** Both presses precede the next render. */
function pressTwice(name) {
    const button = getScreen().getByRole('button', {name});
    act(() => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
}

async function readGroupIds(user) {
    return (await readDocument(`accounts/${user.id}`)).group_ids;
}

/** Opens the group of Maya and Jo as its `owner` or as its `member`. */
async function launchInGroup(role) {
    const group = await createGroup({memberNames: ['Jo']});
    const app = await launchApp(role === 'owner' ? group.owner : group.members[0]);
    await openGroup();
    return {...group, app};
}

test('a double tap on Create group creates one group and shows its code', async () => {
    const user = await createUser();
    await launchApp(user);
    await typeGroupName('Flat 4');

    pressTwice('Create group');

    expect(await findText(CODE_PATTERN)).toBeOnTheScreen();
    expect(await readGroupIds(user)).toHaveLength(1);
});

test('Create group, repeated with another name after a lost reply, leaves one group with that name', async () => {
    const user = await createUser();
    const app = await launchApp(user);
    await typeGroupName('Flat 4');
    app.networkMonitor.setMode('dropping_replies');
    await pressButton('Create group');
    await waitFor(async () => expect(await readGroupIds(user)).toHaveLength(1));
    app.networkMonitor.setMode('online');
    await findText(/We didn't hear back/);
    await typeText('Group name', 'Flat 5');
    await waitForTextRemoval('Offline');

    await pressButton('Create group');

    expect(await findText('Flat 5')).toBeOnTheScreen();
    expect(await readGroupIds(user)).toHaveLength(1);
});

test('a double tap on Regenerate asks once', async () => {
    const {app, inviteCode} = await launchInGroup('owner');
    await pressButton('Invite');
    await findText(formatInviteCode(inviteCode));

    pressTwice('Regenerate');

    await waitForTextRemoval(formatInviteCode(inviteCode));
    expect(app.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
});

test('Save shows the new name and tag on Group Detail', async () => {
    await launchInGroup('owner');
    await chooseGroupAction('Rename or edit tags');
    await typeText('Group name', 'Sunday Bakers');
    await typeText('Tags (optional)', 'Crème brûlée');

    await pressButton('Save');

    expect(await findText('Sunday Bakers')).toBeOnTheScreen();
    expect(await findText('2 members · #creme-brulee')).toBeOnTheScreen();
});

test('removing a member shows the owner a new code', async () => {
    const {inviteCode} = await launchInGroup('owner');
    await findText(formatInviteCode(inviteCode));
    await pressButton(/2 members/);
    await pressButton('Options for Jo');

    await chooseMenuAction('Remove from group');

    await waitForTextRemoval('Jo');
    await pressBarButton('Back');
    expect(await findText(CODE_PATTERN)).not.toHaveTextContent(formatInviteCode(inviteCode));
});

test('a member who is removed while looking at the group is told once and returned to the list', async () => {
    const {app, groupId, owner, members} = await launchInGroup('member');
    await pressButton(/2 members/);

    await callFunction(owner.firebase, 'removeMember', {group_id: groupId, user_id: members[0].id});

    expect(await findText(EMPTY_LIST_TITLE)).toBeOnTheScreen();
    expect(app.dialogs.showMessage.mock.calls).toEqual([
        [expect.objectContaining({title: "You're no longer in “Saturday Bakers”"})],
    ]);
});

test.each([
    ['member', 'Leave group'],
    ['owner', 'Delete group'],
])('the %s who chooses %s returns to the list without a removal notice', async (role, label) => {
    const {app} = await launchInGroup(role);

    await chooseGroupAction(label);

    expect(await findText(EMPTY_LIST_TITLE)).toBeOnTheScreen();
    expect(app.dialogs.showMessage).not.toHaveBeenCalled();
});

test('a member who leaves and rejoins sees the group with 2 members', async () => {
    const {inviteCode} = await launchInGroup('member');
    await chooseGroupAction('Leave group');
    await findText(EMPTY_LIST_TITLE);

    await submitInviteCode(inviteCode);

    expect(await findText('2 members')).toBeOnTheScreen();
});

test('an owner who transfers the group sees it as a member', async () => {
    await launchInGroup('owner');
    await chooseGroupAction('Transfer ownership');

    await pressButton(/Jo/);

    await findText('2 members');
    expect(getScreen().queryByText('Invite')).toBeNull();
});

test('an owner who leaves through a transfer leaves the group to the new owner', async () => {
    const {groupId} = await launchInGroup('owner');
    await chooseGroupAction('Leave group');

    await pressButton(/Jo/);

    await findText(EMPTY_LIST_TITLE);
    expect(await readDocument(`groups/${groupId}`)).toMatchObject({owner_name: 'Jo', member_count: 1});
});

test('Transfer and leave does both when its reply is lost', async () => {
    const {app, groupId} = await launchInGroup('owner');
    await chooseGroupAction('Leave group');
    await findText('Jo');
    app.networkMonitor.setMode('dropping_replies');

    await pressButton(/Jo/);

    await assertDocument(`groups/${groupId}`, {owner_name: 'Jo', member_count: 1});
});

test('Create group blames the server, not the connection, for HTTP 500', async () => {
    const sendRequest = global.fetch;
    const fetchSpy = jest
        .spyOn(global, 'fetch')
        .mockImplementation(async (url, options) =>
            url.endsWith('/createGroup') ? new Response('', {status: 500}) : sendRequest(url, options),
        );
    registerCleanup(() => fetchSpy.mockRestore());
    await launchApp(await createUser());
    await typeGroupName('Flat 4');

    await pressButton('Create group');

    expect(await findText('Something went wrong on our side. Try again in a moment.')).toBeOnTheScreen();
});

test('the form for a new group is empty again once a request whose reply was lost has created it', async () => {
    const user = await createUser();
    const app = await launchApp(user);
    await typeGroupName('Saturday Bakers');
    app.networkMonitor.setMode('dropping_replies');
    await pressButton('Create group');
    await assertDocument(`accounts/${user.id}`, {group_ids: [expect.any(String)]});
    await pressBarButton('Back');
    app.networkMonitor.setMode('online');
    await findText('Saturday Bakers');

    await pressButton(/^Create/);

    expect(getScreen().getByLabelText('Group name')).toHaveDisplayValue('');
});
