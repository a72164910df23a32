export interface ClockSettings {
    /** Reads the phone's setting, which can change while the app is in the background. */
    uses24HourClock(): boolean;
}
