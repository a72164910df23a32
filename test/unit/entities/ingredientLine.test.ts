import {
    formatIngredientLine,
    formatShoppingList,
    getIngredientLines,
    getStepIngredientLines,
} from '../../../src/entities/ingredientLine';
import {buildChallenge, buildIngredient, buildStep} from '../../support/builders';

test.each([
    [0, 4, ['500 g flour', '40 ml olive oil']],
    [1, 4, ['20 ml olive oil']],
    [1, 6, ['30 ml olive oil']],
    [2, 6, ['flaky salt']],
])('getStepIngredientLines of step index %d for %d servings returns %j', (stepIndex, servings, expected) => {
    const challenge = buildChallenge();

    const lines = getStepIngredientLines(challenge, challenge.steps[stepIndex], {servings, units: 'metric'});

    expect(lines.map(line => formatIngredientLine(line))).toEqual(expected);
});

test('getStepIngredientLines omits an ingredient_id that the challenge lacks', () => {
    const step = buildStep({step_ingredients: [{ingredient_id: 'missing', quantity: null}]});

    expect(getStepIngredientLines(buildChallenge(), step, {servings: 4, units: 'metric'})).toEqual([]);
});

test.each([
    [2, '½ onion'],
    [4, '1 onion'],
    [6, '1½ onions'],
])('getIngredientLines for %d servings returns "%s"', (servings, expected) => {
    const ingredients = [buildIngredient({name: 'onions', singular_name: 'onion', quantity: 1, unit: 'piece'})];

    const [line] = getIngredientLines(buildChallenge({ingredients}), {servings, units: 'metric'});

    expect(formatIngredientLine(line)).toBe(expected);
});

describe('an ingredient with an American name and a volume', () => {
    const flour = buildIngredient({
        id: 'flour',
        name: 'plain flour',
        american_name: 'all-purpose flour',
        quantity: 250,
        unit: 'g',
        volume: {quantity: 2, unit: 'cup'},
    });
    const challenge = buildChallenge({ingredients: [flour]});

    test.each([
        ['metric', 4, '250 g plain flour'],
        ['imperial', 4, '8.8 oz (2 cups) all-purpose flour'],
        ['imperial', 6, '13 oz (3 cups) all-purpose flour'],
    ])('in %s for %d servings reads "%s"', (units, servings, expected) => {
        const [line] = getIngredientLines(challenge, {servings, units});

        expect(formatIngredientLine(line)).toBe(expected);
    });

    test("has the step's share of the volume", () => {
        const step = buildStep({step_ingredients: [{ingredient_id: 'flour', quantity: 30}]});

        const [line] = getStepIngredientLines(challenge, step, {servings: 4, units: 'imperial'});

        expect(line.volume).toBe('¼ cup');
    });
});

test('getIngredientLines omits the volume of a liquid that is scaled to cups', () => {
    const volume = {quantity: 3.75, unit: 'cup'};
    const ingredients = [buildIngredient({name: 'stock', quantity: 900, unit: 'ml', volume})];

    const [line] = getIngredientLines(buildChallenge({ingredients}), {servings: 5, units: 'imperial'});

    expect(formatIngredientLine(line)).toBe('4¾ cups stock');
});

test('formatShoppingList keeps the note and omits the preparation', () => {
    const ingredients = [
        buildIngredient({
            name: 'chicken thighs',
            quantity: 8,
            unit: 'piece',
            note: 'bone in',
            preparation: 'patted dry',
        }),
    ];
    const lines = getIngredientLines(buildChallenge({ingredients}), {servings: 4, units: 'metric'});

    expect(formatShoppingList('Lemon chicken', 4, lines)).toBe(
        'Shopping list: Lemon chicken (serves 4)\n\n• 8 chicken thighs, bone in',
    );
});
