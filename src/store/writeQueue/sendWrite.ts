import {createComment, deleteComment} from '../../services/comments';
import {saveCook} from '../../services/cooks';
import {createReport, saveBlock} from '../../services/moderation';
import {saveNotificationPrefs} from '../../services/notifications';
import {saveReaction} from '../../services/reactions';
import {saveProfile} from '../../services/users';
import {cookReceived} from '../cooks/cooksSlice';
import {sendSubmissionWrite} from '../drafts/sendSubmissionWrite';
import {sendStepNoteWrite} from '../stepNotes/sendStepNoteWrite';
import {type AppThunk} from '../types';
import {selectServerAuthor} from '../user/userSlice';
import {type Write} from './write';

/** Every branch is safe to repeat, because a write that timed out may have been committed. */
export function sendWrite(write: Write): AppThunk<Promise<void>> {
    return async (dispatch, getState, {firebase, userId}) => {
        switch (write.kind) {
            case 'profile':
                return saveProfile(firebase, userId, write.changes);
            case 'notification_prefs':
                return saveNotificationPrefs(firebase, userId, write.changes);
            case 'cook':
                dispatch(cookReceived(await saveCook(firebase, write.cook)));
                return;
            case 'submission':
            case 'submission_deletion':
            case 'submission_withdrawal':
            case 'submission_revert':
                return dispatch(sendSubmissionWrite(write));
            case 'step_note':
            case 'step_note_deletion':
                return dispatch(sendStepNoteWrite(write));
            case 'comment':
                return createComment(firebase, write.submission_id, write.comment, selectServerAuthor(getState()));
            case 'comment_deletion':
                return deleteComment(firebase, write.submission_id, write.comment.id);
            case 'reaction':
                return saveReaction(firebase, userId, write.change);
            case 'report':
                return createReport(firebase, userId, write.report);
            case 'block':
                return saveBlock(firebase, userId, write.user.user_id, write.is_blocked);
        }
    };
}
