import {formatReachedLimit, parseReachedLimit} from '../../entities/dailyLimit';
import {type RequestError} from '../../services/errors';
import {type RootState} from '../rootReducer';
import {type Write} from './write';
import {getWriteDefinition} from './writeDefinitions';
import {selectJobs} from './writeQueueSlice';

interface RefusalDescription {
    reason: string;
    canRetry: boolean;
}

export function describeRefusal(write: Write, error: RequestError): RefusalDescription {
    const reachedLimit = parseReachedLimit(error.details);
    if (reachedLimit !== null) {
        return {reason: formatReachedLimit(reachedLimit, Date.now()), canRetry: true};
    }
    const reason = getWriteDefinition(write).getRefusalReason?.(error) ?? null;
    const defaultReason =
        error.code === 'unexpected' ? 'Something went wrong in the app.' : "Our server didn't accept this.";
    return {reason: reason ?? defaultReason, canRetry: reason === null};
}

/** Returns the user's words for each loss that erasing the queue would cause, oldest kind first. */
export function describeUnsentWrites(state: RootState): string[] {
    const writes = selectJobs(state).map(job => job.write);
    return [...new Set(writes.map(getWriteDefinition))].flatMap(definition =>
        definition.describeUnsent(
            writes.filter(write => getWriteDefinition(write) === definition),
            state,
        ),
    );
}
