import {randomUUID} from 'node:crypto';
import {createCookingUser, writeDocuments} from '../browser/support/backend';
import {captureScreen} from '../browser/support/captureScreen';
import {expect, test} from '../browser/support/fixtures';
import {getDocumentFields} from '../support/builders';
import {buildSubmission} from '../support/submissionBuilders';

async function openFeed(openApp, user = 'maya', options = {}) {
    const app = await openApp(user, options);
    await app.selectTab('Feed');
    return app;
}

async function waitForPhoto(app) {
    await expect(app.screen.locator('img[src*="/users/"]').first()).toBeAttached();
}

test('Feed, its tag search and its offline copy', async ({openApp}) => {
    const app = await openFeed(openApp);
    await waitForPhoto(app);
    await captureScreen(app.page, 'feed');

    await app.pressButton('Search tags');
    await captureScreen(app.page, 'feed-tag-search');

    await app.screen.getByLabel('Search by tag').fill('Campfire');
    await app.page.keyboard.press('Enter');
    await expect(app.screen.getByText('Nothing tagged #campfire yet')).toBeVisible();
    await captureScreen(app.page, 'feed-empty');

    await app.stallRequests('firestore');
    await app.screen.getByRole('checkbox', {name: '#bread'}).click();
    await captureScreen(app.page, 'feed-loading');

    await app.setOffline(true);
    await app.screen.getByRole('checkbox', {name: 'All'}).click();
    await captureScreen(app.page, 'feed-offline');
});

test('Feed with a draft and a new submission', async ({openApp}) => {
    const user = await createCookingUser({'shakshuka-with-feta': 6});
    const group_ids = [randomUUID()];
    await writeDocuments({[`accounts/${user.id}`]: {group_ids}});
    const app = await openApp(user);
    await app.pressButton('Resume cooking');
    await app.finishCook();
    await app.typeReflection('More cumin next time.');
    await app.pressButton('Close');
    await app.selectTab('Feed');
    await waitForPhoto(app);

    await writeDocuments({
        [`submissions/${randomUUID()}`]: getDocumentFields(buildSubmission({group_ids, created_at: Date.now()})),
    });
    await expect(app.screen.getByText('1 new post')).toBeVisible();
    await captureScreen(app.page, 'feed-new-post');
});

test('a submission with its comments, and its report', async ({openApp}) => {
    const app = await openFeed(openApp, 'alexandra');
    await app.pressButton(/Took it off the heat/);
    await expect(app.screen.getByText('Those yolks!')).toBeAttached();
    await waitForPhoto(app);
    await captureScreen(app.page, 'post');

    await captureScreen(app.page, 'post-comments', app.screen.getByText('Right, you are making this on Sunday.'));

    await app.setOffline(true);
    await app.pressButton('Post options');
    await app.chooseMenuAction('Report post');
    await app.screen.getByRole('radio', {name: 'Unsafe advice'}).click();
    await captureScreen(app.page, 'post-report');

    await app.pressButton('Send report');
    await expect(app.screen.getByText('Thanks for telling us')).toBeVisible();
    await captureScreen(app.page, 'post-reported');
});

test('a group with submissions', async ({openApp}) => {
    const app = await openApp('maya');
    await app.selectTab('Groups');
    await app.pressButton(/Sunday Supper Club/);
    await waitForPhoto(app);
    await expect(app.screen.getByRole('button', {name: /comment/}).first()).toBeVisible();
    await captureScreen(app.page, 'group-posts');
});
