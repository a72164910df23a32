import {
    formatNotification,
    getNotificationTarget,
    isSocialNotification,
    listArrivedEntries,
    type Notification,
    TOGGLE_BY_KIND,
} from '../../entities/notification';
import {MINUTE_MS} from '../../entities/time';
import {type Unsubscribe} from '../../platform/subscription';
import {watchFirstPage} from '../../services/firestorePages';
import {buildInboxList} from '../../services/notifications';
import {type ExpectedNotification, type NotificationSource} from '../alerts/notificationSource';
import {getServerNowMs} from '../calendar/calendarSlice';
import {selectIsForeground} from '../connection/connectionSlice';
import {type RootState} from '../rootReducer';
import {type AppStore, type SessionContext} from '../types';
import {inboxReceived, selectNotificationPrefs, selectUnreadEntries} from './notificationsSlice';

/** An older entry arrived while the app was suspended or offline. It shows in Activity without an alert. */
const MAX_ALERT_AGE_MS = 5 * MINUTE_MS;

/** The server checks the toggles too, but it does not know of a change that is still queued. */
function selectAlertableEntries(state: RootState): Notification[] {
    const prefs = selectNotificationPrefs(state);
    return selectUnreadEntries(state).filter(
        entry => isSocialNotification(entry) && prefs?.[TOGGLE_BY_KIND[entry.kind]] !== false,
    );
}

function buildSocialAlert(entry: Notification, is24HourClock: boolean): ExpectedNotification {
    return {
        id: entry.id,
        channel: 'social',
        ...formatNotification(entry, is24HourClock),
        data: getNotificationTarget(entry),
        firesAtMs: null,
    };
}

/** Removes an alert when its entry is read or deleted, or its actor is blocked. */
export const socialNotificationSource: NotificationSource<Notification[]> = {
    selectInput: selectAlertableEntries,
    listExpected: (entries, _nowMs, is24HourClock) =>
        entries.map(entry => ({...buildSocialAlert(entry, is24HourClock), isRaisedBySource: true})),
};

/**
 * Stores the inbox's first page, and raises an alert for each social entry that arrives after the first snapshot,
 * unless the user is looking at its submission.
 */
export function startInboxSync(store: AppStore, context: SessionContext): Unsubscribe {
    const {clockSettings, firebase, pushService, router, userId} = context;
    let previousPage: Notification[] | null = null;

    function isSubmissionVisible(entry: Notification): boolean {
        const route = selectIsForeground(store.getState()) ? router.getVisibleScreen()?.route : undefined;
        return (
            route?.name === 'Submission/Detail' &&
            'submission_id' in entry &&
            entry.submission_id === route.submissionId
        );
    }

    function raiseAlert(entry: Notification): void {
        pushService
            .scheduleNotification({...buildSocialAlert(entry, clockSettings.uses24HourClock()), userId})
            .catch(error => console.warn(`The alert for inbox entry ${entry.id} failed`, error));
    }

    function handlePage(page: Notification[]): void {
        store.dispatch(inboxReceived(page));
        if (previousPage !== null) {
            const cutoffMs = getServerNowMs(store.getState()) - MAX_ALERT_AGE_MS;
            const recentEntries = selectAlertableEntries(store.getState()).filter(entry => entry.created_at > cutoffMs);
            listArrivedEntries(previousPage, recentEntries)
                .filter(entry => !isSubmissionVisible(entry))
                .forEach(raiseAlert);
        }
        previousPage = page;
    }

    return watchFirstPage(buildInboxList(firebase, userId), {onData: page => handlePage(page.items)});
}
