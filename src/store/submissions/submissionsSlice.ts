import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type Submission} from '../../entities/submission';
import {isExpired, MINUTE_MS} from '../../entities/time';
import {feedCacheRestored} from '../feed/feedCacheSlice';
import {isSameJson} from '../observers';
import {matchJobOfKind, writeCompleted} from '../writeQueue/writeQueueSlice';

/** An older copy is fetched again when it scrolls into view. */
const MAX_SUBMISSION_AGE_MS = MINUTE_MS;

interface SubmissionsState {
    /** The one copy of each submission. A list takes only its order from its pages, so a change shows everywhere. */
    submissionsById: Record<string, Submission>;
    /** When a list last asked the server for each submission, whether or not it exists. */
    fetchTimesById: Record<string, number>;
    /** Numbers the reads: a request when it starts, and a snapshot or a callable's reply when it arrives. */
    readCount: number;
    /** The number of the latest read that has stored or removed each submission. */
    readNumbersById: Record<string, number>;
    /** The submissions whose counts on the server may not include the user's latest reaction or comment yet. */
    recountIds: string[];
}

interface FetchedSubmissions {
    /** Null for a submission that is deleted or unreadable. */
    resultsById: Record<string, Submission | null>;
    /** Undefined for a listener's snapshot. */
    readNumber: number | undefined;
    fetchedAtMs: number;
}

const initialState: SubmissionsState = {
    submissionsById: {},
    fetchTimesById: {},
    readCount: 0,
    readNumbersById: {},
    recountIds: [],
};

/** A late reply does not replace a newer revision. An unchanged copy keeps its identity, so its card does not render. */
function storeSubmission(state: SubmissionsState, submission: Submission): void {
    const storedSubmission = state.submissionsById[submission.id];
    if (submission.revision >= (storedSubmission?.revision ?? 0) && !isSameJson(submission, storedSubmission)) {
        state.submissionsById[submission.id] = submission;
    }
}

/**
 * Stores `submission`, or removes the copy when it is null. If a read after `readNumber` has done either, it only
 * replaces a copy with a lower revision.
 */
function applyRead(
    state: SubmissionsState,
    submissionId: string,
    submission: Submission | null,
    readNumber = ++state.readCount,
): void {
    if (readNumber < (state.readNumbersById[submissionId] ?? 0)) {
        if (submission !== null && submission.revision > (state.submissionsById[submissionId]?.revision ?? Infinity)) {
            storeSubmission(state, submission);
        }
        return;
    }
    state.readNumbersById[submissionId] = readNumber;
    if (submission === null) {
        delete state.submissionsById[submissionId];
    } else {
        storeSubmission(state, submission);
    }
}

function addToCommentCount(state: SubmissionsState, submissionId: string, difference: number): void {
    const submission = state.submissionsById[submissionId];
    if (submission !== undefined) {
        submission.comment_count = Math.max(0, submission.comment_count + difference);
    }
    state.recountIds.push(submissionId);
}

export const submissionsSlice = createSlice({
    name: 'submissions',
    initialState,
    reducers: {
        readStarted(state) {
            state.readCount += 1;
        },
        submissionReceived(state, {payload: submission}: PayloadAction<Submission>) {
            applyRead(state, submission.id, submission);
        },
        submissionRemoved(state, {payload: submissionId}: PayloadAction<string>) {
            applyRead(state, submissionId, null);
        },
        submissionsFetched(state, {payload}: PayloadAction<FetchedSubmissions>) {
            for (const [submissionId, submission] of Object.entries(payload.resultsById)) {
                state.fetchTimesById[submissionId] = payload.fetchedAtMs;
                applyRead(state, submissionId, submission, payload.readNumber);
            }
        },
        submissionsExpired(state) {
            state.fetchTimesById = {};
        },
        countsRefreshed(state) {
            state.recountIds = [];
        },
    },
    extraReducers: builder =>
        builder
            .addCase(feedCacheRestored, (state, {payload: cards}) => {
                cards.forEach(card => storeSubmission(state, card.submission));
            })
            // The server recounts after it has acknowledged a write. Until then, the copy includes the write itself.
            .addMatcher(matchJobOfKind(writeCompleted, 'comment'), (state, {payload: {write}}) => {
                addToCommentCount(state, write.submission_id, 1);
            })
            .addMatcher(matchJobOfKind(writeCompleted, 'comment_deletion'), (state, {payload: {write}}) => {
                addToCommentCount(state, write.submission_id, write.is_counted ? -1 : 0);
            })
            .addMatcher(matchJobOfKind(writeCompleted, 'reaction'), (state, {payload: {write}}) => {
                const {submission_id, kind, is_active, other_user_count} = write.change;
                const counts = state.submissionsById[submission_id]?.reaction_counts;
                if (counts?.[kind] === other_user_count + Number(!is_active)) {
                    counts[kind] = other_user_count + Number(is_active);
                }
                state.recountIds.push(submission_id);
            }),
    selectors: {
        selectIsRemovedSinceRead: (state, submissionId: string, readNumber: number) =>
            (state.readNumbersById[submissionId] ?? 0) > readNumber &&
            state.submissionsById[submissionId] === undefined,
        selectIsSubmissionExpired: (state, submissionId: string, nowMs: number) =>
            isExpired(state.fetchTimesById[submissionId] ?? null, MAX_SUBMISSION_AGE_MS, nowMs),
        selectReadCount: state => state.readCount,
        selectRecountIds: state => state.recountIds,
        selectSubmissionsById: state => state.submissionsById,
    },
});

export const {
    countsRefreshed,
    readStarted,
    submissionReceived,
    submissionRemoved,
    submissionsExpired,
    submissionsFetched,
} = submissionsSlice.actions;
export const {
    selectIsRemovedSinceRead,
    selectIsSubmissionExpired,
    selectReadCount,
    selectRecountIds,
    selectSubmissionsById,
} = submissionsSlice.selectors;
