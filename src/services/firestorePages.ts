import {
    documentId,
    endAt,
    limit,
    orderBy,
    type OrderByDirection,
    type Query,
    query,
    type QueryDocumentSnapshot,
    startAfter,
    startAt,
    Timestamp,
} from 'firebase/firestore';
import {type z} from 'zod';
import {type Cursor, type DatedItem, type Page} from '../entities/paging';
import {type Unsubscribe} from '../platform/subscription';
import {type Observer, parseSnapshots, watchSnapshots} from './firestoreListeners';
import {fetchCount, fetchSnapshots} from './firestoreRequests';

/** The largest limit that the rules accept for comments and step notes. */
const MAX_COUNT_LIMIT = 1000;

/** A long list in Firestore. */
export interface ListSource<Item> {
    /** The documents of the list, with no order or limit. */
    documents: Query;
    schema: z.ZodType<Item>;
    /** Names a timestamp or a string. The document's id breaks ties. */
    sortField: string;
    sortDirection: OrderByDirection;
    pageSize: number;
}

/** Builds the query for the page that follows `cursor`, or for the first page when that is null. */
export function buildPageQuery(source: ListSource<unknown>, cursor: Cursor | null): Query {
    const {documents, sortField, sortDirection, pageSize} = source;
    const order = [orderBy(sortField, sortDirection), orderBy(documentId(), sortDirection)];
    const firstPageQuery = query(documents, ...order, limit(pageSize));
    return cursor === null ? firstPageQuery : query(firstPageQuery, startAfter(...getCursorValues(cursor)));
}

export function getCursorValues({id, sort_value}: Cursor): unknown[] {
    return [typeof sort_value === 'number' ? Timestamp.fromMillis(sort_value) : sort_value, id];
}

/** The cursor comes from the last snapshot, so a document that is skipped does not end the list. */
export function parsePage<Item>(source: ListSource<Item>, snapshots: QueryDocumentSnapshot[]): Page<Item> {
    const items = parseSnapshots(source.schema, snapshots);
    const lastSnapshot = snapshots[source.pageSize - 1];
    if (lastSnapshot === undefined) {
        return {items, next_cursor: null};
    }
    const sortValue: Timestamp | string = lastSnapshot.get(source.sortField, {serverTimestamps: 'estimate'});
    const sort_value = sortValue instanceof Timestamp ? sortValue.toMillis() : sortValue;
    return {items, next_cursor: {id: lastSnapshot.id, sort_value}};
}

export async function fetchPage<Item>(source: ListSource<Item>, cursor: Cursor | null): Promise<Page<Item>> {
    return parsePage(source, await fetchSnapshots(buildPageQuery(source, cursor)));
}

export function watchFirstPage<Item>(source: ListSource<Item>, {onData, onError}: Observer<Page<Item>>): Unsubscribe {
    return watchSnapshots(buildPageQuery(source, null), {
        onData: snapshots => onData(parsePage(source, snapshots)),
        onError,
    });
}

function countRange(source: ListSource<DatedItem>, firstItem: DatedItem, lastItem: DatedItem): Promise<number> {
    return fetchCount(
        query(
            buildPageQuery({...source, pageSize: MAX_COUNT_LIMIT}, null),
            startAt(Timestamp.fromMillis(firstItem.created_at), firstItem.id),
            endAt(Timestamp.fromMillis(lastItem.created_at), lastItem.id),
        ),
    );
}

/**
 * Resolves to the ids of those `items` that the list no longer has. `items` are consecutive items of the list. A count
 * costs one read, so their range is counted, and bisected only when it has too few documents.
 */
export async function fetchDeletedIds(source: ListSource<DatedItem>, items: DatedItem[]): Promise<string[]> {
    const [firstItem] = items;
    const lastItem = items.at(-1);
    const count = firstItem && lastItem ? await countRange(source, firstItem, lastItem) : 0;
    if (count >= items.length) {
        return [];
    }
    if (count === 0) {
        return items.map(({id}) => id);
    }
    const middleIndex = Math.floor(items.length / 2);
    const halves = [items.slice(0, middleIndex), items.slice(middleIndex)];
    return (await Promise.all(halves.map(half => fetchDeletedIds(source, half)))).flat();
}
