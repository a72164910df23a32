import {act} from '@testing-library/react-native';
import {formatInvitation} from '../../src/entities/inviteCode';
import {groupEntryChanged, groupReceived} from '../../src/store/groups/groupsSlice';
import {accountReceived} from '../../src/store/user/userSlice';
import {launchCachedApp} from '../support/app';
import {buildAccount} from '../support/builders';
import {buildGroup, buildMember} from '../support/groupBuilders';
import {openGroup, submitInviteCode, typeGroupName} from '../support/groupScreens';
import {chooseMenuAction, findText, getScreen, pressBarButton, pressButton, typeText} from '../support/screen';

const OFFLINE_MESSAGE = "This needs a connection. Try again when you're back online.";

async function launchOfflineApp(groupOverrides) {
    const members = [buildMember({user_id: 'user-2', display_name: 'Jo'}), buildMember({role: 'owner'})];
    const app = await launchCachedApp([
        accountReceived(buildAccount({group_ids: ['group-1']})),
        groupReceived(buildGroup({member_count: 2, ...groupOverrides})),
        groupEntryChanged({groupId: 'group-1', invite_code: 'K7QM4XWD', members}),
    ]);
    await act(async () => app.networkMonitor.setMode('offline'));
    return app;
}

describe('Group Detail', () => {
    test('Copy puts the cached code on the clipboard', async () => {
        const app = await launchOfflineApp();
        await openGroup();

        await pressButton(/Copy code/);

        expect(app.clipboard.copyText).toHaveBeenCalledWith('K7QM4XWD');
    });

    test('Share sends the name and the invitation link', async () => {
        const app = await launchOfflineApp();
        await openGroup();

        await pressButton('Share');

        expect(app.sharing.shareText.mock.lastCall[0]).toMatch(/Saturday Bakers.*showInvitation#K7QM4XWD$/s);
    });

    test('a member sees no invite code', async () => {
        await launchOfflineApp({owner_id: 'user-2', owner_name: 'Jo'});

        await openGroup();

        expect(await findText('To invite someone, ask Jo for the code')).toBeOnTheScreen();
        expect(getScreen().queryByText('K7QM 4XWD')).toBeNull();
    });

    test('Members lists the cached members with the owner first', async () => {
        await launchOfflineApp();
        await openGroup();

        await pressButton(/2 members/);

        const roleLabels = getScreen().getAllByText(/^(Owner|Member)\b/);
        expect(roleLabels.map(label => label.props.children)).toEqual(['Owner · You', 'Member']);
    });

    test.each([
        [2, 'Who takes over?'],
        [1, "You're the only member"],
    ])('the owner of a group of %i who tries to leave sees "%s" and Delete group', async (memberCount, title) => {
        await launchOfflineApp({member_count: memberCount});
        await openGroup();
        await pressBarButton('Group options');

        await chooseMenuAction('Leave group');

        expect(await findText(title)).toBeOnTheScreen();
        expect(getScreen().getByRole('button', {name: 'Delete group'})).toBeEnabled();
    });

    test('the edit form keeps an unsaved name after Back', async () => {
        await launchOfflineApp();
        await openGroup();
        await pressButton('Add tags');
        await typeText('Group name', 'Sunday Bakers');
        await pressBarButton('Back');

        await pressButton('Add tags');

        expect(getScreen().getByLabelText('Group name')).toHaveDisplayValue('Sunday Bakers');
    });

    test('Discard changes restores the saved name', async () => {
        await launchOfflineApp();
        await openGroup();
        await pressButton('Add tags');
        await typeText('Group name', 'Sunday Bakers');

        await pressButton('Discard changes');

        expect(getScreen().getByLabelText('Group name')).toHaveDisplayValue('Saturday Bakers');
    });

    test('Regenerate says that it needs a connection', async () => {
        const app = await launchOfflineApp();
        await openGroup();

        await pressButton('Regenerate');

        expect(app.dialogs.showMessage.mock.lastCall[0].message).toBe(OFFLINE_MESSAGE);
    });
});

describe('New group', () => {
    test('Create group says that it needs a connection and keeps the name', async () => {
        await launchOfflineApp();
        await typeGroupName('Flat 4');

        await pressButton('Create group');

        expect(getScreen().getByRole('alert')).toHaveTextContent(OFFLINE_MESSAGE);
        expect(getScreen().getByLabelText('Group name')).toHaveDisplayValue('Flat 4');
    });

    test('the form keeps its name after Back', async () => {
        await launchOfflineApp();
        await typeGroupName('Flat 4');
        await pressBarButton('Back');

        await pressButton('Create a group');

        expect(getScreen().getByLabelText('Group name')).toHaveDisplayValue('Flat 4');
    });

    test.each([
        ['   ', '', "A group's name needs 3–40 characters"],
        ['Flat 4', '寿司', 'A tag has 2–24 characters: letters a–z, numbers and hyphens'],
        ['Flat 4', 'aa, bb, cc, dd, ee, ff', 'You can add up to 5 tags'],
    ])('the name %j with the tags %j is refused with "%s"', async (name, tagText, expectedMessage) => {
        await launchOfflineApp();
        await typeGroupName(name);
        await typeText('Tags (optional)', tagText);

        await pressButton('Create group');

        expect(getScreen().getByRole('alert')).toHaveTextContent(expectedMessage);
    });

    test('a pressed suggestion replaces the typed text', async () => {
        await launchOfflineApp();
        await typeGroupName('Flat 4');
        await typeText('Tags (optional)', 'vegitarian');

        await pressButton('#vegetarian', 'checkbox');

        expect(getScreen().getByRole('checkbox', {checked: true})).toHaveTextContent(/#vegetarian/);
        expect(getScreen().getByLabelText('Tags (optional)')).toHaveDisplayValue('');
    });
});

describe('Join with code', () => {
    test('Join group says that it needs a connection and keeps the code', async () => {
        await launchOfflineApp();

        await submitInviteCode('K7QM 4XWD');

        expect(getScreen().getByRole('alert')).toHaveTextContent(OFFLINE_MESSAGE);
        expect(getScreen().getByLabelText('Invite code')).toHaveDisplayValue('K7QM 4XWD');
    });

    test('a pasted invitation to Saturday Bakers is reduced to its code', async () => {
        await launchOfflineApp();

        await submitInviteCode(
            formatInvitation({
                groupName: 'Saturday Bakers',
                inviteCode: 'K7QM4XWD',
                invitationUrl: 'https://sauteday.example',
            }),
        );

        expect(getScreen().getByLabelText('Invite code')).toHaveDisplayValue('K7QM 4XWD');
    });

    test('a malformed code is refused with the rule for codes', async () => {
        await launchOfflineApp();

        await submitInviteCode('K7QM 4XW');

        expect(getScreen().getByRole('alert')).toHaveTextContent(
            'A code has 8 letters and numbers, with no O, I, 0 or 1',
        );
    });

    test('a join link says that it needs a connection', async () => {
        const app = await launchOfflineApp();

        await act(async () => app.links.incomingUrls.emit('sauteday://join/K7QM4XWD'));

        expect(await findText('Go online to see this invitation.')).toBeOnTheScreen();
    });
});
