import {type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {selectEndedTimers} from '../../store/timers/timersSlice';
import {SCREEN_MARGIN} from '../../styles/metrics';
import {EndedTimerRow} from './EndedTimerRow';

/** Every mounted screen has a copy, so this is no live region: `startTimerEndDetection` announces each end once. */
export function EndedTimerBanner(): ReactElement | null {
    const timers = useAppSelector(selectEndedTimers);
    if (timers.length === 0) {
        return null;
    }
    return (
        <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.banner}
            contentContainerStyle={styles.rows}>
            {timers.map(timer => (
                <EndedTimerRow key={timer.id} timer={timer} />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    banner: {flexGrow: 0, flexShrink: 0, maxHeight: '28%', marginBottom: 8},
    rows: {gap: 4, paddingHorizontal: SCREEN_MARGIN},
});
