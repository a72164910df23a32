import {ArchiveCard} from '../../src/screens/Archive/ArchiveCard';
import {challengeReceived} from '../../src/store/challenges/challengeCacheSlice';
import {cookReceived} from '../../src/store/cooks/cooksSlice';
import {launchCachedApp} from '../support/app';
import {buildCompletedCook, buildCook} from '../support/builders';
import {buildChallengeListAction, buildWeeklyChallenge} from '../support/cooking';
import {findText, getScreen, pressBarButton, pressButton, typeText} from '../support/screen';

jest.mock('../../src/screens/Archive/ArchiveCard', () => ({
    ArchiveCard: jest.fn(jest.requireActual('../../src/screens/Archive/ArchiveCard').ArchiveCard),
}));

let app;

beforeEach(async () => {
    const dessert = buildWeeklyChallenge({id: 'dessert', title: 'Crème brûlée', tags: ['dessert']}, -1);
    const soup = buildWeeklyChallenge({id: 'soup', title: 'Squash soup', tags: ['soup']}, -2);
    app = await launchCachedApp([
        buildChallengeListAction([buildWeeklyChallenge(), dessert, soup]),
        challengeReceived({challenge: dessert, pinnedIds: []}),
        challengeReceived({challenge: buildWeeklyChallenge(), pinnedIds: []}),
        cookReceived(buildCook({id: 'cook-2', current_step: 1})),
        cookReceived(buildCompletedCook({challenge_id: 'soup'})),
    ]);
    await pressBarButton('Archive tab');
});

function listTitles() {
    return getScreen()
        .getAllByRole('heading')
        .map(heading => heading.props.children);
}

test('Archive lists every challenge but the current one, newest first', () => {
    expect(listTitles()).toEqual(['Crème brûlée', 'Squash soup']);
});

test('Archive marks a cooked challenge', () => {
    expect(getScreen().getByRole('button', {name: /Cooked/})).toHaveTextContent(/Squash soup/);
});

test('a search narrows the Archive', async () => {
    await typeText('Dish, ingredient or technique', 'creme');

    expect(listTitles()).toEqual(['Crème brûlée']);
});

test('a tag narrows the Archive', async () => {
    await pressButton('#soup', 'checkbox');

    expect(listTitles()).toEqual(['Squash soup']);
});

test.each([
    ['an opened', /Crème brûlée/, 'Ingredients'],
    ['an unopened', /Squash soup/, 'This needs a connection'],
])('offline, %s recipe (%s) shows "%s"', async (_, name, expected) => {
    app.networkMonitor.setMode('offline');

    await pressButton(name);

    expect(await findText(expected)).toBeOnTheScreen();
});

test('a step change in Cook Mode renders no card of the Archive', async () => {
    await pressBarButton('This Week tab');
    await pressButton('Resume cooking');
    expect(ArchiveCard).toHaveBeenCalled();
    ArchiveCard.mockClear();

    await pressButton('Next');

    expect(getScreen().getByRole('button', {name: 'Finish'})).toBeOnTheScreen();
    expect(ArchiveCard).not.toHaveBeenCalled();
});
