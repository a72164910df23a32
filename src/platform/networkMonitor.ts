import {type Unsubscribe} from './subscription';

export interface NetworkMonitor {
    /** Calls `listener` when the phone loses its network or joins another. Until then, it counts as connected. */
    subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe;
}
