import {act} from '@testing-library/react-native';
import {Settings} from 'luxon';
import {createDraft} from '../../src/entities/draft';
import {MINUTE_MS} from '../../src/entities/time';
import * as historyService from '../../src/services/history';
import {draftStored} from '../../src/store/drafts/draftsSlice';
import {profileReceived} from '../../src/store/user/userSlice';
import {launchCachedApp} from '../support/app';
import {buildChallenge, buildCompletedCook, buildCook, buildProfile} from '../support/builders';
import {registerCleanup} from '../support/cleanup';
import {installFakeClock} from '../support/clock';
import {buildCacheActions, cookChallenge} from '../support/cooking';
import {findText, getScreen, pressBarButton, pressButton} from '../support/screen';
import {buildSubmission} from '../support/submissionBuilders';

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

test('This Week counts down by itself at midnight', async () => {
    jest.setSystemTime(new Date('2027-01-07T23:59-08:00'));
    await launchCachedApp(buildCacheActions({challenges: [flatbread], upcomingWeekDates: ['2027-01-09']}));
    expect(getScreen().getByText('Next challenge in 2 days')).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(MINUTE_MS));

    expect(getScreen().getByText('Next challenge tomorrow')).toBeOnTheScreen();
    expect(getScreen().getByText('Ends tonight')).toBeOnTheScreen();
});

test('This Week promises no next challenge while none is published', async () => {
    await launchCachedApp(buildCacheActions({challenges: [flatbread]}));

    expect(getScreen().getByText('Start a streak')).toBeOnTheScreen();
    expect(getScreen().queryByText(/^Next challenge/)).toBeNull();
});

test("This Week labels the streak's weeks", async () => {
    await launchCachedApp([buildStreakAction('2026-12-26')]);

    expect(getScreen().getByLabelText('You cooked in 4 of the last 6 weeks')).toHaveTextContent(
        /5 Dec.*12 Dec.*19 Dec.*26 Dec.*2 Jan.*This week/,
    );
});

test.each([
    ['not started', [], 'Start cooking'],
    ['cooking', [buildCook], 'Resume cooking'],
    ['cooked', [buildCompletedCook], 'Cook again'],
    ['cooking again', [buildCompletedCook, buildCook], 'Resume cooking'],
])('This Week when %s keeps the difficulty, times and servings beside its action', async (_, cookBuilders, name) => {
    const cooks = cookBuilders.map((buildOneCook, index) => buildOneCook({id: `cook-${index}`}));
    await launchCachedApp(buildCacheActions({challenges: [flatbread], cooks}));

    expect(getScreen().getByRole('button', {name})).toBeOnTheScreen();
    expect(getScreen().getAllByText(/^(Easy|Serves 4|Active 25 min · Total 1 h 10 min)$/)).toHaveLength(3);
});

test('This Week does not offer to share a dish that may have been posted', async () => {
    const cook = buildCompletedCook({completed_at: Date.parse('2027-01-03T19:00-08:00')});
    await launchCachedApp(buildCacheActions({challenges: [flatbread], cooks: [cook]}));

    expect(getScreen().getByText('You cooked it on Sunday')).toBeOnTheScreen();
    expect(getScreen().queryByText('Post your dish')).toBeNull();
});

test('This Week opens the form for a dish that was cooked offline', async () => {
    const app = await launchCachedApp(buildCacheActions({challenges: [flatbread]}));
    await cookChallenge();
    await app.relaunch();

    await pressButton('Post your dish');

    expect(getScreen().getByRole('button', {name: 'Save without posting'})).toBeOnTheScreen();
});

