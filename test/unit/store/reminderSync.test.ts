import {setImmediate} from 'node:timers/promises';
import {Settings} from 'luxon';
import {combineUnsubscribes} from '../../../src/platform/subscription';
import {startNotificationSync} from '../../../src/store/alerts/notificationSync';
import {startCalendarSync} from '../../../src/store/calendar/calendarSync';
import {connectionChanged} from '../../../src/store/connection/connectionSlice';
import {cookReceived} from '../../../src/store/cooks/cooksSlice';
import {createStore} from '../../../src/store/createStore';
import {notificationPrefsReceived} from '../../../src/store/notifications/notificationsSlice';
import {startReminderSync} from '../../../src/store/notifications/reminderSync';
import {startPersistence} from '../../../src/store/persistence';
import {profileReceived} from '../../../src/store/user/userSlice';
import {writeEnqueued} from '../../../src/store/writeQueue/writeQueueSlice';
import {
    buildChallenge,
    buildCompletedCook,
    buildCook,
    buildNotificationPrefs,
    buildProfile,
} from '../../support/builders';
import {registerCleanup} from '../../support/cleanup';
import {installFakeClock} from '../../support/clock';
import {buildChallengeListAction} from '../../support/cooking';
import {createPhone} from '../../support/phone';

const FRIDAY_ID = 'friday_reminder_2027-01-02';
const SATURDAY_ID = 'saturday_drop_2027-01-09';

let context;
let store;
let stopSession;

async function dispatchActions(...actions) {
    actions.forEach(action => store.dispatch(action));
    await setImmediate();
}

async function startSession(zone, actions = []) {
    Settings.defaultZone = zone;
    store = createStore(context);
    const stopPersistence = startPersistence(store, context);
    await dispatchActions(...actions);
    stopSession = combineUnsubscribes(
        stopPersistence,
        startNotificationSync(store, context),
        startCalendarSync(store),
        startReminderSync(store),
    );
    registerCleanup(stopSession);
    await setImmediate();
}

function startFirstSession(zone = 'utc', upcomingWeekDates = ['2027-01-09']) {
    return startSession(zone, [
        profileReceived(buildProfile()),
        notificationPrefsReceived(buildNotificationPrefs()),
        buildChallengeListAction([buildChallenge()], {upcomingWeekDates}),
    ]);
}

function returnToForeground(zone) {
    Settings.defaultZone = zone;
    return dispatchActions(connectionChanged({isForeground: false}), connectionChanged({isForeground: true}));
}

/** Closes the app, and returns the id and UTC time of each alert that the system has shown by `time`. */
function listDeliveries(time = '2027-01-11') {
    stopSession();
    jest.setSystemTime(new Date(time));
    return context.pushService
        .getDeliveries()
        .map(({id, deliveryTimeMs}) => [id, new Date(deliveryTimeMs).toISOString().slice(0, 16)]);
}

beforeEach(() => {
    installFakeClock('2027-01-05T12:00Z');
    context = {...createPhone(), userId: 'user-1'};
});

afterEach(() => {
    Settings.defaultZone = 'system';
});

test.each([
    ['Pacific/Auckland', '2027-01-08T05:00', '2027-01-08T19:00'],
    ['Asia/Kathmandu', '2027-01-08T12:15', '2027-01-09T02:15'],
    ['America/Los_Angeles', '2027-01-09T02:00', '2027-01-09T16:00'],
])('startReminderSync in %s alerts a closed app at %s and %s UTC', async (zone, fridayTime, saturdayTime) => {
    await startFirstSession(zone);

    expect(listDeliveries()).toEqual([
        [FRIDAY_ID, fridayTime],
        [SATURDAY_ID, saturdayTime],
    ]);
});

test('startReminderSync keeps 08:00 and 18:00 across the clock change in Los Angeles', async () => {
    jest.setSystemTime(new Date('2027-03-10T12:00Z'));

    await startFirstSession('America/Los_Angeles', ['2027-03-13', '2027-03-20']);

    expect(listDeliveries('2027-03-22')).toEqual([
        ['friday_reminder_2027-03-06', '2027-03-13T02:00'],
        ['saturday_drop_2027-03-13', '2027-03-13T16:00'],
        ['friday_reminder_2027-03-13', '2027-03-20T01:00'],
        ['saturday_drop_2027-03-20', '2027-03-20T15:00'],
    ]);
});

test('startReminderSync moves both alerts to the zone that it finds on foreground', async () => {
    await startFirstSession('America/Los_Angeles');

    await returnToForeground('Asia/Kathmandu');

    expect(listDeliveries()).toEqual([
        [FRIDAY_ID, '2027-01-08T12:15'],
        [SATURDAY_ID, '2027-01-09T02:15'],
    ]);
});

test('startReminderSync repeats no alert at a launch in Los Angeles after both fired in Auckland', async () => {
    await startFirstSession('Pacific/Auckland');
    stopSession();
    jest.setSystemTime(new Date('2027-01-08T22:00Z'));

    await startSession('America/Los_Angeles');

    expect(listDeliveries()).toEqual([
        [FRIDAY_ID, '2027-01-08T05:00'],
        [SATURDAY_ID, '2027-01-08T19:00'],
    ]);
});

test('startReminderSync cancels the Friday alert once a cook counts the week', async () => {
    await startFirstSession();

    await dispatchActions(cookReceived(buildCompletedCook()));

    expect(listDeliveries()).toEqual([[SATURDAY_ID, '2027-01-09T08:00']]);
});

describe('a Friday alert that has fired', () => {
    function listDisplayedIds() {
        return context.pushService.getDisplayed().map(({id}) => id);
    }

    beforeEach(async () => {
        await startFirstSession();
        jest.setSystemTime(new Date('2027-01-08T19:00Z'));
        await returnToForeground('utc');
    });

    test('stays while its week is uncounted', () => {
        expect(listDisplayedIds()).toEqual([FRIDAY_ID]);
    });

    test('is removed once a cook counts its week', async () => {
        await dispatchActions(cookReceived(buildCompletedCook()));

        expect(listDisplayedIds()).toEqual([]);
    });

    test('is removed once its week is over', async () => {
        jest.setSystemTime(new Date('2027-01-09T09:00Z'));

        await returnToForeground('utc');

        expect(listDisplayedIds()).toEqual([SATURDAY_ID]);
    });
});

test('startReminderSync cancels the Saturday alert when its challenge is withdrawn', async () => {
    await startFirstSession();

    await dispatchActions(buildChallengeListAction([buildChallenge()]));

    expect(listDeliveries()).toEqual([[FRIDAY_ID, '2027-01-08T18:00']]);
});

test.each([
    ['saturday_drop', [FRIDAY_ID, '2027-01-08T18:00']],
    ['friday_reminder', [SATURDAY_ID, '2027-01-09T08:00']],
])('startReminderSync cancels %s while the write that turns it off is queued', async (toggle, expectedDelivery) => {
    await startFirstSession();

    await dispatchActions(writeEnqueued({kind: 'notification_prefs', changes: {[toggle]: false}}));

    expect(listDeliveries()).toEqual([expectedDelivery]);
});

test('startReminderSync schedules nothing again when a cook moves to another step', async () => {
    await startFirstSession();
    const scheduleNotification = jest.spyOn(context.pushService, 'scheduleNotification');

    await dispatchActions(cookReceived(buildCook({current_step: 1})));

    expect(scheduleNotification).not.toHaveBeenCalled();
});
