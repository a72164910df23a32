import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {ScrollScreen} from '../../components/ScrollScreen';
import {TimerList} from '../../components/timers/TimerList';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectTimers} from '../../store/timers/timersSlice';
import {openTimerStep} from '../../store/timers/timerThunks';

export function TimersScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const closeScreen = useCloseScreen();
    const isEmpty = useAppSelector(state => selectTimers(state).length === 0);
    return (
        <ScrollScreen footer={isEmpty && <Button label="Go back" onPress={closeScreen} />}>
            <TimerList onOpenStep={timer => dispatch(openTimerStep(timer))} />
        </ScrollScreen>
    );
}
