import {createInboxPushSender} from '../../../functions/src/notifications/inboxPushSender';
import {defineSendWeeklyNotifications} from '../../../functions/src/notifications/sendWeeklyNotifications';
import {FakePushSender} from '../../fakes/FakePushSender';
import {buildChallenge, buildNotificationPrefs, getDocumentFields} from '../../support/builders';
import {setUpServerContext} from '../../support/serverContext';

const SATURDAY_TIME = '2027-01-09T08:00Z';
const FRIDAY_TIME = '2027-01-08T18:00Z';

const {firestore, createUser, writeDocuments} = setUpServerContext();
const pushSender = new FakePushSender();

function runSchedule(scheduleTime, sender = pushSender) {
    return defineSendWeeklyNotifications(firestore, sender).run({scheduleTime});
}

function createChallenge(overrides = {}) {
    const challenge = buildChallenge({week_date: '2027-01-09', ...overrides});
    return writeDocuments({[`challenges/${challenge.id}`]: getDocumentFields(challenge)});
}

beforeEach(() => createChallenge({id: 'soup', week_date: '2026-12-26'}));
afterEach(() => pushSender.reset());

test.each([
    ['saturday_drop', 'auckland', '2027-01-08T19:00Z'],
    ['saturday_drop', 'kathmandu', '2027-01-09T02:15Z'],
    ['saturday_drop', 'los-angeles', '2027-01-09T16:00Z'],
    ['friday_reminder', 'auckland', '2027-01-08T05:00Z'],
    ['friday_reminder', 'kathmandu', '2027-01-08T12:15Z'],
    ['friday_reminder', 'los-angeles', '2027-01-09T02:00Z'],
])('sendWeeklyNotifications sends %s to %s alone at %s', async (kind, recipientId, scheduleTime) => {
    await Promise.all([
        createChallenge(),
        createUser('auckland', {prefs: {utc_offset_minutes: 780}}),
        createUser('kathmandu', {prefs: {utc_offset_minutes: 345}}),
        createUser('los-angeles', {prefs: {utc_offset_minutes: -480}}),
    ]);

    await runSchedule(scheduleTime);

    expect(pushSender.messages).toMatchObject([{recipientId, notification: {kind}}]);
});

test('sendWeeklyNotifications follows the offset that the phone stores after a clock change', async () => {
    await createChallenge({week_date: '2027-03-20'});
    await createUser('maya', {prefs: {utc_offset_minutes: -420}});

    await runSchedule('2027-03-20T15:00Z');
    await runSchedule('2027-03-20T16:00Z');

    expect(pushSender.messages).toMatchObject([{notification: {created_at: Date.UTC(2027, 2, 20, 15)}}]);
});

test.each([
    ['the week has no challenge', {week_date: '2027-01-02'}],
    ['the challenge is not released', {release_at: Date.UTC(2027, 0, 9, 9)}],
])('sendWeeklyNotifications sends no Saturday drop when %s', async (_, overrides) => {
    await createChallenge(overrides);
    await createUser('maya');

    await runSchedule(SATURDAY_TIME);

    expect(pushSender.messages).toEqual([]);
});

test('sendWeeklyNotifications sends no Friday reminder before the first challenge', async () => {
    await Promise.all([firestore.doc('challenges/soup').delete(), createChallenge(), createUser('maya')]);

    await runSchedule(FRIDAY_TIME);

    expect(pushSender.messages).toEqual([]);
});

test('sendWeeklyNotifications reminds only the users whose week is not counted', async () => {
    await createUser('maya', {profile: {current_streak: 4, last_streak_week: '2027-01-02'}});
    await createUser('jo', {profile: {current_streak: 3, last_streak_week: '2026-12-26'}});

    await runSchedule(FRIDAY_TIME);

    expect(pushSender.messages).toMatchObject([{recipientId: 'jo', notification: {current_streak: 3}}]);
});

test.each([
    ['saturday_drop', SATURDAY_TIME],
    ['friday_reminder', FRIDAY_TIME],
])('sendWeeklyNotifications skips a user whose %s toggle is off', async (toggle, scheduleTime) => {
    await Promise.all([createChallenge(), createUser('maya', {prefs: {[toggle]: false}}), createUser('jo')]);

    await runSchedule(scheduleTime);

    expect(pushSender.getRecipientIds()).toEqual(['jo']);
});

test.each([
    ['the run is repeated', 0, SATURDAY_TIME],
    ['the user travels west and reaches 08:00 again', -60, '2027-01-09T09:00Z'],
])('sendWeeklyNotifications sends once when %s', async (_, utc_offset_minutes, secondTime) => {
    const inboxSender = createInboxPushSender(firestore, pushSender);
    await createChallenge();
    await createUser('maya', {prefs: {push_token: 'token-1'}});
    await runSchedule(SATURDAY_TIME, inboxSender);
    await firestore.doc('notification_prefs/maya').update({utc_offset_minutes});

    await runSchedule(secondTime, inboxSender);

    expect(pushSender.messages).toMatchObject([{recipientId: 'maya', pushToken: 'token-1'}]);
});

test('sendWeeklyNotifications reaches the later pages before it rejects for a failed recipient', async () => {
    const prefs = getDocumentFields(buildNotificationPrefs());
    const entries = Array.from({length: 201}, (_, index) => [`notification_prefs/user-${index}`, prefs]);
    await Promise.all([createChallenge(), writeDocuments(Object.fromEntries(entries))]);
    pushSender.failingRecipientIds = ['user-0'];

    await expect(runSchedule(SATURDAY_TIME)).rejects.toThrow('failed for 1 of the recipients');

    expect(pushSender.messages).toHaveLength(200);
});
