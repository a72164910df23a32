import {type ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {ListSkeleton} from '../../components/ListSkeleton';
import {PagedList} from '../../components/PagedList';
import {QueryFallback} from '../../components/QueryFallback';
import {ThisWeekButton} from '../../components/ThisWeekButton';
import {useHistorySync} from '../../hooks/useHistorySync';
import {type NextPage} from '../../hooks/usePagedQuery';
import {useAppSelector} from '../../hooks/useStore';
import {selectIsHistoryComplete, selectPractisedTechniques} from '../../store/history/historySlice';
import {PractisedTechniqueCard} from './PractisedTechniqueCard';

/** Shows the techniques of the cooks that the phone knows at once, and reads the other cooks. */
export function TechniquesScreen(): ReactElement {
    const entries = useAppSelector(selectPractisedTechniques);
    const isComplete = useAppSelector(selectIsHistoryComplete);
    const query = useHistorySync('cooked_challenges');
    const isLoaded = isComplete || query.currentData !== undefined;
    const missingPage: NextPage = {status: query.error === undefined ? 'loading' : 'failed', fetchPage: query.refetch};

    return (
        <PagedList
            data={entries}
            keyExtractor={({technique}) => technique.name}
            renderItem={({item}) => <PractisedTechniqueCard entry={item} />}
            ListEmptyComponent={
                <QueryFallback
                    query={{...query, currentData: isLoaded ? entries : undefined}}
                    subject="your techniques"
                    skeleton={<ListSkeleton />}>
                    <EmptyState
                        icon="graduation-cap"
                        title="No techniques yet"
                        message="Finish a recipe, and the technique that it teaches is kept here.">
                        <ThisWeekButton />
                    </EmptyState>
                </QueryFallback>
            }
            onRefresh={query.refetch}
            nextPage={isLoaded ? null : missingPage}
        />
    );
}
