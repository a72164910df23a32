import {type FeedPage} from '../../entities/feed';
import {type Submission} from '../../entities/submission';
import {type Unsubscribe} from '../../platform/subscription';
import {type Observer} from '../../services/firestoreListeners';
import {type FeedQuery, fetchFeedPage, watchFirstFeedPage, watchSubmission} from '../../services/submissionQueries';
import {loadPhotoUrls} from '../photoUrls/loadPhotoUrls';
import {loadOwnReactions} from '../reactions/loadOwnReactions';
import {ownReactionsExpired} from '../reactions/reactionsSlice';
import {type AppThunk} from '../types';
import {selectVisibleSubmission} from './feedSelectors';
import {
    feedReplaced,
    firstPageReceived,
    nextPageReceived,
    selectFeed,
    submissionReceived,
    submissionRemoved,
} from './feedsSlice';

/** Loads what the cards of `page` show beyond their documents, with one request of each kind. */
function loadCardDetails({entries}: FeedPage<Submission>): AppThunk {
    return dispatch => {
        dispatch(loadPhotoUrls(entries.flatMap(({photos}) => photos[0]?.thumbnail_key ?? [])));
        dispatch(loadOwnReactions(entries));
    };
}

export function subscribeToFeed(feedQuery: FeedQuery, {onData, onError}: Observer<void>): AppThunk<Unsubscribe> {
    return (dispatch, _getState, {firebase}) =>
        watchFirstFeedPage(firebase, feedQuery, {
            onData(page) {
                dispatch(loadCardDetails(page));
                dispatch(firstPageReceived({filter: feedQuery, page}));
                onData();
            },
            onError,
        });
}

/** Rejects when the request fails. */
export function refreshFeed(feedQuery: FeedQuery): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {firebase}) => {
        const page = await fetchFeedPage(firebase, feedQuery, null);
        dispatch(ownReactionsExpired());
        dispatch(loadCardDetails(page));
        dispatch(feedReplaced({filter: feedQuery, page}));
    };
}

/** Rejects when the request fails. */
export function loadNextFeedPage(feedQuery: FeedQuery): AppThunk<Promise<void>> {
    return async (dispatch, getState, {firebase}) => {
        const cursor = selectFeed(getState(), feedQuery)?.entries.at(-1);
        if (cursor === undefined) {
            return;
        }
        const page = await fetchFeedPage(firebase, feedQuery, cursor);
        dispatch(loadCardDetails(page));
        dispatch(nextPageReceived({filter: feedQuery, page, cursor}));
        // A page of hidden posts does not lengthen the list, so scrolling would not request another.
        if (page.hasMore && !page.entries.some(({id}) => selectVisibleSubmission(getState(), id))) {
            await dispatch(loadNextFeedPage(feedQuery));
        }
    };
}

/** Keeps the cached post current. `onData` is called after each snapshot has been stored. */
export function subscribeToSubmission(
    submissionId: string,
    {onData, onError}: Observer<Submission | null>,
): AppThunk<Unsubscribe> {
    return (dispatch, _getState, {firebase}) =>
        watchSubmission(firebase, submissionId, {
            onData(submission) {
                if (submission === null) {
                    dispatch(submissionRemoved(submissionId));
                } else {
                    dispatch(submissionReceived(submission));
                    dispatch(loadOwnReactions([submission]));
                }
                onData(submission);
            },
            onError,
        });
}
