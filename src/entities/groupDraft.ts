import {type GroupDetails, groupDetailsSchema} from './group';
import {MAX_TAG_COUNT} from './tag';
import {commitTagInput, type TagInput} from './tagInput';

/** The state of the form that creates or edits a group. */
export interface GroupDraft {
    name: string;
    tag_input: TagInput;
}

export function buildGroupDraft({name, tags}: GroupDetails): GroupDraft {
    return {name, tag_input: {tags, text: ''}};
}

export const EMPTY_GROUP_DRAFT = buildGroupDraft({name: '', tags: []});

/** Includes a tag that is typed but not yet added. Returns null when a field of `draft` is invalid. */
export function parseGroupDraft(draft: GroupDraft): GroupDetails | null {
    const {input, errorMessage} = commitTagInput(draft.tag_input, MAX_TAG_COUNT);
    const result = groupDetailsSchema.safeParse({name: draft.name, tags: input.tags});
    return result.success && errorMessage === null ? result.data : null;
}
