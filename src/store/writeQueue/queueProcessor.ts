import {type UnknownAction} from '@reduxjs/toolkit';
import {getRetryDelayMs} from '../../entities/retry';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {type RequestError, toRequestError} from '../../services/errors';
import {selectIsForeground, selectIsNetworkConnected, selectIsOnline} from '../connection/connectionSlice';
import {subscribeToCondition, subscribeToState} from '../observers';
import {type AppStore} from '../types';
import {explainRefusal} from './explainRefusal';
import {selectSendableJobs} from './jobOrder';
import {getOrderingKey, getWriteDefinition} from './writeDefinitions';
import {selectJobs, writeCompleted, writeDiscarded, writeFailed, type WriteJob} from './writeQueueSlice';

function getResultAction(job: WriteJob, refusal: RequestError | null): UnknownAction {
    if (refusal === null) {
        return writeCompleted(job);
    }
    const {refusalPolicy} = getWriteDefinition(job.write);
    return refusalPolicy === 'discard' ? writeDiscarded(job) : writeFailed({jobId: job.id, error: refusal});
}

/** Sends queued writes, and retries a transient failure for as long as it lasts. */
export function startQueueProcessor(store: AppStore): Unsubscribe {
    // All three are keyed by ordering key.
    const inFlightKeys = new Set<string>();
    const failureCounts = new Map<string, number>();
    const retryTimeoutIds = new Map<string, ReturnType<typeof setTimeout>>();
    let isStopped = false;

    function processQueue(): void {
        const state = store.getState();
        if (isStopped || !selectIsNetworkConnected(state)) {
            return;
        }
        for (const job of selectSendableJobs(state)) {
            const orderingKey = getOrderingKey(job.write);
            if (!inFlightKeys.has(orderingKey) && !retryTimeoutIds.has(orderingKey)) {
                sendJob(job, orderingKey);
            }
        }
    }

    async function sendJob(job: WriteJob, orderingKey: string): Promise<void> {
        inFlightKeys.add(orderingKey);
        const error = await store
            .dispatch(getWriteDefinition(job.write).sendWrite(job.write))
            .then(
                () => null,
                cause => store.dispatch(explainRefusal(job.write, toRequestError(cause))),
            )
            .catch(toRequestError);
        if (isStopped) {
            return;
        }
        if (error?.isTransient) {
            scheduleRetry(orderingKey);
        } else {
            failureCounts.delete(orderingKey);
            store.dispatch(getResultAction(job, error));
        }
        inFlightKeys.delete(orderingKey);
        processQueue();
    }

    function scheduleRetry(orderingKey: string): void {
        const failureCount = (failureCounts.get(orderingKey) ?? 0) + 1;
        failureCounts.set(orderingKey, failureCount);
        const timeoutId = setTimeout(() => {
            retryTimeoutIds.delete(orderingKey);
            processQueue();
        }, getRetryDelayMs(failureCount));
        retryTimeoutIds.set(orderingKey, timeoutId);
    }

    function resetBackoff(): void {
        retryTimeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
        retryTimeoutIds.clear();
        failureCounts.clear();
        processQueue();
    }

    processQueue();
    return combineUnsubscribes(
        subscribeToState(store, selectJobs, processQueue),
        subscribeToCondition(store, selectIsNetworkConnected, resetBackoff),
        subscribeToCondition(store, selectIsOnline, resetBackoff),
        subscribeToCondition(store, selectIsForeground, resetBackoff),
        () => {
            isStopped = true;
            resetBackoff();
        },
    );
}
