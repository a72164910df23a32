import {expect, test} from './support/fixtures';

async function swipeLeft(page, locator) {
    await locator.hover();
    const {x, y, width, height} = await locator.boundingBox();
    await page.mouse.move(x + width - 10, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + 10, y + height / 2, {steps: 8});
    await page.mouse.up();
}

test('a new user signs in, cooks the challenge to Finish and starts a streak', async ({openApp}) => {
    const app = await openApp(null);

    await test.step('sign in', async () => {
        await app.pressButton('Continue with Google');
        await app.pressButton('New user');
        await app.screen.getByRole('textbox', {name: 'Your name'}).fill('Noor');
        await app.pressButton("Let's cook");
    });

    await test.step('start the recipe in imperial units', async () => {
        await app.pressButton('Start cooking');
        await app.screen.getByRole('radio', {name: 'Imperial'}).click();
        await expect(app.screen.getByRole('checkbox', {name: /^28 oz canned/})).toBeVisible();
        await app.pressButton('Start');
        await app.pressButton('Go to step 1');
    });

    await test.step('start a timer and move to the last step', async () => {
        await app.pressButton('Start timer: Soften the onion');
        await swipeLeft(app.page, app.screen.getByText('Warm the oil'));
        for (let stepNumber = 2; stepNumber < 7; stepNumber++) {
            await expect(app.screen.getByText(`Step ${stepNumber} of 7`)).toBeVisible();
            await app.pressButton('Next');
        }
        await expect(app.screen.getByText('crumble on the feta')).toBeInViewport();
    });

    await test.step('finish', async () => {
        await app.pressButton('Finish');
        await expect(app.alert).toContainText('1 timer is still running');
        await app.pressAlertButton('Finish');
        await expect(app.screen.getByRole('heading', {name: '1-week streak'})).toBeVisible();
        await app.pressButton('Say how it went');
        await app.pressButton('Save without posting');
        await expect(app.screen.getByText("You've cooked this week")).toBeVisible();
    });
});
