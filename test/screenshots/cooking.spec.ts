import {getReleasedWeekDate} from '../../src/entities/week';
import {createCookingUser, writeDocuments} from '../browser/support/backend';
import {captureScreen} from '../browser/support/captureScreen';
import {expect, test} from '../browser/support/fixtures';
import {buildCompletedCook, getDocumentFields} from '../support/builders';
import {buildSubmission} from '../support/submissionBuilders';

/** Changes the list that one app receives, because the tests share the stored challenges. */
function transformChallengeList(app, transform) {
    return app.page.route('**/listChallenges', async route => {
        const response = await route.fetch();
        const {result} = await response.json();
        await route.fulfill({response, json: {result: {...result, ...transform(result)}}});
    });
}

test('This Week while loading, and loaded', async ({openApp}) => {
    let releaseRequests;
    const app = await openApp('maya', {
        async beforeLaunch(phone) {
            releaseRequests = await phone.stallRequests('listChallenges');
        },
    });
    await expect(app.screen.getByText('3-week streak')).toBeVisible();
    await captureScreen(app.page, 'this-week-loading');

    releaseRequests();

    await expect(app.screen.getByText('Shakshuka with feta')).toBeVisible();
    await captureScreen(app.page, 'this-week');
    await captureScreen(app.page, 'this-week-streak', app.screen.getByText(/^Cook anything by/));
});

test('This Week after a failed request', async ({openApp}) => {
    const app = await openApp('maya', {beforeLaunch: phone => phone.failRequests('listChallenges')});

    await expect(app.screen.getByText("That didn't load")).toBeVisible();
    await captureScreen(app.page, 'this-week-error');
});

test('This Week before the first challenge', async ({openApp}) => {
    const app = await openApp('sam', {beforeLaunch: phone => transformChallengeList(phone, () => ({challenges: []}))});

    await expect(app.screen.getByText('First challenge arrives')).toBeVisible();
    await captureScreen(app.page, 'this-week-empty');
});

function openWithDueChallenge(openApp, user) {
    const dueWeekDate = getReleasedWeekDate(Date.now());
    return openApp(user, {
        beforeLaunch: phone =>
            transformChallengeList(phone, ({challenges}) => ({
                challenges: challenges.filter(({week_date}) => week_date < dueWeekDate),
                upcoming_week_dates: [dueWeekDate],
            })),
    });
}

test('This Week offline with a challenge due', async ({openApp}) => {
    const app = await openWithDueChallenge(openApp, 'maya');
    await expect(app.screen.getByText('Rosemary focaccia')).toBeVisible();

    await app.setOffline(true);

    await captureScreen(app.page, 'this-week-offline');
});

test('This Week with a challenge due, after the sign-in has expired', async ({openApp}) => {
    const app = await openWithDueChallenge(openApp, await createCookingUser({'rosemary-focaccia': 1}));
    await expect(app.screen.getByText('Resume cooking')).toBeVisible();
    await app.page.unroute('**/listChallenges');

    await app.expireSignIn();

    await expect(app.screen.getByText('Sign in again to see the new challenge')).toBeVisible();
    await captureScreen(app.page, 'this-week-signed-out');
});

test('This Week after cooking, and after another phone saves the dish', async ({openApp}) => {
    const user = await createCookingUser({});
    const cook = buildCompletedCook({user_id: user.id, challenge_id: 'shakshuka-with-feta'});
    await writeDocuments({[`cooks/${user.id}`]: getDocumentFields(cook)});
    const app = await openApp(user);

    await expect(app.screen.getByRole('button', {name: 'Post your dish'})).toBeVisible();
    await captureScreen(app.page, 'this-week-cooked');

    const submission = buildSubmission({
        id: user.id,
        user_id: user.id,
        challenge_id: cook.challenge_id,
        visibility: 'private',
        photos: [],
    });
    await writeDocuments({[`submissions/${submission.id}`]: getDocumentFields(submission)});

    await expect(app.screen.getByText('Only you can see your dish.')).toBeVisible();
    await captureScreen(app.page, 'this-week-saved');
});

test('This Week after posting', async ({openApp}) => {
    const app = await openApp('jo');

    await expect(app.screen.getByRole('button', {name: 'See your post'})).toBeVisible();
    await captureScreen(app.page, 'this-week-posted');
});

test('This Week without a new challenge', async ({openApp}) => {
    const emptyWeekDate = getReleasedWeekDate(Date.now());
    const app = await openApp('sam', {
        beforeLaunch: phone =>
            transformChallengeList(phone, ({challenges}) => ({
                challenges: challenges.filter(({week_date}) => week_date !== emptyWeekDate),
            })),
    });

    await expect(app.screen.getByText('No new challenge this week')).toBeVisible();
    await captureScreen(app.page, 'this-week-no-new-challenge');
});

test('This Week and Recipe with cooks in progress', async ({openApp}) => {
    const app = await openApp(await createCookingUser({'shakshuka-with-feta': 3, 'rosemary-focaccia': 2}));
    await expect(app.screen.getByText('Still cooking · Step 3 of 9')).toBeVisible();
    await captureScreen(app.page, 'this-week-cooking');

    await app.pressButton('View recipe');
    await captureScreen(app.page, 'recipe-steps', app.screen.getByText('Cover and poach'));
});

test('Recipe', async ({openApp}) => {
    const app = await openApp('maya');
    await app.pressButton('Start cooking');

    await app.screen.getByRole('checkbox', {name: 'olive oil'}).click();

    await expect(app.screen.getByRole('checkbox', {name: 'olive oil'})).toBeChecked();
    await captureScreen(app.page, 'recipe', app.screen.getByRole('heading', {name: 'Ingredients'}));
});

test('Recipe for an overnight dish, in imperial, down to its swaps', async ({openApp}) => {
    const app = await openApp('tom');
    await app.selectTab('Archive');
    await app.pressButton(/Rosemary focaccia/);
    await expect(app.screen.getByText('Start the day before')).toBeVisible();
    await captureScreen(app.page, 'recipe-overnight');

    await captureScreen(app.page, 'recipe-swaps', app.screen.getByRole('heading', {name: 'Swaps'}));
});

test('Recipe while loading, and offline', async ({openApp}) => {
    const app = await openApp('maya', {beforeLaunch: phone => phone.stallRequests('getChallenge')});
    await app.pressButton('Start cooking');
    await captureScreen(app.page, 'recipe-loading');

    await app.setOffline(true);

    await expect(app.screen.getByText('This needs a connection')).toBeVisible();
    await captureScreen(app.page, 'recipe-offline');
});
