import {collection, doc, query, where} from 'firebase/firestore';
import {type Profile, profileSchema} from '../entities/profile';
import {type FirebaseClient} from './firebase';
import {type ListSource} from './firestorePages';
import {fetchDocument} from './firestoreRequests';

const FOLLOWER_PAGE_SIZE = 30;

/** Resolves to null when the account has been deleted. */
export function fetchProfile({firestore}: FirebaseClient, userId: string): Promise<Profile | null> {
    return fetchDocument(doc(firestore, `profiles/${userId}`), profileSchema);
}

export function buildTagFollowerList({firestore}: FirebaseClient, tag: string): ListSource<Profile> {
    return {
        documents: query(collection(firestore, 'profiles'), where('followed_tags', 'array-contains', tag)),
        schema: profileSchema,
        sortField: 'sort_name',
        sortDirection: 'asc',
        pageSize: FOLLOWER_PAGE_SIZE,
    };
}
