import {FieldValue} from 'firebase-admin/firestore';
import {buildPhoto} from '../../support/submissionBuilders';
import {setUpSubmissionContext} from './submissionContext';

const {
    firestore,
    countCommentsAndReactions,
    createDraftClient,
    readSubmission,
    storeCommentAndReaction,
    storeSubmission,
} = setUpSubmissionContext();
const phoneA = createDraftClient('draft-a');
const phoneB = createDraftClient('draft-b');
const STALE_ERROR = {code: 'failed-precondition', details: {reason: 'stale_revision'}};

describe('a cook with no submission', () => {
    test("createSubmission refuses to replace another phone's entry, and returns it", async () => {
        const submission = await phoneB.createSubmission({visibility: 'private'});

        await expect(phoneA.createSubmission()).rejects.toMatchObject({
            details: {reason: 'stale_revision', submission},
        });
    });

    test("a repeated createSubmission succeeds and keeps another phone's later edit", async () => {
        await phoneA.createSubmission();
        await phoneB.updateSubmission({base_revision: 1, visibility: 'private'});

        expect(await phoneA.createSubmission()).toMatchObject({visibility: 'private', revision: 2});
    });

    test('a later save of the same draft replaces the earlier one, photos included', async () => {
        const photos = [buildPhoto({photo_id: 'photo-2'})];
        await phoneA.createSubmission();

        expect(await phoneA.createSubmission({sequence_number: 2, photos})).toMatchObject({photos, revision: 2});
    });

    test('a delayed save does not replace a later save of the same draft', async () => {
        await phoneA.createSubmission({sequence_number: 2, visibility: 'private'});

        await phoneA.createSubmission({sequence_number: 1, visibility: 'public'});

        expect((await readSubmission()).visibility).toBe('private');
    });
});

describe('a deleted submission', () => {
    beforeEach(async () => {
        await phoneA.createSubmission();
        await phoneB.deleteSubmission({base_revision: 1});
    });

    test('a delayed createSubmission does not restore it', async () => {
        expect(await phoneA.createSubmission()).toBeNull();
        expect(await readSubmission()).toBeUndefined();
    });

    test('a later save of the draft that created it does not restore it', async () => {
        await expect(phoneA.createSubmission({sequence_number: 2})).rejects.toMatchObject(STALE_ERROR);
    });

    test('a replacement of it does not restore it', async () => {
        await expect(createDraftClient('draft-c').createSubmission({replaced_revision: 1})).rejects.toMatchObject(
            STALE_ERROR,
        );
    });

    test('a new draft submits the cook again, with a revision that was never used', async () => {
        expect(await createDraftClient('draft-c').createSubmission()).toMatchObject({revision: 3});
    });

    test('a delayed deleteSubmission does not delete the next submission of the cook', async () => {
        await createDraftClient('draft-c').createSubmission();

        await expect(phoneB.deleteSubmission({base_revision: 1})).rejects.toMatchObject(STALE_ERROR);
    });
});

describe('a submission that phone B has made public', () => {
    beforeEach(async () => {
        await storeSubmission({group_ids: ['family']});
        await phoneB.updateSubmission({base_revision: 1, visibility: 'public'});
    });

    test('updateSubmission refuses an edit of the earlier revision', async () => {
        await expect(phoneA.updateSubmission({base_revision: 1, reflection: 'Hi Mum'})).rejects.toMatchObject(
            STALE_ERROR,
        );
    });

    test('updateSubmission accepts an edit of the current revision', async () => {
        expect(await phoneA.updateSubmission({base_revision: 2, reflection: 'Hi all'})).toMatchObject({revision: 3});
    });

    test('updateSubmission accepts the same change from the earlier revision', async () => {
        expect(await phoneA.updateSubmission({base_revision: 1, visibility: 'public'})).toMatchObject({revision: 2});
    });

    test("updateSubmission accepts B's next save, although B got no reply", async () => {
        const request = {base_revision: 1, sequence_number: 2, visibility: 'private'};

        expect(await phoneB.updateSubmission(request)).toMatchObject({visibility: 'private', revision: 3});
    });

    test("updateSubmission refuses B's next save after a change by the server", async () => {
        await firestore.doc('submissions/cook-1').update({revision: 3});
        const request = {base_revision: 1, sequence_number: 2, reflection: 'Hi all'};

        await expect(phoneB.updateSubmission(request)).rejects.toMatchObject(STALE_ERROR);
    });

    test('deleteSubmission refuses a deletion of the earlier revision', async () => {
        await expect(phoneA.deleteSubmission({base_revision: 1})).rejects.toMatchObject(STALE_ERROR);
    });

    test("deleteSubmission accepts B's deletion, although B got no reply", async () => {
        await phoneB.deleteSubmission({base_revision: 1});

        expect(await readSubmission()).toBeUndefined();
    });
});

test('a version 1 document has revision 0', async () => {
    await storeSubmission();
    await firestore.doc('submissions/cook-1').update({revision: FieldValue.delete()});

    expect(await phoneA.updateSubmission({base_revision: 0, reflection: 'More salt.'})).toMatchObject({revision: 1});
});

describe('createSubmission with replaced_revision', () => {
    const photos = [buildPhoto({photo_id: 'photo-2'})];

    test('replaces a shared submission, with its comments and reactions', async () => {
        await storeSubmission({comment_count: 1});
        await storeCommentAndReaction();

        await phoneA.createSubmission({replaced_revision: 1, photos});

        expect(await readSubmission()).toMatchObject({photos, comment_count: 0, revision: 2});
        expect(await countCommentsAndReactions()).toBe(0);
    });

    test("accepts the draft's next save, although the first got no reply", async () => {
        await storeSubmission();
        await phoneA.createSubmission({replaced_revision: 1, photos});

        await phoneA.createSubmission({replaced_revision: 1, photos, sequence_number: 2, visibility: 'private'});

        expect(await readSubmission()).toMatchObject({photos, audience_ids: []});
    });

    test("keeps the new submission's comments and reactions at the draft's next save", async () => {
        await storeSubmission();
        await phoneA.createSubmission({replaced_revision: 1, photos});
        await storeCommentAndReaction();

        await phoneA.createSubmission({replaced_revision: 1, photos, sequence_number: 2, reflection: 'More salt.'});

        expect((await readSubmission()).reflection).toBe('More salt.');
        expect(await countCommentsAndReactions()).toBe(2);
    });

    test('refuses to replace a later revision', async () => {
        await storeSubmission({revision: 2});

        await expect(phoneA.createSubmission({replaced_revision: 1, photos})).rejects.toMatchObject(STALE_ERROR);
    });

    test('keeps a hidden submission hidden', async () => {
        await storeSubmission({hidden: true});

        expect(await phoneA.createSubmission({replaced_revision: 1, photos})).toMatchObject({
            hidden: true,
            audience_ids: [],
        });
    });
});

test('deleteSubmission resumes an interrupted call from the same base_revision', async () => {
    await storeSubmission();
    jest.spyOn(firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Deadline exceeded'));
    await Promise.allSettled([phoneA.deleteSubmission({base_revision: 1})]);

    await phoneA.deleteSubmission({base_revision: 1});

    expect(await readSubmission()).toBeUndefined();
});

test('discardDraft with keeps_submission undoes nothing, and refuses a later save', async () => {
    await phoneA.createSubmission({visibility: 'private'});

    await phoneA.discardDraft({keeps_submission: true});

    await expect(phoneA.createSubmission({sequence_number: 2})).rejects.toMatchObject({
        details: {submission: {visibility: 'private', revision: 1}},
    });
});
