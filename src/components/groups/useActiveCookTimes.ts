import {type CookTime, getActiveCookTimeMs} from '../../entities/groupCookTime';
import {MINUTE_MS} from '../../entities/time';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../hooks/useStore';
import {selectCookTimes} from '../../store/groups/groupSelectors';

/** Returns the cook times of the user's groups that are not over. While there is one, the caller renders each minute. */
export function useActiveCookTimes(): {cookTimes: CookTime[]; nowMs: number} {
    const cookTimes = useAppSelector(selectCookTimes).filter(
        ({cook_at_ms}) => getActiveCookTimeMs(cook_at_ms, Date.now()) !== null,
    );
    return {cookTimes, nowMs: useNow(cookTimes[0]?.cook_at_ms ?? null, MINUTE_MS)};
}
