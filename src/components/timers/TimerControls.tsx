import {type ReactElement} from 'react';
import {extendTimer, pauseTimer, resumeTimer, type Timer} from '../../entities/timer';
import {useAppDispatch} from '../../hooks/useStore';
import {removeTimer, updateTimer} from '../../store/timers/timerThunks';
import {type AppThunk} from '../../store/types';
import {type IconName} from '../Icon';
import {TimerButton} from './TimerButton';

interface Props {
    timer: Timer;
    /** True replaces words with icons, so that the buttons fit beside the countdown. */
    isCompact?: boolean;
    /** Called by Reset or Remove. */
    onRemove: (timer: Timer) => void;
}

interface PrimaryAction {
    label: string;
    icon: IconName;
    createThunk: (timer: Timer) => AppThunk;
}

const PRIMARY_ACTIONS: Record<Timer['status'], PrimaryAction> = {
    running: {label: 'Pause', icon: 'pause', createThunk: ({id}) => updateTimer(id, pauseTimer)},
    paused: {label: 'Resume', icon: 'play', createThunk: ({id}) => updateTimer(id, resumeTimer)},
    ended: {label: 'Dismiss', icon: 'check', createThunk: timer => removeTimer(timer)},
};

/** The buttons of a started timer. The parent lays them out in a row. */
export function TimerControls({timer, isCompact, onRemove}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const primaryAction = PRIMARY_ACTIONS[timer.status];
    const removeLabel = timer.step_id === null ? 'Remove' : 'Reset';
    return (
        <>
            {timer.status !== 'ended' && (
                <TimerButton
                    label={isCompact ? undefined : removeLabel}
                    icon={isCompact ? 'rotate-left' : undefined}
                    accessibilityLabel={`${removeLabel} ${timer.label} timer`}
                    variant="secondary"
                    isCompact={isCompact}
                    onPress={() => onRemove(timer)}
                />
            )}
            <TimerButton
                label={isCompact ? undefined : primaryAction.label}
                accessibilityLabel={`${primaryAction.label} ${timer.label} timer`}
                variant="primary"
                icon={primaryAction.icon}
                isCompact={isCompact}
                onPress={() => dispatch(primaryAction.createThunk(timer))}
            />
            <TimerButton
                label="+1 min"
                accessibilityLabel={`+1 min on ${timer.label} timer`}
                variant="secondary"
                isCompact={isCompact}
                onPress={() => dispatch(updateTimer(timer.id, extendTimer))}
            />
        </>
    );
}
