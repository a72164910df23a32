import {type SkipToken, skipToken, type TypedUseQuery} from '@reduxjs/toolkit/query/react';
import {useMemo, useState} from 'react';
import {type DatedItem, type Page, toDatedItem} from '../entities/paging';
import {type ServiceQuery} from '../store/api';
import {type DeletionCheck} from '../store/queries/pagedQuery';
import {useJoinedPages} from './useJoinedPages';
import {type LiveEndpoint, useLiveQuery} from './useLiveQuery';
import {type ListQuery, type PagedEndpoint} from './usePagedQuery';

interface LiveListEndpoints<Item, Argument> {
    getNewestPage: LiveEndpoint<Page<Item>, Argument>;
    getOlderPages: PagedEndpoint<Item, Argument>;
    /** An endpoint that `defineDeletionCheck` has defined. */
    getDeletedIds: {useQuery: NoInfer<TypedUseQuery<string[], DeletionCheck<Argument>, ServiceQuery>>};
}

interface CheckState<Argument> {
    isLive: boolean;
    check: DeletionCheck<Argument> | SkipToken;
    /** The results of the checks before `check`. */
    previousIds: string[];
}

/**
 * Loads a list that grows at its top. `storedPage`, from a persisted slice, is listed until the first snapshot.
 * Only the newest page has a listener, so the items beyond it are checked for deletions whenever that restarts.
 */
export function useLiveList<Item extends DatedItem, Argument>(
    {getNewestPage, getOlderPages, getDeletedIds}: LiveListEndpoints<Item, Argument>,
    argument: NoInfer<Argument>,
    storedPage?: NoInfer<Page<Item>>,
): ListQuery<Item> {
    const newestQuery = useLiveQuery(getNewestPage, argument, storedPage);
    const {currentData: newestPage, isLive} = newestQuery;
    const listQuery = useJoinedPages(newestQuery, getOlderPages, argument);
    const [state, setState] = useState<CheckState<Argument>>({isLive, check: skipToken, previousIds: []});
    const latestIds = getDeletedIds.useQuery(state.check, {refetchOnMountOrArgChange: true}).currentData;
    const deletedIds = useMemo(() => [...state.previousIds, ...(latestIds ?? [])], [state.previousIds, latestIds]);
    const newestCount = newestPage?.items.length ?? 0;
    const items = useMemo(
        () => listQuery.currentData?.filter(({id}, index) => index < newestCount || !deletedIds.includes(id)),
        [listQuery.currentData, newestCount, deletedIds],
    );

    if (isLive !== state.isLive) {
        const olderItems = items?.slice(newestCount).map(toDatedItem) ?? [];
        const check = isLive && olderItems.length > 0 ? {argument, items: olderItems} : skipToken;
        setState({isLive, check, previousIds: deletedIds});
    }

    return {...listQuery, currentData: items};
}
