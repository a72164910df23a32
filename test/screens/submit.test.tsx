import {loadStoredState} from '../../src/store/persistence';
import {launchCachedApp} from '../support/app';
import {buildCook} from '../support/builders';
import {buildCacheActions, cookChallenge, openSubmitForm} from '../support/cooking';
import {findText, getScreen, pressBarButton, pressButton, typeText} from '../support/screen';
import {choosePhotos, createJpeg, fillSubmitForm, REFLECTION} from '../support/submissions';

let app;

function getStoredDraft() {
    return Object.values(loadStoredState(app.storage, 'user-1').drafts.drafts_by_cook_id)[0];
}

function countPhotos() {
    return getScreen().queryAllByLabelText(/^Remove photo/).length;
}

beforeEach(async () => {
    app = await launchCachedApp(buildCacheActions({cooks: [buildCook({current_step: 2})]}));
    await pressButton('Resume cooking');
    await pressButton('Finish');
    await openSubmitForm();
});

describe('a sixth tag', () => {
    beforeEach(() => typeText('Tags', 'one, two, three, four, five, six,'));

    test('is refused with the limit', async () => {
        expect(await findText('You can add up to 5 tags')).toBeOnTheScreen();
    });

    test('leaves Post enabled for the other five', async () => {
        await fillSubmitForm(app);

        await pressButton('Post');

        await findText('Waiting to upload');
        expect(getStoredDraft().tag_input.tags).toEqual(['one', 'two', 'three', 'four', 'five']);
    });
});

test.each(['Add at least one photo', 'Write a few words about how it went', 'Choose who can see this'])(
    'Post on an empty form says "%s"',
    async expected => {
        await pressButton('Post');

        expect(await findText(expected)).toBeOnTheScreen();
    },
);

test('a file that is not a picture is refused, and the other photos stay', async () => {
    await choosePhotos(app, [await createJpeg(), Buffer.from('%PDF-1.7'), await createJpeg()]);

    await findText("One file wasn't a picture, so we left it out.");
    expect(countPhotos()).toBe(2);
});

test('a picked photo is resized to at most 2,048 pixels', async () => {
    await choosePhotos(app, [await createJpeg()]);

    const {uris} = await app.photoPicker.choosePhotos.mock.results[0].value;
    expect(app.imageResizer.resizeImage.mock.calls[0]).toMatchObject([uris[0], {maxDimensionPx: 2048}]);
});

test('a fifth photo is refused with the limit', async () => {
    await choosePhotos(app, Array(5).fill(await createJpeg()));

    await findText('You can add up to 4 photos');
    expect(countPhotos()).toBe(4);
});

test('a tap on the second photo makes it the cover', async () => {
    await fillSubmitForm(app);

    await pressButton('Make photo 2 the cover');

    expect(getStoredDraft().photos).toMatchObject([{width: 30}, {width: 40}]);
});

test('the library adds a photo after the camera was denied', async () => {
    app.permissions.statuses.camera = 'blocked';
    await pressButton('Camera');
    await findText(/Camera access is off/);

    await choosePhotos(app, [await createJpeg()]);

    expect(countPhotos()).toBe(1);
});

test('a denied library links to the system settings', async () => {
    app.photoPicker.choosePhotos.mockResolvedValue({failure: 'permission_denied'});
    await pressButton('Library');

    await pressButton('Open settings');

    expect(app.permissions.openSettings).toHaveBeenCalledTimes(1);
});

test('a draft opens from This Week after a kill', async () => {
    await fillSubmitForm(app);

    await app.relaunch();
    await pressButton(/Draft/);

    expect(getScreen().getByLabelText('How did it go?')).toHaveDisplayValue(REFLECTION);
    expect(countPhotos()).toBe(2);
});

test('the next submission preselects the last audience', async () => {
    await fillSubmitForm(app);
    await pressButton('Post');
    await pressBarButton('This Week tab');

    await cookChallenge();

    expect(getScreen().getByRole('radio', {name: 'Everyone'})).toBeChecked();
});

test('a queued submission stays queued when its photo picker is opened and cancelled', async () => {
    await fillSubmitForm(app);
    await pressButton('Post');
    await pressButton(/Waiting to upload/);
    app.photoPicker.choosePhotos.mockClear();

    await choosePhotos(app, []);
    await pressBarButton('Back');

    expect(app.photoPicker.choosePhotos).toHaveBeenCalledTimes(1);
    expect(getScreen().getByText('Waiting to upload')).toBeOnTheScreen();
});

test('a photo that is removed from the form stays on the phone while a queued save lists it', async () => {
    await fillSubmitForm(app);
    await pressButton('Post');
    await pressButton(/Waiting to upload/);

    await pressButton('Remove photo 1');

    expect(countPhotos()).toBe(1);
    expect(app.fileStore.files.size).toBe(4);
});

test('a queued submission keeps its row and its photos when the stored drafts are lost', async () => {
    await fillSubmitForm(app);
    await pressButton('Post');

    app.storage.removeItem('users/user-1/drafts');
    await app.relaunch();

    await findText('Waiting to upload');
    expect(app.fileStore.files.size).toBe(4);
});
