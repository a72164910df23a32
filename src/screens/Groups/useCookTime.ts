import {formatCookTime, getActiveCookTimeMs} from '../../entities/groupCookTime';
import {MINUTE_MS} from '../../entities/time';
import {useIs24HourClock} from '../../hooks/useIs24HourClock';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../hooks/useStore';
import {selectGroupEntry} from '../../store/groups/groupsSlice';

interface ActiveCookTime {
    text: string;
    /** The time until the start, which is negative after it. */
    remainingMs: number;
}

/** Returns null when the group has no time to cook together, or that cook is over. */
export function useCookTime(groupId: string): ActiveCookTime | null {
    const is24HourClock = useIs24HourClock();
    const storedTimeMs = useAppSelector(state => selectGroupEntry(state, groupId)?.summary?.cook_at_ms ?? null);
    const nowMs = useNow(storedTimeMs, MINUTE_MS);
    const cookAtMs = getActiveCookTimeMs(storedTimeMs, nowMs);
    return cookAtMs === null
        ? null
        : {text: formatCookTime(cookAtMs, nowMs, is24HourClock), remainingMs: cookAtMs - nowMs};
}
