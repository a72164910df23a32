import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** The percentage of bytes sent, by cook id, for each draft whose photos are being uploaded. */
const initialState: Record<string, number> = {};

export const uploadProgressSlice = createSlice({
    name: 'uploadProgress',
    initialState,
    reducers: {
        uploadProgressed(state, {payload}: PayloadAction<{cookId: string; percentage: number}>) {
            state[payload.cookId] = payload.percentage;
        },
        uploadEnded(state, {payload: cookId}: PayloadAction<string>) {
            delete state[cookId];
        },
    },
    selectors: {
        selectUploadPercentage: (state, cookId: string): number | undefined => state[cookId],
    },
});

export const {uploadEnded, uploadProgressed} = uploadProgressSlice.actions;
export const {selectUploadPercentage} = uploadProgressSlice.selectors;
