import {formatReachedLimit, getReachedLimit, type UsageKind} from '../entities/dailyLimit';
import {selectAccount} from '../store/user/userSlice';
import {useNow} from './useNow';
import {useAppSelector} from './useStore';

/** Returns null unless the user has reached the daily limit of `usageKind`. */
export function useDailyLimitMessage(usageKind: UsageKind): string | null {
    const account = useAppSelector(selectAccount);
    const reachedLimit = getReachedLimit(account, usageKind, Date.now());
    const nowMs = useNow(reachedLimit?.limited_until ?? null);
    return reachedLimit && formatReachedLimit(reachedLimit, nowMs);
}
