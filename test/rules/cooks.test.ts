import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {where} from 'firebase/firestore';
import {MAX_SERVINGS, MIN_SERVINGS} from '../../src/entities/challenge';
import {MAX_UTC_OFFSET_MINUTES} from '../../src/entities/time';
import {buildCompletedCook, buildCook, getDocumentFields} from '../support/builders';
import {setUpRulesContext} from './rulesContext';

const {getClient, markAccountDeleted, writeDocuments} = setUpRulesContext();

const PATH = 'cooks/cook-1';
const cook = getDocumentFields(buildCook({user_id: 'maya'}));
const completedCook = getDocumentFields(buildCompletedCook({user_id: 'maya'}));
const cooksByStatus = {in_progress: cook, abandoned: {...cook, status: 'abandoned'}, completed: completedCook};

describe('creating a cook', () => {
    test.each([
        ['the minimum servings', {servings: MIN_SERVINGS}],
        ['the maximum servings', {servings: MAX_SERVINGS}],
        ['a clock that is years ahead', {started_at: new Date('2099-01-01'), updated_at: new Date('2099-01-01')}],
        ['a completion', completedCook],
        ['a stop', {status: 'abandoned', is_stopped: true}],
        ['change times', {change_times_ms: {status: 1, current_step: 2, servings: 3}}],
    ])('is allowed with %s', (_, overrides) => assertSucceeds(getClient('maya').set(PATH, {...cook, ...overrides})));

    test.each([
        ['too few servings', {servings: MIN_SERVINGS - 1}],
        ['too many servings', {servings: MAX_SERVINGS + 1}],
        ['a negative step', {current_step: -1}],
        ['a fractional step', {current_step: 1.5}],
        ['an unknown status', {status: 'paused'}],
        ['a path as challenge_id', {challenge_id: 'flatbread/step_notes/1'}],
        ['a number as a time', {updated_at: 0}],
        ['completed_at while in progress', {completed_at: new Date()}],
        ['a completion without completed_at', {...completedCook, completed_at: null}],
        ['a completion with an invalid offset', {...completedCook, utc_offset_minutes: MAX_UTC_OFFSET_MINUTES + 1}],
        ['a missing field', {servings: undefined}],
        ['a missing nullable field', {completed_at: undefined}],
        ['text as is_stopped', {is_stopped: 'yes'}],
        ['a missing change time', {change_times_ms: {status: 1, current_step: 2}}],
        ['text as a change time', {change_times_ms: {status: 1, current_step: 2, servings: '3'}}],
        ['its id as a field', {id: 'cook-1'}],
    ])('is denied with %s', (_, overrides) => assertFails(getClient('maya').set(PATH, {...cook, ...overrides})));

    test.each([null, 'omar'])('is denied for user %s', userId => assertFails(getClient(userId).set(PATH, cook)));

    test('is denied for a deleted account', async () => {
        await markAccountDeleted('maya');

        await assertFails(getClient('maya').set(PATH, cook));
    });

    test('is denied for a user without an account', () =>
        assertFails(getClient('newcomer').set(PATH, {...cook, user_id: 'newcomer'})));
});

test('a get of a missing cook reports that it does not exist', async () => {
    expect((await getClient('maya').get(PATH)).exists()).toBe(false);
});

test.each([
    ['in_progress', 'in_progress'],
    ['in_progress', 'abandoned'],
    ['in_progress', 'completed'],
    ['abandoned', 'in_progress'],
    ['abandoned', 'completed'],
    ['completed', 'completed'],
])('the owner rewrites a cook that is %s as %s', async (storedStatus, status) => {
    await writeDocuments({[PATH]: cooksByStatus[storedStatus]});

    await assertSucceeds(getClient('maya').set(PATH, cooksByStatus[status]));
});

test.each([
    ['be resumed', cook],
    ['be abandoned', cooksByStatus.abandoned],
    ['move to another week', {...completedCook, completed_at: new Date(0)}],
])('a completed cook cannot %s', async (_, fields) => {
    await writeDocuments({[PATH]: completedCook});

    await assertFails(getClient('maya').set(PATH, fields));
});

describe('a stored cook', () => {
    const ownerFilter = where('user_id', '==', 'maya');

    beforeEach(() => writeDocuments({[PATH]: cook}));

    test('is read by its owner', () => assertSucceeds(getClient('maya').get(PATH)));

    test('is listed by its owner', () => assertSucceeds(getClient('maya').list('cooks', ownerFilter)));

    test('is not listed without the user_id filter', () => assertFails(getClient('maya').list('cooks')));

    test.each([null, 'omar'])('is not read by user %s', userId => assertFails(getClient(userId).get(PATH)));

    test.each([null, 'omar'])('is not listed by user %s', userId =>
        assertFails(getClient(userId).list('cooks', ownerFilter)),
    );

    test.each([
        [null, {current_step: 1}],
        ['omar', {current_step: 1}],
        ['omar', {user_id: 'omar'}],
        ['maya', {user_id: 'omar'}],
        ['maya', {challenge_id: 'risotto'}],
        ['maya', {servings: 0}],
    ])('is not updated by user %s with %j', (userId, changes) => assertFails(getClient(userId).update(PATH, changes)));

    test('is not updated by a deleted account', async () => {
        await markAccountDeleted('maya');

        await assertFails(getClient('maya').set(PATH, completedCook));
    });

    test('is not deleted by its owner', () => assertFails(getClient('maya').delete(PATH)));
});
