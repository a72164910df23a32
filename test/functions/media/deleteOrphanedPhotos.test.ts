import {logger} from 'firebase-functions';
import {defineCreateUploadUrl} from '../../../functions/src/media/createUploadUrl';
import {defineDeleteMediaObject} from '../../../functions/src/media/deleteMediaObject';
import {defineDeleteOrphanedPhotos} from '../../../functions/src/media/deleteOrphanedPhotos';
import {deleteRecordedObject} from '../../../functions/src/media/deleteUnlistedObjects';
import {getRecordReference} from '../../../functions/src/media/unlistedRecords';
import {getObjectKeys} from '../../../src/entities/photo';
import {DAY_MS} from '../../../src/entities/time';
import {invokeCallable} from '../../support/serverContext';
import {buildPhoto} from '../../support/submissionBuilders';
import {setUpSubmissionContext} from '../submissions/submissionContext';

jest.mock('firebase-functions', () => ({logger: {error: jest.fn()}}));

const {firestore, mediaClient, createDraftClient, storeSubmission} = setUpSubmissionContext();
const phone = createDraftClient('draft-1');
const OBJECT_KEYS = getObjectKeys([buildPhoto()]);
const [PHOTO_KEY] = OBJECT_KEYS;

async function uploadObjects(objectKeys) {
    for (const object_key of objectKeys) {
        await invokeCallable(defineCreateUploadUrl(firestore, mediaClient), 'user-1', {object_key, content_length: 1});
    }
    mediaClient.addObjects(objectKeys);
}

function runSchedule(elapsedDays) {
    const scheduleTime = new Date(Date.now() + elapsedDays * DAY_MS).toISOString();
    return defineDeleteOrphanedPhotos(firestore, mediaClient).run({scheduleTime});
}

async function countRecords() {
    return (await firestore.collectionGroup('unlisted_objects').get()).size;
}

test('deleteOrphanedPhotos keeps an object that the database does not know', async () => {
    mediaClient.addObjects(OBJECT_KEYS);

    await runSchedule(365);

    expect(mediaClient.getObjectKeys()).toEqual(OBJECT_KEYS);
});

test('deleteOrphanedPhotos deletes expired uploads and their records, on every page', async () => {
    await uploadObjects(Array.from({length: 21}, (_, index) => `users/user-1/cook-1/photo-${index}.jpg`));

    await runSchedule(31);

    expect(mediaClient.getObjectKeys()).toEqual([]);
    expect(await countRecords()).toBe(0);
});

describe('an upload', () => {
    beforeEach(() => uploadObjects([PHOTO_KEY]));

    test('is kept for 29 days', async () => {
        await runSchedule(29);

        expect(await mediaClient.hasObject(PHOTO_KEY)).toBe(true);
    });

    test('has no record once a submission lists it', async () => {
        await phone.createSubmission();

        expect(await countRecords()).toBe(0);
    });

    test('is kept if a submission lists it although its record remains', async () => {
        await storeSubmission();

        await runSchedule(31);

        expect(await countRecords()).toBe(0);
        expect(await mediaClient.hasObject(PHOTO_KEY)).toBe(true);
    });

    test('is kept if it is repeated after the schedule has read its record', async () => {
        const recordSnapshot = await getRecordReference(firestore, PHOTO_KEY).get();
        await uploadObjects([PHOTO_KEY]);

        await deleteRecordedObject(firestore, mediaClient, recordSnapshot);

        expect(await mediaClient.hasObject(PHOTO_KEY)).toBe(true);
    });

    test.each([
        ['listed', () => phone.createSubmission(), {details: {reason: 'missing_photos', object_keys: [PHOTO_KEY]}}],
        ['repeated', () => uploadObjects([PHOTO_KEY]), {code: 'unavailable'}],
    ])('cannot be %s while it is being deleted', async (_, sendRequest, expectedError) => {
        let outcome;
        jest.spyOn(mediaClient, 'deleteObject').mockImplementationOnce(async () => {
            outcome = await sendRequest().catch(error => error);
        });

        await runSchedule(31);

        expect(outcome).toMatchObject(expectedError);
    });

    test('can be repeated and posted after it was deleted', async () => {
        await runSchedule(31);
        expect(await mediaClient.hasObject(PHOTO_KEY)).toBe(false);

        await uploadObjects(OBJECT_KEYS);

        expect(await phone.createSubmission()).toMatchObject({photos: [buildPhoto()]});
    });

    test('is deleted if it ends after deleteMediaObject', async () => {
        await invokeCallable(defineDeleteMediaObject(firestore, mediaClient), 'user-1', {object_key: PHOTO_KEY});
        mediaClient.addObjects([PHOTO_KEY]);

        await runSchedule(1);

        expect(mediaClient.getObjectKeys()).toEqual([]);
    });

    test('fails the schedule and is logged when its deletion fails', async () => {
        const error = new Error('The bucket does not exist');
        jest.spyOn(mediaClient, 'deleteObject').mockRejectedValueOnce(error);

        await expect(runSchedule(31)).rejects.toThrow('Deleting failed for 1 of the unlisted objects');
        expect(logger.error).toHaveBeenCalledWith(`Deleting object_key ${PHOTO_KEY} failed`, error);
    });
});

describe('a photo that an edit has replaced', () => {
    const newPhotos = [buildPhoto({photo_id: 'photo-2'})];

    beforeEach(async () => {
        await storeSubmission({visibility: 'private'});
        await phone.updateSubmission({photos: newPhotos});
    });

    test('is deleted after 30 days', async () => {
        await runSchedule(31);

        expect(mediaClient.getObjectKeys()).toEqual(getObjectKeys(newPhotos));
    });

    test('is kept in place of the new one when the edit is discarded', async () => {
        await runSchedule(29);
        await phone.discardDraft();

        await runSchedule(31);

        expect(mediaClient.getObjectKeys()).toEqual(OBJECT_KEYS);
    });

    test('is not listed again once it has been deleted', async () => {
        await runSchedule(31);

        expect((await phone.discardDraft()).submission.photos).toEqual([]);
    });
});

test('deleteOrphanedPhotos deletes what deleteSubmission failed to delete, once the lease has ended', async () => {
    await storeSubmission();
    jest.spyOn(mediaClient, 'deleteObject').mockRejectedValueOnce(new Error('Status 503'));
    await phone.deleteSubmission();
    for (const objectKey of OBJECT_KEYS) {
        await getRecordReference(firestore, objectKey).update({deleting_until: new Date(0)});
    }

    await runSchedule(1);

    expect(mediaClient.getObjectKeys()).toEqual([]);
});
