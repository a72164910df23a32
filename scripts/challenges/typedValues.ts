import {z} from 'zod';
import {type Unit} from '../../src/entities/challenge';

const DECIMAL_PATTERN = /^[+-]?(?:\d+[.,]?\d*|[.,]\d+)(?:e[+-]?\d+)?$/i;
const FRACTION_PATTERN = /^(?:(\d+)(?: and | ?- ?| +))?(\d+) ?[/⁄] ?([1-9]\d*)$/;

const UNIT_PATTERNS: Record<Unit, RegExp> = {
    g: /^(?:g|gr|gm|gram|gramme)s?$/,
    kg: /^(?:kg|kilo|kilogram|kilogramme)s?$/,
    ml: /^(?:ml|millilitre|milliliter)s?$/,
    l: /^(?:l|ltr|litre|liter)s?$/,
    tsp: /^(?:tsp|teaspoon)s?$/,
    tbsp: /^(?:tbsp|tbs|tbl|tblsp|tablespoon)s?$/,
    cup: /^cups?$/,
    piece: /^(?:pc|piece)s?$/,
    pinch: /^pinch(?:es)?$/,
};

/** Builds a schema that converts a string with `parseText` before `schema` checks it. A thrown error is its issue. */
export function buildTypedSchema<Schema extends z.ZodType>(
    parseText: (text: string) => unknown,
    schema: Schema,
): z.ZodPreprocess<Schema> {
    return z.preprocess((value, context) => {
        try {
            return typeof value === 'string' ? parseText(value) : value;
        } catch (error) {
            context.addIssue({code: 'custom', message: (error as Error).message});
            return z.NEVER;
        }
    }, schema);
}

function parseDecimal(text: string): number {
    if (/^[1-9]\d{0,2},\d{3}$/.test(text)) {
        throw new Error(`The number is ambiguous; write ${text.replace(',', '')} or ${text.replace(',', '.')}`);
    }
    return Number(text.replace(',', '.'));
}

function parseFraction(text: string): number {
    // The space keeps "1½" from becoming "11⁄2".
    const match = FRACTION_PATTERN.exec(text.replace(/[¼-¾⅐-⅞]/, glyph => ` ${glyph.normalize('NFKD')}`).trim());
    if (match === null) {
        throw new Error('Expected a number without a unit, such as 2, 1.5 or 1 1/2');
    }
    const [, integerPart = '0', numerator = '', denominator] = match;
    if (numerator.length > 1 && Number(numerator) > Number(denominator)) {
        throw new Error('The fraction is ambiguous; write a space after the whole number, as in 1 1/2');
    }
    return Number(integerPart) + Number(numerator) / Number(denominator);
}

/** Parses "300", "1.5", "1,5", "1/2", "1 1/2" and "1½". Throws for other or ambiguous text. */
export function parseNumber(text: string): number {
    return DECIMAL_PATTERN.test(text) ? parseDecimal(text) : parseFraction(text);
}

/** Returns "tbsp" for "Tablespoons" or "Tbsp.", and `text` itself when it spells no unit. */
export function normalizeUnit(text: string): string {
    const spelling = text.toLowerCase().replace(/[. ]/g, '');
    return Object.entries(UNIT_PATTERNS).find(([, pattern]) => pattern.test(spelling))?.[0] ?? text;
}

/** Returns the items of a list that was typed without brackets. */
export function splitList(text: string): string[] {
    return text.split(/ ?[,;] ?/).filter(item => item !== '');
}
