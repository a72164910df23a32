import {defineCreateGroup} from '../../functions/src/groups/createGroup';
import {defineJoinGroup} from '../../functions/src/groups/joinGroup';
import {defineRequestToJoinGroup} from '../../functions/src/groups/joinRequests';
import {createInboxPushSender} from '../../functions/src/notifications/inboxPushSender';
import {defineSendReactionNotification} from '../../functions/src/notifications/sendReactionNotification';
import {defineSyncCommentNotification} from '../../functions/src/notifications/syncCommentNotification';
import {defineSyncSubmissionNotifications} from '../../functions/src/notifications/syncSubmissionNotifications';
import {defineCreateProfile} from '../../functions/src/profiles/createProfile';
import {getHiddenMarkerReference} from '../../functions/src/reports/hiddenSubmissions';
import {defineCreateSubmission} from '../../functions/src/submissions/createSubmission';
import {getObjectKeys} from '../../src/entities/photo';
import {buildChallenge, buildCompletedCook, getDocumentFields} from './builders';
import {invokeCallable} from './serverContext';
import {buildBlockedUser, buildComment, buildPhoto, buildReaction, buildReport} from './submissionBuilders';
import {captureWriteEvent} from './writeEvent';

export const SUBJECT_USER = {user_id: 'subject-uid', display_name: 'Zephyrine', avatar_url: null};
export const OTHER_USER = {user_id: 'other-uid', display_name: 'Bartholomew', avatar_url: null};

const CREATED_AT = new Date('2027-01-02T12:00Z');

async function createGroup({firestore}, owner, member) {
    const request = {request_id: member === null ? 'solo' : 'shared', name: 'Saturday Bakers', tags: ['bread']};
    const {group_id, invite_code} = await invokeCallable(defineCreateGroup(firestore), owner.user_id, request);
    if (member !== null) {
        await invokeCallable(defineJoinGroup(firestore), member.user_id, {invite_code});
    }
    return group_id;
}

async function createSubmission({firestore, mediaClient, pushSender}, {user_id}, cook_id, group_ids) {
    const reference = firestore.doc(`submissions/${cook_id}`);
    const photos = [buildPhoto({user_id, cook_id})];
    const visibility = group_ids.length > 0 ? 'groups' : 'public';
    const request = {cook_id, photos, reflection: 'Crisp.', tags: [], visibility, group_ids};
    mediaClient.addObjects(getObjectKeys(photos));
    await firestore.doc(`cooks/${cook_id}`).set(getDocumentFields(buildCompletedCook({user_id})));
    const before = await reference.get();
    await invokeCallable(defineCreateSubmission(firestore, mediaClient), user_id, request);
    await defineSyncSubmissionNotifications(firestore, pushSender).run({
        data: {before, after: await reference.get()},
        params: {submission_id: cook_id},
        time: CREATED_AT.toISOString(),
    });
}

/** Makes `author` comment on, react to and report a submission. */
async function createResponses({firestore, pushSender}, author, submission_id) {
    const params = {submission_id, comment_id: 'comment-1'};
    const reaction = buildReaction({user_id: author.user_id, submission_id});
    const report = buildReport({reporter_id: author.user_id, submission_id});
    const commentReference = firestore.doc(`submissions/${submission_id}/comments/comment-1`);
    const reactionReference = firestore.doc(`submissions/${submission_id}/reactions/${reaction.id}`);
    const commentEvent = await captureWriteEvent(
        commentReference,
        getDocumentFields(buildComment({...author, created_at: Date.now()})),
        params,
    );
    const reactionEvent = await captureWriteEvent(reactionReference, getDocumentFields(reaction), params);
    await defineSyncCommentNotification(firestore, pushSender).run(commentEvent);
    await defineSendReactionNotification(firestore, pushSender).run({...reactionEvent, data: reactionEvent.data.after});
    await firestore.doc(`reports/${report.id}`).set(getDocumentFields(report));
}

