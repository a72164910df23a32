import {randomInt, randomUUID} from 'node:crypto';
import {buildJoinLink, INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH} from '../../src/entities/inviteCode';
import {createUser, writeDocuments} from '../browser/support/backend';
import {captureScreen} from '../browser/support/captureScreen';
import {expect, test} from '../browser/support/fixtures';
import {buildGroupDocuments} from '../support/groupBuilders';

const LONG_GROUP_NAME = 'The Featherstonehaugh Family Supper Club';
const LONG_DISPLAY_NAME = 'Wilhelmina Featherstonehaugh-X';

async function captureText(app, text, name) {
    await expect(app.screen.getByText(text).first()).toBeVisible();
    await captureScreen(app.page, name);
}

/** Resolves to the group's invite code. */
async function createLongNamedGroup() {
    const groupId = randomUUID();
    const inviteCode = Array.from(
        {length: INVITE_CODE_LENGTH},
        () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
    ).join('');
    const owner = await createUser({profile: {display_name: LONG_DISPLAY_NAME}, account: {group_ids: [groupId]}});
    await writeDocuments(
        buildGroupDocuments(groupId, [owner.id], {inviteCode, name: LONG_GROUP_NAME, owner_name: LONG_DISPLAY_NAME}),
    );
    await writeDocuments({[`groups/${groupId}/members/${owner.id}`]: {display_name: LONG_DISPLAY_NAME}});
    return inviteCode;
}

test('Groups as an owner', async ({openApp}) => {
    const app = await openApp('maya');
    await app.selectTab('Groups');
    await captureText(app, 'Sunday Supper Club', 'groups-list');
    await app.pressButton(/Sunday Supper Club/);
    await captureText(app, 'Copy', 'groups-detail-owner');
    await app.pressButton(/6 members/);
    await captureText(app, 'Owner · You', 'groups-members');
    await app.pressButton('Back');
    await app.pressButton('Group options');
    await expect(app.page.getByRole('button', {name: 'Cancel'})).toBeInViewport({ratio: 1});
    await app.pressButton('Leave group');
    await captureText(app, 'Who takes over?', 'groups-owner-leaving');
    await app.pressButton('Back');
    await app.pressButton('Edit tags');
    await app.setOffline(true);
    await app.pressButton('Save');
    await captureText(app, /This needs a connection/, 'groups-edit-offline');
});

test('Groups with no group', async ({openApp}) => {
    const app = await openApp(await createUser());
    await app.selectTab('Groups');
    await captureText(app, 'Cook with your people', 'groups-empty');
    await app.pressButton('Join with code');
    await app.screen.getByLabel('Invite code').fill('WMWM 2345');
    await app.pressButton('Join group');
    await captureText(app, "That code doesn't match a group", 'groups-join-wrong-code');
    await app.pressButton('Back');
    await app.pressButton('Create a group');
    await captureText(app, 'Group name', 'groups-create');
    await app.screen.getByLabel('Group name').fill(LONG_GROUP_NAME);
    await app.pressButton('Create group');
    await captureText(app, 'Copy', 'groups-detail-new');
});

test('Groups through a link, with long names', async ({openApp}) => {
    const inviteCode = await createLongNamedGroup();
    const app = await openApp(await createUser(), {link: buildJoinLink(inviteCode)});
    await captureText(app, LONG_GROUP_NAME, 'groups-invitation');
    await app.pressButton('Join group');
    await captureText(app, "You're a member", 'groups-detail-member');
    await app.pressButton('Back');
    await app.selectTab('Groups');
    await app.setOffline(true);
    await captureText(app, 'Offline', 'groups-list-offline');
    await app.openLink(buildJoinLink('ABCD2345'));
    await captureText(app, 'Go online to see this invitation.', 'groups-invitation-offline');
    await app.openLink(buildJoinLink('ABCD'));
    await captureText(app, "That code doesn't match a group", 'groups-invitation-invalid');
});

test('Groups after a removal', async ({openApp}) => {
    const user = await createUser();
    const app = await openApp(user, {link: buildJoinLink(await createLongNamedGroup())});
    await app.pressButton('Join group');
    await expect(app.screen.getByText("You're a member")).toBeVisible();
    await writeDocuments({[`accounts/${user.id}`]: {group_ids: []}});
    await expect(app.alert).toContainText("You're no longer in");
    await captureScreen(app.page, 'groups-removed');
});

test('Groups while loading', async ({openApp}) => {
    const app = await openApp(await createUser({account: {group_ids: [randomUUID()]}}));
    await app.selectTab('Groups');
    await expect(app.screen.getByRole('progressbar')).toBeVisible();
    await captureScreen(app.page, 'groups-loading');
});

test('Group search', async ({openApp}) => {
    const app = await openApp('sam');
    await app.selectTab('Groups');
    await app.pressButton(/Find groups by tag/);
    await captureText(app, 'Find your kind of cooks', 'groups-search');
    await app.screen.getByLabel('Search by tag').fill('braed');
    await app.pressButton('#bread');
    await captureText(app, 'Bread Heads', 'groups-search-results');
    await app.screen.getByLabel('Search by tag').fill('dim sum');
    await app.pressButton('#dim-sum');
    await captureText(app, 'No groups tagged #dim-sum', 'groups-search-empty');
});
