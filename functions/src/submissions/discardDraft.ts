import {type Firestore, Timestamp} from 'firebase-admin/firestore';
import {getAudienceFields, removeGroupFromAudience} from '../../../src/entities/audience';
import {
    type DiscardDraftRequest,
    discardDraftRequestSchema,
    type DiscardDraftResult,
    getTagFields,
    type Submission,
    submissionSchema,
} from '../../../src/entities/submission';
import {type Callable, defineCallable, parseActiveAccount} from '../common/callable';
import {type MediaClient} from '../media/MediaClient';
import {restoreListedPhotos} from '../media/photoListing';
import {deleteSubmissionData, makeSubmissionPrivate, readResponseReferences} from './deleteSubmission';
import {
    getLastChangeOfDraft,
    getTombstoneFields,
    isSubmissionFromDraft,
    readSubmissionState,
    type SubmissionState,
    updateLog,
} from './revisions';

interface UndoResult extends DiscardDraftResult {
    /** True when `submission` remains to be deleted after the transaction. */
    isDeletionPending: boolean;
}

function toTimestamp(timeMs: number | null): Timestamp | null {
    return timeMs === null ? null : Timestamp.fromMillis(timeMs);
}

/** Returns the fields that make `submission` what `previousSubmission` was, in no group beyond `allowedGroupIds`. */
function getRestoredFields(submission: Submission, previousSubmission: Submission, allowedGroupIds: string[]): object {
    const {photos, reflection, tags, group_ids, created_at, edited_at, shared_at} = previousSubmission;
    const audienceFields = group_ids
        .filter(groupId => !allowedGroupIds.includes(groupId))
        .reduce(removeGroupFromAudience, getAudienceFields({...previousSubmission, hidden: submission.hidden}));
    return {
        photos,
        reflection,
        tags,
        ...getTagFields(tags),
        ...audienceFields,
        created_at: toTimestamp(created_at),
        edited_at: toTimestamp(edited_at),
        shared_at: toTimestamp(shared_at),
        revision: submission.revision + 1,
    };
}

async function undoDraft(
    state: SubmissionState,
    mediaClient: MediaClient,
    {draft_id: draftId, keeps_submission}: DiscardDraftRequest,
): Promise<UndoResult> {
    const {transaction, reference, submission, log} = state;
    const lastChange = getLastChangeOfDraft(state, draftId);
    const {[draftId]: appliedSequenceNumber, ...otherSequenceNumbers} = log.sequence_numbers_by_draft_id;
    if (submission === null || lastChange === null || keeps_submission) {
        updateLog(state, getTombstoneFields(state, draftId));
        const is_superseded = submission !== null && appliedSequenceNumber !== undefined && !keeps_submission;
        return {submission, is_superseded, isDeletionPending: false};
    }

    const logChanges = {...getTombstoneFields(state, draftId), sequence_numbers_by_draft_id: otherSequenceNumbers};
    if (lastChange.previous_submission === null) {
        // `last_change` stays until the document is deleted, so that a repeated request resumes the deletion.
        updateLog(state, logChanges);
        return {submission: makeSubmissionPrivate(state), is_superseded: false, isDeletionPending: true};
    }

    const accountSnapshot = await transaction.get(reference.firestore.doc(`accounts/${submission.user_id}`));
    // A later revision is the server's own. It may have removed a group, which must not come back.
    const {group_ids} = submission.revision === lastChange.revision ? parseActiveAccount(accountSnapshot) : submission;
    const responseReferences = isSubmissionFromDraft(state, draftId) ? await readResponseReferences(state) : [];
    const photos = await restoreListedPhotos(reference.firestore, transaction, mediaClient, {
        before: submission.photos,
        after: lastChange.previous_submission.photos,
    });
    const fields = getRestoredFields(submission, {...lastChange.previous_submission, photos}, group_ids);
    transaction.update(reference, {...fields});
    responseReferences.forEach(responseReference => transaction.delete(responseReference));
    updateLog(state, {...logChanges, last_change: null});
    return {
        submission: submissionSchema.parse({...submission, ...fields}),
        is_superseded: false,
        isDeletionPending: false,
    };
}

/**
 * Makes it as if no request of `draft_id` had been sent: one that arrives later is refused, and one that was applied is
 * undone. If the author has changed the submission again from another draft, that version stays.
 */
export function defineDiscardDraft(firestore: Firestore, mediaClient: MediaClient): Callable<DiscardDraftResult> {
    return defineCallable(firestore, discardDraftRequestSchema, async ({id: userId}, request) => {
        const {submission_id} = request;
        const {isDeletionPending, ...result} = await firestore.runTransaction(async transaction =>
            undoDraft(await readSubmissionState(firestore, transaction, userId, submission_id), mediaClient, request),
        );
        if (isDeletionPending && result.submission !== null) {
            await deleteSubmissionData(firestore, mediaClient, result.submission);
            return {...result, submission: null};
        }
        return result;
    });
}
