import {closeAccount} from '../../../functions/src/accounts/closeAccount';
import {defineJoinGroup} from '../../../functions/src/groups/joinGroup';
import {defineLeaveGroup} from '../../../functions/src/groups/leaveGroup';
import {defineSyncLatestSubmissions} from '../../../functions/src/groups/syncLatestSubmissions';
import {defineSyncMemberStreaks} from '../../../functions/src/groups/syncMemberStreaks';
import {groupSummarySchema} from '../../../src/entities/groupSummary';
import {buildProfile, getDocumentFields} from '../../support/builders';
import {buildIds, INVITE_CODE} from '../../support/groupBuilders';
import {invokeCallable} from '../../support/serverContext';
import {buildPhoto, buildSubmission} from '../../support/submissionBuilders';
import {captureWriteEvent} from '../../support/writeEvent';
import {setUpGroupContext} from './groupContext';

const SUMMARY_PATH = 'groups/bakers/private/summary';
const STREAK = {current_streak: 3, best_streak: 5, last_streak_week: '2027-01-02'};

const {firestore, createUser, readDocument, seedGroup} = setUpGroupContext();
const syncLatestSubmissions = defineSyncLatestSubmissions(firestore);
const syncMemberStreaks = defineSyncMemberStreaks(firestore);

const leaveGroup = () => invokeCallable(defineLeaveGroup(firestore), 'tom', {group_id: 'bakers'});
const readSummary = async () => groupSummarySchema.parse(await readDocument(SUMMARY_PATH));
const readLatestIds = async () => (await readSummary()).latest_submissions.map(({id}) => id);
const readWeeks = async () => (await readSummary()).last_streak_weeks_by_user_id;

function writeStreak(streak) {
    return captureWriteEvent(firestore.doc('profiles/tom'), getDocumentFields(buildProfile(streak)), {user_id: 'tom'});
}

/** Writes Tom's submission, or deletes it when `overrides` is null. Returns the event without delivering it. */
function writeSubmission(id, overrides) {
    const fields =
        overrides && getDocumentFields(buildSubmission({id, user_id: 'tom', group_ids: ['bakers'], ...overrides}));
    return captureWriteEvent(firestore.doc(`submissions/${id}`), fields, {submission_id: id});
}

beforeEach(() => seedGroup(['maya', 'tom']));

test("joinGroup copies the caller's streak", async () => {
    await createUser('sam', {profile: STREAK});

    await invokeCallable(defineJoinGroup(firestore), 'sam', {invite_code: INVITE_CODE});

    expect(await readDocument('groups/bakers/members/sam')).toMatchObject(STREAK);
    expect(await readWeeks()).toEqual({maya: null, tom: null, sam: '2027-01-02'});
});

test.each([
    ['leaveGroup', leaveGroup],
    ['closeAccount', () => closeAccount(firestore, 'tom')],
])('%s takes the member out of the summary', async (_, endMembership) => {
    await endMembership();

    expect(await readWeeks()).toEqual({maya: null});
});

test('syncMemberStreaks keeps the latest streak when an earlier event is delivered last', async () => {
    const earlierEvent = await writeStreak({...STREAK, current_streak: 2, last_streak_week: '2026-12-26'});
    await syncMemberStreaks.run(await writeStreak(STREAK));

    await syncMemberStreaks.run(earlierEvent);

    expect(await readDocument('groups/bakers/members/tom')).toMatchObject(STREAK);
    expect(await readWeeks()).toEqual({maya: null, tom: '2027-01-02'});
});

test('syncMemberStreaks does not restore a member who has left', async () => {
    const event = await writeStreak(STREAK);
    await leaveGroup();

    await syncMemberStreaks.run(event);

    expect(await readWeeks()).toEqual({maya: null});
});

test('syncLatestSubmissions lists the six latest submissions, newest first', async () => {
    const events = await Promise.all(buildIds('post', 7).map((id, index) => writeSubmission(id, {created_at: index})));

    await syncLatestSubmissions.run(events[0]);

    expect(await readLatestIds()).toEqual(['post-7', 'post-6', 'post-5', 'post-4', 'post-3', 'post-2']);
});

test.each([
    ['deleted', null],
    ['hidden', {hidden: true}],
    ['made private', {visibility: 'private', group_ids: []}],
    ['moved to another group', {group_ids: ['family']}],
])('syncLatestSubmissions drops a submission that is %s', async (_, overrides) => {
    await writeSubmission('soup', {});
    await syncLatestSubmissions.run(await writeSubmission('tart', {}));

    await syncLatestSubmissions.run(await writeSubmission('tart', overrides));

    expect(await readLatestIds()).toEqual(['soup']);
});

test('syncLatestSubmissions copies a cover that a second save of the draft has replaced', async () => {
    const photo = buildPhoto({photo_id: 'photo-2'});
    await syncLatestSubmissions.run(await writeSubmission('soup', {}));

    await syncLatestSubmissions.run(await writeSubmission('soup', {photos: [photo]}));

    expect((await readSummary()).latest_submissions).toMatchObject([{photo}]);
});

test('syncLatestSubmissions starts no transaction when only a count changes', async () => {
    await writeSubmission('soup', {});
    const transactionSpy = jest.spyOn(firestore, 'runTransaction');

    await syncLatestSubmissions.run(await writeSubmission('soup', {comment_count: 1}));

    expect(transactionSpy).not.toHaveBeenCalled();
});

test('syncLatestSubmissions does not recreate the summary of a deleted group', async () => {
    const event = await writeSubmission('soup', {});
    await firestore.recursiveDelete(firestore.doc('groups/bakers'));

    await syncLatestSubmissions.run(event);

    expect(await readDocument(SUMMARY_PATH)).toBeUndefined();
});
