import {launchStalledApp} from '../../support/app';
import {installFakeClock} from '../../support/clock';
import {createPhone} from '../../support/phone';
import {getScreen, pressBarButton, pressButton} from '../../support/screen';
import version1 from './version1.json';

// Each file is what a release of that format version stored. Never edit one: add a migration, and a file for its version.
describe.each([[1, version1]])('the stored state of version %d', (_, {saved_at, items}) => {
    beforeEach(async () => {
        installFakeClock(saved_at);
        const phone = createPhone();
        Object.entries(items).forEach(([key, value]) => phone.storage.setItem(key, JSON.stringify(value)));
        await launchStalledApp(phone);
    });

    test.each([
        ['the streak', 'This Week', [], '1-week streak'],
        ['a queued post', 'This Week', [], 'Waiting to upload'],
        ['a running timer', 'This Week', ['Resume cooking'], /^1:(2\d|30)$/],
        ['the units and the servings', 'This Week', ['View recipe'], '22 oz'],
        ['a cached and a queued note', 'This Week', ['Resume cooking'], '2 notes'],
        ['the Feed', 'Feed', [], 'Crisp at the edges.'],
        ["a group's members", 'Groups', [/Saturday Bakers/, /2 members/], 'Jo'],
    ])('shows %s', async (_name, tabLabel, buttonNames, expected) => {
        await pressBarButton(`${tabLabel} tab`);
        for (const name of buttonNames) {
            await pressButton(name);
        }

        expect(getScreen().getByText(expected)).toBeOnTheScreen();
    });
});
