import {type DateTime} from 'luxon';
import {type LoginId} from '../../testLogins/testLogins';

export interface SeedGroup {
    name: string;
    tags: string[];
    ownerId: LoginId;
    /** Without the owner. */
    memberIds: LoginId[];
    /** Each has a pending join request. */
    requesterIds?: LoginId[];
    /** Returns the time to cook together, which must be after `now`. */
    getCookTime?(now: DateTime): DateTime;
}

export const GROUPS = {
    supperClub: {
        name: 'Sunday Supper Club',
        tags: ['family', 'vegetarian'],
        ownerId: 'maya',
        memberIds: ['jo', 'priya', 'tom', 'elena', 'alexandra'],
        requesterIds: ['kenji'],
        // The next Sunday at 17:00.
        getCookTime: now => now.plus({days: 1}).set({weekday: 7, hour: 17}).startOf('hour'),
    },
    breadHeads: {
        name: 'Bread Heads',
        tags: ['bread', 'baking'],
        ownerId: 'elena',
        memberIds: ['maya', 'jo', 'kenji'],
        // A quarter hour that is 15 to 30 minutes away.
        getCookTime: now => now.plus({minutes: 30 - (now.minute % 15)}).startOf('minute'),
    },
    weeknight: {name: 'Weeknight Wonders', tags: ['weeknight', 'one-pan'], ownerId: 'priya', memberIds: ['tom']},
    dumplings: {
        name: 'Dumpling Society',
        tags: ['dumplings', 'vegetarian'],
        ownerId: 'kenji',
        memberIds: ['priya'],
        requesterIds: ['maya'],
    },
    puddings: {name: 'Pudding Club', tags: [], ownerId: 'alexandra', memberIds: ['maya']},
    flatmates: {name: 'Flat 4B', tags: [], ownerId: 'kenji', memberIds: ['jo']},
} satisfies Record<string, SeedGroup>;

export type GroupKey = keyof typeof GROUPS;
