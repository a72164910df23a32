import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Timer, type TimerDefinition} from '../../entities/timer';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import {Text} from '../Text';
import {ProgressRing} from './ProgressRing';
import {useTimerReading} from './useTimerReading';

interface Props {
    timer: Timer | TimerDefinition;
}

/** The countdown in one row, beside a small ring. Its digits are already twice the body size, so they do not scale. */
export function TimerReadout({timer}: Props): ReactElement {
    const {status, countdownText, statusText, remainingFraction} = useTimerReading(timer);
    return (
        <View accessible role="timer" style={styles.row}>
            <ProgressRing size={32} strokeWidth={5} fraction={remainingFraction} status={status} />
            <Text maxFontSizeMultiplier={1} style={styles.countdown}>
                {countdownText}
            </Text>
            <Text
                variant="caption"
                color="mutedText"
                maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
                numberOfLines={3}
                style={styles.status}>
                {statusText}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 8},
    countdown: {fontSize: 32, lineHeight: 40, fontWeight: '600', fontVariant: ['tabular-nums']},
    status: {flex: 1, textAlign: 'right'},
});
