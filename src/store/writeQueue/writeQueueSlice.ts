import {createSelector, createSlice, lruMemoize, nanoid, type PayloadAction, weakMapMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {type RequestError} from '../../services/errors';
import {type RootState} from '../rootReducer';
import {type Write, type WriteKind, type WriteOfKind} from './write';

export interface WriteJob<Content extends Write = Write> {
    id: string;
    write: Content;
    /** Set when the server has refused the write. A failed job stays until the user retries or discards it. */
    error: RequestError | null;
}

export type JobOfKind<Kind extends WriteKind> = WriteJob<WriteOfKind<Kind>>;

export interface WriteQueueState {
    jobs: WriteJob[];
}

const initialState: WriteQueueState = {jobs: []};

function removeJob(state: WriteQueueState, {payload: job}: PayloadAction<WriteJob>): void {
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
            reducer(state, {payload: job}: PayloadAction<WriteJob>) {
                state.jobs.push(job);
            },
        },
        writeCompleted: removeJob,
        writeDiscarded: removeJob,
        writeFailed(state, {payload: {jobId, error}}: PayloadAction<{jobId: string; error: RequestError}>) {
            state.jobs = setJobError(state.jobs, jobId, error);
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

const getJobSelector = weakMapMemoize((kind: WriteKind) =>
    createSelector([selectJobs], jobs => jobs.filter(job => job.write.kind === kind), {
        memoize: lruMemoize,
        memoizeOptions: {resultEqualityCheck: shallowEqual},
    }),
);

/** Oldest first. The result keeps its identity until a job of `kind` changes. */
export function selectJobsOfKind<Kind extends WriteKind>(state: RootState, kind: Kind): JobOfKind<Kind>[] {
    return getJobSelector(kind)(state) as JobOfKind<Kind>[];
}

/** Returns a matcher, for `builder.addMatcher`, of the actions of `actionCreator` whose job is of `kind`. */
export function matchJobOfKind<Kind extends WriteKind>(
    actionCreator: {match(action: unknown): action is PayloadAction<WriteJob>},
    kind: Kind,
): (action: unknown) => action is PayloadAction<JobOfKind<Kind>> {
    return (action): action is PayloadAction<JobOfKind<Kind>> =>
        actionCreator.match(action) && action.payload.write.kind === kind;
}
