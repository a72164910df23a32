import {act} from '@testing-library/react-native';
import {Settings} from 'luxon';
import {MINUTE_MS} from '../../src/entities/time';
import {profileReceived} from '../../src/store/user/userSlice';
import {launchCachedApp} from '../support/app';
import {buildChallenge, buildCook, buildProfile} from '../support/builders';
import {installFakeClock} from '../support/clock';
import {buildCacheActions} from '../support/cooking';
import {getScreen, pressBarButton, pressButton} from '../support/screen';

const flatbread = buildChallenge({week_date: '2027-01-02'});
const soup = buildChallenge({id: 'soup', title: 'Squash soup', week_date: '2027-01-09'});

function buildStreakAction(last_streak_week) {
    return profileReceived(buildProfile({current_streak: 5, best_streak: 5, last_streak_week}));
}

function advanceToRelease() {
    act(() => jest.advanceTimersByTime(MINUTE_MS));
}

beforeEach(() => {
    Settings.defaultZone = 'America/Los_Angeles';
    installFakeClock('2027-01-09T07:59-08:00');
});

afterEach(() => {
    Settings.defaultZone = 'system';
});

test('This Week hides a cached challenge on its Saturday at 07:59', async () => {
    await launchCachedApp(buildCacheActions({challenges: [soup, flatbread]}));

    expect(getScreen().getByText(/^Week of/)).toHaveTextContent('Week of 2 January');
});

test('This Week changes by itself at 08:00', async () => {
    await launchCachedApp(buildCacheActions({challenges: [soup, flatbread]}));

    advanceToRelease();

    expect(getScreen().getByText(/^Week of/)).toHaveTextContent('Week of 9 January');
});

test('This Week changes on foreground when 08:00 passed while the app was suspended', async () => {
    const app = await launchCachedApp(buildCacheActions({challenges: [soup, flatbread]}));
    act(() => app.appLifecycle.setForeground(false));
    jest.setSystemTime(Date.now() + MINUTE_MS);

    act(() => app.appLifecycle.setForeground(true));

    expect(getScreen().getByText('Squash soup')).toBeOnTheScreen();
});

test("This Week resumes last week's cook after the new challenge arrives", async () => {
    await launchCachedApp(buildCacheActions({challenges: [soup, flatbread], cooks: [buildCook({current_step: 1})]}));
    advanceToRelease();

    await pressButton(/Still cooking · Step 2 of 3/);

    expect(getScreen().getByText('Fry until blistered.')).toBeOnTheScreen();
});

test('This Week says offline that a due challenge needs a connection', async () => {
    const app = await launchCachedApp(buildCacheActions({challenges: [flatbread], upcomingWeekDates: ['2027-01-09']}));
    act(() => app.networkMonitor.setMode('offline'));

    advanceToRelease();

    expect(getScreen().getByText('The new challenge needs a connection')).toBeOnTheScreen();
});

test('This Week shows a skeleton until the first list arrives', async () => {
    await launchCachedApp();

    expect(getScreen().getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('This Week without a list says offline that it needs a connection', async () => {
    const app = await launchCachedApp();

    act(() => app.networkMonitor.setMode('offline'));

    expect(getScreen().getByText("Go online to see this week's challenge.")).toBeOnTheScreen();
});

test.each([
    ['2027-01-09', "You've cooked this week"],
    ['2027-01-02', 'Cook anything by Friday to make it 6'],
    ['2026-12-26', 'Cook anything by Friday to begin'],
])('This Week with a streak of 5 as of %s says "%s"', async (lastStreakWeek, expectedText) => {
    await launchCachedApp([buildStreakAction(lastStreakWeek)]);

    expect(getScreen().getByText(expectedText)).toBeOnTheScreen();
});

test('Profile keeps the best streak after a missed week', async () => {
    await launchCachedApp([buildStreakAction('2026-12-26')]);

    await pressBarButton('Profile tab');

    expect(getScreen().getByLabelText('Best streak: 5 weeks')).toBeOnTheScreen();
});
