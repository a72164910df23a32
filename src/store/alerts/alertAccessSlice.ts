import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** The system settings as they were last read. */
interface AlertAccessState {
    hasNotificationPermission: boolean;
    hasExactAlarms: boolean;
    isTimerChannelBlocked: boolean;
    /** True once the first timer has offered the settings that were missing. */
    wasOfferedForTimers: boolean;
    /** Set once the user has been told that silent mode mutes a timer's alert. */
    wasSilentModeExplained?: true;
}

const initialState: AlertAccessState = {
    hasNotificationPermission: true,
    hasExactAlarms: true,
    isTimerChannelBlocked: false,
    wasOfferedForTimers: false,
};

export const alertAccessSlice = createSlice({
    name: 'alertAccess',
    initialState,
    reducers: {
        alertAccessChanged(state, {payload: changes}: PayloadAction<Partial<AlertAccessState>>) {
            Object.assign(state, changes);
        },
    },
    selectors: {
        selectAlertAccess: state => state,
        selectCanShowTimerAlerts: state => state.hasNotificationPermission && !state.isTimerChannelBlocked,
    },
});

export const {alertAccessChanged} = alertAccessSlice.actions;
export const {selectAlertAccess, selectCanShowTimerAlerts} = alertAccessSlice.selectors;
