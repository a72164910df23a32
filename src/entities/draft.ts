import {type Audience, type Visibility} from './audience';
import {type MediaFile, type Photo} from './photo';
import {
    getSubmissionVersion,
    hasSameContent,
    hasSamePhotos,
    type Submission,
    type SubmissionContent,
    submissionContentSchema,
    type SubmissionVersion,
} from './submission';
import {MAX_TAG_COUNT} from './tag';
import {commitTagInput, type TagInput} from './tagInput';
import {normalizeText} from './text';

const AUDIENCE_REQUIRED_MESSAGE = 'Choose who can see this';

export interface DraftPhoto extends Photo {
    /** The phone's copies of the photo and its thumbnail. Empty for a photo that a saved entry already lists. */
    files_by_key: Record<string, MediaFile>;
}

export interface DraftConflict {
    /** What the server holds in place of the draft's base. Null when the submission has been deleted. */
    submission: Submission | null;
}

/** Undoes a request of stored-state version 1, which named no draft, so that the server cannot undo it. */
export type Version1Undo = {created_photo_keys: string[]} | {previous_fields: Partial<SubmissionContent>};

/** The form's state for one cook, from the first change until the server holds the result. */
export interface Draft {
    /** Null until the first save. From then on the server may hold one of its saves, because a reply can be lost. */
    id: string | null;
    /** The number of saves. */
    sequence_number: number;
    cook_id: string;
    challenge_id: string;
    challenge_title: string;
    /** The version that the draft changes. Null when its author has seen no submission of the cook. */
    base: SubmissionVersion | null;
    /** Set when the server refuses a save because `base` is stale, until the author chooses a version. */
    conflict: DraftConflict | null;
    photos: DraftPhoto[];
    reflection: string;
    tag_input: TagInput;
    /** Null until the author chooses. */
    visibility: Visibility | null;
    group_ids: string[];
    version_1_undo?: Version1Undo;
}

export type DraftStatus = 'unsaved' | 'queued' | 'failed' | 'conflict';

export type DraftErrors = Partial<Record<'photos' | 'reflection' | 'audience', string>>;

interface ParsedDraft {
    /** Null when `errors` has a message. */
    content: SubmissionContent | null;
    errors: DraftErrors;
}

/** Preselects `lastAudience`, which is null before the user first shares a submission. */
export function createDraft(
    cook: Pick<Draft, 'cook_id' | 'challenge_id' | 'challenge_title'>,
    lastAudience: Audience | null,
): Draft {
    return {
        id: null,
        sequence_number: 0,
        cook_id: cook.cook_id,
        challenge_id: cook.challenge_id,
        challenge_title: cook.challenge_title,
        base: null,
        conflict: null,
        photos: [],
        reflection: '',
        tag_input: {tags: [], text: ''},
        visibility: lastAudience?.visibility ?? null,
        group_ids: lastAudience?.group_ids ?? [],
    };
}

export function createEditDraft(submission: Submission): Draft {
    return {
        ...createDraft({...submission, cook_id: submission.id}, submission),
        base: getSubmissionVersion(submission),
        photos: submission.photos.map(photo => ({...photo, files_by_key: {}})),
        reflection: submission.reflection,
        tag_input: {tags: submission.tags, text: ''},
    };
}

/** Returns a new, unsaved draft that has the form fields of `draft`, and `submission` as its base. */
export function rebaseDraft(draft: Draft, submission: Submission | null): Draft {
    const {photos, reflection, tag_input, visibility, group_ids} = draft;
    return {
        ...createDraft(draft, null),
        base: submission && getSubmissionVersion(submission),
        // The objects of a deleted submission are deleted with it.
        photos: submission === null ? photos.filter(photo => photo.object_key in photo.files_by_key) : photos,
        reflection,
        tag_input,
        visibility,
        group_ids,
    };
}

/** Leaves out the groups that are not in `memberGroupIds`, and tag text that `commitTagInput` refuses. */
export function parseDraft(draft: Draft, memberGroupIds: string[]): ParsedDraft {
    const {data, error} = submissionContentSchema.safeParse({
        photos: draft.photos,
        reflection: draft.reflection,
        tags: commitTagInput(draft.tag_input, MAX_TAG_COUNT).input.tags,
        // Without an audience, the other fields are still checked against the rules of a shared submission.
        visibility: draft.visibility ?? 'groups',
        group_ids: draft.visibility === 'groups' ? draft.group_ids.filter(id => memberGroupIds.includes(id)) : [],
    });

    function getMessage(fieldName: keyof SubmissionContent): string | undefined {
        return error?.issues.find(issue => issue.path[0] === fieldName)?.message;
    }

    return {
        content: data ?? null,
        errors: {
            photos: getMessage('photos'),
            reflection: getMessage('reflection'),
            audience: draft.visibility === null ? AUDIENCE_REQUIRED_MESSAGE : getMessage('group_ids'),
        },
    };
}

/** True when the form differs from `content`. An audience that is still to be chosen is no difference. */
export function differsFromContent(draft: Draft, content: SubmissionContent): boolean {
    const {tags, text} = draft.tag_input;
    return (
        text !== '' || !hasSameContent({...draft, tags, visibility: draft.visibility ?? content.visibility}, content)
    );
}

/** False when the draft equals its base, or has no base and holds nothing but an audience. */
export function hasChanges(draft: Draft): boolean {
    const {base, photos, reflection, tag_input} = draft;
    return base === null
        ? photos.length > 0 || tag_input.tags.length > 0 || normalizeText(reflection + tag_input.text) !== ''
        : differsFromContent(draft, base);
}

/** True when the draft has other photos than its shared base, so that saving it creates a submission in place of that. */
export function isReplacement(draft: Draft): boolean {
    return draft.base !== null && draft.base.was_shared && !hasSamePhotos(draft, draft.base);
}

/** True when the draft can change the words, the tags and the audience of a shared submission, but not its photos. */
export function isSharedEdit(draft: Draft): boolean {
    return draft.base !== null && draft.base.was_shared && hasSamePhotos(draft, draft.base);
}

/**
 * True when saving `draft` over `submission` overwrites nothing that its author has not seen. A later revision can have
 * the content of the base: a discard restores it, and staff can hide a submission.
 */
export function canOverwrite(draft: Draft, submission: Submission): boolean {
    const isNewlyShared = submission.shared_at !== null && !draft.base?.was_shared;
    return draft.base !== null && hasSameContent(draft.base, submission) && !isNewlyShared;
}

/** Returns the files on the phone, by the object key to which each is uploaded. */
export function getFilesByKey({photos}: Draft): Record<string, MediaFile> {
    return Object.fromEntries(photos.flatMap(photo => Object.entries(photo.files_by_key)));
}

/** True when saving `draft` adds a submission to other people's feeds, or would once an audience is chosen. */
export function isFirstShare(draft: Draft): boolean {
    return !isSharedEdit(draft) && draft.visibility !== 'private';
}
