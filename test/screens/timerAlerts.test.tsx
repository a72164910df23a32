import {act} from '@testing-library/react-native';
import {installFakeClock} from '../support/clock';
import {createPhone} from '../support/phone';
import {flushUpdates, getScreen, pressBarButton, pressButton} from '../support/screen';
import {buildRunningTimer} from '../support/timerBuilders';
import {advanceSeconds, launchWithTimers, lockPhone} from '../support/timerScreens';

let phone;

function launchWithFryTimer() {
    const timer = buildRunningTimer({
        id: 'cook-1/fry',
        step_id: 'fry',
        step_index: 1,
        label: 'Fry',
        duration_seconds: 5,
    });
    return launchWithTimers([timer], phone);
}

beforeEach(() => {
    installFakeClock('2027-01-08T21:00:00');
    phone = createPhone();
});

test('the banner reads "Ended 4 min ago" on a return 4 minutes after the end', async () => {
    await launchWithFryTimer();

    await lockPhone(phone, 245);

    expect(getScreen().getByText('Ended 4 min ago')).toBeOnTheScreen();
});

test("a tap on the system's alert opens the timer's step", async () => {
    await launchWithFryTimer();
    await lockPhone(phone, 5);

    await act(() => phone.pushService.emitResponse('open', phone.pushService.getDeliveries('timer_alerts')[0]));
    await flushUpdates();

    expect(getScreen().getByText('Fry until blistered.')).toBeOnTheScreen();
});

test("a timer's end time follows a change to the 12-hour clock", async () => {
    await launchWithTimers([buildRunningTimer()], phone);
    await pressButton('Resume cooking');

    phone.clockSettings.uses24HourClock.mockReturnValue(false);
    await lockPhone(phone, 1);

    expect(getScreen().getByText('Ends at 9:01 pm')).toBeOnTheScreen();
});

test("signing out removes a timer's notifications", async () => {
    await launchWithFryTimer();
    await pressBarButton('Profile tab');
    await pressBarButton('Settings');

    await pressButton('Sign out');

    expect(await phone.pushService.listNotifications()).toEqual([]);
});

test('Cook Mode links to the exact alarm setting while it is denied', async () => {
    phone.pushService.hasExactAlarms = false;
    await launchWithFryTimer();
    await pressButton('Resume cooking');

    await pressButton(/timers may ring late/);

    expect(phone.pushService.openExactAlarmSettings).toHaveBeenCalledTimes(1);
});

describe('with the notification permission denied', () => {
    beforeEach(async () => {
        phone.permissions.statuses.notifications = 'blocked';
        await launchWithFryTimer();
    });

    test('Cook Mode links to the system settings', async () => {
        await pressButton('Resume cooking');

        await pressButton(/Notifications are off/);

        expect(phone.permissions.openSettings).toHaveBeenCalledTimes(1);
    });

    test('the display stays on after leaving Cook Mode', async () => {
        await pressButton('Resume cooking');

        await pressBarButton('Back');

        expect(getScreen().getByRole('button', {name: 'Resume cooking'})).toBeOnTheScreen();
        expect(phone.keepAwake.setEnabled.mock.calls).toEqual([[true]]);
    });

    describe('a timer that ends on another tab', () => {
        beforeEach(async () => {
            await pressBarButton('Feed tab');
            await advanceSeconds(5);
        });

        test('shows the banner', () => {
            expect(getScreen().getByText("Time's up: Fry")).toBeOnTheScreen();
        });

        test('vibrates', () => {
            expect(phone.vibration.setEnabled).toHaveBeenLastCalledWith(true);
        });

        test('stops vibrating after Dismiss', async () => {
            await pressButton('Dismiss Fry alert');

            expect(phone.vibration.setEnabled).toHaveBeenLastCalledWith(false);
        });

        test('runs for another minute after +1 min', async () => {
            await pressButton('+1 min on Fry alert');

            expect(getScreen().getByRole('button', {name: 'Fry 1:00 left'})).toBeOnTheScreen();
        });
    });
});

test('a running timer offers the settings of a blocked "Timer alerts" channel', async () => {
    phone.pushService.isTimerChannelBlocked.mockResolvedValue(true);
    await launchWithTimers([buildRunningTimer()], phone);
    await pressButton('Resume cooking');

    await pressButton('Turn on');

    expect(phone.pushService.openTimerChannelSettings).toHaveBeenCalledTimes(1);
});
