import {act, fireEvent} from '@testing-library/react-native';
import {FirebaseError} from 'firebase/app';
import {ActionSheetIOS} from 'react-native';
import {MAIN_FEED_KEY} from '../../src/entities/feed';
import {callFunction} from '../../src/services/callable';
import {watchFirstPage} from '../../src/services/firestorePages';
import {watchAccount} from '../../src/services/users';
import {cardsSaved, feedViewed} from '../../src/store/feed/feedCacheSlice';
import {blockedUsersReceived, reportsReceived} from '../../src/store/moderation/moderationSlice';
import {inboxReceived} from '../../src/store/notifications/notificationsSlice';
import {loadStoredState} from '../../src/store/persistence';
import {stepNotesReceived} from '../../src/store/stepNotes/stepNotesSlice';
import {accountReceived, profileReceived} from '../../src/store/user/userSlice';
import {launchCachedApp} from '../support/app';
import {buildAccount, buildCook, buildStepNote} from '../support/builders';
import {buildCacheActions, buildWeeklyChallenge} from '../support/cooking';
import {buildInboxEntry} from '../support/notificationBuilders';
import {
    chooseMenuAction,
    findButton,
    findText,
    flushUpdates,
    getScreen,
    pressBarButton,
    pressButton,
    typeText,
} from '../support/screen';
import {buildBlockedUser, buildComment, buildSubmission} from '../support/submissionBuilders';

jest.mock('../../src/services/callable');
jest.mock('../../src/services/firestorePages', () => ({
    ...jest.requireActual('../../src/services/firestorePages'),
    watchFirstPage: jest.fn(() => () => {}),
}));
jest.mock('../../src/services/users', () => ({
    ...jest.requireActual('../../src/services/users'),
    watchAccount: jest.fn(() => () => {}),
}));
jest.mock('../../src/services/people', () => ({
    fetchProfile: async (_firebase, id) => require('../support/builders').buildProfile({id, display_name: 'Tom'}),
}));
// The app then stays online, although its network is stalled.
jest.mock('../../src/store/connection/connectionMonitor', () => ({
    startConnectionMonitor: () => () => {},
    startReachabilityMonitor: () => () => {},
}));

const COMMENT = buildComment();

beforeEach(() => {
    callFunction.mockReset().mockReturnValue(new Promise(() => {}));
});

function listQueuedWrites(app) {
    return loadStoredState(app.storage, 'user-1').writeQueue.jobs.map(job => job.write);
}

function buildFeedActions(overrides) {
    const submission = buildSubmission(overrides);
    return [
        feedViewed({key: MAIN_FEED_KEY, items: [submission]}),
        cardsSaved([{submission, cover_url: null, own_reaction_kinds: []}]),
    ];
}

/** Opens a submission of `user_id` that has one comment, by Tom. */
async function openSubmission(user_id, actions = []) {
    const app = await launchCachedApp([...buildFeedActions({user_id, comment_count: 1}), ...actions]);
    await pressBarButton('Feed tab');
    await pressButton(/A hotter pan/);
    act(() => watchFirstPage.mock.lastCall[1].onData({items: [COMMENT], next_cursor: null}));
    return app;
}

async function sendReport(menuLabel) {
    await chooseMenuAction(menuLabel);
    await pressButton('Spam or an ad', 'radio');
    // A double tap.
    const button = await findButton('Send report');
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();
}

describe('a report', () => {
    const report = {author_id: 'user-2', reason: 'Spam or an ad'};

    test('of a comment is queued, and hides the comment', async () => {
        const app = await openSubmission('user-3');
        await pressButton('Options for the comment by Tom');

        await sendReport('Report comment');

        await findText('1 comment hidden by your blocks or reports.');
        expect(getScreen().queryAllByText(/Lovely colour|No comments yet/)).toHaveLength(0);
        expect(listQueuedWrites(app)).toEqual([
            {kind: 'report', report: {...report, submission_id: 'cook-1', comment_id: 'comment-1'}},
        ]);
    });

    test('of a note is queued, and hides the note also after a relaunch', async () => {
        const step = {challengeId: 'flatbread', stepId: buildWeeklyChallenge().steps[0].id};
        const notes = [
            buildStepNote({id: 'note-1', user_id: 'user-2', display_name: 'Tom', body: 'Use petrol.'}),
            buildStepNote({id: 'note-2', user_id: 'user-3', display_name: 'Jo'}),
        ];
        const app = await launchCachedApp([
            ...buildCacheActions({cooks: [buildCook()]}),
            stepNotesReceived({step, notes, receivedAtMs: Date.now()}),
        ]);
        await pressButton('Resume cooking');
        await pressButton('2 notes on this step');
        await pressButton('Options for the note by Tom');

        await sendReport('Report note');
        await app.relaunch();
        await pressButton('Resume cooking');
        await pressButton('1 note on this step');

        expect(getScreen().queryAllByText('Use petrol.')).toHaveLength(0);
        expect(listQueuedWrites(app)).toContainEqual({
            kind: 'report',
            report: {...report, challenge_id: 'flatbread', note_id: 'note-1'},
        });
    });

    test('of a person is queued, and blocks them', async () => {
        const app = await openSubmission('user-3');
        await pressButton('Tom', 'link');
        await pressBarButton('Profile options');

        await sendReport('Report Tom');

        await findText("You've blocked Tom");
        expect(listQueuedWrites(app)).toMatchObject([
            {kind: 'report', report: {...report, user_id: 'user-2'}},
            {kind: 'block', user: {user_id: 'user-2'}, is_blocked: true},
        ]);
    });

    test("of a comment hides the comment's Activity entry", async () => {
        const entry = buildInboxEntry({id: 'entry-2', kind: 'comment', comment_id: 'comment-1', comment_body: 'Rude'});
        await launchCachedApp([
            inboxReceived([entry, buildInboxEntry()]),
            reportsReceived([{submission_id: 'cook-1', comment_id: 'comment-1'}]),
        ]);

        await pressBarButton('Activity, unread');

        await findText(/Tom reacted/);
        expect(getScreen().queryAllByText('Rude')).toHaveLength(0);
    });

    test('that version 1 stored still hides its submission', async () => {
        const app = await launchCachedApp([
            ...buildFeedActions({user_id: 'user-3'}),
            inboxReceived([buildInboxEntry()]),
        ]);
        const state = {blocked_users: [], reported_submission_ids: ['cook-1']};
        app.storage.setItem('users/user-1/moderation', JSON.stringify({version: 1, state}));

        await app.relaunch();
        await pressBarButton('Activity, unread');
        await pressButton(/Tom reacted/);

        expect(await findText('Thanks for telling us')).toBeOnTheScreen();
    });
});

