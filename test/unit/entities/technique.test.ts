import {formatTechniqueNames, listPractisedTechniques} from '../../../src/entities/technique';
import {buildChallenge, buildTechnique} from '../../support/builders';

const CHALLENGES = [
    buildChallenge({id: 'loaf', technique: buildTechnique({name: 'Kneading'})}),
    buildChallenge({id: 'salad'}),
    buildChallenge({id: 'salmon', technique: buildTechnique({name: 'Searing'})}),
    buildChallenge({id: 'flatbread', technique: buildTechnique({name: 'Kneading'})}),
    buildChallenge({id: 'eggs', technique: buildTechnique({name: 'Poaching'})}),
];

test('listPractisedTechniques adds the cooks of two challenges that teach one technique', () => {
    expect(listPractisedTechniques(CHALLENGES, ['flatbread', 'loaf', 'flatbread'])).toMatchObject([
        {technique: {name: 'Kneading'}, challenge: {id: 'loaf'}, cookCount: 3},
    ]);
});

test('listPractisedTechniques omits a challenge without a technique, and a withdrawn one', () => {
    expect(listPractisedTechniques(CHALLENGES, ['salad', 'withdrawn'])).toEqual([]);
});

test.each([
    [['loaf', 'salmon'], true, 'Kneading · Searing'],
    [['loaf', 'salmon', 'eggs'], true, 'Kneading · Searing · 1 more'],
    [['loaf', 'salmon', 'eggs'], false, 'Kneading · Searing'],
])('formatTechniqueNames of %j with isComplete %s returns "%s"', (challengeIds, isComplete, expected) => {
    expect(formatTechniqueNames(listPractisedTechniques(CHALLENGES, challengeIds), isComplete)).toBe(expected);
});
