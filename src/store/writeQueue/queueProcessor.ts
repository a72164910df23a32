import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {toRequestError} from '../../services/errors';
import {selectIsForeground, selectIsNetworkConnected, selectIsOnline} from '../connection/connectionSlice';
import {subscribeToCondition, subscribeToState} from '../observers';
import {type AppStore} from '../types';
import {sendWrite} from './sendWrite';
import {getOrderingKey} from './write';
import {selectSendableJobs, writeCompleted, writeFailed, type WriteJob} from './writeQueueSlice';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
/** After this many transient failures while online, a post offers Retry, Edit and Discard. */
const MAX_POST_ATTEMPT_COUNT = 3;

/** Sends queued writes, and retries transient failures with exponential backoff. */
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
        const error = await store.dispatch(sendWrite(job.write)).then(() => null, toRequestError);
        if (isStopped) {
            return;
        }
        const attemptCount = (failureCounts.get(orderingKey) ?? 0) + 1;
        const isLastAttempt =
            job.write.kind === 'submission' &&
            attemptCount >= MAX_POST_ATTEMPT_COUNT &&
            selectIsOnline(store.getState());
        if (error?.isTransient && !isLastAttempt) {
            scheduleRetry(orderingKey, attemptCount);
        } else {
            failureCounts.delete(orderingKey);
            store.dispatch(error === null ? writeCompleted(job) : writeFailed({jobId: job.id, error}));
        }
        inFlightKeys.delete(orderingKey);
        processQueue();
    }

    function scheduleRetry(orderingKey: string, failureCount: number): void {
        const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
        failureCounts.set(orderingKey, failureCount);
        const timeoutId = setTimeout(() => {
            retryTimeoutIds.delete(orderingKey);
            processQueue();
        }, delayMs);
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
        subscribeToState(store, selectSendableJobs, processQueue),
        subscribeToCondition(store, selectIsNetworkConnected, resetBackoff),
        subscribeToCondition(store, selectIsOnline, resetBackoff),
        subscribeToCondition(store, selectIsForeground, resetBackoff),
        () => {
            isStopped = true;
            resetBackoff();
        },
    );
}
