import {buildBlockedUser} from '../../support/submissionBuilders';
import {setUpSocialContext} from './socialContext';

const {
    firestore,
    deviceSender,
    submissionReference,
    syncCommentNotification,
    syncSubmissionNotifications,
    addComment,
    addReaction,
    readInboxEntries,
    runBeforeNextSend,
    shareWithGroups,
    writeComment,
    writeDocuments,
    writeSubmission,
} = setUpSocialContext();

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
