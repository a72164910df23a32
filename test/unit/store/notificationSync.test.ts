import {pauseTimer} from '../../../src/entities/timer';
import {saveTimer, updateTimer} from '../../../src/store/timers/timerThunks';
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
    return pushService.getScheduled().map(notification => notification.data.timer_id);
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
    failNextCall('scheduleNotification');

    await session.dispatch(saveTimer(buildCustomTimer('Eggs')), saveTimer(buildCustomTimer('Toast')));

    expect(getScheduledTimerIds()).toEqual(['Toast']);
});

test('a failed scheduling call is retried after 5 s', async () => {
    failNextCall('scheduleNotification');
    await session.dispatch(saveTimer(buildCustomTimer('Eggs')));

    await session.advanceClock(5000);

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

test("the user's notification on another channel is kept", async () => {
    await pushService.scheduleNotification(REMINDER);

    await session.relaunch();

    expect(pushService.getScheduled()).toMatchObject([{id: 'reminder-1'}]);
});

test("another user's notifications are removed from every channel", async () => {
    await pushService.scheduleNotification(REMINDER);
    await session.dispatch(saveTimer(buildCustomTimer('Eggs')));
    session.kill();

    await startTimerSession(phone, 'user-2');

    expect(await pushService.listNotifications()).toEqual([]);
});
