import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {selectTimers} from '../../store/timers/timersSlice';
import {SCREEN_MARGIN} from '../../styles/metrics';
import {Chip} from '../Chip';
import {TimerChipRow} from './TimerChipRow';

/** Keeps the running and paused timers in view outside Cook Mode. */
export function RunningTimerBar(): ReactElement | null {
    const {router} = useDependencies();
    const timers = useAppSelector(selectTimers).filter(({status}) => status !== 'ended');
    if (timers.length === 0) {
        return null;
    }
    return (
        <View style={styles.bar}>
            <TimerChipRow timers={timers}>
                <Chip
                    trailingIcon="chevron-right"
                    accessibilityLabel="All timers"
                    onPress={() => router.push({name: 'Timers/List'})}>
                    All
                </Chip>
            </TimerChipRow>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4},
});
