import {
    collection,
    documentId,
    limit,
    orderBy,
    type Query,
    query,
    startAfter,
    Timestamp,
    where,
} from 'firebase/firestore';
import {type CompletedCook, cookSchema, isCompletedCook} from '../entities/cook';
import {type HistoryEntry} from '../entities/history';
import {type Submission, submissionSchema} from '../entities/submission';
import {type FirebaseClient} from './firebase';
import {fetchCount, fetchDocuments} from './firestoreRequests';
import {fetchSubmission} from './submissionQueries';

export const HISTORY_PAGE_SIZE = 20;

/** More than one submission is read, because a private entry can have no reflection. */
const REFLECTION_SEARCH_LIMIT = 5;

function buildCompletedCooksQuery({firestore}: FirebaseClient, userId: string): Query {
    return query(
        collection(firestore, 'cooks'),
        where('user_id', '==', userId),
        where('status', '==', 'completed'),
        orderBy('completed_at', 'desc'),
        orderBy(documentId(), 'desc'),
    );
}

export function fetchCompletedCookCount(firebase: FirebaseClient, userId: string): Promise<number> {
    return fetchCount(buildCompletedCooksQuery(firebase, userId));
}

/** Fetches the `pageSize` cooks that follow `cursor`, newest first. A null `cursor` starts at the newest. */
export async function fetchCompletedCooks(
    firebase: FirebaseClient,
    userId: string,
    cursor: CompletedCook | null,
    pageSize: number,
): Promise<CompletedCook[]> {
    const pageQuery = query(
        buildCompletedCooksQuery(firebase, userId),
        ...(cursor === null ? [] : [startAfter(Timestamp.fromMillis(cursor.completed_at), cursor.id)]),
        limit(pageSize),
    );
    return (await fetchDocuments(pageQuery, cookSchema)).filter(isCompletedCook);
}

export async function fetchHistoryPage(
    firebase: FirebaseClient,
    userId: string,
    cursor: CompletedCook | null,
): Promise<HistoryEntry[]> {
    const cooks = await fetchCompletedCooks(firebase, userId, cursor, HISTORY_PAGE_SIZE);
    return Promise.all(cooks.map(async cook => ({cook, submission: await fetchSubmission(firebase, cook.id)})));
}

/** Resolves to the user's latest post or private entry on the challenge that has a reflection, or to null. */
export async function fetchLastReflection(
    {firestore}: FirebaseClient,
    userId: string,
    challengeId: string,
): Promise<Submission | null> {
    const submissionsQuery = query(
        collection(firestore, 'submissions'),
        where('user_id', '==', userId),
        where('challenge_id', '==', challengeId),
        orderBy('created_at', 'desc'),
        limit(REFLECTION_SEARCH_LIMIT),
    );
    const submissions = await fetchDocuments(submissionsQuery, submissionSchema);
    return submissions.find(({reflection}) => reflection !== '') ?? null;
}
