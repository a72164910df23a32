import {type CompletedCook} from '../../entities/cook';
import {HOUR_MS} from '../../entities/time';
import {fetchCompletedCookCount, fetchCompletedCooks} from '../../services/history';
import {selectIsOnline} from '../connection/connectionSlice';
import {type RootState} from '../rootReducer';
import {type AppThunk} from '../types';
import {
    completedCooksReceived,
    cookCountReceived,
    selectCountedAtMs,
    selectMissingCookCount,
    selectQueuedCookIds,
} from './historySlice';

interface SyncOptions {
    /** Counts again even if the stored count has not expired. */
    isForced?: boolean;
}

/** Only a cook that another phone completed can make the stored count wrong. */
const COOK_COUNT_MAX_AGE_MS = HOUR_MS;
const MAX_SYNC_PAGE_SIZE = 200;

/** False while a completed cook is queued, because a count would not say whether it includes that cook. */
export function selectCanCountCooks(state: RootState): boolean {
    return selectIsOnline(state) && selectQueuedCookIds(state).length === 0;
}

/** Counts the server's completed cooks once the stored count has expired. After a failure, the stored count stays. */
export function syncCookCount({isForced = false}: SyncOptions = {}): AppThunk<Promise<void>> {
    return async (dispatch, getState, {firebase, userId}) => {
        // The difference is negative after the phone's clock has been set back.
        const isExpired = Math.abs(Date.now() - (selectCountedAtMs(getState()) ?? 0)) > COOK_COUNT_MAX_AGE_MS;
        if ((isForced || isExpired) && selectCanCountCooks(getState())) {
            const cookCount = await fetchCompletedCookCount(firebase, userId).catch(() => null);
            if (cookCount !== null) {
                dispatch(cookCountReceived({cookCount, receivedAtMs: Date.now()}));
            }
        }
    };
}

function loadMissingCooks(cursor: CompletedCook | null, pageSize: number): AppThunk<Promise<void>> {
    return async (dispatch, getState, {firebase, userId}) => {
        if (selectMissingCookCount(getState()) === 0) {
            return;
        }
        const limit = Math.min(pageSize, MAX_SYNC_PAGE_SIZE);
        const cooks = await fetchCompletedCooks(firebase, userId, cursor, limit).catch(() => []);
        dispatch(completedCooksReceived(cooks));
        // Only a full page has an item at this index.
        const nextCursor = cooks[limit - 1];
        if (nextCursor !== undefined) {
            await dispatch(loadMissingCooks(nextCursor, 2 * limit));
        }
    };
}

/**
 * Reads completed cooks, newest first, until the phone knows as many as the server counts. A stored time cannot be the
 * cursor: a cook that another phone finished offline can arrive after newer ones. A failed request ends the sync.
 */
export function syncCookedChallenges(options?: SyncOptions): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        await dispatch(syncCookCount(options));
        await dispatch(loadMissingCooks(null, selectMissingCookCount(getState())));
    };
}
