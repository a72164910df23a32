import {captureScreen} from '../browser/support/captureScreen';
import {expect, test} from '../browser/support/fixtures';

test('Archive while loading, loaded, and with no match', async ({openApp}) => {
    let releaseRequests;
    const app = await openApp('maya', {
        async beforeLaunch(phone) {
            releaseRequests = await phone.stallRequests('listChallenges');
        },
    });
    await app.selectTab('Archive');
    await captureScreen(app.page, 'archive-loading');

    releaseRequests();
    await expect(app.screen.getByText(/You've cooked \d/)).toBeVisible();
    await captureScreen(app.page, 'archive');

    await app.screen.getByLabel('Dish, ingredient or technique').fill('haggis');
    await expect(app.screen.getByText('No challenge matches')).toBeVisible();
    await captureScreen(app.page, 'archive-no-match');
});
