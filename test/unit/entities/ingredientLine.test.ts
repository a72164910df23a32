import {formatIngredientLine, getIngredientLines, getStepIngredientLines} from '../../../src/entities/ingredientLine';
import {buildChallenge, buildIngredient, buildStep} from '../../support/builders';

test.each([
    [0, 4, ['500 g flour', '40 ml olive oil']],
    [1, 4, ['20 ml olive oil']],
    [1, 6, ['30 ml olive oil']],
    [2, 6, ['flaky salt']],
])('getStepIngredientLines of step index %d for %d servings returns %j', (stepIndex, servings, expected) => {
    const challenge = buildChallenge();

    const lines = getStepIngredientLines(challenge, challenge.steps[stepIndex], {servings, units: 'metric'});

    expect(lines.map(formatIngredientLine)).toEqual(expected);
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
