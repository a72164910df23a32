import {type ReactElement, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {type Timer} from '../../entities/timer';
import {MIN_TOUCH_SIZE} from '../../styles/metrics';
import {TimerChip} from './TimerChip';

interface Props {
    timers: Timer[];
    /** Follows the chips, and stays in view while they scroll. */
    children: ReactNode;
}

export function TimerChipRow({timers, children}: Props): ReactElement {
    return (
        <View style={styles.row}>
            {timers.length > 0 && (
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    style={styles.scrollView}
                    contentContainerStyle={styles.chips}>
                    {timers.map(timer => (
                        <TimerChip key={timer.id} timer={timer} isCondensed={timers.length > 1} />
                    ))}
                </ScrollView>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: MIN_TOUCH_SIZE},
    scrollView: {flexGrow: 0, borderTopRightRadius: MIN_TOUCH_SIZE / 2, borderBottomRightRadius: MIN_TOUCH_SIZE / 2},
    chips: {gap: 8},
});
