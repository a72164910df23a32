import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Text that was typed and not submitted, by the key of its field. */
const initialState: Record<string, string> = {};

export const textDraftsSlice = createSlice({
    name: 'textDrafts',
    initialState,
    reducers: {
        textDraftChanged(state, {payload: {key, text}}: PayloadAction<{key: string; text: string}>) {
            state[key] = text;
        },
        textDraftAppended(state, {payload: {key, text}}: PayloadAction<{key: string; text: string}>) {
            state[key] = `${state[key] ?? ''} ${text}`.trim();
        },
        textDraftRemoved(state, {payload: key}: PayloadAction<string>) {
            delete state[key];
        },
    },
    selectors: {
        selectTextDraft: (state, key: string): string | undefined => state[key],
    },
});

export const {textDraftAppended, textDraftChanged, textDraftRemoved} = textDraftsSlice.actions;
export const {selectTextDraft} = textDraftsSlice.selectors;
