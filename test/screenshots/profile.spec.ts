import {captureScreen} from '../browser/support/captureScreen';
import {expect, test} from '../browser/support/fixtures';

async function openProfile(openApp, user) {
    const app = await openApp(user);
    await app.selectTab('Profile');
    return app;
}

test('Profile, its history, its techniques and its tags', async ({openApp}) => {
    const app = await openProfile(openApp, 'priya');
    await expect(app.screen.locator('img').first()).toBeAttached();
    await captureScreen(app.page, 'profile');

    await app.pressButton('Cooking history');
    await expect(app.screen.locator('img[src*="/users/"]').first()).toBeAttached();
    await captureScreen(app.page, 'profile-history');

    await app.pressButton('Back');
    await app.pressButton(/^Techniques practised/);
    await expect(app.screen.getByText('Practised once').first()).toBeVisible();
    await captureScreen(app.page, 'profile-techniques');

    await app.pressButton('Back');
    await app.pressButton('Edit tags');
    await captureScreen(app.page, 'profile-tags');
});

test('the Profile, the history and the techniques of someone who has never cooked', async ({openApp}) => {
    const app = await openProfile(openApp, 'sam');
    await expect(app.screen.getByText('Your dishes go here')).toBeAttached();
    await captureScreen(app.page, 'profile-empty');

    await app.pressButton('Cooking history');
    await expect(app.screen.getByText('Nothing cooked yet')).toBeVisible();
    await captureScreen(app.page, 'profile-history-empty');

    await app.pressButton('Back');
    await app.pressButton(/^Techniques practised/);
    await expect(app.screen.getByText('No techniques yet')).toBeVisible();
    await captureScreen(app.page, 'profile-techniques-empty');
});

test('people by tag, and a public profile with a 30-character name', async ({openApp}) => {
    const app = await openProfile(openApp, 'maya');
    await app.pressButton('Find people by tag');
    await captureScreen(app.page, 'people-search');

    await app.pressButton('#baking');
    await expect(app.screen.getByText('Alexandra Montgomery-Whitfield')).toBeVisible();
    await captureScreen(app.page, 'people-results');

    await app.pressButton(/Alexandra/);
    await expect(app.screen.locator('img').first()).toBeAttached();
    await captureScreen(app.page, 'profile-public');
});
