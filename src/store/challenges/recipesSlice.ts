import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type Challenge} from '../../entities/challenge';

/** The cache holds this many recipes, plus any older ones that are pinned. */
export const MAX_CACHED_RECIPE_COUNT = 50;

/** Whole challenges, most recently used first. */
const initialState: Challenge[] = [];

function moveToFront(recipes: Challenge[], recipe: Challenge): Challenge[] {
    return [recipe, ...recipes.filter(({id}) => id !== recipe.id)];
}

export const recipesSlice = createSlice({
    name: 'recipes',
    initialState,
    reducers: {
        recipeReceived(recipes, {payload}: PayloadAction<{recipe: Challenge; pinnedIds: string[]}>) {
            return moveToFront(recipes, payload.recipe).filter(
                ({id}, index) => index < MAX_CACHED_RECIPE_COUNT || payload.pinnedIds.includes(id),
            );
        },
        recipeOpened(recipes, {payload: challengeId}: PayloadAction<string>) {
            const recipe = recipes.find(({id}) => id === challengeId);
            return recipe === undefined || recipe === recipes[0] ? recipes : moveToFront(recipes, recipe);
        },
    },
    selectors: {
        selectRecipe: (recipes, challengeId: string) => recipes.find(({id}) => id === challengeId),
    },
});

export const {recipeOpened, recipeReceived} = recipesSlice.actions;
export const {selectRecipe} = recipesSlice.selectors;
