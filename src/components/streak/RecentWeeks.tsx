import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {addWeeks} from '../../entities/week';
import {useAppSelector} from '../../hooks/useStore';
import {selectCurrentWeekDate} from '../../store/calendar/calendarSlice';
import {selectStreakRecord} from '../../store/streak/streakSelectors';

const WEEK_COUNT = 8;

/** One mark for each recent week, ending with the current one. A counted week is filled. */
export function RecentWeeks(): ReactElement {
    const styles = useStyles();
    const currentWeekDate = useAppSelector(selectCurrentWeekDate);
    const {counted_weeks} = useAppSelector(selectStreakRecord);
    const weekDates = Array.from({length: WEEK_COUNT}, (_, index) => addWeeks(currentWeekDate, index + 1 - WEEK_COUNT));
    const countedWeekDates = weekDates.filter(weekDate => counted_weeks.includes(weekDate));
    return (
        <View
            accessible
            role="img"
            aria-label={`You cooked in ${countedWeekDates.length} of the last ${WEEK_COUNT} weeks`}
            style={styles.row}>
            {weekDates.map(weekDate => (
                <View
                    key={weekDate}
                    style={[
                        styles.week,
                        countedWeekDates.includes(weekDate)
                            ? styles.countedWeek
                            : weekDate === currentWeekDate && styles.pendingWeek,
                    ]}
                />
            ))}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    row: {flexDirection: 'row', alignSelf: 'stretch', gap: 4},
    week: {flex: 1, height: 8, borderRadius: 4, backgroundColor: colors.border},
    countedWeek: {backgroundColor: colors.accent},
    pendingWeek: {borderWidth: 1, borderStyle: 'dashed', borderColor: colors.primary, backgroundColor: 'transparent'},
}));
