import {FieldValue} from 'firebase-admin/firestore';
import {parseDraft} from '../../../src/entities/draft';
import {selectDraftStatus} from '../../../src/store/drafts/draftSelectors';
import {selectDraft} from '../../../src/store/drafts/draftsSlice';
import {discardDraft, saveDraft} from '../../../src/store/drafts/draftThunks';
import {FakeFileStore} from '../../fakes/FakeFileStore';
import {FakeStorage} from '../../fakes/FakeStorage';
import {buildPhoto} from '../../support/submissionBuilders';
import {setUpPhoneContext} from './phoneContext';
// What release 1.0.0 stored in each situation. The edits change a submission of `family` to `EDITED_FIELDS`.
import version1 from './version1.json';

const {firestore, mediaClient, deliverAllRequests, launchPhone, readSubmission, storeSubmission} = setUpPhoneContext();
const ORIGINAL_FIELDS = {reflection: 'A hotter pan gave better blisters.', group_ids: ['family']};
const EDITED_FIELDS = {reflection: 'Even better cold.', visibility: 'public'};

async function storeVersion1Submission(overrides) {
    await storeSubmission(overrides);
    await firestore.doc('submissions/cook-1').update({revision: FieldValue.delete()});
}

function launchUpgradedPhone(items) {
    const storage = new FakeStorage();
    const fileStore = new FakeFileStore();
    Object.entries(items).forEach(([key, value]) => storage.setItem(key, JSON.stringify(value)));
    ['full', 'thumbnail'].forEach(name => fileStore.files.set(`photo.user-1.${name}.jpg`, Buffer.alloc(278)));
    return launchPhone({storage, fileStore});
}

/** Resolves to the status of the draft that remains, if one does. */
async function sendStoredJobs(items) {
    const phone = launchUpgradedPhone(items);
    await deliverAllRequests([phone]);
    return selectDraftStatus(phone.store.getState(), 'cook-1');
}

test.each(['create', 'failed_create'])('a queued %s is sent with its photo', async name => {
    await sendStoredJobs(version1[name]);

    expect(await readSubmission()).toMatchObject({photos: [buildPhoto()], audience_ids: ['public']});
});

test('a create whose reply was lost completes without a conflict', async () => {
    await storeVersion1Submission();

    expect(await sendStoredJobs(version1.failed_create)).toBeUndefined();
});

test('discarding a create whose reply was lost deletes its submission', async () => {
    await storeVersion1Submission();
    const phone = launchUpgradedPhone(version1.failed_create);

    phone.store.dispatch(discardDraft(selectDraft(phone.store.getState(), 'cook-1')));
    await deliverAllRequests([phone]);

    expect(await readSubmission()).toBeUndefined();
});

test('an unsaved edit can be saved', async () => {
    await storeVersion1Submission(ORIGINAL_FIELDS);
    const phone = launchUpgradedPhone(version1.unsaved_edit);
    const draft = selectDraft(phone.store.getState(), 'cook-1');

    phone.store.dispatch(saveDraft(draft, parseDraft(draft, ['family']).content));
    await deliverAllRequests([phone]);

    expect(await readSubmission()).toMatchObject(EDITED_FIELDS);
});

test('a queued update is sent', async () => {
    await storeVersion1Submission(ORIGINAL_FIELDS);

    await sendStoredJobs(version1.update);

    expect(await readSubmission()).toMatchObject({...EDITED_FIELDS, revision: 1});
});

test('a queued update is a conflict when another phone of version 1 has changed the submission', async () => {
    await storeVersion1Submission({...ORIGINAL_FIELDS, reflection: 'From the other phone'});

    expect(await sendStoredJobs(version1.update)).toBe('conflict');
});

describe('without the drafts slice', () => {
    async function sendJobsWithoutDrafts(items) {
        const phone = launchUpgradedPhone({'users/user-1/writeQueue': items['users/user-1/writeQueue']});
        await deliverAllRequests([phone]);
        return selectDraft(phone.store.getState(), 'cook-1');
    }

    test('a queued create whose photo has been uploaded is sent', async () => {
        const photo = buildPhoto();
        mediaClient.addObjects([photo.object_key, photo.thumbnail_key]);

        await sendJobsWithoutDrafts(version1.create);

        expect(await readSubmission()).toMatchObject({photos: [photo], audience_ids: ['public']});
    });

    test('a queued create whose photo is lost keeps its reflection in a draft', async () => {
        const [{write}] = version1.create['users/user-1/writeQueue'].state.jobs;

        expect(await sendJobsWithoutDrafts(version1.create)).toMatchObject({reflection: write.content.reflection});
    });

    test('a queued update is a conflict that holds both versions', async () => {
        await storeVersion1Submission(ORIGINAL_FIELDS);

        const draft = await sendJobsWithoutDrafts(version1.update);

        expect(draft).toMatchObject({...EDITED_FIELDS, conflict: {submission: ORIGINAL_FIELDS}});
    });
});

test.each(['withdrawal', 'deletion'])('a queued %s deletes the submission', async name => {
    await storeVersion1Submission();

    await sendStoredJobs(version1[name]);

    expect(await readSubmission()).toBeUndefined();
});

test.each([
    ['other photos', [buildPhoto({photo_id: 'photo-2'})]],
    ['no photos', []],
])("a queued withdrawal keeps another phone's entry with %s", async (_name, photos) => {
    await storeVersion1Submission({visibility: 'private', photos});

    await sendStoredJobs(version1.withdrawal);

    expect(await readSubmission()).toMatchObject({photos});
});

test('a queued revert restores the words and the audience', async () => {
    await storeVersion1Submission(EDITED_FIELDS);

    await sendStoredJobs(version1.revert);

    expect(await readSubmission()).toMatchObject({...ORIGINAL_FIELDS, audience_ids: ['family']});
});
