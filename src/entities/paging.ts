/** The position of a document in a sorted list. It remains valid after the document is deleted. */
export interface Cursor {
    id: string;
    /** The value of the field that sorts the list. A number is a time in epoch milliseconds. */
    sort_value: number | string;
}

/** Consecutive items in the server's order, with none missing between them. */
export interface Page<Item> {
    items: Item[];
    /** Null when the page ends the list. */
    next_cursor: Cursor | null;
}

/** An item of a list that is sorted newest first. */
export interface DatedItem {
    id: string;
    created_at: number;
}

/** Sorts as Firestore does for `created_at` descending: newest first, then by id descending. */
export function compareDatedItems(first: DatedItem, second: DatedItem): number {
    return second.created_at - first.created_at || Number(first.id < second.id) - Number(first.id > second.id);
}

/** Builds the page that a query with the limit `pageSize` returns from `items`, which are sorted newest first. */
export function buildPage<Item extends DatedItem>(items: Item[], pageSize: number): Page<Item> {
    const lastItem = items[pageSize - 1];
    return {
        items: items.slice(0, pageSize),
        next_cursor: lastItem === undefined ? null : {id: lastItem.id, sort_value: lastItem.created_at},
    };
}

function getCursorPosition({id, sort_value}: Cursor): DatedItem {
    return {id, created_at: Number(sort_value)};
}

function isAfterCursor(item: DatedItem, cursor: Cursor | null): boolean {
    return cursor !== null && compareDatedItems(item, getCursorPosition(cursor)) > 0;
}

/** Builds one page from the `pages` of several queries that start at the same cursor. */
export function combinePages<Item extends DatedItem>(pages: Page<Item>[], pageSize: number): Page<Item> {
    // Beyond the newest cursor, the items of that cursor's query are missing.
    const [endCursor = null] = pages
        .flatMap(page => page.next_cursor ?? [])
        .sort((first, second) => compareDatedItems(getCursorPosition(first), getCursorPosition(second)));
    const itemsById = new Map(pages.flatMap(page => page.items).map(item => [item.id, item]));
    const items = [...itemsById.values()].filter(item => !isAfterCursor(item, endCursor)).sort(compareDatedItems);
    return items.length > pageSize ? buildPage(items, pageSize) : {items, next_cursor: endCursor};
}

/** Extends `page` by the items of `laterPage` that are beyond its end. `laterPage` starts at or before that end. */
export function appendPage<Item extends DatedItem>(page: Page<Item>, laterPage: Page<Item>): Page<Item> {
    if (page.next_cursor === null) {
        return page;
    }
    const listedIds = new Set(page.items.map(item => item.id));
    const laterItems = laterPage.items.filter(item => isAfterCursor(item, page.next_cursor) && !listedIds.has(item.id));
    return {items: [...page.items, ...laterItems], next_cursor: laterPage.next_cursor};
}

/** True when `newestPage` ends before the first item of `olderPage`, so that items can be missing between them. */
export function isGapPossible(newestPage: Page<DatedItem>, olderPage: Page<DatedItem>): boolean {
    return olderPage.items.every(item => isAfterCursor(item, newestPage.next_cursor));
}
