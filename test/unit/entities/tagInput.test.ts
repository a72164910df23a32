import fc from 'fast-check';
import {tagListSchema} from '../../../src/entities/tag';
import {commitTagInput} from '../../../src/entities/tagInput';

test.each([
    ['#Bread ', ['bread']],
    ['first try, Crème brûlée,', ['first-try', 'creme-brulee']],
    ['#bread #family', ['bread', 'family']],
    ['bread, BREAD', ['bread']],
    [' , ', []],
])('commitTagInput turns the text %j into the tags %j', (text, tags) => {
    expect(commitTagInput({tags: [], text}, 5)).toEqual({input: {tags, text: ''}, errorMessage: null});
});

test('commitTagInput keeps an invalid tag in the text and adds the valid one', () => {
    expect(commitTagInput({tags: [], text: '寿司, rice'}, 5)).toEqual({
        input: {tags: ['rice'], text: '寿司'},
        errorMessage: 'A tag has 2–24 characters: letters a–z, numbers and hyphens',
    });
});

test('commitTagInput keeps a tag beyond maxTagCount in the text', () => {
    expect(commitTagInput({tags: ['bread', 'rice'], text: 'soup'}, 2)).toEqual({
        input: {tags: ['bread', 'rice'], text: 'soup'},
        errorMessage: 'You can add up to 2 tags',
    });
});

test('commitTagInput returns a valid tag list for any text', () => {
    fc.assert(
        fc.property(fc.array(fc.oneof(fc.string(), fc.lorem({maxCount: 2}))), entries => {
            const {input} = commitTagInput({tags: [], text: entries.join(',')}, 5);

            expect(tagListSchema.parse(input.tags)).toEqual(input.tags);
        }),
    );
});
