import {act, fireEvent} from '@testing-library/react-native';
import {launchCachedApp} from '../support/app';
import {buildCook} from '../support/builders';
import {buildCacheActions, cookChallenge, moveToLastStep} from '../support/cooking';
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

    fireEvent(getScreen().getByTestId('Pager'), 'pageChange', 1);

    expect(getScreen().getByText('Fry until blistered.')).toBeOnTheScreen();
});

test('Back is disabled on the first step', async () => {
    await resumeCook(0);

    expect(getScreen().getByLabelText('Back')).toBeDisabled();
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

    expect(app.dialogs.requestConfirmation.mock.lastCall[0].message).toBe(
        '1 timer is still running and will be stopped.',
    );
});

test('a cancelled Finish stays on the last step', async () => {
    const app = await resumeCook(2);
    app.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('Finish');

    expect(getScreen().getByText('Season and serve.')).toBeOnTheScreen();
});

test('Finish shows the new streak on a stalled network', async () => {
    await launchCachedApp(buildCacheActions());

    await cookChallenge();

    expect(getScreen().getByText('1-week streak')).toBeOnTheScreen();
});

test('Save without posting returns to This Week with the week counted', async () => {
    await launchCachedApp(buildCacheActions());
    await cookChallenge();

    await pressButton('Save without posting');

    expect(await findText("You've cooked this week")).toBeOnTheScreen();
});
