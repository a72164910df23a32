import {formatVisibility} from '../../entities/audience';
import {formatReachedLimit, parseReachedLimit} from '../../entities/dailyLimit';
import {type Draft, type DraftStatus, isReplacement} from '../../entities/draft';
import {type Group} from '../../entities/group';
import {type SubmissionErrorDetails} from '../../entities/submission';
import {type ConfirmationDialog} from '../../platform/dialogs';
import {type RequestError} from '../../services/errors';
import {parseErrorDetails} from '../../services/submissionWrites';
import {type ColorName} from '../../styles/colors';
import {type IconName} from '../Icon';

interface DraftProgress {
    draft: Draft;
    status: DraftStatus | undefined;
    /** Set when `status` is `failed`. */
    error: RequestError | null | undefined;
    /** Undefined unless the draft's photos are being sent. */
    uploadPercentage: number | undefined;
}

interface StatusLabel {
    icon: IconName;
    text: string;
    color: ColorName;
}

const REFUSAL_MESSAGES: Record<SubmissionErrorDetails['reason'], string> = {
    cook_not_completed: "Not posted: we don't have this cook as finished.",
    missing_photos: "Not posted: a photo didn't arrive. Remove it and add it again.",
    not_group_member: "Not posted: you're no longer in a group that you chose.",
    photo_already_posted: 'This was already posted with other photos.',
    stale_revision: 'Two versions: choose one',
};

/** False when the server has named a reason that the same request would meet again. A daily limit is not one. */
export function isRetryable(error: RequestError): boolean {
    return parseErrorDetails(error) === null;
}

function getFailureText(error: RequestError): string {
    const reachedLimit = parseReachedLimit(error.details);
    if (reachedLimit !== null) {
        return `Not posted. ${formatReachedLimit(reachedLimit, Date.now())}`;
    }
    const reason = parseErrorDetails(error)?.reason;
    return reason === undefined ? "That didn't upload. It's safe on this phone." : REFUSAL_MESSAGES[reason];
}

export function getStatusLabel({draft, status, error, uploadPercentage}: DraftProgress): StatusLabel {
    if (error) {
        return {icon: 'triangle-exclamation', text: getFailureText(error), color: 'primary'};
    }
    if (status === 'conflict') {
        return {icon: 'clone', text: REFUSAL_MESSAGES.stale_revision, color: 'primary'};
    }
    if (status === 'queued') {
        const text = uploadPercentage === undefined ? 'Waiting to upload' : `Uploading ${uploadPercentage}%`;
        return {icon: 'cloud-arrow-up', text, color: 'mutedText'};
    }
    return {icon: 'pen', text: draft.base === null ? 'Draft, not posted' : 'Unsaved changes', color: 'mutedText'};
}

export function buildDiscardConfirmation(draft: Draft, groups: Group[], hidden: boolean): ConfirmationDialog {
    const {id, base} = draft;
    const sentNotice = id === null ? '' : ", even if they're already in the Feed";
    const replacedNotice =
        id !== null && isReplacement(draft) ? ', but its reactions and comments may already be gone' : '';
    return {
        title: base === null ? 'Discard this post?' : 'Discard these changes?',
        message:
            base === null
                ? `Its photos and words will be deleted${sentNotice}. The cook still counts.`
                : `Your post goes back to how it was${replacedNotice}. ${formatVisibility({...base, hidden}, groups)}.`,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep',
        isDestructive: true,
    };
}
