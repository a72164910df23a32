import {type Unsubscribe} from '../platform/subscription';
import {startAlertAccessMonitor} from '../store/alerts/alertAccess';
import {startNotificationSync} from '../store/alerts/notificationSync';
import {startPermissionOffer} from '../store/alerts/permissionOffer';
import {api} from '../store/api';
import {startCalendarSync} from '../store/calendar/calendarSync';
import {startChallengeSync} from '../store/challenges/challengeSync';
import {startConnectionMonitor} from '../store/connection/connectionMonitor';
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
import {subscribeToCondition} from '../store/observers';
import {deleteStoredState, startPersistence} from '../store/persistence';
import {startPresencePublisher} from '../store/presence/presencePublisher';
import {startQueryRetry} from '../store/queries/queryRetry';
import {startCountRefresh} from '../store/submissions/countRefresh';
import {startTimerAlarm} from '../store/timers/timerAlarm';
import {startTimerEndDetection} from '../store/timers/timerMonitor';
import {type AppStore, type SessionContext, type SessionEffect} from '../store/types';
import {selectHasProfile} from '../store/user/userSlice';
import {startUserSync} from '../store/user/userSync';
import {startQueueProcessor} from '../store/writeQueue/queueProcessor';

/** These run from sign-in. */
const CORE_EFFECTS: SessionEffect[] = [
    startPersistence,
    startConnectionMonitor,
    startUserSync,
    startAlertAccessMonitor,
    startTimerEndDetection,
    startTimerAlarm,
    startNotificationSync,
    startPermissionOffer,
    startNotificationRouting,
    startPhotoFileCleanup,
];

/** These run once the user has a profile, because the server refuses their requests until then. */
const FEATURE_EFFECTS: SessionEffect[] = [
    startQueueProcessor,
    startQueryRetry,
    startGroupsSync,
    startMembershipMonitor,
    startCalendarSync,
    startChallengeSync,
    startCookSync,
    startPresencePublisher,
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

export function startSession(context: SessionContext, onProfileLoaded: () => void): Session {
    const store = createStore(context);
    const unsubscribes: Unsubscribe[] = [];

    function startEffects(effects: SessionEffect[]): void {
        unsubscribes.push(...effects.map(startEffect => startEffect(store, context)));
    }

    startEffects(CORE_EFFECTS);
    if (selectHasProfile(store.getState())) {
        startEffects(FEATURE_EFFECTS);
    }
    unsubscribes.push(
        subscribeToCondition(store, selectHasProfile, () => {
            startEffects(FEATURE_EFFECTS);
            onProfileLoaded();
        }),
    );

    return {
        userId: context.userId,
        store,
        stop() {
            unsubscribes.forEach(unsubscribe => unsubscribe());
            store.dispatch(api.util.resetApiState());
        },
    };
}

/** Removes the state and the files that the phone holds for the user. */
export function eraseUserData(context: SessionContext): void {
    deleteStoredState(context.storage, context.userId);
    deletePhotoFiles(context);
}
