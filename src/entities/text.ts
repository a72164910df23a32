import {z} from 'zod';

interface TextRule {
    minLength: number;
    maxLength: number;
    /** Shown at the field when the length is outside the range. */
    message: string;
}

/** Soft hyphens, zero-width spaces, bidirectional overrides and fillers. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u202A-\u202E\u2060\u2066-\u2069\u3164\uFEFF]/g;

// eslint-disable-next-line no-control-regex -- the pattern exists to remove them
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000E-\u001F\u007F-\u009F]/g;

/** Captures a surrogate pair. A lone surrogate, left when a length limit splits an emoji, is not valid UTF-8. */
const SURROGATES = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;

/** Emoji, Persian and Braille need joiners, direction marks and blanks, but text with nothing else shows as empty. */
const BLANK_TEXT = /^[\s\u200C-\u200F\u2800]*$/;

export function normalizeText(text: string): string {
    const cleanText = text.replace(SURROGATES, '$1').replace(INVISIBLE_CHARACTERS, '').replace(CONTROL_CHARACTERS, '');
    return BLANK_TEXT.test(cleanText) ? '' : cleanText.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

export function normalizeLine(text: string): string {
    return normalizeText(text).replace(/\s+/g, ' ');
}

/** Counts UTF-16 code units, as `size()` does in firestore.rules. zod's `max()` counts code points. */
function restrictLength(schema: z.ZodString, {minLength, maxLength, message}: TextRule): z.ZodString {
    return schema.refine(text => text.length >= minLength && text.length <= maxLength, message);
}

/** Builds the schema of typed text that may hold line breaks. */
export function buildTextSchema(rule: TextRule): z.ZodString {
    return restrictLength(z.string().overwrite(normalizeText), rule);
}

/** Builds the schema of typed text in which each run of whitespace becomes one space. */
export function buildLineSchema(rule: TextRule): z.ZodString {
    return restrictLength(z.string().overwrite(normalizeLine), rule);
}

/** Returns the message of the first rule of `schema` that `value` violates, or null when `value` is valid. */
export function getValidationMessage(schema: z.ZodType, value: unknown): string | null {
    return schema.safeParse(value).error?.issues[0]?.message ?? null;
}

/** Returns "1 member" or "7 members". */
export function formatCount(count: number, singularNoun: string, pluralNoun: string = `${singularNoun}s`): string {
    return `${count} ${count === 1 ? singularNoun : pluralNoun}`;
}
