import {z} from 'zod';
import {idSchema, timestampSchema} from './document';
import {tagListSchema} from './tag';
import {formatDuration} from './timeText';
import {type WeekDate, weekDateSchema} from './week';

export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 24;
export const MAX_TIMER_SECONDS = 24 * 60 * 60;

/** A dish that takes this long is not ready for dinner when it is started in the morning. */
const MIN_OVERNIGHT_MINUTES = 8 * 60;

const requiredTextSchema = z.string().trim().min(1);
const optionalTextSchema = requiredTextSchema.nullable().default(null);
const quantitySchema = z.number().positive();

export const servingsSchema = z.int().min(MIN_SERVINGS).max(MAX_SERVINGS);
export const unitSchema = z.enum(['g', 'kg', 'ml', 'l', 'tsp', 'tbsp', 'cup', 'piece', 'pinch']);

export const techniqueSchema = z.object({
    name: requiredTextSchema,
    explanation: requiredTextSchema,
    reflection_question: requiredTextSchema,
});

export const volumeSchema = z.object({quantity: quantitySchema, unit: unitSchema.extract(['cup', 'tbsp', 'tsp'])});

export const ingredientSchema = z.object({
    id: idSchema,
    name: requiredTextSchema,
    /** For the unit `piece`, `name` is the plural and this is shown at a quantity of 1 or less. */
    singular_name: optionalTextSchema,
    american_name: optionalTextSchema,
    american_singular_name: optionalTextSchema,
    quantity: quantitySchema.nullable().default(null),
    unit: unitSchema.nullable().default(null),
    /** The cup or spoon measure of the whole `quantity`. */
    volume: volumeSchema.nullable().default(null),
    /** True for an item that scales only to whole numbers, such as an egg. */
    is_indivisible: z.boolean().default(false),
    /** Work that is done before the first step: "thinly sliced". */
    preparation: optionalTextSchema,
    /** What matters when shopping: "bone in". */
    note: optionalTextSchema,
});

export const swapSchema = z.object({
    ingredient_id: idSchema,
    text: requiredTextSchema,
    /** True when the swap replaces an ingredient that is not vegetarian. */
    is_vegetarian: z.boolean().default(false),
});

/** Null means that the allergens are not stated, and an empty list that there are none. */
const allergensSchema = z.array(requiredTextSchema).nullable().default(null);

export const equipmentSchema = z.object({id: idSchema, name: requiredTextSchema});

export const stepIngredientSchema = z.object({
    ingredient_id: idSchema,
    /** The step's share, in the ingredient's unit. Null means the whole quantity. */
    quantity: quantitySchema.nullable().default(null),
});

export const stepSchema = z.object({
    id: idSchema,
    text: requiredTextSchema,
    timer_seconds: z.int().positive().max(MAX_TIMER_SECONDS).nullable().default(null),
    timer_label: optionalTextSchema,
    image: z.object({url: requiredTextSchema, description: requiredTextSchema}).nullable().default(null),
    step_ingredients: z.array(stepIngredientSchema).default([]),
});

export const challengeSummarySchema = z.object({
    id: idSchema,
    week_date: weekDateSchema,
    release_at: timestampSchema,
    /** Changes when the challenge is published again, which invalidates the challenge that a phone has cached. */
    updated_at: timestampSchema.default(0),
    title: requiredTextSchema,
    summary: requiredTextSchema,
    hero_image_url: requiredTextSchema,
    difficulty: z.enum(['easy', 'medium', 'hard']),
    active_minutes: z.int().positive(),
    total_minutes: z.int().positive(),
    servings: servingsSchema,
    tags: tagListSchema,
    technique: techniqueSchema.nullable().default(null),
});

export function checkActiveMinutes(
    {active_minutes, total_minutes}: Pick<ChallengeSummary, 'active_minutes' | 'total_minutes'>,
    context: z.RefinementCtx,
): void {
    if (active_minutes > total_minutes) {
        const message = `${active_minutes} exceeds total_minutes ${total_minutes}`;
        context.addIssue({code: 'custom', path: ['active_minutes'], message});
    }
}

