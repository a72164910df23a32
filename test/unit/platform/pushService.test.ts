import {readFileSync} from 'node:fs';
import {setImmediate} from 'node:timers/promises';
import notifee, {AlarmType, AndroidImportance, AndroidNotificationSetting, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {buildNotifeeNotification} from '../../../src/platform/native/notifeeContent';
import {createPushService} from '../../../src/platform/native/pushService';
import {installFakeClock} from '../../support/clock';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const PAYLOAD = {id: 'alert-1', channel: 'timer_alerts', userId: 'user-1', data: {timer_id: 'timer-1'}};
const ALERT = {...PAYLOAD, title: 'Eggs', body: '<b>Jo</b> & Al', firesAtMs: 90_400};
const COUNTDOWN = {...ALERT, channel: 'timer_countdowns', firesAtMs: null, countdownEndsAtMs: 90_000};

function setAlarmSetting(alarm) {
    notifee.getNotificationSettings.mockResolvedValue({android: {alarm}});
}

function buildEvent(type, actionId) {
    return {type, detail: {notification: buildNotifeeNotification(ALERT), pressAction: actionId && {id: actionId}}};
}

function emitBackgroundEvent(event) {
    return notifee.onBackgroundEvent.mock.lastCall[0](event);
}

function recordActions() {
    const actions = [];
    createPushService().subscribeToResponses(({action}) => actions.push(action));
    return actions;
}

beforeEach(() => {
    installFakeClock(10_000);
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'android');
    setAlarmSetting(AndroidNotificationSetting.ENABLED);
    notifee.getInitialNotification.mockResolvedValue(null);
});

describe('scheduleNotification', () => {
    test.each([
        ['timer_alerts', 'ENABLED', 'SET_ALARM_CLOCK'],
        ['timer_alerts', 'DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
        ['reminders', 'ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ])('on %s with exact alarms %s uses %s', async (channel, setting, expected) => {
        setAlarmSetting(AndroidNotificationSetting[setting]);

        await createPushService().scheduleNotification({...ALERT, channel});

        expect(notifee.createTriggerNotification.mock.lastCall[1].alarmManager.type).toBe(AlarmType[expected]);
    });

    test.each([
        ['android', 90_400],
        ['ios', 91_000],
    ])('on %s schedules 90400 ms for %i ms', async (platformName, expected) => {
        jest.replaceProperty(Platform, 'OS', platformName);

        await createPushService().scheduleNotification(ALERT);

        expect(notifee.createTriggerNotification.mock.lastCall[1].timestamp).toBe(expected);
    });

    test.each([
        ['android', '&lt;b&gt;Jo&lt;/b&gt; &amp; Al'],
        ['ios', '<b>Jo</b> & Al'],
    ])('on %s passes markup as %s', async (platformName, expected) => {
        jest.replaceProperty(Platform, 'OS', platformName);

        await createPushService().scheduleNotification(ALERT);

        expect(notifee.createTriggerNotification.mock.lastCall[0].body).toBe(expected);
    });

    test('uses the channel that the Android app creates with the alarm volume, at high importance', async () => {
        const kotlinSource = readFileSync('android/app/src/main/java/app/sauteday/TimerAlertChannel.kt', 'utf8');
        const [, id] = kotlinSource.match(/val CHANNEL_ID = "(.+)"/);

        await createPushService().scheduleNotification(ALERT);

        expect(notifee.createChannel.mock.lastCall).toMatchObject([{id, importance: AndroidImportance.HIGH}]);
    });

    test('makes an alert keep ringing, in the foreground too', async () => {
        await createPushService().scheduleNotification(ALERT);

        expect(notifee.createTriggerNotification.mock.lastCall[0]).toMatchObject({
            android: {channelId: 'timer_alerts_v2', loopSound: true},
            ios: {sound: 'timer_alarm.wav', foregroundPresentationOptions: {sound: true}},
        });
    });

    test.each([null, 5000, 11_999])('at 10000 ms displays a notification with firesAtMs %s', async firesAtMs => {
        await createPushService().scheduleNotification({...ALERT, firesAtMs});

        expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
    });

    test('cancels the trigger of a notification that it displays', async () => {
        await createPushService().scheduleNotification({...ALERT, firesAtMs: 10_000});

        expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('alert-1');
    });

    test('shows a countdown as a chronometer that sorts by its end and times out there', async () => {
        await createPushService().scheduleNotification(COUNTDOWN);

        expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
            showChronometer: true,
            chronometerDirection: 'down',
            timestamp: 90_000,
            sortKey: '90000',
            timeoutAfter: 80_000,
        });
    });

    test('shows no countdown on iOS', async () => {
        jest.replaceProperty(Platform, 'OS', 'ios');

        await createPushService().scheduleNotification(COUNTDOWN);

        expect(notifee.displayNotification).not.toHaveBeenCalled();
    });
});

