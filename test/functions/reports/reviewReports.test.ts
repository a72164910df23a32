import {getAuth} from 'firebase-admin/auth';
import {parseReviewCommand} from '../../../scripts/reports/parseReviewCommand';
import {buildStepNote, getDocumentFields} from '../../support/builders';
import {buildComment, buildReport} from '../../support/submissionBuilders';
import {setUpSubmissionContext} from '../submissions/submissionContext';

const {
    app,
    firestore,
    mediaClient,
    createDraftClient,
    createUser,
    readDocument,
    readSubmission,
    storeSubmission,
    writeDocuments,
} = setUpSubmissionContext();

function runCommand(...args) {
    return parseReviewCommand(args)({firestore, auth: getAuth(app), mediaClient});
}

async function readAuthorInbox() {
    return (await firestore.collection('accounts/user-1/notifications').get()).docs.map(entry => entry.data());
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
        'cook-1 (groups): Skillet flatbread by "Maya" (user:user-1)',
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

test.each(['photos', 'hide', 'restore'])('%s names an unknown submission id', async commandName => {
    await expect(runCommand(commandName, 'cook-9')).rejects.toThrow('submission_id cook-9');
});

test.each([
    'hide',
    'remove cook-1',
    'hide a/b',
    'hide cook-1 cook-2',
    'list cook-1',
    'suspend user-1',
    'hide user:user-1',
    'remove comment:cook-1',
    'remove note:a:b:c',
    'toString cook-1',
])('parseReviewCommand refuses "%s"', line => {
    expect(() => parseReviewCommand(line.split(' '))).toThrow('Usage: npm run reports:review');
});

test('dismiss names a target that has no open report', async () => {
    await expect(runCommand('dismiss', 'cook-9')).rejects.toThrow('cook-9 has no open report');
});

test('restore says that a submission is not hidden, and leaves it unchanged', async () => {
    await expect(runCommand('restore', 'cook-1')).rejects.toThrow('submission_id cook-1 is not hidden');

    expect((await readSubmission()).revision).toBe(1);
});

describe("the author's inbox", () => {
    const entry = {kind: 'submission_hidden', submission_id: 'cook-1', read_at: null};

    test.each([
        [['hide'], [entry]],
        [['hide', 'hide'], [entry]],
        [['hide', 'restore'], []],
    ])('after %j holds %j', async (commandNames, expectedEntries) => {
        for (const commandName of commandNames) {
            await runCommand(commandName, 'cook-1');
        }

        expect(await readAuthorInbox()).toMatchObject(expectedEntries);
    });

    test('reports a hidden submission that was deleted and created again', async () => {
        await storeSubmission({hidden: true});
        await createDraftClient().deleteSubmission();

        await createDraftClient().createSubmission();

        expect(await readAuthorInbox()).toMatchObject([entry]);
    });
});

describe('with reports of a comment, a note and a user', () => {
    const COMMENT_PATH = 'submissions/cook-1/comments/comment-1';
    const NOTE_PATH = 'challenges/flatbread/step_notes/note-1';
    const MESSAGE_CASES = [
        ['comment:cook-1:comment-1', COMMENT_PATH],
        ['note:flatbread:note-1', NOTE_PATH],
    ];
    const targets = [
        {submission_id: 'cook-1', comment_id: 'comment-1'},
        {challenge_id: 'flatbread', note_id: 'note-1'},
        {user_id: 'user-2'},
    ];

    beforeEach(async () => {
        const note = buildStepNote({user_id: 'user-2', display_name: 'Tom', step_id: 'knead', body: 'Use petrol.'});
        await createUser('user-2', {profile: {display_name: 'Tom', followed_tags: ['bread']}});
        await writeDocuments({[COMMENT_PATH]: getDocumentFields(buildComment()), [NOTE_PATH]: getDocumentFields(note)});
        await Promise.all(
            targets.map((target, index) =>
                storeReport({
                    target,
                    reporter_id: 'user-1',
                    author_id: 'user-2',
                    created_at: Date.UTC(2027, 0, 3 + index),
                }),
            ),
        );
    });

    test('list shows each with its text', async () => {
        expect((await runCommand()).split('\n').slice(4)).toEqual([
            'comment:cook-1:comment-1 by "Tom" (user:user-2)',
            '  Comment: "Lovely colour."',
            '  Reported 2027-01-03T00:00:00.000Z by user-1: "Spam"',
            '',
            'note:flatbread:note-1 by "Tom" (user:user-2)',
            '  Note on step knead: "Use petrol."',
            '  Reported 2027-01-04T00:00:00.000Z by user-1: "Spam"',
            '',
            'user:user-2',
            '  Profile: "Tom" #bread',
            '  Reported 2027-01-05T00:00:00.000Z by user-1: "Spam"',
        ]);
    });

    test('list lets no name or comment forge an id or a line', async () => {
        const comment = buildComment({display_name: 'A" (user:b)', body: 'one\u2028two\u009b2J\u202ethree'});
        await writeDocuments({[COMMENT_PATH]: getDocumentFields(comment)});

        expect(await runCommand()).toContain('by "A\\" (user:b)" (user:user-2)\n  Comment: "one two 2J three"');
    });

    test('list names the author of a deleted comment', async () => {
        await firestore.doc(COMMENT_PATH).delete();

        expect(await runCommand()).toContain('comment:cook-1:comment-1 (deleted) by user:user-2');
    });

    test("list shows a suspended user's comment", async () => {
        await runCommand('suspend', 'user:user-2');

        expect(await runCommand()).toContain('(suspended) by "Tom" (user:user-2)\n  Comment: "Lovely colour."');
    });

    test.each(MESSAGE_CASES)('remove %s deletes it and upholds its report', async (key, path) => {
        expect(await runCommand('remove', key)).toBe(`Removed ${key} and upheld 1 report`);

        expect(await readDocument(path)).toBeUndefined();
        expect((await readDocument(`reports/${key}_user-1`)).status).toBe('upheld');
    });

    test.each(MESSAGE_CASES)('remove %s during a suspension outlasts the suspension', async (key, path) => {
        await runCommand('suspend', 'user:user-2');
        await runCommand('remove', key);
        await runCommand('restore', 'user:user-2');

        expect(await readDocument(path)).toBeUndefined();
    });

    test('remove names a missing comment', async () => {
        await expect(runCommand('remove', 'comment:cook-1:other')).rejects.toThrow(
            'comment:cook-1:other does not exist',
        );
    });

    test("dismiss of a submission leaves its comment's report open", async () => {
        await runCommand('dismiss', 'cook-1');

        expect((await readDocument('reports/comment:cook-1:comment-1_user-1')).status).toBe('open');
    });

    test('list-suspended names a user from suspend until restore', async () => {
        expect(await runCommand('suspend', 'user:user-2')).toBe('Suspended user:user-2 and upheld 1 report');
        expect(await runCommand('list-suspended')).toBe('user:user-2 (suspended)\n  Profile: "Tom" #bread');

        expect(await runCommand('restore', 'user:user-2')).toBe('Restored user:user-2 and dismissed 1 report');
        expect(await runCommand('list-suspended')).toBe('No suspended accounts');
    });
});

test.each([
    ['before', ['hide cook-1', 'suspend user:user-1']],
    ['during', ['suspend user:user-1', 'hide cook-1']],
])('a submission that was hidden %s a suspension stays hidden after it', async (_, lines) => {
    for (const line of [...lines, 'restore user:user-1']) {
        await runCommand(...line.split(' '));
    }

    expect(await readSubmission()).toMatchObject({hidden: true, audience_ids: []});
});

test('restore refuses the submission of a suspended account', async () => {
    await runCommand('suspend', 'user:user-1');

    await expect(runCommand('restore', 'cook-1')).rejects.toThrow('belongs to user:user-1, who is suspended');
});
