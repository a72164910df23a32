import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {getStepKey, STEP_NOTE_PAGE_SIZE, type StepNote, type StepReference} from '../../entities/stepNote';
import {HOUR_MS, isExpired} from '../../entities/time';
import {isSameJson} from '../observers';

const MAX_CACHED_STEP_COUNT = 30;

const MAX_PAGE_AGE_MS = 3 * HOUR_MS;

/** The first page of a step's notes. */
interface StepNotePage {
    step_key: string;
    /** Newest first. */
    notes: StepNote[];
    /** The number of notes on the server that are older than `notes`. */
    older_count: number;
    received_at_ms: number;
}

/** Most recently received first. */
const initialState: StepNotePage[] = [];

function findPage(pages: StepNotePage[], step: StepReference): StepNotePage | undefined {
    return pages.find(({step_key}) => step_key === getStepKey(step));
}

export function isStepNotePageExpired(page: StepNotePage | undefined, nowMs: number): boolean {
    return isExpired(page?.received_at_ms ?? null, MAX_PAGE_AGE_MS, nowMs);
}

export const stepNotesSlice = createSlice({
    name: 'stepNotes',
    initialState,
    reducers: {
        stepNotesReceived(
            pages,
            {payload}: PayloadAction<{step: StepReference; notes: StepNote[]; receivedAtMs: number}>,
        ) {
            const {step, notes, receivedAtMs} = payload;
            const step_key = getStepKey(step);
            const storedPage = findPage(pages, step);
            if (isSameJson(storedPage?.notes, notes) && !isStepNotePageExpired(storedPage, receivedAtMs)) {
                return pages;
            }
            // A full page keeps its previous count until `stepNotesCounted` replaces it.
            const older_count = notes.length < STEP_NOTE_PAGE_SIZE ? 0 : (storedPage?.older_count ?? 0);
            const otherPages = pages.filter(page => page.step_key !== step_key);
            return [{step_key, notes, older_count, received_at_ms: receivedAtMs}, ...otherPages].slice(
                0,
                MAX_CACHED_STEP_COUNT,
            );
        },
        stepNotesCounted(pages, {payload}: PayloadAction<{step: StepReference; totalCount: number}>) {
            const page = findPage(pages, payload.step);
            if (page !== undefined) {
                page.older_count = Math.max(0, payload.totalCount - STEP_NOTE_PAGE_SIZE);
            }
        },
        // The next two apply the user's own writes, which can be acknowledged while their step has no listener.
        stepNoteCreated(pages, {payload: {step, note}}: PayloadAction<{step: StepReference; note: StepNote}>) {
            const page = findPage(pages, step);
            if (page?.notes.every(({id}) => id !== note.id)) {
                page.notes.unshift(note);
            }
        },
        stepNoteDeleted(pages, {payload: {step, noteId}}: PayloadAction<{step: StepReference; noteId: string}>) {
            const page = findPage(pages, step);
            if (page !== undefined) {
                page.notes = page.notes.filter(({id}) => id !== noteId);
            }
        },
    },
    selectors: {
        selectStepNotePage: findPage,
    },
});

export const {stepNoteCreated, stepNoteDeleted, stepNotesCounted, stepNotesReceived} = stepNotesSlice.actions;
export const {selectStepNotePage} = stepNotesSlice.selectors;
