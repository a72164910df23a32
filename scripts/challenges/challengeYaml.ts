import {
    type Document,
    isMap,
    isNode,
    isScalar,
    type Pair,
    parseDocument,
    type Scalar,
    visit,
    type YAMLError,
} from 'yaml';
import {z} from 'zod';
import {normalizeLine} from '../../src/entities/text';
import {type WeekDate} from '../../src/entities/week';
import {type ChallengeFileContent, challengeFileSchema} from './challengeFileSchema';
import {type FieldIssue, findChallengeIssues} from './findChallengeIssues';

/** The keys whose value is free text, of which a `#` may be a part. */
const TEXT_KEY_PATTERN =
    /^(?:title|summary|tags|allergens|explanation|preparation|note|text|\w*(?:name|question|label|description))$/;
const MAX_QUOTED_VALUE_LENGTH = 40;

/** Reads every scalar as a string or null, so that its field decides its type. Offsets are those of `source`. */
function parseYaml(source: string): Document {
    // The parser takes neither a lone CR for a line break nor a pasted no-break space for a space.
    const text = source.replace(/\r(?!\n)/g, '\n').replace(/[\u00A0\u202F]/g, ' ');
    return parseDocument(text, {schema: 'failsafe', customTags: ['null'], prettyErrors: false});
}

/** Returns the values of `document` with normalized text. A key with a blank value is left out. */
function getValues(document: Document): unknown {
    return document.toJS({
        reviver: (_, value) => (typeof value === 'string' ? normalizeLine(value) : value) || undefined,
    });
}

function getLineNumber(source: string, offset: number): number {
    return source.slice(0, offset).split(/\r\n?|\n/).length;
}

function formatSyntaxError(source: string, {code, message, pos: [offset]}: YAMLError): string {
    const lineNumber = getLineNumber(source, offset);
    const line = source.split(/\r\n?|\n/)[lineNumber - 1] ?? '';
    const hint = code === 'BLOCK_AS_IMPLICIT_KEY' ? '; check the indentation, and put text with a colon in quotes' : '';
    return `${message}${hint} (line ${lineNumber}: ${quoteValue(line.trim())})`;
}

function quoteValue(value: string): string {
    return `"${value.slice(0, MAX_QUOTED_VALUE_LENGTH)}${value.length > MAX_QUOTED_VALUE_LENGTH ? '…' : ''}"`;
}

function describeDroppedText(scalar: Scalar): string | undefined {
    const comment = scalar.commentBefore ?? scalar.comment;
    if (typeof comment === 'string') {
        return `"${normalizeLine(`#${comment}`)}" would be dropped as a comment`;
    }
    if (scalar.anchor !== undefined) {
        return `"&${scalar.anchor}" would be dropped as an anchor`;
    }
    return scalar.tag === '!' ? '"!" would be dropped as a tag' : undefined;
}

/** Returns a message when YAML took a part of the unquoted text in or before `pair` for syntax. */
function findTruncation({key, value}: Pair, isInFlowMapping: boolean): string | undefined {
    if (isInFlowMapping && value === null) {
        return `The comma before "${key}" ends the value; put the whole value in quotes`;
    }
    if (!TEXT_KEY_PATTERN.test(String(key)) || !isScalar(value) || (value.type ?? 'PLAIN') !== 'PLAIN') {
        return undefined;
    }
    const description = describeDroppedText(value);
    return description && `${key}: ${description}; put the text in quotes`;
}

function findTruncations(source: string, document: Document): string[] {
    const messages: string[] = [];
    visit(document, {
        Pair(_, pair, ancestors) {
            const parent = ancestors.at(-1);
            const message = findTruncation(pair, isMap(parent) && parent.flow === true);
            if (message !== undefined && isNode(pair.key) && pair.key.range) {
                messages.push(`${message} (line ${getLineNumber(source, pair.key.range[0])})`);
            }
        },
    });
    return messages;
}

/** Returns ` (line 12: "oz")`. A missing field has the line of its parent. */
function formatLocation(source: string, document: Document, path: PropertyKey[]): string {
    if (path.length === 0) {
        return '';
    }
    const node = document.getIn(path, true);
    if (!isNode(node) || !node.range) {
        return formatLocation(source, document, path.slice(0, -1));
    }
    const value = isScalar(node) && node.source ? `: ${quoteValue(normalizeLine(node.source))}` : '';
    return ` (line ${getLineNumber(source, node.range[0])}${value})`;
}

function getFieldIssues(issue: z.core.$ZodIssue): FieldIssue[] {
    if (issue.code === 'unrecognized_keys') {
        return issue.keys.map(key => ({path: [...issue.path, key], message: 'Unknown key'}));
    }
    return [issue];
}

/** Throws with one line for each fault, which names its field, line and value. */
export function parseChallengeYaml(source: string): ChallengeFileContent {
    const document = parseYaml(source);
    // An unknown tag, as in `text: !Hot pan`, is only a warning. The errors after the first are mostly its effects.
    const syntaxErrors = [...document.errors, ...document.warnings].slice(0, 1);
    const syntaxMessages = [
        ...findTruncations(source, document),
        ...syntaxErrors.map(error => formatSyntaxError(source, error)),
    ];
    if (syntaxMessages.length > 0) {
        throw new Error(syntaxMessages.join('\n'));
    }
    if (!isMap(document.contents)) {
        throw new Error('Expected the fields of a challenge, such as "id: skillet-flatbread"');
    }

    const result = challengeFileSchema.safeParse(getValues(document), {
        error: ({input}) => (input === undefined ? 'A value is required' : undefined),
    });
    const issues = result.success ? findChallengeIssues(result.data) : result.error.issues.flatMap(getFieldIssues);
    if (result.success && issues.length === 0) {
        return result.data;
    }
    const messages = issues.map(
        ({path, message}) => `${z.core.toDotPath(path)}: ${message}${formatLocation(source, document, path)}`,
    );
    throw new Error(messages.join('\n'));
}

/** Returns the valid `source` with `weekDate` as its `week_date`. Every other character is kept. */
export function replaceWeekDateInYaml(source: string, weekDate: WeekDate): string {
    const [startOffset, endOffset] = (parseYaml(source).get('week_date', true) as Scalar.Parsed).range;
    // The pattern excludes the scalar's quotes and its trailing line break.
    const scalarSource = source.slice(startOffset, endOffset).replace(/[^'"]*[^'"\s]/, weekDate);
    return source.slice(0, startOffset) + scalarSource + source.slice(endOffset);
}
