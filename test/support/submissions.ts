import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {BACKEND_HOST, TEST_PORTS} from '../../dev/backend';
import {MEDIA_FAULTS_PATH} from '../../dev/media/faults';
import {launchApp} from './app';
import {sendQueuedWrites} from './assertions';
import {writeEntities} from './backend';
import {chooseMenuAction, findButton, getList, pressBarButton, pressButton, typeText} from './screen';
import {buildBlockedUser, buildSubmission} from './submissionBuilders';

export const REFLECTION = 'A hotter pan gave better blisters.';

export function createJpeg(width = 40, height = 30) {
    return sharp({create: {width, height, channels: 3, background: 'tomato'}})
        .jpeg()
        .toBuffer();
}

/** Stores a submission of `author` as the server would, and resolves to it. */
export async function writeSubmission(author, overrides = {}) {
    const submission = buildSubmission({id: randomUUID(), user_id: author.id, created_at: Date.now(), ...overrides});
    await writeEntities('submissions', [submission]);
    return submission;
}

export async function launchFeed(user) {
    const app = await launchApp(user);
    await pressBarButton('Feed tab');
    return app;
}

/** Launches the app and opens the submission whose reflection is `REFLECTION`. */
export async function launchSubmission(user) {
    const app = await launchFeed(user);
    await pressButton(new RegExp(REFLECTION));
    return app;
}

export function listReflections() {
    return (getList().props.data ?? []).map(submission => submission.reflection);
}

export async function chooseSubmissionAction(label) {
    await pressBarButton('Post options');
    await chooseMenuAction(label);
}

/** Picks `files` from the library, and waits until Submit has imported them. */
export async function choosePhotos(app, files) {
    app.photoPicker.selection = files;
    await pressButton('Library');
    await findButton(/^(Post|Save)$/, {disabled: false});
}

/** Fills Submit with two photos and `REFLECTION`, for everyone. */
export async function fillSubmitForm(app, question = 'How did it go?') {
    await choosePhotos(app, [await createJpeg(40, 30), await createJpeg(30, 40)]);
    await typeText(question, REFLECTION);
    await pressButton('Everyone', 'radio');
}

export async function setMediaFailure(isFailing) {
    const url = `http://${BACKEND_HOST}:${TEST_PORTS.media}${MEDIA_FAULTS_PATH}`;
    await fetch(url, {method: 'PUT', body: JSON.stringify({isFailing})});
}

export function writeBlock(user, {id}) {
    return writeEntities(`accounts/${user.id}/blocked_users`, [buildBlockedUser({id, user_id: id})]);
}

/** Opens the Discard dialog of a draft that was saved offline, and confirms it only once the draft has been sent. */
export async function discardAfterSending(app, user) {
    let closeDialog;
    app.dialogs.requestConfirmation.mockReturnValueOnce(new Promise(resolve => (closeDialog = resolve)));
    await pressButton('Discard');
    await sendQueuedWrites(app, user);
    closeDialog(true);
}

/** Resolves the conflict on screen in favor of the version whose card has `title`. */
export async function keepVersion(title) {
    await pressButton(title, 'radio');
    await pressButton('Keep this one');
}
