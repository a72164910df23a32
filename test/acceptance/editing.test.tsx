import {updateSubmission} from '../../src/services/submissionWrites';
import {assertCollection, assertQueueEmpty, sendQueuedWrites} from '../support/assertions';
import {createGroup} from '../support/groups';
import {resetSharedContent} from '../support/resetSharedContent';
import {findText, getScreen, pressBarButton, pressButton, typeText, waitForTextRemoval} from '../support/screen';
import {
    chooseSubmissionAction,
    discardAfterSending,
    keepVersion,
    launchSubmission,
    REFLECTION,
    writeSubmission,
} from '../support/submissions';

let app;
let author;
let groupId;
let submission;

beforeEach(async () => {
    await resetSharedContent();
    ({groupId, owner: author} = await createGroup());
    submission = await writeSubmission(author, {group_ids: [groupId]});
    app = await launchSubmission(author);
    await chooseSubmissionAction('Edit post');
});

test("the author's edit shows on the submission", async () => {
    await typeText('How did it go?', 'Even better cold.');

    await pressButton('Save');

    expect(await findText('Even better cold.')).toBeOnTheScreen();
});

test('an unsaved edit for a group becomes a conflict when another phone makes the submission public', async () => {
    await typeText('How did it go?', 'Just between us.');

    await updateSubmission(author.firebase, {submission_id: submission.id, visibility: 'public'});

    await findText('Visible to: Everyone');
    expect(getScreen().getByText('Visible to: Saturday Bakers')).toBeOnTheScreen();
});

describe('an edit for a group that is queued while another phone makes the submission public', () => {
    beforeEach(async () => {
        app.networkMonitor.setMode('offline');
        await typeText('How did it go?', 'Just between us.');
        await pressButton('Save');
        await updateSubmission(author.firebase, {submission_id: submission.id, visibility: 'public'});
        app.networkMonitor.setMode('online');
        await pressButton(/Two versions/);
    });

    test('reaches only the group when its author keeps it', async () => {
        await keepVersion('On this phone');

        await assertCollection('submissions', [{reflection: 'Just between us.', audience_ids: [groupId]}]);
    });

    test('reaches nobody when its author keeps the other version', async () => {
        await keepVersion('Already posted');

        await findText('Cook this');
        await waitForTextRemoval(/Two versions/);
        await assertQueueEmpty(app, author);
        await assertCollection('submissions', [{reflection: REFLECTION, audience_ids: ['public']}]);
    });
});

test('a save of "Only you" is sent although its form was changed again, and the later change is kept', async () => {
    app.networkMonitor.setMode('offline');
    await pressButton('Only you', 'radio');
    await pressButton('Save');
    await pressButton(/Waiting to upload/);
    await typeText('How did it go?', `${REFLECTION}x`);
    await pressBarButton('Back');

    app.networkMonitor.setMode('online');

    await assertCollection('submissions', [{reflection: REFLECTION, audience_ids: []}]);
    expect(await findText('Unsaved changes')).toBeOnTheScreen();
});

test('an edit that is sent while the Discard dialog is open is undone', async () => {
    app.networkMonitor.setMode('offline');
    await pressButton('Everyone', 'radio');
    await pressButton('Save');

    await discardAfterSending(app, author);

    await assertCollection('submissions', [{audience_ids: [groupId], revision: 3}]);
});

test("a queued deletion keeps another phone's edit, and says so", async () => {
    await pressBarButton('Back');
    app.networkMonitor.setMode('offline');
    await chooseSubmissionAction('Delete post');
    await updateSubmission(author.firebase, {submission_id: submission.id, reflection: 'Even better cold.'});

    await sendQueuedWrites(app, author);

    await assertCollection('submissions', [{reflection: 'Even better cold.'}]);
    expect(app.dialogs.showMessage.mock.calls).toMatchObject([[{title: "Your post wasn't deleted"}]]);
});

test('discarding a change to Everyone whose reply was lost returns the submission to its group', async () => {
    await pressButton('Everyone', 'radio');
    app.networkMonitor.setMode('dropping_replies');
    await pressButton('Save');
    await assertCollection('submissions', [{audience_ids: ['public']}]);

    await pressButton('Discard');
    app.networkMonitor.setMode('online');

    await assertCollection('submissions', [{audience_ids: [groupId]}]);
});