async function createCookAlongDocuments({firestore}, author, cook_id) {
    const presence = {...author, step: 0, joined_at: CREATED_AT, lastBeat: CREATED_AT};
    const stepNote = {...author, cook_id, step_id: 'knead', body: 'Sticky.', created_at: CREATED_AT};
    await firestore.doc(`challenges/flatbread/presence/${author.user_id}`).set(presence);
    await firestore.collection('challenges/flatbread/step_notes').add(stepNote);
}

/** Makes `SUBJECT_USER` use every feature with `OTHER_USER`. What the server writes comes from the real functions. */
export async function createUserActivity(firestore, mediaClient) {
    const dependencies = {firestore, mediaClient, pushSender: createInboxPushSender(firestore)};
    const auth = {getUser: async uid => ({providerData: [{providerId: 'google.com', uid}]})};
    const subjectId = SUBJECT_USER.user_id;
    await firestore.doc('challenges/flatbread').set(getDocumentFields(buildChallenge({release_at: 0})));
    for (const {user_id, display_name} of [SUBJECT_USER, OTHER_USER]) {
        const request = {display_name, units: 'metric', utc_offset_minutes: 0};
        await invokeCallable(defineCreateProfile(firestore, auth), user_id, request);
    }

    const groupId = await createGroup(dependencies, SUBJECT_USER, OTHER_USER);
    await createGroup(dependencies, SUBJECT_USER, null);
    await createGroup(dependencies, OTHER_USER, SUBJECT_USER);
    const requestedGroupId = await createGroup(dependencies, OTHER_USER, null);
    await invokeCallable(defineRequestToJoinGroup(firestore), subjectId, {group_id: requestedGroupId});
    await invokeCallable(defineJoinGroup(firestore), subjectId, {invite_code: 'AAAAAAAA'});

    await createSubmission(dependencies, SUBJECT_USER, 'cook-1', []);
    await createSubmission(dependencies, SUBJECT_USER, 'cook-2', [groupId]);
    await createSubmission(dependencies, OTHER_USER, 'cook-3', []);
    await createResponses(dependencies, SUBJECT_USER, 'cook-3');
    await createResponses(dependencies, OTHER_USER, 'cook-1');
    await getHiddenMarkerReference(firestore, subjectId, 'cook-4').set({created_at: CREATED_AT});
    mediaClient.addObjects(getObjectKeys([buildPhoto({user_id: subjectId, cook_id: 'unposted-cook'})]));

    await createCookAlongDocuments(dependencies, SUBJECT_USER, 'cook-1');
    await createCookAlongDocuments(dependencies, OTHER_USER, 'cook-3');
    for (const [owner, blockedUser] of [
        [SUBJECT_USER, OTHER_USER],
        [OTHER_USER, SUBJECT_USER],
    ]) {
        const path = `accounts/${owner.user_id}/blocked_users/${blockedUser.user_id}`;
        const {user_id} = blockedUser;
        const report = buildReport({target: {user_id}, author_id: user_id, reporter_id: owner.user_id});
        await firestore.doc(path).set(getDocumentFields(buildBlockedUser(blockedUser)));
        await firestore.doc(`reports/${report.id}`).set(getDocumentFields(report));
    }
}

/** `listDocuments` also returns a missing document that has subcollections. */
export async function readAllDocuments(parent) {
    const collections = await parent.listCollections();
    const references = (await Promise.all(collections.map(collection => collection.listDocuments()))).flat();
    const subtrees = references.map(async reference => [await reference.get(), ...(await readAllDocuments(reference))]);
    return (await Promise.all(subtrees)).flat();
}

/** Scans all of Firestore, and returns the sorted ids of the collections that have `text` in a path or a field. */
export async function findCollectionIds(firestore, text) {
    const collectionIds = (await readAllDocuments(firestore))
        .filter(snapshot => JSON.stringify([snapshot.ref.path, snapshot.data()]).includes(text))
        .map(snapshot => snapshot.ref.parent.id);
    return [...new Set(collectionIds)].sort();
}
