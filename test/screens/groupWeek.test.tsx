import {act} from '@testing-library/react-native';
import {Settings} from 'luxon';
import {buildSubmissionPreviews} from '../../src/entities/groupSummary';
import {notificationSchema} from '../../src/entities/notification';
import {HOUR_MS} from '../../src/entities/time';
import {blockedUsersReceived, reportsReceived} from '../../src/store/moderation/moderationSlice';
import {inboxReceived, notificationPrefsReceived} from '../../src/store/notifications/notificationsSlice';
import {launchCachedApp} from '../support/app';
import {buildCook, buildNotificationPrefs} from '../support/builders';
import {installFakeClock} from '../support/clock';
import {buildCacheActions} from '../support/cooking';
import {buildMember} from '../support/groupBuilders';
import {buildGroupActions, openGroup} from '../support/groupScreens';
import {buildInboxEntry} from '../support/notificationBuilders';
import {flushUpdates, getScreen, pressBarButton, pressButton, typeText} from '../support/screen';
import {openSettings, setSwitch} from '../support/settingsScreens';
import {buildBlockedUser, buildSubmission} from '../support/submissionBuilders';

/** Sunday at 09:00 in Los Angeles. */
const COOK_AT_MS = Date.parse('2027-01-10T17:00Z');

const MEMBERS = [
    buildMember({role: 'owner'}),
    buildMember({user_id: 'user-2', display_name: 'Jo Okafor', current_streak: 4, last_streak_week: '2027-01-02'}),
    buildMember({user_id: 'user-3', display_name: 'Tom', current_streak: 2, last_streak_week: '2026-12-26'}),
    buildMember({user_id: 'user-4', display_name: 'Ada', current_streak: 9, last_streak_week: '2026-12-19'}),
];

function launchWithGroup(options, otherActions = []) {
    return launchCachedApp([
        ...buildCacheActions(),
        ...buildGroupActions({members: MEMBERS, ...options}),
        ...otherActions,
    ]);
}

function launchWithSubmission(user_id, otherActions) {
    const latest_submissions = buildSubmissionPreviews([buildSubmission({user_id, created_at: Date.now()})]);
    return launchWithGroup({summary: {latest_submissions}}, otherActions);
}

function launchWithCookTime(group) {
    return launchWithGroup({group, summary: {cook_at_ms: COOK_AT_MS}}, [
        notificationPrefsReceived(buildNotificationPrefs()),
    ]);
}

function listCookTimeReminders(app) {
    return app.pushService.getScheduled('reminders').filter(({data}) => data.type === 'group');
}

beforeEach(() => {
    Settings.defaultZone = 'America/Los_Angeles';
    installFakeClock('2027-01-07T12:00-08:00');
});

afterEach(() => {
    Settings.defaultZone = 'system';
});

describe('the Groups tab', () => {
    test("a group with no submissions shows this week's dish and how many have cooked", async () => {
        await launchWithGroup();

        await pressBarButton('Groups tab');

        expect(getScreen().getByText('Skillet flatbread could be the first.')).toBeOnTheScreen();
        expect(getScreen().getByText('1 of 4 has cooked this week')).toBeOnTheScreen();
    });

    test("the count includes the user's own cook before the server has it", async () => {
        const cook = buildCook({status: 'completed', completed_at: Date.now(), utc_offset_minutes: -480});
        await launchWithGroup({}, buildCacheActions({cooks: [cook]}));

        await pressBarButton('Groups tab');

        expect(getScreen().getByText('2 of 4 have cooked this week')).toBeOnTheScreen();
    });

    test.each([
        ["another member's submission", 1, 'user-2', []],
        ["the user's own submission", 0, 'user-1', []],
        ["a blocked member's submission", 0, 'user-2', [blockedUsersReceived([buildBlockedUser()])]],
        ['a reported submission', 0, 'user-2', [reportsReceived([{submission_id: 'cook-1'}])]],
    ])('%s shows %i New badges', async (_name, expectedCount, authorId, otherActions) => {
        await launchWithSubmission(authorId, otherActions);

        await pressBarButton('Groups tab');

        expect(getScreen().queryAllByText('New').length).toBe(expectedCount);
    });

    test('New stays away after the group was opened and the app has restarted', async () => {
        const app = await launchWithSubmission('user-2');
        await openGroup();

        await app.relaunch();
        await pressBarButton('Groups tab');

        expect(getScreen().queryByText('New')).toBeNull();
    });
});

