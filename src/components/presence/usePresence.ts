import {skipToken} from '@reduxjs/toolkit/query/react';
import {type PresenceSummary, summarizePresence} from '../../entities/presence';
import {type LiveQuery, useLiveQuery} from '../../hooks/useLiveQuery';
import {useAppSelector} from '../../hooks/useStore';
import {selectBlockedUserIds} from '../../store/moderation/moderationSlice';
import {getPresence} from '../../store/presence/presenceApi';

/**
 * Returns who else is cooking `challengeId`. There is no data offline, on a covered screen (it would go out of date),
 * or while `challengeId` is undefined. `stepIndex` is null outside Cook Mode.
 */
export function usePresence(challengeId: string | undefined, stepIndex: number | null): LiveQuery<PresenceSummary> {
    const blockedUserIds = useAppSelector(selectBlockedUserIds);
    const query = useLiveQuery(getPresence, challengeId ?? skipToken);
    const snapshot = query.isLive ? query.currentData : undefined;
    return {...query, currentData: snapshot && summarizePresence(snapshot, stepIndex, blockedUserIds)};
}
