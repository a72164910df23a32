import {createCookingUser} from './support/backend';
import {expect, test} from './support/fixtures';

/** `pauseAt` refuses a time that has passed when the command arrives. */
const PAUSE_DELAY_MS = 5000;

/** Taps one point twice while the page's clock is paused, so that the machine's speed does not separate the taps. */
async function doubleTapButton({page}, name, container = page) {
    const button = container.getByRole('button', {name, exact: true}).first();
    await button.click({trial: true});
    const {x, y, width, height} = await button.boundingBox();
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_DELAY_MS);
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.clock.runFor(150);
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.clock.resume();
}

let app;

test.beforeEach(async ({openApp}) => {
    app = await openApp(await createCookingUser({'shakshuka-with-feta': 5}), {
        beforeLaunch: ({page}) => page.clock.install(),
    });
    await app.pressButton('Resume cooking');
});

test("a double tap on the new timer's Start does not press Next", async () => {
    await app.pressButton('Add a timer');
    await app.screen.getByRole('checkbox', {name: '3 min'}).click();

    await doubleTapButton(app, 'Start new timer');

    await expect(app.screen.getByRole('button', {name: /^3 min .* left$/})).toBeVisible();
    await expect(app.screen.getByText('Step 6 of 7')).toBeVisible();
});

test('a double tap on Start timer neither pauses nor extends the timer', async () => {
    await doubleTapButton(app, 'Start timer: Poach the eggs');

    await expect(app.screen.getByRole('timer')).toHaveText(/(5:\d\d|6:00)Poach the eggsEnds/);
});

test('a double tap on Next does not press Finish', async () => {
    await doubleTapButton(app, 'Next');

    await expect(app.screen.getByText('Step 7 of 7')).toBeVisible();
    await expect(app.alert).toBeHidden();
});

test.describe('with three timers', () => {
    test.beforeEach(async () => {
        await app.startCustomTimer('Rice', 3);
        await app.startCustomTimer('Toast', 4);
        await app.pressButton('Start timer: Poach the eggs');
    });

    for (const buttonName of ['+1 min on Rice alert', 'Dismiss Rice alert']) {
        test(`a double tap on ${buttonName} leaves the other alerts`, async () => {
            await app.page.clock.fastForward('10:00');

            await doubleTapButton(app, buttonName);

            await expect(app.screen.getByText("Time's up")).toHaveCount(2);
        });
    }

    test("a double tap that removes the sheet's first timer leaves the others", async () => {
        await app.pressButton(/^Rice .* left/);
        const sheet = app.screen.getByRole('dialog');

        await doubleTapButton(app, /^(Reset|Remove)/, sheet);

        await expect(sheet.getByRole('timer')).toHaveCount(2);
    });
});
