import {waitFor} from '@testing-library/react-native';
import {buildGoogleIdToken} from '../../dev/testLogins/testLogins';
import {loadStoredState} from '../../src/store/persistence';
import {launchApp} from '../support/app';
import {assertDocument, assertStoredState} from '../support/assertions';
import {createUser, readDocument, replaceChallenges, writeDocuments} from '../support/backend';
import {buildWeeklyChallenge, moveToLastStep, startCooking} from '../support/cooking';
import {findText, pressBarButton, pressButton, typeText} from '../support/screen';

async function submitName(name) {
    await launchApp(null);
    await pressButton('Continue with Google');
    await typeText('Your name', name);
    await pressButton("Let's cook");
}

async function selectImperialUnits() {
    await pressBarButton('Profile tab');
    await pressBarButton('Settings');
    await pressButton('Imperial', 'radio');
}

async function readUnits(user) {
    return (await readDocument(`profiles/${user.id}`)).units;
}

test('the first sign-in accepts the name 李明 and opens the tabs', async () => {
    await submitName('李明');

    await pressBarButton('Profile tab');

    expect(await findText('李明')).toBeOnTheScreen();
});

test('the first sign-in refuses a name of only spaces at its field', async () => {
    await submitName('   ');

    expect(await findText('Your name needs 2–30 characters')).toBeOnTheScreen();
});

test('a write queued before Firebase Auth dropped the user is sent after the next sign-in', async () => {
    const user = await createUser();
    const app = await launchApp(user);
    await pressBarButton('This Week tab');
    app.networkMonitor.setMode('offline');
    await selectImperialUnits();
    await app.firebase.auth.signOut();
    app.networkMonitor.setMode('online');
    app.googleSignIn.requestIdToken.mockResolvedValue(buildGoogleIdToken(user.googleId));

    await pressButton('Continue with Google');

    await waitFor(async () => expect(await readUnits(user)).toBe('imperial'));
});

describe('after a launch at which Firebase Auth has no user, with a timer running', () => {
    let app;
    let user;

    beforeEach(async () => {
        await replaceChallenges([buildWeeklyChallenge()]);
        user = await createUser();
        const firstApp = await launchApp(user);
        await startCooking();
        await pressButton('Start timer: Knead');
        await firstApp.kill();
        app = await launchApp(null, firstApp);
        await pressButton('Resume cooking');
        await findText('Sign in again to sync');
    });

    test('+1 min extends the timer', async () => {
        const [{ends_at_ms}] = loadStoredState(app.storage, user.id).timers;

        await pressButton('+1 min on Knead timer');

        await assertStoredState(app, user, {timers: [{ends_at_ms: ends_at_ms + 60_000}]});
    });

    test('a Finish counts once the user has signed in again', async () => {
        await moveToLastStep();
        await pressButton('Finish');
        app.googleSignIn.requestIdToken.mockResolvedValue(buildGoogleIdToken(user.googleId));

        await pressButton('Sign in');

        await assertDocument(`profiles/${user.id}`, {current_streak: 1});
    });

    test('a sign-in with another account is undone', async () => {
        await pressButton('Sign in');

        await waitFor(() =>
            expect(app.dialogs.showMessage.mock.lastCall?.[0].title).toBe("That's a different account"),
        );
        expect(app.firebase.auth.currentUser).toBeNull();
    });
});

test('Retry sends a write that the server refused', async () => {
    const user = await createUser();
    await launchApp(user);
    await pressBarButton('This Week tab');
    // The rules refuse any update that leaves the profile invalid.
    await writeDocuments({[`profiles/${user.id}`]: {display_name: 'M'}});
    await selectImperialUnits();
    await findText("Your profile changes weren't saved");
    await writeDocuments({[`profiles/${user.id}`]: {display_name: 'Maya'}});

    await pressButton('Retry');

    await waitFor(async () => expect(await readUnits(user)).toBe('imperial'));
});
