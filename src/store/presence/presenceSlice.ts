import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type CookingPosition, type PresenceViewer} from '../../entities/presence';
import {selectServerClockOffsetMs} from '../challenges/challengeRefreshSlice';
import {type RootState} from '../rootReducer';
import {selectProfile} from '../user/userSlice';

interface PresenceState {
    /** Null unless Cook Mode is visible. */
    position: CookingPosition | null;
    /** The phone's time at which the server acknowledged the user's entry, or null while it has none. */
    joinedAtMs: number | null;
}

const initialState: PresenceState = {position: null, joinedAtMs: null};

export const presenceSlice = createSlice({
    name: 'presence',
    initialState,
    reducers: {
        cookingPositionChanged(state, {payload: position}: PayloadAction<CookingPosition | null>) {
            state.position = position;
        },
        joinTimeChanged(state, {payload: joinedAtMs}: PayloadAction<number | null>) {
            state.joinedAtMs = joinedAtMs;
        },
    },
    selectors: {
        selectCookingPosition: state => state.position,
        selectJoinedAtMs: state => state.joinedAtMs,
    },
});

export const {cookingPositionChanged, joinTimeChanged} = presenceSlice.actions;
const {selectCookingPosition, selectJoinedAtMs} = presenceSlice.selectors;

/** The position that other people may see. */
export function selectPublicPosition(state: RootState): CookingPosition | null {
    const position = selectCookingPosition(state);
    return position !== null && selectProfile(state).is_presence_visible ? position : null;
}

export function selectPresenceViewer(state: RootState, userId: string): PresenceViewer {
    const joinedAtMs = selectJoinedAtMs(state);
    const serverClockOffsetMs = selectServerClockOffsetMs(state);
    return {
        userId,
        stepIndex: selectCookingPosition(state)?.stepIndex ?? null,
        joinedAtMs: joinedAtMs === null ? null : joinedAtMs + serverClockOffsetMs,
        serverClockOffsetMs,
    };
}
