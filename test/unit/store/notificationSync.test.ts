import {pauseTimer} from '../../../src/entities/timer';
import {reminderScheduleUpdated} from '../../../src/store/notifications/notificationsSlice';
import {saveTimer, updateTimer} from '../../../src/store/timers/timerThunks';
import {registerCleanup} from '../../support/cleanup';
import {installFakeClock} from '../../support/clock';
import {createPhone} from '../../support/phone';
import {buildCustomTimer} from '../../support/timerBuilders';
import {startTimerSession} from '../../support/timerSession';

const REMINDER = {id: 'reminder-1', channel: 'reminders', userId: 'user-1', firesAtMs: 1_000_000, data: {}};

let phone;
let pushService;
let session;

function failNextCall(methodName) {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(pushService, methodName).mockRejectedValueOnce(new Error('injected failure'));
}

function getScheduledTimerIds() {
    const firstAlerts = pushService.getScheduled().filter(({firesAtMs}) => firesAtMs === 90_000);
    return firstAlerts.map(alert => alert.data.timer_id);
}

/** Returns a function that lets the blocked call proceed. */
function blockNextCall(methodName) {
    const callMethod = pushService[methodName];
    let unblock;
    const unblocked = new Promise(resolve => (unblock = resolve));
    jest.spyOn(pushService, methodName).mockImplementationOnce(argument => unblocked.then(() => callMethod(argument)));
    return unblock;
}

beforeEach(async () => {
    installFakeClock(0);
    phone = createPhone();
    pushService = phone.pushService;
    session = await startTimerSession(phone);
});

test('a failed scheduling call does not affect the other notifications', async () => {
    const {scheduleNotification} = pushService;
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    registerCleanup(() => warn.mockRestore());
    jest.spyOn(pushService, 'scheduleNotification').mockImplementation(notification =>
        notification.data.timer_id === 'Eggs'
            ? Promise.reject(new Error('injected failure'))
            : scheduleNotification(notification),
    );

    await session.dispatch(saveTimer(buildCustomTimer('Eggs')), saveTimer(buildCustomTimer('Toast')));

    expect(getScheduledTimerIds()).toEqual(['Toast']);
});

test('a failed scheduling call is retried after 1 s', async () => {
    failNextCall('scheduleNotification');
    await session.dispatch(saveTimer(buildCustomTimer('Eggs')));

    await session.advanceClock(1000);

    expect(getScheduledTimerIds()).toEqual(['Eggs']);
});

test('a failed listing does not delay scheduling', async () => {
    failNextCall('listNotifications');

    await session.dispatch(saveTimer(buildCustomTimer('Eggs')));

    expect(getScheduledTimerIds()).toEqual(['Eggs']);
});

test('a pause during a slow scheduling call leaves no notification', async () => {
    const unblock = blockNextCall('scheduleNotification');
    await session.dispatch(saveTimer(buildCustomTimer('Eggs')));
    await session.dispatch(updateTimer('Eggs', pauseTimer));

    unblock();
    await session.advanceClock(0);

    expect(await pushService.listNotifications()).toEqual([]);
});

test('a pass that is in progress schedules nothing once the session has stopped', async () => {
    const unblock = blockNextCall('listNotifications');
    await session.dispatch(saveTimer(buildCustomTimer('Eggs')));

    session.kill();
    unblock();
    await session.advanceClock(0);

    expect(getScheduledTimerIds()).toEqual([]);
});

test('starting a timer schedules no notification of another timer again', async () => {
    await session.dispatch(saveTimer(buildCustomTimer('Eggs')));
    const scheduleNotification = jest.spyOn(pushService, 'scheduleNotification');

    await session.dispatch(saveTimer(buildCustomTimer('Toast')));

    expect(scheduleNotification).not.toHaveBeenCalledWith(expect.objectContaining({data: {timer_id: 'Eggs'}}));
});

describe('with 33 reminders and 10 timers', () => {
    let pendingCounts;

    beforeEach(async () => {
        const content = {kind: 'friday_reminder', week_date: '2027-01-02', current_streak: 0};
        const reminders = Array.from({length: 33}, (_, index) => ({
            id: `reminder-${index}`,
            fires_at_ms: 1e9,
            content,
        }));
        const {scheduleNotification} = pushService;
        pendingCounts = [];
        pushService.scheduleNotification = async notification => {
            await scheduleNotification(notification);
            pendingCounts.push(pushService.getScheduled().length);
        };
        await session.dispatch(reminderScheduleUpdated(reminders));
        for (let hourCount = 10; hourCount > 0; hourCount--) {
            await session.dispatch(saveTimer(buildCustomTimer(`${hourCount} h`, hourCount * 3600)));
        }
    });

    test('never more than 50 notifications are pending', () => {
        expect(Math.max(...pendingCounts)).toBe(50);
    });

    test('every timer has its first alert', () => {
        const endTimes = session.getTimers().map(timer => timer.ends_at_ms);

        expect(pushService.getScheduled().filter(({firesAtMs}) => endTimes.includes(firesAtMs))).toHaveLength(10);
    });

    test('every reminder is scheduled', () => {
        expect(pushService.getScheduled('reminders')).toHaveLength(33);
    });

    test('the 7 earliest repeats are scheduled', () => {
        const repeats = pushService.getScheduled().filter(({id}) => id.includes('repeat'));

        expect(new Set(repeats.map(({firesAtMs}) => firesAtMs / 1000))).toEqual(
            new Set([3630, 3660, 3780, 7230, 7260, 7380, 10_830]),
        );
    });
});

test("another user's notifications are removed from every channel", async () => {
    await pushService.scheduleNotification(REMINDER);
    await session.dispatch(saveTimer(buildCustomTimer('Eggs')));
    session.kill();

    await startTimerSession(phone, 'user-2');

    expect(await pushService.listNotifications()).toEqual([]);
});
