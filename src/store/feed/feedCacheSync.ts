import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {type Unsubscribe} from '../../platform/subscription';
import {selectStoredCooks} from '../history/historySlice';
import {subscribeToState} from '../observers';
import {selectPhotoUrls} from '../photoUrls/photoUrlsSlice';
import {selectOwnReactionKinds} from '../reactions/reactionsSlice';
import {selectSubmissionLookup} from '../submissions/submissionSelectors';
import {type AppStore} from '../types';
import {cardsSaved, feedCacheRestored, selectStoredCards, selectStoredFeeds, type StoredCard} from './feedCacheSlice';

const selectCards = createSelector(
    [selectStoredFeeds, selectStoredCooks, selectSubmissionLookup, selectPhotoUrls, selectOwnReactionKinds],
    (feeds, cooks, getSubmission, urlsByKey, kindsById) => {
        // A submission has the id of its cook.
        const submissionIds = new Set([...feeds.flatMap(feed => feed.items), ...cooks].map(({id}) => id));
        return [...submissionIds]
            .flatMap(id => getSubmission(id) ?? [])
            .map((submission): StoredCard => ({
                submission,
                cover_url: urlsByKey[submission.photos[0]?.thumbnail_key ?? ''] ?? null,
                own_reaction_kinds: kindsById[submission.id] ?? [],
            }));
    },
);

function isSameCard(card: StoredCard, storedCard: StoredCard | undefined): boolean {
    return (
        card.submission === storedCard?.submission &&
        card.cover_url === storedCard.cover_url &&
        shallowEqual(card.own_reaction_kinds, storedCard.own_reaction_kinds)
    );
}

/** Restores the submissions of the stored feeds and cooks, and then saves them whenever they change. */
export function startFeedCacheSync(store: AppStore): Unsubscribe {
    store.dispatch(feedCacheRestored(selectStoredCards(store.getState())));
    return subscribeToState(store, selectCards, cards => {
        const storedCards = selectStoredCards(store.getState());
        if (cards.length !== storedCards.length || cards.some((card, index) => !isSameCard(card, storedCards[index]))) {
            store.dispatch(cardsSaved(cards));
        }
    });
}
