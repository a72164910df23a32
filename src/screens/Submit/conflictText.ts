import {type Draft, isReplacement} from '../../entities/draft';
import {type Submission} from '../../entities/submission';
import {formatCount} from '../../entities/text';

export type VersionSource = 'phone' | 'server';

export const REPLACEMENT_NOTICE = 'The earlier post will be deleted, with its photos, reactions and comments.';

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
    const {base, photos} = rebasedDraft;
    if (base === null) {
        return "The deleted post's photos, reactions and comments won't come back.";
    }
    if (isReplacement(rebasedDraft)) {
        return REPLACEMENT_NOTICE;
    }
    const keptKeys = photos.map(photo => photo.object_key);
    const deletedPhotoCount = base.photos.filter(photo => !keptKeys.includes(photo.object_key)).length;
    return deletedPhotoCount === 0
        ? 'The other version will be replaced.'
        : `The other version will be replaced, and ${formatCount(deletedPhotoCount, 'photo')} deleted.`;
}
