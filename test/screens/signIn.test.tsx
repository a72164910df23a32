import {launchApp, launchCachedApp} from '../support/app';
import {findText, getScreen, pressBarButton, pressButton} from '../support/screen';

test('a cancelled sign-in shows no message', async () => {
    const app = await launchApp(null);
    app.googleSignIn.requestIdToken.mockResolvedValue(null);

    await pressButton('Continue with Google');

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

test('signing out on a stalled network empties the storage', async () => {
    const app = await launchCachedApp();
    await pressBarButton('Profile tab');
    await pressBarButton('Settings');

    await pressButton('Sign out');

    expect([...app.storage.items.keys()]).toEqual([]);
});
