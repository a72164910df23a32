import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {type Timer} from '../../entities/timer';
import {CHIP_HEIGHT, CHIP_HIT_SLOP} from '../../styles/metrics';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useTimerReading} from './useTimerReading';

interface Props {
    timer: Timer;
    /** Omits the stopwatch icon, and shares the row's width equally with another chip. */
    isCondensed: boolean;
    onPress: () => void;
}

/** In a narrow row the label is truncated, and the countdown stays whole. */
export function TimerChip({timer, isCondensed, onPress}: Props): ReactElement {
    const styles = useStyles();
    const {countdownText} = useTimerReading(timer);
    const isPaused = timer.status === 'paused';
    const color = isPaused ? 'text' : 'background';
    return (
        <Touchable
            aria-label={`${timer.label} ${countdownText} ${isPaused ? 'paused' : 'left'}`}
            hitSlop={CHIP_HIT_SLOP}
            onPress={() => onPress()}
            style={[styles.chip, isCondensed && styles.condensedChip, isPaused && styles.pausedChip]}>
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
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}) => ({
    chip: {
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 5,
        minHeight: CHIP_HEIGHT,
        paddingHorizontal: 10,
        borderRadius: CHIP_HEIGHT / 2,
        backgroundColor: colors.text,
    },
    condensedChip: {flex: 1, maxWidth: 200},
    pausedChip: {backgroundColor: colors.border},
    label: {flexShrink: 1},
    countdown: {fontVariant: ['tabular-nums']},
}));
