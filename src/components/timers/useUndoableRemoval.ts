import {useEffect, useState} from 'react';
import {type Timer} from '../../entities/timer';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectTimerById} from '../../store/timers/timersSlice';
import {removeTimer, saveTimer} from '../../store/timers/timerThunks';

const UNDO_TIMEOUT_MS = 15_000;

interface UndoableRemoval {
    /** Null once the removal can no longer be undone. */
    removedTimer: Timer | null;
    removeWithUndo: (timer: Timer) => void;
    /** A running timer returns with its original end time, because the food kept cooking. */
    restoreTimer: (timer: Timer) => void;
}

export function useUndoableRemoval(): UndoableRemoval {
    const dispatch = useAppDispatch();
    const [removedTimer, setRemovedTimer] = useState<Timer | null>(null);
    const isRestarted = useAppSelector(
        state => removedTimer !== null && selectTimerById(state, removedTimer.id) !== undefined,
    );

    useEffect(() => {
        if (removedTimer !== null) {
            const timeoutId = setTimeout(() => setRemovedTimer(null), UNDO_TIMEOUT_MS);
            return () => clearTimeout(timeoutId);
        }
    }, [removedTimer]);

    return {
        removedTimer: isRestarted ? null : removedTimer,
        removeWithUndo(timer) {
            dispatch(removeTimer(timer));
            setRemovedTimer(timer);
        },
        restoreTimer(timer) {
            if (dispatch(saveTimer(timer))) {
                setRemovedTimer(null);
            }
        },
    };
}
