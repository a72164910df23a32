import {useEffect} from 'react';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useAppDispatch} from '../../hooks/useStore';
import {cookingPositionChanged} from '../../store/presence/presenceSlice';

/** Publishes the user's presence on `stepIndex` while the screen that contains the calling component is visible. */
export function usePublishPosition(challengeId: string, stepIndex: number): void {
    const dispatch = useAppDispatch();
    const isVisible = useIsScreenVisible();

    useEffect(() => {
        if (isVisible) {
            dispatch(cookingPositionChanged({challengeId, stepIndex}));
        }
    }, [dispatch, isVisible, challengeId, stepIndex]);

    // A separate effect, so that a step change does not delete the entry and create it again.
    useEffect(() => {
        if (isVisible) {
            return () => {
                dispatch(cookingPositionChanged(null));
            };
        }
    }, [dispatch, isVisible]);
}
