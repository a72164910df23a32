import {type ReactionKind} from '../../../src/entities/reaction';
import {type LoginId} from '../../testLogins/testLogins';
import {type ChallengeId} from '../challenges';
import {type GroupKey} from './groups';

export interface SeedSubmission {
    authorId: LoginId;
    challengeId: ChallengeId;
    /** Undefined for a public submission. */
    groupKey?: GroupKey;
    /** Defaults to 1. */
    photoCount?: number;
    reflection: string;
    reactions?: Partial<Record<ReactionKind, LoginId[]>>;
    comments?: [authorId: LoginId, body: string][];
}

export const SUBMISSIONS: SeedSubmission[] = [
    {
        authorId: 'jo',
        challengeId: 'shakshuka-with-feta',
        groupKey: 'supperClub',
        photoCount: 3,
        reflection:
            'Took it off the heat while the whites still looked a bit shy, and they were perfect by the time we sat down.',
        reactions: {like: ['tom'], fire: ['maya', 'priya', 'elena'], yum: ['alexandra', 'tom']},
        comments: [
            ['priya', 'Those yolks! How long did you leave the lid on?'],
            ['jo', 'Five minutes, then one more on the table.'],
            ['maya', 'Right, you are making this on Sunday.'],
        ],
    },
    {
        authorId: 'priya',
        challengeId: 'shakshuka-with-feta',
        photoCount: 2,
        reflection:
            'The spoon trail really is the sign. I waited for it this time and the eggs stayed where I put them.',
        reactions: {yum: ['jo', 'kenji'], clap: ['elena']},
        comments: [['kenji', 'Mine always turned to soup. Trying this tonight.']],
    },
    {
        authorId: 'tom',
        challengeId: 'shakshuka-with-feta',
        groupKey: 'supperClub',
        reflection: 'Broke one yolk and hid it under the feta. Nobody noticed.',
        reactions: {clap: ['jo', 'priya']},
    },
    {
        authorId: 'elena',
        challengeId: 'shakshuka-with-feta',
        reflection: 'Twice the chilli, and the end of last week’s focaccia to mop the pan.',
        reactions: {fire: ['tom']},
    },
    {
        authorId: 'maya',
        challengeId: 'rosemary-focaccia',
        photoCount: 2,
        reflection: 'The overnight rise is worth it. Next time I will be braver with the dimples and the oil.',
        reactions: {like: ['kenji'], yum: ['jo', 'priya'], clap: ['elena']},
        comments: [
            ['elena', 'Look at those bubbles! Press right down to the tin, it can take it.'],
            ['maya', 'Noted. It was gone in an hour anyway.'],
        ],
    },
    {
        authorId: 'elena',
        challengeId: 'rosemary-focaccia',
        groupKey: 'breadHeads',
        reflection: 'Left it two nights in the fridge by accident. Best crumb I have had.',
        reactions: {fire: ['maya', 'kenji']},
        comments: [['jo', 'Some accident.']],
    },
    {
        authorId: 'kenji',
        challengeId: 'mushroom-potstickers',
        groupKey: 'breadHeads',
        reflection: 'Not bread, but it is a dough. Resting it made all the difference to the rolling.',
    },
    {
        authorId: 'elena',
        challengeId: 'cacio-e-pepe',
        groupKey: 'breadHeads',
        reflection: 'Supper while the loaf proved. Not one lump.',
    },
    {
        authorId: 'kenji',
        challengeId: 'pea-and-mint-risotto',
        reflection: 'I finally understand what it means for a risotto to ripple. One more ladle than felt sensible.',
        reactions: {like: ['priya', 'maya']},
    },
    {
        authorId: 'maya',
        challengeId: 'pea-and-mint-risotto',
        groupKey: 'supperClub',
        reflection: 'Keep the stock hot! Mine cooled halfway and the rice sulked for ten minutes.',
        reactions: {yum: ['tom']},
    },
    {
        authorId: 'alexandra',
        challengeId: 'creme-brulee',
        reflection: 'Two thin layers of sugar beat one thick one. You could hear the crack from the next room.',
        reactions: {clap: ['maya', 'elena']},
    },
    {authorId: 'maya', challengeId: 'creme-brulee', reflection: 'Trusted the wobble and it set like silk.'},
    {
        authorId: 'priya',
        challengeId: 'tarka-dal',
        reflection: 'Poured the tarka on at the table, for the sizzle.',
        reactions: {yum: ['kenji']},
    },
    {
        authorId: 'jo',
        challengeId: 'buttermilk-pancakes',
        reflection: 'Left the lumps in, against every instinct. Tallest stack yet.',
    },
    {
        authorId: 'tom',
        challengeId: 'lemon-chicken-thighs',
        reflection: 'Leaving the chicken alone was the hardest part, and it made the crispest skin.',
    },
    {
        authorId: 'maya',
        challengeId: 'mushroom-potstickers',
        reflection: 'The first five pleats were a mess. By the twentieth I was showing off.',
    },
];
