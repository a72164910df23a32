import {fetchSubmission} from '../../services/submissionQueries';
import {deleteSubmission, revertSubmission} from '../../services/submissionWrites';
import {api} from '../api';
import {submissionRemoved} from '../feed/feedsSlice';
import {type AppThunk} from '../types';
import {type SubmissionWrite} from '../writeQueue/write';
import {sendDraft} from './sendDraft';

export function sendSubmissionWrite(write: SubmissionWrite): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {firebase}) => {
        async function deletePost(): Promise<void> {
            await deleteSubmission(firebase, write.cook_id);
            dispatch(submissionRemoved(write.cook_id));
        }

        switch (write.kind) {
            case 'submission':
                await dispatch(sendDraft(write));
                break;
            case 'submission_deletion':
                await deletePost();
                break;
            case 'submission_withdrawal': {
                // A post with any other photo came from another of the user's phones.
                const post = await fetchSubmission(firebase, write.cook_id);
                if (post?.photos.every(photo => write.sent_photo_keys.includes(photo.object_key))) {
                    await deletePost();
                }
                break;
            }
            case 'submission_revert':
                await revertSubmission(firebase, write.cook_id, write.changes);
                break;
        }
        dispatch(api.util.invalidateTags(['Submission']));
    };
}
