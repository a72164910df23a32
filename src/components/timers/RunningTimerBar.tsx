import {type ReactElement} from 'react';
import {type Timer} from '../../entities/timer';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppDispatch} from '../../hooks/useStore';
import {openTimerStep} from '../../store/timers/timerThunks';
import {TimerBar} from './TimerBar';

/** Keeps the running and paused timers in view outside Cook Mode. A step's timer leads back to its step. */
export function RunningTimerBar(): ReactElement {
    const dispatch = useAppDispatch();
    const {router} = useDependencies();

    function openList(): void {
        router.push({name: 'Timers/List'});
    }

    function openTimer(timer: Timer): void {
        if (timer.step_id === null) {
            openList();
        } else {
            dispatch(openTimerStep(timer));
        }
    }

    return <TimerBar onTimerPress={openTimer} onShowAll={openList} />;
}
