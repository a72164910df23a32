import {launchCachedApp} from '../support/app';
import {buildCook, buildStep} from '../support/builders';
import {installFakeClock} from '../support/clock';
import {buildCacheActions, buildWeeklyChallenge} from '../support/cooking';
import {getScreen, pressBarButton, pressButton} from '../support/screen';
import {buildCustomTimer} from '../support/timerBuilders';
import {advanceSeconds, launchWithTimers, lockPhone} from '../support/timerScreens';

let app;

// A Friday, in the local zone.
beforeEach(() => installFakeClock('2027-01-08T21:00:00'));

describe('a running 420 s step timer', () => {
    beforeEach(async () => {
        app = await launchWithTimers();
        await pressButton('Resume cooking');
        await pressButton('Next');
        await pressButton('Start timer: Fry');
    });

    test('shows its end time', () => {
        expect(getScreen().getByText('Ends at 21:07')).toBeOnTheScreen();
    });

    test('shows 2:00 after the phone was locked for 300 s', async () => {
        await lockPhone(app, 300);

        expect(getScreen().getByText('2:00')).toBeOnTheScreen();
    });

    test('shows 6:10 after a relaunch at 50 s', async () => {
        jest.setSystemTime(Date.now() + 50_000);
        await app.relaunch();

        await pressButton('Resume cooking');

        expect(getScreen().getByText('6:10')).toBeOnTheScreen();
    });

    test('counts no time between Pause and Resume', async () => {
        await advanceSeconds(12);
        await pressButton('Pause Fry timer');
        await lockPhone(app, 600);
        await pressButton('Resume Fry timer');
        await advanceSeconds(1);

        expect(getScreen().getByText('6:47')).toBeOnTheScreen();
    });

    test('shows 7:59 after +1 min at 1 s', async () => {
        await advanceSeconds(1);
        await pressButton('+1 min on Fry timer');

        expect(getScreen().getByText('7:59')).toBeOnTheScreen();
    });

    test("shows the recipe's duration after +1 min and Reset", async () => {
        await advanceSeconds(1);
        await pressButton('+1 min on Fry timer');
        await pressButton('Reset Fry timer');

        expect(getScreen().getByText('7:00')).toBeOnTheScreen();
    });

    test('keeps its original end time after Reset and Undo', async () => {
        await advanceSeconds(1);
        await pressButton('Reset Fry timer');
        await advanceSeconds(5);
        await pressButton('Undo reset');

        expect(getScreen().getByText('6:54')).toBeOnTheScreen();
    });

    test('opens its step from its chip outside Cook Mode', async () => {
        await pressButton('Next');
        await pressBarButton('Back');

        await pressButton('Fry 7:00 left');

        expect(getScreen().getByText('Fry until blistered.')).toBeOnTheScreen();
    });
});

describe('after the first of two timers is reset and Cook Mode is left on a later step', () => {
    beforeEach(async () => {
        app = await launchWithTimers();
        await pressButton('Resume cooking');
        await pressButton('Start timer: Knead');
        await pressButton('Next');
        await pressButton('Start timer: Fry');
        await pressButton('Back');
        await pressButton('Reset Knead timer');
        await pressButton('Next');
        await pressButton('Next');
        await pressBarButton('Back');
    });

    test('the second still counts down', async () => {
        await advanceSeconds(12);

        expect(getScreen().getByRole('button', {name: 'Fry 6:48 left'})).toBeOnTheScreen();
    });

    test('only the second alerts', async () => {
        await lockPhone(app, 420);

        const titles = app.pushService.getDeliveries('timer_alerts').map(alert => alert.title);
        expect(new Set(titles)).toEqual(new Set(["Time's up: Fry"]));
    });
});

describe('a 12-hour timer that started on Friday at 21:00', () => {
    beforeEach(async () => {
        const steps = [buildStep({timer_seconds: 43_200, timer_label: 'Rise'})];
        const challenges = [buildWeeklyChallenge({id: 'soup', title: 'Soup'}, 1), buildWeeklyChallenge({steps})];
        app = await launchCachedApp(buildCacheActions({challenges, cooks: [buildCook()]}));
        await pressButton('Resume cooking');
        await pressButton('Start timer: Rise');
    });

    test('shows hours and that it ends tomorrow', () => {
        expect(getScreen().getByRole('timer')).toHaveTextContent(/12:00:00Ends tomorrow 09:00/);
    });

    describe("after a reboot and the next challenge's release", () => {
        beforeEach(async () => {
            jest.setSystemTime(new Date('2027-01-09T08:30:00'));
            await app.relaunch();
        });

        test('still counts down', () => {
            expect(getScreen().getByRole('button', {name: 'Rise 30:00 left'})).toBeOnTheScreen();
        });

        test('still has its cook on This Week', () => {
            expect(getScreen().getByRole('button', {name: /Skillet flatbread/})).toBeOnTheScreen();
        });
    });
});

test('an eleventh timer is refused with a message that names the limit', async () => {
    app = await launchWithTimers(Array.from({length: 10}, (_, index) => buildCustomTimer(`Pan ${index}`)));
    await pressButton('Resume cooking');

    await pressButton('Start timer: Knead');

    expect(app.dialogs.showMessage.mock.lastCall[0].message).toMatch('up to 10 timers');
});
