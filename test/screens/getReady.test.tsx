import {launchCachedApp} from '../support/app';
import {buildIngredient, buildStep} from '../support/builders';
import {installFakeClock} from '../support/clock';
import {buildCacheActions, buildWeeklyChallenge} from '../support/cooking';
import {getScreen, pressBarButton, pressButton} from '../support/screen';
import {advanceSeconds} from '../support/timerScreens';

const ONION_NAME = '500 g onions, thinly sliced';

let app;

beforeEach(async () => {
    installFakeClock('2027-01-08T18:00:00');
    const ingredients = [
        buildIngredient({id: 'onions', name: 'onions', preparation: 'thinly sliced'}),
        buildIngredient(),
    ];
    const steps = [buildStep({text: 'Fry the onions.'})];
    app = await launchCachedApp(buildCacheActions({challenges: [buildWeeklyChallenge({ingredients, steps})]}));
    await pressButton('Start cooking');
    await pressButton('Start');
});

test('Get ready lists the ingredients that need preparation, and the equipment', () => {
    const [ingredientRow, equipmentRow] = getScreen().getAllByRole('checkbox');

    expect(ingredientRow).toHaveAccessibleName(ONION_NAME);
    expect(equipmentRow).toHaveAccessibleName('Skillet');
});

test('the time to eat a 70-minute dish advances with the clock', async () => {
    await advanceSeconds(60);

    expect(getScreen().getByText('Start now, eat at about 19:15')).toBeOnTheScreen();
});

test('"Hear the timer sound" plays it', async () => {
    await pressButton('Hear the timer sound');

    expect(app.timerSound.setEnabled).toHaveBeenLastCalledWith(true);
});

test('Resume skips Get ready', async () => {
    await pressBarButton('Back');

    await pressButton('Resume step 1');

    expect(getScreen().getByText('Fry the onions.')).toBeOnTheScreen();
});

test('Back from step 1 reaches Get ready with its ticks, after a restart too', async () => {
    await pressButton(ONION_NAME, 'checkbox');
    await app.relaunch();
    await pressButton('Resume cooking');

    await pressButton('Back');

    expect(getScreen().getByRole('checkbox', {name: ONION_NAME})).toBeChecked();
});

test('Start over clears the ticks', async () => {
    await pressButton(ONION_NAME, 'checkbox');
    await pressBarButton('Back');

    await pressButton('Start over');

    expect(getScreen().getByRole('checkbox', {name: ONION_NAME})).not.toBeChecked();
});
