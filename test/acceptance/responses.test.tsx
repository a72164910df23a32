import {waitFor} from '@testing-library/react-native';
import {assertCollection, assertDocument, assertQueueEmpty, sendQueuedWrites} from '../support/assertions';
import {createUser, deleteCollection, readCollection, writeDocuments, writeEntities} from '../support/backend';
import {resetSharedContent} from '../support/resetSharedContent';
import {findLabel, findText, getScreen, pressButton, typeText} from '../support/screen';
import {buildComment} from '../support/submissionBuilders';
import {launchFeed, launchSubmission, writeBlock, writeSubmission} from '../support/submissions';

let app;
let author;
let submissionPath;
let reader;

async function launchReader(authorPrefs) {
    await resetSharedContent();
    author = await createUser({prefs: authorPrefs});
    reader = await createUser({profile: {display_name: 'Tom'}});
    submissionPath = `submissions/${(await writeSubmission(author)).id}`;
    app = await launchSubmission(reader);
}

async function toggleFire(expectedCount) {
    await pressButton(/^Fire/, 'checkbox');
    await assertDocument(submissionPath, {reaction_counts: {fire: expectedCount}});
}

async function sendComment(text) {
    await typeText('Add a comment', text);
    await pressButton('Send comment');
}

test.each([
    [true, ['comment', 'reaction']],
    [false, ['comment']],
])(
    'with reactions set to %s, toggling fire and then commenting sends the author %j',
    async (reactions, expectedKinds) => {
        await launchReader({reactions});

        await toggleFire(1);
        await toggleFire(0);
        await toggleFire(1);
        await sendComment('Lovely.');

        await waitFor(async () => {
            const entries = await readCollection(`accounts/${author.id}/notifications`);
            expect(entries.map(entry => entry.kind).sort()).toEqual(expectedKinds);
        });
    },
);

describe('on an open submission', () => {
    beforeEach(() => launchReader());

    test('tapping fire twice returns its count to 0', async () => {
        await toggleFire(1);
        await toggleFire(0);

        expect(await findLabel('Fire, 0')).not.toBeChecked();
    });

    test('a reaction counts at once on a stalled network', async () => {
        app.networkMonitor.setMode('stalled');

        await pressButton('Yum, 0', 'checkbox');

        expect(getScreen().getByLabelText('Yum, 1')).toBeChecked();
    });

    test("a reaction shows as the user's own on their other phone", async () => {
        await toggleFire(1);
        await app.kill();

        await launchFeed(reader);

        await waitFor(() => expect(getScreen().getByLabelText('Fire, 1')).toBeChecked());
    });

    test('a comment that ends in an emoji at exactly the limit is stored', async () => {
        const body = `${'a'.repeat(498)}🔥`;

        await sendComment(body);

        await assertCollection(`${submissionPath}/comments`, [{body, display_name: 'Tom'}]);
    });

    test('a comment that an emoji takes over the limit is refused at its field', async () => {
        await typeText('Add a comment', `${'a'.repeat(499)}🔥`);

        expect(await findText('A comment has 1–500 characters')).toBeOnTheScreen();
    });

    test("another person's comment appears live", async () => {
        await findText('No comments yet.');

        await writeEntities(`${submissionPath}/comments`, [buildComment({user_id: author.id})]);

        expect(await findText('Lovely colour.')).toBeOnTheScreen();
    });

    test('the user deletes their own comment', async () => {
        await sendComment('Oops');
        await assertCollection(`${submissionPath}/comments`, [{body: 'Oops'}]);
        await assertQueueEmpty(app, reader);

        await pressButton('Delete comment');

        await assertCollection(`${submissionPath}/comments`, []);
    });
});

describe('a comment that is written offline', () => {
    async function commentOffline(audience_ids) {
        await resetSharedContent();
        reader = await createUser({account: {group_ids: ['family']}});
        submissionPath = `submissions/${(await writeSubmission(await createUser(), {audience_ids})).id}`;
        app = await launchSubmission(reader);
        await findText('No comments yet.');
        app.networkMonitor.setMode('offline');
        await sendComment('Lovely.');
    }

    test('reaches the group to which a public submission has been narrowed', async () => {
        await commentOffline(['public']);
        await writeDocuments({[submissionPath]: {audience_ids: ['family', 'runners']}});

        app.networkMonitor.setMode('online');

        await assertCollection(`${submissionPath}/comments`, [{body: 'Lovely.', audience_ids: ['family']}]);
    });

    test('is refused with the reason and no Retry once its group submission is public', async () => {
        await commentOffline(['family']);
        await writeDocuments({[submissionPath]: {audience_ids: ['public']}});

        app.networkMonitor.setMode('online');

        await findText('The post is now shared with different people than you wrote this for.');
        expect(getScreen().queryAllByText('Retry').length).toBe(0);
    });

    test('is refused with the reason and no Retry once its submission is deleted', async () => {
        await commentOffline(['public']);
        await deleteCollection('submissions');

        app.networkMonitor.setMode('online');

        await findText("The post was deleted, or it's no longer shared with you.");
        expect(getScreen().queryAllByText('Retry').length).toBe(0);
    });
});

describe('for a reader whom the author has blocked', () => {
    beforeEach(async () => {
        await launchReader();
        await writeBlock(author, reader);
    });

    test('Edit returns the text of a refused comment to the field', async () => {
        await sendComment('Hello again');

        await pressButton('Edit');

        expect(getScreen().getByLabelText('Add a comment')).toHaveDisplayValue('Hello again');
    });

    test('a refused reaction reverts', async () => {
        app.networkMonitor.setMode('offline');
        await pressButton('Yum, 0', 'checkbox');
        await findLabel('Yum, 1');

        await sendQueuedWrites(app, reader);

        expect(await findLabel('Yum, 0')).not.toBeChecked();
    });
});
