import {randomInt, randomUUID} from 'node:crypto';
import {INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH} from '../../src/entities/inviteCode';
import {createCookingUser, createUser, writeDocuments} from '../browser/support/backend';
import {captureScreen} from '../browser/support/captureScreen';
import {expect, test} from '../browser/support/fixtures';
import {buildGroupDocuments} from '../support/groupBuilders';

const LONG_GROUP_NAME = 'The Featherstonehaugh Family Supper Club';
const LONG_DISPLAY_NAME = 'Wilhelmina Featherstonehaugh-X';

async function captureText(app, text, name) {
    await expect(app.screen.getByText(text).first()).toBeVisible();
    await captureScreen(app.page, name);
}

async function chooseGroupAction(app, label) {
    await app.pressButton('Group options');
    await app.chooseMenuAction(label);
}

function generateInviteCode() {
    return Array.from(
        {length: INVITE_CODE_LENGTH},
        () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
    ).join('');
}

/** Resolves to the group's invite code. */
async function createLongNamedGroup() {
    const groupId = randomUUID();
    const inviteCode = generateInviteCode();
    const owner = await createUser({profile: {display_name: LONG_DISPLAY_NAME}, account: {group_ids: [groupId]}});
    await writeDocuments(
        buildGroupDocuments(groupId, [owner.id], {inviteCode, name: LONG_GROUP_NAME, owner_name: LONG_DISPLAY_NAME}),
    );
    await writeDocuments({[`groups/${groupId}/members/${owner.id}`]: {display_name: LONG_DISPLAY_NAME}});
    return inviteCode;
}

test('Groups as an owner', async ({openApp}) => {
    const app = await openApp('maya');
    await captureScreen(app.page, 'groups-this-week', app.screen.getByText('Sunday Supper Club'));
    await app.selectTab('Groups');
    await expect(app.screen.getByRole('button', {name: /Sunday Supper Club/}).locator('img')).toHaveCount(3);
    await captureText(app, /of 6 have cooked/, 'groups-list');
    await captureScreen(app.page, 'groups-list-request', app.screen.getByText('Withdraw'));
    await app.pressButton(/Sunday Supper Club/);
    await captureText(app, 'Review', 'groups-detail-owner');
    for (const [buttonName, text, name] of [
        ['Invite', 'Copy', 'groups-invite'],
        [/Review/, 'Approve', 'groups-join-requests'],
        [/Cooking together/, 'Start time', 'groups-cook-time'],
    ]) {
        await app.pressButton(buttonName);
        await captureText(app, text, name);
        await app.pressButton('Back');
    }
});

test('Groups as a member', async ({openApp}) => {
    const app = await openApp('maya');
    await app.selectTab('Groups');
    await app.pressButton(/Bread Heads/);
    await captureText(app, 'Kenji', 'groups-detail-cook-time');
    await app.screen
        .getByRole('button', {name: /comment/})
        .first()
        .click();
    await captureText(app, /can read this/, 'groups-comment-field');
});

test('Cook Mode around a cook time', async ({openApp}) => {
    const groupId = randomUUID();
    const user = await createCookingUser({'shakshuka-with-feta': 1});
    const memberIds = [user.id, 'elena', 'kenji', 'tom'];
    await writeDocuments(buildGroupDocuments(groupId, memberIds, {inviteCode: generateInviteCode()}));
    await writeDocuments({
        [`accounts/${user.id}`]: {group_ids: [groupId]},
        [`groups/${groupId}/private/summary`]: {cook_at_ms: Date.now()},
    });
    const app = await openApp(user);
    await app.pressButton('Resume cooking');
    await expect(app.screen.getByRole('button', {name: 'Next', exact: true})).toBeVisible();
    await captureText(app, /^(Elena|Kenji|Tom)(,| and) /, 'groups-cook-mode');
});

test('Group administration', async ({openApp}) => {
    const app = await openApp('maya');
    await app.selectTab('Groups');
    await app.pressButton(/Sunday Supper Club/);
    await app.pressButton(/6 members/);
    await captureText(app, /Priya/, 'groups-members');
    await app.pressButton('Back');
    await chooseGroupAction(app, 'Leave group');
    await captureText(app, 'Who takes over?', 'groups-owner-leaving');
    await app.pressButton('Back');
    await chooseGroupAction(app, 'Rename or edit tags');
    await app.screen.getByLabel('Group name').fill('Monday Supper Club');
    await app.pressButton('Back');
    await chooseGroupAction(app, 'Rename or edit tags');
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
    await captureText(app, 'No posts yet', 'groups-detail-new');
});

test('Groups through a link, with long names', async ({openApp}) => {
    const inviteCode = await createLongNamedGroup();
    const app = await openApp(await createUser(), {link: `sauteday://join/${inviteCode}`});
    await captureText(app, LONG_GROUP_NAME, 'groups-invitation');
    await app.pressButton('Join group');
    await captureText(app, 'No posts yet', 'groups-detail-member');
    await app.pressButton('Back');
    await app.selectTab('Groups');
    await app.setOffline(true);
    await captureText(app, 'Offline', 'groups-list-offline');
    await app.openLink('sauteday://join/ABCD2345');
    await captureText(app, 'Go online to see this invitation.', 'groups-invitation-offline');
    await app.openLink('sauteday://join/ABCD');
    await captureText(app, "That code doesn't match a group", 'groups-invitation-invalid');
});

test('Groups after a removal', async ({openApp}) => {
    const user = await createUser();
    const app = await openApp(user, {link: `sauteday://join/${await createLongNamedGroup()}`});
    await app.pressButton('Join group');
    await expect(app.screen.getByText('2 members')).toBeVisible();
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

test('Welcome with an invitation', async ({openApp}) => {
    const app = await openApp(null, {link: 'sauteday://join/K7QM4XWD'});
    await captureText(app, 'Sign in to open your invitation.', 'welcome-invitation');
});

test('Group search with a pending request', async ({openApp}) => {
    const app = await openApp('maya');
    await app.selectTab('Groups');
    await app.pressButton('Find groups by tag');
    await app.pressButton('#vegetarian');
    await captureText(app, 'Waiting for the owner', 'groups-search-pending');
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
