import {z} from 'zod';

interface TextRule {
    minLength: number;
    maxLength: number;
    /** Shown at the field when the length is outside the range. */
    message: string;
}

/** Zero-width spaces, bidirectional overrides and fillers. Joiners are kept, because emoji and Persian need them. */
const INVISIBLE_CHARACTERS = /[\u200B\u202A-\u202E\u2060\u2066-\u2069\u3164\uFEFF]/g;

export function normalizeText(text: string): string {
    return text.normalize('NFC').replace(INVISIBLE_CHARACTERS, '').replace(/\r\n?/g, '\n').trim();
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
