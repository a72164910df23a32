import {type ExpectedNotification} from './notificationSource';

/** Android holds 50 pending triggers, and iOS 64. */
export const MAX_PENDING_NOTIFICATIONS = 50;

/** A lower rank is scheduled first and dropped last. */
function getRank({channel, isRepeat}: ExpectedNotification): number {
    if (isRepeat) {
        return 2;
    }
    return channel === 'timer_alerts' ? 0 : 1;
}

function compareNotifications(first: ExpectedNotification, second: ExpectedNotification): number {
    return getRank(first) - getRank(second) || (first.firesAtMs ?? 0) - (second.firesAtMs ?? 0);
}

/**
 * Returns the timers' first alerts, then the reminders, then the repeats, each earliest first. Those that would be
 * pending beyond `MAX_PENDING_NOTIFICATIONS` are omitted.
 */
export function applyNotificationBudget(notifications: ExpectedNotification[], nowMs: number): ExpectedNotification[] {
    const sortedNotifications = [...notifications].sort(compareNotifications);
    const droppedNotifications = sortedNotifications
        .filter(({firesAtMs}) => firesAtMs !== null && firesAtMs > nowMs)
        .slice(MAX_PENDING_NOTIFICATIONS);
    return sortedNotifications.filter(notification => !droppedNotifications.includes(notification));
}
