import {splitGraphemes} from 'unicode-segmenter/grapheme';

const LETTER_OR_DIGIT_PATTERN = /^[\p{L}\p{N}]/u;
const PUNCTUATION_OR_SPACE_PATTERN = /^[\p{P}\s]/u;

/**
 * Returns the first letters of the first and last words of `name`, or the first two letters of a single word. A `name`
 * without a letter or a digit gives its first symbol, such as an emoji.
 */
export function getInitials(name: string): string {
    const [firstWord, ...otherWords] = name
        .split(/\s+/)
        .map(word => [...splitGraphemes(word)].filter(grapheme => LETTER_OR_DIGIT_PATTERN.test(grapheme)))
        .filter(letters => letters.length > 0);
    if (firstWord === undefined) {
        return [...splitGraphemes(name)].find(grapheme => !PUNCTUATION_OR_SPACE_PATTERN.test(grapheme)) ?? '';
    }
    const lastWord = otherWords.at(-1);
    const letters = lastWord === undefined ? firstWord.slice(0, 2) : [firstWord[0], lastWord[0]];
    return letters.join('').toUpperCase();
}
