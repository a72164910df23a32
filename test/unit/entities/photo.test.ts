import fc from 'fast-check';
import {
    getDownloadSigningTimeMs,
    getPhotoKey,
    getThumbnailKey,
    getUserKeyPrefix,
    parseObjectKey,
    photoListSchema,
} from '../../../src/entities/photo';
import {buildPhoto} from '../../support/submissionBuilders';

const idArbitrary = fc.stringMatching(/^[A-Za-z0-9][\w-]{0,40}$/);
const locationArbitrary = fc.record({user_id: idArbitrary, cook_id: idArbitrary, photo_id: idArbitrary});

test('parseObjectKey returns the location of every photo key and thumbnail key', () => {
    fc.assert(
        fc.property(locationArbitrary, location => {
            const photoKey = getPhotoKey(location);

            expect([photoKey, getThumbnailKey(photoKey)].map(parseObjectKey)).toEqual([location, location]);
        }),
    );
});

test.each([
    '',
    'users/user-1/../photo-1.jpg',
    'users/user-1/%2e%2e/photo-1.jpg',
    'users/user-1/cook-1/extra/photo-1.jpg',
    'users/user-1/cook-1/photo-1.png',
    'users/user-1/cook-1/photo?acl.jpg',
    'users/user-1/cook-1/photo-1.jpg\n',
    'challenges/flatbread.jpg',
])('parseObjectKey returns null for %j', objectKey => {
    expect(parseObjectKey(objectKey)).toBeNull();
});

test.each([
    ['user-1', true],
    ['user-10', false],
])('getUserKeyPrefix of user-1 matches a key of %s: %s', (user_id, expected) => {
    expect(buildPhoto({user_id}).object_key.startsWith(getUserKeyPrefix('user-1'))).toBe(expected);
});

test.each([
    ['a width of 2049 px', [buildPhoto({width: 2049})]],
    ["another photo's thumbnail", [buildPhoto({thumbnail_key: 'users/user-2/cook-2/photo-1.thumbnail.jpg'})]],
    ['the same photo twice', [buildPhoto(), buildPhoto()]],
])('photoListSchema refuses %s', (_, photos) => {
    expect(photoListSchema.safeParse(photos).success).toBe(false);
});

test.each(['2027-01-09T00:00:00Z', '2027-01-09T23:59:59Z'])('getDownloadSigningTimeMs floors %s to the day', time => {
    expect(getDownloadSigningTimeMs(Date.parse(time))).toBe(Date.UTC(2027, 0, 9));
});
