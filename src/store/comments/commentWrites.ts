import {narrowCommentAudience, type UnsentComment} from '../../entities/comment';
import {getTargetKey} from '../../entities/report';
import {formatCount} from '../../entities/text';
import {createComment, deleteComment, removeComment} from '../../services/comments';
import {isPermissionDenied, RefusalError} from '../../services/errors';
import {fetchSubmission} from '../../services/submissionQueries';
import {type RootState} from '../rootReducer';
import {type AppThunk} from '../types';
import {selectAccount, selectIsRenameQueued, selectServerAuthor} from '../user/userSlice';
import {type WriteDefinition} from '../writeQueue/write';
import {selectJobsOfKind} from '../writeQueue/writeQueueSlice';

export interface CommentWrite {
    kind: 'comment';
    submission_id: string;
    comment: UnsentComment;
}

export interface CommentDeletionWrite extends Omit<CommentWrite, 'kind'> {
    kind: 'comment_deletion';
    /** True when the server had acknowledged the comment, so that `comment_count` includes it. */
    is_counted?: boolean;
    /** True when the submission's author deletes another user's comment. */
    is_removal?: boolean;
}

const REFUSAL_REASONS = new Map<unknown, string>([
    ['submission_unavailable', "The post was deleted, or it's no longer shared with you."],
    ['audience_changed', 'The post is now shared with different people than you wrote this for.'],
    ['comments_closed', "You can't comment on this post."],
]);

/** Resolves to false when the rules refuse the comment. */
function attemptComment({submission_id, comment}: CommentWrite, audience_ids: string[]): AppThunk<Promise<boolean>> {
    return async (_dispatch, getState, {firebase}) => {
        try {
            await createComment(firebase, submission_id, {...comment, audience_ids}, selectServerAuthor(getState()));
            return true;
        } catch (error) {
            if (!isPermissionDenied(error)) {
                throw error;
            }
            return false;
        }
    };
}

/** After a refusal, sends the comment to what remains of its audience on the submission as it is now. */
function sendComment(write: CommentWrite): AppThunk<Promise<void>> {
    return async (dispatch, getState, {firebase}) => {
        const {submission_id, comment} = write;
        if (await dispatch(attemptComment(write, comment.audience_ids))) {
            return;
        }
        const submission = await fetchSubmission(firebase, submission_id);
        if (submission === null) {
            throw new RefusalError(`submission_id ${submission_id} is not readable`, 'submission_unavailable');
        }
        const groupIds = selectAccount(getState())?.group_ids ?? [];
        const audienceIds = narrowCommentAudience(comment, submission.audience_ids, groupIds);
        if (audienceIds.length === 0) {
            throw new RefusalError(`No audience_ids remain for comment ${comment.id}`, 'audience_changed');
        }
        if (!(await dispatch(attemptComment(write, audienceIds)))) {
            throw new RefusalError(`The rules refuse comment ${comment.id} for any audience`, 'comments_closed');
        }
    };
}

export const commentWrite: WriteDefinition<'comment'> = {
    // One key keeps the order of a conversation, because the server sets each comment's time.
    getOrderingKey: write => `comments/${write.submission_id}`,
    sendWrite: sendComment,
    selectIsDeferred: selectIsRenameQueued,
    getUsageKind: () => 'comment',
    refusalPolicy: 'skip',
    failureMessage: "Your comment wasn't sent",
    isShownInline: (write, error, route) =>
        route.name === 'Submission/Detail' &&
        route.submissionId === write.submission_id &&
        error.details !== 'submission_unavailable',
    getRefusalReason: error => REFUSAL_REASONS.get(error.details) ?? null,
    describeUnsent: writes => [formatCount(writes.length, 'comment')],
};

/** The rules refuse the report of a comment that has been deleted. */
function selectIsReportQueued(state: RootState, {submission_id, comment}: CommentDeletionWrite): boolean {
    const targetKey = getTargetKey({submission_id, comment_id: comment.id});
    return selectJobsOfKind(state, 'report').some(
        ({write, error}) => error === null && getTargetKey(write.report) === targetKey,
    );
}

export const commentDeletionWrite: WriteDefinition<'comment_deletion'> = {
    getOrderingKey: write => `comment_deletion/${write.comment.id}`,
    sendWrite:
        ({submission_id, comment, is_removal}) =>
        (_dispatch, _getState, {firebase}) =>
            (is_removal ? removeComment : deleteComment)(firebase, submission_id, comment.id),
    selectIsDeferred: selectIsReportQueued,
    refusalPolicy: 'block',
    failureMessage: "The comment wasn't deleted",
    describeUnsent: writes => [`Deleting ${formatCount(writes.length, 'comment')}`],
};
