import {GoogleAuthProvider, signInWithCredential} from 'firebase/auth';
import {type Dependencies} from './dependencies';
import {applyTimeout} from './timeout';

/** Resolves to the user id, or to null when the user cancels. */
export async function signInWithGoogle({firebase, googleSignIn}: Dependencies): Promise<string | null> {
    const idToken = await googleSignIn.requestIdToken();
    if (idToken === null) {
        return null;
    }
    const {user} = await applyTimeout(signInWithCredential(firebase.auth, GoogleAuthProvider.credential(idToken)));
    return user.uid;
}
