import {AccessibilityInfo} from 'react-native';
import {saveTimer} from '../../../src/store/timers/timerThunks';
import {installFakeClock} from '../../support/clock';
import {buildCustomTimer} from '../../support/timerBuilders';
import {startTimerSession} from '../../support/timerSession';

let session;

function getStatuses() {
    return session.getTimers().map(timer => timer.status);
}

beforeEach(async () => {
    installFakeClock(0);
    AccessibilityInfo.announceForAccessibility.mockClear();
    session = await startTimerSession();
    await session.dispatch(saveTimer(buildCustomTimer('Rice', 600)), saveTimer(buildCustomTimer('Eggs', 90)));
});

test.each([
    [89_999, ['running', 'running']],
    [90_000, ['ended', 'running']],
    [600_000, ['ended', 'ended']],
])('after %i ms, a 90 s and a 600 s timer are %j', async (elapsedMs, expected) => {
    await session.advanceClock(elapsedMs);

    expect(getStatuses()).toEqual(expected);
});

test('a timer whose timeout was suspended ends on the return to the foreground', async () => {
    await session.setForeground(false);
    jest.setSystemTime(100_000);

    await session.setForeground(true);

    expect(getStatuses()).toEqual(['ended', 'running']);
});

test('a timer ends with its alert when the clock is set forward', () => {
    jest.setSystemTime(100_000);

    session.pushService.emitMessage(session.pushService.getDisplayed('timer_alerts')[0]);

    expect(getStatuses()).toEqual(['ended', 'running']);
});

test("a timer's end is announced once, also across a relaunch", async () => {
    await session.advanceClock(100_000);
    await session.relaunch();

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["Time's up: Eggs"]]);
});

test('a stopped session leaves no timeout behind', () => {
    session.kill();

    expect(jest.getTimerCount()).toBe(0);
});
