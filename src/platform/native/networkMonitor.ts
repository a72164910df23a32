import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {type NetworkMonitor} from '../system';

const NO_NETWORK = 'none';

/** An `isConnected` of null means unknown, which counts as connected. */
function getNetworkType(state: NetInfoState): string {
    return state.isConnected === false ? NO_NETWORK : state.type;
}

export const networkMonitor: NetworkMonitor = {
    subscribeToNetwork(listener) {
        let previousType: string | null = null;
        // NetInfo also reports the initial state and changes of signal strength. Neither is a change of network.
        return NetInfo.addEventListener(state => {
            const networkType = getNetworkType(state);
            const hasChanged = previousType === null ? networkType === NO_NETWORK : networkType !== previousType;
            previousType = networkType;
            if (hasChanged) {
                listener(networkType !== NO_NETWORK);
            }
        });
    },
};
