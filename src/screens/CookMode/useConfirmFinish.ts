import {type Cook} from '../../entities/cook';
import {formatCount} from '../../entities/text';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {finishCook} from '../../store/cooks/cookThunks';
import {selectRunningTimerCount} from '../../store/timers/timersSlice';

function formatFinishMessage(runningTimerCount: number): string {
    if (runningTimerCount === 0) {
        return 'No timers are running. This counts towards your streak.';
    }
    return `${formatCount(runningTimerCount, 'timer is', 'timers are')} still running and will be stopped.`;
}

/** Returns a function that asks the user, and then completes `cook`. */
export function useConfirmFinish(cook: Cook): () => Promise<void> {
    const dispatch = useAppDispatch();
    const {dialogs} = useDependencies();
    const runningTimerCount = useAppSelector(state => selectRunningTimerCount(state, cook.id));

    return async () => {
        const isConfirmed = await dialogs.requestConfirmation({
            title: 'Finished cooking?',
            message: formatFinishMessage(runningTimerCount),
            confirmLabel: 'Finish',
            cancelLabel: 'Keep cooking',
            isDestructive: runningTimerCount > 0,
        });
        if (isConfirmed) {
            dispatch(finishCook(cook));
        }
    };
}
