import {act, within} from '@testing-library/react-native';
import decodeQrCode from 'jsqr';
import Svg, {Path} from 'react-native-svg';
import sharp from 'sharp';
import {formatInvitation} from '../../src/entities/inviteCode';
import {launchApp, launchCachedApp} from '../support/app';
import {
    buildGroupActions,
    chooseGroupAction,
    openGroup,
    submitInviteCode,
    typeGroupName,
} from '../support/groupScreens';
import {chooseMenuAction, findText, getScreen, pressBarButton, pressButton, typeText} from '../support/screen';

const OFFLINE_MESSAGE = 'This needs a connection. Go online to do this.';

async function launchOfflineApp(group, summary) {
    const app = await launchCachedApp(buildGroupActions({group, summary}));
    await act(async () => app.networkMonitor.setMode('offline'));
    return app;
}

describe('Invite', () => {
    let app;

    beforeEach(async () => {
        app = await launchOfflineApp();
        await openGroup();
        await pressButton('Invite');
    });

    test('Copy puts the cached code on the clipboard', async () => {
        await pressButton(/Copy code/);

        expect(app.clipboard.copyText).toHaveBeenCalledWith('K7QM4XWD');
    });

    test('Share the invitation sends the name and the invitation link', async () => {
        await pressButton('Share the invitation');

        expect(app.sharing.shareText.mock.lastCall[0]).toMatch(/Saturday Bakers.*showInvitation#K7QM4XWD$/s);
    });

    test('the QR code decodes to the invitation link', async () => {
        const qrCode = within(getScreen().getByLabelText('QR code of the invitation'));
        const {width, viewBox} = qrCode.UNSAFE_getByType(Svg).props;
        const {d, fill} = qrCode.UNSAFE_getByType(Path).props;
        const svg = `<svg width="${width}" height="${width}" viewBox="${viewBox}"><path d="${d}" fill="${fill}"/></svg>`;

        const pixels = await sharp(Buffer.from(svg)).flatten({background: 'white'}).ensureAlpha().raw().toBuffer();

        expect(decodeQrCode(pixels, width, width).data).toBe(`${app.config.invitationUrl}#K7QM4XWD`);
    });

    test('Regenerate says that it needs a connection', async () => {
        await pressButton('Regenerate');

        expect(app.dialogs.showMessage.mock.lastCall[0].message).toBe(OFFLINE_MESSAGE);
    });
});

describe('Group Detail', () => {
    test('a member sees neither the invite code nor a Leave button', async () => {
        await launchOfflineApp({owner_id: 'user-2', owner_name: 'Jo'});

        await openGroup();

        expect(await findText('2 members')).toBeOnTheScreen();
        expect(getScreen().queryByText(/K7QM 4XWD|Leave/)).toBeNull();
    });

    test('Members omits a stored member who has left since the list was last open', async () => {
        await launchOfflineApp({member_count: 1}, {last_streak_weeks_by_user_id: {'user-1': null}});
        await openGroup();

        await pressButton('1 member');

        expect(getScreen().getByText('Maya')).toBeOnTheScreen();
        expect(getScreen().queryByText('Jo')).toBeNull();
    });

    test('Members accounts for a member whom the phone has never received', async () => {
        const last_streak_weeks_by_user_id = {'user-1': null, 'user-2': null, 'user-3': null};
        await launchOfflineApp({member_count: 3}, {last_streak_weeks_by_user_id});
        await openGroup();

        await pressButton('3 members');

        expect(getScreen().getByText('Jo')).toBeOnTheScreen();
        expect(getScreen().getByText('Go online to see 1 more member.')).toBeOnTheScreen();
    });

    test.each([
        [2, 'Who takes over?'],
        [1, "You're the only member"],
    ])('the owner of a group of %i who tries to leave sees "%s" and Delete group', async (memberCount, title) => {
        await launchOfflineApp({member_count: memberCount});
        await openGroup();

        await chooseGroupAction('Leave group');

        expect(await findText(title)).toBeOnTheScreen();
        expect(getScreen().getByRole('button', {name: 'Delete group'})).toBeEnabled();
    });
});

describe('the dialog that ends a membership', () => {
    async function launchInGroup(owner_id) {
        const app = await launchCachedApp(buildGroupActions({group: {owner_id}}));
        app.dialogs.requestConfirmation.mockResolvedValue(false);
        await openGroup();
        return app;
    }

    test('Leave says what happens to the comments', async () => {
        const {dialogs} = await launchInGroup('user-2');

        await chooseGroupAction('Leave group');

        expect(dialogs.requestConfirmation.mock.lastCall[0].message).toMatch(
            /no longer read your comments. Nothing is deleted/,
        );
    });

    test('Remove says what happens to the comments', async () => {
        const {dialogs} = await launchInGroup('user-1');
        await pressButton('2 members');
        await pressButton('Options for Jo');

        await chooseMenuAction('Remove from group');

        expect(dialogs.requestConfirmation.mock.lastCall[0].message).toMatch(
            /no longer read their comments. Nothing is deleted/,
        );
    });

    test('Transfer and leave says that the code changes', async () => {
        const {dialogs} = await launchInGroup('user-1');
        await chooseGroupAction('Leave group');

        await pressButton(/Jo/);

        expect(dialogs.requestConfirmation.mock.lastCall[0].message).toMatch(/your comments.*The code changes/);
    });
});

describe('Edit group, after an abandoned name and tag', () => {
    beforeEach(async () => {
        await launchOfflineApp();
        await openGroup();
        await chooseGroupAction('Rename or edit tags');
        await typeText('Group name', 'Sunday Bakers');
        await pressButton('#bread', 'checkbox');
        await pressBarButton('Back');
        await chooseGroupAction('Rename or edit tags');
    });

    test('the form holds the saved name and no tag', () => {
        expect(getScreen().getByLabelText('Group name')).toHaveDisplayValue('Saturday Bakers');
        expect(getScreen().queryAllByRole('checkbox', {checked: true}).length).toBe(0);
    });

    test('Restore them brings both back', async () => {
        await pressButton('Restore them');

        expect(getScreen().getByLabelText('Group name')).toHaveDisplayValue('Sunday Bakers');
        expect(getScreen().getByRole('checkbox', {checked: true})).toHaveTextContent(/#bread/);
    });

    test('Discard them ends the offer to restore them', async () => {
        await pressButton('Discard them');
        await pressBarButton('Back');

        await chooseGroupAction('Rename or edit tags');

        expect(getScreen().queryByText('Restore them')).toBeNull();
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

test('Welcome says that an invitation is waiting once a link has arrived', async () => {
    const app = await launchApp(null);
    expect(getScreen().queryByText(/invitation/)).toBeNull();

    await act(async () => app.links.incomingUrls.emit('sauteday://join/K7QM4XWD'));

    expect(getScreen().getByText('Sign in to open your invitation.')).toBeOnTheScreen();
});
