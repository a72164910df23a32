import {z} from 'zod';
import {
    challengeSummarySchema,
    checkActiveMinutes,
    equipmentSchema,
    ingredientSchema,
    stepIngredientSchema,
    stepSchema,
    swapSchema,
    techniqueSchema,
    volumeSchema,
} from '../../src/entities/challenge';
import {parseTag, tagListSchema} from '../../src/entities/tag';
import {DAY_MS} from '../../src/entities/time';
import {normalizeTime, typedWeekDateSchema} from './typedDates';
import {buildTypedSchema, normalizeUnit, parseNumber, splitList} from './typedValues';

const flagSchema = z.stringbool({error: 'Expected true or false'}).default(false);
const textListSchema = buildTypedSchema(splitList, z.array(z.string()));

/** A path relative to the YAML file. */
const imagePathSchema = z.string();

const fileVolumeSchema = z.strictObject({
    quantity: buildTypedSchema(parseNumber, volumeSchema.shape.quantity),
    unit: buildTypedSchema(normalizeUnit, volumeSchema.shape.unit),
});

const fileIngredientSchema = ingredientSchema.strict().extend({
    quantity: buildTypedSchema(parseNumber, ingredientSchema.shape.quantity),
    unit: buildTypedSchema(normalizeUnit, ingredientSchema.shape.unit),
    volume: fileVolumeSchema.nullable().default(null),
    is_indivisible: flagSchema,
});

const fileStepIngredientSchema = stepIngredientSchema.strict().extend({
    quantity: buildTypedSchema(parseNumber, stepIngredientSchema.shape.quantity),
});

const fileStepSchema = stepSchema.strict().extend({
    timer_seconds: buildTypedSchema(parseNumber, stepSchema.shape.timer_seconds),
    image: imagePathSchema.nullable().default(null),
    image_description: z.string().optional(),
    step_ingredients: z.array(fileStepIngredientSchema).default([]),
});

function normalizeAllergens(names: string[]): string[] {
    return [...new Set(names.map(name => name.toLowerCase()))].filter(name => name !== 'none');
}

const summaryShape = challengeSummarySchema.shape;

/**
 * The YAML that an editor writes, in which every scalar is a string. Unknown keys are refused, because a misspelled
 * optional key would be lost.
 */
export const challengeFileSchema = challengeSummarySchema
    .omit({updated_at: true, hero_image_url: true})
    .strict()
    .extend({
        week_date: typedWeekDateSchema,
        release_at: buildTypedSchema(
            normalizeTime,
            z.iso.datetime({offset: true, error: 'Expected a time with its zone, such as 2027-01-08T00:00:00Z'}),
        ).optional(),
        hero_image: imagePathSchema,
        difficulty: z.string().toLowerCase().pipe(summaryShape.difficulty),
        active_minutes: buildTypedSchema(parseNumber, summaryShape.active_minutes),
        total_minutes: buildTypedSchema(parseNumber, summaryShape.total_minutes),
        servings: buildTypedSchema(parseNumber, summaryShape.servings),
        tags: textListSchema.transform(texts => texts.map(text => parseTag(text) ?? text)).pipe(tagListSchema),
        technique: techniqueSchema.strict().nullable().default(null),
        allergens: textListSchema.transform(normalizeAllergens).nullable().default(null),
        ingredients: z.array(fileIngredientSchema).min(1),
        swaps: z.array(swapSchema.strict().extend({is_vegetarian: flagSchema})).default([]),
        equipment: z.array(equipmentSchema.strict()),
        steps: z.array(fileStepSchema).min(1),
    })
    .superRefine(checkActiveMinutes);

export type ChallengeFileContent = z.infer<typeof challengeFileSchema>;

/** The default, 00:00 UTC on the Friday before `week_date`, precedes Saturday 08:00 in every time zone. */
export function getReleaseMs({release_at, week_date}: ChallengeFileContent): number {
    return release_at === undefined ? Date.parse(week_date) - DAY_MS : Date.parse(release_at);
}
