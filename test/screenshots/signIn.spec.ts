import {captureScreen} from '../browser/support/captureScreen';
import {expect, test} from '../browser/support/fixtures';

async function signInAsNewUser(app) {
    await app.pressButton('Continue with Google');
    await app.pressButton('New user');
}

test('Welcome', async ({openApp}) => {
    const app = await openApp(null);

    await expect(app.screen.getByRole('heading', {name: 'Sautéday'})).toBeVisible();
    await captureScreen(app.page, 'sign-in-welcome');
});

test('Welcome after a failed sign-in', async ({openApp}) => {
    const app = await openApp(null, {settings: {isOffline: true}});

    await signInAsNewUser(app);

    await expect(app.screen.getByText("We couldn't sign you in")).toBeVisible();
    await captureScreen(app.page, 'sign-in-failed');
});

test('the profile form at the first sign-in', async ({openApp}) => {
    const app = await openApp(null);

    await signInAsNewUser(app);

    await expect(app.screen.getByRole('textbox', {name: 'Your name'})).toBeVisible();
    await captureScreen(app.page, 'sign-in-profile');
});

test('the profile form with a name that is too short', async ({openApp}) => {
    const app = await openApp(null);
    await signInAsNewUser(app);

    await app.screen.getByRole('textbox', {name: 'Your name'}).fill('M');
    await app.pressButton("Let's cook");

    await expect(app.screen.getByText('Your name needs 2–30 characters')).toBeVisible();
    await captureScreen(app.page, 'sign-in-bad-name');
});