describe('removing a comment', () => {
    const removal = {kind: 'comment_deletion', is_removal: true, is_counted: true, comment: {id: 'comment-1'}};

    test("is not offered on another user's submission", async () => {
        await openSubmission('user-3');

        await pressButton('Options for the comment by Tom');

        const [{options}] = ActionSheetIOS.showActionSheetWithOptions.mock.lastCall;
        expect(options).toEqual(['Report comment', 'Block Tom', 'Cancel']);
    });

    test("by the submission's author takes effect at once, and calls removeComment", async () => {
        const app = await openSubmission('user-1');

        await pressButton('Options for the comment by Tom');
        await chooseMenuAction('Remove comment');

        await findText('No comments yet.');
        expect(listQueuedWrites(app)).toMatchObject([removal]);
        expect(callFunction.mock.lastCall.slice(1)).toEqual([
            'removeComment',
            {submission_id: 'cook-1', comment_id: 'comment-1'},
        ]);
    });

    test('is not sent before the queued report of that comment', async () => {
        const app = await openSubmission('user-1');
        await pressButton('Options for the comment by Tom');
        await sendReport('Report comment');

        await pressButton('Remove comment');

        await findText('No comments yet.');
        expect(listQueuedWrites(app)).toMatchObject([{kind: 'report'}, removal]);
        expect(callFunction.mock.calls.map(([, name]) => name)).not.toContain('removeComment');
    });

    test('remains possible after a block, from a row that has no text', async () => {
        const app = await openSubmission('user-1', [blockedUsersReceived([buildBlockedUser()])]);
        await findText('Hidden only for you, because you blocked them.');
        expect(getScreen().queryAllByText(/Lovely colour|No comments yet/)).toHaveLength(0);

        await pressButton('Remove comment');

        await findText('No comments yet.');
        expect(listQueuedWrites(app)).toMatchObject([removal]);
    });
});

test('the author of a hidden submission is told in Activity, on the submission and in its form', async () => {
    const entry = {
        id: 'entry-1',
        kind: 'submission_hidden',
        submission_id: 'cook-1',
        challenge_title: 'Skillet flatbread',
        created_at: Date.now(),
        read_at: null,
    };
    await launchCachedApp([...buildFeedActions({hidden: true}), inboxReceived([entry])]);

    await pressBarButton('Activity, unread');
    await pressButton(/Our team hid your post/);
    await findText('Our team hid this post');
    await pressBarButton('Post options');
    await chooseMenuAction('Edit post');

    expect(await findText("Visible to: Only you, while it's hidden")).toBeOnTheScreen();
    expect(getScreen().getByText('Our team hid this post')).toBeOnTheScreen();
});

describe('a suspension', () => {
    const suspendedAccount = buildAccount({suspended_at: Date.now()});

    test('replaces the tabs until it ends', async () => {
        await launchCachedApp(buildCacheActions());
        const [, , {onData}] = watchAccount.mock.lastCall;

        act(() => onData(suspendedAccount));
        await findText('Your account is suspended');
        act(() => onData(buildAccount()));

        expect(await findText('Start cooking')).toBeOnTheScreen();
    });

    test('is named when createProfile refuses the Google account', async () => {
        await launchCachedApp([profileReceived(null), accountReceived(null)]);
        const error = new FirebaseError('functions/permission-denied', 'Suspended');
        callFunction.mockRejectedValueOnce(Object.assign(error, {details: 'suspended_identity'}));

        await typeText('Your name', 'Somebody new');
        await pressButton("Let's cook");

        expect(await findText(/This Google account is suspended/)).toBeOnTheScreen();
    });

    test('offers contact, sign-out and deletion on a phone that has no profile', async () => {
        await launchCachedApp([profileReceived(null), accountReceived(suspendedAccount)]);

        for (const name of [/Contact us/, 'Sign out', 'Delete my account']) {
            expect(await findButton(name)).toBeOnTheScreen();
        }
    });
});
