import {parseReviewCommand, runReviewCommand} from '../../../scripts/reports/runReviewCommand';
import {getDocumentFields} from '../../support/builders';
import {buildReport} from '../../support/submissionBuilders';
import {setUpSubmissionContext} from '../submissions/submissionContext';

const {firestore, mediaClient, createUser, readDocument, readSubmission, storeSubmission, writeDocuments} =
    setUpSubmissionContext();

function runCommand(...args) {
    return runReviewCommand(firestore, mediaClient, parseReviewCommand(args));
}

function storeReport(overrides) {
    const report = buildReport(overrides);
    return writeDocuments({[`reports/${report.id}`]: getDocumentFields(report)});
}

beforeEach(() => Promise.all([storeSubmission({group_ids: ['family'], tags: ['bread']}), storeReport()]));

test('list groups the open reports by submission, oldest first', async () => {
    await storeReport({reporter_id: 'user-3', reason: 'Rude', created_at: Date.UTC(2027, 0, 3)});
    await storeReport({reporter_id: 'user-4', status: 'dismissed'});
    await storeReport({submission_id: 'cook-2', created_at: Date.UTC(2027, 0, 1)});

    expect((await runCommand()).split('\n')).toEqual([
        'cook-2 (deleted)',
        '  Reported 2027-01-01T00:00:00.000Z by user-2: "Spam"',
        '',
        'cook-1 (groups): Skillet flatbread by "Maya" (user-1)',
        '  Reflection: "A hotter pan gave better blisters." #bread',
        '  Reported 2027-01-02T12:00:00.000Z by user-2: "Spam"',
        '  Reported 2027-01-03T00:00:00.000Z by user-3: "Rude"',
    ]);
});

test('list replaces the control characters of a reason', async () => {
    await storeReport({reason: 'one\ntwo\u001b[2J'});

    expect(await runCommand('list')).toContain('"one two [2J"');
});

test('photos prints a signed URL for each photo', async () => {
    expect(await runCommand('photos', 'cook-1')).toContain('/users/user-1/cook-1/photo-1.jpg?signed_at=');
});

test.each([
    [['hide'], {hidden: true, audience_ids: [], revision: 2}, 'upheld'],
    [['hide', 'restore'], {hidden: false, audience_ids: ['family'], revision: 3}, 'dismissed'],
    [['dismiss'], {hidden: false, audience_ids: ['family'], revision: 1}, 'dismissed'],
])('%j leaves the submission with %j and its report %s', async (commandNames, expectedFields, expectedStatus) => {
    for (const commandName of commandNames) {
        await runCommand(commandName, 'cook-1');
    }

    expect(await readSubmission()).toMatchObject(expectedFields);
    expect((await readDocument('reports/cook-1_user-2')).status).toBe(expectedStatus);
});

test('list-hidden names a hidden submission', async () => {
    await runCommand('hide', 'cook-1');

    expect(await runCommand('list-hidden')).toContain('cook-1 (hidden)');
});

test('restore refuses the submission of a deleted account', async () => {
    await runCommand('hide', 'cook-1');
    await createUser('user-1', {account: {deleted_at: Date.now()}});

    await expect(runCommand('restore', 'cook-1')).rejects.toThrow('cook-1 belongs to a deleted account');
});

test.each(['photos', 'hide', 'restore', 'dismiss'])('%s names an unknown submission id', async commandName => {
    await expect(runCommand(commandName, 'cook-9')).rejects.toThrow('submission_id cook-9');
});

test.each(['hide', 'remove cook-1', 'hide a/b', 'hide cook-1 cook-2'])('parseReviewCommand refuses "%s"', line => {
    expect(() => parseReviewCommand(line.split(' '))).toThrow('Usage: npm run reports:review');
});
