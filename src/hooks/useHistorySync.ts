import {useEffect} from 'react';
import {selectCanCountCooks} from '../store/history/historyThunks';
import {type AppThunk} from '../store/types';
import {useIsScreenVisible} from './useIsScreenVisible';
import {useAppDispatch, useAppSelector} from './useStore';

/** Dispatches `syncHistory` each time that the screen is visible and the user's cooks can be counted. */
export function useHistorySync(syncHistory: () => AppThunk<Promise<void>>): void {
    const dispatch = useAppDispatch();
    const isVisible = useIsScreenVisible();
    const canCountCooks = useAppSelector(selectCanCountCooks);

    useEffect(() => {
        if (isVisible && canCountCooks) {
            dispatch(syncHistory());
        }
    }, [dispatch, syncHistory, isVisible, canCountCooks]);
}
