import {type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {type Timer} from '../../entities/timer';
import {useAppDispatch} from '../../hooks/useStore';
import {openTimerStep} from '../../store/timers/timerThunks';
import {Button} from '../Button';
import {Sheet} from '../Sheet';
import {TimerList} from './TimerList';

interface Props {
    /** Undefined when there is no cook to add a timer to. */
    onAddTimer?: () => void;
    onClose: () => void;
}

export function TimersSheet({onAddTimer, onClose}: Props): ReactElement {
    const dispatch = useAppDispatch();

    function openStep(timer: Timer): void {
        onClose();
        dispatch(openTimerStep(timer));
    }

    return (
        <Sheet title="Timers" onClose={onClose}>
            <ScrollView contentContainerStyle={styles.list}>
                <TimerList onOpenStep={openStep} />
            </ScrollView>
            {onAddTimer && <Button label="New timer" variant="secondary" icon="plus" onPress={onAddTimer} />}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    list: {gap: 8},
});
