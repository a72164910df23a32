import {foldText} from '../../../src/entities/text';

/**
 * Returns a profile's `sort_name`. Firestore orders strings by their bytes, which would put "aaron" and "Émile" after
 * "Zoe". Symbols before the first letter or digit are ignored.
 */
export function getSortName(displayName: string): string {
    return foldText(displayName).replace(/^[^\p{L}\p{N}]+(?=[\p{L}\p{N}])/u, '');
}
