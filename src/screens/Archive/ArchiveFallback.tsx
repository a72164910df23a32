import {type ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {ThisWeekButton} from '../../components/ThisWeekButton';
import {useAppSelector} from '../../hooks/useStore';
import {selectCanLoadChallenges} from '../../store/challenges/challengesApi';
import {selectHasChallengeList} from '../../store/challenges/challengesSlice';
import {ArchiveSkeleton} from './ArchiveSkeleton';

interface Props {
    onRetry: () => void;
}

/** The reason why there is no past challenge to show. */
export function ArchiveFallback({onRetry}: Props): ReactElement {
    const hasList = useAppSelector(selectHasChallengeList);
    const canLoad = useAppSelector(selectCanLoadChallenges);
    if (!hasList) {
        return canLoad ? <ArchiveSkeleton /> : <ErrorState subject="past challenges" onRetry={onRetry} />;
    }
    return (
        <EmptyState
            icon="box-archive"
            title="No past challenges yet"
            message="Each challenge moves here when the next one arrives, to cook whenever you like.">
            <ThisWeekButton />
        </EmptyState>
    );
}
