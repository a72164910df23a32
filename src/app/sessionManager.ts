import {onAuthStateChanged} from 'firebase/auth';
import {type Router} from '../navigation/router';
import {type Identity, signInWithGoogle} from '../services/auth';
import {type AppDependencies, type Dependencies} from '../services/dependencies';
import {createMediaStore} from '../services/mediaStore';
import {cancelAccountAlerts} from '../store/notifications/cancelAccountAlerts';
import {eraseUserData, type Session, startSession} from './session';

export const SIGNED_IN_USER_KEY = 'signed_in_user_id';
/** The `Identity` whose data the phone holds. It outlasts a session that Firebase Auth ends. */
const LAST_IDENTITY_KEY = 'last_identity';

export interface SessionManager {
    appDependencies: AppDependencies;
    getSession(): Session | null;
    dispose(): void;
}

/**
 * Resumes the stored user's session synchronously, because Firebase Auth takes up to a minute to report its user on a
 * stalled network. Calls `onChange` after a sign-in, a sign-out, and the arrival of the user's profile.
 */
export function createSessionManager(dependencies: Dependencies, router: Router, onChange: () => void): SessionManager {
    const {firebase, storage} = dependencies;
    const mediaStore = createMediaStore(firebase, dependencies.fileStore);
    const appDependencies: AppDependencies = {...dependencies, mediaStore, router, signIn, signOut};
    const storedUserId = storage.getItem(SIGNED_IN_USER_KEY);
    let session = storedUserId === null ? null : startSession({...appDependencies, userId: storedUserId}, onChange);

    /** A new user id for the same Google account means that the earlier account was deleted from another phone. */
    function eraseDeletedAccount({google_id, user_id}: Identity): void {
        const lastIdentity: Identity | null = JSON.parse(storage.getItem(LAST_IDENTITY_KEY) ?? 'null');
        if (lastIdentity !== null && lastIdentity.google_id === google_id && lastIdentity.user_id !== user_id) {
            eraseUserData({...appDependencies, userId: lastIdentity.user_id});
        }
    }

    async function signIn(): Promise<void> {
        const identity = await signInWithGoogle(dependencies);
        if (identity !== null && session === null) {
            eraseDeletedAccount(identity);
            storage.setItem(LAST_IDENTITY_KEY, JSON.stringify(identity));
            storage.setItem(SIGNED_IN_USER_KEY, identity.user_id);
            session = startSession({...appDependencies, userId: identity.user_id}, onChange);
            onChange();
        }
    }

    function signOut(): void {
        const userId = session?.userId;
        endSession();
        if (userId !== undefined) {
            eraseUserData({...appDependencies, userId});
        }
        storage.removeItem(LAST_IDENTITY_KEY);
        dependencies.pushService.unregister();
        firebase.auth.signOut();
    }

    function endSession(): void {
        session?.stop();
        session = null;
        storage.removeItem(SIGNED_IN_USER_KEY);
        onChange();
    }

    // Firebase Auth also drops its user after a 503 at launch, so this keeps the user's write queue and timers.
    const unsubscribeFromAuth = onAuthStateChanged(firebase.auth, user => {
        if (session !== null && session.userId !== user?.uid) {
            endSession();
            cancelAccountAlerts(dependencies.pushService);
        }
    });

    return {
        appDependencies,
        getSession: () => session,
        dispose() {
            unsubscribeFromAuth();
            session?.stop();
        },
    };
}
