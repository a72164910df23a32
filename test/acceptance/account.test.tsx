import {buildGoogleIdToken} from '../../dev/testLogins/testLogins';
import {deleteAccount} from '../../src/services/users';
import {launchApp} from '../support/app';
import {assertCollection} from '../support/assertions';
import {createUser, readCollection} from '../support/backend';
import {cookChallenge, startCooking} from '../support/cooking';
import {resetSharedContent} from '../support/resetSharedContent';
import {findText, pressBarButton, pressButton, typeText} from '../support/screen';
import {openSettings} from '../support/settingsScreens';
import {fillSubmitForm, writeSubmission} from '../support/submissions';

beforeEach(resetSharedContent);

describe('after a user with a timer and an unsent submission signs out, and another signs in', () => {
    let app;
    let firstUser;

    beforeEach(async () => {
        firstUser = await createUser();
        app = await launchApp(firstUser);
        await cookChallenge();
        app.networkMonitor.setMode('offline');
        await fillSubmitForm(app);
        await pressButton('Save without posting');
        await startCooking();
        await pressButton('Start timer: Knead');
        await pressBarButton('Back');
        await pressBarButton('Back');
        await openSettings();
        await pressButton('Sign out');

        app.networkMonitor.setMode('online');
        app.googleSignIn.requestIdToken.mockResolvedValue(buildGoogleIdToken((await createUser()).googleId));
        await pressButton('Continue with Google');
        await findText('Start cooking');
    });

    test("the phone holds none of the first user's state, files or notifications", async () => {
        const contents = [
            [...app.storage.items],
            [...app.fileStore.files.keys()],
            await app.pushService.listNotifications(),
        ];

        expect(JSON.stringify(contents)).not.toContain(firstUser.id);
    });

    test('the unsent submission is not sent', async () => {
        await pressBarButton('Feed tab');
        await findText('No dishes yet');

        expect(await readCollection('submissions')).toEqual([]);
    });

    test('the sign-out has warned of the unsent submission', () => {
        expect(app.dialogs.requestConfirmation).toHaveBeenLastCalledWith(
            expect.objectContaining({message: expect.stringContaining('1 post waiting to upload')}),
        );
    });
});

test("a new name reaches the user's earlier submissions", async () => {
    const user = await createUser();
    await writeSubmission(user);
    await launchApp(user);
    await openSettings();
    await pressButton(/Change your name/);

    await typeText('Your name', 'Maya Lin');
    await pressButton('Save');

    await assertCollection('submissions', [{display_name: 'Maya Lin'}]);
});

test('signing in after "Delete my account" starts a new account', async () => {
    const user = await createUser();
    const app = await launchApp(user);
    await openSettings();
    await pressButton('Delete account');
    await pressButton('Delete my account');

    app.googleSignIn.requestIdToken.mockResolvedValue(buildGoogleIdToken(user.googleId));
    await pressButton('Continue with Google');

    expect(await findText("Let's cook")).toBeOnTheScreen();
});

test('signing in again erases the state of an account that another phone deleted', async () => {
    const user = await createUser();
    const app = await launchApp(null);
    app.googleSignIn.requestIdToken.mockResolvedValue(buildGoogleIdToken(user.googleId));
    await pressButton('Continue with Google');
    await findText('Start cooking');
    await app.firebase.auth.signOut();
    await deleteAccount(user.firebase);

    await pressButton('Continue with Google');

    await findText("Let's cook");
    expect([...app.storage.items].join()).not.toContain(user.id);
});
