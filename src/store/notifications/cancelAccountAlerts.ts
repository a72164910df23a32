import {type NotificationChannel, type PushService} from '../../platform/pushService';

const ACCOUNT_CHANNELS: NotificationChannel[] = ['reminders', 'social'];

/**
 * Removes the reminders and social alerts, and keeps the timers'. For a session that Firebase Auth has ended: its
 * account may have been deleted from another phone, and if not, its next session schedules the reminders again.
 */
export async function cancelAccountAlerts(pushService: PushService): Promise<void> {
    const notifications = await pushService.listNotifications();
    const accountAlerts = notifications.filter(({channel}) => ACCOUNT_CHANNELS.includes(channel));
    await Promise.all(accountAlerts.map(({id}) => pushService.cancelNotification(id)));
}
