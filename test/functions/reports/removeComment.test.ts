import {defineRemoveComment} from '../../../functions/src/reports/removeComment';
import {invokeCallable} from '../../support/serverContext';
import {setUpSubmissionContext} from '../submissions/submissionContext';

const {firestore, readDocument, storeCommentAndReaction, storeSubmission} = setUpSubmissionContext();
const COMMENT_PATH = 'submissions/cook-1/comments/comment-1';

function removeComment(userId, overrides) {
    const request = {submission_id: 'cook-1', comment_id: 'comment-1', ...overrides};
    return invokeCallable(defineRemoveComment(firestore), userId, request);
}

beforeEach(() => Promise.all([storeSubmission(), storeCommentAndReaction()]));

test("removeComment deletes another user's comment from the caller's submission, and can be repeated", async () => {
    await removeComment('user-1');
    await removeComment('user-1');

    expect(await readDocument(COMMENT_PATH)).toBeUndefined();
});

test('removeComment succeeds after the submission was deleted', async () => {
    await expect(removeComment('user-1', {submission_id: 'cook-9'})).resolves.toBeUndefined();
});

test.each([
    ['user-2', {}, 'permission-denied'],
    [null, {}, 'unauthenticated'],
    ['user-1', {comment_id: 'a/b/c'}, 'invalid-argument'],
])('removeComment refuses user %s with %j as %s', async (userId, overrides, code) => {
    await expect(removeComment(userId, overrides)).rejects.toMatchObject({code});

    expect(await readDocument(COMMENT_PATH)).toBeDefined();
});
