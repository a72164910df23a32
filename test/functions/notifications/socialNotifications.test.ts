import {createInboxPushSender} from '../../../functions/src/notifications/inboxPushSender';
import {defineSendReactionNotification} from '../../../functions/src/notifications/sendReactionNotification';
import {defineSyncCommentNotification} from '../../../functions/src/notifications/syncCommentNotification';
import {defineSyncSubmissionNotifications} from '../../../functions/src/notifications/syncSubmissionNotifications';
import {parseDocument} from '../../../src/entities/document';
import {notificationSchema} from '../../../src/entities/notification';
import {FakePushSender} from '../../fakes/FakePushSender';
import {getDocumentFields} from '../../support/builders';
import {buildGroupDocuments} from '../../support/groupBuilders';
import {setUpServerContext} from '../../support/serverContext';
import {buildBlockedUser, buildComment, buildReaction, buildSubmission} from '../../support/submissionBuilders';
import {buildUsageDocuments} from '../../support/usage';
import {captureWriteEvent} from '../../support/writeEvent';

const {firestore, createUser, writeDocuments} = setUpServerContext();
const deviceSender = new FakePushSender();
const inboxSender = createInboxPushSender(firestore, deviceSender);
const sendReactionNotification = defineSendReactionNotification(firestore, inboxSender);
const syncCommentNotification = defineSyncCommentNotification(firestore, inboxSender);
const syncSubmissionNotifications = defineSyncSubmissionNotifications(firestore, inboxSender);
const submissionReference = firestore.doc('submissions/cook-1');

/** Writes Maya's submission, or deletes it when `overrides` is null. Returns the event without delivering it. */
function writeSubmission(overrides = {}) {
    const fields = overrides && getDocumentFields(buildSubmission({user_id: 'maya', ...overrides}));
    return captureWriteEvent(submissionReference, fields, {submission_id: 'cook-1'});
}

/** Writes Tom's comment, or deletes it when `overrides` is null. Returns the event without delivering it. */
function writeComment(overrides = {}, comment_id = 'comment-1') {
    const fields = overrides && getDocumentFields(buildComment({user_id: 'tom', ...overrides}));
    const reference = submissionReference.collection('comments').doc(comment_id);
    return captureWriteEvent(reference, fields, {submission_id: 'cook-1', comment_id});
}

async function addReaction(user_id, kind = 'fire') {
    const reaction = buildReaction({user_id, kind});
    const reference = submissionReference.collection('reactions').doc(reaction.id);
    const event = await captureWriteEvent(reference, getDocumentFields(reaction), {submission_id: 'cook-1'});
    await sendReactionNotification.run({...event, data: event.data.after});
}

async function addComment(user_id, commentId) {
    await syncCommentNotification.run(await writeComment({user_id}, commentId));
}

async function shareWithGroups(group_ids, overrides) {
    await syncSubmissionNotifications.run(await writeSubmission({group_ids, ...overrides}));
}

async function readInboxEntries() {
    const {docs} = await firestore.collectionGroup('notifications').get();
    return docs.map(snapshot => parseDocument(notificationSchema, snapshot));
}

/** Runs `action` after the trigger's reads and before its next send. */
function runBeforeNextSend(action) {
    jest.spyOn(inboxSender, 'send').mockImplementationOnce(async message => {
        await action();
        await inboxSender.send(message);
    });
}

beforeEach(() =>
    Promise.all([
        ...['Maya', 'Tom', 'Ana'].map(display_name =>
            createUser(display_name.toLowerCase(), {profile: {display_name}, prefs: {push_token: 'token-1'}}),
        ),
        writeDocuments({
            ...buildGroupDocuments('family', ['maya', 'tom'], {name: 'The Lins'}),
            ...buildGroupDocuments('bakers', ['maya', 'tom', 'ana']),
        }),
        writeSubmission(),
    ]),
);

afterEach(() => {
    deviceSender.reset();
    jest.restoreAllMocks();
});

