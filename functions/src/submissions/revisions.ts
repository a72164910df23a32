import {type DocumentReference, FieldValue, type Firestore, type Transaction} from 'firebase-admin/firestore';
import {type HttpsError} from 'firebase-functions/https';
import {z} from 'zod';
import {idSchema} from '../../../src/entities/document';
import {type Submission, submissionSchema} from '../../../src/entities/submission';
import {createPreconditionError, parseOwnSubmission} from './preconditions';

/** Belongs in every update by which the server itself changes the content or the audience of a submission. */
export const REVISION_INCREMENT = {revision: FieldValue.increment(1)};

/**
 * `accounts/{uid}/submission_logs/{cook_id}`: what the author's requests have done to the submission of one cook. It
 * outlives the submission, because a request can arrive after a deletion.
 */
const submissionLogSchema = z.object({
    /** The highest `sequence_number` that has been applied. */
    sequence_numbers_by_draft_id: z.record(idSchema, z.int()).default({}),
    /** Tombstones: every request of these drafts is refused. */
    discarded_draft_ids: z.array(idSchema).default([]),
    /** The author's latest change, which is the only one that `discardDraft` can undo. */
    last_change: z
        .object({
            draft_id: idSchema,
            /** The revision that the draft's last request produced. */
            revision: z.int(),
            /** The submission before the draft's first request. Null when the draft created it. */
            previous_submission: submissionSchema.nullable(),
        })
        .nullable()
        .default(null),
    /** The last revision of a deleted submission. The next one continues from it, so no revision is used twice. */
    deleted_revision: z.int().default(0),
});

type SubmissionLog = z.infer<typeof submissionLogSchema>;

/** A submission and its log, as `transaction` has read them. */
export interface SubmissionState {
    transaction: Transaction;
    reference: DocumentReference;
    submission: Submission | null;
    logReference: DocumentReference;
    log: SubmissionLog;
}

interface DraftRequest {
    draft_id?: string | null;
    sequence_number: number;
}

type DraftId = DraftRequest['draft_id'];

/** Refuses a submission of another user. */
export async function readSubmissionState(
    firestore: Firestore,
    transaction: Transaction,
    userId: string,
    cookId: string,
): Promise<SubmissionState> {
    const reference = firestore.doc(`submissions/${cookId}`);
    const logReference = firestore.doc(`accounts/${userId}/submission_logs/${cookId}`);
    const [snapshot, logSnapshot] = await Promise.all([transaction.get(reference), transaction.get(logReference)]);
    const log = submissionLogSchema.parse(logSnapshot.data() ?? {});
    return {transaction, reference, submission: parseOwnSubmission(snapshot, userId), logReference, log};
}

export function updateLog({transaction, logReference, log}: SubmissionState, changes: Partial<SubmissionLog>): void {
    transaction.set(logReference, {...log, ...changes});
}

/** Returns the author's latest change if `draftId` made it. */
export function getLastChangeOfDraft({log}: SubmissionState, draftId: DraftId): SubmissionLog['last_change'] {
    return log.last_change?.draft_id === draftId ? log.last_change : null;
}

/** Returns the submission as it was before any request of `draftId`. */
function getSubmissionBeforeDraft(state: SubmissionState, draftId: DraftId): Submission | null {
    const lastChange = getLastChangeOfDraft(state, draftId);
    return lastChange === null ? state.submission : lastChange.previous_submission;
}

/** True when `draftId` made the author's latest change, and has created, replaced or first shared the submission. */
export function isSubmissionFromDraft(state: SubmissionState, draftId: DraftId): boolean {
    return state.submission?.shared_at !== getSubmissionBeforeDraft(state, draftId)?.shared_at;
}

/** True when this request, or a later one of the same draft, has been applied. */
export function isRequestApplied({log}: SubmissionState, {draft_id, sequence_number}: DraftRequest): boolean {
    return draft_id ? sequence_number <= (log.sequence_numbers_by_draft_id[draft_id] ?? 0) : false;
}

/** True when any request of `draftId` has been applied. */
export function isDraftApplied(state: SubmissionState, draftId: DraftId): boolean {
    return isRequestApplied(state, {draft_id: draftId, sequence_number: 1});
}

export function createStaleRevisionError({reference, submission}: SubmissionState): HttpsError {
    return createPreconditionError(
        `The request is stale: submission_id ${reference.id} has revision ${submission?.revision ?? null}`,
        {reason: 'stale_revision', submission},
    );
}

export function assertNotDiscarded(state: SubmissionState, draftId: DraftId): void {
    if (draftId && state.log.discarded_draft_ids.includes(draftId)) {
        throw createStaleRevisionError(state);
    }
}

/**
 * Refuses a request whose author has not seen the current revision. They have seen `baseRevision`, which is null for
 * a missing submission, and whatever the same draft wrote, although its reply may have been lost.
 */
export function assertCurrentRevision(state: SubmissionState, baseRevision: number | null, draftId: DraftId): void {
    const revision = state.submission?.revision ?? null;
    if (revision !== baseRevision && revision !== getLastChangeOfDraft(state, draftId)?.revision) {
        throw createStaleRevisionError(state);
    }
}

/** Records that the request has produced `revision`. */
export function logAppliedRequest(state: SubmissionState, request: DraftRequest, revision: number): void {
    const {draft_id, sequence_number} = request;
    if (!draft_id) {
        updateLog(state, {last_change: null});
        return;
    }
    updateLog(state, {
        sequence_numbers_by_draft_id: {...state.log.sequence_numbers_by_draft_id, [draft_id]: sequence_number},
        last_change: {draft_id, revision, previous_submission: getSubmissionBeforeDraft(state, draft_id)},
    });
}

/** Returns the log's tombstones together with that of `draftId`. */
export function getTombstoneFields(
    {log}: SubmissionState,
    draftId: string,
): Pick<SubmissionLog, 'discarded_draft_ids'> {
    return {discarded_draft_ids: [...new Set([...log.discarded_draft_ids, draftId])]};
}
