import {authorize} from 'react-native-app-auth';
import {createGoogleSignIn} from '../../../src/platform/native/googleSignIn';

jest.mock('react-native-app-auth', () => ({authorize: jest.fn()}));

const googleSignIn = createGoogleSignIn('client-1');

function buildError(code, message) {
    return Object.assign(new Error(message), {code});
}

test('requestIdToken resolves to the ID token', async () => {
    authorize.mockResolvedValue({idToken: 'token-1'});

    expect(await googleSignIn.requestIdToken()).toBe('token-1');
});

test('requestIdToken asks Google to show the account chooser', async () => {
    authorize.mockResolvedValue({idToken: 'token-1'});

    await googleSignIn.requestIdToken();

    expect(authorize.mock.lastCall[0]).toMatchObject({
        issuer: 'https://accounts.google.com',
        clientId: 'client-1',
        additionalParameters: {prompt: 'select_account'},
    });
});

test.each([
    ['authentication_failed', "The operation couldn't be completed. (org.openid.appauth.general error -3.)"],
    ['authentication_failed', "L'opération n'a pas pu s'achever. (org.openid.appauth.general erreur -3.)"],
    ['authentication_error', 'User cancelled flow'],
    ['authentication_error', 'Data intent is null'],
    ['access_denied', 'access_denied'],
])('requestIdToken resolves to null for the cancel %s: %s', async (code, message) => {
    authorize.mockRejectedValue(buildError(code, message));

    expect(await googleSignIn.requestIdToken()).toBeNull();
});

test.each([
    ['service_configuration_fetch_error', 'Network error'],
    ['authentication_failed', "The operation couldn't be completed. (org.openid.appauth.general error -5.)"],
])('requestIdToken rejects for the failure %s: %s', async (code, message) => {
    authorize.mockRejectedValue(buildError(code, message));

    await expect(googleSignIn.requestIdToken()).rejects.toThrow(message);
});
