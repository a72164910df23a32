import {createCookingUser} from '../browser/support/backend';
import {captureScreen} from '../browser/support/captureScreen';
import {expect, test} from '../browser/support/fixtures';

/** Opens the shakshuka's fourth step, which has a 10-minute timer. */
async function openSimmerStep(openApp, settings) {
    const user = await createCookingUser({'shakshuka-with-feta': 3});
    const app = await openApp(user, {settings, beforeLaunch: ({page}) => page.clock.install()});
    await app.pressButton('Resume cooking');
    return app;
}

test('a step timer from idle to ended', async ({openApp}) => {
    const app = await openSimmerStep(openApp);
    await expect(app.screen.getByRole('timer')).toContainText('10:00');
    await captureScreen(app.page, 'timer-idle');

    await app.pressButton('Start timer: Simmer the sauce');
    await app.page.clock.fastForward('03:12');
    await captureScreen(app.page, 'timer-running');

    await app.pressButton('Pause Simmer the sauce timer');
    await captureScreen(app.page, 'timer-paused');

    await app.pressButton('Resume Simmer the sauce timer');
    await app.page.clock.fastForward('10:50');
    await expect(app.screen.getByText("Time's up: Simmer the sauce")).toBeVisible();
    await captureScreen(app.page, 'timer-ended');
});

test('an overnight timer on a 12-hour clock', async ({openApp}) => {
    const app = await openApp(await createCookingUser({'rosemary-focaccia': 2}), {locale: 'en-US'});
    await app.pressButton(/Still cooking/);

    await app.pressButton('Start timer: Overnight rise');

    await expect(app.screen.getByRole('timer')).toContainText(/Ends .* [ap]m/);
    await captureScreen(app.page, 'timer-overnight');
});

test('the new timer sheet', async ({openApp}) => {
    const app = await openSimmerStep(openApp);

    await app.pressButton('Add a timer');
    await app.screen.getByRole('checkbox', {name: '5 min', exact: true}).click();

    await expect(app.screen.getByRole('textbox', {name: 'Minutes'})).toHaveValue('5');
    await captureScreen(app.page, 'timer-custom');
});

test('several timers in Cook Mode, on a tab and in their list', async ({openApp}) => {
    const app = await openSimmerStep(openApp);
    await app.pressButton('Start timer: Simmer the sauce');
    await app.startCustomTimer('Warm the bread', 4);
    await app.startCustomTimer('Soak the chickpeas for Sunday', 720);
    await captureScreen(app.page, 'timer-several');

    await app.pressButton('All timers');
    await captureScreen(app.page, 'timer-sheet');

    await app.pressButton('Close');
    await app.page.clock.fastForward('04:00');
    await expect(app.screen.getByText("Time's up: Warm the bread")).toBeVisible();
    await captureScreen(app.page, 'timer-on-tab');

    await app.pressButton('Dismiss Warm the bread alert');
    await app.pressButton('All timers');
    await captureScreen(app.page, 'timer-list');

    await app.pressButton('Remove Soak the chickpeas for Sunday timer');
    await app.pressButton('Reset Simmer the sauce timer');
    await captureScreen(app.page, 'timer-list-empty');
});

test('a running timer without the notification permission', async ({openApp}) => {
    const app = await openSimmerStep(openApp, {notifications: 'blocked'});

    await app.pressButton('Start timer: Simmer the sauce');

    await expect(app.screen.getByText('Notifications are off')).toBeVisible();
    await captureScreen(app.page, 'timer-permission-denied');
});
