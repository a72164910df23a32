import {extendTimer, pauseTimer} from '../../../src/entities/timer';
import {playTimerSoundSample} from '../../../src/store/timers/timerAlarm';
import {removeTimer, saveTimer, updateTimer} from '../../../src/store/timers/timerThunks';
import {installFakeClock} from '../../support/clock';
import {createPhone} from '../../support/phone';
import {buildCustomTimer} from '../../support/timerBuilders';
import {startTimerSession} from '../../support/timerSession';

let phone;
let session;

async function startEggTimer() {
    session = await startTimerSession(phone);
    await session.dispatch(saveTimer(buildCustomTimer('Eggs', 90)));
}

function listStates(resourceName) {
    return phone[resourceName].setEnabled.mock.calls.flat();
}

beforeEach(() => {
    installFakeClock(0);
    phone = createPhone();
});

describe.each(['timerSound', 'vibration', 'keepAwake'])('once a timer has ended in the open app, %s', resourceName => {
    beforeEach(async () => {
        await startEggTimer();
        await session.advanceClock(90_000);
    });

    test('stays enabled while nobody answers', async () => {
        await session.advanceClock(600_000);

        expect(listStates(resourceName)).toEqual([true]);
    });

    test('stays enabled when only one of two ended timers is dismissed', async () => {
        await session.dispatch(saveTimer(buildCustomTimer('Toast', 5)));
        await session.advanceClock(5000);

        await session.dispatch(removeTimer(session.getTimers()[0]));

        expect(listStates(resourceName)).toEqual([true]);
    });

    test.each([
        ['Dismiss', () => session.dispatch(removeTimer(session.getTimers()[0]))],
        ['+1 min', () => session.dispatch(updateTimer('Eggs', extendTimer))],
        ['a move to the background', () => session.setForeground(false)],
        ['the end of the session', () => session.kill()],
    ])('is disabled by %s', async (_description, performAction) => {
        await performAction();

        expect(listStates(resourceName)).toEqual([true, false]);
    });
});

test.each([
    [60, [true]],
    [240, []],
])('on a return %i s after the end of a timer, the states of the sound are %j', async (elapsedSeconds, expected) => {
    await startEggTimer();
    await session.setForeground(false);
    jest.setSystemTime((90 + elapsedSeconds) * 1000);

    await session.setForeground(true);

    expect(listStates('timerSound')).toEqual(expected);
});

test('a running timer lets the display sleep while its alert is permitted', async () => {
    await startEggTimer();

    expect(listStates('keepAwake')).toEqual([]);
});

describe.each([
    ['notifications refused', () => (phone.permissions.statuses.notifications = 'blocked')],
    ['the timer channel blocked', () => phone.pushService.isTimerChannelBlocked.mockResolvedValue(true)],
])('with %s, a timer', (_description, blockAlerts) => {
    beforeEach(async () => {
        blockAlerts();
        await startEggTimer();
    });

    test('plays its sound at its end', async () => {
        await session.advanceClock(90_000);

        expect(listStates('timerSound')).toEqual([true]);
    });

    test('keeps the display on until it is paused', async () => {
        await session.dispatch(updateTimer('Eggs', pauseTimer));

        expect(listStates('keepAwake')).toEqual([true, false]);
    });
});

describe('playTimerSoundSample', () => {
    beforeEach(startEggTimer);

    test('plays once for 2 s after a double tap', async () => {
        await session.dispatch(playTimerSoundSample(), playTimerSoundSample());

        await session.advanceClock(2000);

        expect(listStates('timerSound')).toEqual([true, false]);
    });

    test('stops in the background', async () => {
        await session.dispatch(playTimerSoundSample());

        phone.appLifecycle.setForeground(false);

        expect(listStates('timerSound')).toEqual([true, false]);
    });

    test('does not silence a timer that ends while it plays', async () => {
        await session.advanceClock(89_000);
        await session.dispatch(playTimerSoundSample());

        await session.advanceClock(2000);

        expect(listStates('timerSound')).toEqual([true]);
    });
});
