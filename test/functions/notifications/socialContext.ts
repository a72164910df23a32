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
import {buildComment, buildReaction, buildSubmission} from '../../support/submissionBuilders';
import {captureWriteEvent} from '../../support/writeEvent';

/** Starts each test with Maya's public submission. She is in `family` with Tom, and in `bakers` with Tom and Ana. */
export function setUpSocialContext() {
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

    return {
        firestore,
        deviceSender,
        inboxSender,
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
    };
}
