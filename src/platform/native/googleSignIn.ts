import {authorize} from 'react-native-app-auth';
import {type GoogleSignIn} from '../googleSignIn';

/** The scheme is registered in android/app/build.gradle and in Info.plist. */
const REDIRECT_URL = 'app.sauteday:/oauth2redirect';

/**
 * The library has no error code for a cancel, only these messages. iOS localizes its sentence, but not the error
 * domain or the number -3 (`OIDErrorCodeUserCanceledAuthorizationFlow`).
 */
const CANCEL_MESSAGE_PATTERN = /org\.openid\.appauth\.general\D*-3\b|User cancelled flow|Data intent is null/;

function isCancelError(error: unknown): boolean {
    if (!(error instanceof Error)) {
        return false;
    }
    // `access_denied` is the Cancel button of Google's own consent page.
    return CANCEL_MESSAGE_PATTERN.test(error.message) || ('code' in error && error.code === 'access_denied');
}

export function createGoogleSignIn(clientId: string): GoogleSignIn {
    return {
        async requestIdToken() {
            try {
                const {idToken} = await authorize({
                    issuer: 'https://accounts.google.com',
                    clientId,
                    redirectUrl: REDIRECT_URL,
                    scopes: ['openid', 'profile', 'email'],
                    additionalParameters: {prompt: 'select_account'},
                });
                return idToken;
            } catch (error) {
                if (isCancelError(error)) {
                    return null;
                }
                throw error;
            }
        },
    };
}
