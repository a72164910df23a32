import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {RecentWeeks} from '../../components/streak/RecentWeeks';
import {formatStreakHint} from '../../components/streak/streakText';
import {Text} from '../../components/Text';
import {useAppSelector} from '../../hooks/useStore';
import {selectCookCount} from '../../store/history/historySlice';
import {
    selectDisplayedStreak,
    selectIsCurrentWeekCounted,
    selectStreakRecord,
} from '../../store/streak/streakSelectors';
import {Stat} from './Stat';
import {StreakStats} from './StreakStats';

export function OwnStatsCard(): ReactElement {
    const streak = useAppSelector(selectStreakRecord);
    const weekCount = useAppSelector(selectDisplayedStreak);
    const isCurrentWeekCounted = useAppSelector(selectIsCurrentWeekCounted);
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
            <Text variant="caption" color="mutedText" style={styles.hint}>
                {formatStreakHint(weekCount, isCurrentWeekCounted)}
            </Text>
        </Card>
    );
}

const styles = StyleSheet.create({
    hint: {textAlign: 'center'},
});
