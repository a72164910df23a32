import {waitFor} from '@testing-library/react-native';
import {buildGoogleIdToken} from '../../dev/testLogins/testLogins';
import {launchApp} from '../support/app';
import {createUser, readDocument, writeDocuments} from '../support/backend';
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
