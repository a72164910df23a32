import fc from 'fast-check';
import {buildArchiveIndex, searchArchive} from '../../../src/entities/archive';
import {buildChallenge} from '../../support/builders';

const INDEX = buildArchiveIndex([
    buildChallenge({title: 'Crème brûlée', tags: ['dessert', 'eggs']}),
    buildChallenge({title: 'Shakshuka with feta', tags: ['eggs']}),
    buildChallenge({title: 'Rosemary focaccia', tags: ['bread']}),
]);

test.each([
    ['creme', ['Crème brûlée']],
    ['shakshuak', ['Shakshuka with feta']],
    ['  FOCACCIA\n', ['Rosemary focaccia']],
    ['haggis', []],
    ['', ['Crème brûlée', 'Shakshuka with feta', 'Rosemary focaccia']],
])('searchArchive finds for %j the titles %j', (searchText, expected) => {
    expect(searchArchive(INDEX, {searchText, tag: null}).map(({title}) => title)).toEqual(expected);
});

test('buildArchiveIndex lists the most frequent tag first', () => {
    expect(INDEX.tags).toEqual(['eggs', 'bread', 'dessert']);
});

test('searchArchive returns only challenges with the tag, for any text', () => {
    fc.assert(
        fc.property(fc.string(), searchText => {
            expect(searchArchive(INDEX, {searchText, tag: 'eggs'}).filter(({tags}) => !tags.includes('eggs'))).toEqual(
                [],
            );
        }),
    );
});
