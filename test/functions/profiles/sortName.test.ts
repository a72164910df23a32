import {getSortName} from '../../../functions/src/profiles/sortName';

test.each([
    ['Zoe', 'zoe'],
    ['Émile', 'emile'],
    ['Łukasz Ørsted', 'lukasz orsted'],
    ['🍞 Bea', 'bea'],
    ['李明', '李明'],
    ['🍞🍅', '🍞🍅'],
])('getSortName of "%s" returns "%s"', (displayName, expected) => {
    expect(getSortName(displayName)).toBe(expected);
});
