import {defineCreateDownloadUrls} from '../../../functions/src/media/createDownloadUrls';
import {invokeCallable} from '../../support/serverContext';
import {setUpSubmissionContext} from '../submissions/submissionContext';

const {firestore, mediaClient, createUser, storeSubmission} = setUpSubmissionContext();
const createDownloadUrls = defineCreateDownloadUrls(firestore, mediaClient);
const PHOTO_KEY = 'users/user-1/cook-1/photo-1.jpg';
const THUMBNAIL_KEY = 'users/user-1/cook-1/photo-1.thumbnail.jpg';

async function getSignedKeys(userId, object_keys = [PHOTO_KEY, THUMBNAIL_KEY]) {
    const {urls_by_key} = await invokeCallable(createDownloadUrls, userId, {object_keys});
    return Object.keys(urls_by_key);
}

beforeEach(() => createUser('member', {account: {group_ids: ['family']}}));

test.each([
    ['a public post for any user', {}, 'user-2'],
    ['a group post for a member', {group_ids: ['family']}, 'member'],
    ['a private entry for its author', {visibility: 'private'}, 'user-1'],
])('createDownloadUrls signs the keys of %s', async (_, overrides, userId) => {
    await storeSubmission(overrides);

    expect(await getSignedKeys(userId)).toEqual([PHOTO_KEY, THUMBNAIL_KEY]);
});

test.each([
    ['a group post for an outsider', {group_ids: ['family']}, 'user-2'],
    ['a group post for a member of another group', {group_ids: ['bakers']}, 'member'],
    ['a private entry for another user', {visibility: 'private'}, 'member'],
    ['a hidden post for a member', {group_ids: ['family'], hidden: true}, 'member'],
])('createDownloadUrls signs no key of %s', async (_, overrides, userId) => {
    await storeSubmission(overrides);

    expect(await getSignedKeys(userId)).toEqual([]);
});

test('createDownloadUrls signs no key of a group submission for a former member', async () => {
    await storeSubmission({group_ids: ['family']});
    await getSignedKeys('member');

    await firestore.doc('accounts/member').update({group_ids: []});

    expect(await getSignedKeys('member')).toEqual([]);
});

test('createDownloadUrls leaves out the keys that no submission lists', async () => {
    const unlistedKeys = [
        'users/user-1/cook-1/photo-2.jpg',
        'users/user-1/cook-2/photo-1.jpg',
        'users/member/cook-1/photo-1.jpg',
    ];
    mediaClient.addObjects(unlistedKeys);
    await storeSubmission();

    expect(await getSignedKeys('user-2', [...unlistedKeys, THUMBNAIL_KEY])).toEqual([THUMBNAIL_KEY]);
});

test('createDownloadUrls reads a submission once for all its keys', async () => {
    await storeSubmission();
    const getAll = jest.spyOn(firestore, 'getAll');

    await getSignedKeys('user-2');

    expect(getAll.mock.calls.flat().map(reference => reference.path)).toEqual([
        'accounts/user-2',
        'submissions/cook-1',
    ]);
});

test('createDownloadUrls accepts an empty batch', async () => {
    expect(await getSignedKeys('user-2', [])).toEqual([]);
});

test('createDownloadUrls refuses a caller who is signed out', async () => {
    await expect(getSignedKeys(null)).rejects.toMatchObject({code: 'unauthenticated'});
});
