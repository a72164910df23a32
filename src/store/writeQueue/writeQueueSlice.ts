import {createSelector, createSlice, nanoid, type PayloadAction} from '@reduxjs/toolkit';
import {type RequestError} from '../../services/errors';
import {getOrderingKey, mergeWrites, type Write} from './write';

export interface WriteJob {
    id: string;
    write: Write;
    /** Set when the server has refused the write. A failed job stays until the user retries or discards it. */
    error: RequestError | null;
}

const initialState: {jobs: WriteJob[]} = {jobs: []};

function removeJob(state: typeof initialState, {payload: job}: PayloadAction<WriteJob>): void {
    state.jobs = state.jobs.filter(({id}) => id !== job.id);
}

function setJobError(jobs: WriteJob[], jobId: string, error: RequestError | null): WriteJob[] {
    return jobs.map(job => (job.id === jobId ? {...job, error} : job));
}

export const writeQueueSlice = createSlice({
    name: 'writeQueue',
    initialState,
    reducers: {
        writeEnqueued: {
            prepare: (write: Write) => ({payload: {id: nanoid(), write, error: null}}),
            // A merged job takes the new id, so it is still sent if the job that it replaces was in flight.
            reducer(state, {payload: job}: PayloadAction<WriteJob>) {
                const orderingKey = getOrderingKey(job.write);
                const previousJob = state.jobs.filter(({write}) => getOrderingKey(write) === orderingKey).at(-1);
                const mergedWrite = previousJob && mergeWrites(previousJob.write, job.write);
                if (mergedWrite) {
                    Object.assign(previousJob, job, {write: mergedWrite});
                } else {
                    state.jobs.push(job);
                }
            },
        },
        writeCompleted: removeJob,
        writeDiscarded: removeJob,
        writeFailed(state, {payload: {jobId, error}}: PayloadAction<{jobId: string; error: RequestError}>) {
            // A reaction is refused only when its post is closed to the user, so it reverts instead of offering Retry.
            const jobs = state.jobs.filter(({id, write}) => id !== jobId || write.kind !== 'reaction');
            state.jobs = setJobError(jobs, jobId, error);
        },
        writeRetried(state, {payload: jobId}: PayloadAction<string>) {
            state.jobs = setJobError(state.jobs, jobId, null);
        },
    },
    selectors: {
        selectJobs: state => state.jobs,
    },
});

export const {writeCompleted, writeDiscarded, writeEnqueued, writeFailed, writeRetried} = writeQueueSlice.actions;
export const {selectJobs} = writeQueueSlice.selectors;

function isRename({write, error}: WriteJob): boolean {
    return error === null && write.kind === 'profile' && write.changes.display_name !== undefined;
}

/**
 * The first job of each ordering key, unless it has failed. A note or a comment also waits for a rename, because the
 * rules refuse a copied name that differs from the profile's.
 */
export const selectSendableJobs = createSelector([selectJobs], allJobs => {
    // A refused comment must not block the user's later ones.
    const jobs = allJobs.filter(({write, error}) => error === null || write.kind !== 'comment');
    const orderingKeys = jobs.map(job => getOrderingKey(job.write));
    const waitingKinds: Write['kind'][] = jobs.some(isRename) ? ['step_note', 'comment'] : [];
    return jobs.filter(
        ({write, error}, index) =>
            error === null &&
            orderingKeys.indexOf(getOrderingKey(write)) === index &&
            !waitingKinds.includes(write.kind),
    );
});
