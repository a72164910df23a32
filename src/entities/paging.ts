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
    /** Set when the page comes from a persisted slice, and may therefore be days old. */
    is_stored?: true;
}

/** An item of a list that is sorted newest first. */
export interface DatedItem {
    id: string;
    created_at: number;
}

/** Drops every field of an item but those that give its position. */
export function toDatedItem({id, created_at}: DatedItem): DatedItem {
    return {id, created_at};
}

/** Sorts as Firestore does for `created_at` descending: newest first, then by id descending. */
function compareDatedItems(first: DatedItem, second: DatedItem): number {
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

export function buildStoredPage<Item extends DatedItem>(items: Item[], pageSize: number): Page<Item> {
    return {...buildPage(items, pageSize), is_stored: true};
}

function getCursorPosition({id, sort_value}: Cursor): DatedItem {
    return {id, created_at: Number(sort_value)};
}

function isAfterCursor(item: DatedItem, cursor: Cursor | null): boolean {
    return cursor !== null && compareDatedItems(item, getCursorPosition(cursor)) > 0;
}

/** True when `item` is within the range that `firstPage` covers, and `firstPage` does not list it. */
export function isMissingFromPage(item: DatedItem, firstPage: Page<DatedItem>): boolean {
    return !isAfterCursor(item, firstPage.next_cursor) && !firstPage.items.some(({id}) => id === item.id);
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
    const laterCursor = laterPage.next_cursor;
    if (
        page.next_cursor === null ||
        (laterCursor && !isAfterCursor(getCursorPosition(laterCursor), page.next_cursor))
    ) {
        return page;
    }
    const listedIds = new Set(page.items.map(item => item.id));
    const laterItems = laterPage.items.filter(item => isAfterCursor(item, page.next_cursor) && !listedIds.has(item.id));
    return {items: [...page.items, ...laterItems], next_cursor: laterCursor};
}

/**
 * True when the loaded `olderPage` can continue `newestPage`. It cannot when it is a stored page, or when `newestPage`
 * ends before its first item, because items can then be missing between the two.
 */
export function canAppendPage(newestPage: Page<DatedItem>, olderPage: Page<DatedItem>): boolean {
    const {next_cursor} = newestPage;
    return (
        next_cursor !== null && !olderPage.is_stored && olderPage.items.some(item => !isAfterCursor(item, next_cursor))
    );
}
