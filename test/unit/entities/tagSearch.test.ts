import {parseTag} from '../../../src/entities/tag';
import {COMMON_TAGS, searchTags, suggestSearchTags} from '../../../src/entities/tagSearch';

test.each([
    ['#Bread', 'bread'],
    ['braed', 'bread'],
    ['vegitarian', 'vegetarian'],
    ['first try', 'first-try'],
    ['fam', 'family'],
])('searchTags ranks first, for %j, the tag %s', (searchText, expectedTag) => {
    expect(searchTags(COMMON_TAGS, searchText)[0]).toBe(expectedTag);
});

test('searchTags returns each tag once for blank text', () => {
    expect(searchTags(['bread', 'rice', 'bread'], ' ')).toEqual(['bread', 'rice']);
});

test('searchTags returns nothing for a pasted paragraph', () => {
    expect(searchTags(COMMON_TAGS, 'bread '.repeat(1000))).toEqual([]);
});

test('suggestSearchTags offers a typed tag that is not known', () => {
    expect(suggestSearchTags(['bread'], 'Dim Sum')).toEqual(['dim-sum']);
});

test('COMMON_TAGS holds only valid tags', () => {
    expect(COMMON_TAGS.filter(tag => parseTag(tag) !== tag)).toEqual([]);
});
