import {and, collection, doc, endAt, or, query, type QueryFilterConstraint, where} from 'firebase/firestore';
import {getReaderAudienceIds, type Reader} from '../entities/audience';
import {type FeedFilter, getFeedPageSize} from '../entities/feed';
import {combinePages, type Cursor, type Page} from '../entities/paging';
import {type Submission, submissionSchema, TAG_FIELD_NAMES} from '../entities/submission';
import {type Unsubscribe} from '../platform/subscription';
import {type RequestError, toRequestError} from './errors';
import {type FirebaseClient} from './firebase';
import {type Observer, watchDocument, watchRequest} from './firestoreListeners';
import {buildPageQuery, fetchPage, getCursorValues, type ListSource, parsePage, watchFirstPage} from './firestorePages';
import {fetchDocument, fetchSnapshots} from './firestoreRequests';

/** Firestore expands a query to at most 30 disjunctions, and a tag filter has one for each tag field and audience. */
const MAX_AUDIENCE_COUNT_WITH_TAG = 5;

const PREVIEW_SUBMISSION_COUNT = 5;

export interface FeedQuery extends FeedFilter {
    /** The rules refuse the whole query if the reader has left one of `reader.group_ids`. */
    reader: Reader;
}

export type UntaggedFeedQuery = Omit<FeedQuery, 'tag'>;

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

/** Authors get their own private and hidden submissions too. */
function buildUntaggedFilter({reader, groupId, authorId, challengeId}: UntaggedFeedQuery): QueryFilterConstraint {
    const audienceFilter = buildAudienceFilter(
        groupId === undefined ? getReaderAudienceIds(reader.group_ids) : [groupId],
    );
    if (authorId !== undefined) {
        const authorFilter = where('user_id', '==', authorId);
        return authorId === reader.id ? authorFilter : and(authorFilter, audienceFilter);
    }
    return challengeId === undefined ? audienceFilter : and(where('challenge_id', '==', challengeId), audienceFilter);
}

function buildSubmissionList(
    {firestore}: FirebaseClient,
    filter: QueryFilterConstraint,
    pageSize: number,
): ListSource<Submission> {
    return {
        documents: query(collection(firestore, 'submissions'), and(filter)),
        schema: submissionSchema,
        sortField: 'created_at',
        sortDirection: 'desc',
        pageSize,
    };
}

/** Fetches the page that follows `cursor`, or the first page when that is null. */
export async function fetchFeedPage(
    firebase: FirebaseClient,
    feedQuery: FeedQuery,
    cursor: Cursor | null,
): Promise<Page<Submission>> {
    const pageSize = getFeedPageSize(feedQuery);

    async function fetchRange(filter: QueryFilterConstraint, endCursor: Cursor | null): Promise<Page<Submission>> {
        const source = buildSubmissionList(firebase, filter, pageSize);
        const bounds = endCursor === null ? [] : [endAt(...getCursorValues(endCursor))];
        return parsePage(source, await fetchSnapshots(query(buildPageQuery(source, cursor), ...bounds)));
    }

    const {reader, tag} = feedQuery;
    const filters =
        tag === undefined
            ? [buildUntaggedFilter(feedQuery)]
            : buildTagFilters(getReaderAudienceIds(reader.group_ids), tag);
    // The first query has the public submissions. When it fills the page, the others need not read anything older.
    const firstPages = await Promise.all(filters.slice(0, 1).map(filter => fetchRange(filter, null)));
    const endCursor = firstPages[0]?.next_cursor ?? null;
    const otherPages = await Promise.all(filters.slice(1).map(filter => fetchRange(filter, endCursor)));
    return combinePages([...firstPages, ...otherPages], pageSize);
}

/** A page with a tag is merged from several queries, so it is fetched once instead. */
export function watchFirstFeedPage(
    firebase: FirebaseClient,
    feedQuery: FeedQuery,
    observer: Observer<Page<Submission>>,
): Unsubscribe {
    const pageSize = getFeedPageSize(feedQuery);
    return feedQuery.tag === undefined
        ? watchFirstPage(buildSubmissionList(firebase, buildUntaggedFilter(feedQuery), pageSize), observer)
        : watchRequest(() => fetchFeedPage(firebase, feedQuery, null), observer);
}

/** Fetches the newest `PREVIEW_SUBMISSION_COUNT` submissions of a feed. */
export async function fetchFeedPreview(firebase: FirebaseClient, feedQuery: UntaggedFeedQuery): Promise<Submission[]> {
    const source = buildSubmissionList(firebase, buildUntaggedFilter(feedQuery), PREVIEW_SUBMISSION_COUNT);
    return (await fetchPage(source, null)).items;
}

/** The rules refuse a missing submission and an unreadable one alike. */
function isUnavailable({code}: RequestError): boolean {
    return code === 'permission-denied' || code === 'invalid-document';
}

/** Resolves to null when the submission is missing or unreadable, or does not parse. */
export async function fetchSubmission({firestore}: FirebaseClient, submissionId: string): Promise<Submission | null> {
    try {
        return await fetchDocument(doc(firestore, `submissions/${submissionId}`), submissionSchema);
    } catch (error) {
        if (isUnavailable(toRequestError(error))) {
            return null;
        }
        throw error;
    }
}

/** Passes null to `onData` when the submission is missing or unreadable, or does not parse. */
export function watchSubmission(
    {firestore}: FirebaseClient,
    submissionId: string,
    {onData, onError}: Observer<Submission | null>,
): Unsubscribe {
    return watchDocument(doc(firestore, `submissions/${submissionId}`), submissionSchema, {
        onData,
        onError: error => (isUnavailable(error) ? onData(null) : onError?.(error)),
    });
}
