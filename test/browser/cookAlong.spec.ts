import {createCookingUser} from './support/backend';
import {expect, test} from './support/fixtures';

test("two people who cook side by side see each other and each other's notes", async ({openApp}) => {
    async function startCooking(display_name) {
        const app = await openApp(await createCookingUser({'rosemary-focaccia': 1}, {display_name}));
        await app.pressButton(/Still cooking/);
        return app;
    }
    const firstApp = await startCooking('Noor');
    const secondApp = await startCooking('Ines');

    await expect(firstApp.screen.getByText('1 on this step · 1 cooking')).toBeVisible();
    await expect(secondApp.screen.getByText('1 on this step · 1 cooking')).toBeVisible();

    await test.step('leave a note', async () => {
        await firstApp.pressButton(/notes? on this step|Add the first note/i);
        await secondApp.pressButton(/notes? on this step|Add the first note/i);
        await secondApp.screen.getByLabel('Add a note').fill('Wet hands stop it sticking.');
        await secondApp.pressButton('Send note');
        await expect(firstApp.screen.getByText('Wet hands stop it sticking.')).toBeVisible();
    });

    await test.step('close Cook Mode', async () => {
        await secondApp.pressButton('Close');
        await expect(firstApp.screen.getByText("It's just you for now")).toBeVisible();
    });
});
