import {type CompletedCook} from '../../entities/cook';
import {type Cursor, type Page} from '../../entities/paging';
import {watchRequest} from '../../services/firestoreListeners';
import {
    fetchCompletedCookCount,
    fetchCompletedCooks,
    fetchLatestCook,
    fetchOwnSubmissions,
} from '../../services/history';
import {api, type EndpointContext} from '../api';
import {defineLiveQuery} from '../queries/liveQuery';
import {definePagedQuery} from '../queries/pagedQuery';
import {selectSubmissionsById} from '../submissions/submissionsSlice';
import {refreshSubmissions, startRead, storeSubmissions} from '../submissions/submissionThunks';
import {
    completedCooksReceived,
    cookCountReceived,
    reflectionCookReceived,
    selectMissingCookCount,
    selectStoredCooks,
} from './historySlice';

/** `cooked_challenges` includes the count. */
export type HistoryScope = 'cook_count' | 'cooked_challenges';

interface SummaryRequest {
    scope: HistoryScope;
    /** A count is valid only for the cooks that the phone had received: one that arrives later may already be in it. */
    recentCookCount: number;
}

const MAX_SYNC_PAGE_SIZE = 200;

/**
 * Reads completed cooks, newest first, until the phone knows as many as the server counts. A stored time cannot be the
 * cursor: a cook that another phone finished offline can arrive after newer ones.
 */
async function loadMissingCooks({dispatch, firebase, getState, userId}: EndpointContext): Promise<void> {
    let cursor: Cursor | null = null;
    let pageSize = selectMissingCookCount(getState());
    while (selectMissingCookCount(getState()) > 0) {
        const page = await fetchCompletedCooks(firebase, userId, cursor, Math.min(pageSize, MAX_SYNC_PAGE_SIZE));
        dispatch(completedCooksReceived(page.items));
        if (page.next_cursor === null) {
            return;
        }
        cursor = page.next_cursor;
        pageSize *= 2;
    }
}

async function loadHistorySummary(scope: HistoryScope, context: EndpointContext): Promise<null> {
    context.dispatch(cookCountReceived(await fetchCompletedCookCount(context.firebase, context.userId)));
    if (scope === 'cooked_challenges') {
        await loadMissingCooks(context);
    }
    return null;
}

async function loadHistoryPage(
    cursor: Cursor | null,
    {dispatch, firebase, userId}: EndpointContext,
): Promise<Page<CompletedCook>> {
    const page = await fetchCompletedCooks(firebase, userId, cursor);
    await dispatch(refreshSubmissions(page.items.map(cook => cook.id)));
    return page;
}

/** Loads what `selectLastReflection` needs: the user's submissions on the challenge, and the latest of their cooks. */
async function loadReflections(challengeId: string, context: EndpointContext): Promise<void> {
    const {dispatch, firebase, getState, userId} = context;
    const readNumber = dispatch(startRead());
    const submissions = await fetchOwnSubmissions(firebase, userId, challengeId);
    const storedCooks = selectStoredCooks(getState()).filter(cook => cook.challenge_id === challengeId);
    const cookIds = submissions.filter(({reflection}) => reflection !== '').map(({id}) => id);
    const latestCook = await fetchLatestCook(firebase, cookIds, storedCooks);
    dispatch(storeSubmissions(submissions, readNumber));
    if (latestCook !== undefined) {
        dispatch(reflectionCookReceived(latestCook));
    }
    // A stored submission that the server did not list may have been deleted on another phone.
    const unlistedIds = storedCooks
        .map(cook => cook.id)
        .filter(cookId => cookId in selectSubmissionsById(getState()) && !submissions.some(({id}) => id === cookId));
    await dispatch(refreshSubmissions(unlistedIds));
}

const historyApi = api.injectEndpoints({
    endpoints: build => ({
        getHistory: build.infiniteQuery(
            definePagedQuery<CompletedCook, null>((_argument, cursor, context) => loadHistoryPage(cursor, context)),
        ),
        getHistorySummary: build.query(
            defineLiveQuery<null, SummaryRequest>(({scope}, observer, context) =>
                watchRequest(() => loadHistorySummary(scope, context), observer),
            ),
        ),
        getReflections: build.query<null, string>({
            query: challengeId => context => loadReflections(challengeId, context),
            providesTags: ['Submission'],
        }),
    }),
});

export const {getHistory, getHistorySummary} = historyApi.endpoints;
export const {useGetReflectionsQuery} = historyApi;
