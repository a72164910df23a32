import {useMemo} from 'react';
import {type PresenceSnapshot, type PresenceSummary, summarizePresence} from '../../entities/presence';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {type Subscribe, type Subscription, useSubscription} from '../../hooks/useSubscription';
import {selectIsOnline} from '../../store/connection/connectionSlice';
import {selectBlockedUserIds} from '../../store/moderation/moderationSlice';
import {subscribeToPresence} from '../../store/presence/presenceThunks';

/**
 * Returns who else is cooking `challengeId`. There is no data offline, or while `challengeId` is undefined.
 * `stepIndex` is null outside Cook Mode.
 */
export function usePresence(challengeId: string | undefined, stepIndex: number | null): Subscription<PresenceSummary> {
    const dispatch = useAppDispatch();
    const isOnline = useAppSelector(selectIsOnline);
    const blockedUserIds = useAppSelector(selectBlockedUserIds);
    const subscribe = useMemo<Subscribe<PresenceSnapshot> | null>(
        () => (challengeId && isOnline ? observer => dispatch(subscribeToPresence(challengeId, observer)) : null),
        [dispatch, challengeId, isOnline],
    );
    const {data: snapshot, ...status} = useSubscription(subscribe);
    return {...status, data: snapshot && summarizePresence(snapshot, stepIndex, blockedUserIds)};
}
