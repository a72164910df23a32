import {installFakeClock} from '../support/clock';
import {moveToLastStep} from '../support/cooking';
import {getScreen, pressButton} from '../support/screen';
import {buildCustomTimer, buildRunningTimer} from '../support/timerBuilders';
import {launchWithTimers} from '../support/timerScreens';

beforeEach(async () => {
    installFakeClock('2027-01-08T21:00:00');
    const otherCookTimer = {...buildCustomTimer('Stock', 3000), cook_id: 'cook-2'};
    await launchWithTimers([buildRunningTimer(), buildCustomTimer('Eggs'), otherCookTimer]);
    await pressButton('Resume cooking');
    await moveToLastStep();
});

test("a chip opens the sheet, where another step's timer is paused without moving the step", async () => {
    await pressButton('Knead 1:30 left');

    await pressButton('Pause Knead timer');

    expect(getScreen().getByText('Paused')).toBeOnTheScreen();
    await pressButton('Close Timers');
    expect(getScreen().getByText('Season and serve.')).toBeOnTheScreen();
});

test('"All timers" reaches a third timer', async () => {
    await pressButton('All timers');

    await pressButton('+1 min on Stock timer');

    expect(getScreen().getByText('51:00')).toBeOnTheScreen();
});

test('the sheet lists the first timer to end first, and keeps its position when it is extended', async () => {
    await pressButton('All timers');

    await pressButton('+1 min on Knead timer');

    const countdowns = getScreen().getAllByRole('timer');
    expect(countdowns[0]).toHaveTextContent(/2:30/);
    expect(countdowns[2]).toHaveTextContent(/50:00/);
});

test("the sheet opens a timer's step", async () => {
    await pressButton('All timers');

    await pressButton('Go to step: Knead');

    expect(getScreen().getByText('Knead the flour and oil until smooth.')).toBeOnTheScreen();
});

test('the sheet adds a timer', async () => {
    await pressButton('All timers');
    await pressButton('New timer');
    await pressButton('1 min', 'checkbox');

    await pressButton('Start new timer');

    expect(getScreen().getByText('All 4')).toBeOnTheScreen();
});

test("the summary after Finish controls another cook's timer", async () => {
    await pressButton('Finish');
    await pressButton('Stock 50:00 left');

    await pressButton('Pause Stock timer');

    expect(getScreen().getByText('Paused')).toBeOnTheScreen();
});
