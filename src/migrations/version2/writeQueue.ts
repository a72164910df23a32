import {migrateUndoWrite} from './drafts';

interface Version1Job {
    write: {kind: string};
    error: {isTransient: boolean} | null;
}

/** Version 1 marked a submission as failed after three transient errors, and retried it at the next launch. */
function migrateJob(job: Version1Job): object {
    return {...job, write: migrateUndoWrite(job.write), error: job.error?.isTransient ? null : job.error};
}

export function migrateWriteQueue(sliceState: unknown): unknown {
    return {jobs: (sliceState as {jobs: Version1Job[]}).jobs.map(migrateJob)};
}
