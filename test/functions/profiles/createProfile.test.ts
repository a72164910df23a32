import {getAuth} from 'firebase-admin/auth';
import {defineCreateProfile} from '../../../functions/src/profiles/createProfile';
import {invokeCallable, setUpServerContext} from '../../support/serverContext';

const {app, firestore, createUser, readDocument} = setUpServerContext();
const auth = getAuth(app);
const createProfile = defineCreateProfile(firestore, auth);
const request = {display_name: ' Maya  Lin ', units: 'imperial', utc_offset_minutes: 60};

/** Replaces the Auth user, whose own `photoURL` differs from the provider's. */
async function importAuthUser(providerPictureUrl) {
    const providerData = [{providerId: 'google.com', uid: 'google-maya', photoURL: providerPictureUrl}];
    await auth.deleteUsers(['maya']);
    await auth.importUsers([{uid: 'maya', photoURL: 'http://127.0.0.1/edited.jpg', providerData}]);
}

beforeEach(() => importAuthUser('http://127.0.0.1/google.jpg'));

test('createProfile stores the normalized name, its sort name and the units', async () => {
    await invokeCallable(createProfile, 'maya', request);

    expect(await readDocument('profiles/maya')).toMatchObject({
        display_name: 'Maya Lin',
        sort_name: 'maya lin',
        units: 'imperial',
    });
});

test('createProfile refuses a deleted account', async () => {
    await createUser('maya', {account: {deleted_at: Date.now()}});

    await expect(invokeCallable(createProfile, 'maya', request)).rejects.toMatchObject({code: 'permission-denied'});
});

test('createProfile creates an empty account', async () => {
    await invokeCallable(createProfile, 'maya', request);

    expect(await readDocument('accounts/maya')).toEqual({group_ids: [], counted_weeks: [], deleted_at: null});
});

test('createProfile stores the UTC offset and turns every notification on', async () => {
    await invokeCallable(createProfile, 'maya', request);

    expect(await readDocument('notification_prefs/maya')).toEqual({
        saturday_drop: true,
        friday_reminder: true,
        reactions: true,
        comments: true,
        group_posts: true,
        push_token: null,
        utc_offset_minutes: 60,
    });
});

test.each([
    ['http://127.0.0.1/google.jpg', 'http://127.0.0.1/google.jpg'],
    [undefined, null],
])("createProfile ignores an edited photoURL when the provider's picture is %s", async (pictureUrl, avatar_url) => {
    const token = {picture: 'http://127.0.0.1/edited.jpg'};
    await importAuthUser(pictureUrl);

    expect(await createProfile.run({data: request, auth: {uid: 'maya', token}})).toMatchObject({avatar_url});
});

test('createProfile ignores a streak in the request', async () => {
    await invokeCallable(createProfile, 'maya', {...request, current_streak: 9});

    expect(await readDocument('profiles/maya')).toMatchObject({current_streak: 0});
});

test('createProfile returns an existing profile unchanged', async () => {
    await createUser('maya', {profile: {display_name: 'Maya', best_streak: 3}});

    expect(await invokeCallable(createProfile, 'maya', request)).toMatchObject({display_name: 'Maya', best_streak: 3});
});

test('createProfile refuses a signed-out caller', async () => {
    await expect(invokeCallable(createProfile, null, request)).rejects.toMatchObject({code: 'unauthenticated'});
});

test.each([
    ['display_name', '   '],
    ['display_name', 'a'.repeat(31)],
    ['units', 'cups'],
    ['utc_offset_minutes', 900],
])('createProfile refuses %s %j and names the field', async (field, value) => {
    await expect(invokeCallable(createProfile, 'maya', {...request, [field]: value})).rejects.toMatchObject({
        code: 'invalid-argument',
        message: expect.stringContaining(field),
    });
});
