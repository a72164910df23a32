import {onAuthStateChanged} from 'firebase/auth';
import {type Router} from '../navigation/router';
import {type MessageDialog} from '../platform/dialogs';
import {type Identity, signInWithGoogle} from '../services/auth';
import {type AppDependencies, type Dependencies} from '../services/dependencies';
import {createMediaStore} from '../services/mediaStore';
import {connectionChanged, selectIsAuthenticated} from '../store/connection/connectionSlice';
import {selectActiveCooks} from '../store/cooks/cooksSlice';
import {cancelAccountAlerts} from '../store/notifications/cancelAccountAlerts';
import {type RootState} from '../store/rootReducer';
import {selectTimers} from '../store/timers/timersSlice';
import {selectHasProfile} from '../store/user/userSlice';
import {eraseUserData, type Session, startSession} from './session';

export const SIGNED_IN_USER_KEY = 'signed_in_user_id';
/** The `Identity` whose data the phone holds. It outlasts a session that Firebase Auth ends. */
const LAST_IDENTITY_KEY = 'last_identity';

const OTHER_ACCOUNT_MESSAGE: MessageDialog = {
    title: "That's a different account",
    message: "Choose the account you've been cooking with. To switch accounts, sign out in Settings first.",
};

interface SessionManager {
    appDependencies: AppDependencies;
    getSession(): Session | null;
    dispose(): void;
}

function selectIsCooking(state: RootState): boolean {
    return selectHasProfile(state) && (selectActiveCooks(state).length > 0 || selectTimers(state).length > 0);
}

/**
 * Resumes the stored user's session synchronously, because Firebase Auth takes up to a minute to report its user on a
 * stalled network. Calls `onChange` after a sign-in, a sign-out, and each change of `selectRootName`.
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
            stopSession();
            eraseUserData({...appDependencies, userId: lastIdentity.user_id});
        }
    }

    async function signIn(): Promise<void> {
        const identity = await signInWithGoogle(dependencies);
        if (identity === null) {
            return;
        }
        eraseDeletedAccount(identity);
        if (session === null) {
            const signInItems = {[LAST_IDENTITY_KEY]: JSON.stringify(identity), [SIGNED_IN_USER_KEY]: identity.user_id};
            session = startSession({...appDependencies, userId: identity.user_id, signInItems}, onChange);
            onChange();
        } else if (session.userId === identity.user_id) {
            session.store.dispatch(connectionChanged({isAuthenticated: true}));
        } else {
            await firebase.auth.signOut();
            dependencies.dialogs.showMessage(OTHER_ACCOUNT_MESSAGE);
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

    function stopSession(): void {
        session?.stop();
        session = null;
    }

    function endSession(): void {
        stopSession();
        storage.removeItem(SIGNED_IN_USER_KEY);
        onChange();
    }

    // Firebase Auth drops a deleted user, but also any user after a 503 at launch, so this erases nothing.
    const unsubscribeFromAuth = onAuthStateChanged(firebase.auth, user => {
        if (session === null || session.userId === user?.uid || !selectIsAuthenticated(session.store.getState())) {
            return;
        }
        if (selectIsCooking(session.store.getState())) {
            session.store.dispatch(connectionChanged({isAuthenticated: false}));
        } else {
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
