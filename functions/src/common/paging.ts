import {type Query, type QueryDocumentSnapshot} from 'firebase-admin/firestore';

export const DEFAULT_PAGE_SIZE = 200;

/** Yields the results of `query` in pages of at most `pageSize` documents, so memory use is bounded by one page. */
export async function* readPages(
    query: Query,
    pageSize: number = DEFAULT_PAGE_SIZE,
): AsyncGenerator<QueryDocumentSnapshot[]> {
    let pageQuery = query.limit(pageSize);
    while (true) {
        const {docs} = await pageQuery.get();
        if (docs.length > 0) {
            yield docs;
        }
        if (docs.length < pageSize) {
            return;
        }
        pageQuery = pageQuery.startAfter(docs.at(-1));
    }
}
