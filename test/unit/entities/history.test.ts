import {formatCompletionDate, getHistoryStatus, mergeHistory} from '../../../src/entities/history';
import {buildCompletedCook} from '../../support/builders';

const NOTHING_UNSENT = {isSubmissionQueued: false, hasDraft: false};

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
    ['posted', {visibility: 'groups'}, {}],
    ['private', {visibility: 'private'}, {}],
    ['queued', undefined, {isSubmissionQueued: true, hasDraft: true}],
    ['failed', undefined, {isSubmissionQueued: true, hasSubmissionFailed: true}],
    ['draft', undefined, {hasDraft: true}],
    ['not_posted', undefined, {}],
])('getHistoryStatus is %s for the submission %j and the unsent state %j', (expected, submission, unsentState) => {
    expect(getHistoryStatus(submission, {...NOTHING_UNSENT, ...unsentState})).toBe(expected);
});

test('formatCompletionDate uses the zone in which the cook was finished', () => {
    const cook = buildCompletedCook({completed_at: Date.UTC(2027, 0, 9, 3), utc_offset_minutes: -480});

    expect(formatCompletionDate(cook)).toBe('8 Jan 2027');
});
