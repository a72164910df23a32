import {cookCountReceived} from '../../src/store/history/historySlice';
import {launchCachedApp} from '../support/app';
import {buildCompletedCook, buildCook, buildTechnique} from '../support/builders';
import {buildCacheActions, buildWeeklyChallenge, openSubmitForm} from '../support/cooking';
import {findText, getScreen, pressBarButton, pressButton, typeText} from '../support/screen';

const QUESTION = 'How did the dough change as you worked it?';

function launchWithCooks(cooks, actions = [], technique = buildTechnique()) {
    const challenges = [buildWeeklyChallenge({technique})];
    return launchCachedApp([...buildCacheActions({challenges, cooks}), ...actions]);
}

async function finishCook(technique) {
    await launchWithCooks([buildCook({current_step: 2})], [], technique);
    await pressButton('Resume cooking');
    await pressButton('Finish');
}

describe('after Finish on a stalled network', () => {
    beforeEach(() => finishCook(buildTechnique()));

    test('the summary shows the dish, the technique and the streak', () => {
        const headings = getScreen().getAllByRole('heading');

        expect(headings.map(heading => heading.props.children)).toEqual([
            'Skillet flatbread',
            'Kneading by feel',
            '1-week streak',
        ]);
    });

    test("the history shows the saved answer to the challenge's question", async () => {
        await openSubmitForm();
        await typeText(QUESTION, 'It turned silky.');
        await pressButton('Save without posting');

        await pressBarButton('Profile tab');
        await pressButton('Cooking history');

        expect(await findText('It turned silky.')).toBeOnTheScreen();
    });
});

test('the summary of a challenge without a technique shows the dish and the streak', async () => {
    await finishCook(null);

    const headings = getScreen().getAllByRole('heading');

    expect(headings.map(heading => heading.props.children)).toEqual(['Skillet flatbread', '1-week streak']);
});

test("the form that is opened from the history asks the challenge's question", async () => {
    await launchWithCooks([buildCompletedCook()]);
    await pressBarButton('Profile tab');
    await pressButton('Cooking history');

    await pressButton('Post Skillet flatbread');

    expect(getScreen().getByLabelText(QUESTION)).toBeOnTheScreen();
});

describe('with two cooks of one dish on one day', () => {
    beforeEach(async () => {
        await launchWithCooks([
            buildCompletedCook({id: 'lunch', completed_at: Date.UTC(2027, 0, 3, 12, 30), servings: 2}),
            buildCompletedCook({id: 'dinner', completed_at: Date.UTC(2027, 0, 3, 19, 5)}),
        ]);
        await pressBarButton('Profile tab');
    });

    test('the history shows the time and the servings of each', async () => {
        await pressButton('Cooking history');

        expect(getScreen().getByText('3 Jan 2027, 12:30 · Serves 2')).toBeOnTheScreen();
        expect(getScreen().getByText('3 Jan 2027, 19:05 · Serves 4')).toBeOnTheScreen();
    });

    test('the technique on Profile opens its count', async () => {
        await pressButton(/Kneading by feel/);

        expect(getScreen().getByText('Practised 2 times')).toBeOnTheScreen();
    });
});

test.each([
    [0, 'No techniques yet'],
    [3, 'This needs a connection'],
])('offline with %i cooks that the phone has not read, Techniques says "%s"', async (cookCount, expected) => {
    const app = await launchWithCooks([], [cookCountReceived(cookCount)]);
    app.networkMonitor.setMode('offline');
    await pressBarButton('Profile tab');

    await pressButton('Techniques practised');

    expect(await findText(expected)).toBeOnTheScreen();
});
