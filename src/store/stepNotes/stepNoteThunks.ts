import {type Challenge} from '../../entities/challenge';
import {STEP_NOTE_PAGE_SIZE, type StepNote, type StepReference} from '../../entities/stepNote';
import {HOUR_MS} from '../../entities/time';
import {countStepNotes, fetchNewestStepNotes} from '../../services/stepNotes';
import {type AppThunk} from '../types';
import {selectStepNotePage, stepNotesCounted, stepNotesReceived} from './stepNotesSlice';

const PREFETCH_MAX_AGE_MS = 3 * HOUR_MS;

/** Stores `notes` as the first page of `step`. When the page is full, it also counts the notes beyond it. */
export function cacheStepNotes(step: StepReference, notes: StepNote[]): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {firebase}) => {
        dispatch(stepNotesReceived({step, notes, receivedAtMs: Date.now()}));
        const isPageFull = notes.length === STEP_NOTE_PAGE_SIZE;
        // After a failure, the next snapshot counts again.
        const totalCount = isPageFull ? await countStepNotes(firebase, step).catch(() => null) : null;
        if (totalCount !== null) {
            dispatch(stepNotesCounted({step, totalCount}));
        }
    };
}

/** Caches the steps of `recipe` that have no recent page, so that their notes show if the connection drops. */
export function prefetchStepNotes(recipe: Challenge): AppThunk<Promise<unknown>> {
    return (dispatch, getState, {firebase}) => {
        const isOutdated = (step: StepReference): boolean =>
            Date.now() - (selectStepNotePage(getState(), step)?.received_at_ms ?? 0) > PREFETCH_MAX_AGE_MS;
        const steps = recipe.steps.map(({id}) => ({challengeId: recipe.id, stepId: id}));
        return Promise.allSettled(
            steps.filter(isOutdated).map(async step => {
                const notes = await fetchNewestStepNotes(firebase, step, STEP_NOTE_PAGE_SIZE);
                // The step's listener may have stored a newer page in the meantime.
                if (isOutdated(step)) {
                    await dispatch(cacheStepNotes(step, notes));
                }
            }),
        );
    };
}
