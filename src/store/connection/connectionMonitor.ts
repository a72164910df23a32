import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {restartConnection} from '../../services/firestoreRequests';
import {watchServerReachability} from '../../services/users';
import {type AppStore, type SessionContext} from '../types';
import {connectionChanged, selectIsForeground, selectIsNetworkConnected} from './connectionSlice';

/** Firestore is briefly out of sync whenever it reconnects. A shorter interruption than this is not reported. */
const UNREACHABLE_DELAY_MS = 2000;

/** Firestore's own delay between attempts grows to 90 s. A shorter interval would interrupt a slow connection. */
const RECONNECT_INTERVAL_MS = 20_000;

export function startConnectionMonitor(store: AppStore, context: SessionContext): Unsubscribe {
    const {appLifecycle, firebase, networkMonitor} = context;

    function handleForegroundChange(isForeground: boolean): void {
        // The system can drop the connection of a suspended app without reporting it.
        if (isForeground && !selectIsForeground(store.getState())) {
            restartConnection(firebase.firestore);
        }
        store.dispatch(connectionChanged({isForeground}));
    }

    function handleNetworkChange(isNetworkConnected: boolean): void {
        if (isNetworkConnected) {
            restartConnection(firebase.firestore);
        }
        store.dispatch(connectionChanged({isNetworkConnected}));
    }

    handleForegroundChange(appLifecycle.isForeground());
    return combineUnsubscribes(
        appLifecycle.subscribeToForeground(handleForegroundChange),
        networkMonitor.subscribeToNetwork(handleNetworkChange),
    );
}

/** Reports whether Firestore is reachable, and reconnects for as long as it is not. */
export function startReachabilityMonitor(store: AppStore, {firebase, userId}: SessionContext): Unsubscribe {
    let unreachableTimeoutId: ReturnType<typeof setTimeout> | undefined;
    let reconnectIntervalId: ReturnType<typeof setInterval> | undefined;

    function clearTimers(): void {
        clearTimeout(unreachableTimeoutId);
        clearInterval(reconnectIntervalId);
    }

    function reconnectFirestore(): void {
        if (selectIsNetworkConnected(store.getState()) && selectIsForeground(store.getState())) {
            restartConnection(firebase.firestore);
        }
    }

    function handleReachabilityChange(isServerReachable: boolean): void {
        clearTimers();
        const action = connectionChanged({isServerReachable});
        if (isServerReachable) {
            store.dispatch(action);
        } else {
            unreachableTimeoutId = setTimeout(() => store.dispatch(action), UNREACHABLE_DELAY_MS);
            reconnectIntervalId = setInterval(reconnectFirestore, RECONNECT_INTERVAL_MS);
        }
    }

    return combineUnsubscribes(watchServerReachability(firebase, userId, handleReachabilityChange), clearTimers);
}
