import {pauseTimer, resumeTimer} from '../../../src/entities/timer';
import {cookTimersRemoved} from '../../../src/store/timers/timersSlice';
import {removeTimer, saveTimer, updateTimer} from '../../../src/store/timers/timerThunks';
import {installFakeClock} from '../../support/clock';
import {createPhone} from '../../support/phone';
import {buildCustomTimer, buildRunningTimer} from '../../support/timerBuilders';
import {startTimerSession} from '../../support/timerSession';

let phone;
let pushService;
let session;

function getAlertTimes() {
    return pushService.getDeliveries('timer_alerts').map(alert => alert.deliveryTimeMs);
}

function getScheduledTimes() {
    return pushService.getScheduled().map(alert => alert.firesAtMs);
}

function getTitles(notifications) {
    return notifications.map(notification => notification.title);
}

beforeEach(async () => {
    installFakeClock(0);
    phone = createPhone();
    pushService = phone.pushService;
    session = await startTimerSession(phone);
});

describe('a 90 s timer', () => {
    const ALERT_TIMES = [90_000, 120_000, 150_000, 270_000];

    beforeEach(() => session.dispatch(saveTimer(buildCustomTimer('Eggs', 90))));

    test('alerts at its end, and again 30 s, 1 min and 3 min later, with the app killed', async () => {
        session.kill();

        await session.advanceClock(3_600_000);

        expect(getAlertTimes()).toEqual(ALERT_TIMES);
    });

    test('has no alert scheduled twice after a relaunch at 50 s', async () => {
        await session.relaunch(50_000);

        expect(getScheduledTimes()).toEqual(ALERT_TIMES);
    });

    test('is scheduled again at launch when the system has lost its alerts', async () => {
        await pushService.unregister();

        await session.relaunch(50_000);

        expect(getScheduledTimes()).toEqual(ALERT_TIMES);
    });

    test('raises no further alert at a launch 4 minutes after its end', async () => {
        await session.relaunch(330_000);

        expect(getAlertTimes()).toEqual(ALERT_TIMES);
    });

    test('alerts only 60 s after the resume when it is paused at 30 s for 10 minutes', async () => {
        await session.setForeground(false);
        await session.advanceClock(30_000);
        await session.dispatch(updateTimer('Eggs', pauseTimer));
        await session.advanceClock(600_000);
        await session.dispatch(updateTimer('Eggs', resumeTimer));
        await session.advanceClock(60_000);

        expect(getAlertTimes()).toEqual([690_000]);
    });

    test('keeps its alerts when the timers of another cook are removed', async () => {
        await session.dispatch(saveTimer(buildRunningTimer({cook_id: 'cook-2', duration_seconds: 10})));

        await session.dispatch(cookTimersRemoved('cook-2'));

        expect(getScheduledTimes()).toEqual(ALERT_TIMES);
    });

    test('follows a change to the 12-hour clock in its countdown', async () => {
        await session.setForeground(false);
        phone.clockSettings.uses24HourClock.mockReturnValue(false);

        await session.setForeground(true);

        expect(pushService.getDisplayed('timer_countdowns')[0].body).toMatch(/^Ends at \d+:\d\d [ap]m$/);
    });

    describe('1 s before its end in the open app', () => {
        beforeEach(() => session.advanceClock(89_000));

        test('raises no system alert while the app stays open', async () => {
            for (let elapsedSeconds = 0; elapsedSeconds < 200; elapsedSeconds++) {
                await session.advanceClock(1000);
            }

            expect(getAlertTimes()).toEqual([]);
        });

        test('alerts at its end when the phone is locked', async () => {
            await session.setForeground(false);

            await session.advanceClock(1000);

            expect(getAlertTimes()).toEqual([90_000]);
        });

        test('still repeats when the app is killed', () => {
            session.kill();

            expect(getScheduledTimes()).toEqual([120_000, 150_000, 270_000]);
        });
    });

    test('has no alert or repeat left after Reset', async () => {
        await session.dispatch(removeTimer(session.getTimers()[0]));

        expect(await pushService.listNotifications()).toEqual([]);
    });

    test("silences the system's alert when the app opens and plays its own sound", async () => {
        await session.setForeground(false);
        await session.advanceClock(100_000);

        await session.setForeground(true);

        expect(pushService.getDisplayed()).toEqual([]);
    });

    test('survives the dismissal of its countdown', async () => {
        await pushService.emitResponse('dismiss', pushService.getDisplayed('timer_countdowns')[0]);

        expect(session.getTimers()).toMatchObject([{status: 'running'}]);
    });

    describe.each([
        ['first alert', 0],
        ['first repeat', 1],
    ])('that has rung twice in the background, and is answered on its %s', (_name, alertIndex) => {
        let alert;

        beforeEach(async () => {
            await session.setForeground(false);
            await session.advanceClock(130_000);
            alert = pushService.getDisplayed('timer_alerts')[alertIndex];
        });

        test('has no alert or repeat left after Dismiss', async () => {
            await pushService.emitResponse('dismiss', alert);

            expect(await pushService.listNotifications()).toEqual([]);
        });

        test('is removed by Dismiss on its alert', async () => {
            await pushService.emitResponse('dismiss', alert);

            expect(session.getTimers()).toEqual([]);
        });

        test('is rescheduled by +1 min before the background task ends', async () => {
            await pushService.emitResponse('extend', alert);
            session.kill();

            expect(getScheduledTimes()).toEqual([190_000, 220_000, 250_000, 370_000]);
        });

        test('gains one minute when +1 min is reported twice', async () => {
            await pushService.emitResponse('extend', alert);
            await pushService.emitResponse('extend', alert);

            expect(session.getTimers()).toMatchObject([{ends_at_ms: 190_000}]);
        });
    });
});

