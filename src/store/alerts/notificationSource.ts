import {type LocalNotification} from '../../platform/pushService';
import {type RootState} from '../rootReducer';

export interface ExpectedNotification extends Omit<LocalNotification, 'userId'> {
    /** It repeats an earlier notification, so it is the first to be dropped at the system's limit. */
    isRepeat?: boolean;
    /** Its source raises it. A reconciliation only keeps it displayed. */
    isRaisedBySource?: boolean;
    /** From this time it is no longer expected, and the running app cancels it. */
    cancelsAtMs?: number;
}

/** One feature's notifications, as a function of the state. Each source is listed in `notificationSync.ts`. */
export interface NotificationSource<Input> {
    /** A shallow change of the result starts a reconciliation. */
    selectInput(state: RootState): Input;
    /** An entry whose `firesAtMs` has passed stays displayed, and is never raised again. */
    listExpected(input: Input, nowMs: number, is24HourClock: boolean): ExpectedNotification[];
}
