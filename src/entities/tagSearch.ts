import Fuse from 'fuse.js';
import {parseTag} from './tag';

/** Tolerates a typing error, a missing accent, and a match anywhere in the text. */
export const FUZZY_SEARCH_OPTIONS = {threshold: 0.3, ignoreDiacritics: true, ignoreLocation: true};

/** Two swapped letters count as two errors, which is 0.4 of a five-letter tag. */
const TAG_SEARCH_OPTIONS = {...FUZZY_SEARCH_OPTIONS, threshold: 0.4};

/** Fuse scans every item once for each 32 characters of a pattern. No tag is this long. */
export const MAX_PATTERN_LENGTH = 32;
const MAX_SEARCH_SUGGESTION_COUNT = 10;

/** Suggested in every tag field, so that people converge on one spelling. The most general are first. */
export const COMMON_TAGS = [
    'family',
    'friends',
    'bread',
    'baking',
    'vegetarian',
    'beginners',
    'first-try',
    'weeknight',
    'vegan',
    'gluten-free',
    'budget',
    'one-pan',
    'quick',
    'pasta',
    'rice',
    'soup',
    'curry',
    'fish',
    'eggs',
    'brunch',
    'dessert',
    'spicy',
    'kids',
    'students',
];

/** Returns the `tags` that match `searchText`, best first, or all of them when it is blank. */
export function searchTags(tags: string[], searchText: string): string[] {
    const uniqueTags = [...new Set(tags)];
    const pattern = parseTag(searchText) ?? searchText.replace('#', '').trim();
    if (pattern === '') {
        return uniqueTags;
    }
    if (pattern.length > MAX_PATTERN_LENGTH) {
        return [];
    }
    return new Fuse(uniqueTags, TAG_SEARCH_OPTIONS).search(pattern).map(result => result.item);
}

/** Returns the best matches in `knownTags`, followed by the tag that `searchText` spells if it is not among them. */
export function suggestSearchTags(knownTags: string[], searchText: string): string[] {
    const matches = searchTags(knownTags, searchText).slice(0, MAX_SEARCH_SUGGESTION_COUNT);
    const typedTag = parseTag(searchText);
    return typedTag === null || matches.includes(typedTag) ? matches : [...matches, typedTag];
}
