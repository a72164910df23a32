import {randomUUID} from 'node:crypto';
import {adminFirestore, createUser, writeDocuments} from '../browser/support/backend';
import {captureScreen} from '../browser/support/captureScreen';
import {expect, test} from '../browser/support/fixtures';
import {getDocumentFields} from '../support/builders';
import {buildGroupDocuments} from '../support/groupBuilders';
import {buildBlockedUser} from '../support/submissionBuilders';

const LONG_DISPLAY_NAME = 'Wilhelmina Featherstonehaugh-X';

async function openSettings(app) {
    await app.selectTab('Profile');
    await app.pressButton('Settings');
}

async function captureText(app, text, name) {
    await expect(app.screen.getByText(text).first()).toBeVisible();
    await captureScreen(app.page, name);
}

async function createGroupOwner() {
    const [sharedGroupId, soloGroupId] = [randomUUID(), randomUUID()];
    const owner = await createUser({account: {group_ids: [sharedGroupId, soloGroupId]}});
    const member = await createUser({account: {group_ids: [sharedGroupId]}});
    await writeDocuments({
        ...buildGroupDocuments(sharedGroupId, [owner.id, member.id], {inviteCode: 'DELETE22'}),
        ...buildGroupDocuments(soloGroupId, [owner.id], {
            inviteCode: 'DELETE33',
            name: 'The Featherstonehaugh Family Supper Club',
        }),
    });
    return owner;
}

test('Settings', async ({openApp}) => {
    const app = await openApp(await createUser());
    await openSettings(app);
    await app.screen.getByRole('switch', {name: 'Reactions'}).uncheck();
    await captureText(app, 'Saturday drop', 'settings');
    await captureScreen(app.page, 'settings-end', app.screen.getByText(/^Sautéday /));
    await app.pressButton(/Community guidelines/);
    await captureText(app, 'Be kind', 'settings-guidelines');
    await app.pressButton('Back');
    await app.pressButton(/Blocked people/);
    await captureText(app, "You haven't blocked anyone", 'settings-blocked-empty');
    await app.pressButton('Back');
    await app.setOffline(true);
    await app.screen.getByRole('switch', {name: 'Show me in cook-along'}).uncheck();
    await app.pressButton('Sign out');
    await expect(app.alert).toContainText('Your cook-along setting');
    await captureScreen(app.page, 'settings-sign-out');
});

test('Settings with no permission, no preferences and long names', async ({openApp}) => {
    const user = await createUser({profile: {display_name: LONG_DISPLAY_NAME}});
    await adminFirestore.doc(`notification_prefs/${user.id}`).delete();
    await writeDocuments({
        [`accounts/${user.id}/blocked_users/user-2`]: getDocumentFields(buildBlockedUser()),
        [`accounts/${user.id}/blocked_users/user-3`]: getDocumentFields(
            buildBlockedUser({user_id: 'user-3', display_name: LONG_DISPLAY_NAME}),
        ),
    });
    const app = await openApp(user, {settings: {notifications: 'blocked'}});
    await openSettings(app);
    await captureText(app, 'Off on this phone', 'settings-loading');
    await app.pressButton(/Change your name/);
    await captureText(app, 'Your name', 'settings-name');
    await app.screen.getByLabel('Your name').fill('W');
    await app.pressButton('Save');
    await captureText(app, 'Your name needs 2–30 characters', 'settings-name-invalid');
    await app.pressButton('Back');
    await app.setOffline(true);
    await captureText(app, 'This needs a connection', 'settings-offline');
    await app.pressButton(/Blocked people/);
    await captureText(app, 'Tom', 'settings-blocked');
});

test('Delete account', async ({openApp}) => {
    const app = await openApp(await createGroupOwner());
    await openSettings(app);
    await app.pressButton('Delete account');
    await captureText(app, 'Saturday Bakers', 'delete-account');
    await app.setOffline(true);
    await captureText(app, 'Go online to delete your account.', 'delete-account-offline');
    await app.setOffline(false);
    const removeFault = await app.failRequests('deleteAccount');
    await app.pressButton('Delete my account');
    await app.pressAlertButton('Delete');
    await captureText(app, "We didn't hear back", 'delete-account-failed');
    await removeFault();
    await app.pressButton('Delete my account');
    await app.pressAlertButton('Delete');
    await expect(app.alert).toContainText('Your account has been deleted');
    await captureScreen(app.page, 'delete-account-done');
});
