import {type Draft, isReplacement} from '../../entities/draft';
import {type Submission} from '../../entities/submission';

export type VersionSource = 'phone' | 'server';

export const REPLACEMENT_NOTICE = 'New photos make a new post. The old one goes, with its reactions and comments.';

/** `submission` is null when it has been deleted. */
export function describeConflict(draft: Draft, submission: Submission | null): string {
    if (submission === null) {
        return `Your post of ${draft.challenge_title} was deleted on another phone.`;
    }
    if (draft.base !== null) {
        return `Your post of ${draft.challenge_title} has changed since you began this edit.`;
    }
    return `You've already ${submission.visibility === 'private' ? 'saved' : 'posted'} ${draft.challenge_title} from another phone.`;
}

/** Says what keeping the version of `source` loses. */
export function describeChoice(source: VersionSource | null, rebasedDraft: Draft): string {
    if (source === null) {
        return 'Nothing changes until you choose.';
    }
    if (source === 'server') {
        return "This phone's version will be deleted.";
    }
    if (rebasedDraft.base === null) {
        return "The deleted post's photos, reactions and comments won't come back.";
    }
    return isReplacement(rebasedDraft) ? REPLACEMENT_NOTICE : 'The other version will be replaced.';
}
