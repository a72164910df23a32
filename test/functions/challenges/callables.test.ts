import {logger} from 'firebase-functions';
import {defineGetChallenge} from '../../../functions/src/challenges/getChallenge';
import {defineListChallenges} from '../../../functions/src/challenges/listChallenges';
import {DAY_MS} from '../../../src/entities/time';
import {buildChallenge, buildStep, getDocumentFields} from '../../support/builders';
import {invokeCallable, setUpServerContext} from '../../support/serverContext';

const {firestore, createUser, writeDocuments} = setUpServerContext();
const listChallenges = defineListChallenges(firestore);
const getChallenge = defineGetChallenge(firestore);
const logError = jest.spyOn(logger, 'error').mockImplementation(() => {});

const PAST_MS = Date.now() - DAY_MS;
const FUTURE_MS = Date.now() + DAY_MS;
const latestChallenge = buildChallenge({id: 'latest', week_date: '2026-12-26', release_at: PAST_MS});
const challenges = [
    buildChallenge({id: 'oldest', week_date: '2026-12-05', release_at: PAST_MS}),
    buildChallenge({id: 'older', week_date: '2026-12-12', release_at: PAST_MS}),
    buildChallenge({id: 'malformed', week_date: '2026-12-19', release_at: PAST_MS, steps: [buildStep({text: ''})]}),
    latestChallenge,
    buildChallenge({id: 'unreleased', week_date: '2027-01-02', release_at: FUTURE_MS}),
    buildChallenge({id: 'later', week_date: '2027-01-09', release_at: FUTURE_MS}),
];

function writeChallenges() {
    const entries = challenges.map(challenge => [`challenges/${challenge.id}`, getDocumentFields(challenge)]);
    return writeDocuments(Object.fromEntries(entries));
}

beforeEach(() => {
    logError.mockClear();
    return createUser('maya');
});

test('listChallenges returns empty lists and the time when there is no challenge', async () => {
    expect(await invokeCallable(listChallenges, 'maya')).toEqual({
        challenges: [],
        upcoming_week_dates: [],
        server_time_ms: expect.any(Number),
    });
});

describe('listChallenges', () => {
    beforeEach(writeChallenges);

    test.each([
        [null, ['latest', 'older', 'oldest']],
        [1, ['latest']],
        [2, ['latest', 'older']],
        [9, ['latest', 'older', 'oldest']],
    ])('with limit %s returns the valid released challenges %j', async (limit, expectedIds) => {
        const list = await invokeCallable(listChallenges, 'maya', {limit});

        expect(list.challenges.map(({id}) => id)).toEqual(expectedIds);
    });

    test.each([null, 1])('with limit %s returns every unreleased week, ascending', async limit => {
        const list = await invokeCallable(listChallenges, 'maya', {limit});

        expect(list.upcoming_week_dates).toEqual(['2027-01-02', '2027-01-09']);
    });

    test('leaves the steps out of a summary', async () => {
        const list = await invokeCallable(listChallenges, 'maya');

        expect(list.challenges[0]).not.toHaveProperty('steps');
        expect(list.challenges[0].ingredient_names).toEqual(['flour', 'olive oil', 'flaky salt']);
    });

    test('logs the id and the field of a malformed challenge', async () => {
        await invokeCallable(listChallenges, 'maya');

        expect(logError.mock.calls).toEqual([[expect.stringMatching(/^challenge_id malformed .*steps\[0\]\.text/)]]);
    });

    test('refuses a signed-out caller', async () => {
        await expect(invokeCallable(listChallenges, null)).rejects.toMatchObject({code: 'unauthenticated'});
    });
});

describe('getChallenge', () => {
    beforeEach(writeChallenges);

    test('returns the whole of a released challenge', async () => {
        expect(await invokeCallable(getChallenge, 'maya', {challenge_id: 'latest'})).toMatchObject(latestChallenge);
    });

    test.each([
        ['maya', 'unreleased', 'not-found'],
        ['maya', 'missing', 'not-found'],
        ['maya', 'malformed', 'not-found'],
        ['maya', 'latest/step_notes/1', 'invalid-argument'],
        [null, 'latest', 'unauthenticated'],
    ])('refuses user %s the challenge_id %s with %s', async (userId, challenge_id, code) => {
        await expect(invokeCallable(getChallenge, userId, {challenge_id})).rejects.toMatchObject({code});
    });
});
