import {formatCompletionTime, getHistoryStatus, mergeHistory} from '../../../src/entities/history';
import {buildCompletedCook} from '../../support/builders';

function buildCooks(times) {
    return times.map(completed_at => buildCompletedCook({id: `cook-${completed_at}`, completed_at}));
}

test.each([
    [false, [6, 5, 3, 1]],
    [true, [6, 5, 3]],
])('mergeHistory with hasNextPage %s lists the cooks %j', (hasNextPage, expected) => {
    const history = mergeHistory(buildCooks([5, 3]), hasNextPage, buildCooks([1, 5, 6]));

    expect(history.map(cook => cook.completed_at)).toEqual(expected);
});

test.each([
    ['shared', {visibility: 'groups'}, undefined],
    ['shared', {visibility: 'groups'}, 'unsaved'],
    ['conflict', {visibility: 'groups'}, 'conflict'],
    ['private', {visibility: 'private'}, undefined],
    ['queued', undefined, 'queued'],
    ['failed', undefined, 'failed'],
    ['draft', undefined, 'unsaved'],
    ['unsubmitted', undefined, undefined],
])('getHistoryStatus is %s for the submission %j and the draft status %s', (expected, submission, draftStatus) => {
    expect(getHistoryStatus(submission, draftStatus)).toBe(expected);
});

test('formatCompletionTime uses the zone in which the cook was finished', () => {
    const cook = buildCompletedCook({completed_at: Date.UTC(2027, 0, 9, 3), utc_offset_minutes: -480});

    expect(formatCompletionTime(cook, false)).toBe('8 Jan 2027, 7:00 pm');
});
