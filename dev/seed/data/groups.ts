import {type LoginId} from '../../testLogins/testLogins';

export interface SeedGroup {
    name: string;
    tags: string[];
    ownerId: LoginId;
    /** Without the owner. */
    memberIds: LoginId[];
}

export const GROUPS = {
    supperClub: {
        name: 'Sunday Supper Club',
        tags: ['family', 'vegetarian'],
        ownerId: 'maya',
        memberIds: ['jo', 'priya', 'tom', 'elena', 'alexandra'],
    },
    breadHeads: {name: 'Bread Heads', tags: ['bread', 'baking'], ownerId: 'elena', memberIds: ['maya', 'jo', 'kenji']},
    weeknight: {name: 'Weeknight Wonders', tags: ['weeknight', 'one-pan'], ownerId: 'priya', memberIds: ['tom']},
    flatmates: {name: 'Flat 4B', tags: [], ownerId: 'kenji', memberIds: ['jo']},
} satisfies Record<string, SeedGroup>;

export type GroupKey = keyof typeof GROUPS;
