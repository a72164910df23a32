import {type DatedItem, type Page} from '../../entities/paging';
import {type Submission} from '../../entities/submission';
import {type FeedQuery, fetchFeedPage, watchFirstFeedPage} from '../../services/submissionQueries';
import {api} from '../api';
import {loadPhotoUrls} from '../photoUrls/photoUrlsApi';
import {defineLiveQuery} from '../queries/liveQuery';
import {definePagedQuery} from '../queries/pagedQuery';
import {loadOwnReactions} from '../reactions/reactionsApi';
import {storeSubmissions} from '../submissions/submissionThunks';
import {type AppThunk} from '../types';

/**
 * Stores the submissions of `page`, and loads what else their cards show, with one request of each kind. Returns the
 * page with only their positions.
 */
export function storeFeedPage({items, next_cursor}: Page<Submission>): AppThunk<Page<DatedItem>> {
    return dispatch => {
        dispatch(loadPhotoUrls(items.flatMap(({photos}) => photos[0]?.thumbnail_key ?? [])));
        dispatch(loadOwnReactions(items.map(({id}) => id)));
        dispatch(storeSubmissions(items));
        return {items: items.map(({id, created_at}) => ({id, created_at})), next_cursor};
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
        getOlderSubmissions: build.infiniteQuery(
            definePagedQuery<DatedItem, FeedQuery>(async (feedQuery, cursor, {dispatch, firebase}) =>
                dispatch(storeFeedPage(await fetchFeedPage(firebase, feedQuery, cursor))),
            ),
        ),
    }),
});

export const {getNewestSubmissions, getOlderSubmissions} = feedApi.endpoints;
