import {type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {getDisplayedStreak, type Streak} from '../../entities/streak';
import {formatCount} from '../../entities/text';
import {useAppSelector} from '../../hooks/useStore';
import {selectCurrentWeekDate} from '../../store/calendar/calendarSlice';
import {Stat} from './Stat';

interface Props {
    streak: Streak;
    /** Another `Stat` in the same row. */
    children?: ReactNode;
}

export function StreakStats({streak, children}: Props): ReactElement {
    const weekCount = getDisplayedStreak(streak, useAppSelector(selectCurrentWeekDate));
    return (
        <View style={styles.row}>
            <Stat
                icon="fire"
                value={weekCount}
                label="Week streak"
                accessibilityLabel={`Current streak: ${formatCount(weekCount, 'week')}`}
            />
            <Stat
                icon="trophy"
                value={streak.best_streak}
                label="Best"
                accessibilityLabel={`Best streak: ${formatCount(streak.best_streak, 'week')}`}
            />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row'},
});
