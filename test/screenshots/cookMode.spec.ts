import {createCookingUser} from '../browser/support/backend';
import {captureScreen} from '../browser/support/captureScreen';
import {expect, test} from '../browser/support/fixtures';

test('Get ready', async ({openApp}) => {
    const app = await openApp(await createCookingUser({}));
    await app.pressButton('Start cooking');
    await app.pressButton('Start');

    await app.screen.getByRole('checkbox', {name: 'onion'}).click();

    await expect(app.screen.getByRole('heading', {name: 'Get ready'})).toBeVisible();
    await captureScreen(app.page, 'cook-mode-get-ready');
});

test('a step, the overview and the ingredients', async ({openApp}) => {
    const app = await openApp(await createCookingUser({'shakshuka-with-feta': 3}));
    await app.pressButton('Resume cooking');
    await app.pressButton('Start timer: Simmer the sauce');
    await captureScreen(app.page, 'cook-mode');

    await app.pressButton('All steps');
    await captureScreen(app.page, 'cook-mode-overview');

    await app.pressButton('All ingredients');
    await expect(app.screen.getByRole('heading', {name: 'Ingredients for 4'})).toBeVisible();
    await captureScreen(app.page, 'cook-mode-ingredients');
});

test('a full step in imperial units', async ({openApp}) => {
    const app = await openApp(await createCookingUser({'rosemary-focaccia': 0}, {units: 'imperial'}));
    await app.pressButton(/Still cooking/);

    await app.startCustomTimer('Warm the water', 3);

    await expect(app.screen.getByRole('button', {name: /^Warm the water/})).toBeVisible();
    await captureScreen(app.page, 'cook-mode-full-step');
});

test("from a step's picture to Finish, with another cook's timer", async ({openApp}) => {
    const app = await openApp(await createCookingUser({'shakshuka-with-feta': 5, 'rosemary-focaccia': 0}));
    await app.pressButton(/Still cooking/);
    await app.pressButton('Start timer: Rest the dough');
    await app.pressButton('Close');
    await app.pressButton('Resume cooking');
    await captureScreen(app.page, 'cook-mode-picture');

    await app.pressButton(/^Picture: /);
    await captureScreen(app.page, 'cook-mode-picture-sheet');

    await app.pressButton('Close What to look for');
    await app.pressButton('Next');
    await captureScreen(app.page, 'cook-mode-last-step');

    await app.pressButton('Finish');
    await app.pressAlertButton('Finish');
    await expect(app.screen.getByText('4-week streak')).toBeVisible();
    await captureScreen(app.page, 'cook-mode-finished');
});
