import {type SkipToken, skipToken, type TypedUseInfiniteQuery} from '@reduxjs/toolkit/query/react';
import {useMemo} from 'react';
import {type Cursor, type Page} from '../entities/paging';
import {type ServiceQuery} from '../store/api';
import {type PagedArgument} from '../store/queries/pagedQuery';
import {type AppThunk} from '../store/types';
import {useAppDispatch} from './useStore';

/** An endpoint that `definePagedQuery` has defined. */
export interface PagedEndpoint<Item, Argument> {
    Types: {ResultType: Page<Item>; QueryArg: PagedArgument<Argument>};
    useInfiniteQuery: NoInfer<TypedUseInfiniteQuery<Page<Item>, PagedArgument<Argument>, Cursor | null, ServiceQuery>>;
    getRunningQuery(argument: PagedArgument<Argument>): AppThunk<(Promise<unknown> & {abort(): void}) | undefined>;
}

export interface NextPage {
    status: 'idle' | 'loading' | 'failed';
    fetchPage: () => unknown;
}

/** The state of a long list, for `PagedList` and `QueryFallback`. */
export interface ListQuery<Item> {
    /** The items of every loaded page. Undefined until the first page has reached the phone. */
    currentData: Item[] | undefined;
    /** The failure of the first page. */
    error: unknown;
    /** Null until the first page has loaded, and once the last one has. */
    nextPage: NextPage | null;
    /** Starts the list again from its first page. */
    refetch: () => Promise<unknown>;
}

/** Loads a long list one page at a time, from `startCursor`. A list whose top must stay current uses `useLiveList`. */
export function usePagedQuery<Item, Argument>(
    endpoint: PagedEndpoint<Item, Argument>,
    argument: NoInfer<Argument> | SkipToken,
    startCursor: Cursor | null = null,
): ListQuery<Item> {
    const dispatch = useAppDispatch();
    const pagedArgument = argument === skipToken ? skipToken : {argument, startCursor};
    const query = endpoint.useInfiniteQuery(pagedArgument);
    const pages = query.currentData?.pages;
    const idleStatus = query.isFetchNextPageError ? 'failed' : 'idle';

    async function refetchFirstPage(): Promise<void> {
        if (pagedArgument === skipToken) {
            return;
        }
        if (query.isFetchingNextPage) {
            // RTK Query would join the pending request instead of sending another.
            const pendingRequest = dispatch(endpoint.getRunningQuery(pagedArgument));
            pendingRequest?.abort();
            await pendingRequest;
        }
        await query.refetch({refetchCachedPages: false});
    }

    return {
        currentData: useMemo(() => pages?.flatMap(page => page.items), [pages]),
        error: query.isFetching || query.isFetchNextPageError ? undefined : query.error,
        nextPage: query.hasNextPage
            ? {status: query.isFetching ? 'loading' : idleStatus, fetchPage: query.fetchNextPage}
            : null,
        refetch: refetchFirstPage,
    };
}
