import {DEV_APP_SETTINGS, getInvitationUrl} from '../../dev/backend';
import {createCookingUser, createUser, PORTS} from './support/backend';
import {expect, test} from './support/fixtures';

test('two people share a week: invite, cook, submit to the group, respond offline, and delete an account', async ({
    openApp,
    page,
}) => {
    const ownerApp = await openApp(await createCookingUser({'shakshuka-with-feta': 6}, {display_name: 'Noor'}));
    let memberApp;

    await test.step('invite by link', async () => {
        await ownerApp.selectTab('Groups');
        await ownerApp.pressButton('Create a group');
        await ownerApp.screen.getByLabel('Group name').fill('The Cousins');
        await ownerApp.pressButton('Create group');
        await ownerApp.pressButton('Invite');
        await ownerApp.pressButton('Share the invitation');
        const [invitationLink] = (await ownerApp.shareSheet.innerText()).match(/http\S+/);
        await page.goto(invitationLink.replace(DEV_APP_SETTINGS.invitationUrl, getInvitationUrl(PORTS)));
        const link = await page.getByRole('link', {name: 'Open in Sautéday'}).getAttribute('href');
        await ownerApp.launch();
        memberApp = await openApp(await createUser({profile: {display_name: 'Ines'}}), {link});
        await memberApp.pressButton(/^Join/);
        await expect(memberApp.screen.getByText('No posts yet')).toBeVisible();
    });

    await test.step('submit to the group', async () => {
        await ownerApp.pressButton('Resume cooking');
        await ownerApp.finishCook();
        await ownerApp.choosePhotos('shakshuka-with-feta');
        await ownerApp.typeReflection('For family eyes only.');
        await ownerApp.screen.getByRole('checkbox', {name: 'The Cousins'}).click();
        await ownerApp.pressButton('Post');
        await memberApp.pressButton(/For family eyes only/);
    });

    await test.step('react and comment offline', async () => {
        await memberApp.setOffline(true);
        await memberApp.screen.getByLabel('Yum, 0').click();
        await memberApp.screen.getByLabel('Add a comment').fill('Save me some.');
        await memberApp.pressButton('Send comment');
        await memberApp.setOffline(false);
        await ownerApp.selectTab('This Week');
        await ownerApp.pressButton('Activity, unread');
        await ownerApp.pressButton(/Ines commented/);
        await expect(ownerApp.screen.getByLabel('Yum, 1')).toBeVisible();
    });

    await test.step("delete the owner's account", async () => {
        await ownerApp.launch();
        await ownerApp.selectTab('Profile');
        await ownerApp.pressButton('Settings');
        await ownerApp.pressButton('Delete account');
        await ownerApp.pressButton('Delete my account');
        await ownerApp.pressAlertButton('Delete');
        await memberApp.pressButton('Go back');
        await expect(memberApp.screen.getByRole('button', {name: 'Invite'})).toBeVisible();
    });
});
