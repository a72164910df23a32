import {type UnknownAction} from '@reduxjs/toolkit';
import {type RootState} from '../rootReducer';
import {getOrderingKey, getWriteDefinition} from './writeDefinitions';
import {selectJobs, writeEnqueued, type WriteJob, writeQueueSlice, type WriteQueueState} from './writeQueueSlice';

/** The merged job takes the id of `newJob`, so it is still sent if the job that it replaces was in flight. */
function mergeNewJob(jobs: WriteJob[], newJob: WriteJob): WriteJob[] {
    const {mergeWrites} = getWriteDefinition(newJob.write);
    const orderingKey = getOrderingKey(newJob.write);
    const earlierJobs = jobs.filter(job => job.id !== newJob.id);
    const previousJob = earlierJobs.filter(job => getOrderingKey(job.write) === orderingKey).at(-1);
    if (mergeWrites === undefined || previousJob?.write.kind !== newJob.write.kind) {
        return jobs;
    }
    const mergedJob = {...newJob, write: mergeWrites(previousJob.write, newJob.write)};
    return earlierJobs.map(job => (job === previousJob ? mergedJob : job));
}

/** Adds merging to the slice's reducer. The slice cannot import the definitions, because they import it. */
export function writeQueueReducer(state: WriteQueueState | undefined, action: UnknownAction): WriteQueueState {
    const nextState = writeQueueSlice.reducer(state, action);
    return writeEnqueued.match(action) ? {...nextState, jobs: mergeNewJob(nextState.jobs, action.payload)} : nextState;
}

/** Returns the first job of each ordering key, unless it is refused or deferred. */
export function selectSendableJobs(state: RootState): WriteJob[] {
    const firstJobsByKey = new Map<string, WriteJob>();
    for (const job of selectJobs(state)) {
        const orderingKey = getOrderingKey(job.write);
        const isSkipped = job.error !== null && getWriteDefinition(job.write).refusalPolicy === 'skip';
        if (!isSkipped && !firstJobsByKey.has(orderingKey)) {
            firstJobsByKey.set(orderingKey, job);
        }
    }
    return [...firstJobsByKey.values()].filter(
        ({write, error}) => error === null && !getWriteDefinition(write).selectIsDeferred?.(state, write),
    );
}
