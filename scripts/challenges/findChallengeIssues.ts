import {type Ingredient} from '../../src/entities/challenge';
import {addWeeks} from '../../src/entities/week';
import {type ChallengeFileContent, getReleaseMs} from './challengeFileSchema';

export interface FieldIssue {
    path: PropertyKey[];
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

function* findDuplicateIds(content: ChallengeFileContent): Generator<FieldIssue> {
    for (const listName of ['ingredients', 'equipment', 'steps'] as const) {
        const ids = content[listName].map(({id}) => id);
        for (const [index, id] of ids.entries()) {
            if (ids.indexOf(id) < index) {
                yield {path: [listName, index, 'id'], message: `The id ${id} is not unique`};
            }
        }
    }
}

function* findLateRelease(content: ChallengeFileContent): Generator<FieldIssue> {
    const {week_date} = content;
    if (getReleaseMs(content) >= Date.parse(addWeeks(week_date, 1))) {
        yield {path: ['release_at'], message: `The time is after the week of week_date ${week_date}`};
    }
}

/** Yields the name of each field that another field of `ingredient` requires, with the message. */
function* findMissingFields(ingredient: Ingredient): Generator<[keyof Ingredient, string]> {
    const {quantity, unit} = ingredient;
    if (quantity !== null && unit === null) {
        yield ['unit', 'A quantity requires a unit; use piece for a count'];
    }
    if (ingredient.volume !== null && quantity === null) {
        yield ['quantity', 'An ingredient with volume requires a quantity'];
    }
    if (ingredient.is_indivisible && unit !== 'piece') {
        yield ['unit', 'An ingredient with is_indivisible requires the unit piece'];
    }
    if (unit === 'piece' && ingredient.singular_name === null) {
        yield ['singular_name', 'The unit piece requires singular_name, with the plural in name'];
    }
    if (unit === 'piece' && ingredient.american_name !== null && ingredient.american_singular_name === null) {
        yield ['american_singular_name', 'The unit piece requires the singular of american_name'];
    }
    if (ingredient.american_singular_name !== null && ingredient.american_name === null) {
        yield ['american_name', 'An ingredient with american_singular_name requires its plural'];
    }
}

function* findIngredientIssues({ingredients}: ChallengeFileContent): Generator<FieldIssue> {
    for (const [index, ingredient] of ingredients.entries()) {
        for (const [fieldName, message] of findMissingFields(ingredient)) {
            yield {path: ['ingredients', index, fieldName], message};
        }
    }
}

function* findUnknownIngredientIds({ingredients, steps, swaps}: ChallengeFileContent): Generator<FieldIssue> {
    const referenceLists = [
        {path: ['swaps'], references: swaps},
        ...steps.map((step, index) => ({
            path: ['steps', index, 'step_ingredients'],
            references: step.step_ingredients,
        })),
    ];
    for (const {path, references} of referenceLists) {
        for (const [index, {ingredient_id}] of references.entries()) {
            if (!ingredients.some(({id}) => id === ingredient_id)) {
                yield {path: [...path, index, 'ingredient_id'], message: 'The id is not in ingredients'};
            }
        }
    }
}

function* findStepIssues({ingredients, steps}: ChallengeFileContent): Generator<FieldIssue> {
    for (const [index, step] of steps.entries()) {
        const amount = findAmount(step.text, ingredients);
        if (amount !== undefined) {
            const message = `The amount "${amount}" would not scale or convert; move it to step_ingredients`;
            yield {path: ['steps', index, 'text'], message};
        }
        if (step.timer_label !== null && step.timer_seconds === null) {
            yield {path: ['steps', index, 'timer_seconds'], message: 'A step with timer_label requires timer_seconds'};
        }
        if (step.image !== null && step.image_description === undefined) {
            const message = 'A step with image requires a description for screen readers';
            yield {path: ['steps', index, 'image_description'], message};
        }
        if (step.image === null && step.image_description !== undefined) {
            yield {path: ['steps', index, 'image'], message: 'A step with image_description requires image'};
        }
    }
}

/** Removes the floating-point error of a sum such as 0.1 + 0.2. */
function roundQuantity(quantity: number): number {
    return Number(quantity.toPrecision(12));
}

function* findQuantityIssues({ingredients, steps}: ChallengeFileContent): Generator<FieldIssue> {
    const stepIngredients = steps.flatMap(step => step.step_ingredients);
    for (const [index, {id, quantity}] of ingredients.entries()) {
        const shares = stepIngredients.filter(share => share.ingredient_id === id).map(share => share.quantity);
        const shareSum = shares.reduce((sum: number, share) => sum + (share ?? quantity ?? 0), 0);
        const roundedSum = roundQuantity(shareSum);
        // Several steps can handle the whole of an ingredient, so only one that is divided has to add up.
        if (shares.some(share => share !== null) && roundedSum !== roundQuantity(quantity ?? 0)) {
            const message = `The step quantities of ${id} add up to ${roundedSum}, but its quantity is ${quantity}`;
            yield {path: ['ingredients', index, 'quantity'], message};
        }
    }
}

/** Returns the faults that involve more than the type of one field. */
export function findChallengeIssues(content: ChallengeFileContent): FieldIssue[] {
    return [
        ...findLateRelease(content),
        ...findDuplicateIds(content),
        ...findUnknownIngredientIds(content),
        ...findIngredientIssues(content),
        ...findStepIssues(content),
        ...findQuantityIssues(content),
    ];
}
