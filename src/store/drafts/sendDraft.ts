import {canOverwrite, type Draft, getFilesByKey, isReplacement} from '../../entities/draft';
import {toRequestError} from '../../services/errors';
import {
    createSubmission,
    parseErrorDetails,
    type SubmissionResult,
    updateSubmission,
} from '../../services/submissionWrites';
import {type RootState} from '../rootReducer';
import {type AppThunk} from '../types';
import {selectDraftJob} from './draftsSlice';
import {type SubmissionWrite} from './submissionWrite';
import {uploadEnded, uploadProgressed} from './uploadProgressSlice';

/** True once a later save, a discard or a deletion has taken `write` out of the queue. */
export function selectIsWriteCancelled(state: RootState, write: SubmissionWrite): boolean {
    return selectDraftJob(state, write.cook_id)?.write !== write;
}

/** Uploads one file at a time, so that a dropped connection costs at most one. */
function uploadFiles(write: SubmissionWrite, draft: Draft, objectKeys: string[]): AppThunk<Promise<void>> {
    return async (dispatch, getState, {mediaStore}) => {
        const entries = Object.entries(getFilesByKey(draft)).filter(([key]) => objectKeys.includes(key));
        const totalByteCount = entries.reduce((sum, [, file]) => sum + file.byte_count, 0);
        let completedByteCount = 0;

        function reportProgress(sentByteCount: number): void {
            const percentage = Math.floor((100 * (completedByteCount + sentByteCount)) / totalByteCount);
            dispatch(uploadProgressed({cookId: write.cook_id, percentage}));
        }

        for (const [key, file] of entries) {
            if (selectIsWriteCancelled(getState(), write)) {
                return;
            }
            reportProgress(0);
            await mediaStore.upload(file, key, reportProgress);
            completedByteCount += file.byte_count;
        }
    };
}

function sendRequest(
    {cook_id, content}: SubmissionWrite,
    draft: Draft,
    baseRevision: number | null,
): AppThunk<Promise<SubmissionResult>> {
    return (_dispatch, _getState, {firebase}) => {
        const request = {...content, draft_id: draft.id, sequence_number: draft.sequence_number};
        return baseRevision === null || isReplacement(draft)
            ? createSubmission(firebase, {...request, cook_id, replaced_revision: baseRevision})
            : updateSubmission(firebase, {...request, submission_id: cook_id, base_revision: baseRevision});
    };
}

/**
 * If the server names missing photos, uploads those and repeats the request. The phone therefore keeps no record of its
 * uploads, which a kill or the server's cleanup could make wrong.
 */
function sendWithUploads(
    write: SubmissionWrite,
    draft: Draft,
    baseRevision: number | null,
): AppThunk<Promise<SubmissionResult | null>> {
    return async (dispatch, getState) => {
        async function sendUnlessCancelled(): Promise<SubmissionResult | null> {
            return selectIsWriteCancelled(getState(), write) ? null : dispatch(sendRequest(write, draft, baseRevision));
        }

        try {
            return await sendUnlessCancelled();
        } catch (error) {
            const details = parseErrorDetails(toRequestError(error));
            if (details?.reason !== 'missing_photos') {
                throw error;
            }
            await dispatch(uploadFiles(write, draft, details.object_keys));
            return await sendUnlessCancelled();
        } finally {
            dispatch(uploadEnded(write.cook_id));
        }
    };
}

/** Resolves to null when `write` is cancelled before its last request. */
export function sendDraft(write: SubmissionWrite, draft: Draft): AppThunk<Promise<SubmissionResult | null>> {
    return async dispatch => {
        const result = await dispatch(sendWithUploads(write, draft, draft.base?.revision ?? null));
        return result?.isStale && result.submission !== null && canOverwrite(draft, result.submission)
            ? dispatch(sendWithUploads(write, draft, result.submission.revision))
            : result;
    };
}
