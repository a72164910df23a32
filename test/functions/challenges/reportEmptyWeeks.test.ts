import {logger} from 'firebase-functions';
import {defineReportEmptyWeeks} from '../../../functions/src/challenges/emptyWeeks';
import {buildChallenge, getDocumentFields} from '../../support/builders';
import {setUpServerContext} from '../../support/serverContext';

const {firestore, writeDocuments} = setUpServerContext();
const logError = jest.spyOn(logger, 'error').mockImplementation(() => {});

async function runWithChallenges(...overridesList) {
    const entries = overridesList.map(overrides => [
        `challenges/${overrides.week_date}`,
        getDocumentFields(buildChallenge(overrides)),
    ]);
    await writeDocuments(Object.fromEntries(entries));
    await defineReportEmptyWeeks(firestore).run({scheduleTime: '2027-01-06T09:00:00Z'});
}

beforeEach(() => logError.mockClear());

test.each([
    ['2027-01-02', '2027-01-09, 2027-01-16'],
    ['2027-01-09', '2027-01-16'],
    ['2027-01-16', '2027-01-09'],
])('reportEmptyWeeks with a challenge for %s logs %s', async (week_date, expectedWeeks) => {
    await runWithChallenges({week_date});

    expect(logError.mock.calls).toEqual([[`No challenge is published for week_date ${expectedWeeks}`]]);
});

test('reportEmptyWeeks logs nothing when both Saturdays have a challenge', async () => {
    await runWithChallenges({week_date: '2027-01-09'}, {week_date: '2027-01-16'});

    expect(logError).not.toHaveBeenCalled();
});

test('reportEmptyWeeks counts the week of a malformed challenge as empty', async () => {
    await runWithChallenges({week_date: '2027-01-09'}, {week_date: '2027-01-16', steps: []});

    expect(logError).toHaveBeenLastCalledWith('No challenge is published for week_date 2027-01-16');
});
