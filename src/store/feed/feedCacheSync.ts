import {createSelector} from '@reduxjs/toolkit';
import {SUBMISSION_PAGE_SIZE} from '../../entities/feed';
import {type Unsubscribe} from '../../platform/subscription';
import {isSameJson, subscribeToState} from '../observers';
import {selectPhotoUrls} from '../photoUrls/photoUrlsSlice';
import {selectOwnReactionKinds} from '../reactions/reactionsSlice';
import {type AppStore} from '../types';
import {feedCacheRestored, feedCacheSaved, selectStoredCards, type StoredCard} from './feedCacheSlice';
import {createFeedSelector} from './feedSelectors';

const selectMainFeed = createFeedSelector({});

const selectCards = createSelector(
    [selectMainFeed, selectPhotoUrls, selectOwnReactionKinds],
    (feed, urlsByKey, kindsById) =>
        feed?.entries.slice(0, SUBMISSION_PAGE_SIZE).map((submission): StoredCard => ({
            submission,
            cover_url: urlsByKey[submission.photos[0]?.thumbnail_key ?? ''] ?? null,
            own_reaction_kinds: kindsById[submission.id] ?? [],
        })),
);

/** Restores the cache of the main feed, and then keeps it equal to the feed's first page. */
export function startFeedCacheSync(store: AppStore): Unsubscribe {
    const storedCards = selectStoredCards(store.getState());
    if (storedCards !== null) {
        store.dispatch(feedCacheRestored(storedCards));
    }
    return subscribeToState(store, selectCards, cards => {
        if (cards !== undefined && !isSameJson(cards, selectStoredCards(store.getState()))) {
            store.dispatch(feedCacheSaved(cards));
        }
    });
}
