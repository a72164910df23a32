import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatNextRelease} from '../../entities/release';
import {formatStreakTitle} from '../../entities/streak';
import {useAppSelector} from '../../hooks/useStore';
import {selectCalendarUpdatedAtMs} from '../../store/calendar/calendarSlice';
import {selectNextChallengeWeekDate} from '../../store/challenges/challengeSelectors';
import {selectDisplayedStreak} from '../../store/streak/streakSelectors';
import {Card} from '../Card';
import {Text} from '../Text';
import {RecentWeeks} from './RecentWeeks';
import {StreakHint} from './StreakHint';

/** The signed-in user's streak, and the time to the next challenge once one is published. */
export function StreakCard(): ReactElement {
    const weekCount = useAppSelector(selectDisplayedStreak);
    const nextWeekDate = useAppSelector(selectNextChallengeWeekDate);
    const nowMs = useAppSelector(selectCalendarUpdatedAtMs);
    return (
        <Card>
            <View style={styles.header}>
                <Text variant="bodyBold">{formatStreakTitle(weekCount)}</Text>
                {nextWeekDate !== undefined && (
                    <Text variant="caption" color="mutedText" style={styles.nextRelease}>
                        {formatNextRelease(nextWeekDate, nowMs)}
                    </Text>
                )}
            </View>
            <RecentWeeks />
            <StreakHint />
        </Card>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 12,
    },
    nextRelease: {flexShrink: 1},
});
