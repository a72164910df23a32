import {
    type DocumentData,
    type DocumentReference,
    type DocumentSnapshot,
    GrpcStatus,
    type Query,
} from 'firebase-admin/firestore';
import {readPages} from './paging';

export function hasStatusCode(error: unknown, statusCode: GrpcStatus): boolean {
    return typeof error === 'object' && error !== null && 'code' in error && error.code === statusCode;
}

export async function updateIfExists(reference: DocumentReference, fields: DocumentData): Promise<void> {
    try {
        await reference.update(fields);
    } catch (error) {
        if (!hasStatusCode(error, GrpcStatus.NOT_FOUND)) {
            throw error;
        }
    }
}

/** Resolves to false if the document has been written or deleted since `snapshot` was read. */
export async function updateIfUnchanged(snapshot: DocumentSnapshot, fields: DocumentData): Promise<boolean> {
    try {
        await snapshot.ref.update(fields, {lastUpdateTime: snapshot.updateTime});
        return true;
    } catch (error) {
        if (hasStatusCode(error, GrpcStatus.FAILED_PRECONDITION) || hasStatusCode(error, GrpcStatus.NOT_FOUND)) {
            return false;
        }
        throw error;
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