describe.each([
    ['reactions', 'tom', 'maya', () => addReaction('tom'), {actor_name: 'Tom', reaction_kind: 'fire'}],
    ['comments', 'tom', 'maya', () => addComment('tom'), {actor_name: 'Tom', comment_body: 'Lovely colour.'}],
    ['group_posts', 'maya', 'tom', () => shareWithGroups(['family']), {actor_name: 'Maya', group_name: 'The Lins'}],
])('the trigger for %s', (toggle, actorId, recipientId, performAction, expectedFields) => {
    test('sends one message with the push token, to the recipient alone', async () => {
        await performAction();

        expect(deviceSender.messages).toMatchObject([
            {recipientId, pushToken: 'token-1', notification: {submission_id: 'cook-1', ...expectedFields}},
        ]);
    });

    test.each([
        ['the toggle is off', () => firestore.doc(`notification_prefs/${recipientId}`).update({[toggle]: false})],
        [
            'the actor is blocked',
            () => writeDocuments({[`accounts/${recipientId}/blocked_users/${actorId}`]: buildBlockedUser()}),
        ],
        ['the recipient is deleted', () => firestore.doc(`notification_prefs/${recipientId}`).delete()],
        ['the actor is deleted', () => firestore.doc(`profiles/${actorId}`).delete()],
    ])('sends nothing when %s', async (_, setUpCondition) => {
        await setUpCondition();

        await performAction();

        expect(await readInboxEntries()).toEqual([]);
    });

    test('leaves no entry once the submission is deleted', async () => {
        await performAction();

        await syncSubmissionNotifications.run(await writeSubmission(null));

        expect(await readInboxEntries()).toEqual([]);
    });

    test('leaves no entry when the submission is deleted during the send', async () => {
        runBeforeNextSend(() => firestore.recursiveDelete(submissionReference));

        await performAction();

        expect(await readInboxEntries()).toEqual([]);
    });
});

describe.each([
    ['sendReactionNotification', addReaction],
    ['syncCommentNotification', addComment],
])('%s', (_, addResponse) => {
    test('sends nothing for the action of the author', async () => {
        await addResponse('maya');

        expect(deviceSender.messages).toEqual([]);
    });

    test('sends nothing for a hidden submission', async () => {
        await writeSubmission({hidden: true});

        await addResponse('tom');

        expect(deviceSender.messages).toEqual([]);
    });
});

test.each([
    [1, 'the same reaction again', 'tom', 'fire'],
    [1, 'another kind', 'tom', 'yum'],
    [2, 'another person', 'ana', 'fire'],
])('sendReactionNotification sends %d in all for a reaction and %s', async (expectedCount, _, userId, kind) => {
    await addReaction('tom', 'fire');

    await addReaction(userId, kind);

    expect(deviceSender.messages).toHaveLength(expectedCount);
});

test('syncCommentNotification deletes the entry of the deleted comment alone', async () => {
    await addComment('tom', 'comment-1');
    await addComment('tom', 'comment-2');

    await syncCommentNotification.run(await writeComment(null, 'comment-1'));

    expect(await readInboxEntries()).toMatchObject([{comment_id: 'comment-2'}]);
});

test('syncCommentNotification sends nothing when the deletion is delivered before the creation', async () => {
    const creationEvent = await writeComment();
    await syncCommentNotification.run(await writeComment(null));

    await syncCommentNotification.run(creationEvent);

    expect(deviceSender.messages).toEqual([]);
});

describe("after Ana's comment", () => {
    async function addReply(audience_ids) {
        await syncCommentNotification.run(await writeComment({audience_ids}, 'reply'));
    }

    async function readEntryKinds() {
        return (await readInboxEntries()).map(entry => entry.kind).sort();
    }

    beforeEach(async () => {
        await writeSubmission({group_ids: ['family', 'bakers']});
        await firestore.doc('accounts/ana').update({group_ids: ['bakers']});
        await writeComment({user_id: 'ana', audience_ids: ['bakers'], created_at: 0});
    });

    test.each([
        [
            ['family', 'bakers'],
            ['ana', 'maya'],
        ],
        [['family'], ['maya']],
    ])('a comment for %j notifies %j', async (audienceIds, expectedIds) => {
        await addReply(audienceIds);

        expect(deviceSender.getRecipientIds()).toEqual(expectedIds);
    });

    test("a public answer by the submission's author notifies Ana", async () => {
        await writeSubmission();

        await addComment('maya', 'reply');

        expect(deviceSender.messages).toMatchObject([
            {recipientId: 'ana', notification: {kind: 'reply', group_id: null}},
        ]);
    });

    test('a comment that preceded it does not notify Ana when its event is late', async () => {
        await syncCommentNotification.run(await writeComment({audience_ids: ['bakers'], created_at: -1}, 'first'));

        expect(deviceSender.getRecipientIds()).toEqual(['maya']);
    });

    test.each([
        ['the post becomes private', () => shareWithGroups([], {visibility: 'private'})],
        ["the reply leaves Ana's group", () => addReply(['family'])],
    ])("only the author's entry about a reply remains when %s", async (_, changeAudience) => {
        await addReply(['family', 'bakers']);

        await changeAudience();

        expect(await readEntryKinds()).toEqual(['comment']);
    });
});

