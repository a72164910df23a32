import {type Cook} from '../../entities/cook';
import {formatStreakOutcome, formatTimerOutcome} from '../../entities/cookText';
import {getServerNowMs} from '../calendar/calendarSlice';
import {selectStreakRecord} from '../streak/streakSelectors';
import {selectRunningTimerCount} from '../timers/timersSlice';
import {type AppThunk} from '../types';
import {selectActiveCook, selectCookById} from './cooksSlice';
import {finishCook, stopCook} from './cookThunks';

/** Asks, then completes `cook` as of the question, so that its promise holds when the answer comes after midnight. */
export function confirmFinish(cook: Cook): AppThunk<Promise<void>> {
    return async (dispatch, getState, {dialogs}) => {
        const completedAtMs = getServerNowMs(getState());
        const runningTimerCount = selectRunningTimerCount(getState(), cook.id);
        const streakOutcome = formatStreakOutcome(selectStreakRecord(getState()), cook.started_at, completedAtMs);
        const isConfirmed = await dialogs.requestConfirmation({
            title: 'Finished cooking?',
            message: `${streakOutcome} ${formatTimerOutcome(runningTimerCount)}`,
            confirmLabel: 'Finish',
            cancelLabel: 'Keep cooking',
            isDestructive: runningTimerCount > 0,
        });
        if (isConfirmed) {
            dispatch(finishCook(cook, completedAtMs));
        }
    };
}

/** Asks, then stops `cook` and any that another phone has started in its place. Resolves to false when declined. */
export function confirmRestart(cook: Cook): AppThunk<Promise<boolean>> {
    return async (dispatch, getState, {dialogs}) => {
        const isConfirmed = await dialogs.requestConfirmation({
            title: 'Start over?',
            message: "You'll start from the beginning, and this recipe's timers will stop.",
            confirmLabel: 'Start over',
            cancelLabel: 'Cancel',
            isDestructive: true,
        });
        if (isConfirmed) {
            dispatch(stopCook(cook.id));
            const activeCook = selectActiveCook(getState(), cook.challenge_id);
            if (activeCook !== undefined) {
                dispatch(stopCook(activeCook.id));
            }
        }
        return isConfirmed;
    };
}

/** Asks, then stops the cook. Resolves to false when the user declines, or another phone has finished it meanwhile. */
export function confirmStop(cookId: string): AppThunk<Promise<boolean>> {
    return async (dispatch, getState, {dialogs}) => {
        const timerOutcome = formatTimerOutcome(selectRunningTimerCount(getState(), cookId));
        const isConfirmed = await dialogs.requestConfirmation({
            title: 'Stop cooking?',
            message: `You'll lose your place, and this won't count towards your streak. ${timerOutcome}`,
            confirmLabel: 'Stop cooking',
            cancelLabel: 'Keep cooking',
            isDestructive: true,
        });
        if (isConfirmed) {
            dispatch(stopCook(cookId));
        }
        return isConfirmed && selectCookById(getState(), cookId)?.status !== 'completed';
    };
}
