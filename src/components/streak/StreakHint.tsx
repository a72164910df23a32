import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {formatWeekEnd} from '../../entities/release';
import {useAppSelector} from '../../hooks/useStore';
import {selectCalendarUpdatedAtMs} from '../../store/calendar/calendarSlice';
import {selectHasNoChallenge} from '../../store/challenges/challengeSelectors';
import {selectDisplayedStreak, selectIsCurrentWeekCounted} from '../../store/streak/streakSelectors';
import {Text} from '../Text';

/** What the current week needs in order to count. Renders nothing while there is no challenge to cook. */
export function StreakHint(): ReactElement | null {
    const weekCount = useAppSelector(selectDisplayedStreak);
    const isCurrentWeekCounted = useAppSelector(selectIsCurrentWeekCounted);
    const hasNoChallenge = useAppSelector(selectHasNoChallenge);
    const nowMs = useAppSelector(selectCalendarUpdatedAtMs);
    if (hasNoChallenge) {
        return null;
    }
    const goalText = weekCount === 0 ? 'begin' : `make it ${weekCount + 1}`;
    return (
        <Text variant="caption" color="mutedText" style={styles.hint}>
            {isCurrentWeekCounted
                ? "You've cooked this week"
                : `Cook anything by ${formatWeekEnd(nowMs)} to ${goalText}`}
        </Text>
    );
}

const styles = StyleSheet.create({
    hint: {textAlign: 'center'},
});
