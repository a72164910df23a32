import {type DatedItem, type Page, toDatedItem} from '../../entities/paging';
import {type Submission} from '../../entities/submission';
import {watchRequest} from '../../services/firestoreListeners';
import {
    type FeedQuery,
    fetchFeedPage,
    fetchFeedPreview,
    type UntaggedFeedQuery,
    watchFirstFeedPage,
} from '../../services/submissionQueries';
import {api} from '../api';
import {loadPhotoUrls} from '../photoUrls/photoUrlsApi';
import {defineLiveQuery} from '../queries/liveQuery';
import {definePagedQuery} from '../queries/pagedQuery';
import {loadOwnReactions} from '../reactions/reactionsApi';
import {startRead, storeSubmissions} from '../submissions/submissionThunks';
import {type AppThunk} from '../types';

/** Stores `submissions` and loads the URLs of their covers with one request. Returns only their positions. */
function storeWithCovers(submissions: Submission[], readNumber?: number): AppThunk<DatedItem[]> {
    return dispatch => {
        dispatch(loadPhotoUrls(submissions.flatMap(({photos}) => photos[0]?.thumbnail_key ?? [])));
        dispatch(storeSubmissions(submissions, readNumber));
        return submissions.map(toDatedItem);
    };
}

/**
 * Stores the submissions of `page`, and loads what else their cards show, with one request of each kind. Returns the
 * page with only their positions.
 */
export function storeFeedPage({items, next_cursor}: Page<Submission>, readNumber?: number): AppThunk<Page<DatedItem>> {
    return dispatch => {
        dispatch(loadOwnReactions(items.map(({id}) => id)));
        return {items: dispatch(storeWithCovers(items, readNumber)), next_cursor};
    };
}

const feedApi = api.injectEndpoints({
    endpoints: build => ({
        getNewestSubmissions: build.query(
            defineLiveQuery<Page<DatedItem>, FeedQuery>((feedQuery, {onData, onError}, {dispatch, firebase}) => {
                // A page with a tag comes from a request, not from a listener.
                const readNumber = feedQuery.tag === undefined ? undefined : dispatch(startRead());
                return watchFirstFeedPage(firebase, feedQuery, {
                    onData: page => onData(dispatch(storeFeedPage(page, readNumber))),
                    onError,
                });
            }),
        ),
        // It has no listener, because every reaction to a new submission would cost each viewer a read.
        getFeedPreview: build.query(
            defineLiveQuery<DatedItem[], UntaggedFeedQuery>((feedQuery, observer, {dispatch, firebase}) =>
                watchRequest(async () => {
                    const readNumber = dispatch(startRead());
                    return dispatch(storeWithCovers(await fetchFeedPreview(firebase, feedQuery), readNumber));
                }, observer),
            ),
        ),
        getOlderSubmissions: build.infiniteQuery(
            definePagedQuery<DatedItem, FeedQuery>(async (feedQuery, cursor, {dispatch, firebase}) => {
                const readNumber = dispatch(startRead());
                return dispatch(storeFeedPage(await fetchFeedPage(firebase, feedQuery, cursor), readNumber));
            }),
        ),
    }),
});

export const {getFeedPreview, getNewestSubmissions, getOlderSubmissions} = feedApi.endpoints;
