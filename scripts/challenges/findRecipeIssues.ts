import {type Challenge, type Ingredient, type Step} from '../../src/entities/challenge';

type Recipe = Pick<Challenge, 'ingredients' | 'equipment'> & {steps: Omit<Step, 'image'>[]};

interface RecipeIssue {
    path: (string | number)[];
    message: string;
}

const NUMERAL = String.raw`[\d¼-¾⅓-⅞](?:[.,/]?[\d¼-¾⅓-⅞]){0,8}`;
const NUMBER_WORD = String.raw`\b(?:half an?|one|two|three|four|five|six|seven|eight|nine|ten)\b`;
const UNIT = String.raw`k?g|m?l|(?:tsp|tbsp|cup|lb|pound|ounce|(?:kilo)?gram|(?:milli)?lit(?:re|er)|(?:tea|table)spoon)s?|(?:fl )?oz|pinch(?:es)?`;
const NUMBER = `(?:${NUMERAL}(?: an?)?|${NUMBER_WORD})`;
const MEASURE_PATTERN = new RegExp(String.raw`${NUMBER} ?(?:${UNIT})(?!\p{L})|\ban? (?:${UNIT})(?= of )`, 'iu');
const COUNT_PATTERN = new RegExp(String.raw`${NUMBER} (?:(?:small|medium|large|ripe|whole|fresh) )?(\p{L}{3,})`, 'giu');
const CONNECTING_WORDS = ['and', 'for', 'the', 'with'];

/** Returns the first measure ("200 g") or ingredient count ("3 eggs"). Times, temperatures and lengths are allowed. */
function findAmount(text: string, ingredients: Ingredient[]): string | undefined {
    const nameWords = ingredients
        .flatMap(({name, singular_name}) => [name, singular_name].join(' ').toLowerCase().split(' '))
        .filter(word => !CONNECTING_WORDS.includes(word));
    const countMatch = [...text.matchAll(COUNT_PATTERN)].find(([, noun = '']) =>
        nameWords.includes(noun.toLowerCase()),
    );
    return (MEASURE_PATTERN.exec(text) ?? countMatch)?.[0];
}

function* findDuplicateIds(recipe: Recipe): Generator<RecipeIssue> {
    for (const listName of ['ingredients', 'equipment', 'steps'] as const) {
        const ids = recipe[listName].map(({id}) => id);
        for (const [index, id] of ids.entries()) {
            if (ids.indexOf(id) < index) {
                yield {path: [listName, index, 'id'], message: `The id ${id} is not unique`};
            }
        }
    }
}

function* findIngredientIssues({ingredients}: Recipe): Generator<RecipeIssue> {
    for (const [index, {singular_name, quantity, unit}] of ingredients.entries()) {
        if (quantity !== null && unit === null) {
            yield {path: ['ingredients', index, 'unit'], message: 'A quantity requires a unit; use piece for a count'};
        }
        if (unit === 'piece' && singular_name === null) {
            const message = 'The unit piece requires singular_name, with the plural in name';
            yield {path: ['ingredients', index, 'singular_name'], message};
        }
    }
}

function* findStepIssues({ingredients, steps}: Recipe): Generator<RecipeIssue> {
    for (const [index, step] of steps.entries()) {
        const amount = findAmount(step.text, ingredients);
        if (amount !== undefined) {
            const message = `The amount "${amount}" would not scale or convert; move it to step_ingredients`;
            yield {path: ['steps', index, 'text'], message};
        }
        if (step.timer_label !== null && step.timer_seconds === null) {
            yield {path: ['steps', index, 'timer_seconds'], message: 'A step with timer_label requires timer_seconds'};
        }
        for (const {ingredient_id} of step.step_ingredients) {
            if (!ingredients.some(({id}) => id === ingredient_id)) {
                const message = `ingredient_id ${ingredient_id} is not in ingredients`;
                yield {path: ['steps', index, 'step_ingredients'], message};
            }
        }
    }
}

function* findQuantityIssues({ingredients, steps}: Recipe): Generator<RecipeIssue> {
    const stepIngredients = steps.flatMap(step => step.step_ingredients);
    for (const [index, {id, quantity}] of ingredients.entries()) {
        const shares = stepIngredients.filter(share => share.ingredient_id === id).map(share => share.quantity);
        const shareSum = shares.reduce((sum: number, share) => sum + (share ?? quantity ?? 0), 0);
        // Rounding removes the floating-point error of a sum such as 0.1 + 0.2.
        const roundedSum = Number(shareSum.toPrecision(12));
        // Several steps can handle the whole of an ingredient, so only one that is divided has to add up.
        if (shares.some(share => share !== null) && roundedSum !== quantity) {
            const message = `The step quantities of ${id} add up to ${roundedSum}, but its quantity is ${quantity}`;
            yield {path: ['ingredients', index, 'quantity'], message};
        }
    }
}

/** Returns the faults that involve more than the type of one field. */
export function findRecipeIssues(recipe: Recipe): RecipeIssue[] {
    return [
        ...findDuplicateIds(recipe),
        ...findIngredientIssues(recipe),
        ...findStepIssues(recipe),
        ...findQuantityIssues(recipe),
    ];
}
