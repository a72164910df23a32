import {updateSubmission} from '../../src/services/submissionWrites';
import {assertCollection} from '../support/assertions';
import {createGroup} from '../support/groups';
import {choosePostAction, launchPost, writePost} from '../support/posting';
import {resetSharedContent} from '../support/resetSharedContent';
import {findText, pressButton, typeText} from '../support/screen';

let app;
let author;
let groupId;
let post;

beforeEach(async () => {
    await resetSharedContent();
    ({groupId, owner: author} = await createGroup());
    post = await writePost(author, {group_ids: [groupId]});
    app = await launchPost(author);
    await choosePostAction('Edit post');
});

test("the author's edit shows on the post", async () => {
    await typeText('How did it go?', 'Even better cold.');

    await pressButton('Save');

    expect(await findText('Even better cold.')).toBeOnTheScreen();
});

test('a queued edit of the reflection keeps an audience that another phone has narrowed', async () => {
    app.networkMonitor.setMode('offline');
    await typeText('How did it go?', 'Even better cold.');
    await pressButton('Save');

    await updateSubmission(author.firebase, {submission_id: post.id, visibility: 'private'});
    app.networkMonitor.setMode('online');

    await assertCollection('submissions', [{reflection: 'Even better cold.', audience_ids: []}]);
});

test('discarding a change to Everyone whose reply was lost returns the post to its group', async () => {
    await pressButton('Everyone', 'radio');
    app.networkMonitor.setMode('dropping_replies');
    await pressButton('Save');
    await assertCollection('submissions', [{audience_ids: ['public']}]);

    await pressButton('Discard');
    app.networkMonitor.setMode('online');

    await assertCollection('submissions', [{audience_ids: [groupId]}]);
});
