import {formatReachedLimit, getReachedLimit, type UsageKind} from '../entities/dailyLimit';
import {MINUTE_MS} from '../entities/time';
import {selectServerClockOffsetMs} from '../store/challenges/challengeRefreshSlice';
import {selectAccount} from '../store/user/userSlice';
import {useNow} from './useNow';
import {useAppSelector} from './useStore';

/** Returns null unless the user has reached the daily limit of `usageKind`. */
export function useDailyLimitMessage(usageKind: UsageKind): string | null {
    const serverNowMs = Date.now() + useAppSelector(selectServerClockOffsetMs);
    const reachedLimit = getReachedLimit(useAppSelector(selectAccount), usageKind, serverNowMs);
    // Renders the caller again each minute until the limit ends.
    useNow(reachedLimit?.limited_until ?? null, MINUTE_MS);
    return reachedLimit && formatReachedLimit(reachedLimit, serverNowMs);
}
