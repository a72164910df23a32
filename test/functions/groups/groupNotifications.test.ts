import {defineJoinGroup} from '../../../functions/src/groups/joinGroup';
import {
    defineAnswerJoinRequest,
    defineRequestToJoinGroup,
    defineWithdrawJoinRequest,
} from '../../../functions/src/groups/joinRequests';
import {defineRemoveMember} from '../../../functions/src/groups/removeMember';
import {defineSetGroupCookTime} from '../../../functions/src/groups/setGroupCookTime';
import {
    defineSendJoinNotification,
    defineSendJoinRequestNotification,
    defineSyncCookTimeNotifications,
} from '../../../functions/src/notifications/groupNotifications';
import {createInboxPushSender} from '../../../functions/src/notifications/inboxPushSender';
import {parseDocument} from '../../../src/entities/document';
import {notificationSchema} from '../../../src/entities/notification';
import {DAY_MS} from '../../../src/entities/time';
import {INVITE_CODE} from '../../support/groupBuilders';
import {invokeCallable} from '../../support/serverContext';
import {setUpGroupContext} from './groupContext';

const {firestore, createUser, seedGroup} = setUpGroupContext();
const pushSender = createInboxPushSender(firestore);
const sendJoinNotification = defineSendJoinNotification(firestore, pushSender);
const sendJoinRequestNotification = defineSendJoinRequestNotification(firestore, pushSender);
const syncCookTimeNotifications = defineSyncCookTimeNotifications(firestore, pushSender);
const setGroupCookTime = defineSetGroupCookTime(firestore);
const summaryReference = firestore.doc('groups/bakers/private/summary');
const params = {group_id: 'bakers', user_id: 'sam'};
const event = {params, time: new Date().toISOString()};
const tomorrowMs = Date.now() + DAY_MS;

const requestToJoin = () => invokeCallable(defineRequestToJoinGroup(firestore), 'sam', params);
const withdrawRequest = () => invokeCallable(defineWithdrawJoinRequest(firestore), 'sam', params);

/** Returns the event of the change without delivering it. */
async function setCookTime(cook_at_ms) {
    const before = await summaryReference.get();
    await invokeCallable(setGroupCookTime, 'maya', {...params, cook_at_ms});
    return {...event, data: {before, after: await summaryReference.get()}};
}

async function readInboxEntries() {
    const {docs} = await firestore.collectionGroup('notifications').get();
    return docs.map(entry => ({recipientId: entry.ref.parent.parent.id, ...parseDocument(notificationSchema, entry)}));
}

beforeEach(() => Promise.all([seedGroup(['maya', 'tom'], {tags: ['bread']}), createUser('sam')]));

test('sendJoinNotification tells the owner of a join with the code', async () => {
    await invokeCallable(defineJoinGroup(firestore), 'sam', {invite_code: INVITE_CODE});

    await sendJoinNotification.run(event);

    expect(await readInboxEntries()).toMatchObject([{recipientId: 'maya', kind: 'member_joined', actor_id: 'sam'}]);
});

test('sendJoinNotification tells the requester of an approval', async () => {
    await requestToJoin();
    await invokeCallable(defineAnswerJoinRequest(firestore), 'maya', {...params, is_approved: true});

    await sendJoinNotification.run(event);

    expect(await readInboxEntries()).toMatchObject([{recipientId: 'sam', kind: 'join_approved', actor_id: 'maya'}]);
});

test('sendJoinRequestNotification tells the owner once of a request that is withdrawn and repeated', async () => {
    await requestToJoin();
    await sendJoinRequestNotification.run(event);
    await withdrawRequest();
    await requestToJoin();

    await sendJoinRequestNotification.run(event);

    expect(await readInboxEntries()).toMatchObject([{recipientId: 'maya', kind: 'join_request', actor_id: 'sam'}]);
});

test('sendJoinRequestNotification sends nothing for a request that was withdrawn before the event', async () => {
    await requestToJoin();
    await withdrawRequest();

    await sendJoinRequestNotification.run(event);

    expect(await readInboxEntries()).toEqual([]);
});

test('setGroupCookTime refuses a past time and keeps the stored one', async () => {
    await setCookTime(tomorrowMs);

    expect(await invokeCallable(setGroupCookTime, 'maya', {...params, cook_at_ms: 1})).toEqual({status: 'in_past'});
    expect((await summaryReference.get()).get('cook_at_ms')).toBe(tomorrowMs);
});

describe('syncCookTimeNotifications', () => {
    test.each([
        ['set twice', tomorrowMs, {cook_at_ms: tomorrowMs, is_change: false}],
        ['changed', tomorrowMs + 1, {cook_at_ms: tomorrowMs + 1, is_change: true}],
        ['cancelled', null, {cook_at_ms: null}],
    ])('leaves each other member one entry for a time that is %s', async (_, nextTimeMs, expectedFields) => {
        await syncCookTimeNotifications.run(await setCookTime(tomorrowMs));

        await syncCookTimeNotifications.run(await setCookTime(nextTimeMs));

        expect(await readInboxEntries()).toMatchObject([{recipientId: 'tom', kind: 'cook_time', ...expectedFields}]);
    });

    test('keeps the latest time when an earlier event is delivered last', async () => {
        const earlierEvent = await setCookTime(tomorrowMs);
        await syncCookTimeNotifications.run(await setCookTime(tomorrowMs + 1));

        await syncCookTimeNotifications.run(earlierEvent);

        expect(await readInboxEntries()).toMatchObject([{cook_at_ms: tomorrowMs + 1}]);
    });

    test('sends nothing to a member who was removed before the event is delivered', async () => {
        const lateEvent = await setCookTime(tomorrowMs);
        await invokeCallable(defineRemoveMember(firestore), 'maya', {...params, user_id: 'tom'});

        await syncCookTimeNotifications.run(lateEvent);

        expect(await readInboxEntries()).toEqual([]);
    });

    test('tells the members of a version 1 group, which has no summary', async () => {
        await summaryReference.delete();

        await syncCookTimeNotifications.run(await setCookTime(tomorrowMs));

        expect(await readInboxEntries()).toMatchObject([{recipientId: 'tom', kind: 'cook_time'}]);
    });

    test('sends nothing when a time that has passed is cancelled', async () => {
        await summaryReference.update({cook_at_ms: 1});

        await syncCookTimeNotifications.run(await setCookTime(null));

        expect(await readInboxEntries()).toEqual([]);
    });

    test('sends nothing to a member whose group toggle is off', async () => {
        await firestore.doc('notification_prefs/tom').update({group_posts: false});

        await syncCookTimeNotifications.run(await setCookTime(tomorrowMs));

        expect(await readInboxEntries()).toEqual([]);
    });
});
