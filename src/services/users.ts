import {arrayRemove, arrayUnion, doc, updateDoc} from 'firebase/firestore';
import {type Account, accountSchema} from '../entities/account';
import {type CreateProfileRequest, type Profile, type ProfileChanges, profileSchema} from '../entities/profile';
import {type Unsubscribe} from '../platform/subscription';
import {callFunction} from './callable';
import {type FirebaseClient} from './firebase';
import {type Observer, watchDocument, watchSyncState} from './firestoreListeners';
import {awaitRequest, fetchDocument} from './firestoreRequests';

export function createProfile(firebase: FirebaseClient, request: CreateProfileRequest): Promise<void> {
    return callFunction(firebase, 'createProfile', request);
}

/** Safe to repeat: a second call completes an interrupted one. */
export function deleteAccount(firebase: FirebaseClient): Promise<void> {
    return callFunction(firebase, 'deleteAccount');
}

export function saveProfile({firestore}: FirebaseClient, userId: string, changes: ProfileChanges): Promise<void> {
    return awaitRequest(firestore, updateDoc(doc(firestore, `profiles/${userId}`), changes));
}

export function saveFollowedTag(
    {firestore}: FirebaseClient,
    userId: string,
    tag: string,
    isFollowed: boolean,
): Promise<void> {
    const followed_tags = isFollowed ? arrayUnion(tag) : arrayRemove(tag);
    return awaitRequest(firestore, updateDoc(doc(firestore, `profiles/${userId}`), {followed_tags}));
}

export function watchProfile(
    {firestore}: FirebaseClient,
    userId: string,
    observer: Observer<Profile | null>,
): Unsubscribe {
    return watchDocument(doc(firestore, `profiles/${userId}`), profileSchema, observer);
}

export function fetchAccount({firestore}: FirebaseClient, userId: string): Promise<Account | null> {
    return fetchDocument(doc(firestore, `accounts/${userId}`), accountSchema);
}

export function watchAccount(
    {firestore}: FirebaseClient,
    userId: string,
    observer: Observer<Account | null>,
): Unsubscribe {
    return watchDocument(doc(firestore, `accounts/${userId}`), accountSchema, observer);
}

/** Shares its Firestore target with `watchAccount`, so it adds no reads. */
export function watchServerReachability(
    {firestore}: FirebaseClient,
    userId: string,
    listener: (isReachable: boolean) => void,
): Unsubscribe {
    return watchSyncState(doc(firestore, `accounts/${userId}`), listener);
}
