import {onAuthStateChanged} from 'firebase/auth';
import {type Router} from '../navigation/router';
import {signInWithGoogle} from '../services/auth';
import {type AppDependencies, type Dependencies} from '../services/dependencies';
import {createMediaStore} from '../services/mediaStore';
import {cancelAccountAlerts} from '../store/notifications/cancelAccountAlerts';
import {type Session, startSession} from './session';

export const SIGNED_IN_USER_KEY = 'signed_in_user_id';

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

    async function signIn(): Promise<void> {
        const userId = await signInWithGoogle(dependencies);
        if (userId !== null && session === null) {
            storage.setItem(SIGNED_IN_USER_KEY, userId);
            session = startSession({...appDependencies, userId}, onChange);
            onChange();
        }
    }

    function signOut(): void {
        const endedSession = session;
        endSession();
        endedSession?.eraseData();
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
