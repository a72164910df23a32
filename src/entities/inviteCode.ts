import {z} from 'zod';

/** A–Z and 2–9 without I and O, which are misread as 1 and 0. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_CODE_RULE_MESSAGE = `A code has ${INVITE_CODE_LENGTH} letters and numbers, with no O, I, 0 or 1`;

/** Followed by the code, this opens the app. The invitation page builds such a link. */
const JOIN_LINK_PREFIX = 'sauteday://join/';
const HALF_LENGTH = INVITE_CODE_LENGTH / 2;

/** Returns the source of a pattern that captures a whole code whose halves are joined by `separatorSource`. */
function buildCodeSource(separatorSource: string): string {
    const halfSource = `[${INVITE_CODE_ALPHABET}]{${HALF_LENGTH}}`;
    return `\\b(${halfSource}${separatorSource}${halfSource})\\b`;
}

const CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
/** Matches a join link or an invitation link. The server parses links too, and does not know `invitationUrl`. */
const LINKED_CODE_PATTERN = new RegExp(
    `(?:${JOIN_LINK_PREFIX}|https?://[^\\s#]{1,500}#)${buildCodeSource('-?')}`,
    'gi',
);
const LABELLED_CODE_PATTERN = new RegExp(`(?:\\bCODE(?: IS|\\s?:)|^CODE)\\W{1,8}${buildCodeSource('[ -]{0,3}')}`, 'g');
/** The lookahead makes matches overlap, so "THAT K7QM 4XWD" has two. */
const UNLABELLED_CODE_PATTERN = new RegExp(`(?=${buildCodeSource('[ -]?')})`, 'g');

/** Soft hyphens, zero-width characters and direction marks, which messaging apps add to copied text. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const DASHES = /[\u2010-\u2015\u2212\u30FC]/g;
const SEPARATORS = /[\s.,:;!?·•*_#'"`‘’“”«»()[\]<>/-]/g;

export const inviteCodeSchema = z.string().regex(CODE_PATTERN, INVITE_CODE_RULE_MESSAGE);

interface Invitation {
    groupName: string;
    inviteCode: string;
    invitationUrl: string;
}

function normalizeCodeText(text: string): string {
    return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').replace(DASHES, '-').trim().toUpperCase();
}

function findCodes(normalizedText: string, pattern: RegExp): string[] {
    return Array.from(normalizedText.matchAll(pattern), ([, code = '']) => code.replace(SEPARATORS, ''));
}

/** Takes the last match, because an invitation starts with the group's name, which can match `pattern` too. */
function findLastCode(normalizedText: string, pattern: RegExp): string | null {
    return findCodes(normalizedText, pattern).pop() ?? null;
}

function parseBareCode(normalizedText: string): string | null {
    const code = normalizedText.replace(SEPARATORS, '');
    return CODE_PATTERN.test(code) ? code : null;
}

/** Requires a digit, which distinguishes a code from a word such as SATURDAY. Two different matches give null. */
function findOnlyCodeWithDigit(normalizedText: string): string | null {
    const codes = findCodes(normalizedText, UNLABELLED_CODE_PATTERN).filter(code => /\d/.test(code));
    return new Set(codes).size > 1 ? null : (codes[0] ?? null);
}

/** True for a join link whose code is malformed, too. */
export function isJoinUrl(url: string): boolean {
    return url.toLowerCase().startsWith(JOIN_LINK_PREFIX);
}

/** Returns the code of the join link or invitation link in `text`, or null when there is no such link. */
export function parseJoinLink(text: string): string | null {
    return findLastCode(normalizeCodeText(text), LINKED_CODE_PATTERN);
}

/** Returns the code in typed or pasted `text`, or null when there is none. */
export function parseInviteCode(text: string): string | null {
    const normalizedText = normalizeCodeText(text);
    return (
        findLastCode(normalizedText, LINKED_CODE_PATTERN) ??
        parseBareCode(normalizedText) ??
        findLastCode(normalizedText, LABELLED_CODE_PATTERN) ??
        findOnlyCodeWithDigit(normalizedText)
    );
}

/** Returns "K7QM 4XWD" for "K7QM4XWD". */
export function formatInviteCode(inviteCode: string): string {
    return `${inviteCode.slice(0, HALF_LENGTH)} ${inviteCode.slice(HALF_LENGTH)}`;
}

/** Returns the link to share. Many messaging apps show a join link as plain text. */
export function buildInvitationLink(invitationUrl: string, inviteCode: string): string {
    return `${invitationUrl}#${inviteCode}`;
}

/** Returns the text to share. */
export function formatInvitation({groupName, inviteCode, invitationUrl}: Invitation): string {
    return [
        `Come and cook with me in “${groupName}” on Sautéday. There's a new recipe to try together every Saturday.`,
        buildInvitationLink(invitationUrl, inviteCode),
    ].join('\n\n');
}
