import {type ReactElement} from 'react';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {formatCookTime, getActiveCookTimeMs} from '../../entities/groupCookTime';
import {MINUTE_MS} from '../../entities/time';
import {useDependencies} from '../../hooks/useDependencies';
import {useIs24HourClock} from '../../hooks/useIs24HourClock';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../hooks/useStore';
import {selectCookTimes} from '../../store/groups/groupSelectors';

/** The times at which the user's groups cook together. Each opens its group. */
export function CookTimeList(): ReactElement | null {
    const {router} = useDependencies();
    const is24HourClock = useIs24HourClock();
    const cookTimes = useAppSelector(selectCookTimes);
    const nowMs = useNow(cookTimes[0]?.cook_at_ms ?? null, MINUTE_MS);
    const activeCookTimes = cookTimes.filter(({cook_at_ms}) => getActiveCookTimeMs(cook_at_ms, nowMs) !== null);

    if (activeCookTimes.length === 0) {
        return null;
    }
    return (
        <ListCard>
            {activeCookTimes.map(({group_id, group_name, cook_at_ms}) => (
                <ListRow
                    key={group_id}
                    title={formatCookTime(cook_at_ms, nowMs, is24HourClock)}
                    subtitle={group_name}
                    leading={<IconTile icon="calendar-days" />}
                    onPress={() => router.push({name: 'Groups/Detail', groupId: group_id})}
                />
            ))}
        </ListCard>
    );
}
