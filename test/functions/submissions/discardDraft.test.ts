import {getObjectKeys} from '../../../src/entities/photo';
import {buildPhoto, buildSubmission} from '../../support/submissionBuilders';
import {setUpSubmissionContext} from './submissionContext';

const context = setUpSubmissionContext();
const {firestore, mediaClient, createDraftClient, readSubmission, storeSubmission} = context;
const phoneA = createDraftClient('draft-a');
const phoneB = createDraftClient('draft-b');
const STALE_ERROR = {details: {reason: 'stale_revision'}};

describe('a new submission', () => {
    test('discardDraft deletes what the draft created', async () => {
        await phoneA.createSubmission();

        expect(await phoneA.discardDraft()).toEqual({submission: null, is_superseded: false});
        expect(await readSubmission()).toBeUndefined();
    });

    test('discardDraft resumes an interrupted deletion', async () => {
        await phoneA.createSubmission();
        jest.spyOn(firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Deadline exceeded'));
        await expect(phoneA.discardDraft()).rejects.toThrow('Deadline exceeded');

        await phoneA.discardDraft();

        expect(await readSubmission()).toBeUndefined();
    });

    test('discardDraft makes a delayed createSubmission fail', async () => {
        await phoneA.discardDraft();

        await expect(phoneA.createSubmission()).rejects.toMatchObject(STALE_ERROR);
    });

    test('discardDraft lets a later draft submit the cook', async () => {
        await phoneA.discardDraft();

        expect(await phoneB.createSubmission()).toMatchObject({visibility: 'public'});
    });

    test("discardDraft keeps another phone's submission", async () => {
        const submission = await phoneB.createSubmission();

        expect(await phoneA.discardDraft()).toEqual({submission, is_superseded: false});
    });

    test('discardDraft keeps and reports a submission that another phone has edited since', async () => {
        await phoneA.createSubmission();
        const submission = await phoneB.updateSubmission({base_revision: 1, reflection: 'More salt.'});

        expect(await phoneA.discardDraft()).toEqual({submission, is_superseded: true});
    });
});

describe('a private entry', () => {
    const shareRequest = {base_revision: 1, visibility: 'public', photos: [buildPhoto({photo_id: 'photo-2'})]};

    beforeEach(() => storeSubmission({visibility: 'private'}));

    test('discardDraft restores every field from before the first save, with a new revision', async () => {
        const initialFields = await readSubmission();
        await phoneA.updateSubmission(shareRequest);
        await phoneA.updateSubmission({...shareRequest, sequence_number: 2, tags: ['bread']});

        await phoneA.discardDraft();

        expect(await readSubmission()).toEqual({...initialFields, revision: 4});
    });

    test('discardDraft restores a replaced photo together with its objects', async () => {
        await phoneA.updateSubmission(shareRequest);

        await phoneA.discardDraft();

        expect((await readSubmission()).photos).toEqual([buildPhoto()]);
        expect(mediaClient.getObjectKeys()).toEqual(expect.arrayContaining(getObjectKeys([buildPhoto()])));
    });

    test('discardDraft deletes the comments and reactions that the share received', async () => {
        await phoneA.updateSubmission(shareRequest);
        await context.storeCommentAndReaction();

        await phoneA.discardDraft();

        expect(await context.countCommentsAndReactions()).toBe(0);
    });

    test('discardDraft leaves no comment or reaction when it is interrupted after its transaction', async () => {
        await phoneA.updateSubmission(shareRequest);
        await context.storeCommentAndReaction();
        jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async updateFunction => {
            await firestore.runTransaction(updateFunction);
            throw new Error('Deadline exceeded');
        });
        await expect(phoneA.discardDraft()).rejects.toThrow('Deadline exceeded');

        await phoneA.discardDraft();

        expect(await context.countCommentsAndReactions()).toBe(0);
    });

    test('discardDraft makes a delayed updateSubmission fail', async () => {
        await phoneA.discardDraft();

        await expect(phoneA.updateSubmission(shareRequest)).rejects.toMatchObject(STALE_ERROR);
    });

    test("a repeated discardDraft keeps another phone's later edit", async () => {
        await phoneA.updateSubmission(shareRequest);
        await phoneA.discardDraft();
        const submission = await phoneB.updateSubmission({base_revision: 3, reflection: 'More salt.'});

        expect(await phoneA.discardDraft()).toEqual({submission, is_superseded: false});
    });
});

describe('a group submission', () => {
    beforeEach(() => storeSubmission({group_ids: ['family', 'bakers']}));

    test('discardDraft restores no group that the author has left', async () => {
        await phoneA.updateSubmission({base_revision: 1, visibility: 'public'});
        await firestore.doc('accounts/user-1').update({group_ids: []});

        await phoneA.discardDraft();

        expect(await readSubmission()).toMatchObject({visibility: 'private', audience_ids: []});
    });

    test('discardDraft restores no group that the server has removed', async () => {
        await phoneA.updateSubmission({base_revision: 1, reflection: 'More salt.'});
        await firestore.doc('submissions/cook-1').update({group_ids: ['family'], revision: 3});

        await phoneA.discardDraft();

        expect((await readSubmission()).audience_ids).toEqual(['family']);
    });

    test('discardDraft keeps its comments and reactions when it undoes an edit', async () => {
        await phoneA.updateSubmission({base_revision: 1, reflection: 'More salt.'});
        await context.storeCommentAndReaction();

        await phoneA.discardDraft();

        expect((await readSubmission()).reflection).toBe(buildSubmission().reflection);
        expect(await context.countCommentsAndReactions()).toBe(2);
    });

    test('discardDraft deletes the comments and reactions that its replacement received', async () => {
        await phoneA.createSubmission({replaced_revision: 1, photos: [buildPhoto({photo_id: 'photo-2'})]});
        await context.storeCommentAndReaction();

        await phoneA.discardDraft();

        expect(await context.countCommentsAndReactions()).toBe(0);
    });

    test('discardDraft keeps it hidden', async () => {
        await phoneA.updateSubmission({base_revision: 1, reflection: 'More salt.'});
        await firestore.doc('submissions/cook-1').update({hidden: true, audience_ids: [], revision: 3});

        await phoneA.discardDraft();

        expect(await readSubmission()).toMatchObject({revision: 4, hidden: true, audience_ids: []});
    });
});

test("discardDraft refuses another user's submission", async () => {
    await storeSubmission({user_id: 'user-2'});

    await expect(phoneA.discardDraft()).rejects.toMatchObject({code: 'permission-denied'});
});
