import {SECOND_MS} from '../../entities/time';
import {getRemainingFraction, getRemainingMs, type Timer, type TimerDefinition} from '../../entities/timer';
import {formatCountdown, formatTimerStatus} from '../../entities/timerText';
import {useIs24HourClock} from '../../hooks/useIs24HourClock';
import {useNow} from '../../hooks/useNow';

interface TimerReading {
    status: Timer['status'] | 'idle';
    countdownText: string;
    /** The label, until the timer starts. */
    statusText: string;
    remainingFraction: number;
}

/** The caller renders every second, so it should contain only the countdown. */
export function useTimerReading(timer: Timer | TimerDefinition): TimerReading {
    const nowMs = useNow('ends_at_ms' in timer ? timer.ends_at_ms : null);
    const is24HourClock = useIs24HourClock();
    if (!('status' in timer)) {
        const countdownText = formatCountdown(timer.duration_seconds * SECOND_MS);
        return {status: 'idle', countdownText, statusText: timer.label, remainingFraction: 1};
    }
    return {
        status: timer.status,
        countdownText: formatCountdown(getRemainingMs(timer, nowMs)),
        statusText: formatTimerStatus(timer, nowMs, is24HourClock),
        remainingFraction: getRemainingFraction(timer, nowMs),
    };
}
