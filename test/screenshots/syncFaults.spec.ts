import {createCookingUser, writeDocuments} from '../browser/support/backend';
import {captureScreen} from '../browser/support/captureScreen';
import {expect, test} from '../browser/support/fixtures';

const CHALLENGE_ID = 'shakshuka-with-feta';

async function openCookMode(openApp) {
    const user = await createCookingUser({[CHALLENGE_ID]: 1});
    const app = await openApp(user);
    await app.pressButton('Resume cooking');
    await expect(app.screen.getByRole('button', {name: 'Next', exact: true})).toBeVisible();
    return {app, user};
}

async function captureText(app, text, name) {
    await expect(app.screen.getByText(text)).toBeVisible();
    await captureScreen(app.page, name);
}

test('Cook Mode after the other phone has stopped the cook', async ({openApp}) => {
    const {app, user} = await openCookMode(openApp);

    await writeDocuments({[`cooks/${CHALLENGE_ID}-${user.id}`]: {status: 'abandoned', is_stopped: true}});

    await captureText(app, 'Stopped on your other phone', 'cook-mode-stopped-elsewhere');
});

test('Cook Mode after Firebase Auth answered 503 at launch', async ({openApp}) => {
    const {app} = await openCookMode(openApp);
    await app.pressButton(/^Start timer/);

    await app.expireSignIn();
    await app.pressButton('Resume cooking');

    await captureText(app, 'Sign in again to sync', 'cook-mode-signed-out');
});

test('the Feed after the sign-in has expired', async ({openApp}) => {
    const {app} = await openCookMode(openApp);

    await app.expireSignIn();
    await app.selectTab('Feed');

    await captureText(app, 'Your sign-in has expired', 'feed-signed-out');
});

test('Cook Mode with a full storage', async ({openApp}) => {
    const {app} = await openCookMode(openApp);
    await app.page.evaluate(() => {
        const {setItem} = Storage.prototype;
        Storage.prototype.setItem = (key, value) => {
            if (key.startsWith('users/')) {
                throw new Error(`No space left for key ${key}`);
            }
            setItem.call(localStorage, key, value);
        };
    });

    await app.pressButton('Next');

    await captureText(app, "This phone can't save right now", 'cook-mode-storage-full');
});

test('a refused write', async ({openApp}) => {
    const {app, user} = await openCookMode(openApp);
    await app.page.evaluate(key => {
        const jobs = [{id: 'job-1', write: {kind: 'profile', changes: {display_name: 'M'}}, error: null}];
        localStorage.setItem(key, JSON.stringify({version: 2, state: {jobs}}));
    }, `users/${user.id}/writeQueue`);

    await app.launch();

    await captureText(app, "Your profile changes weren't saved", 'this-week-refused-write');
});
