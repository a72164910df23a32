import {type RootName} from '../navigation/routes';
import {combineUnsubscribes, type Unsubscribe} from '../platform/subscription';
import {startAlertAccessMonitor} from '../store/alerts/alertAccess';
import {startNotificationSync} from '../store/alerts/notificationSync';
import {startPermissionOffer} from '../store/alerts/permissionOffer';
import {api} from '../store/api';
import {startCalendarSync} from '../store/calendar/calendarSync';
import {startChallengeSync} from '../store/challenges/challengeSync';
import {startConnectionMonitor, startReachabilityMonitor} from '../store/connection/connectionMonitor';
import {selectIsAuthenticated} from '../store/connection/connectionSlice';
import {startCookSync} from '../store/cooks/cookSync';
import {createStore} from '../store/createStore';
import {deletePhotoFiles, startPhotoFileCleanup} from '../store/drafts/photoFiles';
import {startFeedCacheSync} from '../store/feed/feedCacheSync';
import {startGroupsSync} from '../store/groups/groupsSync';
import {startMembershipMonitor} from '../store/groups/membershipMonitor';
import {startModerationSync} from '../store/moderation/moderationSync';
import {startInboxSync} from '../store/notifications/inboxSync';
import {startNotificationRouting} from '../store/notifications/notificationRouting';
import {startNotificationPrefsSync} from '../store/notifications/prefsSync';
import {startReminderSync} from '../store/notifications/reminderSync';
import {runEffectWhile, subscribeToState} from '../store/observers';
import {deleteStoredState, startPersistence} from '../store/persistence';
import {startPresencePublisher} from '../store/presence/presencePublisher';
import {startQueryRetry} from '../store/queries/queryRetry';
import {type RootState} from '../store/rootReducer';
import {startCountRefresh} from '../store/submissions/countRefresh';
import {startTimerAlarm} from '../store/timers/timerAlarm';
import {startTimerEndDetection} from '../store/timers/timerMonitor';
import {type AppStore, type SessionContext, type SessionEffect} from '../store/types';
import {selectHasProfile, selectIsSuspended} from '../store/user/userSlice';
import {startUserSync} from '../store/user/userSync';
import {startQueueProcessor} from '../store/writeQueue/queueProcessor';

/** These run from sign-in. Any that uses the server does so only while `selectIsOnline` is true. */
const CORE_EFFECTS: SessionEffect[] = [
    startPersistence,
    startConnectionMonitor,
    startCalendarSync,
    startQueryRetry,
    startPresencePublisher,
    startAlertAccessMonitor,
    startTimerEndDetection,
    startTimerAlarm,
    startNotificationSync,
    startPermissionOffer,
    startNotificationRouting,
    startPhotoFileCleanup,
];

/** These run while Firebase Auth holds the user. */
const ACCOUNT_EFFECTS: SessionEffect[] = [startReachabilityMonitor, startUserSync];

/** These also need a profile and no suspension, because the server otherwise refuses their requests. */
const FEATURE_EFFECTS: SessionEffect[] = [
    startQueueProcessor,
    startGroupsSync,
    startMembershipMonitor,
    startChallengeSync,
    startCookSync,
    startModerationSync,
    startFeedCacheSync,
    startCountRefresh,
    startNotificationPrefsSync,
    startInboxSync,
    startReminderSync,
];

/** One signed-in user's store and background work. */
export interface Session {
    userId: string;
    store: AppStore;
    /** Stops the background work. The stored state remains, and the user's next session continues from it. */
    stop(): void;
}

export function selectRootName(state: RootState): RootName {
    if (selectIsSuspended(state)) {
        return 'SignIn/Suspended';
    }
    return selectHasProfile(state) ? 'Tabs' : 'SignIn/CreateProfile';
}

export function startSession(context: SessionContext, onRootChange: () => void): Session {
    const store = createStore(context);

    function startEffects(effects: SessionEffect[]): Unsubscribe {
        return combineUnsubscribes(...effects.map(startEffect => startEffect(store, context)));
    }

    const stopAllEffects = combineUnsubscribes(
        startEffects(CORE_EFFECTS),
        runEffectWhile(store, selectIsAuthenticated, () => startEffects(ACCOUNT_EFFECTS)),
        runEffectWhile(
            store,
            state => selectIsAuthenticated(state) && selectRootName(state) === 'Tabs',
            () => startEffects(FEATURE_EFFECTS),
        ),
        subscribeToState(store, selectRootName, onRootChange),
    );

    return {
        userId: context.userId,
        store,
        stop() {
            stopAllEffects();
            store.dispatch(api.util.resetApiState());
        },
    };
}

/** Removes the state and the files that the phone holds for the user. */
export function eraseUserData(context: SessionContext): void {
    deleteStoredState(context.storage, context.userId);
    deletePhotoFiles(context);
}
