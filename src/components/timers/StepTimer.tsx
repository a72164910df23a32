import {type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {startTimer, type TimerDefinition} from '../../entities/timer';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectTimerById} from '../../store/timers/timersSlice';
import {saveTimer} from '../../store/timers/timerThunks';
import {COMPACT_STEP_TIMER_HEIGHT, STEP_TIMER_HEIGHT} from '../../styles/metrics';
import {Card} from '../Card';
import {TimerButton} from './TimerButton';
import {TimerControls} from './TimerControls';
import {TimerReadout} from './TimerReadout';
import {useUndoableRemoval} from './useUndoableRemoval';

interface Props {
    definition: TimerDefinition;
    /** True keeps a started timer in one row. */
    isCompact: boolean;
}

export function StepTimer({definition, isCompact}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const timer = useAppSelector(state => selectTimerById(state, definition.id));
    const {removedTimer, removeWithUndo, restoreTimer} = useUndoableRemoval();

    if (timer !== undefined) {
        return (
            <Card style={isCompact ? styles.compactCard : styles.startedCard}>
                <TimerReadout timer={timer} layout={isCompact ? 'compact' : 'wide'} />
                <View style={[styles.buttons, !isCompact && styles.buttonRow]}>
                    <TimerControls timer={timer} isCompact={isCompact} onRemove={removeWithUndo} />
                </View>
            </Card>
        );
    }
    return (
        <Card style={isCompact ? styles.compactCard : styles.idleCard}>
            <TimerReadout timer={definition} layout={isCompact || removedTimer !== null ? 'compact' : 'stacked'} />
            <View style={styles.buttons}>
                {removedTimer !== null && (
                    <TimerButton
                        label="Undo"
                        accessibilityLabel="Undo reset"
                        variant="secondary"
                        isCompact
                        onPress={() => restoreTimer(removedTimer)}
                    />
                )}
                <TimerButton
                    label="Start timer"
                    accessibilityLabel={`Start timer: ${definition.label}`}
                    variant="primary"
                    icon="play"
                    isCompact
                    onPress={() => dispatch(saveTimer(startTimer(definition, Date.now())))}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    idleCard: {flexDirection: 'row', gap: 8, padding: 12},
    startedCard: {height: STEP_TIMER_HEIGHT, gap: 8, padding: 12},
    compactCard: {flexDirection: 'row', height: COMPACT_STEP_TIMER_HEIGHT, gap: 2, padding: 6, paddingLeft: 12},
    buttons: {flexDirection: 'row', gap: 4},
    buttonRow: {flex: 1, gap: 8},
});
