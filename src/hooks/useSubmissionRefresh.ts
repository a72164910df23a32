import {useCallback, useEffect, useState} from 'react';
import {type ViewToken} from 'react-native';
import {selectIsOnline} from '../store/connection/connectionSlice';
import {useRefreshExpiredSubmissionsQuery} from '../store/submissions/submissionsApi';
import {submissionsExpired} from '../store/submissions/submissionsSlice';
import {useIsScreenVisible} from './useIsScreenVisible';
import {useAppDispatch, useAppSelector} from './useStore';

export type ViewabilityHandler = (info: {viewableItems: ViewToken[]}) => void;

/**
 * Returns the `onViewableItemsChanged` of a list whose keys are submission ids. A submission in view is fetched again
 * when the screen or the connection returns, and when it becomes viewable with an expired copy.
 * `isExcluded` is true for one that a listener or a pending request will deliver anyway.
 */
export function useSubmissionRefresh(isExcluded: (submissionId: string) => boolean): ViewabilityHandler {
    const dispatch = useAppDispatch();
    const isOnline = useAppSelector(selectIsOnline);
    const isActive = useIsScreenVisible() && isOnline;
    const [viewableIds, setViewableIds] = useState<string[]>([]);
    const submissionIds = viewableIds.filter(id => !isExcluded(id));

    useEffect(() => {
        if (isActive) {
            dispatch(submissionsExpired());
        }
    }, [dispatch, isActive]);

    useRefreshExpiredSubmissionsQuery(submissionIds, {
        skip: !isActive || submissionIds.length === 0,
        refetchOnMountOrArgChange: true,
    });

    return useCallback(({viewableItems}) => setViewableIds(viewableItems.map(({key}) => key)), []);
}
