import {shallowEqual} from 'react-redux';
import {findExceededLimit, type Timer} from '../../entities/timer';
import {TIMER_LIMIT_MESSAGES} from '../../entities/timerText';
import {type Route} from '../../navigation/routes';
import {prepareTimerAlerts} from '../alerts/alertAccess';
import {selectCookById} from '../cooks/cooksSlice';
import {moveCookToStep, recordTimerActivity} from '../cooks/cookThunks';
import {type AppThunk} from '../types';
import {selectTimerById, selectTimers, timerRemoved, timerSaved} from './timersSlice';

/** Returns false, and shows the limit, when `timer` exceeds one. */
export function saveTimer(timer: Timer): AppThunk<boolean> {
    return (dispatch, getState, {dialogs}) => {
        const exceededLimit = findExceededLimit(timer, selectTimers(getState()), Date.now());
        if (exceededLimit !== null) {
            dialogs.showMessage({title: "That's the limit", message: TIMER_LIMIT_MESSAGES[exceededLimit]});
            return false;
        }
        dispatch(timerSaved(timer));
        dispatch(recordTimerActivity(timer.cook_id));
        dispatch(prepareTimerAlerts());
        return true;
    };
}

/** Applies `transition`, such as `pauseTimer`, to the stored timer. */
export function updateTimer(timerId: string, transition: (timer: Timer, nowMs: number) => Timer): AppThunk {
    return (dispatch, getState) => {
        const timer = selectTimerById(getState(), timerId);
        if (timer !== undefined) {
            dispatch(saveTimer(transition(timer, Date.now())));
        }
    };
}

export function removeTimer(timer: Timer): AppThunk {
    return dispatch => {
        dispatch(timerRemoved(timer.id));
        dispatch(recordTimerActivity(timer.cook_id));
    };
}

/** Opens Cook Mode at the step of `timer`, or the list of timers when its cook can no longer be resumed. */
export function openTimerStep(timer: Timer): AppThunk {
    return (dispatch, getState, {router}) => {
        if (selectCookById(getState(), timer.cook_id)?.status !== 'in_progress') {
            router.push({name: 'Timers/List'});
            return;
        }
        dispatch(moveCookToStep(timer.cook_id, timer.step_index));
        const route: Route = {name: 'CookMode/Steps', cookId: timer.cook_id};
        const stackRoutes = router.getStackRoutes();
        // Cook Mode must not be in the stack twice: closing one would end the other's presence.
        if (stackRoutes.some(({name}) => name === route.name) && !shallowEqual(stackRoutes.at(-1), route)) {
            router.resetStack(route);
        } else {
            router.push(route);
        }
    };
}
