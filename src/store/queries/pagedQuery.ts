import {type Cursor, type DatedItem, type Page} from '../../entities/paging';
import {fetchDeletedIds, type ListSource} from '../../services/firestorePages';
import {type EndpointContext, type ServiceCall} from '../api';

export interface PagedArgument<Argument> {
    argument: Argument;
    /** Where the first page starts: at the end of a live list's newest page, or at the top when it is null. */
    startCursor: Cursor | null;
}

export interface DeletionCheck<Argument> {
    argument: Argument;
    /** Consecutive items of the list. */
    items: DatedItem[];
}

type FetchPage<Item, Argument> = (
    argument: Argument,
    cursor: Cursor | null,
    context: EndpointContext,
) => Promise<Page<Item>>;

interface PagedQueryDefinition<Item, Argument> {
    infiniteQueryOptions: {initialPageParam: Cursor | null; getNextPageParam(page: Page<Item>): Cursor | null};
    query(request: {queryArg: PagedArgument<Argument>; pageParam: Cursor | null}): ServiceCall;
    keepUnusedDataFor: number;
}

/** Defines an `infiniteQuery` that pages by cursor, for `usePagedQuery` and `useLiveList`. */
export function definePagedQuery<Item, Argument>(
    fetchPage: FetchPage<Item, Argument>,
): PagedQueryDefinition<Item, Argument> {
    return {
        infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page.next_cursor},
        query:
            ({queryArg: {argument, startCursor}, pageParam}) =>
            context =>
                fetchPage(argument, pageParam ?? startCursor, context),
        // Nothing keeps a fetched page current, so it does not outlast its screen.
        keepUnusedDataFor: 0,
    };
}

/** Defines a query for the ids of the loaded items that the server has deleted, for `useLiveList`. */
export function defineDeletionCheck<Argument>(
    buildSource: (argument: Argument, context: EndpointContext) => ListSource<DatedItem>,
): {query(check: DeletionCheck<Argument>): ServiceCall; keepUnusedDataFor: number} {
    return {
        query: check => context => fetchDeletedIds(buildSource(check.argument, context), check.items),
        keepUnusedDataFor: 0,
    };
}
