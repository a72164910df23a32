import {v4 as generateUuid} from 'uuid';
import {
    type Cook,
    COOK_INACTIVITY_TIMEOUT_MS,
    markCookAbandoned,
    markCookCompleted,
    markCookResumed,
    markCookStopped,
    recordActivity,
} from '../../entities/cook';
import {isExpired} from '../../entities/time';
import {getServerNowMs} from '../calendar/calendarSlice';
import {checklistCleared, servingsSelected} from '../challenges/challengeSettingsSlice';
import {cookTimersRemoved} from '../timers/timersSlice';
import {type AppThunk} from '../types';
import {writeEnqueued} from '../writeQueue/writeQueueSlice';
import {selectActiveCook, selectActiveCooks, selectCookById, selectCooks} from './cooksSlice';
import {getReadyClosed, getReadyOpened} from './getReadySlice';

/** Queues the result of `update`. Does nothing for a cook that is completed or no longer on the phone. */
function updateCook(cookId: string, update: (cook: Cook, nowMs: number) => Cook): AppThunk {
    return (dispatch, getState) => {
        const cook = selectCookById(getState(), cookId);
        if (cook !== undefined && cook.status !== 'completed') {
            dispatch(writeEnqueued({kind: 'cook', cook: update(cook, getServerNowMs(getState()))}));
        }
    };
}

/** Postpones the abandonment of a cook in progress. */
export function recordTimerActivity(cookId: string): AppThunk {
    return (dispatch, getState) => {
        if (selectCookById(getState(), cookId)?.status === 'in_progress') {
            dispatch(updateCook(cookId, recordActivity));
        }
    };
}

/** Does not store the step that the cook is on, which would count as newer than another phone's step change. */
export function moveCookToStep(cookId: string, stepIndex: number): AppThunk {
    return (dispatch, getState) => {
        if (selectCookById(getState(), cookId)?.current_step !== stepIndex) {
            dispatch(updateCook(cookId, (cook, nowMs) => recordActivity(cook, nowMs, {current_step: stepIndex})));
        }
        dispatch(getReadyClosed(cookId));
    };
}

/** Returns the id of the challenge's cook in progress, which is created if there is none. */
export function startCook(challengeId: string, servings: number): AppThunk<string> {
    return (dispatch, getState, {userId}) => {
        const activeCook = selectActiveCook(getState(), challengeId);
        if (activeCook !== undefined) {
            return activeCook.id;
        }
        const nowMs = getServerNowMs(getState());
        const cook: Cook = {
            id: generateUuid(),
            user_id: userId,
            challenge_id: challengeId,
            status: 'in_progress',
            current_step: 0,
            servings,
            started_at: nowMs,
            updated_at: nowMs,
            completed_at: null,
            utc_offset_minutes: null,
        };
        dispatch(writeEnqueued({kind: 'cook', cook}));
        dispatch(getReadyOpened(cook.id));
        return cook.id;
    };
}

/** Applies to the challenge's cook in progress, if there is one, and to its later cooks. */
export function changeServings(challengeId: string, servings: number): AppThunk {
    return (dispatch, getState) => {
        dispatch(servingsSelected({challengeId, servings}));
        const activeCook = selectActiveCook(getState(), challengeId);
        if (activeCook !== undefined) {
            dispatch(updateCook(activeCook.id, (cook, nowMs) => recordActivity(cook, nowMs, {servings})));
        }
    };
}

/** `completedAtMs` is by the server's clock, and defaults to now. */
export function finishCook({id, challenge_id}: Cook, completedAtMs?: number): AppThunk {
    return dispatch => {
        dispatch(updateCook(id, (cook, nowMs) => markCookCompleted(cook, completedAtMs ?? nowMs)));
        dispatch(cookTimersRemoved(id));
        dispatch(checklistCleared(challenge_id));
    };
}

/** Abandons the cook at the user's request, which stops its timers on every phone. */
export function stopCook(cookId: string): AppThunk {
    return dispatch => {
        dispatch(updateCook(cookId, markCookStopped));
        dispatch(cookTimersRemoved(cookId));
    };
}

export function resumeCook(cookId: string): AppThunk {
    return updateCook(cookId, markCookResumed);
}

/** Resumes a cook in progress that the server may have abandoned for inactivity while the phone was offline. */
export function resumeInactiveCook(cookId: string): AppThunk {
    return (dispatch, getState) => {
        const cook = selectCookById(getState(), cookId);
        const nowMs = getServerNowMs(getState());
        if (cook?.status === 'in_progress' && isExpired(cook.updated_at, COOK_INACTIVITY_TIMEOUT_MS, nowMs)) {
            dispatch(resumeCook(cookId));
        }
    };
}

/**
 * Two offline phones can each start the same challenge. This abandons all but the cook that was updated last. Their
 * timers keep running, because the user did not ask to stop them.
 */
export function abandonDuplicateCooks(): AppThunk {
    return (dispatch, getState) => {
        const activeCooks = selectActiveCooks(getState());
        selectCooks(getState())
            .filter(cook => cook.status === 'in_progress' && !activeCooks.includes(cook))
            .forEach(cook => dispatch(updateCook(cook.id, markCookAbandoned)));
    };
}
