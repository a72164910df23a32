import {type Unsubscribe} from './subscription';

export interface AppLifecycle {
    isForeground(): boolean;
    subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}
