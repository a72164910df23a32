import {useCallback, useState} from 'react';
import {type Unsubscribe} from '../platform/subscription';
import {type Observer} from '../services/firestoreListeners';
import {type Subscribe, useSubscription} from './useSubscription';

export type SubscribeWithLimit<Item> = (limit: number, observer: Observer<Item[]>) => Unsubscribe;

export interface PagedSubscription<Item> {
    /** Undefined until the server's first snapshot. */
    items: Item[] | undefined;
    hasFailed: boolean;
    isLoadingMore: boolean;
    /** Undefined while a page is loading, and after the last one. */
    loadMore: (() => void) | undefined;
    retry: () => void;
}

interface PageRequest<Item> {
    source: SubscribeWithLimit<Item>;
    limit: number;
    /** Returned until the server replies. */
    previousItems: Item[];
}

/**
 * Pages by raising the limit of one listener, so an item that arrives meanwhile leaves no gap between pages.
 * `subscribe` must be memoized: a new function starts again at the first page.
 */
export function usePagedSubscription<Item>(
    subscribe: SubscribeWithLimit<Item>,
    pageSize: number,
): PagedSubscription<Item> {
    const [lastRequest, setLastRequest] = useState<PageRequest<Item> | null>(null);
    const request = lastRequest?.source === subscribe ? lastRequest : null;
    const limit = request?.limit ?? pageSize;
    const {data, error, retry} = useSubscription(
        useCallback<Subscribe<Item[]>>(observer => subscribe(limit, observer), [subscribe, limit]),
    );
    const hasFailed = error !== undefined;

    return {
        items: data ?? request?.previousItems,
        hasFailed,
        isLoadingMore: request !== null && data === undefined && !hasFailed,
        loadMore:
            data?.length === limit
                ? () => setLastRequest({source: subscribe, limit: limit + pageSize, previousItems: data})
                : undefined,
        retry,
    };
}
