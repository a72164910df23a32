import {getRetryDelayMs} from '../../entities/retry';
import {type ListedNotification, type LocalNotification} from '../../platform/pushService';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {createTaskQueue} from '../../platform/taskQueue';
import {selectIsForeground} from '../connection/connectionSlice';
import {cookTimeNotificationSource} from '../groups/cookTimeNotifications';
import {socialNotificationSource} from '../notifications/inboxSync';
import {reminderNotificationSource} from '../notifications/reminderSync';
import {isSameJson, subscribeToCondition, subscribeToState} from '../observers';
import {applyTimerResponse, timerNotificationSource} from '../timers/timerNotifications';
import {type AppStore, type SessionContext} from '../types';
import {selectAlertAccess} from './alertAccessSlice';
import {applyNotificationBudget, MAX_PENDING_NOTIFICATIONS} from './notificationBudget';
import {type ExpectedNotification, type NotificationSource} from './notificationSource';

/** A notification that none of these expects is cancelled. */
const NOTIFICATION_SOURCES: NotificationSource<unknown>[] = [
    timerNotificationSource,
    reminderNotificationSource,
    cookTimeNotificationSource,
    socialNotificationSource,
];

/** A trigger that is due within this time is left alone: replacing it as it fires would alert twice. */
const RESCHEDULE_CUTOFF_MS = 3000;

/** `isCurrent` is true when the system was last given exactly this content. */
function needsScheduling({firesAtMs}: LocalNotification, isListed: boolean, isCurrent: boolean): boolean {
    const delayMs = firesAtMs === null ? Infinity : firesAtMs - Date.now();
    return isListed ? !isCurrent && delayMs > RESCHEDULE_CUTOFF_MS : delayMs > 0;
}

function includesId(notifications: {id: string}[], id: string): boolean {
    return notifications.some(notification => notification.id === id);
}

/**
 * Keeps the system's notifications equal to those that `NOTIFICATION_SOURCES` expect: at launch, after each change, on
 * foreground, when a permission changes, and after a failed call.
 */
export function startNotificationSync(store: AppStore, context: SessionContext): Unsubscribe {
    const {clockSettings, pushService, userId} = context;
    const enqueueTask = createTaskQueue();
    const scheduledById = new Map<string, LocalNotification>();
    let queuedPass: Promise<void> | null = null;
    let nextPassTimeoutId: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;
    let isStopped = false;

    function listExpectedNotifications(): ExpectedNotification[] {
        const nowMs = Date.now();
        const is24HourClock = clockSettings.uses24HourClock();
        const notifications = NOTIFICATION_SOURCES.flatMap(source =>
            source.listExpected(source.selectInput(store.getState()), nowMs, is24HourClock),
        ).filter(({cancelsAtMs = Infinity}) => cancelsAtMs > nowMs);
        return applyNotificationBudget(notifications, nowMs);
    }

    /** Resolves to undefined when `call` fails, so that one failure does not cost the other notifications. */
    async function attemptCall<Result>(call: () => Promise<Result>): Promise<Result | undefined> {
        try {
            return isStopped ? undefined : await call();
        } catch (error) {
            console.warn('A PushService call failed', error);
            failureCount += 1;
        }
    }

    async function scheduleIfNeeded(expectedNotification: ExpectedNotification, isListed: boolean): Promise<void> {
        const {id, channel, data, title, body, firesAtMs, countdownEndsAtMs, isRaisedBySource} = expectedNotification;
        const notification = {id, channel, userId, data, title, body, firesAtMs, countdownEndsAtMs};
        const isCurrent = isSameJson(scheduledById.get(id), notification);
        if (!isRaisedBySource && needsScheduling(notification, isListed, isCurrent)) {
            await pushService.scheduleNotification(notification);
            scheduledById.set(id, notification);
        }
    }

    async function cancelNotifications(notifications: ListedNotification[]): Promise<void> {
        for (const {id} of notifications) {
            await attemptCall(() => pushService.cancelNotification(id));
        }
    }

    async function applyDifferences(
        listedNotifications: ListedNotification[],
        expectedNotifications: ExpectedNotification[],
    ): Promise<void> {
        const obsoleteNotifications = listedNotifications.filter(({id}) => !includesId(expectedNotifications, id));
        const hasSpareCapacity =
            obsoleteNotifications.length + expectedNotifications.length <= MAX_PENDING_NOTIFICATIONS;
        // A trigger outlasts the scheduling of its replacement, so a kill between the two leaves two alerts, not none.
        const deferredNotifications = obsoleteNotifications.filter(({isPending}) => isPending && hasSpareCapacity);

        await cancelNotifications(
            obsoleteNotifications.filter(notification => !deferredNotifications.includes(notification)),
        );
        for (const notification of expectedNotifications) {
            await attemptCall(() => scheduleIfNeeded(notification, includesId(listedNotifications, notification.id)));
        }
        await cancelNotifications(deferredNotifications);
    }

    function scheduleNextPass(expectedNotifications: ExpectedNotification[]): void {
        const delayMs = Math.min(
            failureCount > 0 ? getRetryDelayMs(failureCount) : Infinity,
            ...expectedNotifications.map(({cancelsAtMs = Infinity}) => cancelsAtMs - Date.now()),
        );
        if (!isStopped && delayMs !== Infinity) {
            nextPassTimeoutId = setTimeout(reconcileNotifications, delayMs);
        }
    }

    async function runPass(): Promise<void> {
        queuedPass = null;
        clearTimeout(nextPassTimeoutId);
        const earlierFailureCount = failureCount;
        const listedNotifications = (await attemptCall(() => pushService.listNotifications())) ?? [];
        const expectedNotifications = listExpectedNotifications();
        await applyDifferences(listedNotifications, expectedNotifications);
        if (failureCount === earlierFailureCount) {
            failureCount = 0;
        }
        scheduleNextPass(expectedNotifications);
    }

    /** Resolves once the system has been given the current state. */
    function reconcileNotifications(): Promise<void> {
        queuedPass ??= enqueueTask(runPass);
        return queuedPass;
    }

    /** A listing does not tell whether Android still holds a trigger's alarm, or whether that alarm is exact. */
    function rescheduleNotifications(): void {
        enqueueTask(async () => scheduledById.clear()).then(reconcileNotifications);
    }

    reconcileNotifications();
    return combineUnsubscribes(
        ...NOTIFICATION_SOURCES.map(source => subscribeToState(store, source.selectInput, reconcileNotifications)),
        subscribeToState(store, selectAlertAccess, rescheduleNotifications),
        subscribeToCondition(store, selectIsForeground, rescheduleNotifications),
        pushService.subscribeToResponses(response => {
            store.dispatch(applyTimerResponse(response));
            return reconcileNotifications();
        }),
        pushService.onMessage(({channel}) => {
            // This alert fired before it could be cancelled, and would ring over the app's own sound.
            if (channel === 'timer_alerts' && selectIsForeground(store.getState())) {
                reconcileNotifications();
            }
        }),
        () => {
            isStopped = true;
            clearTimeout(nextPassTimeoutId);
        },
    );
}
