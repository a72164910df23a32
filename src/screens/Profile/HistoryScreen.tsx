import {type ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {PagedList} from '../../components/PagedList';
import {QueryFallback} from '../../components/QueryFallback';
import {ThisWeekButton} from '../../components/ThisWeekButton';
import {mergeHistory} from '../../entities/history';
import {useAppSelector} from '../../hooks/useStore';
import {selectCompletedCooks} from '../../store/cooks/cooksSlice';
import {useGetHistoryInfiniteQuery} from '../../store/history/historyApi';
import {HistoryCard} from './HistoryCard';

export function HistoryScreen(): ReactElement {
    const localCooks = useAppSelector(selectCompletedCooks);
    const query = useGetHistoryInfiniteQuery(undefined, {refetchOnMountOrArgChange: true});
    const entries = mergeHistory(
        {
            entries: query.data?.pages.flat() ?? [],
            hasNextPage: query.hasNextPage,
            isCurrent: query.isSuccess && !query.isFetching,
        },
        localCooks,
    );
    const hasOnlyLocalCooks = query.data === undefined && entries.length > 0;

    return (
        <PagedList
            data={entries}
            keyExtractor={entry => entry.cook.id}
            renderItem={({item}) => <HistoryCard entry={item} />}
            ListEmptyComponent={
                <QueryFallback query={query} subject="your history" skeleton={<ListSkeleton rowCount={5} />}>
                    <EmptyState
                        icon="clock-rotate-left"
                        title="Nothing cooked yet"
                        message="Every recipe that you finish is kept here, whether you post it or not.">
                        <ThisWeekButton />
                    </EmptyState>
                </QueryFallback>
            }
            onRefresh={query.refetch}
            nextPage={
                query.hasNextPage || hasOnlyLocalCooks
                    ? {
                          status: query.isFetching ? 'loading' : query.isError ? 'failed' : 'idle',
                          fetchPage: query.fetchNextPage,
                      }
                    : null
            }
        />
    );
}
