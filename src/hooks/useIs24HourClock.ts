import {useEffect, useState} from 'react';
import {useDependencies} from './useDependencies';

/** Returns the phone's 12- or 24-hour setting, for `formatClockTime`. It is read again on a return to the app. */
export function useIs24HourClock(): boolean {
    const {appLifecycle, clockSettings} = useDependencies();
    const [is24HourClock, setIs24HourClock] = useState(clockSettings.uses24HourClock);
    useEffect(
        () => appLifecycle.subscribeToForeground(() => setIs24HourClock(clockSettings.uses24HourClock())),
        [appLifecycle, clockSettings],
    );
    return is24HourClock;
}
