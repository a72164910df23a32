import {DateTime, Settings} from 'luxon';
import {calendarUpdated} from '../../../src/store/calendar/calendarSlice';
import {challengeListReceived} from '../../../src/store/challenges/challengesSlice';
import {selectCookById} from '../../../src/store/cooks/cooksSlice';
import {finishCook, startCook} from '../../../src/store/cooks/cookThunks';
import {createStore} from '../../../src/store/createStore';
import {selectDisplayedStreak} from '../../../src/store/streak/streakSelectors';
import {profileReceived} from '../../../src/store/user/userSlice';
import {FakeStorage} from '../../fakes/FakeStorage';
import {buildProfile} from '../../support/builders';
import {installFakeClock} from '../../support/clock';

let store;

function receiveStreak(current_streak, last_streak_week) {
    store.dispatch(profileReceived(buildProfile({current_streak, best_streak: current_streak, last_streak_week})));
}

function setLocalTime(localTime, zone = 'Europe/London') {
    Settings.defaultZone = zone;
    jest.setSystemTime(DateTime.fromISO(localTime).toMillis());
    store.dispatch(calendarUpdated(Date.now()));
}

function finishCookAt(localTime, zone) {
    setLocalTime(localTime, zone);
    const cookId = store.dispatch(startCook('flatbread', 4));
    store.dispatch(finishCook(selectCookById(store.getState(), cookId)));
}

beforeEach(() => {
    installFakeClock('2027-01-01');
    store = createStore({storage: new FakeStorage(), userId: 'user-1'});
});

afterEach(() => {
    Settings.defaultZone = 'system';
});

test('selectDisplayedStreak counts a Finish of Friday 23:50 that is still queued on Sunday', () => {
    receiveStreak(3, '2026-12-26');
    finishCookAt('2027-01-08T23:50');

    setLocalTime('2027-01-10T12:00');

    expect(selectDisplayedStreak(store.getState())).toBe(4);
});

test('selectDisplayedStreak stays 5 after a Saturday in Tokyo and then a Friday in Honolulu', () => {
    receiveStreak(4, '2027-01-02');

    finishCookAt('2027-01-09T09:00', 'Asia/Tokyo');
    finishCookAt('2027-01-08T23:30', 'Pacific/Honolulu');

    expect(selectDisplayedStreak(store.getState())).toBe(5);
});

test('selectDisplayedStreak counts Saturday 00:05 as a new week after the clocks change', () => {
    receiveStreak(3, '2027-03-13');

    finishCookAt('2027-03-20T00:05', 'America/New_York');

    expect(selectDisplayedStreak(store.getState())).toBe(4);
});

test('selectDisplayedStreak returns 1 for the first cook after a missed week', () => {
    receiveStreak(5, '2027-01-02');

    finishCookAt('2027-01-16T12:00');

    expect(selectDisplayedStreak(store.getState())).toBe(1);
});

test('selectDisplayedStreak counts a cook once when the server has counted it too', () => {
    receiveStreak(3, '2026-12-26');
    finishCookAt('2027-01-03T12:00');

    receiveStreak(4, '2027-01-02');

    expect(selectDisplayedStreak(store.getState())).toBe(4);
});

test("selectDisplayedStreak counts the server's week on a phone whose clock is a year behind", () => {
    receiveStreak(3, '2027-01-02');
    const list = {challenges: [], upcoming_week_dates: [], server_time_ms: Date.parse('2027-01-09T12:00Z')};
    store.dispatch(challengeListReceived({list, isComplete: true, receivedAtMs: Date.parse('2026-01-09T12:00Z')}));

    finishCookAt('2026-01-10T12:00');

    expect(selectDisplayedStreak(store.getState())).toBe(4);
});
