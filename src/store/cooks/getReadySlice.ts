import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** The id of the cook that shows Get ready in place of its step. It is not stored, so a resumed cook skips that page. */
export const getReadySlice = createSlice({
    name: 'getReady',
    initialState: null as string | null,
    reducers: {
        getReadyOpened: (_cookId, {payload: cookId}: PayloadAction<string>) => cookId,
        getReadyClosed: (openCookId, {payload: cookId}: PayloadAction<string>) =>
            openCookId === cookId ? null : openCookId,
    },
    selectors: {
        selectIsGettingReady: (openCookId, cookId: string) => openCookId === cookId,
    },
});

export const {getReadyOpened, getReadyClosed} = getReadySlice.actions;
export const {selectIsGettingReady} = getReadySlice.selectors;
