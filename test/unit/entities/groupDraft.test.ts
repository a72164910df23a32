import {parseGroupDraft} from '../../../src/entities/groupDraft';

test('parseGroupDraft normalizes the name and includes the tag that is still typed', () => {
    const draft = {name: '  Saturday   Bakers ', tag_input: {tags: ['family'], text: '#Bread'}};

    expect(parseGroupDraft(draft)).toEqual({name: 'Saturday Bakers', tags: ['family', 'bread']});
});

test.each([
    ['a name of 2 characters', 'Us', ''],
    ['a name of 41 characters', 'x'.repeat(41), ''],
    ['an invalid typed tag', 'Saturday Bakers', 'a'],
])('parseGroupDraft returns null for %s', (_, name, text) => {
    expect(parseGroupDraft({name, tag_input: {tags: [], text}})).toBeNull();
});
