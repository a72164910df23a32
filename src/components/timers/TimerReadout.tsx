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
    wide: {hasRing: true, fontSize: 44, fontSizeWithHours: 30},
    stacked: {hasRing: true, fontSize: 30, fontSizeWithHours: 22},
    compact: {hasRing: false, fontSize: 24, fontSizeWithHours: 19},
};

const RING_SIZE = 52;

/** The countdown and its status. The digits are already far above the body size, so they do not scale. */
export function TimerReadout({timer, layout}: Props): ReactElement {
    const {status, countdownText, statusText, remainingFraction} = useTimerReading(timer);
    const {hasRing, fontSize, fontSizeWithHours} = LAYOUTS[layout];
    const hasHours = countdownText.length > 'mm:ss'.length;
    const digitSize = hasHours ? fontSizeWithHours : fontSize;
    // "Ends tomorrow 10:00 am" does not fit beside a countdown with hours.
    const hasTrailingCaptions = layout === 'wide' && !hasHours;
    const captions = hasTrailingCaptions ? [timer.label, statusText] : [statusText];
    return (
        <View accessible role="timer" style={[styles.readout, layout !== 'wide' && styles.flexible]}>
            {hasRing && <ProgressRing size={RING_SIZE} fraction={remainingFraction} status={status} />}
            <View style={[styles.flexible, hasTrailingCaptions && styles.readout]}>
                <Text
                    maxFontSizeMultiplier={1}
                    style={[styles.countdown, {fontSize: digitSize, lineHeight: digitSize + 2}]}>
                    {countdownText}
                </Text>
                <View style={hasTrailingCaptions && styles.flexible}>
                    {captions.map((caption, index) => (
                        <Text
                            key={index}
                            variant="caption"
                            color="mutedText"
                            maxFontSizeMultiplier={hasTrailingCaptions ? MAX_FIXED_FONT_SCALE : 1}
                            numberOfLines={hasTrailingCaptions ? 1 : 2}
                            style={hasTrailingCaptions ? styles.trailingCaption : styles.lowerCaption}>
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
    lowerCaption: {lineHeight: 16},
});
