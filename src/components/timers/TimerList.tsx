import {type ReactElement, useState} from 'react';
import {type Timer} from '../../entities/timer';
import {useAppSelector} from '../../hooks/useStore';
import {selectTimers} from '../../store/timers/timersSlice';
import {Button} from '../Button';
import {Card} from '../Card';
import {EmptyState} from '../EmptyState';
import {ListRow} from '../ListRow';
import {AlertAccessNotice} from './AlertAccessNotice';
import {TimerCard} from './TimerCard';
import {useUndoableRemoval} from './useUndoableRemoval';

interface Props {
    onOpenStep: (timer: Timer) => void;
}

/** The timers of every cook, with their controls. The parent scrolls them and sets the gap between them. */
export function TimerList({onOpenStep}: Props): ReactElement {
    const timers = useAppSelector(selectTimers);
    const {removedTimer, removeWithUndo, restoreTimer} = useUndoableRemoval();
    // The store's order changes with each end time, which would move a card from under the finger that extends it.
    const [initialIds] = useState(timers.map(({id}) => id));
    const listedTimers = [...timers, ...(removedTimer === null ? [] : [removedTimer])].sort(
        (first, second) =>
            initialIds.indexOf(first.id) - initialIds.indexOf(second.id) || first.id.localeCompare(second.id),
    );
    return (
        <>
            <AlertAccessNotice />
            {listedTimers.map(timer =>
                timer === removedTimer ? (
                    <Card key={timer.id} hasPadding={false}>
                        <ListRow
                            title={timer.label}
                            subtitle="Stopped"
                            trailing={
                                <Button
                                    label="Undo"
                                    accessibilityLabel={`Undo: bring back ${timer.label}`}
                                    variant="text"
                                    onPress={() => restoreTimer(timer)}
                                />
                            }
                        />
                    </Card>
                ) : (
                    <TimerCard key={timer.id} timer={timer} onOpenStep={onOpenStep} onRemove={removeWithUndo} />
                ),
            )}
            {timers.length === 0 && (
                <EmptyState
                    icon="stopwatch"
                    title="No timers running"
                    message="Start one from any step while you cook, and it will show up here."
                />
            )}
        </>
    );
}
