import {randomUUID} from 'node:crypto';
import {initializeApp} from 'firebase/app';
import {GoogleAuthProvider, inMemoryPersistence, signInWithCredential} from 'firebase/auth';
import {httpsCallable} from 'firebase/functions';
import {type Firestore} from 'firebase-admin/firestore';
import {type ChallengeFile} from '../../scripts/challenges/readChallengeFiles';
import {type Author} from '../../src/entities/profile';
import {createFirebaseClient, type FirebaseClient} from '../../src/services/firebase';
import {type BackendPorts} from '../backend';
import {connectEmulators, EMULATOR_FIREBASE_OPTIONS} from '../connectEmulators';
import {buildGoogleIdToken, type LoginId, TEST_LOGINS} from '../testLogins/testLogins';
import {type ChallengeId} from './challenges';

export interface SeedContext {
    /** Bypasses the rules. Used only to date documents in the past, which no client can do. */
    adminFirestore: Firestore;
    clients: Record<LoginId, FirebaseClient>;
    challengeFiles: Record<ChallengeId, ChallengeFile>;
}

/** Signs in as the app does. The Auth emulator creates the user if `googleId` is new. */
export async function createSignedInClient(ports: BackendPorts, googleId: string): Promise<FirebaseClient> {
    const client = createFirebaseClient(initializeApp(EMULATOR_FIREBASE_OPTIONS, randomUUID()), inMemoryPersistence);
    connectEmulators(client, ports);
    await signInWithCredential(client.auth, GoogleAuthProvider.credential(buildGoogleIdToken(googleId)));
    return client;
}

/** Without the app's timeout: on a slow machine, a call waits longer than that behind the seed's triggers. */
export async function callSeedFunction<Result>(client: FirebaseClient, name: string, input: object): Promise<Result> {
    return (await httpsCallable<object, Result>(client.functions, name)(input)).data;
}

export function getLoginAuthor(loginId: LoginId): Author {
    return {user_id: loginId, display_name: TEST_LOGINS[loginId].name, avatar_url: null};
}

/** A cook's id is also the id of its submission. */
export function getCookId(loginId: LoginId, challengeId: ChallengeId): string {
    return `${loginId}-${challengeId}`;
}

export async function backdateDocument(
    {adminFirestore}: SeedContext,
    path: string,
    createdAtMs: number,
): Promise<void> {
    await adminFirestore.doc(path).update({created_at: new Date(createdAtMs)});
}
