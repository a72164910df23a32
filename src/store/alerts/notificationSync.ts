import {type ListedNotification, type LocalNotification, type NotificationChannel} from '../../platform/pushService';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {createTaskQueue} from '../../platform/taskQueue';
import {selectIsForeground} from '../connection/connectionSlice';
import {subscribeToCondition, subscribeToState} from '../observers';
import {type RootState} from '../rootReducer';
import {type AppStore, type SessionContext} from '../types';
import {selectAlertAccess} from './alertAccessSlice';

export type ExpectedNotification = Omit<LocalNotification, 'userId'>;

export interface NotificationSource<Input> {
    /** A notification on these channels is cancelled unless `listExpected` returns its id. */
    channels: NotificationChannel[];
    /** A shallow change of the result starts a reconciliation. */
    selectInput(state: RootState): Input;
    /** An entry whose `firesAtMs` has passed stays displayed, and is never raised again. */
    listExpected(input: Input, nowMs: number): ExpectedNotification[];
}

export interface NotificationSync {
    /** Resolves once the system has been given the current state. Never rejects. */
    reconcileNotifications(): Promise<void>;
    stop: Unsubscribe;
}

const RETRY_DELAY_MS = 5000;

/** A trigger that is due within this time is left alone: replacing it as it fires would alert twice. */
const RESCHEDULE_CUTOFF_MS = 3000;

function needsScheduling({firesAtMs}: ExpectedNotification, listed: ListedNotification | undefined): boolean {
    if (firesAtMs === null) {
        return listed === undefined;
    }
    const delayMs = firesAtMs - Date.now();
    if (delayMs <= 0) {
        return listed?.hasPendingInexactAlarm === true;
    }
    // Android still lists a trigger after a force stop or a revoked permission has removed its alarm.
    return listed === undefined || delayMs > RESCHEDULE_CUTOFF_MS;
}

/**
 * Keeps the system's notifications equal to those that `source` expects: at launch, after each change, on foreground,
 * when a permission changes, and after a failed call. It also removes every notification of another user.
 */
export function startNotificationSync<Input>(
    store: AppStore,
    {pushService, userId}: SessionContext,
    source: NotificationSource<Input>,
): NotificationSync {
    const enqueueTask = createTaskQueue();
    let queuedPass: Promise<void> | null = null;
    let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;

    /** Resolves to undefined when `call` fails, so that one failure does not cost the other notifications. */
    async function attemptCall<Result>(call: () => Promise<Result>): Promise<Result | undefined> {
        try {
            return isStopped ? undefined : await call();
        } catch (error) {
            console.warn(`A PushService call for channels ${source.channels.join(', ')} failed`, error);
            clearTimeout(retryTimeoutId);
            retryTimeoutId = setTimeout(reconcileNotifications, RETRY_DELAY_MS);
        }
    }

    async function runPass(): Promise<void> {
        queuedPass = null;
        const listedNotifications = (await attemptCall(() => pushService.listNotifications())) ?? [];
        const expectedNotifications = source.listExpected(source.selectInput(store.getState()), Date.now());

        // Scheduling comes first, so a kill in the middle of a pass leaves an extra alert rather than none.
        for (const expected of expectedNotifications) {
            const listed = listedNotifications.find(({id}) => id === expected.id);
            if (needsScheduling(expected, listed)) {
                await attemptCall(() => pushService.scheduleNotification({...expected, userId}));
            }
        }
        for (const listed of listedNotifications) {
            const isExpected = expectedNotifications.some(({id}) => id === listed.id);
            if (!isExpected && (source.channels.includes(listed.channel) || listed.userId !== userId)) {
                await attemptCall(() => pushService.cancelNotification(listed.id));
            }
        }
    }

    function reconcileNotifications(): Promise<void> {
        queuedPass ??= enqueueTask(runPass);
        return queuedPass;
    }

    reconcileNotifications();
    return {
        reconcileNotifications,
        stop: combineUnsubscribes(
            subscribeToState(store, source.selectInput, reconcileNotifications),
            subscribeToState(store, selectAlertAccess, reconcileNotifications),
            subscribeToCondition(store, selectIsForeground, reconcileNotifications),
            () => {
                isStopped = true;
                clearTimeout(retryTimeoutId);
            },
        ),
    };
}
