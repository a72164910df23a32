import {installFakeClock} from '../support/clock';
import {getScreen, pressBarButton, pressButton, typeText} from '../support/screen';
import {buildCustomTimer} from '../support/timerBuilders';
import {launchWithTimers} from '../support/timerScreens';

let app;

beforeEach(() => installFakeClock('2027-01-08T21:00:00'));

describe('the new timer sheet', () => {
    beforeEach(async () => {
        app = await launchWithTimers();
        await pressButton('Resume cooking');
        await pressButton('Add a timer');
    });

    test('starts a timer with the typed name and duration', async () => {
        await typeText('Minutes', '2,5');
        await typeText('Name (optional)', ' Warm the bread ');

        await pressButton('Start new timer');

        expect(getScreen().getByRole('button', {name: 'Warm the bread 2:30 left'})).toBeOnTheScreen();
    });

    test('names a timer after its preset when no name is typed', async () => {
        await pressButton('5 min', 'checkbox');

        await pressButton('Start new timer');

        expect(getScreen().getByRole('button', {name: '5 min 5:00 left'})).toBeOnTheScreen();
    });

    test('refuses 25 hours with a message that names the limit', async () => {
        await typeText('Hours', '25');

        await pressButton('Start new timer');

        expect(getScreen().getByRole('alert')).toHaveTextContent('A timer can run for up to 24 hours.');
    });

    test('keeps a typed name unless the user agrees to discard it', async () => {
        app.dialogs.requestConfirmation.mockResolvedValue(false);
        await typeText('Name (optional)', 'Eggs');

        await pressButton('Close New timer');

        expect(app.dialogs.requestConfirmation).toHaveBeenCalledWith(
            expect.objectContaining({title: 'Discard this timer?'}),
        );
        expect(getScreen().getByDisplayValue('Eggs')).toBeOnTheScreen();
    });
});

describe("the list of timers, opened from a custom timer's chip on the Profile tab,", () => {
    beforeEach(async () => {
        app = await launchWithTimers([buildCustomTimer('Eggs')]);
        await pressBarButton('Profile tab');
        await pressButton('Eggs 1:30 left');
    });

    test.each([
        ['Paused', 'Pause Eggs timer'],
        ['2:30', '+1 min on Eggs timer'],
        ['No timers running', 'Remove Eggs timer'],
    ])('shows "%s" after "%s"', async (expected, buttonName) => {
        await pressButton(buttonName);

        expect(getScreen().getByText(expected)).toBeOnTheScreen();
    });

    test('restores a removed timer with Undo', async () => {
        await pressButton('Remove Eggs timer');

        await pressButton('Undo: bring back Eggs');

        expect(app.pushService.getScheduled('timer_alerts')[0]).toMatchObject({title: "Time's up: Eggs"});
    });
});
