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

const LINE_BREAKS = /\r\n?|[\v\f\u2028\u2029]/g;

/** Lines that show nothing: they hold only whitespace, joiners, direction marks, selectors, fillers and blanks. */

const BLANK_LINES =
    /\n[\s\u034F\u061C\u115F\u1160\u180B-\u180E\u200C-\u200F\u2061-\u2064\u2800\uFE00-\uFE0F\uFFA0]*\n/g;

/** Latin letters that Unicode decomposition does not reduce to a–z. */
const TRANSLITERATIONS: Record<string, string> = {æ: 'ae', œ: 'oe', ß: 'ss', ø: 'o', đ: 'd', ł: 'l', ı: 'i'};

/** Longer text is refused before it is normalized, which takes quadratic time on a run of combining marks. */
export const MAX_RAW_TEXT_LENGTH = 4000;

/** Removes invisible characters and outer whitespace, and collapses each run of blank lines into one. */
export function normalizeText(text: string): string {
    const cleanText = text.replace(SURROGATES, '$1').replace(INVISIBLE_CHARACTERS, '').replace(CONTROL_CHARACTERS, '');
    if (BLANK_TEXT.test(cleanText)) {
        return '';
    }
    return cleanText.normalize('NFC').replace(LINE_BREAKS, '\n').replace(BLANK_LINES, '\n\n').trim();
}

export function normalizeLine(text: string): string {
    return normalizeText(text).replace(/\s+/g, ' ');
}

/** Returns `text` in lower case, without accents or apostrophes. */
export function foldText(text: string): string {
    return normalizeText(text)
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f\u200c-\u200f'’]/g, '')
        .replace(/[^a-z]/g, character => TRANSLITERATIONS[character] ?? character);
}

/** Counts UTF-16 code units, as `size()` does in firestore.rules. zod's `max()` counts code points. */
function buildNormalizedSchema(
    normalize: typeof normalizeText,
    {minLength, maxLength, message}: TextRule,
): z.ZodString {
    return z
        .string()
        .refine(text => text.length <= MAX_RAW_TEXT_LENGTH, {message, abort: true})
        .overwrite(normalize)
        .refine(text => text.length >= minLength && text.length <= maxLength, message);
}

/** Builds the schema of typed text that may hold line breaks. */
export function buildTextSchema(rule: TextRule): z.ZodString {
    return buildNormalizedSchema(normalizeText, rule);
}

/** Builds the schema of typed text in which each run of whitespace becomes one space. */
export function buildLineSchema(rule: TextRule): z.ZodString {
    return buildNormalizedSchema(normalizeLine, rule);
}

/** A user's text in a document. It is normalized when read too, because firestore.rules checks only its length. */
export const storedTextSchema = z.string().overwrite(normalizeText);

/** Returns the message of the first rule of `schema` that `value` violates, or null when `value` is valid. */
export function getValidationMessage(schema: z.ZodType, value: unknown): string | null {
    return schema.safeParse(value).error?.issues[0]?.message ?? null;
}

/** Returns "1 member" or "7 members". */
export function formatCount(count: number, singularNoun: string, pluralNoun: string = `${singularNoun}s`): string {
    return `${count} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** Replaces each space of `text` with a no-break space. */
export function preventLineBreaks(text: string): string {
    return text.replaceAll(' ', '\u00A0');
}
