import {waitFor} from '@testing-library/react-native';
import sharp from 'sharp';
import {callFunction} from '../../src/services/callable';
import {createMediaStore} from '../../src/services/mediaStore';
import {updateSubmission} from '../../src/services/submissionWrites';
import {launchApp} from '../support/app';
import {assertCollection, assertQueueEmpty} from '../support/assertions';
import {createUser, readCollection} from '../support/backend';
import {registerCleanup} from '../support/cleanup';
import {cookChallenge, moveToLastStep, openSubmitForm, startCooking} from '../support/cooking';
import {createGroup} from '../support/groups';
import {resetSharedContent} from '../support/resetSharedContent';
import {findText, pressBarButton, pressButton} from '../support/screen';
import {
    choosePhotos,
    createJpeg,
    discardAfterSending,
    fillSubmitForm,
    REFLECTION,
    setMediaFailure,
} from '../support/submissions';

const SUBMISSION_WITH_TWO_PHOTOS = {reflection: REFLECTION, photos: [{width: 40}, {width: 30}]};

let app;
let user;

beforeEach(resetSharedContent);

async function launchSubmit(author) {
    user = author;
    app = await launchApp(user);
    await cookChallenge();
    await assertQueueEmpty(app, user);
}

/** Makes the server carry out the request that creates the submission, and loses its reply. */
async function submitWithLostReply() {
    const uploadFile = app.fileStore.uploadFile.getMockImplementation();
    app.fileStore.uploadFile.mockImplementation(async (...args) => {
        const status = await uploadFile(...args);
        if (app.fileStore.uploadFile.mock.calls.length === app.fileStore.files.size) {
            app.networkMonitor.setMode('dropping_replies');
        }
        return status;
    });
    await pressButton('Post');
    await assertCollection('submissions', [SUBMISSION_WITH_TWO_PHOTOS]);
    app.networkMonitor.setMode('offline');
}

describe('a cook that is finished and posted offline', () => {
    beforeEach(async () => {
        user = await createUser();
        app = await launchApp(user);
        await startCooking();
        app.networkMonitor.setMode('offline');
        await moveToLastStep();
        await pressButton('Finish');
        await openSubmitForm();
        await fillSubmitForm(app);
        await pressButton('Post');
    });

    test('shows "Waiting to upload", and appears in the Feed after a reconnect', async () => {
        await findText('Waiting to upload');

        app.networkMonitor.setMode('online');

        expect(await findText(REFLECTION)).toBeOnTheScreen();
    });

    test("uploads after the system has cleared the picker's cache", async () => {
        app.photoPicker.temporaryFiles.clear();

        app.networkMonitor.setMode('online');

        await assertCollection('submissions', [SUBMISSION_WITH_TWO_PHOTOS]);
    });

    test('uploads after the app is killed with its form open', async () => {
        await pressButton('Waiting to upload');

        await app.relaunch();
        app.networkMonitor.setMode('online');

        await assertCollection('submissions', [SUBMISSION_WITH_TWO_PHOTOS]);
    });

    test('leaves no file on the phone once it has uploaded', async () => {
        app.networkMonitor.setMode('online');

        await waitFor(() => expect(app.fileStore.files.size).toBe(0));
    });
});

