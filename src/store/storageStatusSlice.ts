import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface StorageStatus {
    /** The stored slices that could not be read at launch, until the user has been told. */
    damagedSliceNames: string[];
    /** True while a change is only in memory, because saving it failed. */
    hasUnsavedChanges: boolean;
}

const initialState: StorageStatus = {damagedSliceNames: [], hasUnsavedChanges: false};

export const storageStatusSlice = createSlice({
    name: 'storageStatus',
    initialState,
    reducers: {
        storageStatusChanged(state, {payload: changes}: PayloadAction<Partial<StorageStatus>>) {
            Object.assign(state, changes);
        },
    },
});

export const {storageStatusChanged} = storageStatusSlice.actions;
export const selectStorageStatus = storageStatusSlice.selectSlice;
