import {createUser} from './support/backend';
import {expect, test} from './support/fixtures';

test('a relative joins a new group by pasting its invitation, and the owner sees them arrive', async ({openApp}) => {
    const ownerApp = await openApp(await createUser());
    await ownerApp.selectTab('Groups');
    await ownerApp.pressButton('Create a group');
    await ownerApp.screen.getByLabel('Group name').fill('Saturday Bakers');
    await ownerApp.pressButton('Create group');
    await ownerApp.pressButton('Invite');
    await ownerApp.pressButton('Share the invitation');
    const invitation = await ownerApp.shareSheet.getByText(/showInvitation#/).innerText();
    await ownerApp.shareSheet.getByRole('button', {name: 'Close'}).click();
    await ownerApp.pressButton('Back');

    const relativeApp = await openApp(await createUser({profile: {display_name: 'Jo'}}));
    await relativeApp.selectTab('Groups');
    await relativeApp.pressButton('Join with code');
    await relativeApp.screen.getByLabel('Invite code').fill(invitation);
    await relativeApp.pressButton('Join group');

    await expect(relativeApp.screen.getByRole('heading', {name: 'Saturday Bakers'})).toBeVisible();
    await expect(ownerApp.screen.getByText('2 members')).toBeVisible();
});

test('the message for a wrong code is in view at 320 × 568 with large text', async ({openApp}) => {
    const app = await openApp(await createUser());
    await app.page.setViewportSize({width: 320, height: 568});
    await app.page.evaluate(() => window.device.updateSettings({hasLargeText: true}));
    await app.selectTab('Groups');
    await app.pressButton('Join with code');
    await app.screen.getByLabel('Invite code').fill('WMWM 2345');

    await app.pressButton('Join group');

    await expect(app.screen.getByText("That code doesn't match a group")).toBeInViewport({ratio: 1});
});
