import {SECOND_MS} from '../../entities/time';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {watchRequest} from '../../services/firestoreListeners';
import {selectIsOnline} from '../connection/connectionSlice';
import {subscribeToState} from '../observers';
import {type RootState} from '../rootReducer';
import {type AppStore} from '../types';
import {countsRefreshed, selectRecountIds} from './submissionsSlice';
import {refreshSubmissions} from './submissionThunks';

/** Longer than the server takes to recount a submission's reactions or comments. */
export const RECOUNT_DELAY_MS = 15 * SECOND_MS;

function selectRefreshableIds(state: RootState): string[] {
    return selectIsOnline(state) ? selectRecountIds(state) : [];
}

/** Fetches the submissions that the user has reacted to or commented on, once their counts include that. */
export function startCountRefresh(store: AppStore): Unsubscribe {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    let stopRequest: Unsubscribe | undefined;

    function refreshCounts(submissionIds: string[]): void {
        stopRequest = watchRequest(() => store.dispatch(refreshSubmissions([...new Set(submissionIds)])), {
            onData: () => store.dispatch(countsRefreshed()),
        });
    }

    function cancelRefresh(): void {
        clearTimeout(timeoutId);
        stopRequest?.();
    }

    function scheduleRefresh(submissionIds: string[]): void {
        cancelRefresh();
        if (submissionIds.length > 0) {
            timeoutId = setTimeout(() => refreshCounts(submissionIds), RECOUNT_DELAY_MS);
        }
    }

    return combineUnsubscribes(subscribeToState(store, selectRefreshableIds, scheduleRefresh), cancelRefresh);
}
