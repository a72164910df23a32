import {getNextCalendarChangeMs} from '../../entities/release';
import {combineUnsubscribes, type Unsubscribe} from '../../platform/subscription';
import {selectIsForeground} from '../connection/connectionSlice';
import {subscribeToCondition} from '../observers';
import {type AppStore} from '../types';
import {calendarUpdated} from './calendarSlice';

/** Updates the calendar at midnight, on Saturday at 08:00, and on foreground: a suspended app runs no timeouts. */
export function startCalendarSync(store: AppStore): Unsubscribe {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function updateCalendar(): void {
        const nowMs = Date.now();
        clearTimeout(timeoutId);
        timeoutId = setTimeout(updateCalendar, getNextCalendarChangeMs(nowMs) - nowMs);
        store.dispatch(calendarUpdated(nowMs));
    }

    updateCalendar();
    return combineUnsubscribes(subscribeToCondition(store, selectIsForeground, updateCalendar), () =>
        clearTimeout(timeoutId),
    );
}
