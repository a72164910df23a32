export interface KeepAwake {
    setEnabled(isEnabled: boolean): void;
}
