import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {MAIN_FEED_KEY} from '../../entities/feed';
import {type DatedItem} from '../../entities/paging';
import {type ReactionKind} from '../../entities/reaction';
import {type Submission} from '../../entities/submission';
import {type DownloadUrl} from '../../services/mediaStore';
import {isSameJson} from '../observers';

/** The slice is saved whole at each change, so its size is limited. */
const MAX_STORED_FEED_COUNT = 10;

/** Everything that one card needs offline. */
export interface StoredCard {
    submission: Submission;
    /** The URL under which the phone's image cache holds the cover's thumbnail, even once it has expired. */
    cover_url: DownloadUrl | null;
    own_reaction_kinds: ReactionKind[];
}

/** The top of a feed, as the user last saw it. */
interface StoredFeed {
    key: string;
    items: DatedItem[];
}

interface FeedCacheState {
    /** The one that changed last is first. */
    feeds: StoredFeed[];
    /** Read only at launch. Screens read `submissionsSlice`. */
    cards: StoredCard[];
}

const initialState: FeedCacheState = {feeds: [], cards: []};

export const feedCacheSlice = createSlice({
    name: 'feedCache',
    initialState,
    reducers: {
        feedViewed(state, {payload: feed}: PayloadAction<StoredFeed>) {
            if (!state.feeds.some(({key, items}) => key === feed.key && isSameJson(items, feed.items))) {
                state.feeds = [feed, ...state.feeds.filter(({key}) => key !== feed.key)].filter(
                    ({key}, index) => index < MAX_STORED_FEED_COUNT || key === MAIN_FEED_KEY,
                );
            }
        },
        cardsSaved(state, {payload: cards}: PayloadAction<StoredCard[]>) {
            state.cards = cards;
        },
    },
    selectors: {
        selectStoredCards: state => state.cards,
        selectStoredFeedItems: (state, feedKey: string | null) => state.feeds.find(({key}) => key === feedKey)?.items,
        selectStoredFeeds: state => state.feeds,
    },
});

/** Loads the cards into the slices that screens read: submissions, photo URLs and reactions. */
export const feedCacheRestored = createAction<StoredCard[]>('feedCache/feedCacheRestored');

export const {cardsSaved, feedViewed} = feedCacheSlice.actions;
export const {selectStoredCards, selectStoredFeedItems, selectStoredFeeds} = feedCacheSlice.selectors;
