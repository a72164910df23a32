import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type CookingPosition, type PresenceViewer} from '../../entities/presence';
import {selectServerClockOffsetMs} from '../challenges/challengeRefreshSlice';
import {type RootState} from '../rootReducer';
import {selectProfile} from '../user/userSlice';

interface PresenceState {
    /** Null unless Cook Mode is visible. */
    position: CookingPosition | null;
}

const initialState: PresenceState = {position: null};

export const presenceSlice = createSlice({
    name: 'presence',
    initialState,
    reducers: {
        cookingPositionChanged(state, {payload: position}: PayloadAction<CookingPosition | null>) {
            state.position = position;
        },
    },
    selectors: {
        selectCookingPosition: state => state.position,
    },
});

export const {cookingPositionChanged} = presenceSlice.actions;
const {selectCookingPosition} = presenceSlice.selectors;

/** The position that other people may see. */
export function selectPublicPosition(state: RootState): CookingPosition | null {
    const position = selectCookingPosition(state);
    return position !== null && selectProfile(state).is_presence_visible ? position : null;
}

export function selectPresenceViewer(state: RootState, userId: string): PresenceViewer {
    return {
        userId,
        stepIndex: selectCookingPosition(state)?.stepIndex ?? null,
        hasEntry: selectPublicPosition(state) !== null,
        serverClockOffsetMs: selectServerClockOffsetMs(state),
    };
}
