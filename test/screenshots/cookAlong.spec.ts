import {createCookingUser} from '../browser/support/backend';
import {captureScreen} from '../browser/support/captureScreen';
import {expect, test} from '../browser/support/fixtures';

test('the people and the notes in Cook Mode', async ({openApp}) => {
    const app = await openApp(await createCookingUser({'shakshuka-with-feta': 3}));
    await app.pressButton('Resume cooking');
    await app.pressButton("See who's cooking");
    await captureScreen(app.page, 'cook-mode-people');

    await app.pressButton('Close Cooking now');
    await app.pressButton(/\d notes? on this step/);
    await app.setOffline(true);
    await app.screen.getByLabel('Add a note').fill('Mine needed two more minutes.');
    await app.pressButton('Send note');
    await expect(app.screen.getByText('Waiting to upload')).toBeVisible();
    await captureScreen(app.page, 'cook-mode-notes');
});
