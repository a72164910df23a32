import {type Units} from '../../../src/entities/profile';
import {type LoginId} from '../../testLogins/testLogins';
import {type ChallengeId} from '../challenges';

interface SeedPerson {
    units: Units;
    followedTags: string[];
    /** Each was cooked in its own week. */
    cookedChallengeIds: ChallengeId[];
}

export const PEOPLE: Record<LoginId, SeedPerson> = {
    maya: {
        units: 'metric',
        followedTags: ['baking', 'vegetarian', 'one-pan'],
        cookedChallengeIds: [
            'rosemary-focaccia',
            'pea-and-mint-risotto',
            'creme-brulee',
            'lemon-chicken-thighs',
            'mushroom-potstickers',
        ],
    },
    jo: {
        units: 'metric',
        followedTags: ['brunch', 'eggs'],
        cookedChallengeIds: ['shakshuka-with-feta', 'rosemary-focaccia', 'buttermilk-pancakes'],
    },
    priya: {
        units: 'metric',
        followedTags: ['vegetarian', 'weeknight', 'soup'],
        cookedChallengeIds: [
            'shakshuka-with-feta',
            'rosemary-focaccia',
            'pea-and-mint-risotto',
            'creme-brulee',
            'tarka-dal',
            'buttermilk-pancakes',
            'lemon-chicken-thighs',
            'mushroom-potstickers',
            'roasted-squash-soup',
        ],
    },
    tom: {
        units: 'imperial',
        followedTags: ['one-pan', 'chicken'],
        cookedChallengeIds: ['shakshuka-with-feta', 'lemon-chicken-thighs'],
    },
    elena: {
        units: 'metric',
        followedTags: ['bread', 'baking', 'pasta'],
        cookedChallengeIds: ['shakshuka-with-feta', 'rosemary-focaccia', 'pea-and-mint-risotto', 'cacio-e-pepe'],
    },
    kenji: {
        units: 'metric',
        followedTags: ['dumplings', 'vegan', 'vegetarian'],
        cookedChallengeIds: ['rosemary-focaccia', 'pea-and-mint-risotto', 'mushroom-potstickers'],
    },
    alexandra: {
        units: 'imperial',
        followedTags: ['dessert', 'baking'],
        cookedChallengeIds: ['creme-brulee', 'apple-tarte-tatin'],
    },
    sam: {units: 'metric', followedTags: [], cookedChallengeIds: []},
};
