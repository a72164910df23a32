import {act} from '@testing-library/react-native';
import {writeEnqueued} from '../../src/store/writeQueue/writeQueueSlice';
import {launchApp, launchCachedApp} from '../support/app';
import {buildCompletedCook, buildCook} from '../support/builders';
import {buildCacheActions, cookChallenge} from '../support/cooking';
import {submitInviteCode} from '../support/groupScreens';
import {findText, getScreen, pressBarButton, pressButton} from '../support/screen';
import {openSettings} from '../support/settingsScreens';
import {fillSubmitForm} from '../support/submissions';

test('a cancelled sign-in shows no message', async () => {
    const app = await launchApp(null);
    app.googleSignIn.requestIdToken.mockResolvedValue(null);

    await pressButton('Continue with Google');

    expect(app.googleSignIn.requestIdToken).toHaveBeenCalledTimes(1);
    expect(getScreen().queryByRole('alert')).toBeNull();
});

test('a failed sign-in shows a retry message', async () => {
    const app = await launchApp(null);
    app.googleSignIn.requestIdToken.mockRejectedValue(new Error('service_configuration_fetch_error'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await pressButton('Continue with Google');

    expect(getScreen().getByRole('alert')).toHaveTextContent(/try again/);
});

test('a stored user stays signed in on a stalled network', async () => {
    await launchCachedApp();

    await pressBarButton('Profile tab');

    expect(await findText('Maya')).toBeOnTheScreen();
});

describe('after Firebase Auth drops a user who is cooking', () => {
    beforeEach(async () => {
        const app = await launchCachedApp(buildCacheActions({cooks: [buildCook()]}));
        const [reportUser] = app.firebase.auth.onAuthStateChanged.mock.lastCall;
        act(() => reportUser(null));
    });

    test('the Feed asks for a sign-in, not a connection', async () => {
        await pressBarButton('Feed tab');

        expect(await findText('Sign in again to see these posts.')).toBeOnTheScreen();
    });

    test('deleting the account asks for a sign-in, not a connection', async () => {
        await openSettings();

        await pressButton(/^Delete (my )?account/);

        expect(await findText('Sign in again to delete your account.')).toBeOnTheScreen();
    });

    test('joining a group asks for a sign-in, not a connection', async () => {
        await submitInviteCode('K7QM 4XWD');

        expect(getScreen().getByText('Your sign-in has expired. Sign in again to do this.')).toBeOnTheScreen();
    });
});

test('signing out on a stalled network empties the storage', async () => {
    const app = await launchCachedApp();
    await pressBarButton('Profile tab');
    await pressBarButton('Settings');

    await pressButton('Sign out');

    expect([...app.storage.items.keys()]).toEqual([]);
});

async function listSignOutLosses(app) {
    await openSettings();
    await pressButton('Sign out');
    return app.dialogs.requestConfirmation.mock.lastCall[0].message.match(/(?<=• ).+/g);
}

test("signing out after an unsent Finish and submission names the week's streak, the cook and the submission", async () => {
    const app = await launchCachedApp(buildCacheActions());
    await cookChallenge();
    await fillSubmitForm(app);
    await pressButton('Post');

    expect(await listSignOutLosses(app)).toEqual([
        "This week's streak",
        'Your finished cook of Skillet flatbread',
        "1 post waiting to upload (one that's already on its way may still appear)",
    ]);
});

test('signing out does not name the streak when a sent cook has counted the week', async () => {
    const app = await launchCachedApp([
        ...buildCacheActions({cooks: [buildCompletedCook()]}),
        writeEnqueued({kind: 'cook', cook: buildCompletedCook({id: 'cook-2'})}),
        writeEnqueued({kind: 'followed_tag', tag: 'rice', is_followed: true}),
    ]);

    expect(await listSignOutLosses(app)).toEqual(['Your finished cook of Skillet flatbread', 'Following #rice']);
});
