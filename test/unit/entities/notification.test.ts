import {
    formatNotification,
    getNotificationTarget,
    listArrivedEntries,
    notificationSchema,
    omitBlockedActors,
} from '../../../src/entities/notification';
import {buildInboxEntries} from '../../support/notificationBuilders';

const socialFields = {
    actor_id: 'jo',
    actor_name: 'Jo',
    actor_avatar_url: null,
    submission_id: 'cook-1',
    challenge_title: 'Skillet flatbread',
};
const reaction = {...socialFields, kind: 'reaction', reaction_kind: 'fire'};
const comment = {...socialFields, kind: 'comment', comment_id: 'comment-1', comment_body: 'Lovely!\n\nWhich flour?'};
const groupSubmission = {...socialFields, kind: 'group_post', group_id: 'family', group_name: 'The Lins'};
const reply = {...comment, kind: 'reply', group_id: 'family'};
const groupFields = {
    actor_id: 'jo',
    actor_name: 'Jo',
    actor_avatar_url: null,
    group_id: 'family',
    group_name: 'The Lins',
};
const cookTime = {...groupFields, kind: 'cook_time', cook_at_ms: new Date(2027, 0, 10, 17).getTime(), is_change: false};
const saturdayDrop = {kind: 'saturday_drop', week_date: '2027-01-09', challenge: {id: 'dal', title: 'Tarka dal'}};
const fridayReminder = {kind: 'friday_reminder', week_date: '2027-01-02', current_streak: 3};

test.each([
    ['Jo reacted 🔥 to your post', 'Skillet flatbread', reaction],
    ['Jo commented on your post', 'Lovely! Which flour?', comment],
    ['Jo posted in The Lins', 'Skillet flatbread', groupSubmission],
    ['<b>Jo</b> posted in The Lins', 'Skillet flatbread', {...groupSubmission, actor_name: '<b>Jo</b>'}],
    ['Jo also commented on Skillet flatbread', 'Lovely! Which flour?', reply],
    ['Jo joined The Lins', 'They used your invitation.', {...groupFields, kind: 'member_joined'}],
    ['Jo asked to join The Lins', 'They found it by its tags.', {...groupFields, kind: 'join_request'}],
    ["You're in The Lins", 'Jo approved your request.', {...groupFields, kind: 'join_approved'}],
    ['Jo set a time to cook together in The Lins', 'Sun 10 Jan, 17:00', cookTime],
    ['Jo changed the time to cook together in The Lins', 'Sun 10 Jan, 17:00', {...cookTime, is_change: true}],
    [
        'Jo cancelled cooking together in The Lins',
        'You can still cook whenever it suits you.',
        {...cookTime, cook_at_ms: null},
    ],
    ["This week's challenge is here", 'Tarka dal', saturdayDrop],
    ["This week's challenge is here", "Come and see what we're all cooking.", {...saturdayDrop, challenge: null}],
    [
        'Keep your 3-week streak going',
        'Finish any recipe before midnight on Friday and the week counts.',
        fridayReminder,
    ],
    [
        "There's still time to cook this week",
        'Finish any recipe before midnight on Friday to start a streak.',
        {...fridayReminder, current_streak: 0},
    ],
])('formatNotification returns "%s" with "%s"', (title, body, content) => {
    expect(formatNotification(content, true)).toEqual({title, body});
});

test('formatNotification formats a cook time for a 12-hour clock', () => {
    expect(formatNotification(cookTime, false).body).toBe('Sun 10 Jan, 5:00 pm');
});

test.each([
    ['a reaction', reaction, {type: 'submission', submission_id: 'cook-1'}],
    ['a comment', comment, {type: 'submission', submission_id: 'cook-1'}],
    ['a group post', groupSubmission, {type: 'submission', submission_id: 'cook-1'}],
    ['a reply', reply, {type: 'submission', submission_id: 'cook-1'}],
    ['a cook time', cookTime, {type: 'group', group_id: 'family'}],
    ['a Saturday drop', saturdayDrop, {type: 'challenge', challenge_id: 'dal'}],
    ['a Saturday drop with no challenge', {...saturdayDrop, challenge: null}, {type: 'this_week'}],
    ['a Friday reminder', fridayReminder, {type: 'this_week'}],
])('getNotificationTarget returns the subject of %s', (_, content, expected) => {
    expect(getNotificationTarget(content)).toEqual(expected);
});

test('notificationSchema parses stored timestamps to milliseconds', () => {
    const fields = {...comment, id: 'entry-1', created_at: {toMillis: () => 1000}, read_at: null};

    expect(notificationSchema.parse(fields)).toEqual({...comment, id: 'entry-1', created_at: 1000, read_at: null});
});

test('omitBlockedActors keeps reminders and the entries of other actors', () => {
    const otherComment = {...comment, actor_id: 'tom'};

    expect(omitBlockedActors([reaction, otherComment, saturdayDrop], ['jo'])).toEqual([otherComment, saturdayDrop]);
});

describe('listArrivedEntries', () => {
    const entries = buildInboxEntries(21);

    test.each([
        ['the first entry of an empty inbox', [], entries.slice(0, 1), ['entry-1']],
        ['a new entry on a full page', entries.slice(1), entries.slice(0, 20), ['entry-1']],
        ['an entry that was delivered after a newer one', entries.slice(0, 1), entries.slice(0, 2), ['entry-2']],
        ['nothing for a repeated snapshot', entries.slice(0, 2), entries.slice(0, 2), []],
        ['nothing when a deletion moves an older entry onto the page', entries.slice(0, 20), entries.slice(1), []],
    ])('returns %s', (_, previousPage, page, expectedIds) => {
        expect(listArrivedEntries(previousPage, page).map(({id}) => id)).toEqual(expectedIds);
    });
});
