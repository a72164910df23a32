import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Timer} from '../../entities/timer';
import {useAppSelector} from '../../hooks/useStore';
import {selectTimers} from '../../store/timers/timersSlice';
import {MIN_TOUCH_SIZE, SCREEN_MARGIN} from '../../styles/metrics';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import {Chip} from '../Chip';
import {TimerChip} from './TimerChip';

interface Props {
    /** A timer that the screen already shows. */
    omittedTimerId?: string;
    onTimerPress: (timer: Timer) => void;
    onShowAll: () => void;
    /** When defined, the bar shows without timers too. */
    onAddTimer?: () => void;
}

export const TIMER_BAR_HEIGHT = MIN_TOUCH_SIZE;
const MAX_CHIP_COUNT = 2;

/** One row with the timers that end first, and the count of all. An ended timer is in the banner instead. */
export function TimerBar({omittedTimerId, onTimerPress, onShowAll, onAddTimer}: Props): ReactElement | null {
    const allTimers = useAppSelector(selectTimers);
    const timers = allTimers.filter(({id, status}) => id !== omittedTimerId && status !== 'ended');
    const isFull = timers.length >= MAX_CHIP_COUNT;
    if (timers.length === 0 && onAddTimer === undefined) {
        return null;
    }
    return (
        <View style={styles.bar}>
            <View style={styles.chips}>
                {timers.slice(0, MAX_CHIP_COUNT).map(timer => (
                    <TimerChip key={timer.id} timer={timer} isCondensed={isFull} onPress={() => onTimerPress(timer)} />
                ))}
            </View>
            {isFull || onAddTimer === undefined ? (
                <Chip
                    icon="stopwatch"
                    maxFontScale={MAX_FIXED_FONT_SCALE}
                    accessibilityLabel="All timers"
                    onPress={onShowAll}>
                    {allTimers.length === 1 ? 'Timers' : `All ${allTimers.length}`}
                </Chip>
            ) : (
                <Chip
                    icon="plus"
                    maxFontScale={MAX_FIXED_FONT_SCALE}
                    accessibilityLabel="Add a timer"
                    onPress={onAddTimer}>
                    Timer
                </Chip>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        height: TIMER_BAR_HEIGHT,
        paddingHorizontal: SCREEN_MARGIN,
    },
    chips: {flex: 1, flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: 6},
});
