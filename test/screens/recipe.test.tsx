import {act} from '@testing-library/react-native';
import {markCookStopped} from '../../src/entities/cook';
import {watchRecentCooks} from '../../src/services/cooks';
import {loadStoredState} from '../../src/store/persistence';
import {launchCachedApp} from '../support/app';
import {buildCook, buildIngredient, buildStep, buildSwap, buildTechnique} from '../support/builders';
import {registerCleanup} from '../support/cleanup';
import {buildCacheActions, buildChallengeListAction, buildWeeklyChallenge} from '../support/cooking';
import {getScreen, pressButton} from '../support/screen';
import {buildRunningTimer} from '../support/timerBuilders';
import {launchWithTimers} from '../support/timerScreens';

jest.mock('../../src/services/cooks', () => ({
    ...jest.requireActual('../../src/services/cooks'),
    watchRecentCooks: jest.fn(() => () => {}),
}));

async function openRecipe(overrides) {
    const app = await launchCachedApp(buildCacheActions({challenges: [buildWeeklyChallenge(overrides)]}));
    await pressButton('Start cooking');
    return app;
}

async function openRecipeAtSecondStep() {
    const app = await launchCachedApp(buildCacheActions({cooks: [buildCook({current_step: 1})]}));
    await pressButton('View recipe');
    return app;
}

/** Makes the listener report `serverCooks` before the user confirms a dialog. */
function emitCooksDuringDialog(app, serverCooks) {
    app.dialogs.requestConfirmation.mockImplementation(async () => {
        watchRecentCooks.mock.lastCall.at(-1).onData(serverCooks);
        return true;
    });
}

async function selectSixServings() {
    await pressButton('More servings');
    await pressButton('More servings');
}

test.each([
    ['Kneading by feel', {technique: buildTechnique()}],
    ['Working the dough aligns its gluten, which traps the steam.', {technique: buildTechnique()}],
    ['Learn to knead by feel.', {technique: null}],
    ['Vegan', {tags: ['vegetarian', 'vegan']}],
    ['Vegetarian', {tags: ['vegetarian']}],
    ['Vegetarian with a swap', {swaps: [buildSwap({is_vegetarian: true})]}],
    ['Contains milk, wheat', {allergens: ['milk', 'wheat']}],
    ['Instead of olive oil', {swaps: [buildSwap()]}],
    ['Start the day before', {total_minutes: 480}],
])('Recipe shows "%s"', async (expectedText, overrides) => {
    await openRecipe(overrides);

    expect(getScreen().getByText(expectedText)).toBeOnTheScreen();
});

test.each([[null], [[]]])('Recipe for a plain dish with allergens %j makes no claim', async allergens => {
    await openRecipe({allergens, swaps: [buildSwap()]});

    expect(getScreen().getByText('Ingredients')).toBeOnTheScreen();
    expect(getScreen().queryByText(/Contains|Veg|day before/)).toBeNull();
});

test("Recipe shows a step's picture", async () => {
    await openRecipe({steps: [buildStep({image: {url: 'http://127.0.0.1/step.jpg', description: 'Brown blisters'}})]});

    expect(getScreen().getByLabelText('Brown blisters')).toBeOnTheScreen();
});

test('Recipe in imperial shows the American name and the cup measure', async () => {
    const flour = buildIngredient({american_name: 'all-purpose flour', volume: {quantity: 4, unit: 'cup'}});
    await openRecipe({ingredients: [flour]});

    await pressButton('Imperial', 'radio');

    expect(getScreen().getByRole('checkbox', {name: '18 oz (4 cups) all-purpose flour'})).toBeOnTheScreen();
});

test('Recipe keeps changed servings after a restart', async () => {
    const app = await openRecipe();
    await selectSixServings();

    await app.relaunch();
    await pressButton('Start cooking');

    expect(getScreen().getByRole('checkbox', {name: '750 g flour'})).toBeOnTheScreen();
});

test('Start passes changed servings to Cook Mode', async () => {
    await openRecipe();
    await selectSixServings();

    await pressButton('Start');
    await pressButton('Go to step 1');

    expect(getScreen().getByLabelText('750 g flour')).toBeOnTheScreen();
});

