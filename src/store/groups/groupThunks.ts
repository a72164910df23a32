import {type AppThunk} from '../types';
import {selectUnseenSubmissions} from './groupSelectors';
import {groupEntryChanged, selectGroups} from './groupsSlice';

/** Records that the user has opened `submissionId`, in each group where they have seen every earlier submission. */
export function markSubmissionSeen(submissionId: string): AppThunk {
    return (dispatch, getState) => {
        for (const {id: groupId} of selectGroups(getState())) {
            const oldestSubmission = selectUnseenSubmissions(getState(), groupId).at(-1);
            if (oldestSubmission?.id === submissionId) {
                dispatch(groupEntryChanged({groupId, seen_until_ms: oldestSubmission.created_at}));
            }
        }
    };
}
