import {captureScreen} from '../browser/support/captureScreen';
import {expect, test} from '../browser/support/fixtures';

function capturePreview(app, name) {
    return captureScreen(app.page, name, app.screen.getByText('How it went for others'));
}

test("How it went for others, from This Week and Recipe, and a tag's page", async ({openApp}) => {
    const app = await openApp('jo');
    await expect(app.screen.locator('img[src*="/users/"]').first()).toBeAttached();
    await capturePreview(app, 'this-week-others');

    await app.pressButton('Cook again');
    await capturePreview(app, 'recipe-others');

    await app.pressButton(/^How it went for others/);
    const tagLink = app.screen.getByRole('link', {name: /^#/}).first();
    await expect(tagLink).toBeAttached();
    await captureScreen(app.page, 'challenge-feed');

    await tagLink.click();
    await expect(app.screen.getByText('The tags you follow are public.')).toBeVisible();
    await expect(tagLink).toBeAttached();
    await captureScreen(app.page, 'tag-feed');
});

test('How it went for others, for a challenge without submissions', async ({openApp}) => {
    const app = await openApp('sam');
    await app.selectTab('Archive');
    await app.screen.getByLabel('Dish, ingredient or technique').fill('tatin');
    await app.pressButton(/Apple tarte/);
    await capturePreview(app, 'recipe-others-empty');

    await app.pressButton(/^How it went for others/);
    await expect(app.screen.getByText('No dishes yet')).toBeVisible();
    await captureScreen(app.page, 'challenge-feed-empty');
});
