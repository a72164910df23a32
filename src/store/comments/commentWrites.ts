import {type UnsentComment} from '../../entities/comment';
import {formatCount} from '../../entities/text';
import {createComment, deleteComment} from '../../services/comments';
import {selectIsRenameQueued, selectServerAuthor} from '../user/userSlice';
import {type WriteDefinition} from '../writeQueue/write';

export interface CommentWrite {
    kind: 'comment';
    submission_id: string;
    comment: UnsentComment;
}

export interface CommentDeletionWrite extends Omit<CommentWrite, 'kind'> {
    kind: 'comment_deletion';
    /** True when the server had acknowledged the comment, so that `comment_count` includes it. */
    is_counted?: boolean;
}

export const commentWrite: WriteDefinition<'comment'> = {
    // One key keeps the order of a conversation, because the server sets each comment's time.
    getOrderingKey: write => `comments/${write.submission_id}`,
    sendWrite:
        ({submission_id, comment}) =>
        (_dispatch, getState, {firebase}) =>
            createComment(firebase, submission_id, comment, selectServerAuthor(getState())),
    selectIsDeferred: selectIsRenameQueued,
    refusalPolicy: 'skip',
    failureMessage: "Your comment wasn't sent",
    describeUnsent: writes => [formatCount(writes.length, 'comment')],
};

export const commentDeletionWrite: WriteDefinition<'comment_deletion'> = {
    getOrderingKey: write => `comment_deletion/${write.comment.id}`,
    sendWrite:
        ({submission_id, comment}) =>
        (_dispatch, _getState, {firebase}) =>
            deleteComment(firebase, submission_id, comment.id),
    refusalPolicy: 'block',
    failureMessage: "Your comment wasn't deleted",
    describeUnsent: writes => [`Deleting ${formatCount(writes.length, 'comment')}`],
};
