import {createUser} from './support/backend';
import {expect, test} from './support/fixtures';

test('a relative joins a new group by pasting its invitation, and the owner sees them arrive', async ({openApp}) => {
    const ownerApp = await openApp(await createUser());
    await ownerApp.selectTab('Groups');
    await ownerApp.pressButton('Create a group');
    await ownerApp.screen.getByLabel('Group name').fill('Saturday Bakers');
    await ownerApp.pressButton('Create group');
    await ownerApp.pressButton('Share');
    const invitation = await ownerApp.shareSheet.getByText(/showInvitation#/).innerText();
    await ownerApp.shareSheet.getByRole('button', {name: 'Close'}).click();

    const relativeApp = await openApp(await createUser({profile: {display_name: 'Jo'}}));
    await relativeApp.selectTab('Groups');
    await relativeApp.pressButton('Join with code');
    await relativeApp.screen.getByLabel('Invite code').fill(invitation);
    await relativeApp.pressButton('Join group');

    await expect(relativeApp.screen.getByRole('heading', {name: 'Saturday Bakers'})).toBeVisible();
    await expect(ownerApp.screen.getByText('2 members')).toBeVisible();
});
