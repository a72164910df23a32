import {setImmediate} from 'node:timers/promises';
import {combineUnsubscribes} from '../../src/platform/subscription';
import {startAlertAccessMonitor} from '../../src/store/alerts/alertAccess';
import {startNotificationSync} from '../../src/store/alerts/notificationSync';
import {connectionChanged} from '../../src/store/connection/connectionSlice';
import {createStore} from '../../src/store/createStore';
import {startPersistence} from '../../src/store/persistence';
import {startTimerAlarm} from '../../src/store/timers/timerAlarm';
import {startTimerEndDetection} from '../../src/store/timers/timerMonitor';
import {selectTimers} from '../../src/store/timers/timersSlice';
import {registerCleanup} from './cleanup';
import {createPhone} from './phone';

const EFFECTS = [
    startPersistence,
    startAlertAccessMonitor,
    startTimerEndDetection,
    startTimerAlarm,
    startNotificationSync,
];

/** Runs a store with the timers' effects and no screens. Each method resolves once the reconciliation has finished. */
export async function startTimerSession(phone = createPhone(), userId = 'user-1') {
    const context = {...phone, userId};
    const store = createStore(context);
    store.dispatch(connectionChanged({isForeground: phone.appLifecycle.isForeground()}));
    const kill = combineUnsubscribes(...EFFECTS.map(startEffect => startEffect(store, context)));
    registerCleanup(kill);
    await setImmediate();

    async function dispatchActions(...actions) {
        actions.forEach(action => store.dispatch(action));
        await setImmediate();
    }

    return {
        ...phone,
        dispatch: dispatchActions,
        kill,
        getTimers: () => selectTimers(store.getState()),
        setForeground: isForeground => dispatchActions(connectionChanged({isForeground})),
        relaunch(downtimeMs = 0) {
            kill();
            jest.advanceTimersByTime(downtimeMs);
            return startTimerSession(phone, userId);
        },
        async advanceClock(durationMs) {
            jest.advanceTimersByTime(durationMs);
            await setImmediate();
        },
    };
}
