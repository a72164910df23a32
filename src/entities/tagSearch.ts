import Fuse from 'fuse.js';

/** Tolerates a typing error, a missing accent, and a match anywhere in the text. */
export const FUZZY_SEARCH_OPTIONS = {threshold: 0.3, ignoreDiacritics: true, ignoreLocation: true};

/** Returns the `tags` that match `searchText`, best first, or all of them when it is blank. */
export function searchTags(tags: string[], searchText: string): string[] {
    const pattern = searchText.replace('#', '').trim();
    return pattern === '' ? tags : new Fuse(tags, FUZZY_SEARCH_OPTIONS).search(pattern).map(result => result.item);
}
