import {useState} from 'react';
import {type Comment} from '../../entities/comment';
import {type Submission} from '../../entities/submission';

/**
 * True when the submission counts more comments than `readableComments`, which is undefined until all of them have
 * loaded. The count lags a deletion, so it is compared with the most comments that the user has seen at once.
 */
export function useHasPrivateComments(submission: Submission, readableComments: Comment[] | undefined): boolean {
    const [maxReadableCount, setMaxReadableCount] = useState(0);
    if (readableComments !== undefined && readableComments.length > maxReadableCount) {
        setMaxReadableCount(readableComments.length);
    }
    return readableComments !== undefined && submission.comment_count > maxReadableCount;
}
