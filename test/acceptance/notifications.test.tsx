import {waitFor} from '@testing-library/react-native';
import {getUtcOffsetMinutes} from '../../src/entities/time';
import {launchApp} from '../support/app';
import {assertDocument, assertStoredState} from '../support/assertions';
import {createUser, writeDocuments, writeEntities} from '../support/backend';
import {resetSharedContent} from '../support/resetSharedContent';
import {findText} from '../support/screen';
import {openSettings, setSwitch} from '../support/settingsScreens';
import {buildComment} from '../support/submissionBuilders';
import {launchSubmission, REFLECTION, writeSubmission} from '../support/submissions';

let author;
let submission;

beforeEach(async () => {
    await resetSharedContent();
    author = await createUser();
    submission = await writeSubmission(author);
});

async function receiveCommentAlert(app) {
    const commenter = await createUser({profile: {display_name: '<b>Jo</b>'}});
    await assertStoredState(app, author, {notifications: {inbox: []}});
    await writeEntities(`submissions/${submission.id}/comments`, [
        buildComment({user_id: commenter.id, created_at: Date.now()}),
    ]);
    await waitFor(() => expect(app.pushService.getDisplayed('social')).toHaveLength(1));
    return app.pushService.getDisplayed('social')[0];
}

test("a comment raises an alert with its author's name as typed", async () => {
    const alert = await receiveCommentAlert(await launchApp(author));

    expect(alert).toMatchObject({title: '<b>Jo</b> commented on your post', body: 'Lovely colour.'});
});

test('a comment on the submission that is open raises no alert', async () => {
    const commenter = await createUser();
    const app = await launchSubmission(author);
    await assertStoredState(app, author, {notifications: {inbox: []}});

    await writeEntities(`submissions/${submission.id}/comments`, [
        buildComment({user_id: commenter.id, created_at: Date.now()}),
    ]);

    await assertStoredState(app, author, {notifications: {inbox: [{kind: 'comment'}]}});
    expect(app.pushService.getDeliveries('social')).toEqual([]);
});

test('a tap on an alert opens its submission from a cold start', async () => {
    const app = await launchApp(author);
    app.pushService.setLaunchNotification(await receiveCommentAlert(app));

    await app.relaunch();

    expect(await findText(REFLECTION)).toBeOnTheScreen();
});

test("a launch saves the phone's push token and UTC offset", async () => {
    await writeDocuments({[`notification_prefs/${author.id}`]: {utc_offset_minutes: 1}});

    await launchApp(author);

    await assertDocument(`notification_prefs/${author.id}`, {
        push_token: 'push-token-1',
        utc_offset_minutes: getUtcOffsetMinutes(Date.now()),
    });
});

test('a toggle in Settings reaches the server', async () => {
    await launchApp(author);
    await openSettings();

    await setSwitch('Group posts', false);

    await assertDocument(`notification_prefs/${author.id}`, {group_posts: false});
});
