import {useMemo} from 'react';
import {type PresenceSnapshot, type PresenceSummary, summarizePresence} from '../../entities/presence';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {type Subscribe, type Subscription, useSubscription} from '../../hooks/useSubscription';
import {selectIsOnline} from '../../store/connection/connectionSlice';
import {selectBlockedUserIds} from '../../store/moderation/moderationSlice';
import {subscribeToPresence} from '../../store/presence/presenceThunks';

/**
 * Returns who else is cooking `challengeId`. There is no data offline, on a covered screen (it would go out of date),
 * or while `challengeId` is undefined. `stepIndex` is null outside Cook Mode.
 */
export function usePresence(challengeId: string | undefined, stepIndex: number | null): Subscription<PresenceSummary> {
    const dispatch = useAppDispatch();
    const isOnline = useAppSelector(selectIsOnline);
    const isLive = useIsScreenVisible() && isOnline;
    const blockedUserIds = useAppSelector(selectBlockedUserIds);
    const subscribe = useMemo<Subscribe<PresenceSnapshot> | null>(
        () => (challengeId && isLive ? observer => dispatch(subscribeToPresence(challengeId, observer)) : null),
        [dispatch, challengeId, isLive],
    );
    const {data: snapshot, ...status} = useSubscription(subscribe);
    return {...status, data: snapshot && summarizePresence(snapshot, stepIndex, blockedUserIds)};
}
