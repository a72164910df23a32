import {useActiveCookTimes} from '../../components/groups/useActiveCookTimes';
import {formatCookTime} from '../../entities/groupCookTime';
import {useIs24HourClock} from '../../hooks/useIs24HourClock';

interface ActiveCookTime {
    text: string;
    /** The time until the start, which is negative after it. */
    remainingMs: number;
}

/** Returns null when the group has no time to cook together, or that cook is over. */
export function useCookTime(groupId: string): ActiveCookTime | null {
    const is24HourClock = useIs24HourClock();
    const {cookTimes, nowMs} = useActiveCookTimes();
    const cookAtMs = cookTimes.find(({group_id}) => group_id === groupId)?.cook_at_ms;
    return cookAtMs === undefined
        ? null
        : {text: formatCookTime(cookAtMs, nowMs, is24HourClock), remainingMs: cookAtMs - nowMs};
}
