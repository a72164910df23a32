import {type ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {PagedList} from '../../components/PagedList';
import {QueryFallback} from '../../components/QueryFallback';
import {ThisWeekButton} from '../../components/ThisWeekButton';
import {mergeHistory} from '../../entities/history';
import {type NextPage, usePagedQuery} from '../../hooks/usePagedQuery';
import {useAppSelector} from '../../hooks/useStore';
import {useSubmissionRefresh} from '../../hooks/useSubmissionRefresh';
import {selectCompletedCooks} from '../../store/cooks/cooksSlice';
import {getHistory} from '../../store/history/historyApi';
import {HistoryCard} from './HistoryCard';

export function HistoryScreen(): ReactElement {
    const localCooks = useAppSelector(selectCompletedCooks);
    const query = usePagedQuery(getHistory, null);
    const cooks = mergeHistory(query.currentData ?? [], query.nextPage !== null, localCooks);
    const handleViewableItemsChange = useSubmissionRefresh(() => query.currentData === undefined);
    // The phone's own cooks show at once, so the state of the server's first page shows below them.
    const firstPage: NextPage = {status: query.error === undefined ? 'loading' : 'failed', fetchPage: query.refetch};

    return (
        <PagedList
            data={cooks}
            renderItem={({item}) => <HistoryCard cook={item} />}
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
            onViewableItemsChanged={handleViewableItemsChange}
            nextPage={query.currentData === undefined ? firstPage : query.nextPage}
        />
    );
}
