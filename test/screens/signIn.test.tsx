import {act} from '@testing-library/react-native';
import {NO_OVERFLOW} from '../../src/entities/presence';
import {signInWithGoogle} from '../../src/services/auth';
import {watchPresence} from '../../src/services/presenceWatcher';
import {writeEnqueued} from '../../src/store/writeQueue/writeQueueSlice';
import {launchApp, launchCachedApp} from '../support/app';
import {buildCompletedCook, buildCook} from '../support/builders';
import {registerCleanup} from '../support/cleanup';
import {installFakeClock} from '../support/clock';
import {buildCacheActions, buildWeeklyChallenge, cookChallenge} from '../support/cooking';
import {submitInviteCode} from '../support/groupScreens';
import {findText, getScreen, pressBarButton, pressButton} from '../support/screen';
import {openSettings} from '../support/settingsScreens';
import {fillSubmitForm} from '../support/submissions';
import {advanceSeconds} from '../support/timerScreens';

jest.mock('../../src/services/auth', () => ({
    signInWithGoogle: jest.fn(jest.requireActual('../../src/services/auth').signInWithGoogle),
}));
jest.mock('../../src/services/presenceWatcher', () => ({watchPresence: jest.fn(() => () => {})}));

function expireSignIn(app) {
    const [reportUser] = app.firebase.auth.onAuthStateChanged.mock.lastCall;
    act(() => reportUser(null));
}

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

describe('a sign-in with a storage that throws', () => {
    let app;

    beforeEach(async () => {
        const consoleWarn = jest.spyOn(console, 'warn').mockImplementation(() => {});
        registerCleanup(() => consoleWarn.mockRestore());
        installFakeClock('2027-01-08T12:00');
        app = await launchCachedApp();
        expireSignIn(app);
        app.storage.isFailing = true;
        signInWithGoogle.mockResolvedValueOnce({user_id: 'user-1', google_id: 'google-1'});
        await pressButton('Continue with Google');
    });

    test('opens the tabs with a notice', () => {
        expect(getScreen().getByText("This phone can't save right now")).toBeOnTheScreen();
    });

    test('outlasts a restart once the storage has recovered', async () => {
        app.storage.isFailing = false;
        await advanceSeconds(10);

        await app.relaunch();

        expect(getScreen().getByText('Start a streak')).toBeOnTheScreen();
    });
});

test("the list of who's cooking asks for a sign-in when that expires while it is open", async () => {
    const app = await launchCachedApp(buildCacheActions({cooks: [buildCook()]}));
    const entry = {user_id: 'jo', display_name: 'Jo', avatar_url: null, step: 0, joined_at: 0, lastBeat: Date.now()};
    act(() => watchPresence.mock.lastCall.at(-1).onData({entries: [entry], overflow: NO_OVERFLOW}));
    await pressButton(/1 cooking now/);

    expireSignIn(app);

    expect(await findText("Sign in again to see who's cooking")).toBeOnTheScreen();
});

describe('after Firebase Auth drops a user who is cooking', () => {
    beforeEach(async () => {
        const actions = buildCacheActions({
            challenges: [buildWeeklyChallenge({}, -1)],
            cooks: [buildCook(), buildCompletedCook({id: 'cook-2'})],
            upcomingWeekDates: [buildWeeklyChallenge().week_date],
        });
        expireSignIn(await launchCachedApp(actions));
    });

    test('a due challenge asks for a sign-in, without Retry', () => {
        expect(getScreen().getByText('Sign in again to see the new challenge')).toBeOnTheScreen();
        expect(getScreen().queryAllByRole('button', {name: 'Retry'}).length).toBe(0);
    });

    test('the end of the history asks for a sign-in, without Retry', async () => {
        await pressBarButton('Profile tab');

        await pressButton(/Cooking history/);

        expect(await findText('Sign in again to see more.')).toBeOnTheScreen();
        expect(getScreen().queryAllByRole('button', {name: 'Retry'}).length).toBe(0);
    });

    test('Cook Mode says that the user is signed out, not offline', async () => {
        await pressButton('Resume cooking');

        expect(getScreen().getByText('Signed out. Timers still work.')).toBeOnTheScreen();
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
