import {z} from 'zod';
import {foldText, MAX_RAW_TEXT_LENGTH} from './text';

const TAG_PATTERN = /^[a-z0-9-]{2,24}$/;
export const TAG_RULE_MESSAGE = 'A tag has 2–24 characters: letters a–z, numbers and hyphens';

/** The limit for a submission, a group and a challenge. */
export const MAX_TAG_COUNT = 5;

export const tagSchema = z.string().regex(TAG_PATTERN, TAG_RULE_MESSAGE);

export function formatTagLimitMessage(maxTagCount: number): string {
    return `You can add up to ${maxTagCount} tags`;
}

export function buildTagListSchema(maxTagCount: number): z.ZodArray<z.ZodString> {
    return z
        .array(tagSchema)
        .overwrite(tags => [...new Set(tags)])
        .max(maxTagCount, formatTagLimitMessage(maxTagCount));
}

export const tagListSchema = buildTagListSchema(MAX_TAG_COUNT);

/** Returns the tag that typed `text` stands for, or null when there is none. */
export function parseTag(text: string): string | null {
    if (text.length > MAX_RAW_TEXT_LENGTH) {
        return null;
    }
    const tag = foldText(text)
        .replace(/[\s_\u2010-\u2015-]+/g, '-')
        .replace(/^[#-]+|[-.,!]+$/g, '');
    return TAG_PATTERN.test(tag) ? tag : null;
}

/** Returns "#bread #baking". */
export function formatTags(tags: string[]): string {
    return tags.map(tag => `#${tag}`).join(' ');
}
