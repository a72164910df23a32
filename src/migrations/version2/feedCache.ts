interface Version1FeedCache {
    /** Null until the main feed had loaded once. */
    cards: {submission: {id: string; created_at: number}}[] | null;
}

/** Version 1 stored only the cards of the main feed, in order, and its submissions had no revision. */
export function migrateFeedCache(sliceState: unknown): unknown {
    const {cards} = sliceState as Version1FeedCache;
    if (cards === null) {
        return {feeds: [], cards: []};
    }
    return {
        feeds: [{key: 'main', items: cards.map(({submission: {id, created_at}}) => ({id, created_at}))}],
        cards: cards.map(card => ({...card, submission: {...card.submission, revision: 0}})),
    };
}
