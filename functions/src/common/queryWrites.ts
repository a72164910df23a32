import {type DocumentData, GrpcStatus, type Query, type QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {hasStatusCode} from './firestoreErrors';
import {readPages} from './paging';

async function updateIfExists(snapshot: QueryDocumentSnapshot, fields: DocumentData): Promise<void> {
    try {
        await snapshot.ref.update(fields);
    } catch (error) {
        if (!hasStatusCode(error, GrpcStatus.NOT_FOUND)) {
            throw error;
        }
    }
}

/** Sets `fields` on every result of `query`. A result that is deleted during the call stays deleted. */
export async function updateQueryResults(query: Query, fields: DocumentData): Promise<void> {
    for await (const snapshots of readPages(query)) {
        await Promise.all(snapshots.map(snapshot => updateIfExists(snapshot, fields)));
    }
}

/** Deletes every result of `query`, but not its subcollections. */
export async function deleteQueryResults(query: Query): Promise<void> {
    for await (const snapshots of readPages(query)) {
        await Promise.all(snapshots.map(snapshot => snapshot.ref.delete()));
    }
}