test('a 12-hour timer alerts on time across a reboot', async () => {
    await session.dispatch(saveTimer(buildCustomTimer('Rise', 43_200)));

    const rebootedSession = await session.relaunch(3_600_000);
    await rebootedSession.relaunch(39_600_000);

    expect(getAlertTimes()).toEqual([43_200_000]);
});

test('two timers that end in the same second raise two labelled alerts', async () => {
    await session.dispatch(saveTimer(buildCustomTimer('Eggs')), saveTimer(buildCustomTimer('Toast')));
    await session.setForeground(false);

    await session.advanceClock(90_000);

    expect(getTitles(pushService.getDisplayed())).toEqual(["Time's up: Eggs", "Time's up: Toast"]);
});

describe('with a 20-minute timer and then a 5-minute timer, the lock screen', () => {
    beforeEach(async () => {
        await session.dispatch(saveTimer(buildCustomTimer('Rice', 1200)));
        await session.dispatch(saveTimer(buildCustomTimer('Eggs', 300)));
        session.kill();
    });

    test('counts down both', () => {
        expect(pushService.getDisplayed().map(countdown => countdown.countdownEndsAtMs)).toEqual([1_200_000, 300_000]);
    });

    test('still counts down the 20 minutes after the 5 have ended', async () => {
        await session.advanceClock(300_000);

        expect(getTitles(pushService.getDisplayed('timer_countdowns'))).toEqual(['Rice']);
    });
});

describe('without exact alarms, an alert', () => {
    beforeEach(async () => {
        pushService.hasExactAlarms = false;
        await session.dispatch(saveTimer(buildRunningTimer()));
    });

    test('is scheduled inexactly', () => {
        expect(pushService.getScheduled()[0].isExact).toBe(false);
    });

    test('is rescheduled exactly once the setting is granted', async () => {
        await session.setForeground(false);
        pushService.hasExactAlarms = true;
        await session.setForeground(true);

        expect(pushService.getScheduled()[0].isExact).toBe(true);
    });
});