describe('once the server has reported on the cook, This Week', () => {
    let watchOwnSubmissions;

    function emitSnapshot(submissions) {
        return act(async () => watchOwnSubmissions.mock.lastCall[3].onData(submissions));
    }

    async function launchWithSubmission(submission, actions = []) {
        watchOwnSubmissions = jest.spyOn(historyService, 'watchOwnSubmissions').mockReturnValue(() => {});
        registerCleanup(() => watchOwnSubmissions.mockRestore());
        await launchCachedApp([
            ...buildCacheActions({challenges: [flatbread], cooks: [buildCompletedCook()]}),
            ...actions,
        ]);
        await emitSnapshot(submission === null ? [] : [submission]);
    }

    test.each([
        ['Show the others how it went.', 'Post your dish', null],
        ['Show the others how it went.', 'Post your dish', buildSubmission({id: 'earlier-cook'})],
        ['Only you can see your dish.', 'Post your dish', buildSubmission({visibility: 'private'})],
        ['Your dish is posted.', 'See your post', buildSubmission()],
        [
            '6 reactions · 1 comment on your dish',
            'See your post',
            buildSubmission({reaction_counts: {like: 4, fire: 2, yum: 0, clap: 0}, comment_count: 1}),
        ],
    ])('says "%s" and offers "%s"', async (expectedText, name, submission) => {
        await launchWithSubmission(submission);

        expect(await findText(expectedText)).toBeOnTheScreen();
        expect(getScreen().getByRole('button', {name})).toBeOnTheScreen();
    });

    test('gives a draft of a cook that another phone has posted one status', async () => {
        const submission = buildSubmission();
        const draft = {...createDraft({...submission, cook_id: submission.id}, null), reflection: 'Too salty.'};

        await launchWithSubmission(submission, [draftStored(draft)]);

        await findText('Two versions: choose one');
        expect(getScreen().queryAllByText(/Draft|is posted/).length).toBe(0);
    });

    test('shows a submission that is created after the first snapshot', async () => {
        await launchWithSubmission(null);

        await emitSnapshot([buildSubmission({comment_count: 1})]);

        expect(await findText('1 comment on your dish')).toBeOnTheScreen();
    });

    test('offers to post again when another phone deletes the submission', async () => {
        await launchWithSubmission(buildSubmission());

        await emitSnapshot([]);

        expect(await findText('Post your dish')).toBeOnTheScreen();
    });

    test('opens the submission', async () => {
        await launchWithSubmission(buildSubmission());

        await pressButton('See your post');

        expect(getScreen().getByText('A hotter pan gave better blisters.')).toBeOnTheScreen();
    });
});

describe('in a week without a new challenge, This Week', () => {
    const stew = buildChallenge({id: 'stew', title: 'Bean stew', week_date: '2026-12-26'});
    const pie = buildChallenge({id: 'pie', title: 'Apple pie', week_date: '2026-12-19'});

    function launchAfterCooking(...challengeIds) {
        jest.setSystemTime(Date.now() + MINUTE_MS);
        const cooks = challengeIds.map(id => buildCompletedCook({id, challenge_id: id}));
        return launchCachedApp(buildCacheActions({challenges: [flatbread, stew, pie], cooks}));
    }

    test('suggests a challenge that the user has not cooked', async () => {
        await launchAfterCooking('stew');

        await pressButton(/You haven't cooked this one yet/);

        expect(getScreen().getByRole('heading', {name: 'Apple pie'})).toBeOnTheScreen();
    });

    test('does not suggest a challenge that the user is cooking', async () => {
        jest.setSystemTime(Date.now() + MINUTE_MS);
        const cooks = [buildCook({challenge_id: 'stew'})];
        await launchCachedApp(buildCacheActions({challenges: [flatbread, stew, pie], cooks}));

        await pressButton(/You haven't cooked this one yet/);

        expect(getScreen().getByRole('heading', {name: 'Apple pie'})).toBeOnTheScreen();
    });

    test('says so to a user who has cooked every challenge', async () => {
        await launchAfterCooking('flatbread', 'stew', 'pie');

        expect(getScreen().getByText('No new challenge this week')).toBeOnTheScreen();
        expect(getScreen().getByText("You've cooked them all. Repeat a favourite.")).toBeOnTheScreen();
    });

    test('does not say so from a list that predates the week', async () => {
        await launchCachedApp(buildCacheActions({challenges: [flatbread]}));

        advanceToRelease();

        expect(getScreen().getByText('Week of 2 January')).toBeOnTheScreen();
        expect(getScreen().queryByText('No new challenge this week')).toBeNull();
    });
});

test.each([
    ['This Week', 'First challenge arrives Saturday morning'],
    ['Profile', 'Maya'],
])('%s does not urge the user to cook before the first challenge', async (tabLabel, expectedText) => {
    await launchCachedApp(buildCacheActions({challenges: []}));

    await pressBarButton(`${tabLabel} tab`);

    expect(getScreen().getByText(expectedText)).toBeOnTheScreen();
    expect(getScreen().queryByText(/Cook anything|Start a streak/)).toBeNull();
});
