import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Timer, type TimerDefinition} from '../../entities/timer';
import {Text} from '../Text';
import {ProgressRing} from './ProgressRing';
import {useTimerReading} from './useTimerReading';

interface Props {
    timer: Timer | TimerDefinition;
}

/** The countdown inside a large ring. */
export function TimerDial({timer}: Props): ReactElement {
    const {status, countdownText, statusText, remainingFraction} = useTimerReading(timer);
    const hasHours = countdownText.length > 'mm:ss'.length;
    return (
        <View accessible role="timer" style={styles.dial}>
            <ProgressRing size={188} strokeWidth={11} fraction={remainingFraction} status={status} />
            <View style={[StyleSheet.absoluteFill, styles.center]}>
                <Text maxFontSizeMultiplier={1} style={[styles.countdown, hasHours && styles.countdownWithHours]}>
                    {countdownText}
                </Text>
                <Text variant="caption" color="mutedText" numberOfLines={2} style={styles.status}>
                    {statusText}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    dial: {alignSelf: 'center'},
    center: {alignItems: 'center', justifyContent: 'center'},
    countdown: {fontSize: 46, lineHeight: 54, fontWeight: '600', fontVariant: ['tabular-nums']},
    countdownWithHours: {fontSize: 30, lineHeight: 38},
    status: {maxWidth: 140, textAlign: 'center'},
});
