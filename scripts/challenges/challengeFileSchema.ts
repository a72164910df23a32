import {z} from 'zod';
import {
    allergensSchema,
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
import {findRecipeIssues} from './findRecipeIssues';

const strictStepSchema = stepSchema
    .extend({
        /** A path relative to the YAML file. */
        image: z.string().min(1).nullable().default(null),
        image_description: z.string().min(1).nullish(),
        step_ingredients: z.array(stepIngredientSchema.strict()).default([]),
    })
    .strict();

/** The YAML that an editor writes. Unknown keys are refused, because a misspelled optional key would be lost. */
export const challengeFileSchema = challengeSummarySchema
    .omit({updated_at: true, hero_image_url: true})
    .extend({
        release_at: z.iso.datetime({offset: true, error: 'Expected a time such as 2027-01-08T00:00:00Z'}).optional(),
        /** A path relative to the YAML file. */
        hero_image: z.string().min(1),
        technique: techniqueSchema.strict().nullable().default(null),
        allergens: allergensSchema,
        ingredients: z
            .array(ingredientSchema.extend({volume: volumeSchema.strict().nullable().default(null)}).strict())
            .min(1),
        swaps: z.array(swapSchema.strict()).default([]),
        equipment: z.array(equipmentSchema.strict()),
        steps: z.array(strictStepSchema).min(1),
    })
    .strict()
    .superRefine(checkActiveMinutes)
    .superRefine((recipe, context) => {
        findRecipeIssues(recipe).forEach(issue => context.addIssue({code: 'custom', ...issue}));
    });

export type ChallengeFileContent = z.infer<typeof challengeFileSchema>;
