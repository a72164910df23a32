import {type ReactElement} from 'react';
import {useActiveCookTimes} from '../../components/groups/useActiveCookTimes';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {formatCookTime} from '../../entities/groupCookTime';
import {useDependencies} from '../../hooks/useDependencies';
import {useIs24HourClock} from '../../hooks/useIs24HourClock';

/** The times at which the user's groups cook together. Each opens its group. */
export function CookTimeList(): ReactElement | null {
    const {router} = useDependencies();
    const is24HourClock = useIs24HourClock();
    const {cookTimes, nowMs} = useActiveCookTimes();

    if (cookTimes.length === 0) {
        return null;
    }
    return (
        <ListCard>
            {cookTimes.map(({group_id, group_name, cook_at_ms}) => (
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
