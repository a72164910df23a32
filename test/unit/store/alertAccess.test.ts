import {saveTimer} from '../../../src/store/timers/timerThunks';
import {installFakeClock} from '../../support/clock';
import {createPhone} from '../../support/phone';
import {buildCustomTimer} from '../../support/timerBuilders';
import {startTimerSession} from '../../support/timerSession';

let phone;

async function startFirstTimer() {
    const session = await startTimerSession(phone);
    await session.dispatch(saveTimer(buildCustomTimer('Eggs')));
    return session;
}

beforeEach(() => {
    installFakeClock(0);
    phone = createPhone();
});

describe('while the notification permission is requestable', () => {
    beforeEach(() => {
        phone.permissions.statuses.notifications = 'requestable';
    });

    test('the first timer runs before the offer is answered', async () => {
        phone.dialogs.requestConfirmation.mockReturnValue(new Promise(() => {}));

        const session = await startFirstTimer();

        expect(session.getTimers()).toMatchObject([{status: 'running', ends_at_ms: 90_000}]);
    });

    test('granting it shows the countdown of the first timer', async () => {
        await startFirstTimer();

        expect(phone.pushService.getDisplayed()).toMatchObject([{title: 'Eggs'}]);
    });

    test("declining the offer does not use up the system's prompt", async () => {
        phone.dialogs.requestConfirmation.mockResolvedValue(false);

        await startFirstTimer();

        expect(phone.permissions.requestPermission).not.toHaveBeenCalled();
    });

    test('a declined offer is not repeated after a relaunch', async () => {
        phone.dialogs.requestConfirmation.mockResolvedValue(false);
        const session = await (await startFirstTimer()).relaunch();

        await session.dispatch(saveTimer(buildCustomTimer('Toast')));

        expect(phone.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
    });
});

test.each(['granted', 'blocked'])('the first timer offers nothing when the permission is %s', async status => {
    phone.permissions.statuses.notifications = status;

    await startFirstTimer();

    expect(phone.dialogs.requestConfirmation).not.toHaveBeenCalled();
});

test('the first timer offers the exact alarm setting when it is denied', async () => {
    phone.pushService.hasExactAlarms = false;

    await startFirstTimer();

    expect(phone.pushService.openExactAlarmSettings).toHaveBeenCalledTimes(1);
});

test.each([
    [true, 'granted', 1],
    [true, 'blocked', 0],
    [false, 'granted', 0],
])(
    'with isMutedBySilentMode %s and the permission %s, two timers explain silent mode %i times',
    async (isMutedBySilentMode, status, expectedCount) => {
        phone.pushService.isMutedBySilentMode = isMutedBySilentMode;
        phone.permissions.statuses.notifications = status;
        const session = await (await startFirstTimer()).relaunch();

        await session.dispatch(saveTimer(buildCustomTimer('Toast')));

        expect(phone.dialogs.showMessage).toHaveBeenCalledTimes(expectedCount);
    },
);