describe("a group's page", () => {
    test('it names those who have cooked', async () => {
        await launchWithGroup();

        await openGroup();

        expect(getScreen().getByRole('button', {name: '4 members. Cooked this week: Jo'})).toBeOnTheScreen();
    });

    test("this week's dish opens its recipe", async () => {
        await launchWithGroup();
        await openGroup();

        await pressButton(/Skillet flatbread/);

        expect(getScreen().getByText('Ingredients')).toBeOnTheScreen();
    });

    test('Members shows the owner first, each streak, and none that has lapsed', async () => {
        await launchWithGroup();
        await openGroup();

        await pressButton(/4 members/);

        expect(
            getScreen()
                .getAllByText(/streak/)
                .map(label => label.props.children),
        ).toEqual(['Owner · You · No streak', '4-week streak · Cooked', '2-week streak', 'No streak']);
    });
});

describe('cooking together', () => {
    test.each([
        ['This Week', async () => {}],
        ['the Groups tab', () => pressBarButton('Groups tab')],
        ['the group', () => openGroup()],
    ])("%s shows the time in a member's own zone", async (_name, openScreen) => {
        await launchWithCookTime({owner_id: 'user-2'});

        await openScreen();

        expect(getScreen().getByText('Cooking together Sunday, 09:00')).toBeOnTheScreen();
        expect(getScreen().queryByText('Change')).toBeNull();
    });

    test('This Week drops the time by itself three hours after it', async () => {
        jest.setSystemTime(COOK_AT_MS + 3 * HOUR_MS - 1000);
        await launchWithCookTime();
        expect(getScreen().getByText('Cooking together now')).toBeOnTheScreen();

        act(() => jest.advanceTimersByTime(1000));

        expect(getScreen().queryByText(/Cooking together/)).toBeNull();
    });

    test('the reminder is scheduled an hour before', async () => {
        const app = await launchWithCookTime();

        expect(listCookTimeReminders(app)).toMatchObject([
            {title: 'Saturday Bakers planned to cook at 09:00', firesAtMs: Date.parse('2027-01-10T16:00Z')},
        ]);
    });

    test('a tap on the reminder opens the group', async () => {
        const app = await launchWithCookTime();

        await app.pushService.emitResponse('open', listCookTimeReminders(app)[0]);
        await flushUpdates();

        expect(getScreen().getByText("We'll remind you an hour before")).toBeOnTheScreen();
    });

    test('the group toggle cancels the reminder', async () => {
        const app = await launchWithCookTime();
        await openSettings();

        await setSwitch('Group posts', false);

        expect(listCookTimeReminders(app)).toEqual([]);
    });

    test.each([
        ['2027-01-07T11:59-08:00', 'That time has passed. Choose a later one'],
        ['2027-03-09T12:00-08:00', 'Choose a time in the next 60 days'],
    ])('the time %s is refused with "%s"', async (isoTime, expectedMessage) => {
        await launchWithGroup();
        await openGroup();
        await pressButton(/Set a time/);
        await pressButton('Start time: Sun 10 Jan, 17:00');

        await typeText('Date and time', isoTime);

        expect(getScreen().getByRole('alert')).toHaveTextContent(expectedMessage);
        expect(getScreen().getByRole('button', {name: 'Tell the group'})).toBeDisabled();
    });
});

const ENTRY_FIELDS = {
    group_id: 'group-1',
    group_name: 'Saturday Bakers',
    cook_at_ms: COOK_AT_MS,
    cook_time_revision: 1,
    is_change: false,
    comment_id: 'comment-1',
    comment_body: 'Yes',
};

test.each([
    ['member_joined', /Tom joined/, 'user-1', '4 members'],
    ['join_approved', /You're in/, 'user-2', '4 members'],
    ['cook_time', /Tom set a time/, 'user-2', '4 members'],
    ['join_request', /Tom asked to join/, 'user-1', 'Go online to see the requests.'],
    ['join_request', /Tom asked to join/, 'user-2', 'Only the owner can do this'],
    ['reply', /Tom also commented/, 'user-2', 'Go online to see this post.'],
])('the %s entry %s, in a group that %s owns, opens "%s"', async (kind, title, owner_id, expectedText) => {
    // The schema drops the fields of the other kinds.
    const entry = notificationSchema.parse(buildInboxEntry({kind, ...ENTRY_FIELDS}));
    const app = await launchWithGroup({group: {owner_id}}, [inboxReceived([entry])]);
    await act(async () => app.networkMonitor.setMode('offline'));
    await pressBarButton('Activity, unread');

    await pressButton(title);

    expect(getScreen().getByText(expectedText)).toBeOnTheScreen();
});
