import {createPushService} from '../../../dev/preview/fakes/pushService';
import {FakePermissions} from '../../fakes/FakePermissions';
import {FakeStorage} from '../../fakes/FakeStorage';
import {installFakeClock} from '../../support/clock';

const ALERT = {id: 'alert-1', channel: 'timer_alerts', userId: 'user-1', data: {}, title: 'Eggs', body: ''};

let pushService;

function reloadPage() {
    jest.clearAllTimers();
    pushService = createPushService(new FakePermissions());
}

function listShownTitles() {
    return global.Notification.mock.calls.map(([title]) => title);
}

beforeEach(() => {
    installFakeClock('2027-01-08T21:00:00');
    global.localStorage = new FakeStorage();
    global.Notification = Object.assign(
        jest.fn(() => ({close: jest.fn()})),
        {requestPermission: jest.fn()},
    );
    reloadPage();
});

test('a notification without firesAtMs is shown within 1 s', async () => {
    await pushService.scheduleNotification({...ALERT, channel: 'social', firesAtMs: null});

    await jest.advanceTimersByTimeAsync(1000);

    expect(listShownTitles()).toEqual(['Eggs']);
});

describe('an alert that was scheduled 90 s ahead before a reload', () => {
    beforeEach(async () => {
        await pushService.scheduleNotification({...ALERT, firesAtMs: Date.now() + 90_000});
        reloadPage();
    });

    test.each([
        [89, []],
        [120, ['Eggs']],
    ])('after %i s has shown %j', async (elapsedSeconds, expected) => {
        await jest.advanceTimersByTimeAsync(elapsedSeconds * 1000);

        expect(listShownTitles()).toEqual(expected);
    });

    test('is not shown once it is cancelled', async () => {
        await pushService.cancelNotification('alert-1');

        await jest.advanceTimersByTimeAsync(120_000);

        expect(listShownTitles()).toEqual([]);
    });
});
