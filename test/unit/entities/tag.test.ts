import fc from 'fast-check';
import {parseTag, tagListSchema} from '../../../src/entities/tag';
import {getValidationMessage} from '../../../src/entities/text';

test.each([
    ['#Bread ', 'bread'],
    ['# bread,', 'bread'],
    ['first try', 'first-try'],
    ['one_pot – easy', 'one-pot-easy'],
    ['Crème brûlée', 'creme-brulee'],
    ['Smørrebrød', 'smorrebrod'],
    ['Mum’s', 'mums'],
    ['ｂｒｅａｄ', 'bread'],
    ['\u200Esour\u00ADdough', 'sourdough'],
    ['a', null],
    ['寿司', null],
    ['--', null],
    ['a'.repeat(25), null],
])('parseTag turns %j into %j', (text, expectedTag) => {
    expect(parseTag(text)).toBe(expectedTag);
});

test('parseTag returns its own result unchanged', () => {
    const textArbitrary = fc.string({unit: fc.constantFrom(...'aZ9éß -_#.’')});

    fc.assert(
        fc.property(
            textArbitrary.map(parseTag).filter(tag => tag !== null),
            tag => {
                expect(parseTag(tag)).toBe(tag);
            },
        ),
    );
});

test('tagListSchema counts a repeated tag once', () => {
    expect(tagListSchema.parse(['aa', 'bb', 'cc', 'dd', 'ee', 'aa'])).toEqual(['aa', 'bb', 'cc', 'dd', 'ee']);
});

test.each([
    [['aa', 'bb', 'cc', 'dd', 'ee', 'ff'], 'You can add up to 5 tags'],
    [['Bread'], 'A tag has 2–24 characters: letters a–z, numbers and hyphens'],
])('tagListSchema refuses %j with "%s"', (tags, expectedMessage) => {
    expect(getValidationMessage(tagListSchema, tags)).toBe(expectedMessage);
});