test('unregister cancels after a scheduling call that is in progress', async () => {
    const callNames = [];
    notifee.createTriggerNotification.mockImplementationOnce(async () => callNames.push('create'));
    notifee.cancelAllNotifications.mockImplementationOnce(async () => callNames.push('cancel'));
    const pushService = createPushService();

    await Promise.all([pushService.scheduleNotification(ALERT), pushService.unregister()]);

    expect(callNames).toEqual(['create', 'cancel']);
});

describe('listNotifications', () => {
    const notification = buildNotifeeNotification(ALERT);

    test.each([
        ['a pending trigger', [{notification}], [], [{...PAYLOAD, isPending: true}]],
        [
            'a trigger that has just fired as displayed',
            [{notification}],
            [{id: 'alert-1', notification}],
            [{...PAYLOAD, isPending: false}],
        ],
        ["nothing for the system's group summary", [], [{id: '0', notification: {id: '0'}}], []],
    ])('reports %s', async (_description, scheduled, displayed, expected) => {
        notifee.getTriggerNotifications.mockResolvedValue(scheduled);
        notifee.getDisplayedNotifications.mockResolvedValue(displayed);

        expect(await createPushService().listNotifications()).toEqual(expected);
    });
});

describe('subscribeToResponses', () => {
    test.each([
        ['PRESS', 'default', ['open']],
        ['ACTION_PRESS', 'extend', ['extend']],
        ['ACTION_PRESS', 'dismiss', ['dismiss']],
        ['DISMISSED', undefined, []],
        ['DELIVERED', undefined, []],
    ])('reports a foreground %s event with action id %s as %j', async (typeName, actionId, expected) => {
        const actions = recordActions();

        await notifee.onForegroundEvent.mock.lastCall[0](buildEvent(EventType[typeName], actionId));

        expect(actions).toEqual(expected);
    });

    test.each([
        ['default', ['open']],
        ['extend', []],
        [undefined, []],
    ])('reports an initial notification with action id %s as %j', async (actionId, expected) => {
        notifee.getInitialNotification.mockResolvedValue(buildEvent(EventType.PRESS, actionId).detail);

        const actions = recordActions();
        await setImmediate();

        expect(actions).toEqual(expected);
    });

    test.each([
        [1000, ['open']],
        [6000, ['open', 'open']],
    ])('reports two taps %i ms apart as %j', async (intervalMs, expected) => {
        const actions = recordActions();

        await emitBackgroundEvent(buildEvent(EventType.PRESS, 'default'));
        jest.advanceTimersByTime(intervalMs);
        await emitBackgroundEvent(buildEvent(EventType.PRESS, 'default'));

        expect(actions).toEqual(expected);
    });

    test('keeps the background task alive until the listener has finished', async () => {
        let hasFinished = false;
        createPushService().subscribeToResponses(async () => {
            await setImmediate();
            hasFinished = true;
        });

        await emitBackgroundEvent(buildEvent(EventType.ACTION_PRESS, 'extend'));

        expect(hasFinished).toBe(true);
    });
});

test('onMessage reports a delivered notification', async () => {
    const listener = jest.fn();
    createPushService().onMessage(listener);

    await emitBackgroundEvent(buildEvent(EventType.DELIVERED));

    expect(listener.mock.calls).toEqual([[PAYLOAD]]);
});
