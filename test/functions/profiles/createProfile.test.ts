import {defineCreateProfile} from '../../../functions/src/profiles/createProfile';
import {invokeCallable, setUpServerContext} from '../../support/serverContext';

const {firestore, createUser, readDocument} = setUpServerContext();
const createProfile = defineCreateProfile(firestore);
const request = {display_name: ' Maya  Lin ', units: 'imperial', utc_offset_minutes: 60};

test('createProfile stores the normalized name and the units', async () => {
    await invokeCallable(createProfile, 'maya', request);

    expect(await readDocument('profiles/maya')).toMatchObject({display_name: 'Maya Lin', units: 'imperial'});
});

test('createProfile refuses a deleted account', async () => {
    await createUser('maya', {account: {deleted_at: Date.now()}});

    await expect(invokeCallable(createProfile, 'maya', request)).rejects.toMatchObject({code: 'permission-denied'});
});
