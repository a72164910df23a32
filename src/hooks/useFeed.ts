import {skipToken} from '@reduxjs/toolkit/query/react';
import {useEffect, useLayoutEffect, useMemo, useState} from 'react';
import {type FeedFilter, getFeedPageSize, getStoredFeedKey} from '../entities/feed';
import {buildStoredPage, type DatedItem, isMissingFromPage, type Page, toDatedItem} from '../entities/paging';
import {type Submission} from '../entities/submission';
import {getNewestSubmissions, getOlderSubmissions} from '../store/feed/feedApi';
import {feedViewed, selectStoredFeedItems} from '../store/feed/feedCacheSlice';
import {ownReactionsExpired} from '../store/reactions/reactionsSlice';
import {selectFeedLookup} from '../store/submissions/submissionSelectors';
import {selectReader} from '../store/user/userSlice';
import {useJoinedPages} from './useJoinedPages';
import {useLiveQuery} from './useLiveQuery';
import {type ListQuery} from './usePagedQuery';
import {useAppDispatch, useAppSelector} from './useStore';
import {useSubmissionRefresh, type ViewabilityHandler} from './useSubmissionRefresh';

interface FeedView {
    query: ListQuery<Submission>;
    /** The number of submissions that have arrived above the listed ones, and wait for `showNewSubmissions`. */
    newSubmissionCount: number;
    showNewSubmissions: () => void;
    /** For the list, so that the submissions in view stay current. */
    onViewableItemsChanged: ViewabilityHandler;
}

/** Stores the top of a feed for offline use. `submissions` is undefined while it may be out of date. */
function useFeedStorage(feedKey: string | null, pageSize: number, submissions: Submission[] | undefined): void {
    const dispatch = useAppDispatch();
    useEffect(() => {
        if (feedKey !== null && submissions !== undefined) {
            const items = submissions.slice(0, pageSize).map(toDatedItem);
            dispatch(feedViewed({key: feedKey, items}));
        }
    }, [dispatch, feedKey, pageSize, submissions]);
}

/**
 * Lists the submissions that match the filter and that the user may see, newest first.
 *
 * With `isAtTop`, new ones wait for `showNewSubmissions`, so that nothing moves while it is being read. While the list
 * is at its top, a listener's first snapshot and the user's own submission are listed at once.
 */
export function useFeed({tag, groupId, authorId, challengeId}: FeedFilter, isAtTop?: () => boolean): FeedView {
    const dispatch = useAppDispatch();
    const reader = useAppSelector(selectReader);
    const listSubmissions = useAppSelector(selectFeedLookup);
    const filter = useMemo(() => ({tag, groupId, authorId, challengeId}), [tag, groupId, authorId, challengeId]);
    const feedKey = getStoredFeedKey(filter);
    const pageSize = getFeedPageSize(filter);
    const storedItems = useAppSelector(state => selectStoredFeedItems(state, feedKey));
    const storedPage = useMemo(() => storedItems && buildStoredPage(storedItems, pageSize), [storedItems, pageSize]);
    const feedQuery = reader === null ? skipToken : {...filter, reader};
    const newestQuery = useLiveQuery(getNewestSubmissions, feedQuery, storedPage);
    const {currentData: newestPage, isLive} = newestQuery;

    // The list starts from `listedPage`, which follows `newestPage` until that has new submissions.
    const [previousPage, setListedPage] = useState<Page<DatedItem>>();
    const newItems = newestPage?.items.filter(item => isAtTop && previousPage && isMissingFromPage(item, previousPage));
    const newSubmissions = listSubmissions(newItems ?? [], filter);
    const listedPage = newSubmissions.length === 0 ? newestPage : previousPage;
    if (listedPage !== previousPage) {
        setListedPage(listedPage);
    }
    const listQuery = useJoinedPages({...newestQuery, currentData: listedPage}, getOlderSubmissions, feedQuery);
    const submissions = useMemo(() => {
        const items = listQuery.currentData?.filter(item => !newestPage || !isMissingFromPage(item, newestPage));
        return items && listSubmissions(items, filter);
    }, [listQuery.currentData, newestPage, listSubmissions, filter]);

    const isNewExpected = newSubmissions.some(({user_id}) => user_id === reader?.id || submissions?.length === 0);
    useLayoutEffect(() => {
        if ((isLive || isNewExpected) && isAtTop?.()) {
            setListedPage(undefined);
        }
    }, [isLive, isNewExpected, isAtTop]);

    const isLoadingFirstItems = submissions?.length === 0 && listQuery.nextPage !== null;
    useFeedStorage(feedKey, pageSize, isLive && !isLoadingFirstItems ? submissions : undefined);

    function isInLivePage(submissionId: string): boolean {
        // The newest page of a tag is fetched once when its screen returns, and then has no listener.
        const isPageListening = tag === undefined || !isLive;
        return isPageListening && newestPage !== undefined && newestPage.items.some(({id}) => id === submissionId);
    }

    function refreshFeed(): Promise<unknown> {
        dispatch(ownReactionsExpired());
        return listQuery.refetch();
    }

    return {
        query: {...listQuery, currentData: submissions, refetch: refreshFeed},
        newSubmissionCount: newSubmissions.length,
        showNewSubmissions: () => setListedPage(undefined),
        onViewableItemsChanged: useSubmissionRefresh(isInLivePage),
    };
}
