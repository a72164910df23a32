import {useEffect, useMemo, useState} from 'react';
import {type FeedFilter} from '../entities/feed';
import {type FeedQuery} from '../services/submissionQueries';
import {selectIsOnline} from '../store/connection/connectionSlice';
import {createFeedSelector, type VisibleFeed} from '../store/feed/feedSelectors';
import {pendingPageMerged} from '../store/feed/feedsSlice';
import {loadNextFeedPage, refreshFeed, subscribeToFeed} from '../store/feed/feedThunks';
import {selectReader} from '../store/user/userSlice';
import {type NextPage} from './usePagedQuery';
import {useAppDispatch, useAppSelector} from './useStore';
import {type Subscribe, useSubscription} from './useSubscription';

export interface FeedView {
    /** Undefined until the first page has reached the phone. */
    feed: VisibleFeed | undefined;
    hasFailed: boolean;
    retry: () => void;
    /** Never rejects. */
    refresh: () => Promise<void>;
    showNewPosts: () => void;
    nextPage: NextPage | null;
}

/**
 * Loads a feed while its screen is visible. The first snapshot is listed at once if `isAtTop()` is true. Any other post
 * that arrives waits in `feed.newEntries` for `showNewPosts`, so that nothing moves while it is being read.
 */
export function useFeed({tag, groupId, authorId}: FeedFilter, isAtTop: () => boolean): FeedView {
    const dispatch = useAppDispatch();
    const reader = useAppSelector(selectReader);
    const isOnline = useAppSelector(selectIsOnline);
    const filter = useMemo(() => ({tag, groupId, authorId}), [tag, groupId, authorId]);
    const feed = useAppSelector(useMemo(() => createFeedSelector(filter), [filter]));
    const [nextPageStatus, setNextPageStatus] = useState<'idle' | 'loading' | 'failed'>('idle');

    const subscribe = useMemo<Subscribe<void> | null>(() => {
        if (reader === null || !isOnline) {
            return null;
        }
        return ({onError}) => {
            let isFirstSnapshot = true;
            function onData(): void {
                if (isFirstSnapshot && isAtTop()) {
                    dispatch(pendingPageMerged(filter));
                }
                isFirstSnapshot = false;
            }
            return dispatch(subscribeToFeed({...filter, reader}, {onData, onError}));
        };
    }, [dispatch, filter, reader, isOnline, isAtTop]);
    const {error, retry} = useSubscription(subscribe);

    // An empty list has nothing to move. The user expects their own post to appear, and on a profile, its author's.
    const isMergeExpected = feed?.newEntries.some(
        post => feed.entries.length === 0 || post.user_id === (authorId ?? reader?.id),
    );
    useEffect(() => {
        if (isMergeExpected && isAtTop()) {
            dispatch(pendingPageMerged(filter));
        }
    }, [dispatch, filter, isMergeExpected, isAtTop]);

    function loadNextPage(feedQuery: FeedQuery): void {
        setNextPageStatus('loading');
        dispatch(loadNextFeedPage(feedQuery)).then(
            () => setNextPageStatus('idle'),
            () => setNextPageStatus('failed'),
        );
    }

    return {
        feed,
        hasFailed: error !== undefined,
        retry,
        async refresh() {
            retry();
            if (reader !== null) {
                await Promise.allSettled([dispatch(refreshFeed({...filter, reader}))]);
            }
        },
        showNewPosts: () => dispatch(pendingPageMerged(filter)),
        nextPage:
            feed?.hasMore && reader !== null
                ? {status: nextPageStatus, fetchPage: () => loadNextPage({...filter, reader})}
                : null,
    };
}
