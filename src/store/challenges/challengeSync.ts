import {HOUR_MS, isExpired, MINUTE_MS} from '../../entities/time';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {selectReleasedWeekDate} from '../calendar/calendarSlice';
import {selectIsForeground, selectIsOnline} from '../connection/connectionSlice';
import {subscribeToCondition, subscribeToState} from '../observers';
import {type RootState} from '../rootReducer';
import {type AppStore} from '../types';
import {selectListReceivedAtMs} from './challengeRefreshSlice';
import {cachePinnedChallenges, refreshChallenges} from './challengesApi';
import {selectIsChallengeDue, selectPinnedChallenges} from './challengeSelectors';

const CHECK_INTERVAL_MS = MINUTE_MS;
const LIST_MAX_AGE_MS = HOUR_MS;

function isRefreshNeeded(state: RootState, nowMs: number): boolean {
    return selectIsChallengeDue(state) || isExpired(selectListReceivedAtMs(state), LIST_MAX_AGE_MS, nowMs);
}

/** Keeps the challenge list current and the pinned challenges cached. Callables have no listener, so it polls. */
export function startChallengeSync(store: AppStore): Unsubscribe {
    function refreshList(): void {
        store.dispatch(refreshChallenges());
    }

    function refreshListIfNeeded(): void {
        const state = store.getState();
        if (selectIsForeground(state) && selectIsOnline(state) && isRefreshNeeded(state, Date.now())) {
            refreshList();
        }
    }

    const intervalId = setInterval(refreshListIfNeeded, CHECK_INTERVAL_MS);
    refreshList();
    return combineUnsubscribes(
        subscribeToCondition(store, selectIsForeground, refreshList),
        subscribeToCondition(store, selectIsOnline, refreshList),
        subscribeToState(store, selectReleasedWeekDate, refreshList),
        // Every refresh retries a picture that failed to load.
        subscribeToState(
            store,
            state => [selectListReceivedAtMs(state), ...selectPinnedChallenges(state)],
            () => store.dispatch(cachePinnedChallenges()),
        ),
        () => clearInterval(intervalId),
    );
}
