export interface Vibration {
    /** While enabled, the phone repeats an alarm pattern. */
    setEnabled(isEnabled: boolean): void;
}
