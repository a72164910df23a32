import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/ScrollScreen';
import {AlertAccessNotice} from '../../components/timers/AlertAccessNotice';
import {useUndoableRemoval} from '../../components/timers/useUndoableRemoval';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useAppSelector} from '../../hooks/useStore';
import {selectTimers} from '../../store/timers/timersSlice';
import {TimerCard} from './TimerCard';

export function TimersScreen(): ReactElement {
    const closeScreen = useCloseScreen();
    const timers = useAppSelector(selectTimers);
    const {removedTimer, removeWithUndo, restoreTimer} = useUndoableRemoval();
    // The store orders timers by end time, which would move a card from under the finger that pauses or extends it.
    const timersByStep = [...timers].sort(
        (first, second) => first.step_index - second.step_index || first.id.localeCompare(second.id),
    );
    const undoButton = removedTimer && (
        <Button
            label="Undo"
            accessibilityLabel={`Undo: bring back ${removedTimer.label}`}
            variant="secondary"
            icon="rotate-left"
            onPress={() => restoreTimer(removedTimer)}
        />
    );
    return (
        <ScrollScreen footer={undoButton}>
            <AlertAccessNotice />
            {timersByStep.map(timer => (
                <TimerCard key={timer.id} timer={timer} onRemove={removeWithUndo} />
            ))}
            {timers.length === 0 && (
                <EmptyState
                    icon="stopwatch"
                    title="No timers running"
                    message="Start one from any step while you cook, and it will show up here.">
                    <Button label="Go back" onPress={closeScreen} />
                </EmptyState>
            )}
        </ScrollScreen>
    );
}
