import {act, fireEvent} from '@testing-library/react-native';
import {profileReceived} from '../../src/store/user/userSlice';
import {launchCachedApp} from '../support/app';
import {buildCook, buildProfile, buildStep} from '../support/builders';
import {installFakeClock} from '../support/clock';
import {buildCacheActions, buildWeeklyChallenge, cookChallenge, moveToLastStep} from '../support/cooking';
import {findText, getScreen, pressBarButton, pressButton} from '../support/screen';

async function resumeCook(current_step) {
    const app = await launchCachedApp(buildCacheActions({cooks: [buildCook({current_step})]}));
    await pressButton('Resume cooking');
    return app;
}

test.each([
    ['Next', 'Season and serve.'],
    ['Back', 'Knead the flour and oil until smooth.'],
])('%s on the second step shows "%s"', async (buttonName, expectedText) => {
    await resumeCook(1);

    await pressButton(buttonName);

    expect(getScreen().getByText(expectedText)).toBeOnTheScreen();
});

test('a swipe shows the step that it ends on', async () => {
    await resumeCook(0);

    fireEvent(getScreen().getByTestId('Pager'), 'pageChange', 2);

    expect(getScreen().getByText('Fry until blistered.')).toBeOnTheScreen();
});

test('Cook Mode resumes at the same step after a restart', async () => {
    const app = await resumeCook(0);
    await pressButton('Next');

    await app.relaunch();
    await pressButton('Resume cooking');

    expect(getScreen().getByText('Fry until blistered.')).toBeOnTheScreen();
});

test('Cook Mode shows the last step when a corrected recipe has fewer steps', async () => {
    await resumeCook(6);

    expect(getScreen().getByText('Season and serve.')).toBeOnTheScreen();
});

test('"All ingredients" shows the whole quantity of an ingredient that steps share', async () => {
    await resumeCook(1);

    await pressBarButton('All ingredients');

    expect(getScreen().getByRole('checkbox', {name: '60 ml olive oil'})).toBeOnTheScreen();
});

test('Cook Mode keeps the display on', async () => {
    const app = await resumeCook(0);

    expect(app.keepAwake.setEnabled).toHaveBeenLastCalledWith(true);
});

test.each([
    ['leaving Cook Mode', () => pressBarButton('Back')],
    ['Finish', () => pressButton('Finish')],
    ['backgrounding', app => act(() => app.appLifecycle.setForeground(false))],
])('the display may sleep after %s', async (_description, performAction) => {
    const app = await resumeCook(2);

    await performAction(app);

    expect(app.keepAwake.setEnabled).toHaveBeenLastCalledWith(false);
});

test('Finish says that a timer is still running', async () => {
    const app = await resumeCook(0);
    await pressButton('Start timer: Knead');
    await moveToLastStep();

    await pressButton('Finish');

    expect(app.dialogs.requestConfirmation.mock.lastCall[0].message).toContain(
        '1 timer is still running and will be stopped.',
    );
});

test('a cancelled Finish stays on the last step', async () => {
    const app = await resumeCook(2);
    app.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('Finish');

    expect(app.dialogs.requestConfirmation).toHaveBeenCalledWith(expect.objectContaining({title: 'Finished cooking?'}));
    expect(getScreen().getByText('Season and serve.')).toBeOnTheScreen();
});

test('Save without posting returns to This Week with the week counted', async () => {
    await launchCachedApp(buildCacheActions());
    await cookChallenge();

    await pressButton('Save without posting');

    expect(await findText("You've cooked this week")).toBeOnTheScreen();
});

describe('Finish that is asked before Friday midnight and confirmed after it', () => {
    let app;

    beforeEach(async () => {
        installFakeClock('2027-01-08T23:59:50');
        const profile = buildProfile({current_streak: 3, best_streak: 3, last_streak_week: '2026-12-26'});
        app = await launchCachedApp([
            profileReceived(profile),
            ...buildCacheActions({cooks: [buildCook({current_step: 2})]}),
        ]);
        await pressButton('Resume cooking');
        app.dialogs.requestConfirmation.mockImplementation(async () => {
            jest.advanceTimersByTime(20_000);
            return true;
        });
        await pressButton('Finish');
    });

    test('keeps the promised streak', () => {
        expect(app.dialogs.requestConfirmation.mock.lastCall[0].message).toContain('takes your streak to 4 weeks');
        expect(getScreen().getByText('4-week streak')).toBeOnTheScreen();
    });

    test('says that the new week needs a cook', () => {
        expect(getScreen().getByText(/Cook again by Friday to make it 5/)).toBeOnTheScreen();
    });
});

test('the "Next" line opens the overview, which jumps to a step', async () => {
    await resumeCook(0);
    await pressButton('Next: Fry until blistered.');

    await pressButton(/Season and serve/);

    expect(getScreen().getByRole('button', {name: 'Finish'})).toBeOnTheScreen();
});

test("a step's picture opens with its description", async () => {
    const steps = [buildStep({image: {url: 'http://127.0.0.1/blisters.jpg', description: 'Brown blisters'}})];
    await launchCachedApp(buildCacheActions({challenges: [buildWeeklyChallenge({steps})], cooks: [buildCook()]}));
    await pressButton('Resume cooking');

    await pressButton('Picture: Brown blisters');

    expect(getScreen().getByText('Brown blisters')).toBeOnTheScreen();
});

describe('"Stop cooking" with a running timer', () => {
    let app;

    beforeEach(async () => {
        app = await resumeCook(0);
        await pressButton('Start timer: Knead');
        await pressBarButton('All steps');
    });

    test('returns to This Week without a cook or a streak', async () => {
        await pressButton('Stop cooking');

        expect(await findText('Start cooking')).toBeOnTheScreen();
        expect(getScreen().getByText('Start a streak')).toBeOnTheScreen();
    });

    test('cancels its alert', async () => {
        await pressButton('Stop cooking');

        expect(app.pushService.getScheduled('timer_alerts')).toEqual([]);
    });

    test('keeps the timer when it is declined', async () => {
        app.dialogs.requestConfirmation.mockResolvedValue(false);
        await pressButton('Stop cooking');

        await pressButton('Close All steps');

        expect(app.dialogs.requestConfirmation).toHaveBeenCalledWith(expect.objectContaining({title: 'Stop cooking?'}));
        expect(getScreen().getByRole('button', {name: 'Pause Knead timer'})).toBeOnTheScreen();
    });
});
