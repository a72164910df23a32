import {type Draft, getFilesByKey} from '../../entities/draft';
import {type Submission} from '../../entities/submission';
import {toRequestError} from '../../services/errors';
import {parseErrorDetails} from '../../services/submissionWrites';
import {submissionReceived} from '../feed/feedsSlice';
import {type RootState} from '../rootReducer';
import {type AppThunk} from '../types';
import {selectDraftJob} from './draftsSlice';
import {type DraftWrite} from './submissionWrites';
import {uploadProgressed} from './uploadProgressSlice';

/** True once an edit or a discard has taken `write` out of the queue. */
export function selectIsWriteCancelled(state: RootState, write: DraftWrite): boolean {
    return selectDraftJob(state, write.cook_id)?.write !== write;
}

/** Uploads one file at a time, so that a dropped connection costs at most one. */
function uploadFiles(write: DraftWrite, draft: Draft, objectKeys: string[]): AppThunk<Promise<void>> {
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

/**
 * Calls `sendRequest`. If the server names missing photos, uploads those and calls it again. The phone therefore keeps
 * no record of its uploads, which a kill or the server's cleanup could make wrong. Resolves to null when `write` is
 * cancelled before the last request.
 */
export function sendWithUploads(
    write: DraftWrite,
    draft: Draft,
    sendRequest: () => Promise<Submission>,
): AppThunk<Promise<Submission | null>> {
    return async (dispatch, getState) => {
        async function sendUnlessCancelled(): Promise<Submission | null> {
            if (selectIsWriteCancelled(getState(), write)) {
                return null;
            }
            const submission = await sendRequest();
            dispatch(submissionReceived(submission));
            return submission;
        }

        try {
            return await sendUnlessCancelled();
        } catch (error) {
            const details = parseErrorDetails(toRequestError(error));
            if (details?.reason !== 'missing_photos') {
                throw error;
            }
            await dispatch(uploadFiles(write, draft, details.object_keys));
            return sendUnlessCancelled();
        }
    };
}
