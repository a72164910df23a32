import {createCookingUser, createUser, writeDocuments} from '../browser/support/backend';
import {captureScreen} from '../browser/support/captureScreen';
import {expect, test} from '../browser/support/fixtures';
import {getDocumentFields} from '../support/builders';
import {buildBlockedUser, buildComment, buildSubmission} from '../support/submissionBuilders';

const LONG_NAME = 'Maximiliana Featherstonehaugh';

test('a hidden submission, its comments, and the report of a person', async ({openApp}) => {
    const [{id: userId, googleId}, commenter] = await Promise.all([
        createUser(),
        createUser({profile: {display_name: LONG_NAME}}),
    ]);
    const created_at = Date.now();
    const submission = buildSubmission({id: `hidden-${userId}`, user_id: userId, hidden: true, photos: [], created_at});
    const {id: submission_id, challenge_title} = submission;
    const path = `submissions/${submission_id}`;
    await writeDocuments({
        [path]: getDocumentFields(submission),
        [`${path}/comments/comment-1`]: getDocumentFields(buildComment({created_at})),
        [`${path}/comments/comment-2`]: getDocumentFields(
            buildComment({user_id: commenter.id, display_name: LONG_NAME, body: 'Cheap pans at my shop!', created_at}),
        ),
        [`accounts/${userId}/blocked_users/user-2`]: getDocumentFields(buildBlockedUser()),
        [`accounts/${userId}/notifications/hidden`]: getDocumentFields({
            kind: 'submission_hidden',
            submission_id,
            challenge_title,
            created_at,
            read_at: null,
        }),
    });
    const app = await openApp(googleId);
    await app.pressButton('Activity, unread');
    await expect(app.screen.getByText('Our team hid your post')).toBeVisible();
    await captureScreen(app.page, 'activity-hidden');

    await app.pressButton(/Our team hid your post/);
    await expect(app.screen.getByText('Cheap pans at my shop!')).toBeAttached();
    await captureScreen(app.page, 'submission-hidden');

    await app.pressButton('Post options');
    await app.chooseMenuAction('Edit post');
    await expect(app.screen.getByText(/^Visible to/)).toBeVisible();
    await captureScreen(app.page, 'submission-hidden-edit');

    await app.pressButton('Back');
    await app.screen.getByRole('link', {name: LONG_NAME}).click();
    await app.pressButton('Profile options');
    await app.chooseMenuAction(`Report ${LONG_NAME}`);
    await app.screen.getByRole('radio', {name: 'Spam or an ad'}).click();
    await captureScreen(app.page, 'report-person');
});

test('the report of a step note', async ({openApp}) => {
    const app = await openApp(await createCookingUser({'shakshuka-with-feta': 3}));
    await app.pressButton('Resume cooking');
    await app.pressButton(/\d notes? on this step/);
    await app.page
        .getByRole('button', {name: /^Options for the note/})
        .first()
        .click();
    await app.chooseMenuAction('Report note');
    await app.screen.getByRole('radio', {name: 'Unsafe advice'}).click();
    await captureScreen(app.page, 'report-note');

    await app.setOffline(true);
    await app.pressButton('Send report');
    await app.pressAlertButton('OK');
    await captureScreen(app.page, 'report-note-sent');
});

test('a suspended account', async ({openApp}) => {
    const app = await openApp(await createUser({account: {suspended_at: Date.now()}}));

    await expect(app.screen.getByText('Your account is suspended')).toBeVisible();
    await captureScreen(app.page, 'suspended');
});
