import {type Unsubscribe} from './subscription';

export interface Links {
    /** Resolves to the URL that launched the app, or null. */
    getInitialUrl(): Promise<string | null>;
    /** Calls `listener` with each URL that reaches the running app. */
    subscribeToUrls(listener: (url: string) => void): Unsubscribe;
    /** Rejects when no app on the phone opens `url`. */
    openUrl(url: string): Promise<void>;
}
