import {defineCreateUploadUrl} from '../../../functions/src/media/createUploadUrl';
import {defineDeleteMediaObject} from '../../../functions/src/media/deleteMediaObject';
import {invokeCallable} from '../../support/serverContext';
import {setUpSubmissionContext} from '../submissions/submissionContext';

const {firestore, mediaClient, storeSubmission} = setUpSubmissionContext();
const createUploadUrl = defineCreateUploadUrl(firestore, mediaClient);
const deleteMediaObject = defineDeleteMediaObject(firestore, mediaClient);
const LISTED_KEYS = ['users/user-1/cook-1/photo-1.jpg', 'users/user-1/cook-1/photo-1.thumbnail.jpg'];
const UNLISTED_KEY = 'users/user-1/cook-1/photo-2.jpg';

beforeEach(() => storeSubmission());

test('createUploadUrl signs the key and a length of 5 MB', async () => {
    const result = await invokeCallable(createUploadUrl, 'user-1', {object_key: UNLISTED_KEY, content_length: 5242880});

    expect(result).toEqual({upload_url: 'https://media.test/photos/users/user-1/cook-1/photo-2.jpg?length=5242880'});
});

test.each([
    ['a length over 5 MB', 'user-1', {content_length: 5242881}, {code: 'invalid-argument'}],
    ["another user's cook", 'user-2', {object_key: 'users/user-2/cook-1/a.jpg'}, {code: 'permission-denied'}],
    ['an unknown cook', 'user-1', {object_key: 'users/user-1/cook-2/a.jpg'}, {details: {reason: 'cook_not_completed'}}],
])('createUploadUrl refuses %s', async (_, userId, overrides, expectedError) => {
    const request = {object_key: UNLISTED_KEY, content_length: 1000, ...overrides};

    await expect(invokeCallable(createUploadUrl, userId, request)).rejects.toMatchObject(expectedError);
});

describe.each(Object.entries({createUploadUrl, deleteMediaObject}))('%s', (_name, callable) => {
    test.each([
        ["another user's key", 'users/user-2/cook-1/photo-1.jpg', {code: 'permission-denied'}],
        ['a key with a parent segment', 'users/user-1/../photo-1.jpg', {code: 'invalid-argument'}],
        ['a photo that a post lists', LISTED_KEYS[0], {details: {reason: 'photo_already_posted'}}],
        ['a thumbnail that a post lists', LISTED_KEYS[1], {details: {reason: 'photo_already_posted'}}],
    ])('refuses %s', async (_, object_key, expectedError) => {
        const request = {object_key, content_length: 1000};

        await expect(invokeCallable(callable, 'user-1', request)).rejects.toMatchObject(expectedError);
    });
});

test('deleteMediaObject deletes an upload that no submission lists', async () => {
    mediaClient.addObjects([UNLISTED_KEY]);

    await invokeCallable(deleteMediaObject, 'user-1', {object_key: UNLISTED_KEY});

    expect(mediaClient.getObjectKeys()).toEqual(LISTED_KEYS);
});
