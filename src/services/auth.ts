import {GoogleAuthProvider, signInWithCredential} from 'firebase/auth';
import {type Dependencies} from './dependencies';
import {applyTimeout} from './timeout';

export interface Identity {
    user_id: string;
    /** Unlike `user_id`, this is the same after the account has been deleted and created again. */
    google_id: string | undefined;
}

/** Resolves to null when the user cancels. */
export async function signInWithGoogle({firebase, googleSignIn}: Dependencies): Promise<Identity | null> {
    const idToken = await googleSignIn.requestIdToken();
    if (idToken === null) {
        return null;
    }
    const {user} = await applyTimeout(signInWithCredential(firebase.auth, GoogleAuthProvider.credential(idToken)));
    return {user_id: user.uid, google_id: user.providerData[0]?.uid};
}
