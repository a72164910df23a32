import {createSelector} from '@reduxjs/toolkit';
import {canReadSubmission} from '../../entities/audience';
import {type FeedFilter, isInFeed} from '../../entities/feed';
import {type DatedItem} from '../../entities/paging';
import {type Submission} from '../../entities/submission';
import {selectBlockedUserIds, selectReportedSubmissionIds} from '../moderation/moderationSlice';
import {type RootState} from '../rootReducer';
import {selectReader} from '../user/userSlice';
import {selectJobsOfKind} from '../writeQueue/writeQueueSlice';
import {selectSubmissionsById} from './submissionsSlice';

/** Returns a predicate that omits a submission if the user has reported or deleted it, or blocked its author. */
export const selectSubmissionFilter = createSelector(
    [
        selectBlockedUserIds,
        selectReportedSubmissionIds,
        (state: RootState) => selectJobsOfKind(state, 'submission_deletion'),
    ],
    (blockedUserIds, reportedIds, deletionJobs) =>
        ({id, user_id}: Pick<Submission, 'id' | 'user_id'>): boolean =>
            !blockedUserIds.includes(user_id) &&
            !reportedIds.includes(id) &&
            !deletionJobs.some(({write}) => write.cook_id === id),
);

/** Returns a function that gives a submission, unless the user can no longer read it or has hidden or deleted it. */
export const selectSubmissionLookup = createSelector(
    [selectSubmissionsById, selectReader, selectSubmissionFilter],
    (submissionsById, reader, matchesFilter) =>
        (submissionId: string): Submission | undefined => {
            const submission = submissionsById[submissionId];
            const isReadable = submission !== undefined && reader !== null && canReadSubmission(submission, reader);
            return isReadable && matchesFilter(submission) ? submission : undefined;
        },
);

export function selectVisibleSubmission(state: RootState, submissionId: string): Submission | undefined {
    return selectSubmissionLookup(state)(submissionId);
}

/** True when staff have hidden the submission, which only its author can then read. */
export function selectIsSubmissionHidden(state: RootState, submissionId: string): boolean {
    return selectSubmissionsById(state)[submissionId]?.hidden ?? false;
}

/** Returns a function that gives the visible submissions of `items` which still belong to the feed of `filter`. */
export const selectFeedLookup = createSelector(
    [selectSubmissionLookup],
    getSubmission =>
        (items: DatedItem[], filter: FeedFilter): Submission[] =>
            items.flatMap(({id}) => getSubmission(id) ?? []).filter(submission => isInFeed(submission, filter)),
);

/** Includes the user's queued comments and deletions, unless the server has refused them. */
export function selectCommentCount(state: RootState, {id, comment_count}: Submission): number {
    const commentJobs = selectJobsOfKind(state, 'comment').filter(
        ({write, error}) => write.submission_id === id && error === null,
    );
    const deletionJobs = selectJobsOfKind(state, 'comment_deletion').filter(
        ({write, error}) => write.submission_id === id && error === null && write.is_counted,
    );
    return Math.max(0, comment_count + commentJobs.length - deletionJobs.length);
}
