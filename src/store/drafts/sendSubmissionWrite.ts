import {deleteSubmission, unshareSubmission} from '../../services/submissionWrites';
import {api} from '../api';
import {submissionRemoved} from '../feed/feedsSlice';
import {type AppThunk} from '../types';
import {type SubmissionWrite} from '../writeQueue/write';
import {sendDraft} from './sendDraft';

export function sendSubmissionWrite(write: SubmissionWrite): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {firebase}) => {
        switch (write.kind) {
            case 'submission':
                await dispatch(sendDraft(write));
                break;
            case 'submission_deletion':
                await deleteSubmission(firebase, write.cook_id);
                dispatch(submissionRemoved(write.cook_id));
                break;
            case 'submission_unshare':
                await unshareSubmission(firebase, write.cook_id);
                break;
        }
        dispatch(api.util.invalidateTags(['Submission']));
    };
}
