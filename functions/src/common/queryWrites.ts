import {type DocumentData, type DocumentReference, GrpcStatus, type Query} from 'firebase-admin/firestore';
import {hasStatusCode} from './firestoreErrors';
import {readPages} from './paging';

export async function updateIfExists(reference: DocumentReference, fields: DocumentData): Promise<void> {
    try {
        await reference.update(fields);
    } catch (error) {
        if (!hasStatusCode(error, GrpcStatus.NOT_FOUND)) {
            throw error;
        }
    }
}

/** Sets `fields` on every result of `query`. A result that is deleted during the call stays deleted. */
export async function updateQueryResults(query: Query, fields: DocumentData): Promise<void> {
    for await (const snapshots of readPages(query)) {
        await Promise.all(snapshots.map(({ref}) => updateIfExists(ref, fields)));
    }
}

/** Deletes every result of `query`, but not its subcollections. */
export async function deleteQueryResults(query: Query): Promise<void> {
    for await (const snapshots of readPages(query)) {
        await Promise.all(snapshots.map(snapshot => snapshot.ref.delete()));
    }
}
