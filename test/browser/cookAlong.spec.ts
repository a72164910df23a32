import {createCookingUser} from './support/backend';
import {expect, test} from './support/fixtures';

/** Each test takes another challenge, because a closed page leaves its presence entry for a minute. */
async function openCookMode(openApp, challengeId, display_name) {
    const app = await openApp(await createCookingUser({[challengeId]: 1}, {display_name}));
    await app.pressButton(/Still cooking/);
    return app;
}

test('a cook sees another until they close Cook Mode', async ({openApp}) => {
    const firstApp = await openCookMode(openApp, 'rosemary-focaccia', 'Noor');
    const secondApp = await openCookMode(openApp, 'rosemary-focaccia', 'Ines');
    await expect(firstApp.screen.getByText('1 on this step · 1 cooking')).toBeVisible();
    await expect(secondApp.screen.getByText('1 on this step · 1 cooking')).toBeVisible();

    await secondApp.pressButton('Close');

    await expect(firstApp.screen.getByText("It's just you for now")).toBeVisible();
});

test("a cook sees another's note as it is sent", async ({openApp}) => {
    const firstApp = await openCookMode(openApp, 'tarka-dal', 'Noor');
    const secondApp = await openCookMode(openApp, 'tarka-dal', 'Ines');
    await firstApp.pressButton(/notes? on this step|Add the first note/i);
    await secondApp.pressButton(/notes? on this step|Add the first note/i);

    await secondApp.screen.getByLabel('Add a note').fill('Skim off the foam.');
    await secondApp.pressButton('Send note');

    await expect(firstApp.screen.getByText('Skim off the foam.')).toBeVisible();
});
