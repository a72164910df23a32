import {screen} from '@testing-library/react-native';
import {launchCachedApp} from '../support/app';
import {buildChallengeListAction, buildWeeklyChallenge} from '../support/cooking';
import {findLabel, findText, pressBarButton, typeText} from '../support/screen';

const SEARCH_LABEL = 'Dish, ingredient or technique';

beforeEach(() => {
    const soup = buildWeeklyChallenge({id: 'soup', title: 'Squash soup'}, -1);
    return launchCachedApp([buildChallengeListAction([buildWeeklyChallenge(), soup])]);
});

test('a tab is not rendered until it is selected', async () => {
    await findText('Skillet flatbread');
    expect(screen.queryAllByLabelText(SEARCH_LABEL).length).toBe(0);

    await pressBarButton('Archive tab');

    expect(screen.queryAllByLabelText(SEARCH_LABEL).length).toBe(1);
});

test('a tab keeps its state while another is selected', async () => {
    await pressBarButton('Archive tab');
    await typeText(SEARCH_LABEL, 'soup');

    await pressBarButton('This Week tab');
    await pressBarButton('Archive tab');

    expect(await findLabel(SEARCH_LABEL)).toHaveDisplayValue('soup');
});
