import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type CookingPosition} from '../../entities/presence';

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
export const {selectCookingPosition} = presenceSlice.selectors;
