import {collection, doc, limit, orderBy, type Query, query, where} from 'firebase/firestore';
import {type CompletedCook, type Cook, cookSchema, isCompletedCook} from '../entities/cook';
import {compareCompletedCooks} from '../entities/history';
import {type Cursor, type Page} from '../entities/paging';
import {type Submission, submissionSchema} from '../entities/submission';
import {type Unsubscribe} from '../platform/subscription';
import {type FirebaseClient} from './firebase';
import {type Observer, watchDocuments} from './firestoreListeners';
import {fetchPage, type ListSource} from './firestorePages';
import {fetchCount, fetchDocument, fetchDocuments} from './firestoreRequests';

const HISTORY_PAGE_SIZE = 20;

/** More than one is read, because a private entry can have no reflection, and an older cook can be saved later. */
const OWN_SUBMISSION_LIMIT = 5;

function buildCookList({firestore}: FirebaseClient, userId: string): ListSource<Cook> {
    return {
        documents: query(
            collection(firestore, 'cooks'),
            where('user_id', '==', userId),
            where('status', '==', 'completed'),
        ),
        schema: cookSchema,
        sortField: 'completed_at',
        sortDirection: 'desc',
        pageSize: HISTORY_PAGE_SIZE,
    };
}

export function fetchCompletedCookCount(firebase: FirebaseClient, userId: string): Promise<number> {
    return fetchCount(buildCookList(firebase, userId).documents);
}

/** Fetches the `pageSize` cooks that follow `cursor`, newest first. A null `cursor` starts at the newest. */
export async function fetchCompletedCooks(
    firebase: FirebaseClient,
    userId: string,
    cursor: Cursor | null,
    pageSize: number = HISTORY_PAGE_SIZE,
): Promise<Page<CompletedCook>> {
    const page = await fetchPage({...buildCookList(firebase, userId), pageSize}, cursor);
    return {...page, items: page.items.filter(isCompletedCook)};
}

function buildOwnSubmissionsQuery({firestore}: FirebaseClient, userId: string, challengeId: string): Query {
    return query(
        collection(firestore, 'submissions'),
        where('user_id', '==', userId),
        where('challenge_id', '==', challengeId),
        orderBy('created_at', 'desc'),
        limit(OWN_SUBMISSION_LIMIT),
    );
}

/** Fetches the user's latest submissions on the challenge, shared or private. */
export function fetchOwnSubmissions(
    firebase: FirebaseClient,
    userId: string,
    challengeId: string,
): Promise<Submission[]> {
    return fetchDocuments(buildOwnSubmissionsQuery(firebase, userId, challengeId), submissionSchema);
}

/** Reports a submission that is created later too, whereas the rules end a listener on a missing document. */
export function watchOwnSubmissions(
    firebase: FirebaseClient,
    userId: string,
    challengeId: string,
    observer: Observer<Submission[]>,
): Unsubscribe {
    return watchDocuments(buildOwnSubmissionsQuery(firebase, userId, challengeId), submissionSchema, observer);
}

/** Resolves to whichever of `cookIds` was completed last. One that is among `knownCooks` is not fetched. */
export async function fetchLatestCook(
    {firestore}: FirebaseClient,
    cookIds: string[],
    knownCooks: CompletedCook[],
): Promise<CompletedCook | undefined> {
    const cooks = await Promise.all(
        cookIds.map(
            cookId =>
                knownCooks.find(({id}) => id === cookId) ??
                fetchDocument(doc(firestore, `cooks/${cookId}`), cookSchema),
        ),
    );
    return cooks
        .filter(cook => cook !== null)
        .filter(isCompletedCook)
        .sort(compareCompletedCooks)[0];
}
