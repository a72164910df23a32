import {collection, doc, documentId, limit, orderBy, query, startAfter, where} from 'firebase/firestore';
import {type Profile, profileSchema} from '../entities/profile';
import {type FirebaseClient} from './firebase';
import {fetchDocument, fetchDocuments} from './firestoreRequests';

export const FOLLOWER_PAGE_SIZE = 30;

/** Resolves to null when the account has been deleted. */
export function fetchProfile({firestore}: FirebaseClient, userId: string): Promise<Profile | null> {
    return fetchDocument(doc(firestore, `profiles/${userId}`), profileSchema);
}

/** Fetches the page of people who follow `tag` that comes after `cursor`, by name. */
export function fetchTagFollowers(
    {firestore}: FirebaseClient,
    tag: string,
    cursor: Profile | null,
): Promise<Profile[]> {
    const profilesQuery = query(
        collection(firestore, 'profiles'),
        where('followed_tags', 'array-contains', tag),
        orderBy('display_name'),
        orderBy(documentId()),
        ...(cursor === null ? [] : [startAfter(cursor.display_name, cursor.id)]),
        limit(FOLLOWER_PAGE_SIZE),
    );
    return fetchDocuments(profilesQuery, profileSchema);
}
