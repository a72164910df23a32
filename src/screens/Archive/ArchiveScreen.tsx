import {type ReactElement} from 'react';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useHistorySync} from '../../hooks/useHistorySync';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {refreshAllChallenges} from '../../store/challenges/challengesApi';
import {selectArchiveIndex} from '../../store/challenges/challengeSelectors';
import {ArchiveFallback} from './ArchiveFallback';
import {ArchiveGrid} from './ArchiveGrid';

export function ArchiveScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const archiveIndex = useAppSelector(selectArchiveIndex);
    const historyQuery = useHistorySync('cooked_challenges');

    function refreshArchive(): Promise<unknown> {
        return Promise.all([dispatch(refreshAllChallenges()), historyQuery.refetch()]);
    }

    if (archiveIndex.challenges.length === 0) {
        return (
            <ScrollScreen onRefresh={refreshArchive}>
                <ArchiveFallback onRetry={refreshArchive} />
            </ScrollScreen>
        );
    }
    return <ArchiveGrid archiveIndex={archiveIndex} onRefresh={refreshArchive} />;
}