describe('a filled form', () => {
    beforeEach(async () => {
        await launchSubmit(await createUser());
        await fillSubmitForm(app);
    });

    afterEach(() => setMediaFailure(false));

    test('becomes one submission with two photos when the app is killed between the photos', async () => {
        const uploadFile = app.fileStore.uploadFile.getMockImplementation();
        app.fileStore.uploadFile
            .mockImplementationOnce(uploadFile)
            .mockImplementationOnce(uploadFile)
            .mockReturnValueOnce(new Promise(() => {}));
        await pressButton('Post');
        await waitFor(() => expect(app.fileStore.uploadFile).toHaveBeenCalledTimes(3));

        await app.relaunch();

        await assertCollection('submissions', [SUBMISSION_WITH_TWO_PHOTOS]);
    });

    test('is posted without a tap once the media store has recovered after three attempts', async () => {
        const fetchSpy = jest.spyOn(global, 'fetch');
        registerCleanup(() => fetchSpy.mockRestore());
        const listResponses = () =>
            fetchSpy.mock.results.filter((_, index) => fetchSpy.mock.calls[index][0].endsWith('/createSubmission'));
        await setMediaFailure(true);
        await pressButton('Post');
        await waitFor(() => expect(listResponses()[2]?.value).resolves.toHaveProperty('ok', false));

        await setMediaFailure(false);

        await assertCollection('submissions', [SUBMISSION_WITH_TWO_PHOTOS]);
    });

    test('leaves no submission when its upload ends while the Discard dialog is open', async () => {
        app.networkMonitor.setMode('offline');
        await pressButton('Post');

        await discardAfterSending(app, user);

        await assertCollection('submissions', []);
    });

    test('leaves no submission when it is discarded after a lost reply', async () => {
        await submitWithLostReply();

        await pressButton('Discard');
        app.networkMonitor.setMode('online');

        await assertCollection('submissions', []);
    });

    test("keeps another phone's edit when it is discarded after a lost reply, and says so", async () => {
        await submitWithLostReply();
        const [{id}] = await readCollection('submissions');
        await updateSubmission(user.firebase, {submission_id: id, reflection: 'From the other phone'});

        await pressButton('Discard');
        app.networkMonitor.setMode('online');

        await assertQueueEmpty(app, user);
        await assertCollection('submissions', [{reflection: 'From the other phone'}]);
        expect(app.dialogs.showMessage.mock.calls).toMatchObject([[{title: "That couldn't be discarded"}]]);
    });

    test('is posted without the photo that was removed after a lost reply', async () => {
        await submitWithLostReply();

        await pressButton(/Waiting to upload/);
        await pressButton('Remove photo 1');
        await pressButton('Post');
        app.networkMonitor.setMode('online');

        await assertCollection('submissions', [{photos: [{width: 30}]}]);
    });

    test('is kept for its author alone by "Save without posting"', async () => {
        await pressButton('Save without posting');

        await assertCollection('submissions', [{...SUBMISSION_WITH_TWO_PHOTOS, audience_ids: []}]);
    });

    test('that was saved without posting is posted later from the history', async () => {
        await pressButton('Save without posting');
        await assertQueueEmpty(app, user);
        await pressBarButton('Profile tab');
        await pressButton('Cooking history');

        await pressButton('Post Skillet flatbread');
        await pressButton('Everyone', 'radio');
        await pressButton('Post');

        await assertCollection('submissions', [{...SUBMISSION_WITH_TWO_PHOTOS, audience_ids: ['public']}]);
    });
});

// The native resizer turns a photo upright and removes its location. `unit/platform/photos` checks the request for that.
test("a photo that is already small uploads as the resizer's output", async () => {
    await launchSubmit(await createUser());
    await choosePhotos(app, [
        await sharp(await createJpeg())
            .png()
            .toBuffer(),
    ]);

    await pressButton('Save without posting');

    await assertCollection('submissions', [{photos: [expect.anything()]}]);
    const [{object_key, width, height}] = (await readCollection('submissions'))[0].photos;
    const {url} = await createMediaStore(user.firebase, app.fileStore).urlFor(object_key);
    const bytes = Buffer.from(await (await fetch(url)).arrayBuffer());
    expect({bytes, width, height}).toEqual(app.imageResizer.outputs[0]);
});

test('a queued submission for a group that its author has left stays, and says why', async () => {
    const {
        groupId,
        members: [member],
    } = await createGroup({memberNames: ['Jo']});
    await launchSubmit(member);
    await fillSubmitForm(app);
    await pressButton('Saturday Bakers', 'checkbox');
    app.networkMonitor.setMode('offline');
    await pressButton('Post');

    await callFunction(member.firebase, 'leaveGroup', {group_id: groupId});
    app.networkMonitor.setMode('online');

    expect(await findText("Not posted: you're no longer in a group that you chose.")).toBeOnTheScreen();
});
