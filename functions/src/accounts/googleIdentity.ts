import {createHash} from 'node:crypto';
import {type Auth, FirebaseAuthError, type UserInfo} from 'firebase-admin/auth';
import {type DocumentReference, type Firestore} from 'firebase-admin/firestore';

export function isMissingUserError(error: unknown): boolean {
    return error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
}

/** Resolves to null when the Auth user of `userId` is deleted or has no Google account. */
export async function readGoogleIdentity(auth: Auth, userId: string): Promise<UserInfo | null> {
    try {
        const {providerData} = await auth.getUser(userId);
        return providerData.find(({providerId}) => providerId === 'google.com') ?? null;
    } catch (error) {
        if (isMissingUserError(error)) {
            return null;
        }
        throw error;
    }
}

/** The marker has no fields. It exists from a suspension until its end, whether or not the account is deleted. */
export function getSuspensionMarkerReference(firestore: Firestore, identity: UserInfo): DocumentReference {
    return firestore.doc(`suspended_identities/${createHash('sha256').update(identity.uid).digest('hex')}`);
}
