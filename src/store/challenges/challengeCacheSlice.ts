import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type Challenge} from '../../entities/challenge';

/** The cache holds this many challenges, plus any older ones that are pinned. */
export const MAX_CACHED_CHALLENGE_COUNT = 50;

/** Whole challenges, most recently used first. */
const initialState: Challenge[] = [];

function moveToFront(challenges: Challenge[], challenge: Challenge): Challenge[] {
    return [challenge, ...challenges.filter(({id}) => id !== challenge.id)];
}

export const challengeCacheSlice = createSlice({
    name: 'challengeCache',
    initialState,
    reducers: {
        challengeReceived(challenges, {payload}: PayloadAction<{challenge: Challenge; pinnedIds: string[]}>) {
            return moveToFront(challenges, payload.challenge).filter(
                ({id}, index) => index < MAX_CACHED_CHALLENGE_COUNT || payload.pinnedIds.includes(id),
            );
        },
        challengeOpened(challenges, {payload: challengeId}: PayloadAction<string>) {
            const challenge = challenges.find(({id}) => id === challengeId);
            return challenge === undefined || challenge === challenges[0]
                ? challenges
                : moveToFront(challenges, challenge);
        },
    },
    selectors: {
        selectCachedChallenge: (challenges, challengeId: string) => challenges.find(({id}) => id === challengeId),
    },
});

export const {challengeOpened, challengeReceived} = challengeCacheSlice.actions;
export const {selectCachedChallenge} = challengeCacheSlice.selectors;
