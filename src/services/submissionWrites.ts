import {
    type CreateSubmissionRequest,
    type DeleteSubmissionRequest,
    type DiscardDraftRequest,
    type DiscardDraftResult,
    type Submission,
    type SubmissionErrorDetails,
    submissionErrorDetailsSchema,
    type UpdateSubmissionRequest,
} from '../entities/submission';
import {callFunction} from './callable';
import {type RequestError, toRequestError} from './errors';
import {type FirebaseClient} from './firebase';

export interface SubmissionResult {
    /** True when the server refused the request, because it was not made from the current revision. */
    isStale: boolean;
    /** What the server holds. After a repeated request, that can be a later version than the request's. */
    submission: Submission | null;
}

async function callSubmissionFunction(
    firebase: FirebaseClient,
    name: string,
    request: object,
): Promise<SubmissionResult> {
    try {
        return {isStale: false, submission: await callFunction<Submission | null>(firebase, name, request)};
    } catch (error) {
        const details = parseErrorDetails(toRequestError(error));
        if (details?.reason !== 'stale_revision') {
            throw error;
        }
        return {isStale: true, submission: details.submission};
    }
}

export function createSubmission(
    firebase: FirebaseClient,
    request: CreateSubmissionRequest,
): Promise<SubmissionResult> {
    return callSubmissionFunction(firebase, 'createSubmission', request);
}

export function updateSubmission(
    firebase: FirebaseClient,
    request: UpdateSubmissionRequest,
): Promise<SubmissionResult> {
    return callSubmissionFunction(firebase, 'updateSubmission', request);
}

/** Resolves for a missing submission too. */
export function deleteSubmission(
    firebase: FirebaseClient,
    request: DeleteSubmissionRequest,
): Promise<SubmissionResult> {
    return callSubmissionFunction(firebase, 'deleteSubmission', request);
}

/** Undoes the requests of a draft, and makes the server refuse those that are still on their way. */
export function discardSentDraft(firebase: FirebaseClient, request: DiscardDraftRequest): Promise<DiscardDraftResult> {
    return callFunction(firebase, 'discardDraft', request);
}

/** Returns the precondition that a submission or media callable reported, or null for any other error. */
export function parseErrorDetails({details}: RequestError): SubmissionErrorDetails | null {
    return submissionErrorDetailsSchema.safeParse(details).data ?? null;
}
