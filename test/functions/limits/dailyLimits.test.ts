import {Settings} from 'luxon';
import {defineCountUsage} from '../../../functions/src/limits/countUsage';
import {countAction} from '../../../functions/src/limits/usageCounter';
import {defineCreateUploadUrl} from '../../../functions/src/media/createUploadUrl';
import {defineSyncAuthorName} from '../../../functions/src/profiles/syncAuthorName';
import {DAILY_LIMITS} from '../../../src/entities/dailyLimit';
import {buildProfile, getDocumentFields} from '../../support/builders';
import {invokeCallable} from '../../support/serverContext';
import {buildUsageDocuments} from '../../support/usage';
import {captureWriteEvent} from '../../support/writeEvent';
import {setUpSubmissionContext} from '../submissions/submissionContext';

const DAY_END_MS = Date.parse('2099-01-02T00:00Z');

const {firestore, mediaClient, createDraftClient, readDocument, storeSubmission, writeDocuments} =
    setUpSubmissionContext();
const phone = createDraftClient('draft-1');
const accountReference = firestore.doc('accounts/user-1');

function countComments(actionIds) {
    return Promise.all(
        actionIds.map(actionId => countAction(firestore, {userId: 'user-1', usageKind: 'comment', actionId})),
    );
}

function storeRemainingCount(usageKind, remainingCount) {
    return writeDocuments(buildUsageDocuments('user-1', usageKind, DAILY_LIMITS[usageKind] - remainingCount));
}

async function readLimitedUntilMs(usageKind) {
    return (await readDocument('accounts/user-1')).limited_until?.[usageKind]?.toMillis();
}

function buildLimitError(usage_kind) {
    return {code: 'failed-precondition', details: {reason: 'daily_limit', usage_kind, limited_until: DAY_END_MS}};
}

beforeEach(() => {
    Settings.now = () => DAY_END_MS - 1;
});

describe('countAction', () => {
    test('leaves the account unchanged below the limit', async () => {
        const {updateTime} = await accountReference.get();
        await storeRemainingCount('comment', 3);

        await countComments(['first', 'second']);

        expect((await accountReference.get()).updateTime).toEqual(updateTime);
    });

    test('accepts 3 of 20 concurrent actions when 3 remain', async () => {
        await storeRemainingCount('comment', 3);

        const results = await countComments(Array.from({length: 20}, (_, index) => `action-${index}`));

        expect(results.filter(result => result === null)).toHaveLength(3);
    });

    test('accepts a repeat of the last action, and no other', async () => {
        await storeRemainingCount('comment', 1);
        await countComments(['last']);

        expect(await countComments(['last', 'other'])).toEqual([null, buildLimitError('comment').details]);
    });

    test('starts again at midnight UTC', async () => {
        await storeRemainingCount('comment', 0);

        Settings.now = () => DAY_END_MS;

        expect(await countComments(['first'])).toEqual([null]);
    });
});

test.each([
    ['submission', 'user_id'],
    ['comment', 'user_id'],
    ['step_note', 'user_id'],
    ['report', 'reporter_id'],
])('the last %s of a day limits the account of its %s', async (usageKind, userField) => {
    await storeRemainingCount(usageKind, 1);
    const event = await captureWriteEvent(firestore.doc('documents/new'), {[userField]: 'user-1'});

    await defineCountUsage(firestore, usageKind).run({...event, data: event.data.after});

    expect(await readLimitedUntilMs(usageKind)).toBe(DAY_END_MS);
});

test.each([
    [{display_name: 'Philomena'}, DAY_END_MS],
    [{units: 'imperial'}, undefined],
])('with one rename remaining, the change %j sets limited_until to %s', async (changes, expectedMs) => {
    await storeRemainingCount('rename', 1);
    const fields = getDocumentFields(buildProfile(changes));
    const event = await captureWriteEvent(firestore.doc('profiles/user-1'), fields, {user_id: 'user-1'});

    await defineSyncAuthorName(firestore).run(event);

    expect(await readLimitedUntilMs('rename')).toBe(expectedMs);
});

test('createUploadUrl signs the 500th key of a day and refuses the 501st', async () => {
    const signUpload = photoId =>
        invokeCallable(defineCreateUploadUrl(firestore, mediaClient), 'user-1', {
            object_key: `users/user-1/cook-1/${photoId}.jpg`,
            content_length: 1,
        });
    await writeDocuments(buildUsageDocuments('user-1', 'upload', 499));

    await expect(signUpload('photo-1')).resolves.toHaveProperty('upload_url');
    await expect(signUpload('photo-2')).rejects.toMatchObject(buildLimitError('upload'));
});

describe('at the submission limit', () => {
    const reachLimit = () => accountReference.update('limited_until.submission', new Date(DAY_END_MS));

    test('createSubmission refuses a new submission', async () => {
        await reachLimit();

        await expect(phone.createSubmission()).rejects.toMatchObject(buildLimitError('submission'));
    });

    test('createSubmission answers a repeat of the last request', async () => {
        const submission = await phone.createSubmission();
        await reachLimit();

        expect(await phone.createSubmission()).toEqual(submission);
    });
});

describe('at the repost limit', () => {
    const audience = {visibility: 'groups', group_ids: ['family']};

    beforeEach(() => accountReference.update('limited_until.repost', new Date(DAY_END_MS)));

    test('createSubmission accepts a first submission to a group', async () => {
        expect(await phone.createSubmission(audience)).toMatchObject(audience);
    });

    test('createSubmission refuses to share a deleted submission with a group again', async () => {
        await storeSubmission(audience);
        await createDraftClient(undefined).deleteSubmission();

        await expect(phone.createSubmission(audience)).rejects.toMatchObject(buildLimitError('repost'));
    });

    test('updateSubmission refuses to add a group', async () => {
        await storeSubmission({...audience, group_ids: ['bakers']});

        await expect(phone.updateSubmission(audience)).rejects.toMatchObject(buildLimitError('repost'));
    });

    test('updateSubmission removes a group', async () => {
        await storeSubmission({...audience, group_ids: ['family', 'bakers']});

        expect(await phone.updateSubmission(audience)).toMatchObject(audience);
    });
});
