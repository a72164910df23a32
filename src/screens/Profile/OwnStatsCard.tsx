import {type ReactElement} from 'react';
import {Card} from '../../components/Card';
import {RecentWeeks} from '../../components/streak/RecentWeeks';
import {StreakHint} from '../../components/streak/StreakHint';
import {useAppSelector} from '../../hooks/useStore';
import {selectCookCount} from '../../store/history/historySlice';
import {selectStreakRecord} from '../../store/streak/streakSelectors';
import {Stat} from './Stat';
import {StreakStats} from './StreakStats';

export function OwnStatsCard(): ReactElement {
    const streak = useAppSelector(selectStreakRecord);
    const cookCount = useAppSelector(selectCookCount);
    return (
        <Card>
            <StreakStats streak={streak}>
                <Stat
                    icon="utensils"
                    value={cookCount}
                    label="Cooked"
                    accessibilityLabel={`Dishes cooked: ${cookCount ?? 'not loaded yet'}`}
                />
            </StreakStats>
            <RecentWeeks />
            <StreakHint />
        </Card>
    );
}
