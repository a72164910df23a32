import {type ReactElement} from 'react';
import {type NextPage} from '../hooks/usePagedQuery';
import {useAppSelector} from '../hooks/useStore';
import {selectIsOnline} from '../store/connection/connectionSlice';
import {ErrorState} from './ErrorState';

/** What the results of RTK Query's hooks, `useLiveQuery` and the list hooks have in common. */
export interface QueryStatus {
    currentData?: unknown;
    error?: unknown;
    isFetching?: boolean;
    nextPage?: NextPage | null;
    refetch: () => unknown;
}

interface Props {
    query: QueryStatus;
    /** What is being loaded, as the object of a sentence: "this profile". */
    subject: string;
    skeleton: ReactElement;
    /** The empty state, shown once `query` has its whole result. */
    children?: ReactElement;
}

/** The reason why `query` has nothing to show: it is loading, the phone is offline, it has failed, or it is empty. */
export function QueryFallback({query, subject, skeleton, children = skeleton}: Props): ReactElement {
    const isOnline = useAppSelector(selectIsOnline);
    const {currentData, error, isFetching, nextPage} = query;
    if (currentData !== undefined && !nextPage) {
        return children;
    }
    const hasFailed = nextPage ? nextPage.status === 'failed' : error !== undefined && !isFetching;
    const retryQuery = nextPage?.fetchPage ?? query.refetch;
    return hasFailed || !isOnline ? <ErrorState subject={subject} onRetry={() => retryQuery()} /> : skeleton;
}
