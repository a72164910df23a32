import {type SkipToken, skipToken} from '@reduxjs/toolkit/query/react';
import {useMemo, useState} from 'react';
import {appendPage, canAppendPage, type Cursor, type DatedItem, type Page} from '../entities/paging';
import {type LiveQuery} from './useLiveQuery';
import {type ListQuery, type NextPage, type PagedEndpoint, usePagedQuery} from './usePagedQuery';

interface ListState<Item> {
    argumentJson: string | undefined;
    newestPage: Page<Item> | undefined;
    /** `newestPage`, followed by the items that newer ones have pushed out of it. */
    topPage: Page<Item> | undefined;
    /** Where the older pages start. Null until one of them is requested. */
    olderCursor: Cursor | null;
}

function createState<Item>(argumentJson: string | undefined, newestPage: Page<Item> | undefined): ListState<Item> {
    return {argumentJson, newestPage, topPage: newestPage, olderCursor: null};
}

/** Starts again from `newestPage` for another list, and when items can be missing between it and the loaded ones. */
function updateState<Item extends DatedItem>(
    state: ListState<Item>,
    argumentJson: string | undefined,
    newestPage: Page<Item> | undefined,
): ListState<Item> {
    if (argumentJson !== state.argumentJson) {
        return createState(argumentJson, newestPage);
    }
    if (newestPage === undefined || newestPage === state.newestPage) {
        return state;
    }
    if (state.topPage === undefined || !canAppendPage(newestPage, state.topPage)) {
        return createState(argumentJson, newestPage);
    }
    return {...state, newestPage, topPage: appendPage(newestPage, state.topPage)};
}

/**
 * Joins the live newest page of a list to the older pages that `olderEndpoint` fetches by cursor. Each item is read
 * once. `newestQuery.currentData` must keep its identity between renders. While it is undefined, the list is unchanged.
 */
export function useJoinedPages<Item extends DatedItem, Argument>(
    newestQuery: LiveQuery<Page<Item>>,
    olderEndpoint: PagedEndpoint<Item, Argument>,
    argument: NoInfer<Argument> | SkipToken,
): ListQuery<Item> {
    const argumentJson = JSON.stringify(argument);
    const [previousState, setState] = useState(createState(argumentJson, newestQuery.currentData));
    const state = updateState(previousState, argumentJson, newestQuery.currentData);
    if (state !== previousState) {
        setState(state);
    }
    const {newestPage, topPage, olderCursor} = state;
    const olderQuery = usePagedQuery(olderEndpoint, olderCursor === null ? skipToken : argument, olderCursor);
    const olderItems = olderQuery.currentData;

    function getNextPage(): NextPage | null {
        const topCursor = topPage?.next_cursor ?? null;
        if (olderCursor === null) {
            return topCursor && {status: 'idle', fetchPage: () => setState({...state, olderCursor: topCursor})};
        }
        if (olderItems === undefined) {
            return {status: olderQuery.error === undefined ? 'loading' : 'failed', fetchPage: olderQuery.refetch};
        }
        return olderQuery.nextPage;
    }

    return {
        currentData: useMemo(
            () => topPage && appendPage(topPage, {items: olderItems ?? [], next_cursor: null}).items,
            [topPage, olderItems],
        ),
        error: newestQuery.error,
        nextPage: getNextPage(),
        refetch() {
            setState(createState(argumentJson, newestPage));
            return newestQuery.refetch();
        },
    };
}
