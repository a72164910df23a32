import {formatTagLimitMessage, parseTag, TAG_RULE_MESSAGE} from './tag';

/** The state of a tag field: the accepted tags, and the text that is still being typed. */
export interface TagInput {
    tags: string[];
    text: string;
}

interface CommitResult {
    input: TagInput;
    /** Why `input.text` is not empty, or null when it is. */
    errorMessage: string | null;
}

/** Moves each tag in `input.text`, separated by `,` or `#`, into `input.tags`. What is refused stays in the text. */
export function commitTagInput(input: TagInput, maxTagCount: number): CommitResult {
    const tags = new Set(input.tags);
    const refusedEntries: string[] = [];
    let errorMessage: string | null = null;
    const entries = input.text.split(/[,#]/).map(entry => entry.trim());
    for (const entry of entries.filter(Boolean)) {
        const tag = parseTag(entry);
        if (tag !== null && (tags.has(tag) || tags.size < maxTagCount)) {
            tags.add(tag);
        } else {
            refusedEntries.push(entry);
            errorMessage ??= tag === null ? TAG_RULE_MESSAGE : formatTagLimitMessage(maxTagCount);
        }
    }
    return {input: {tags: [...tags], text: refusedEntries.join(', ')}, errorMessage};
}