test('Resume passes changed servings to the cook in progress', async () => {
    await openRecipeAtSecondStep();
    await selectSixServings();

    await pressButton('Resume step 2');

    expect(getScreen().getByLabelText('30 ml olive oil')).toBeOnTheScreen();
});

test.each([
    ['Fewer servings', 1],
    ['More servings', 24],
])('"%s" at %d names the limit', async (buttonName, servings) => {
    const app = await openRecipe({servings});

    await pressButton(buttonName);

    expect(app.dialogs.showMessage.mock.lastCall[0].message).toBe('A recipe can serve 1–24 people.');
});

test('Recipe keeps a checked ingredient after a restart', async () => {
    const app = await openRecipe();
    await pressButton('500 g flour', 'checkbox');

    await app.relaunch();
    await pressButton('Start cooking');

    expect(getScreen().getByRole('checkbox', {name: '500 g flour'})).toBeChecked();
});

test('the shopping list holds only the unchecked ingredients', async () => {
    const app = await openRecipe();
    await pressButton('500 g flour', 'checkbox');

    await pressButton('Share shopping list');

    expect(app.sharing.shareText).toHaveBeenCalledWith(
        'Shopping list: Skillet flatbread (serves 4)\n\n• 60 ml olive oil\n• flaky salt, to taste',
    );
});

test('an empty shopping list shows a message', async () => {
    const app = await openRecipe({ingredients: [buildIngredient()]});
    await pressButton('500 g flour', 'checkbox');

    await pressButton('Share shopping list');

    expect(app.dialogs.showMessage.mock.lastCall[0].title).toBe('You have everything');
});

test('Start over opens Get ready', async () => {
    await openRecipeAtSecondStep();

    await pressButton('Start over');

    expect(getScreen().getByRole('button', {name: 'Go to step 1'})).toBeOnTheScreen();
});

test('Start over says what happens to the step and the timers', async () => {
    const app = await openRecipeAtSecondStep();

    await pressButton('Start over');

    expect(app.dialogs.requestConfirmation.mock.lastCall[0]).toMatchObject({
        title: 'Start over?',
        message: "You'll start from the beginning, and this recipe's timers will stop.",
        confirmLabel: 'Start over',
    });
});

test('Start over opens Get ready although another phone started over while the dialog was open', async () => {
    const app = await openRecipeAtSecondStep();
    emitCooksDuringDialog(app, [markCookStopped(buildCook(), Date.now()), buildCook({id: 'cook-2', current_step: 2})]);

    await pressButton('Start over');

    expect(getScreen().getByRole('button', {name: 'Go to step 1'})).toBeOnTheScreen();
});

test("Start over stops a timer although another phone's cook replaced its cook while the dialog was open", async () => {
    const app = await launchWithTimers([buildRunningTimer()]);
    await pressButton('View recipe');
    emitCooksDuringDialog(app, [buildCook({id: 'cook-2', updated_at: Date.now() + 1000})]);

    await pressButton('Start over');

    expect(loadStoredState(app.storage, 'user-1').timers).toEqual([]);
});

test('a cancelled Start over keeps the cook', async () => {
    const app = await openRecipeAtSecondStep();
    app.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('Start over');

    expect(app.dialogs.requestConfirmation).toHaveBeenCalledWith(expect.objectContaining({title: 'Start over?'}));
    expect(getScreen().getByRole('button', {name: 'Resume step 2'})).toBeOnTheScreen();
});

test('a recipe that is not cached says offline that it needs a connection', async () => {
    const app = await launchCachedApp([buildChallengeListAction([buildWeeklyChallenge()])]);
    act(() => app.networkMonitor.setMode('offline'));

    await pressButton('Start cooking');

    expect(getScreen().getByText('Go online to see this recipe.')).toBeOnTheScreen();
});

test('a screen that throws offers a way back', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    registerCleanup(() => consoleError.mockRestore());
    await openRecipe({equipment: null});

    await pressButton('Go back');

    expect(getScreen().getByRole('button', {name: 'Start cooking'})).toBeOnTheScreen();
});
