import {adminFirestore, createCookingUser} from '../browser/support/backend';
import {captureScreen} from '../browser/support/captureScreen';
import {expect, test} from '../browser/support/fixtures';

test('Submit, from its errors to a queued submission', async ({openApp}) => {
    const app = await openApp(await createCookingUser({'shakshuka-with-feta': 6}), {settings: {camera: 'blocked'}});
    await app.pressButton('Resume cooking');
    await app.finishCook();
    await app.pressButton('Camera');
    await app.pressButton('Post');
    await captureScreen(app.page, 'submit-errors');

    await app.choosePhotos('shakshuka-with-feta', 'rosemary-focaccia');
    await expect(app.screen.getByLabel('Remove photo 2')).toBeVisible();
    await app.screen.getByRole('radio', {name: 'Everyone'}).click();
    await app.typeReflection('The yolks stayed runny. More cumin next time.');
    await captureScreen(app.page, 'submit', app.screen.getByRole('heading', {name: 'Shakshuka with feta'}));

    await app.setOffline(true);
    await app.pressButton('Post');
    await expect(app.screen.getByText('Waiting to upload')).toBeVisible();
    await captureScreen(app.page, 'feed-queued-post');
});

test('the edit of a submission', async ({openApp}) => {
    const app = await openApp('jo');
    await app.selectTab('Profile');
    await app.pressButton(/^Shakshuka with feta/);
    await app.pressButton('Post options');
    await app.chooseMenuAction('Edit post');
    await expect(app.screen.getByRole('checkbox', {name: 'Sunday Supper Club'})).toBeChecked();
    await captureScreen(app.page, 'submit-edit', app.screen.getByLabel('Tags'));
});

test('a conflict with a changed submission, and with a deleted one', async ({openApp}) => {
    const user = await createCookingUser({'shakshuka-with-feta': 6});
    const reference = adminFirestore.doc(`submissions/shakshuka-with-feta-${user.id}`);
    const app = await openApp(user);
    await app.pressButton('Resume cooking');
    await app.finishCook();
    await app.choosePhotos('shakshuka-with-feta', 'rosemary-focaccia', 'tarka-dal', 'cacio-e-pepe');
    await app.typeReflection('The yolks stayed runny. More cumin next time.');
    await app.pressButton('Save without posting');
    await expect.poll(async () => (await reference.get()).exists, {timeout: 60_000}).toBe(true);
    await app.selectTab('Profile');
    await app.pressButton(/^Shakshuka with feta/);
    await app.pressButton('Post options');
    await app.chooseMenuAction('Edit post');
    await app.pressButton('Remove photo 4');
    await app.typeReflection('The sauce caught while I toasted the bread, but nobody noticed. Lower heat next time.');

    await reference.update({revision: 2, visibility: 'public', audience_ids: ['public'], tags: ['eggs', 'brunch']});
    await expect(app.screen.getByText('Already posted')).toBeVisible();
    await captureScreen(app.page, 'submit-conflict');

    await app.pressHardwareBack();
    await expect(app.screen.getByText('Two versions')).toBeVisible();
    await captureScreen(app.page, 'submit-conflict-row');

    await app.pressButton(/Two versions/);
    await app.screen.getByRole('radio', {name: 'On this phone'}).click();
    await captureScreen(app.page, 'submit-conflict-chosen');
    const releaseRequests = await app.stallRequests('updateSubmission');
    await app.pressButton('Keep this one');
    await reference.delete();
    releaseRequests();
    await app.pressButton('Go back');
    await app.selectTab('This Week');
    await expect(app.screen.getByText('Your dish has two versions.')).toBeVisible();
    await captureScreen(app.page, 'this-week-conflict');

    await app.pressButton(/^Choose one/);
    await app.screen.getByRole('radio', {name: 'On this phone'}).click();
    await captureScreen(app.page, 'submit-conflict-deleted');
});
