import {skipToken} from '@reduxjs/toolkit/query/react';
import {shallowEqual} from 'react-redux';
import {mergeEntries, type PresenceSummary, summarizePresence} from '../../entities/presence';
import {type LiveQuery, useLiveQuery} from '../../hooks/useLiveQuery';
import {useAppSelector} from '../../hooks/useStore';
import {selectCookTogetherMemberIds} from '../../store/groups/groupSelectors';
import {selectBlockedUserIds} from '../../store/moderation/moderationSlice';
import {getPresence, getUserPresence} from '../../store/presence/presenceApi';
import {useActiveCookTimes} from '../groups/useActiveCookTimes';

/**
 * Returns who else is cooking `challengeId`. There is no data offline, on a covered screen (it would go out of date),
 * or while `challengeId` is undefined. `stepIndex` is null outside Cook Mode.
 *
 * Around a group's cook time, its members have a listener of their own, so that no number of strangers displaces them.
 */
export function usePresence(challengeId: string | undefined, stepIndex: number | null): LiveQuery<PresenceSummary> {
    const blockedUserIds = useAppSelector(selectBlockedUserIds);
    const query = useLiveQuery(getPresence, challengeId ?? skipToken);
    const {nowMs} = useActiveCookTimes();
    const memberIds = useAppSelector(state => selectCookTogetherMemberIds(state, nowMs), shallowEqual);
    const hasMembers = challengeId !== undefined && memberIds.length > 0;
    const memberQuery = useLiveQuery(getUserPresence, hasMembers ? {challengeId, userIds: memberIds} : skipToken);

    if (!query.isLive || query.currentData === undefined) {
        return {...query, currentData: undefined};
    }
    const snapshot = mergeEntries(query.currentData, memberQuery.isLive ? (memberQuery.currentData ?? []) : []);
    return {...query, currentData: summarizePresence(snapshot, stepIndex, blockedUserIds, memberIds)};
}
