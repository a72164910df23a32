import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {addWeeks, formatShortWeekDate} from '../../entities/week';
import {useAppSelector} from '../../hooks/useStore';
import {selectCurrentWeekDate} from '../../store/calendar/calendarSlice';
import {selectStreakRecord} from '../../store/streak/streakSelectors';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import {Icon} from '../Icon';
import {Text} from '../Text';

/** At the default text size, a narrower window has room for the labels of only 5 weeks. */
const MIN_SIX_WEEK_WIDTH = 360;
const MARK_SIZE = 30;

/** One labelled mark for each recent week, ending with the current one. A counted week has a flame. */
export function RecentWeeks(): ReactElement {
    const styles = useStyles();
    const {width, fontScale} = useWindowDimensions();
    const weekCount = width < MIN_SIX_WEEK_WIDTH * Math.min(fontScale, MAX_FIXED_FONT_SCALE) ? 5 : 6;
    const currentWeekDate = useAppSelector(selectCurrentWeekDate);
    const {counted_weeks} = useAppSelector(selectStreakRecord);
    const weekDates = Array.from({length: weekCount}, (_, index) => addWeeks(currentWeekDate, index + 1 - weekCount));
    const countedWeekDates = weekDates.filter(weekDate => counted_weeks.includes(weekDate));
    return (
        <View
            accessible
            role="img"
            aria-label={`You cooked in ${countedWeekDates.length} of the last ${weekCount} weeks`}
            style={styles.row}>
            {weekDates.map(weekDate => (
                <View key={weekDate} style={styles.week}>
                    {countedWeekDates.includes(weekDate) ? (
                        <View style={[styles.mark, styles.countedMark]}>
                            <Icon name="fire" size={15} color="onAccent" />
                        </View>
                    ) : (
                        <View style={[styles.mark, weekDate === currentWeekDate && styles.pendingMark]} />
                    )}
                    <Text color="mutedText" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} style={styles.label}>
                        {weekDate === currentWeekDate ? 'This week' : formatShortWeekDate(weekDate)}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    row: {flexDirection: 'row', alignSelf: 'stretch', justifyContent: 'space-between', gap: 2},
    week: {flexShrink: 1, alignItems: 'center', gap: 4},
    mark: {
        width: MARK_SIZE,
        height: MARK_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: MARK_SIZE / 2,
        backgroundColor: colors.border,
    },
    countedMark: {backgroundColor: colors.accent},
    pendingMark: {borderWidth: 1, borderStyle: 'dashed', borderColor: colors.primary, backgroundColor: 'transparent'},
    label: {fontSize: 12, lineHeight: 16, textAlign: 'center'},
}));
