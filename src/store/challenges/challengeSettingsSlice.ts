import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {toggleId} from '../../entities/document';
import {MAX_CACHED_CHALLENGE_COUNT} from './challengeCacheSlice';

/** What the user has chosen on one challenge. It stays on the phone. */
interface ChallengeSettings {
    challenge_id: string;
    servings?: number;
    checked_ingredient_ids?: string[];
    /** What is ticked on Get ready. It holds for one cook. */
    preparation?: {cook_id: string; item_ids: string[]};
}

/** Most recently changed first. */
const initialState: ChallengeSettings[] = [];
const NO_IDS: string[] = [];

function findSettings(state: ChallengeSettings[], challengeId: string): ChallengeSettings | undefined {
    return state.find(settings => settings.challenge_id === challengeId);
}

function getCheckedIngredientIds(state: ChallengeSettings[], challengeId: string): string[] {
    return findSettings(state, challengeId)?.checked_ingredient_ids ?? NO_IDS;
}

function getPreparedItemIds(state: ChallengeSettings[], challengeId: string, cookId: string): string[] {
    const preparation = findSettings(state, challengeId)?.preparation;
    return preparation?.cook_id === cookId ? preparation.item_ids : NO_IDS;
}

function mergeSettings(state: ChallengeSettings[], changes: ChallengeSettings): ChallengeSettings[] {
    const settings = {...findSettings(state, changes.challenge_id), ...changes};
    const otherSettings = state.filter(({challenge_id}) => challenge_id !== changes.challenge_id);
    return [settings, ...otherSettings].slice(0, MAX_CACHED_CHALLENGE_COUNT);
}

export const challengeSettingsSlice = createSlice({
    name: 'challengeSettings',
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
                checked_ingredient_ids: toggleId(checkedIds, ingredientId),
            });
        },
        preparationItemToggled(state, {payload}: PayloadAction<{challengeId: string; cookId: string; itemId: string}>) {
            const {challengeId, cookId, itemId} = payload;
            const itemIds = toggleId(getPreparedItemIds(state, challengeId, cookId), itemId);
            return mergeSettings(state, {challenge_id: challengeId, preparation: {cook_id: cookId, item_ids: itemIds}});
        },
        checklistCleared(state, {payload: challengeId}: PayloadAction<string>) {
            return mergeSettings(state, {challenge_id: challengeId, checked_ingredient_ids: []});
        },
    },
    selectors: {
        selectCheckedIngredientIds: getCheckedIngredientIds,
        selectPreparedItemIds: getPreparedItemIds,
        selectChosenServings: (state, challengeId: string) => findSettings(state, challengeId)?.servings,
    },
});

export const {checklistCleared, ingredientToggled, preparationItemToggled, servingsSelected} =
    challengeSettingsSlice.actions;
export const {selectCheckedIngredientIds, selectChosenServings, selectPreparedItemIds} =
    challengeSettingsSlice.selectors;
