import {defineUpdateSubmission} from '../../../functions/src/submissions/updateSubmission';
import {getObjectKeys} from '../../../src/entities/photo';
import {invokeCallable} from '../../support/serverContext';
import {buildPhoto} from '../../support/submissionBuilders';
import {setUpSubmissionContext} from './submissionContext';

const {firestore, mediaClient, readSubmission, storeSubmission} = setUpSubmissionContext();
const callable = defineUpdateSubmission(firestore, mediaClient);
const newPhotos = [buildPhoto({photo_id: 'photo-2'})];

function updateSubmission(changes, userId = 'user-1') {
    return invokeCallable(callable, userId, {submission_id: 'cook-1', ...changes});
}

beforeEach(() => mediaClient.addObjects(getObjectKeys(newPhotos)));

describe('a shared submission', () => {
    beforeEach(() => storeSubmission({group_ids: ['family'], tags: ['bread', 'vegan'], created_at: 1000}));

    test('updateSubmission changes only the given fields', async () => {
        await updateSubmission({reflection: 'More salt.', visibility: null});

        expect(await readSubmission()).toMatchObject({
            reflection: 'More salt.',
            tags: ['bread', 'vegan'],
            audience_ids: ['family'],
        });
    });

    test('updateSubmission clears the field of a removed tag', async () => {
        await updateSubmission({tags: ['vegan']});

        expect(await readSubmission()).toMatchObject({tags: ['vegan'], tag_0: 'vegan', tag_1: null});
    });

    test('updateSubmission sets edited_at and no other time', async () => {
        expect(await updateSubmission({visibility: 'public'})).toMatchObject({
            created_at: 1000,
            shared_at: 1000,
            edited_at: expect.any(Number),
        });
    });

    test('updateSubmission leaves edited_at null when nothing changes', async () => {
        await updateSubmission({tags: ['bread', 'vegan'], photos: [buildPhoto()]});

        expect((await readSubmission()).edited_at).toBeNull();
    });

    test.each([
        [{visibility: 'public'}, {group_ids: [], audience_ids: ['public']}],
        [{visibility: 'private'}, {group_ids: [], audience_ids: []}],
        [{group_ids: ['bakers']}, {group_ids: ['bakers'], audience_ids: ['bakers']}],
    ])('updateSubmission with %j stores %j', async (changes, expectedFields) => {
        await updateSubmission(changes);

        expect(await readSubmission()).toMatchObject(expectedFields);
    });

    test.each([
        ['an empty reflection', {reflection: ' '}, {code: 'invalid-argument'}],
        ['an empty group list', {group_ids: []}, {code: 'invalid-argument'}],
        ['other photos', {photos: newPhotos}, {details: {reason: 'photo_already_posted'}}],
        ['a foreign group', {group_ids: ['club']}, {details: {reason: 'not_group_member', group_ids: ['club']}}],
        ['an unknown post', {submission_id: 'cook-2'}, {details: {reason: 'stale_revision', submission: null}}],
    ])('updateSubmission refuses %s', async (_, changes, expectedError) => {
        await expect(updateSubmission(changes)).rejects.toMatchObject(expectedError);
    });

    test('updateSubmission refuses a user who is not the author', async () => {
        await expect(updateSubmission({}, 'user-2')).rejects.toMatchObject({code: 'permission-denied'});
    });
});

describe('a private entry', () => {
    const shareChanges = {visibility: 'public', reflection: 'Worth the wait.', photos: newPhotos};

    beforeEach(() => storeSubmission({visibility: 'private', reflection: '', created_at: 1000}));

    test('updateSubmission dates the submission from its first share', async () => {
        const submission = await updateSubmission(shareChanges);

        expect(submission.created_at).toBeGreaterThan(1000);
        expect(submission).toMatchObject({shared_at: submission.created_at, edited_at: null});
    });

    test('updateSubmission returns the same submission for a repeated share', async () => {
        const firstResult = await updateSubmission(shareChanges);

        expect(await updateSubmission(shareChanges)).toEqual(firstResult);
    });

    test('updateSubmission leaves shared_at null while the entry stays private', async () => {
        await updateSubmission({reflection: 'Less water next time.'});

        expect(await readSubmission()).toMatchObject({reflection: 'Less water next time.', shared_at: null});
    });

    test.each([
        ['no reflection', {reflection: null}, {code: 'invalid-argument'}],
        ['no photo', {photos: []}, {code: 'invalid-argument'}],
        ['a missing photo', {photos: [buildPhoto({photo_id: 'photo-3'})]}, {details: {reason: 'missing_photos'}}],
        ["another user's photo", {photos: [buildPhoto({user_id: 'user-2'})]}, {code: 'permission-denied'}],
    ])('updateSubmission refuses a share with %s', async (_, changes, expectedError) => {
        await expect(updateSubmission({...shareChanges, ...changes})).rejects.toMatchObject(expectedError);
    });
});

test("updateSubmission keeps a hidden submission hidden, whatever its author's edit", async () => {
    await storeSubmission({group_ids: ['family'], hidden: true});

    await updateSubmission({visibility: 'public', hidden: false});

    expect(await readSubmission()).toMatchObject({visibility: 'public', hidden: true, audience_ids: []});
});
