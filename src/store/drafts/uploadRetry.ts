import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {selectIsForeground, selectIsOnline} from '../connection/connectionSlice';
import {subscribeToCondition, subscribeToState} from '../observers';
import {type AppStore} from '../types';
import {selectJobs, writeRetried} from '../writeQueue/writeQueueSlice';

/**
 * A post can reach its attempt limit before the connection monitor reports the phone as offline. This queues such a
 * post again at launch, on foreground and whenever the connection changes. A post that the server refused stays failed.
 */
export function startUploadRetry(store: AppStore): Unsubscribe {
    function retryTransientFailures(): void {
        selectJobs(store.getState())
            .filter(job => job.error?.isTransient)
            .forEach(job => store.dispatch(writeRetried(job.id)));
    }

    retryTransientFailures();
    return combineUnsubscribes(
        subscribeToState(store, selectIsOnline, retryTransientFailures),
        subscribeToCondition(store, selectIsForeground, retryTransientFailures),
    );
}