/** `challenges/{id}`. The array index is the position of an ingredient, a piece of equipment or a step. */
export const challengeSchema = challengeSummarySchema
    .extend({
        allergens: allergensSchema,
        ingredients: z.array(ingredientSchema).min(1),
        swaps: z.array(swapSchema).default([]),
        equipment: z.array(equipmentSchema),
        steps: z.array(stepSchema).min(1),
    })
    .superRefine(checkActiveMinutes);

export const listChallengesRequestSchema = z.object({limit: z.int().positive().nullish()});
export const getChallengeRequestSchema = z.object({challenge_id: idSchema});

export type Unit = z.infer<typeof unitSchema>;
export type Ingredient = z.infer<typeof ingredientSchema>;
export type Swap = z.infer<typeof swapSchema>;
export type Technique = z.infer<typeof techniqueSchema>;
type Diet = 'vegan' | 'vegetarian';
export type Step = z.infer<typeof stepSchema>;
export type StepImage = NonNullable<Step['image']>;
export type ChallengeSummary = z.infer<typeof challengeSummarySchema>;
export type Challenge = z.infer<typeof challengeSchema>;

/** A summary with the words that Archive search needs. */
export interface ChallengeListItem extends ChallengeSummary {
    /** British and American. */
    ingredient_names: string[];
}

export interface ChallengeList {
    /** The challenges whose `release_at` has passed, newest week first. */
    challenges: ChallengeListItem[];
    /** The weeks of the challenges whose `release_at` has not passed, ascending. */
    upcoming_week_dates: WeekDate[];
    server_time_ms: number;
}

export const DIFFICULTY_LABELS: Record<ChallengeSummary['difficulty'], string> = {
    easy: 'Easy',
    medium: 'Medium',
    hard: 'Hard',
};

const DIET_LABELS: Record<Diet, string> = {vegan: 'Vegan', vegetarian: 'Vegetarian'};

export function buildChallengeListItem(challenge: Challenge): ChallengeListItem {
    const names = challenge.ingredients.flatMap(({name, american_name}) => [name, american_name]);
    return {...challengeSummarySchema.parse(challenge), ingredient_names: names.filter(name => name !== null)};
}

/** Returns "Active 25 min · Total 1 h 10 min". */
export function formatCookingTimes({active_minutes, total_minutes}: ChallengeSummary): string {
    return `Active ${formatDuration(active_minutes * 60)} · Total ${formatDuration(total_minutes * 60)}`;
}

/** Returns the URLs of the dish's picture and of the steps' pictures. */
export function getImageUrls({hero_image_url, steps}: Challenge): string[] {
    return [hero_image_url, ...steps.flatMap(({image}) => image?.url ?? [])];
}

/** Returns the diets that the dish suits, strictest first. */
export function getDiets({tags}: Pick<ChallengeSummary, 'tags'>): Diet[] {
    if (tags.includes('vegan')) {
        return ['vegan', 'vegetarian'];
    }
    return tags.includes('vegetarian') ? ['vegetarian'] : [];
}

/** Returns the strictest diet, "Vegetarian with a swap", or null. */
export function formatDiet(challenge: Challenge): string | null {
    const [diet] = getDiets(challenge);
    if (diet !== undefined) {
        return DIET_LABELS[diet];
    }
    return challenge.swaps.some(swap => swap.is_vegetarian) ? 'Vegetarian with a swap' : null;
}

/** Returns "Contains egg, milk", or null without allergens: the app never claims that a dish has none. */
export function formatAllergens({allergens}: Challenge): string | null {
    return allergens === null || allergens.length === 0 ? null : `Contains ${allergens.join(', ')}`;
}

export function shouldStartDayBefore({total_minutes}: Pick<ChallengeSummary, 'total_minutes'>): boolean {
    return total_minutes >= MIN_OVERNIGHT_MINUTES;
}
