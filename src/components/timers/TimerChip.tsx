import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {type Timer} from '../../entities/timer';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppDispatch} from '../../hooks/useStore';
import {openTimerStep} from '../../store/timers/timerThunks';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useTimerReading} from './useTimerReading';

interface Props {
    timer: Timer;
    /** Omits the stopwatch icon, so that the next chip's countdown fits in the row. */
    isCondensed: boolean;
}

/** Opens the controls of `timer`: its step or, for a custom timer, the list of timers. */
export function TimerChip({timer, isCondensed}: Props): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const {router} = useDependencies();
    const {countdownText} = useTimerReading(timer);
    const isPaused = timer.status === 'paused';
    const color = isPaused ? 'text' : 'background';
    return (
        <Touchable
            aria-label={`${timer.label} ${countdownText} ${isPaused ? 'paused' : 'left'}`}
            onPress={() =>
                timer.step_id === null ? router.push({name: 'Timers/List'}) : dispatch(openTimerStep(timer))
            }
            style={styles.touchTarget}>
            <View style={[styles.chip, isPaused && styles.pausedChip]}>
                {(isPaused || !isCondensed) && <Icon name={isPaused ? 'pause' : 'stopwatch'} size={13} color={color} />}
                <Text
                    variant="captionBold"
                    color={color}
                    maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
                    style={styles.countdown}>
                    {countdownText}
                </Text>
                <Text
                    variant="caption"
                    color={color}
                    maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
                    numberOfLines={1}
                    style={styles.label}>
                    {timer.label}
                </Text>
            </View>
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}) => ({
    touchTarget: {paddingVertical: 4},
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        minHeight: 36,
        paddingHorizontal: 12,
        borderRadius: 18,
        backgroundColor: colors.text,
    },
    pausedChip: {backgroundColor: colors.border},
    label: {maxWidth: 120},
    countdown: {fontVariant: ['tabular-nums']},
}));
