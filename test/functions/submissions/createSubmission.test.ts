import {defineCreateSubmission} from '../../../functions/src/submissions/createSubmission';
import {getObjectKeys} from '../../../src/entities/photo';
import {buildCook, getDocumentFields} from '../../support/builders';
import {invokeCallable} from '../../support/serverContext';
import {buildCreateSubmissionRequest, buildPhoto} from '../../support/submissionBuilders';
import {setUpSubmissionContext} from './submissionContext';

const context = setUpSubmissionContext();
const {firestore, mediaClient, readSubmission} = context;
const callable = defineCreateSubmission(firestore, mediaClient);

function createSubmission(overrides, userId = 'user-1') {
    return invokeCallable(callable, userId, buildCreateSubmissionRequest(overrides));
}

beforeEach(() => mediaClient.addObjects(getObjectKeys([buildPhoto()])));

test('createSubmission stores everything that a Feed card shows', async () => {
    await createSubmission({reflection: ' Crisp edges. ', tags: ['bread', 'first-try']});

    const fields = await readSubmission();
    expect(fields).toEqual({
        user_id: 'user-1',
        display_name: 'Maya',
        avatar_url: null,
        challenge_id: 'flatbread',
        challenge_title: 'Skillet flatbread',
        reflection: 'Crisp edges.',
        photos: [buildPhoto()],
        tags: ['bread', 'first-try'],
        tag_0: 'bread',
        tag_1: 'first-try',
        tag_2: null,
        tag_3: null,
        tag_4: null,
        visibility: 'public',
        group_ids: [],
        audience_ids: ['public'],
        hidden: false,
        reaction_counts: {like: 0, fire: 0, yum: 0, clap: 0},
        comment_count: 0,
        created_at: expect.anything(),
        edited_at: null,
        shared_at: fields.created_at,
        revision: 1,
    });
});

test('createSubmission limits a group submission to the chosen groups', async () => {
    await createSubmission({visibility: 'groups', group_ids: ['family']});

    expect((await readSubmission()).audience_ids).toEqual(['family']);
});

test('createSubmission saves a private entry with no photo and no reflection', async () => {
    await createSubmission({visibility: 'private', photos: [], reflection: ''});

    expect(await readSubmission()).toMatchObject({visibility: 'private', audience_ids: [], shared_at: null});
});

test('createSubmission gives two concurrent calls the same submission', async () => {
    const [firstResult, secondResult] = await Promise.all([createSubmission(), createSubmission()]);

    expect(secondResult).toEqual(firstResult);
});

test('createSubmission deletes the comments and reactions that remain from an earlier submission', async () => {
    await context.storeCommentAndReaction();

    await createSubmission();

    expect(await context.countCommentsAndReactions()).toBe(0);
});

test("createSubmission refuses another user's cook", async () => {
    await expect(createSubmission({visibility: 'private', photos: []}, 'user-2')).rejects.toMatchObject({
        code: 'permission-denied',
    });
});

test("createSubmission does not return another user's existing entry", async () => {
    await context.storeSubmission({visibility: 'private'});

    await expect(createSubmission({}, 'user-2')).rejects.toMatchObject({code: 'permission-denied'});
});

test.each([
    ['user', {user_id: 'user-2'}],
    ['cook', {cook_id: 'cook-2'}],
])('createSubmission refuses a photo of another %s', async (_, location) => {
    const photos = [buildPhoto(location)];
    mediaClient.addObjects(getObjectKeys(photos));

    await expect(createSubmission({photos})).rejects.toMatchObject({code: 'permission-denied'});
});

test.each(['cook-in-progress', 'unknown-cook'])('createSubmission reports that %s is not completed', async cook_id => {
    await context.writeDocuments({'cooks/cook-in-progress': getDocumentFields(buildCook())});

    await expect(createSubmission({cook_id})).rejects.toMatchObject({
        code: 'failed-precondition',
        details: {reason: 'cook_not_completed'},
    });
});

test('createSubmission names the objects that were never uploaded', async () => {
    mediaClient.addObjects(['users/user-1/cook-1/photo-2.jpg']);

    await expect(createSubmission({photos: [buildPhoto(), buildPhoto({photo_id: 'photo-2'})]})).rejects.toMatchObject({
        code: 'failed-precondition',
        details: {reason: 'missing_photos', object_keys: ['users/user-1/cook-1/photo-2.thumbnail.jpg']},
    });
});

test.each(['neighbours', 'public'])('createSubmission names group id %s, which the author is not in', async groupId => {
    await expect(createSubmission({visibility: 'groups', group_ids: ['family', groupId]})).rejects.toMatchObject({
        code: 'failed-precondition',
        details: {reason: 'not_group_member', group_ids: [groupId]},
    });
});

test('createSubmission refuses a group that the author leaves just before the transaction', async () => {
    jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async updateFunction => {
        await firestore.doc('accounts/user-1').update({group_ids: []});
        return firestore.runTransaction(updateFunction);
    });

    await expect(createSubmission({visibility: 'groups', group_ids: ['family']})).rejects.toMatchObject({
        details: {reason: 'not_group_member'},
    });
});

test('createSubmission refuses a public submission with no photo', async () => {
    await expect(createSubmission({photos: []})).rejects.toMatchObject({code: 'invalid-argument'});
});

test('createSubmission refuses a cook of an unreleased challenge as it does a missing one', async () => {
    await firestore.doc('challenges/flatbread').update({release_at: new Date(Date.now() + 60_000)});

    await expect(createSubmission()).rejects.toMatchObject({
        code: 'not-found',
        message: 'challenge_id flatbread is not a released challenge',
    });
});
