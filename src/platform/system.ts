import {type Unsubscribe} from './subscription';

export interface AppConfig {
    appVersion: string;
    contactEmail: string;
    /** The URL of the `showInvitation` function. */
    invitationUrl: string;
}

export interface AppLifecycle {
    isForeground(): boolean;
    subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface NetworkMonitor {
    /** Calls `listener` when the phone loses its network or joins another. Until then, it counts as connected. */
    subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface ClockSettings {
    /** Reads the phone's setting, which can change while the app is in the background. */
    uses24HourClock(): boolean;
}

export interface Links {
    /** Resolves to the URL that launched the app, or null. */
    getInitialUrl(): Promise<string | null>;
    /** Calls `listener` with each URL that reaches the running app. */
    subscribeToUrls(listener: (url: string) => void): Unsubscribe;
    /** Rejects when no app on the phone opens `url`. */
    openUrl(url: string): Promise<void>;
}

export interface Clipboard {
    copyText(text: string): void;
}

export interface Sharing {
    /** Opens the system's share sheet. */
    shareText(text: string): Promise<void>;
}
