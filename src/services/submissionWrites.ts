import {
    type CreateSubmissionRequest,
    type Submission,
    type SubmissionContent,
    type SubmissionErrorDetails,
    submissionErrorDetailsSchema,
    type UpdateSubmissionRequest,
} from '../entities/submission';
import {callFunction} from './callable';
import {type RequestError, toRequestError} from './errors';
import {type FirebaseClient} from './firebase';

/** Resolves to the post that the server holds. If the cook already had one, that post is unchanged. */
export function createSubmission(firebase: FirebaseClient, request: CreateSubmissionRequest): Promise<Submission> {
    return callFunction(firebase, 'createSubmission', request);
}

export function updateSubmission(firebase: FirebaseClient, request: UpdateSubmissionRequest): Promise<Submission> {
    return callFunction(firebase, 'updateSubmission', request);
}

/** Resolves for a missing post too. */
export function deleteSubmission(firebase: FirebaseClient, submissionId: string): Promise<void> {
    return callFunction(firebase, 'deleteSubmission', {submission_id: submissionId});
}

/** Restores `fields`, except the photos, whose objects may have been deleted. Resolves for a missing post too. */
export async function revertSubmission(
    firebase: FirebaseClient,
    submissionId: string,
    fields: Partial<SubmissionContent>,
): Promise<void> {
    try {
        await updateSubmission(firebase, {submission_id: submissionId, ...fields, photos: null});
    } catch (error) {
        if (toRequestError(error).code !== 'not-found') {
            throw error;
        }
    }
}

/** Returns the precondition that a submission or media callable reported, or null for any other error. */
export function parseErrorDetails({details}: RequestError): SubmissionErrorDetails | null {
    return submissionErrorDetailsSchema.safeParse(details).data ?? null;
}
