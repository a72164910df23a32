import {createCookingUser} from '../browser/support/backend';
import {captureScreen} from '../browser/support/captureScreen';
import {expect, test} from '../browser/support/fixtures';

test('Submit, from its errors to a failed upload', async ({openApp}) => {
    const app = await openApp(await createCookingUser({'shakshuka-with-feta': 6}), {settings: {camera: 'blocked'}});
    await app.pressButton('Resume cooking');
    await app.pressButton('Finish');
    await app.pressAlertButton('Finish');
    await app.pressButton('Camera');
    await app.pressButton('Post');
    await captureScreen(app.page, 'submit-errors');

    await app.choosePhotos('shakshuka-with-feta', 'rosemary-focaccia');
    await expect(app.screen.getByLabel('Remove photo 2')).toBeVisible();
    await app.screen.getByRole('radio', {name: 'Everyone'}).click();
    await app.screen.getByLabel('How did it go?').fill('The yolks stayed runny. More cumin next time.');
    await app.screen.getByText('4-week streak').scrollIntoViewIfNeeded();
    await captureScreen(app.page, 'submit');

    await app.failRequests('createUploadUrl');
    await app.pressButton('Post');
    await expect(app.screen.getByText("That didn't upload")).toBeVisible();
    await captureScreen(app.page, 'feed-failed-upload');

    await app.setOffline(true);
    await expect(app.screen.getByText('Waiting to upload')).toBeVisible();
    await captureScreen(app.page, 'feed-queued-post');
});

test('the edit of a post', async ({openApp}) => {
    const app = await openApp('jo');
    await app.selectTab('Profile');
    await app.pressButton(/^Shakshuka with feta/);
    await app.pressButton('Post options');
    await app.pressButton('Edit post');
    await app.screen.getByLabel('Tags').scrollIntoViewIfNeeded();
    await expect(app.screen.getByRole('checkbox', {name: 'Sunday Supper Club'})).toBeChecked();
    await captureScreen(app.page, 'submit-edit');
});
