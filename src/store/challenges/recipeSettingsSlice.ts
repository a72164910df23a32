import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {MAX_CACHED_RECIPE_COUNT} from './recipesSlice';

/** What the user has chosen on one recipe. It stays on the phone. */
interface RecipeSettings {
    challenge_id: string;
    servings?: number;
    checked_ingredient_ids?: string[];
}

/** Most recently changed first. */
const initialState: RecipeSettings[] = [];
const NO_IDS: string[] = [];

function findSettings(state: RecipeSettings[], challengeId: string): RecipeSettings | undefined {
    return state.find(settings => settings.challenge_id === challengeId);
}

function getCheckedIngredientIds(state: RecipeSettings[], challengeId: string): string[] {
    return findSettings(state, challengeId)?.checked_ingredient_ids ?? NO_IDS;
}

function mergeSettings(state: RecipeSettings[], changes: RecipeSettings): RecipeSettings[] {
    const settings = {...findSettings(state, changes.challenge_id), ...changes};
    const otherSettings = state.filter(({challenge_id}) => challenge_id !== changes.challenge_id);
    return [settings, ...otherSettings].slice(0, MAX_CACHED_RECIPE_COUNT);
}

export const recipeSettingsSlice = createSlice({
    name: 'recipeSettings',
    initialState,
    reducers: {
        servingsSelected(state, {payload}: PayloadAction<{challengeId: string; servings: number}>) {
            return mergeSettings(state, {challenge_id: payload.challengeId, servings: payload.servings});
        },
        ingredientToggled(state, {payload}: PayloadAction<{challengeId: string; ingredientId: string}>) {
            const {challengeId, ingredientId} = payload;
            const checkedIds = getCheckedIngredientIds(state, challengeId);
            return mergeSettings(state, {
                challenge_id: challengeId,
                checked_ingredient_ids: checkedIds.includes(ingredientId)
                    ? checkedIds.filter(id => id !== ingredientId)
                    : [...checkedIds, ingredientId],
            });
        },
        checklistCleared(state, {payload: challengeId}: PayloadAction<string>) {
            return mergeSettings(state, {challenge_id: challengeId, checked_ingredient_ids: []});
        },
    },
    selectors: {
        selectCheckedIngredientIds: getCheckedIngredientIds,
        selectChosenServings: (state, challengeId: string) => findSettings(state, challengeId)?.servings,
    },
});

export const {checklistCleared, ingredientToggled, servingsSelected} = recipeSettingsSlice.actions;
export const {selectCheckedIngredientIds, selectChosenServings} = recipeSettingsSlice.selectors;
