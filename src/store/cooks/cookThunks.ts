import {v4 as generateUuid} from 'uuid';
import {type Cook, markCookAbandoned, markCookCompleted} from '../../entities/cook';
import {checklistCleared, servingsSelected} from '../challenges/recipeSettingsSlice';
import {cookTimersRemoved} from '../timers/timersSlice';
import {type AppThunk} from '../types';
import {writeEnqueued} from '../writeQueue/writeQueueSlice';
import {selectActiveCook, selectActiveCooks, selectCookById, selectCooks} from './cooksSlice';

/** Queues the result of `update`. Does nothing for a cook that is completed or no longer on the phone. */
function updateCook(cookId: string, update: (cook: Cook) => Cook): AppThunk {
    return (dispatch, getState) => {
        const cook = selectCookById(getState(), cookId);
        if (cook !== undefined && cook.status !== 'completed') {
            dispatch(writeEnqueued({kind: 'cook', cook: update(cook)}));
        }
    };
}

/** Postpones the cook's abandonment, or reverses it. */
export function recordCookActivity(
    cookId: string,
    changes: Partial<Pick<Cook, 'current_step' | 'servings'>> = {},
): AppThunk {
    return updateCook(cookId, cook => ({...cook, ...changes, status: 'in_progress', updated_at: Date.now()}));
}

/** A timer can outlive its cook, and must not revive one that another cook of the same challenge has replaced. */
export function recordTimerActivity(cookId: string): AppThunk {
    return (dispatch, getState) => {
        const cook = selectCookById(getState(), cookId);
        const activeCook = cook && selectActiveCook(getState(), cook.challenge_id);
        if (activeCook === undefined || activeCook.id === cookId) {
            dispatch(recordCookActivity(cookId));
        }
    };
}

export function moveCookToStep(cookId: string, stepIndex: number): AppThunk {
    return recordCookActivity(cookId, {current_step: stepIndex});
}

/** Returns the id of the challenge's cook in progress, which is created if there is none. */
export function startCook(challengeId: string, servings: number): AppThunk<string> {
    return (dispatch, getState, {userId}) => {
        const activeCook = selectActiveCook(getState(), challengeId);
        if (activeCook !== undefined) {
            return activeCook.id;
        }
        const nowMs = Date.now();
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
        return cook.id;
    };
}

/** Applies to the challenge's cook in progress, if there is one, and to its later cooks. */
export function changeServings(challengeId: string, servings: number): AppThunk {
    return (dispatch, getState) => {
        dispatch(servingsSelected({challengeId, servings}));
        const activeCook = selectActiveCook(getState(), challengeId);
        if (activeCook !== undefined) {
            dispatch(recordCookActivity(activeCook.id, {servings}));
        }
    };
}

export function finishCook({id, challenge_id}: Cook): AppThunk {
    return dispatch => {
        dispatch(updateCook(id, cook => markCookCompleted(cook, Date.now())));
        dispatch(cookTimersRemoved(id));
        dispatch(checklistCleared(challenge_id));
    };
}

export function abandonCook(cookId: string): AppThunk {
    return dispatch => {
        dispatch(updateCook(cookId, markCookAbandoned));
        dispatch(cookTimersRemoved(cookId));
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
