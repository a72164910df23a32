import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** For the `requestId` of a live query, the number of components that show its result on the visible screen. */
const initialState: Record<string, number> = {};

export const visibleRequestsSlice = createSlice({
    name: 'visibleRequests',
    initialState,
    reducers: {
        requestShown(state, {payload: requestId}: PayloadAction<string>) {
            state[requestId] = (state[requestId] ?? 0) + 1;
        },
        requestHidden(state, {payload: requestId}: PayloadAction<string>) {
            state[requestId] = (state[requestId] ?? 1) - 1;
            if (state[requestId] === 0) {
                delete state[requestId];
            }
        },
    },
    selectors: {
        selectIsRequestVisible: (state, requestId: string) => requestId in state,
    },
});

export const {requestHidden, requestShown} = visibleRequestsSlice.actions;
export const {selectIsRequestVisible} = visibleRequestsSlice.selectors;
