import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Timer, type TimerDefinition} from '../../entities/timer';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import {Text} from '../Text';
import {ProgressRing} from './ProgressRing';
import {useTimerReading} from './useTimerReading';

interface Props {
    timer: Timer | TimerDefinition;
    /** `wide` fills a row. `stacked` leaves room for one button beside it, and `compact` for three. */
    layout: keyof typeof LAYOUTS;
}

const LAYOUTS = {
    wide: {hasRing: true, fontSize: 44, fontSizeWithHours: 26},
    stacked: {hasRing: true, fontSize: 30, fontSizeWithHours: 22},
    compact: {hasRing: false, fontSize: 26, fontSizeWithHours: 22},
};

const RING_SIZE = 52;

/** The countdown and its status. The digits are already far above the body size, so they do not scale. */
export function TimerReadout({timer, layout}: Props): ReactElement {
    const {status, countdownText, statusText, remainingFraction} = useTimerReading(timer);
    const {hasRing, fontSize, fontSizeWithHours} = LAYOUTS[layout];
    const digitSize = countdownText.length > 'mm:ss'.length ? fontSizeWithHours : fontSize;
    const isWide = layout === 'wide';
    const captions = isWide ? [timer.label, statusText] : [statusText];
    return (
        <View accessible role="timer" style={[styles.readout, !isWide && styles.flexible]}>
            {hasRing && <ProgressRing size={RING_SIZE} fraction={remainingFraction} status={status} />}
            <View style={[styles.flexible, isWide && styles.readout]}>
                <Text
                    maxFontSizeMultiplier={1}
                    style={[styles.countdown, {fontSize: digitSize, lineHeight: fontSize + 2}]}>
                    {countdownText}
                </Text>
                <View style={isWide && styles.flexible}>
                    {captions.map((caption, index) => (
                        <Text
                            key={index}
                            variant="caption"
                            color="mutedText"
                            maxFontSizeMultiplier={isWide ? MAX_FIXED_FONT_SCALE : 1}
                            numberOfLines={1}
                            style={isWide && styles.trailingCaption}>
                            {caption}
                        </Text>
                    ))}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    readout: {flexDirection: 'row', alignItems: 'center', gap: 10},
    flexible: {flex: 1},
    countdown: {fontWeight: '700', fontVariant: ['tabular-nums']},
    trailingCaption: {textAlign: 'right'},
});
