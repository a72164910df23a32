import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type ReactionKind} from '../../entities/reaction';
import {type Submission} from '../../entities/submission';
import {type DownloadUrl} from '../../services/mediaStore';

/** Everything that one card needs offline. */
export interface StoredCard {
    submission: Submission;
    /** The URL under which the phone's image cache holds the cover's thumbnail, even once it has expired. */
    cover_url: DownloadUrl | null;
    own_reaction_kinds: ReactionKind[];
}

/** `cards` is null until the feed has loaded once. */
const initialState: {cards: StoredCard[] | null} = {cards: null};

/** The top of the main feed, which is the only part of any feed that outlasts the process. */
export const feedCacheSlice = createSlice({
    name: 'feedCache',
    initialState,
    reducers: {
        feedCacheSaved(state, {payload: cards}: PayloadAction<StoredCard[]>) {
            state.cards = cards;
        },
    },
    selectors: {
        selectStoredCards: state => state.cards,
    },
});

/** Loads the cache into the slices that screens read: feeds, submissions, photo URLs and reactions. */
export const feedCacheRestored = createAction<StoredCard[]>('feedCache/feedCacheRestored');

export const {feedCacheSaved} = feedCacheSlice.actions;
export const {selectStoredCards} = feedCacheSlice.selectors;
