import {createEmitter} from '../../src/platform/subscription';

/**
 * The system's notification service, which outlasts the app's process. It sets no timeouts: a scheduled notification
 * counts as delivered once `Date.now()` has reached its time.
 */
export class FakePushService {
    token = 'push-token-1';
    isRegistered = false;
    isMutedBySilentMode = false;
    hasExactAlarms = true;
    /** The time by which an inexact alarm fires late. */
    inexactDelayMs = 60_000;

    #permissions;
    #scheduled = new Map();
    #displayed = new Map();
    #deliveries = [];
    #messages = createEmitter();
    #responseListeners = new Set();
    #launchNotification = null;

    constructor(permissions) {
        this.#permissions = permissions;
    }

    register = async () => {
        this.isRegistered = true;
        return this.token;
    };

    unregister = async () => {
        this.isRegistered = false;
        this.#deliverDueNotifications();
        this.#scheduled.clear();
        this.#displayed.clear();
    };

    onMessage = this.#messages.subscribe;
    emitMessage = this.#messages.emit;

    scheduleNotification = async notification => {
        this.#deliverDueNotifications();
        const {id, firesAtMs} = notification;
        if (firesAtMs === null || firesAtMs <= Date.now()) {
            this.#deliverNotification({...notification, deliveryTimeMs: Date.now()});
            return;
        }
        const isExact = this.hasExactAlarms;
        const deliveryTimeMs = firesAtMs + (isExact ? 0 : this.inexactDelayMs);
        this.#scheduled.set(id, {...notification, isExact, deliveryTimeMs});
    };

    cancelNotification = async id => {
        this.#deliverDueNotifications();
        this.#scheduled.delete(id);
        this.#displayed.delete(id);
    };

    listNotifications = async () => [
        ...this.getScheduled().map(notification => ({...notification, isPending: true})),
        ...this.getDisplayed().map(notification => ({...notification, isPending: false})),
    ];

    subscribeToResponses = listener => {
        this.#responseListeners.add(listener);
        queueMicrotask(() => this.#emitLaunchResponse());
        return () => this.#responseListeners.delete(listener);
    };

    canScheduleExactAlarms = async () => this.hasExactAlarms;
    openExactAlarmSettings = jest.fn(async () => {});

    isTimerChannelBlocked = jest.fn(async () => false);

    openTimerChannelSettings = jest.fn(async () => {});

    /** Each getter returns every channel's notifications when `channel` is undefined. */
    getScheduled(channel) {
        this.#deliverDueNotifications();
        return filterByChannel(this.#scheduled.values(), channel);
    }

    getDisplayed(channel) {
        this.#deliverDueNotifications();
        return filterByChannel(this.#displayed.values(), channel);
    }

    /** Returns every notification that was ever shown, each with its `deliveryTimeMs`. */
    getDeliveries(channel) {
        this.#deliverDueNotifications();
        return filterByChannel(this.#deliveries, channel);
    }

    /** Resolves when the system would end the background task that reports `action`. */
    async emitResponse(action, notification) {
        this.#displayed.delete(notification.id);
        await Promise.all([...this.#responseListeners].map(listener => listener({action, notification})));
    }

    /** Makes a tap on `notification` the cause of the next launch. As on a phone, it is reported after `startApp`. */
    setLaunchNotification(notification) {
        this.#launchNotification = notification;
    }

    #emitLaunchResponse() {
        if (this.#launchNotification !== null) {
            this.emitResponse('open', this.#launchNotification);
            this.#launchNotification = null;
        }
    }

    #deliverNotification(notification) {
        this.#scheduled.delete(notification.id);
        if (this.#permissions.statuses.notifications === 'granted') {
            this.#displayed.set(notification.id, notification);
            this.#deliveries.push(notification);
        }
    }

    #deliverDueNotifications() {
        [...this.#scheduled.values()]
            .filter(({deliveryTimeMs}) => deliveryTimeMs <= Date.now())
            .forEach(notification => this.#deliverNotification(notification));
        [...this.#displayed.values()]
            .filter(({countdownEndsAtMs}) => countdownEndsAtMs <= Date.now())
            .forEach(({id}) => this.#displayed.delete(id));
    }
}

function filterByChannel(notifications, channel) {
    return [...notifications].filter(notification => channel === undefined || notification.channel === channel);
}
