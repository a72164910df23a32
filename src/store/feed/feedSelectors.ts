import {createSelector} from '@reduxjs/toolkit';
import {canReadSubmission} from '../../entities/audience';
import {type FeedFilter, type FeedPage, getNewEntries} from '../../entities/feed';
import {type Submission} from '../../entities/submission';
import {selectBlockedUserIds, selectReportedSubmissionIds} from '../moderation/moderationSlice';
import {type RootState} from '../rootReducer';
import {selectReader} from '../user/userSlice';
import {selectJobsOfKind} from '../writeQueue/writeQueueSlice';
import {selectFeed, selectSubmissionsById} from './feedsSlice';

export interface VisibleFeed extends FeedPage<Submission> {
    /** The posts that have arrived above `entries` and are not listed yet. */
    newEntries: Submission[];
}

/** Returns a function that gives the cached post, unless the user can no longer read it or has hidden or deleted it. */
const selectVisibleSubmissionLookup = createSelector(
    [
        selectSubmissionsById,
        selectReader,
        selectBlockedUserIds,
        selectReportedSubmissionIds,
        (state: RootState) => selectJobsOfKind(state, 'submission_deletion'),
    ],
    (submissionsById, reader, blockedUserIds, reportedIds, jobs) =>
        (submissionId: string): Submission | undefined => {
            const submission = submissionsById[submissionId];
            const isVisible =
                submission !== undefined &&
                reader !== null &&
                canReadSubmission(submission, reader) &&
                !blockedUserIds.includes(submission.user_id) &&
                !reportedIds.includes(submissionId) &&
                !jobs.some(({write}) => write.cook_id === submissionId);
            return isVisible ? submission : undefined;
        },
);

export function selectVisibleSubmission(state: RootState, submissionId: string): Submission | undefined {
    return selectVisibleSubmissionLookup(state)(submissionId);
}

/** The selector returns undefined until the feed's first page has reached the phone. */
export function createFeedSelector(filter: FeedFilter): (state: RootState) => VisibleFeed | undefined {
    return createSelector(
        [(state: RootState) => selectFeed(state, filter), selectVisibleSubmissionLookup],
        (feed, getSubmission) =>
            feed && {
                entries: feed.entries.flatMap(({id}) => getSubmission(id) ?? []),
                newEntries: getNewEntries(feed).flatMap(({id}) => getSubmission(id) ?? []),
                hasMore: feed.hasMore,
            },
    );
}
