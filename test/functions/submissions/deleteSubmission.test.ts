import {defineCreateSubmission} from '../../../functions/src/submissions/createSubmission';
import {defineDeleteSubmission} from '../../../functions/src/submissions/deleteSubmission';
import {getObjectKeys} from '../../../src/entities/photo';
import {invokeCallable} from '../../support/serverContext';
import {buildCreateSubmissionRequest} from '../../support/submissionBuilders';
import {setUpSubmissionContext} from './submissionContext';

jest.mock('firebase-functions', () => ({logger: {error: jest.fn()}}));

const context = setUpSubmissionContext();
const {firestore, mediaClient, readSubmission} = context;

function deleteSubmission(userId = 'user-1') {
    return invokeCallable(defineDeleteSubmission(firestore, mediaClient), userId, {submission_id: 'cook-1'});
}

async function readRemainingData() {
    return {
        submission: await readSubmission(),
        childCount: await context.countCommentsAndReactions(),
        objectKeys: mediaClient.getObjectKeys(),
    };
}

beforeEach(() => Promise.all([context.storeSubmission(), context.storeCommentAndReaction()]));

test('deleteSubmission deletes the submission with its comments, reactions and photos', async () => {
    await deleteSubmission();

    expect(await readRemainingData()).toEqual({submission: undefined, childCount: 0, objectKeys: []});
});

test('deleteSubmission succeeds when repeated', async () => {
    await deleteSubmission();

    await expect(deleteSubmission()).resolves.toBeNull();
});

test('deleteSubmission refuses a user who is not the author', async () => {
    await expect(deleteSubmission('user-2')).rejects.toMatchObject({code: 'permission-denied'});
});

test('deleteSubmission deletes the submission while the object store is failing', async () => {
    jest.spyOn(mediaClient, 'deleteObject').mockRejectedValue(new Error('Status 503'));

    await deleteSubmission();

    expect(await readSubmission()).toBeUndefined();
});

describe('an interrupted call', () => {
    beforeEach(async () => {
        jest.spyOn(firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Deadline exceeded'));
        await Promise.allSettled([deleteSubmission()]);
    });

    test('deleteSubmission leaves an entry that only its author can read', async () => {
        expect(await readSubmission()).toMatchObject({visibility: 'private', audience_ids: []});
    });

    test('deleteSubmission deletes the remainder when repeated', async () => {
        await deleteSubmission();

        expect(await readRemainingData()).toEqual({submission: undefined, childCount: 0, objectKeys: []});
    });
});

test.each([
    [true, []],
    [false, ['public']],
])('deleteSubmission passes hidden = %s on to the next submission of the cook', async (hidden, expectedAudienceIds) => {
    const request = buildCreateSubmissionRequest();
    await context.storeSubmission({hidden});

    await deleteSubmission();
    mediaClient.addObjects(getObjectKeys(request.photos));
    await invokeCallable(defineCreateSubmission(firestore, mediaClient), 'user-1', request);

    expect(await readSubmission()).toMatchObject({revision: 3, hidden, audience_ids: expectedAudienceIds});
});
