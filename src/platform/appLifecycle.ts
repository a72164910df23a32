import {type Unsubscribe} from './subscription';

export interface AppLifecycle {
    isForeground(): boolean;
    onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
