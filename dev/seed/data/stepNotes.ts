import {type LoginId} from '../../testLogins/testLogins';

/** Notes on this week's challenge. */
export const STEP_NOTES: {authorId: LoginId; stepId: string; body: string}[] = [
    {authorId: 'elena', stepId: 'soften-onion', body: 'Use your widest pan. The sauce thickens much faster later.'},
    {authorId: 'priya', stepId: 'simmer-sauce', body: 'Mine needed three more minutes before the trail held.'},
    {authorId: 'tom', stepId: 'simmer-sauce', body: 'It spits! Half cover the pan, and do not wear white.'},
    {authorId: 'jo', stepId: 'simmer-sauce', body: 'A pinch of sugar helps if your tomatoes are sharp.'},
    {authorId: 'priya', stepId: 'add-eggs', body: 'Spoon a little sauce over the whites and they set sooner.'},
    {authorId: 'jo', stepId: 'poach-eggs', body: 'Look a minute early. They keep cooking off the heat.'},
];
