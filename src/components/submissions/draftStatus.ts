import {type Draft} from '../../entities/draft';
import {type SubmissionErrorDetails} from '../../entities/submission';
import {type RequestError} from '../../services/errors';
import {parseErrorDetails} from '../../services/submissionWrites';
import {type WriteJob} from '../../store/writeQueue/writeQueueSlice';
import {type ColorName} from '../../styles/colors';
import {type IconName} from '../Icon';

interface DraftStatus {
    icon: IconName;
    text: string;
    color: ColorName;
}

const REFUSAL_MESSAGES: Record<SubmissionErrorDetails['reason'], string> = {
    cook_not_completed: "Not posted: we don't have this cook as finished.",
    missing_photos: "Not posted: a photo didn't arrive. Remove it and add it again.",
    not_group_member: "Not posted: you're no longer in a group that you chose.",
    photo_already_posted: 'This was already posted with other photos.',
    stale_revision: 'Not saved: this was changed on another phone.',
};

function formatFailure(error: RequestError): string {
    const details = parseErrorDetails(error);
    if (details !== null) {
        return REFUSAL_MESSAGES[details.reason];
    }
    return error.code === 'not-found'
        ? 'Not saved: this post has been deleted.'
        : "That didn't upload. It's safe on this phone.";
}

/** `job` is undefined unless the draft is queued, and `uploadPercentage` unless its photos are being sent. */
export function getDraftStatus(
    draft: Draft,
    job: WriteJob | undefined,
    uploadPercentage: number | undefined,
): DraftStatus {
    if (job === undefined) {
        return {
            icon: 'pen',
            text: draft.origin === 'cook' ? 'Draft, not posted' : 'Unsaved changes',
            color: 'mutedText',
        };
    }
    if (job.error !== null) {
        return {icon: 'triangle-exclamation', text: formatFailure(job.error), color: 'primary'};
    }
    const text = uploadPercentage === undefined ? 'Waiting to upload' : `Uploading ${uploadPercentage}%`;
    return {icon: 'cloud-arrow-up', text, color: 'mutedText'};
}
