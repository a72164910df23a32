import {type Audience, type Visibility} from './audience';
import {type MediaFile, type Photo} from './photo';
import {type Submission, type SubmissionContent, submissionContentSchema} from './submission';
import {MAX_TAG_COUNT} from './tag';
import {commitTagInput, type TagInput} from './tagInput';
import {normalizeText} from './text';

const AUDIENCE_REQUIRED_MESSAGE = 'Choose who can see this';

type ContentFieldName = keyof SubmissionContent;

export interface DraftPhoto extends Photo {
    /** The phone's copies of the photo and its thumbnail. Empty for a photo that a saved entry already lists. */
    files_by_key: Record<string, MediaFile>;
}

/** The form's state for one cook, from the first change until the server holds the result. */
export interface Draft {
    cook_id: string;
    challenge_id: string;
    challenge_title: string;
    /** What the server held when the draft began. The photos of a `shared_post` cannot change. */
    origin: 'cook' | 'private_entry' | 'shared_post';
    /** Null when `origin` is `cook`. */
    initial_content: SubmissionContent | null;
    /** The fields that have differed from `initial_content` in any queued version. An edit sends only these. */
    changed_field_names: ContentFieldName[];
    photos: DraftPhoto[];
    reflection: string;
    tag_input: TagInput;
    /** Null until the author chooses. */
    visibility: Visibility | null;
    group_ids: string[];
    /**
     * The `object_key` of each photo that a request has listed, or null before the first request. Once it is not null,
     * the server may hold an earlier version of the draft, because a reply can be lost.
     */
    sent_photo_keys: string[] | null;
}

export type DraftErrors = Partial<Record<'photos' | 'reflection' | 'audience', string>>;

interface ParsedDraft {
    /** Null when `errors` has a message. */
    content: SubmissionContent | null;
    errors: DraftErrors;
}

/** Preselects `lastAudience`, which is null before the user's first post. */
export function createDraft(
    cook: Pick<Draft, 'cook_id' | 'challenge_id' | 'challenge_title'>,
    lastAudience: Audience | null,
): Draft {
    return {
        ...cook,
        origin: 'cook',
        initial_content: null,
        changed_field_names: [],
        photos: [],
        reflection: '',
        tag_input: {tags: [], text: ''},
        visibility: lastAudience?.visibility ?? null,
        group_ids: lastAudience?.group_ids ?? [],
        sent_photo_keys: null,
    };
}

export function createEditDraft(submission: Submission): Draft {
    const {photos, reflection, tags, visibility, group_ids} = submission;
    return {
        cook_id: submission.id,
        challenge_id: submission.challenge_id,
        challenge_title: submission.challenge_title,
        origin: submission.shared_at === null ? 'private_entry' : 'shared_post',
        initial_content: {photos, reflection, tags, visibility, group_ids},
        changed_field_names: [],
        photos: photos.map(photo => ({...photo, files_by_key: {}})),
        reflection,
        tag_input: {tags, text: ''},
        visibility,
        group_ids,
        sent_photo_keys: null,
    };
}

/** Leaves out the groups that are not in `memberGroupIds`, and tag text that `commitTagInput` refuses. */
export function parseDraft(draft: Draft, memberGroupIds: string[]): ParsedDraft {
    const {data, error} = submissionContentSchema.safeParse({
        photos: draft.photos,
        reflection: draft.reflection,
        tags: commitTagInput(draft.tag_input, MAX_TAG_COUNT).input.tags,
        // Without an audience, the other fields are still checked against the rules of a shared post.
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

/** Returns the fields of `content` that an edit by `draft` changes. */
export function pickChangedFields(draft: Draft, content: SubmissionContent): Partial<SubmissionContent> {
    return Object.fromEntries(draft.changed_field_names.map(name => [name, content[name]]));
}

/** True for a new, unsent draft that holds nothing but an audience. */
export function isBlankDraft({origin, sent_photo_keys, photos, reflection, tag_input}: Draft): boolean {
    const hasContent =
        photos.length > 0 || tag_input.tags.length > 0 || normalizeText(reflection + tag_input.text) !== '';
    return origin === 'cook' && sent_photo_keys === null && !hasContent;
}

/** Returns the files on the phone, by the object key to which each is uploaded. */
export function getFilesByKey({photos}: Draft): Record<string, MediaFile> {
    return Object.fromEntries(photos.flatMap(photo => Object.entries(photo.files_by_key)));
}

/** True when submitting `draft` adds a post to other people's feeds, or would once an audience is chosen. */
export function isFirstShare({origin, visibility}: Draft): boolean {
    return origin !== 'shared_post' && visibility !== 'private';
}