describe('syncSubmissionNotifications', () => {
    test.each([
        ['hidden', ['family', 'bakers'], {hidden: true}, []],
        ['made private', [], {visibility: 'private'}, []],
        ['narrowed', ['family'], {}, ['family']],
        ['made public', [], {}, ['bakers', 'family']],
    ])(
        'keeps only the entries of those who can read a submission that is %s',
        async (_, groupIds, fields, expectedIds) => {
            await shareWithGroups(['family', 'bakers']);

            await shareWithGroups(groupIds, fields);

            expect((await readInboxEntries()).map(entry => entry.group_id)).toEqual(expectedIds);
        },
    );

    test.each([
        ['a new post', 1, 50, ['family']],
        ['the 50th repost of a day', 2, 49, ['family']],
        ['the 51st repost of a day', 2, 50, []],
    ])('decides by the repost limit whether %s notifies', async (_, revision, repostCount, expectedIds) => {
        await writeDocuments(buildUsageDocuments('maya', 'repost', repostCount));

        await shareWithGroups(['family'], {revision});

        expect((await readInboxEntries()).map(entry => entry.group_id)).toEqual(expectedIds);
    });

    test('leaves no entry when the submission becomes private during the send', async () => {
        runBeforeNextSend(() => shareWithGroups([], {visibility: 'private'}));

        await shareWithGroups(['family']);

        expect(await readInboxEntries()).toEqual([]);
    });

    test('notifies a member of two groups once for a new submission', async () => {
        await submissionReference.delete();

        await shareWithGroups(['family', 'bakers']);

        expect(deviceSender.getRecipientIds()).toEqual(['ana', 'tom']);
    });

    test('notifies only the new readers when an edit adds a group', async () => {
        await shareWithGroups(['family']);
        deviceSender.reset();

        await shareWithGroups(['family', 'bakers']);

        expect(deviceSender.getRecipientIds()).toEqual(['ana']);
    });

    test.each([
        ['the post is hidden', {hidden: true}, {hidden: true}],
        ['staff restore the post', {group_ids: ['family'], hidden: true}, {hidden: false}],
        ['an edit adds no group', {group_ids: ['family']}, {reflection: 'More salt next time.'}],
    ])('sends nothing when %s', async (_, previousFields, nextFields) => {
        await writeSubmission(previousFields);

        await shareWithGroups(['family'], nextFields);

        expect(deviceSender.messages).toEqual([]);
    });

    test('skips a group that the submission left before the event was delivered', async () => {
        const event = await writeSubmission({group_ids: ['family', 'bakers']});
        await writeSubmission({group_ids: ['family']});

        await syncSubmissionNotifications.run(event);

        expect(deviceSender.getRecipientIds()).toEqual(['tom']);
    });

    test('rejects after notifying the others when one recipient fails, and a retry completes the send', async () => {
        const event = await writeSubmission({group_ids: ['family', 'bakers']});
        jest.spyOn(inboxSender, 'send').mockRejectedValueOnce(new Error('UNAVAILABLE'));

        await expect(syncSubmissionNotifications.run(event)).rejects.toThrow('failed for 1 of the recipients');
        expect(deviceSender.getRecipientIds()).toEqual(['ana']);

        await syncSubmissionNotifications.run(event);
        expect(deviceSender.getRecipientIds()).toEqual(['ana', 'tom']);
    });
});
