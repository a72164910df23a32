import {type Cook, hasCookEnded, markCookAbandoned, mergeCooks} from '../../entities/cook';
import {formatCount} from '../../entities/text';
import {DAY_MS} from '../../entities/time';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {watchRecentCooks} from '../../services/cooks';
import {getServerNowMs} from '../calendar/calendarSlice';
import {selectServerClockOffsetMs} from '../challenges/challengeRefreshSlice';
import {checklistCleared} from '../challenges/challengeSettingsSlice';
import {selectChallengeSummary} from '../challenges/challengesSlice';
import {isSameJson, subscribeToState} from '../observers';
import {cookTimersRemoved, selectTimers} from '../timers/timersSlice';
import {type AppStore, type AppThunk} from '../types';
import {
    COOK_RETENTION_MS,
    cookEndedRemotely,
    cookReceived,
    expiredCooksRemoved,
    selectCookById,
    selectServerCooksById,
} from './cooksSlice';
import {abandonDuplicateCooks} from './cookThunks';

/** Stops the timers of a cook that another phone has finished or stopped, and tells the user. */
function applyRemoteEnding(cook: Cook): AppThunk {
    return (dispatch, getState, {dialogs}) => {
        const timerCount = selectTimers(getState()).filter(timer => timer.cook_id === cook.id).length;
        const isCompleted = cook.status === 'completed';
        dispatch(cookEndedRemotely(cook.id));
        dispatch(cookTimersRemoved(cook.id));
        if (isCompleted) {
            dispatch(checklistCleared(cook.challenge_id));
        }
        if (timerCount > 0) {
            const title = selectChallengeSummary(getState(), cook.challenge_id)?.title ?? 'this recipe';
            dialogs.showMessage({
                title: `${formatCount(timerCount, 'timer')} stopped`,
                message: `You ${isCompleted ? 'finished' : 'stopped or restarted'} ${title} on your other phone.`,
            });
        }
    };
}

/** Stores the server's copy of a cook. */
export function receiveCook(serverCook: Cook): AppThunk {
    return (dispatch, getState) => {
        if (isSameJson(serverCook, selectServerCooksById(getState())[serverCook.id])) {
            return;
        }
        const localCook = selectCookById(getState(), serverCook.id);
        if (localCook !== undefined && !hasCookEnded(localCook) && hasCookEnded(mergeCooks(serverCook, localCook))) {
            dispatch(applyRemoteEnding(serverCook));
        }
        dispatch(cookReceived(serverCook));
    };
}

function subscribeToRecentCooks(): AppThunk<Unsubscribe> {
    return (dispatch, getState, {firebase, userId}) => {
        const sinceMs = getServerNowMs(getState()) - COOK_RETENTION_MS;
        return watchRecentCooks(firebase, userId, sinceMs, {
            onData(recentCooks) {
                // The server abandoned these for inactivity before they became too old for the listener.
                const inactiveCooks = Object.values(selectServerCooksById(getState()))
                    .filter(cook => cook.status === 'in_progress' && cook.updated_at < sinceMs)
                    .map(markCookAbandoned);
                [...inactiveCooks, ...recentCooks].forEach(cook => dispatch(receiveCook(cook)));
                dispatch(abandonDuplicateCooks());
            },
        });
    };
}

/** Follows the user's recent cooks, so that a second phone or a reinstall resumes them and learns of their end. */
export function startCookSync(store: AppStore): Unsubscribe {
    store.dispatch(expiredCooksRemoved(getServerNowMs(store.getState())));
    let stopListener = store.dispatch(subscribeToRecentCooks());

    function restartListener(): void {
        stopListener();
        stopListener = store.dispatch(subscribeToRecentCooks());
    }

    return combineUnsubscribes(
        // The listener's period was wrong if the phone's clock turns out to be days off.
        subscribeToState(
            store,
            state => Math.abs(Math.trunc(selectServerClockOffsetMs(state) / DAY_MS)),
            restartListener,
        ),
        () => stopListener(),
    );
}
