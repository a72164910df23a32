import {type ReactElement} from 'react';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {type LiveQuery} from '../../hooks/useLiveQuery';
import {useAppSelector} from '../../hooks/useStore';
import {selectReportedSubmissionIds} from '../../store/moderation/moderationSlice';
import {selectSubmissionsById} from '../../store/submissions/submissionsSlice';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {QueryFallback} from '../QueryFallback';
import {ScrollScreen} from '../ScrollScreen';
import {SubmissionSkeleton} from './SubmissionSkeleton';

interface Props {
    submissionId: string;
    query: LiveQuery<null>;
}

/** Fills a screen whose submission is loading, or is not there for this user. */
export function SubmissionFallback({submissionId, query}: Props): ReactElement {
    const closeScreen = useCloseScreen();
    const isReported = useAppSelector(state => selectReportedSubmissionIds(state).includes(submissionId));
    const isCached = useAppSelector(state => selectSubmissionsById(state)[submissionId] !== undefined);
    const backButton = <Button label="Go back" variant="secondary" onPress={closeScreen} />;

    function renderState(): ReactElement {
        if (isReported) {
            return (
                <EmptyState
                    icon="flag"
                    title="Thanks for telling us"
                    message="You won't see this post again, and our team will take a look.">
                    {backButton}
                </EmptyState>
            );
        }
        if (query.currentData !== undefined || isCached) {
            return (
                <EmptyState
                    icon="eye-slash"
                    title="This post isn't available"
                    message="It has been deleted, or it's no longer shared with you.">
                    {backButton}
                </EmptyState>
            );
        }
        return <QueryFallback subject="this post" query={query} skeleton={<SubmissionSkeleton />} />;
    }

    return <ScrollScreen>{renderState()}</ScrollScreen>;
}
