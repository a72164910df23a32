import {createCookingUser, writeDocuments} from '../browser/support/backend';
import {captureScreen} from '../browser/support/captureScreen';
import {expect, test} from '../browser/support/fixtures';

test('the people and the notes in Cook Mode', async ({openApp}) => {
    const app = await openApp(await createCookingUser({'shakshuka-with-feta': 3}));
    await app.pressButton('Resume cooking');
    await app.pressButton("See who's cooking");
    await captureScreen(app.page, 'cook-mode-people');

    await app.pressButton('Close Cooking now');
    await app.pressButton(/\d notes? on this step/);
    await app.setOffline(true);
    await app.screen.getByLabel('Add a note').fill('Mine needed two more minutes.');
    await app.pressButton('Send note');
    await expect(app.screen.getByText('Waiting to upload')).toBeVisible();
    await captureScreen(app.page, 'cook-mode-notes');
});

test('the presence strip with 24 people', async ({openApp}) => {
    const app = await openApp(await createCookingUser({'buttermilk-pancakes': 2}, {units: 'imperial'}));
    const entries = Array.from({length: 24}, (_, index) => [
        `challenges/buttermilk-pancakes/presence/cook-${index}`,
        {
            user_id: `cook-${index}`,
            display_name: ['Wanda Moss', 'Ines Lopes', 'Noor Malik'][index % 3],
            avatar_url: null,
            step: index % 5,
            joined_at: new Date(),
            lastBeat: new Date(),
        },
    ]);
    await writeDocuments(Object.fromEntries(entries));

    await app.pressButton(/Still cooking/);

    await expect(app.screen.getByText('24 cooking')).toBeVisible();
    await captureScreen(app.page, 'cook-mode-many-people');
});
