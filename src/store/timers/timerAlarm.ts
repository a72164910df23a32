import {ALERT_REPEAT_DELAYS_MS} from '../../entities/timer';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {selectCanShowTimerAlerts} from '../alerts/alertAccessSlice';
import {selectIsForeground} from '../connection/connectionSlice';
import {runEffectWhile, subscribeToCondition} from '../observers';
import {type RootState} from '../rootReducer';
import {type AppStore, type AppThunk, type SessionContext} from '../types';
import {selectEndedTimers, selectRunningTimerCount} from './timersSlice';

/** The length of one chime in the sound file. */
const SOUND_SAMPLE_DURATION_MS = 2000;

/** The sound ignores silent mode, so it does not play for a timer that ended earlier than this before the app opened. */
const MAX_AUDIBLE_TIMER_AGE_MS = Math.max(...ALERT_REPEAT_DELAYS_MS);

/** In the background the system's alert rings instead. */
function selectIsAlerting(state: RootState): boolean {
    return selectIsForeground(state) && selectEndedTimers(state).length > 0;
}

/** A display that sleeps moves the app to the background, where it cannot play its sound. */
function selectShouldKeepAwake(state: RootState): boolean {
    const hasTimerWithoutAlert = selectRunningTimerCount(state) > 0 && !selectCanShowTimerAlerts(state);
    return selectIsAlerting(state) || (selectIsForeground(state) && hasTimerWithoutAlert);
}

/** The open app rings and vibrates until every ended timer is dismissed or extended. It needs no permission. */
export function startTimerAlarm(store: AppStore, {keepAwake, timerSound, vibration}: SessionContext): Unsubscribe {
    let openedAtMs = Date.now();

    function selectShouldPlaySound(state: RootState): boolean {
        const earliestEndMs = openedAtMs - MAX_AUDIBLE_TIMER_AGE_MS;
        return selectIsForeground(state) && selectEndedTimers(state).some(timer => timer.ends_at_ms >= earliestEndMs);
    }

    return combineUnsubscribes(
        // This subscription is first, because `selectShouldPlaySound` reads `openedAtMs`.
        subscribeToCondition(store, selectIsForeground, () => {
            openedAtMs = Date.now();
        }),
        runEffectWhile(store, selectShouldPlaySound, () => timerSound.acquireLease()),
        runEffectWhile(store, selectIsAlerting, () => vibration.acquireLease()),
        runEffectWhile(store, selectShouldKeepAwake, () => keepAwake.acquireLease()),
    );
}

/** Plays one chime of the timer's sound. A timer that is ringing is neither doubled nor cut short. */
export function playTimerSoundSample(): AppThunk {
    return (_dispatch, _getState, {appLifecycle, timerSound}) => {
        const stopSample: Unsubscribe = combineUnsubscribes(
            timerSound.acquireLease(),
            // In the background, Android suspends the timeout but not the sound.
            appLifecycle.subscribeToForeground(() => stopSample()),
        );
        setTimeout(stopSample, SOUND_SAMPLE_DURATION_MS);
    };
}
