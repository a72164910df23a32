import {
    and,
    collection,
    doc,
    documentId,
    endAt,
    limit,
    or,
    orderBy,
    type Query,
    query,
    type QueryFilterConstraint,
    startAfter,
    Timestamp,
    where,
} from 'firebase/firestore';
import {getReaderAudienceIds, type Reader} from '../entities/audience';
import {buildPage, type FeedEntry, type FeedFilter, type FeedPage, SUBMISSION_PAGE_SIZE} from '../entities/feed';
import {type Submission, submissionSchema, TAG_FIELD_NAMES} from '../entities/submission';
import {type Unsubscribe} from '../platform/subscription';
import {toRequestError} from './errors';
import {type FirebaseClient} from './firebase';
import {type Observer, watchDocument, watchDocuments} from './firestoreListeners';
import {fetchDocument, fetchDocuments} from './firestoreRequests';

/** Firestore expands a query to at most 30 disjunctions, and a tag filter has one for each tag field and audience. */
const MAX_AUDIENCE_COUNT_WITH_TAG = 5;

export interface FeedQuery extends FeedFilter {
    /** The rules refuse the whole query if the reader has left one of `reader.group_ids`. */
    reader: Reader;
}

function buildAudienceFilter(audienceIds: string[]): QueryFilterConstraint {
    return where('audience_ids', 'array-contains-any', audienceIds);
}

function buildTagFilters(audienceIds: string[], tag: string): QueryFilterConstraint[] {
    const tagFilter = or(...TAG_FIELD_NAMES.map(fieldName => where(fieldName, '==', tag)));
    const filters = [];
    for (let index = 0; index < audienceIds.length; index += MAX_AUDIENCE_COUNT_WITH_TAG) {
        filters.push(
            and(buildAudienceFilter(audienceIds.slice(index, index + MAX_AUDIENCE_COUNT_WITH_TAG)), tagFilter),
        );
    }
    return filters;
}

/** Authors get their own private and hidden posts too. */
function buildUntaggedFilter({reader, groupId, authorId}: FeedQuery): QueryFilterConstraint {
    const audienceFilter = buildAudienceFilter(
        groupId === undefined ? getReaderAudienceIds(reader.group_ids) : [groupId],
    );
    if (authorId === undefined) {
        return audienceFilter;
    }
    const authorFilter = where('user_id', '==', authorId);
    return authorId === reader.id ? authorFilter : and(authorFilter, audienceFilter);
}

function buildPageQuery({firestore}: FirebaseClient, filter: QueryFilterConstraint, cursor: FeedEntry | null): Query {
    return query(
        collection(firestore, 'submissions'),
        and(filter),
        orderBy('created_at', 'desc'),
        orderBy(documentId(), 'desc'),
        ...(cursor === null ? [] : [startAfter(Timestamp.fromMillis(cursor.created_at), cursor.id)]),
        limit(SUBMISSION_PAGE_SIZE),
    );
}

function fetchEach(queries: Query[]): Promise<Submission[][]> {
    return Promise.all(queries.map(pageQuery => fetchDocuments(pageQuery, submissionSchema)));
}

/** Fetches the page that follows `cursor`, or the first page when that is null. */
export async function fetchFeedPage(
    firebase: FirebaseClient,
    feedQuery: FeedQuery,
    cursor: FeedEntry | null,
): Promise<FeedPage<Submission>> {
    const {reader, tag} = feedQuery;
    const filters =
        tag === undefined
            ? [buildUntaggedFilter(feedQuery)]
            : buildTagFilters(getReaderAudienceIds(reader.group_ids), tag);
    const queries = filters.map(filter => buildPageQuery(firebase, filter, cursor));
    // The first query has the public posts. When it fills the page, the others need not read anything older.
    const firstResults = await fetchEach(queries.slice(0, 1));
    const oldestPost = firstResults[0]?.[SUBMISSION_PAGE_SIZE - 1];
    const bounds = oldestPost === undefined ? [] : [endAt(Timestamp.fromMillis(oldestPost.created_at))];
    const otherResults = await fetchEach(queries.slice(1).map(pageQuery => query(pageQuery, ...bounds)));
    return buildPage([...firstResults, ...otherResults], SUBMISSION_PAGE_SIZE);
}

/** A page with a tag is merged from several queries, so it is fetched once instead. */
export function watchFirstFeedPage(
    firebase: FirebaseClient,
    feedQuery: FeedQuery,
    {onData, onError}: Observer<FeedPage<Submission>>,
): Unsubscribe {
    if (feedQuery.tag === undefined) {
        return watchDocuments(buildPageQuery(firebase, buildUntaggedFilter(feedQuery), null), submissionSchema, {
            onData: submissions => onData(buildPage([submissions], SUBMISSION_PAGE_SIZE)),
            onError,
        });
    }
    let isSubscribed = true;
    fetchFeedPage(firebase, feedQuery, null).then(
        page => isSubscribed && onData(page),
        error => isSubscribed && onError?.(toRequestError(error)),
    );
    return () => {
        isSubscribed = false;
    };
}

/** Resolves to null when the post is missing or unreadable: the rules refuse both alike. */
export async function fetchSubmission({firestore}: FirebaseClient, submissionId: string): Promise<Submission | null> {
    try {
        return await fetchDocument(doc(firestore, `submissions/${submissionId}`), submissionSchema);
    } catch (error) {
        if (toRequestError(error).code === 'permission-denied') {
            return null;
        }
        throw error;
    }
}

/** Passes null to `onData`, and ends, when the post is missing or unreadable. */
export function watchSubmission(
    {firestore}: FirebaseClient,
    submissionId: string,
    {onData, onError}: Observer<Submission | null>,
): Unsubscribe {
    return watchDocument(doc(firestore, `submissions/${submissionId}`), submissionSchema, {
        onData,
        onError: error => (error.code === 'permission-denied' ? onData(null) : onError?.(error)),
    });
}
