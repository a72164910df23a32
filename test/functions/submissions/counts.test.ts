import {
    defineUpdateCommentCount,
    defineUpdateReactionCounts,
    writeCount,
} from '../../../functions/src/submissions/counts';
import {getDocumentFields} from '../../support/builders';
import {buildComment, buildReaction} from '../../support/submissionBuilders';
import {captureWriteEvent} from '../../support/writeEvent';
import {setUpSubmissionContext} from './submissionContext';

const {firestore, readSubmission, storeSubmission} = setUpSubmissionContext();
const updateReactionCounts = defineUpdateReactionCounts(firestore);
const updateCommentCount = defineUpdateCommentCount(firestore);

/** Stores `entity` at `path` below the submission, or deletes the document if it is null. Returns the event. */
function writeChild(path, entity) {
    const reference = firestore.doc(`submissions/cook-1/${path}`);
    const params = {submissionId: 'cook-1', reactionId: reference.id};
    return captureWriteEvent(reference, entity && getDocumentFields(entity), params);
}

function addReaction(user_id, kind) {
    return writeChild(`reactions/${user_id}_${kind}`, buildReaction({user_id, kind}));
}

beforeEach(() => storeSubmission());

test('updateReactionCounts counts concurrent reactions by kind', async () => {
    const kinds = ['fire', 'fire', 'fire', 'yum', 'yum', 'clap'];

    await Promise.all(kinds.map((kind, index) => addReaction(`user-${index}`, kind).then(updateReactionCounts.run)));

    expect((await readSubmission()).reaction_counts).toEqual({like: 0, fire: 3, yum: 2, clap: 1});
});

test('updateReactionCounts returns to 0 when fire is tapped twice', async () => {
    await updateReactionCounts.run(await addReaction('user-2', 'fire'));
    expect((await readSubmission()).reaction_counts.fire).toBe(1);

    await updateReactionCounts.run(await writeChild('reactions/user-2_fire', null));

    expect((await readSubmission()).reaction_counts.fire).toBe(0);
});

test('updateReactionCounts counts 1 for an event that is delivered twice', async () => {
    const event = await addReaction('user-2', 'fire');

    await updateReactionCounts.run(event);
    await updateReactionCounts.run(event);

    expect((await readSubmission()).reaction_counts.fire).toBe(1);
});

test('updateReactionCounts does not recreate a deleted submission', async () => {
    const event = await addReaction('user-2', 'fire');
    await firestore.doc('submissions/cook-1').delete();

    await updateReactionCounts.run(event);

    expect(await readSubmission()).toBeUndefined();
});

test('updateCommentCount counts 1 after two comments and one deletion', async () => {
    await updateCommentCount.run(await writeChild('comments/comment-1', buildComment()));
    await updateCommentCount.run(await writeChild('comments/comment-2', buildComment()));
    await updateCommentCount.run(await writeChild('comments/comment-1', null));

    expect((await readSubmission()).comment_count).toBe(1);
});

describe('when another invocation writes a newer count first', () => {
    const reference = firestore.doc('submissions/cook-1');

    beforeEach(async () => {
        jest.spyOn(reference, 'update').mockImplementationOnce(async (...args) => {
            await updateCommentCount.run(await writeChild('comments/comment-1', buildComment()));
            return firestore.doc(reference.path).update(...args);
        });
        await writeCount(reference, 'comment_count', reference.collection('comments'));
    });

    test('writeCount keeps the newer count', async () => {
        expect((await readSubmission()).comment_count).toBe(1);
    });

    test('writeCount does not write again', () => {
        expect(reference.update).toHaveBeenCalledTimes(1);
    });
});

test('writeCount counts again when an edit of the submission overtakes its write', async () => {
    const reference = firestore.doc('submissions/cook-1');
    await writeChild('comments/comment-1', buildComment());
    jest.spyOn(reference, 'update').mockImplementationOnce(async (...args) => {
        await reference.update({reflection: 'Edited'});
        return reference.update(...args);
    });

    await writeCount(reference, 'comment_count', reference.collection('comments'));

    expect((await readSubmission()).comment_count).toBe(1);
});
