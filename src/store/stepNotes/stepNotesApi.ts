import {type Page} from '../../entities/paging';
import {type StepNote, type StepReference} from '../../entities/stepNote';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {type Observer, watchRequest} from '../../services/firestoreListeners';
import {fetchPage, watchFirstPage} from '../../services/firestorePages';
import {buildStepNoteList, countStepNotes} from '../../services/stepNotes';
import {api, type EndpointContext} from '../api';
import {defineLiveQuery} from '../queries/liveQuery';
import {defineDeletionCheck, definePagedQuery, type DeletionCheck} from '../queries/pagedQuery';
import {isStepNotePageExpired, selectStepNotePage, stepNotesCounted, stepNotesReceived} from './stepNotesSlice';

/** Stores each snapshot for offline use. While the page is full, it also counts the notes beyond it. */
function watchNewestNotes(
    step: StepReference,
    {onData, onError}: Observer<Page<StepNote>>,
    {dispatch, firebase}: EndpointContext,
): Unsubscribe {
    let stopCounting: Unsubscribe | undefined;

    function handlePage(page: Page<StepNote>): void {
        dispatch(stepNotesReceived({step, notes: page.items, receivedAtMs: Date.now()}));
        onData(page);
        stopCounting?.();
        if (page.next_cursor !== null) {
            stopCounting = watchRequest(() => countStepNotes(firebase, step), {
                onData: totalCount => dispatch(stepNotesCounted({step, totalCount})),
            });
        }
    }

    const stopListener = watchFirstPage(buildStepNoteList(firebase, step), {onData: handlePage, onError});
    return combineUnsubscribes(stopListener, () => stopCounting?.());
}

async function prefetchNotes(step: StepReference, {dispatch, firebase, getState}: EndpointContext): Promise<void> {
    const isExpired = (): boolean => isStepNotePageExpired(selectStepNotePage(getState(), step), Date.now());
    const page = isExpired() ? await fetchPage(buildStepNoteList(firebase, step), null) : null;
    // The step's listener may have stored a newer page in the meantime.
    if (page !== null && isExpired()) {
        dispatch(stepNotesReceived({step, notes: page.items, receivedAtMs: Date.now()}));
        if (page.next_cursor !== null) {
            dispatch(stepNotesCounted({step, totalCount: await countStepNotes(firebase, step)}));
        }
    }
}

const stepNotesApi = api.injectEndpoints({
    endpoints: build => ({
        getNewestStepNotes: build.query(defineLiveQuery(watchNewestNotes)),
        getOlderStepNotes: build.infiniteQuery(
            definePagedQuery<StepNote, StepReference>((step, cursor, {firebase}) =>
                fetchPage(buildStepNoteList(firebase, step), cursor),
            ),
        ),
        getDeletedStepNoteIds: build.query<string[], DeletionCheck<StepReference>>(
            defineDeletionCheck((step, {firebase}) => buildStepNoteList(firebase, step)),
        ),
        /** Stores the steps that have no recent page, so that their notes show if the connection drops. */
        prefetchStepNotes: build.query<null, StepReference[]>({
            query: steps => async context => {
                await Promise.all(steps.map(step => prefetchNotes(step, context)));
            },
        }),
    }),
});

export const stepNoteEndpoints = {
    getNewestPage: stepNotesApi.endpoints.getNewestStepNotes,
    getOlderPages: stepNotesApi.endpoints.getOlderStepNotes,
    getDeletedIds: stepNotesApi.endpoints.getDeletedStepNoteIds,
};
export const {usePrefetchStepNotesQuery} = stepNotesApi;
