import {HOUR_MS} from '../../src/entities/time';
import {adminFirestore, createCookingUser, createUser} from '../browser/support/backend';
import {captureScreen} from '../browser/support/captureScreen';
import {expect, test} from '../browser/support/fixtures';

function setLimitReached(user, usageKind) {
    return adminFirestore
        .doc(`accounts/${user.id}`)
        .update(`limited_until.${usageKind}`, new Date(Date.now() + 12 * HOUR_MS));
}

test('notes at the daily limit', async ({openApp}) => {
    const user = await createCookingUser({'shakshuka-with-feta': 3});
    const app = await openApp(user);
    await app.pressButton('Resume cooking');
    await app.pressButton(/\d notes? on this step/);
    await app.setOffline(true);
    await app.screen.getByLabel('Add a note').fill('Mine needed two more minutes.');
    await app.pressButton('Send note');
    await setLimitReached(user, 'step_note');
    await app.setOffline(false);
    await expect(app.screen.getByText(/notes a day/)).toBeVisible();
    await app.screen.getByLabel('Add a note').fill('A lid helps.');
    await captureScreen(app.page, 'cook-mode-notes-limit');
});

test('comments at the daily limit', async ({openApp}) => {
    const user = await createUser();
    const app = await openApp(user);
    await app.pressButton("Priya Raman's dish");
    await app.screen.getByLabel('Add a comment').fill('How long did you leave the lid on?');
    await app.setOffline(true);
    await app.pressButton('Send comment');
    await setLimitReached(user, 'comment');
    await app.setOffline(false);
    await app.screen.getByLabel('Add a comment').fill('And which pan?');
    await captureScreen(app.page, 'post-comments-limit', app.screen.getByRole('button', {name: 'Edit', exact: true}));
});

test('a submission at the daily limit', async ({openApp}) => {
    const user = await createCookingUser({'shakshuka-with-feta': 6});
    await setLimitReached(user, 'submission');
    const app = await openApp(user);
    await app.pressButton('Resume cooking');
    await app.finishCook();
    await app.choosePhotos('shakshuka-with-feta');
    await app.screen.getByRole('radio', {name: 'Everyone'}).click();
    await app.typeReflection('More cumin next time.');
    await app.pressButton('Post');

    await expect(app.screen.getByText(/dishes a day/)).toBeVisible();
    await captureScreen(app.page, 'feed-post-limit');
});

test('the name at the daily limit', async ({openApp}) => {
    const user = await createUser();
    await setLimitReached(user, 'rename');
    const app = await openApp(user);
    await app.selectTab('Profile');
    await app.pressButton('Settings');
    await app.pressButton(/Change your name/);

    await expect(app.screen.getByText(/times a day/)).toBeVisible();
    await captureScreen(app.page, 'settings-name-limit');
});
