import {act} from '@testing-library/react-native';
import {timerSaved} from '../../src/store/timers/timersSlice';
import {launchCachedApp} from './app';
import {buildCook} from './builders';
import {buildCacheActions} from './cooking';
import {flushUpdates} from './screen';

/** Launches the app on This Week, with a cook in progress and the stored `timers`. */
export function launchWithTimers(timers = [], phone) {
    const timerActions = timers.map(timer => timerSaved(timer));
    return launchCachedApp([...buildCacheActions({cooks: [buildCook()]}), ...timerActions], phone);
}

export async function advanceSeconds(seconds) {
    act(() => jest.advanceTimersByTime(seconds * 1000));
    await flushUpdates();
}

/** No timeout fires while the phone is locked. */
export async function lockPhone(app, seconds) {
    act(() => app.appLifecycle.setForeground(false));
    jest.setSystemTime(Date.now() + seconds * 1000);
    act(() => app.appLifecycle.setForeground(true));
    await flushUpdates();
}
