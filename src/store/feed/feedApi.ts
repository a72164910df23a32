import {type DatedItem, type Page} from '../../entities/paging';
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
import {storeSubmissions} from '../submissions/submissionThunks';
import {type AppThunk} from '../types';

/** Stores `submissions` and loads the URLs of their covers with one request. Returns only their positions. */
function storeWithCovers(submissions: Submission[]): AppThunk<DatedItem[]> {
    return dispatch => {
        dispatch(loadPhotoUrls(submissions.flatMap(({photos}) => photos[0]?.thumbnail_key ?? [])));
        dispatch(storeSubmissions(submissions));
        return submissions.map(({id, created_at}) => ({id, created_at}));
    };
}

/**
 * Stores the submissions of `page`, and loads what else their cards show, with one request of each kind. Returns the
 * page with only their positions.
 */
export function storeFeedPage({items, next_cursor}: Page<Submission>): AppThunk<Page<DatedItem>> {
    return dispatch => {
        dispatch(loadOwnReactions(items.map(({id}) => id)));
        return {items: dispatch(storeWithCovers(items)), next_cursor};
    };
}

const feedApi = api.injectEndpoints({
    endpoints: build => ({
        getNewestSubmissions: build.query(
            defineLiveQuery<Page<DatedItem>, FeedQuery>((feedQuery, {onData, onError}, {dispatch, firebase}) =>
                watchFirstFeedPage(firebase, feedQuery, {
                    onData: page => onData(dispatch(storeFeedPage(page))),
                    onError,
                }),
            ),
        ),
        // It has no listener, because every reaction to a new submission would cost each viewer a read.
        getFeedPreview: build.query(
            defineLiveQuery<DatedItem[], UntaggedFeedQuery>((feedQuery, observer, {dispatch, firebase}) =>
                watchRequest(
                    async () => dispatch(storeWithCovers(await fetchFeedPreview(firebase, feedQuery))),
                    observer,
                ),
            ),
        ),
        getOlderSubmissions: build.infiniteQuery(
            definePagedQuery<DatedItem, FeedQuery>(async (feedQuery, cursor, {dispatch, firebase}) =>
                dispatch(storeFeedPage(await fetchFeedPage(firebase, feedQuery, cursor))),
            ),
        ),
    }),
});

export const {getFeedPreview, getNewestSubmissions, getOlderSubmissions} = feedApi.endpoints;
