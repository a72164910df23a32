import {loadStoredState} from '../../../src/store/persistence';
import {writeEnqueued} from '../../../src/store/writeQueue/writeQueueSlice';
import {launchCachedApp, launchStalledApp} from '../../support/app';
import {installFakeClock} from '../../support/clock';
import {moveToLastStep} from '../../support/cooking';
import {createPhone} from '../../support/phone';
import {findText, getScreen, pressButton} from '../../support/screen';
import {buildRunningTimer} from '../../support/timerBuilders';
import {advanceSeconds, launchWithTimers} from '../../support/timerScreens';
import version1 from './version1.json';

beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    installFakeClock(version1.saved_at);
});

function launchWithTruncatedItems(isTruncated) {
    const phone = createPhone();
    Object.entries(version1.items).forEach(([key, value]) => {
        const json = JSON.stringify(value);
        phone.storage.setItem(key, isTruncated(key) ? json.slice(0, json.length / 2) : json);
    });
    return launchStalledApp(phone);
}

test('the tabs open with a notice when every slice but the user is truncated', async () => {
    await launchWithTruncatedItems(key => key !== 'users/user-1/user');

    expect(getScreen().getByText("Some saved data couldn't be read")).toBeOnTheScreen();
});

test.each(['user', 'cooks', 'challenges', 'writeQueue'])(
    'a timer rings when the %s slice is truncated',
    async sliceName => {
        const app = await launchWithTruncatedItems(key => key === `users/user-1/${sliceName}`);

        await advanceSeconds(90);

        expect(app.vibration.setEnabled).toHaveBeenLastCalledWith(true);
    },
);

test('a job of an unknown kind stays in the queue, and the user is told', async () => {
    const app = await launchCachedApp([writeEnqueued({kind: 'pantry_item'})]);

    await findText('It needs a newer version of Sautéday.');

    expect(loadStoredState(app.storage, 'user-1').writeQueue.jobs).toMatchObject([{write: {kind: 'pantry_item'}}]);
});

describe('in Cook Mode with a storage that throws', () => {
    let app;

    beforeEach(async () => {
        app = await launchWithTimers([buildRunningTimer()]);
        await pressButton('Resume cooking');
        app.storage.isFailing = true;
    });

    test('Next shows the next step and a notice', async () => {
        await pressButton('Next');

        expect(getScreen().getByText('Fry until blistered.')).toBeOnTheScreen();
        expect(getScreen().getByText("This phone can't save right now")).toBeOnTheScreen();
    });

    test('a timer rings', async () => {
        await advanceSeconds(90);

        expect(app.vibration.setEnabled).toHaveBeenLastCalledWith(true);
    });

    test('Finish counts the week', async () => {
        await moveToLastStep();

        await pressButton('Finish');

        expect(getScreen().getByText('1-week streak')).toBeOnTheScreen();
    });
});
