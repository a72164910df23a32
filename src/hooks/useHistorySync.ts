import {skipToken} from '@reduxjs/toolkit/query/react';
import {selectCompletedCooks} from '../store/cooks/cooksSlice';
import {getHistorySummary, type HistoryScope} from '../store/history/historyApi';
import {selectQueuedCookIds} from '../store/history/historySlice';
import {type LiveQuery, useLiveQuery} from './useLiveQuery';
import {useAppSelector} from './useStore';

/** Brings `scope` of the history slice up to date each time that the screen or the connection returns. */
export function useHistorySync(scope: HistoryScope): LiveQuery<null> {
    // The server's count would not say whether it includes a queued cook.
    const isCookQueued = useAppSelector(state => selectQueuedCookIds(state).length > 0);
    const recentCookCount = useAppSelector(state => selectCompletedCooks(state).length);
    return useLiveQuery(getHistorySummary, isCookQueued ? skipToken : {scope, recentCookCount});
}
