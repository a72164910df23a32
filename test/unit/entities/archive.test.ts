import fc from 'fast-check';
import {buildArchiveIndex, searchArchive} from '../../../src/entities/archive';
import {buildChallengeListItem} from '../../../src/entities/challenge';
import {buildChallenge, buildIngredient, buildTechnique} from '../../support/builders';

function buildItem(id, title, tags, ingredientNames, overrides = {}) {
    const ingredients = ingredientNames.map(name => buildIngredient({name}));
    return buildChallengeListItem(buildChallenge({id, title, tags, ingredients, ...overrides}));
}

const INDEX = buildArchiveIndex([
    buildItem('brulee', 'Crème brûlée', ['dessert', 'eggs'], [], {
        ingredients: [buildIngredient({name: 'double cream', american_name: 'heavy cream'})],
    }),
    buildItem('shakshuka', 'Shakshuka with feta', ['eggs', 'vegetarian'], ['tomato purée', 'crusty bread']),
    buildItem('focaccia', 'Rosemary focaccia', ['bread', 'vegan'], ['flour']),
    buildItem('dal', 'Tarka dal', ['vegetarian'], ['red lentils', 'lemon juice'], {summary: 'Learn to temper spices.'}),
    buildItem('chicken', 'Lemon chicken thighs', ['one-pan'], ['thyme']),
    buildItem('cacio', 'Cacio e pepe', ['pasta'], ['spaghetti']),
    buildItem('tatin', 'Apple tarte Tatin', [], ['puff pastry'], {
        technique: buildTechnique({name: 'Making a caramel'}),
    }),
]);

function searchIds(searchText, tag = null) {
    return searchArchive(INDEX, {searchText, tag}).map(({id}) => id);
}

test.each([
    ['creme', ['brulee']],
    ['shakshuak', ['shakshuka']],
    ['  FOCACCIA\n', ['focaccia']],
    ['foc', ['focaccia']],
    ['mary', ['focaccia']],
    ['lentils', ['dal']],
    ['heavy cream', ['brulee']],
    ['tomatoes', ['shakshuka']],
    ['pasta', ['cacio']],
    ['#bread', ['focaccia', 'shakshuka']],
    ['one pan', ['chicken']],
    ['caramel', ['tatin']],
    ['temper', ['dal']],
    ['lemons', ['chicken', 'dal']],
    ['chicken lemon', ['chicken']],
    ['focaccia bread', ['focaccia']],
    ['chiken with lemon, and thyme', ['chicken']],
    ['chicken wi', ['chicken']],
    ['vegetarian lemon', ['dal']],
    ['chicken lentils', []],
    ['haggis', []],
    ['寿司', []],
])('searchArchive finds for %j the challenges %j', (searchText, expectedIds) => {
    expect(searchIds(searchText)).toEqual(expectedIds);
});

test.each(['', ' #'])('searchArchive keeps every challenge, in order, for %j', searchText => {
    expect(searchArchive(INDEX, {searchText, tag: null})).toEqual(INDEX.challenges);
});

test('searchArchive lists a vegan dish under the tag vegetarian', () => {
    expect(searchIds('', 'vegetarian')).toEqual(['shakshuka', 'focaccia', 'dal']);
});

test('buildArchiveIndex lists the most frequent tag first', () => {
    expect(INDEX.tags.slice(0, 3)).toEqual(['vegetarian', 'eggs', 'bread']);
});

test('searchArchive gives the same result for any order of words', () => {
    const wordsArbitrary = fc.shuffledSubarray(['lemon', 'chiken', 'with', 'bread', '#vegetarian'], {maxLength: 3});
    fc.assert(
        fc.property(wordsArbitrary, words => {
            expect(searchIds(words.join(' '))).toEqual(searchIds([...words].sort().join(' ')));
        }),
    );
});

test('searchArchive returns only challenges with the tag, for any text', () => {
    fc.assert(
        fc.property(fc.string(), searchText => {
            expect(['brulee', 'shakshuka']).toEqual(expect.arrayContaining(searchIds(searchText, 'eggs')));
        }),
    );
});
