import {createCookingUser} from './support/backend';
import {expect, test} from './support/fixtures';

test('a dish posted offline survives a restart, and reaches the Feed with its photos on reconnect', async ({
    openApp,
}) => {
    const app = await openApp(await createCookingUser({'shakshuka-with-feta': 6}));
    await app.pressButton('Resume cooking');
    await expect(app.screen.getByText('crumble on the feta')).toBeInViewport();

    await test.step('submit offline', async () => {
        await app.setOffline(true);
        await app.finishCook();
        await app.choosePhotos('shakshuka-with-feta', 'rosemary-focaccia');
        await app.typeReflection('Cooked in the cellar, with no signal.');
        await app.screen.getByRole('radio', {name: 'Everyone'}).click();
        await app.pressButton('Post');
        await expect(app.screen.getByText('Waiting to upload')).toBeVisible();
    });

    await test.step('restart and reconnect', async () => {
        await app.launch();
        await app.selectTab('Feed');
        await app.setOffline(false);
        await app.pressButton(/Cooked in the cellar/);
        await expect(app.screen.getByRole('img', {name: 'Photo 1 of 2'}).locator('img').last()).toHaveJSProperty(
            'naturalWidth',
            1200,
        );
    });
});
