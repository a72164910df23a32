import {type ReactElement} from 'react';
import {LoadingState} from './LoadingState';

interface Props {
    query: {currentData?: unknown; isError: boolean; isFetching: boolean; refetch: () => unknown};
    /** What is being loaded, as the object of a sentence: "this profile". */
    subject: string;
    skeleton: ReactElement;
    /** The empty state, shown once `query` has a result. */
    children: ReactElement;
}

/** The reason why `query` has nothing to show: it is loading, it has failed, or its result is empty. */
export function QueryFallback({query, subject, skeleton, children}: Props): ReactElement {
    if (query.currentData !== undefined) {
        return children;
    }
    const hasFailed = query.isError && !query.isFetching;
    return <LoadingState subject={subject} hasFailed={hasFailed} onRetry={query.refetch} skeleton={skeleton} />;
}
